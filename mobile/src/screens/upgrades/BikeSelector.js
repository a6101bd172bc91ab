import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useBikes } from '../../api/bikes';
import BikePicture from '../../components/BikePicture';
import DarkCard from '../../components/DarkCard';
import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import { chooseAction } from '../../stores/overlays';
import { radii, spacing } from '../../theme';
import { formatModelYear, joinDetails } from '../../utils/bikes';
import { formatKm } from '../../utils/numbers';

/** Shows `bike`. When the rider has several, a tap chooses one and calls onSelect with its id. */
export default function BikeSelector({ bike, onSelect }) {
  const { t } = useTranslation();
  const bikes = useBikes().data ?? [];

  async function chooseBike() {
    const actions = bikes.map(({ id, model, year }) => ({
      value: id,
      icon: 'motorbike',
      label: joinDetails(model, formatModelYear(year)),
    }));
    const bikeId = await chooseAction({ title: t('upgrades.changeBike'), actions });
    if (bikeId) onSelect(bikeId);
  }

  const selectorProps = bikes.length > 1 && {
    'aria-label': `${t('upgrades.changeBike')}: ${bike.model}`,
    trailing: <Icon name="unfold-more-horizontal" />,
    onPress: chooseBike,
  };
  return (
    <DarkCard style={styles.card}>
      <ListRow
        leading={<BikePicture bike={bike} height={60} style={styles.picture} />}
        title={bike.model}
        subtitle={joinDetails(formatModelYear(bike.year), formatKm(bike.currentKm))}
        {...selectorProps}
      />
    </DarkCard>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  picture: { width: 92, borderRadius: radii.input },
});
