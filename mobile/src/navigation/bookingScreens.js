import BookingDetailScreen from '../screens/bookings/BookingDetailScreen';
import BookingFormScreen from '../screens/bookings/BookingFormScreen';
import ReviewFormScreen from '../screens/bookings/ReviewFormScreen';
import ReviewListScreen from '../screens/bookings/ReviewListScreen';
import HistoryScreen from '../screens/history/HistoryScreen';
import CompletionFormScreen from '../screens/partnerQueue/CompletionFormScreen';
import DeclineFormScreen from '../screens/partnerQueue/DeclineFormScreen';
import PartnerConsoleScreen from '../screens/partnerQueue/PartnerConsoleScreen';
import QueueBookingScreen from '../screens/partnerQueue/QueueBookingScreen';
import TimeBlockFormScreen from '../screens/partnerQueue/TimeBlockFormScreen';

export default {
  BookingDetail: BookingDetailScreen,
  BookingForm: BookingFormScreen,
  CompletionForm: CompletionFormScreen,
  DeclineForm: DeclineFormScreen,
  History: HistoryScreen,
  PartnerConsole: PartnerConsoleScreen,
  QueueBooking: QueueBookingScreen,
  ReviewForm: ReviewFormScreen,
  ReviewList: ReviewListScreen,
  TimeBlockForm: TimeBlockFormScreen,
};
