import BookingReminders from '../screens/bookings/BookingReminders';
import NotificationListener from '../screens/notifications/NotificationListener';
import PointsCelebration from '../screens/passport/PointsCelebration';
import DueReminders from '../screens/reminders/DueReminders';
import RideReminders from '../screens/rides/RideReminders';
import SessionRenewal from '../screens/settings/SessionRenewal';

/** What runs beside every screen while a user is signed in. */
export default function SignedInServices() {
  return (
    <>
      <SessionRenewal />
      <NotificationListener />
      <BookingReminders />
      <DueReminders />
      <RideReminders />
      <PointsCelebration />
    </>
  );
}
