import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Badge from '../../components/Badge';
import Card from '../../components/Card';
import IconTile from '../../components/IconTile';
import PendingBadge from '../../components/PendingBadge';
import Row from '../../components/Row';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import { joinDetails } from '../../utils/bikes';
import { formatDate } from '../../utils/dates';
import { formatConsumption, formatLitres } from '../../utils/fuel';
import { formatKm, formatMoney } from '../../utils/numbers';

const TILES = {
  gasoline: { icon: 'gas-station', tone: 'accent' },
  ethanol: { icon: 'leaf', tone: 'success' },
};

export default function FillRow({ fill }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate('FuelForm', { bikeId: fill.bikeId, fill })}>
      <Row>
        <IconTile {...TILES[fill.fuelType]} />
        <Stack grows gap="xs">
          <Row wraps gap="xs" justify="space-between">
            <Text variant="bodyStrong">
              {joinDetails(t(`fuel.types.${fill.fuelType}`), formatLitres(fill.litres))}
            </Text>
            <Text variant="bodyStrong">{formatMoney(fill.totalBRL)}</Text>
          </Row>
          <Row wraps gap="xs" justify="space-between">
            <Text variant="caption" tone="neutral">
              {joinDetails(formatDate(fill.date), formatKm(fill.km))}
            </Text>
            <StatusBadge fill={fill} />
          </Row>
        </Stack>
      </Row>
    </Card>
  );
}

function StatusBadge({ fill }) {
  const { t } = useTranslation();
  if (fill.queuedItem) return <PendingBadge item={fill.queuedItem} />;
  if (fill.kmPerLitre) return <Badge tone="success" label={formatConsumption(fill.kmPerLitre)} />;
  return <Badge label={t(fill.isFullTank ? 'fuel.intervalStart' : 'fuel.partial')} />;
}
