import { useTranslation } from 'react-i18next';

import StatusButtons from './StatusButtons';
import { useQueueBooking } from '../../api/partnerQueue';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import ListRow from '../../components/ListRow';
import RecordLoader from '../../components/RecordLoader';
import Screen from '../../components/Screen';
import { formatBookingCode, isBookingOpen } from '../../utils/bookings';
import BookingSummary from '../bookings/BookingSummary';
import BookingTimeline from '../bookings/BookingTimeline';
import ReviewCard from '../bookings/ReviewCard';

/** A booking as staff see it. Params: `bookingId`. */
export default function QueueBookingScreen({ route, navigation }) {
  const { t } = useTranslation();
  const query = useQueueBooking(route.params.bookingId);
  return (
    <RecordLoader query={query} title={t('bookings.title')}>
      {(booking) => (
        <Screen
          title={t('bookings.title')}
          subtitle={t('bookings.code', { code: formatBookingCode(booking.code) })}
          footer={isBookingOpen(booking) && <StatusButtons booking={booking} />}
          onRefresh={query.refetch}
        >
          {booking.cancelCause && (
            <Banner
              tone="danger"
              title={t(`partnerQueue.cancelCauses.${booking.cancelCause}`)}
              message={booking.cancelReason || undefined}
            />
          )}
          <BookingSummary booking={booking}>
            <ListRow
              icon="account-outline"
              title={booking.riderName ?? t('bookings.removedRider')}
            />
          </BookingSummary>
          <BookingTimeline booking={booking} />
          {booking.review && (
            <ReviewCard review={booking.review} title={t('partnerQueue.riderReview')} />
          )}
          {booking.status === 'confirmed' && (
            <Button
              variant="link"
              label={t('bookings.cancel')}
              onPress={() => navigation.navigate('DeclineForm', { booking })}
            />
          )}
        </Screen>
      )}
    </RecordLoader>
  );
}
