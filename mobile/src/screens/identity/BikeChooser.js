import { useTranslation } from 'react-i18next';

import BikeSummary from './BikeSummary';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import { chooseAction } from '../../stores/overlays';
import { formatPlate, joinDetails } from '../../utils/bikes';

const describeBike = ({ model, plate }) => joinDetails(model, plate && formatPlate(plate));

export default function BikeChooser({ bikes, bike, onChange }) {
  const { t } = useTranslation();

  async function openMenu() {
    const bikeId = await chooseAction({
      title: t('identity.chooseBike'),
      actions: bikes.map((option) => ({
        value: option.id,
        icon: option.id === bike.id ? 'check-circle' : 'motorbike',
        label: describeBike(option),
      })),
    });
    if (bikeId) onChange(bikeId);
  }

  if (bikes.length === 1) {
    return (
      <Card>
        <BikeSummary bike={bike} />
      </Card>
    );
  }
  return (
    <Card aria-label={t('identity.changeBike', { bike: describeBike(bike) })} onPress={openMenu}>
      <BikeSummary bike={bike} trailing={<Icon name="unfold-more-horizontal" />} />
    </Card>
  );
}
