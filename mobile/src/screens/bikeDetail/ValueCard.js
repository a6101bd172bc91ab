import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import ValueChart from './ValueChart';
import { useFipeHistory } from '../../api/fipe';
import Badge from '../../components/Badge';
import Banner from '../../components/Banner';
import Card from '../../components/Card';
import Divider from '../../components/Divider';
import ListRow from '../../components/ListRow';
import QueryView from '../../components/QueryView';
import Row from '../../components/Row';
import Skeleton from '../../components/Skeleton';
import Stack from '../../components/Stack';
import Stat from '../../components/Stat';
import Text from '../../components/Text';
import { joinDetails } from '../../utils/bikes';
import { formatMonth } from '../../utils/dates';
import { formatSignedPercent, formatWholeMoney } from '../../utils/numbers';

const CHART_SKELETON_HEIGHTS = [140];

export default function ValueCard({ bike }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (bike.fipeQuote) return <FipeValueCard bike={bike} />;
  return (
    <Card>
      <ListRow
        icon="chart-line"
        title={t('fipe.linkTitle')}
        subtitle={t('fipe.linkMessage')}
        onPress={() => navigation.navigate('BikeForm', { bikeId: bike.id })}
      />
    </Card>
  );
}

function FipeValueCard({ bike }) {
  const { t } = useTranslation();
  const history = useFipeHistory(bike);
  const quote = history.data?.items.at(-1) ?? bike.fipeQuote;
  const projection = history.data?.projection;

  return (
    <Card>
      <Stack gap="none">
        <Text variant="label" tone="neutral">
          {joinDetails(t('fipe.title'), formatMonth(quote.referenceMonth))}
        </Text>
        <Row wraps gap="xs" justify="space-between">
          <Text variant="figure">{formatWholeMoney(quote.valueBRL)}</Text>
          {projection && <TrendBadge yearlyRate={projection.yearlyRate} />}
        </Row>
      </Stack>
      <QueryView query={history} skeletonHeights={CHART_SKELETON_HEIGHTS}>
        {(data) => <ValueHistory history={data} />}
      </QueryView>
      {(projection || bike.purchasePrice) && (
        <>
          <Divider />
          <Row align="flex-end">
            {projection && (
              <Stat label={t('fipe.projection')} value={formatWholeMoney(projection.valueBRL)} />
            )}
            {bike.purchasePrice && (
              <Stat label={t('fipe.paid')} value={formatWholeMoney(bike.purchasePrice)} />
            )}
          </Row>
        </>
      )}
    </Card>
  );
}

function ValueHistory({ history: { items, projection, isBackfillPending } }) {
  const { t } = useTranslation();
  if (projection) return <ValueChart quotes={items} projectedValue={projection.valueBRL} />;
  if (isBackfillPending) return <Skeleton heights={CHART_SKELETON_HEIGHTS} />;
  return (
    <Banner
      tone="neutral"
      icon="chart-timeline-variant"
      title={t('fipe.notEnoughHistory')}
      message={t('fipe.notEnoughHistoryMessage')}
    />
  );
}

function TrendBadge({ yearlyRate }) {
  const { t } = useTranslation();
  const percent = formatSignedPercent(yearlyRate);
  const label = t('fipe.perYear', { percent });
  if (percent === '0%') return <Badge icon="trending-neutral" label={label} />;
  return yearlyRate < 0 ? (
    <Badge tone="warning" icon="trending-down" label={label} />
  ) : (
    <Badge tone="success" icon="trending-up" label={label} />
  );
}
