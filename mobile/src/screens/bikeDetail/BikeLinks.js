import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Card from '../../components/Card';
import ListRow from '../../components/ListRow';

export default function BikeLinks({ bikeId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openScreen = (name) => navigation.navigate(name, { bikeId });
  return (
    <Card>
      <ListRow
        icon="bell-ring-outline"
        title={t('reminders.title')}
        subtitle={t('reminders.hint')}
        onPress={() => openScreen('Reminders')}
      />
      <ListRow
        icon="chart-bar"
        title={t('costs.title')}
        subtitle={t('costs.hint')}
        onPress={() => openScreen('Costs')}
      />
      <ListRow
        icon="gas-station"
        title={t('fuel.title')}
        subtitle={t('fuel.hint')}
        onPress={() => openScreen('FuelLog')}
      />
      <ListRow
        icon="file-certificate-outline"
        title={t('reports.title')}
        subtitle={t('reports.hint')}
        onPress={() => openScreen('ResaleReport')}
      />
      <ListRow
        icon="lightbulb-on-outline"
        title={t('maintenance.upgradeIdeas')}
        subtitle={t('maintenance.upgradeIdeasHint')}
        onPress={() => openScreen('UpgradeIdeas')}
      />
    </Card>
  );
}
