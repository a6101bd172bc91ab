import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import BenefitFormScreen from './BenefitFormScreen';
import ScannedBookings from './ScannedBookings';
import ScannedRiderCard from './ScannedRiderCard';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Screen from '../../components/Screen';
import useRealtimeEvent from '../../realtime/useRealtimeEvent';
import { joinDetails } from '../../utils/bikes';
import { formatMoney } from '../../utils/numbers';

/** `route.params.scan` is a {@link import('../../api/schema').ScanResult}. */
export default function ScanResultScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { scan } = route.params;
  const [bookings, setBookings] = useState(scan.bookings);
  const [appliedBenefit, setAppliedBenefit] = useState(null);

  // A scan cannot be refetched, since its code expires.
  useRealtimeEvent('booking.status', ({ bookingId, status }) =>
    setBookings((current) =>
      current.map((booking) => (booking.id === bookingId ? { ...booking, status } : booking)),
    ),
  );

  if (scan.benefitStatus === 'available' && !appliedBenefit) {
    return <BenefitFormScreen scan={scan} bookings={bookings} onApplied={setAppliedBenefit} />;
  }
  return (
    <Screen
      title={t('identity.result.title')}
      footer={
        <Button
          label={t('identity.result.done')}
          onPress={() => navigation.popTo('PartnerConsole')}
        />
      }
    >
      <ScannedRiderCard scan={scan} />
      <BenefitBanner scan={scan} appliedBenefit={appliedBenefit} />
      <ScannedBookings bookings={bookings} />
    </Screen>
  );
}

function BenefitBanner({ scan, appliedBenefit }) {
  const { t } = useTranslation();
  if (!appliedBenefit) {
    return (
      <Banner
        icon="crown-outline"
        tone={scan.benefitStatus === 'not_offered' ? 'neutral' : 'warning'}
        title={t('identity.benefit.unavailable')}
        message={t(`errors.benefit_${scan.benefitStatus}`)}
      />
    );
  }
  const { discountBRL } = appliedBenefit;
  return (
    <Banner
      role="alert"
      icon="check-circle"
      tone="success"
      title={joinDetails(t('identity.benefit.applied'), discountBRL && formatMoney(discountBRL))}
      message={scan.benefitText}
    />
  );
}
