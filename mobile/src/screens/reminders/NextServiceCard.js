import { useTranslation } from 'react-i18next';

import { describeForecast } from './describeDeadline';
import DarkCard from '../../components/DarkCard';
import Divider from '../../components/Divider';
import IconTile from '../../components/IconTile';
import Row from '../../components/Row';
import Stack from '../../components/Stack';
import Stat from '../../components/Stat';
import Text from '../../components/Text';
import { formatDate } from '../../utils/dates';
import { MAINTENANCE_ICONS } from '../../utils/maintenance';
import { formatKm } from '../../utils/numbers';

/** `item` comes from forecastMaintenance. */
export default function NextServiceCard({ item }) {
  const { t } = useTranslation();
  const { label, tone } = describeForecast(item);
  return (
    <DarkCard hasGradient>
      <Row>
        <IconTile icon={MAINTENANCE_ICONS[item.type]} tone={tone} size={56} />
        <Stack grows gap="none">
          <Text variant="bodyStrong" tone="neutral">
            {t(`maintenance.types.${item.type}`)}
          </Text>
          <Text variant="subtitle" role="heading">
            {label}
          </Text>
        </Stack>
      </Row>
      <Divider />
      <Row>
        {item.date && (
          <Stat
            label={t(item.isEstimated ? 'reminders.estimatedDate' : 'reminders.dueDate')}
            value={formatDate(item.date)}
          />
        )}
        {item.dueKm !== null && <Stat label={t('reminders.dueKm')} value={formatKm(item.dueKm)} />}
      </Row>
    </DarkCard>
  );
}
