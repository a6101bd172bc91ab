import { useTranslation } from 'react-i18next';

import BenefitCard from './BenefitCard';
import HoursCard from './HoursCard';
import LocationCard from './LocationCard';
import PartnerHero from './PartnerHero';
import PhotoStrip from './PhotoStrip';
import ServiceList from './ServiceList';
import { usePartner } from '../../api/partners';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import RecordLoader from '../../components/RecordLoader';
import Screen from '../../components/Screen';
import SectionHeading from '../../components/SectionHeading';
import { formatPartnerCity } from '../../utils/partners';
import PartnerReviews from '../bookings/PartnerReviews';

export default function PartnerDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { partnerId, bikeId, maintenanceType } = route.params;
  const query = usePartner(partnerId);

  function openBookingForm(serviceId) {
    navigation.navigate('BookingForm', { partnerId, serviceId, bikeId, maintenanceType });
  }

  return (
    <RecordLoader query={query} title={t('partners.partner')}>
      {(partner) => (
        <Screen
          title={partner.name}
          subtitle={`${t(`partners.categories.${partner.category}`)} · ${formatPartnerCity(partner)}`}
          onRefresh={query.refetch}
          footer={
            partner.nextSlot && (
              <Button
                icon="calendar-check-outline"
                label={t('partners.book')}
                onPress={() => openBookingForm()}
              />
            )
          }
        >
          <PartnerHero partner={partner} />
          {partner.photos.length > 0 && <PhotoStrip photos={partner.photos} />}
          {!partner.nextSlot && <Banner icon="phone-outline" message={t('partners.callToBook')} />}
          {partner.hasBenefit && <BenefitCard benefitText={partner.benefitText} />}
          {partner.services.length > 0 && (
            <>
              <SectionHeading title={t('partners.services')} />
              <ServiceList partner={partner} onPress={partner.nextSlot ? openBookingForm : null} />
            </>
          )}
          {partner.weeklyHours.length > 0 && (
            <>
              <SectionHeading title={t('partners.hours')} />
              <HoursCard partner={partner} />
            </>
          )}
          <SectionHeading title={t('partners.location')} />
          <LocationCard partner={partner} />
          <PartnerReviews partnerId={partner.id} />
        </Screen>
      )}
    </RecordLoader>
  );
}
