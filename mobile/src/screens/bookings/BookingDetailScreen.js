import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import BookingSummary from './BookingSummary';
import BookingTimeline from './BookingTimeline';
import CancelSection from './CancelSection';
import ReviewCard from './ReviewCard';
import StarInput from './StarInput';
import StatusCard from './StatusCard';
import { useBooking } from '../../api/bookings';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import PermissionNotice from '../../components/PermissionNotice';
import RecordLoader from '../../components/RecordLoader';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import useAdapters from '../../hooks/useAdapters';
import {
  canReviewBooking,
  formatBookingCode,
  isBookingOpen,
  isBookingUpcoming,
} from '../../utils/bookings';
import PartnerContactButtons from '../partners/PartnerContactButtons';

/** Params: `bookingId`. */
export default function BookingDetailScreen({ route }) {
  const { t } = useTranslation();
  const query = useBooking(route.params.bookingId);
  return (
    <RecordLoader query={query} title={t('bookings.title')}>
      {(booking) => <BookingDetail booking={booking} onRefresh={query.refetch} />}
    </RecordLoader>
  );
}

function useStatusHaptics(status) {
  const { haptics } = useAdapters();
  const previousStatus = useRef(status);
  useEffect(() => {
    if (previousStatus.current !== status) haptics.playSelection();
    previousStatus.current = status;
  }, [haptics, status]);
}

function BookingDetail({ booking, onRefresh }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: bookingId, partnerId, serviceId, bikeId, entryId } = booking;
  const isOpen = isBookingOpen(booking);
  const canRebook = !isOpen && booking.cancelCause !== 'partner_unavailable';
  useStatusHaptics(booking.status);

  return (
    <Screen
      title={t('bookings.title')}
      subtitle={t('bookings.code', { code: formatBookingCode(booking.code) })}
      onRefresh={onRefresh}
    >
      <StatusCard booking={booking} />
      {Boolean(booking.cancelReason) && (
        <Banner tone="danger" title={t('bookings.reason')} message={booking.cancelReason} />
      )}
      {canReviewBooking(booking) && (
        <Card isSelected>
          <Text isCentered variant="heading" role="heading">
            {t('bookings.ratePrompt')}
          </Text>
          <StarInput
            onChange={(stars) => navigation.navigate('ReviewForm', { bookingId, stars })}
          />
        </Card>
      )}
      {booking.review && <ReviewCard review={booking.review} title={t('bookings.yourReview')} />}
      <BookingTimeline booking={booking} />
      <BookingSummary booking={booking}>
        <ListRow
          icon="map-marker-outline"
          title={booking.partner.name}
          subtitle={booking.partner.address}
          onPress={() => navigation.navigate('PartnerDetail', { partnerId })}
        />
      </BookingSummary>
      {entryId && (
        <Card onPress={() => navigation.navigate('EntryDetail', { bikeId, entryId })}>
          <ListRow
            icon="check-decagram-outline"
            tone="success"
            title={t('bookings.entryWritten')}
            subtitle={t('bookings.entryHint')}
          />
        </Card>
      )}
      {isOpen && <PartnerContactButtons partner={booking.partner} />}
      {isOpen && <PermissionNotice name="notifications" />}
      {isBookingUpcoming(booking) && <CancelSection booking={booking} />}
      {canRebook && (
        <Button
          variant="outline"
          icon="calendar-refresh-outline"
          label={t('bookings.bookAgain')}
          onPress={() => navigation.navigate('BookingForm', { partnerId, serviceId, bikeId })}
        />
      )}
    </Screen>
  );
}
