import { useTranslation } from 'react-i18next';

import { countVerifiedEntries } from './renderReport';
import DarkCard from '../../components/DarkCard';
import Row from '../../components/Row';
import ScoreRing from '../../components/ScoreRing';
import Stack from '../../components/Stack';
import Stat from '../../components/Stat';
import Text from '../../components/Text';
import { formatNumber } from '../../utils/numbers';

export default function ReportSummary({ bike, entries }) {
  const { t } = useTranslation();
  return (
    <DarkCard hasGradient>
      <Row>
        <Stack grows gap="xs">
          <Text variant="heading">{t('reports.headline')}</Text>
          <Text variant="caption" tone="neutral">
            {t('reports.contents')}
          </Text>
        </Stack>
        <ScoreRing score={bike.healthScore} />
      </Row>
      {entries.length === 0 ? (
        <Text variant="bodyStrong">{t('reports.noEntries')}</Text>
      ) : (
        <Row align="flex-end">
          <Stat variant="title" label={t('reports.entries')} value={formatNumber(entries.length)} />
          <Stat
            variant="title"
            label={t('reports.verified')}
            value={formatNumber(countVerifiedEntries(entries))}
          />
        </Row>
      )}
    </DarkCard>
  );
}
