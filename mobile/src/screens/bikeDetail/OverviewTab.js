import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import HealthCard from './HealthCard';
import ValueCard from './ValueCard';
import Card from '../../components/Card';
import FileGrid from '../../components/FileGrid';
import ListRow from '../../components/ListRow';
import SectionHeading from '../../components/SectionHeading';

export default function OverviewTab({ bike }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <HealthCard bike={bike} />
      <ValueCard bike={bike} />
      <Card>
        <ListRow
          icon="lightbulb-on-outline"
          title={t('maintenance.upgradeIdeas')}
          subtitle={t('maintenance.upgradeIdeasHint')}
          onPress={() => navigation.navigate('UpgradeIdeas', { bikeId: bike.id })}
        />
      </Card>
      {bike.photos.length > 0 && (
        <>
          <SectionHeading title={t('bike.photos')} />
          <FileGrid files={bike.photos} />
        </>
      )}
    </>
  );
}
