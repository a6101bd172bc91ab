import { useTranslation } from 'react-i18next';

import BikeLinks from './BikeLinks';
import HealthCard from './HealthCard';
import ValueCard from './ValueCard';
import FileGrid from '../../components/FileGrid';
import SectionHeading from '../../components/SectionHeading';

export default function OverviewTab({ bike }) {
  const { t } = useTranslation();
  return (
    <>
      <HealthCard bike={bike} />
      <ValueCard bike={bike} />
      <BikeLinks bikeId={bike.id} />
      {bike.photos.length > 0 && (
        <>
          <SectionHeading title={t('bike.photos')} />
          <FileGrid files={bike.photos} />
        </>
      )}
    </>
  );
}
