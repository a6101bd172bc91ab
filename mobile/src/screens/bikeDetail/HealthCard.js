import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import HealthItemRow from './HealthItemRow';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Divider from '../../components/Divider';
import Row from '../../components/Row';
import ScoreRing from '../../components/ScoreRing';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import { getScoreTone } from '../../utils/maintenance';

const COLLAPSED_ITEM_COUNT = 3;

function describeHealth(t, { items, isProvisional }) {
  const overdueItems = items.filter((item) => item.status === 'overdue');
  if (overdueItems.length === 1) return t(`health.advice.${overdueItems[0].type}`);
  if (overdueItems.length > 1) return t('health.advice.several', { count: overdueItems.length });
  return t(isProvisional ? 'health.advice.provisional' : 'health.advice.none');
}

export default function HealthCard({ bike }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const { health } = bike;
  const items = isExpanded ? health.items : health.items.slice(0, COLLAPSED_ITEM_COUNT);
  const rating = t(`health.ratings.${getScoreTone(health.score)}`);

  return (
    <Card>
      <Row>
        <ScoreRing score={health.score} />
        <Stack grows gap="none">
          <Text variant="heading" role="heading">
            {health.isProvisional ? t('health.provisionalRating', { rating }) : rating}
          </Text>
          <Text variant="caption" tone="neutral">
            {describeHealth(t, health)}
          </Text>
        </Stack>
      </Row>
      <Divider />
      <Stack gap="xs">
        {items.map((item) => (
          <HealthItemRow key={item.type} bikeId={bike.id} item={item} />
        ))}
        {isExpanded && (
          <Text variant="caption" tone="neutral">
            {t('health.explanation')}
          </Text>
        )}
        <Button
          variant="link"
          isCompact
          label={
            isExpanded ? t('health.showFewer') : t('health.showAll', { count: health.items.length })
          }
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </Stack>
    </Card>
  );
}
