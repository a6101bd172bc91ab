import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import useBookingEvents from './useBookingEvents';
import { useProfile } from '../../api/accounts';
import { useOpenBookings } from '../../api/bookings';
import useAdapters from '../../hooks/useAdapters';
import usePermission from '../../hooks/usePermission';
import { isBookingUpcoming } from '../../utils/bookings';
import { formatTime, MINUTE_MS } from '../../utils/slotTimes';

const REMINDER_LEAD_MS = 60 * MINUTE_MS;

/**
 * Keeps one reminder scheduled on the device for each upcoming booking. A request has one too,
 * because its confirmation does not reach a closed app. Renders nothing.
 */
export default function BookingReminders() {
  const { t } = useTranslation();
  const { notifications } = useAdapters();
  const bookings = useOpenBookings().data;
  const isEnabled = useProfile().data?.notifiesReminders;
  const isPermitted = usePermission('notifications').status === 'granted';
  useBookingEvents();

  useEffect(() => {
    if (!bookings || isEnabled === undefined || !isPermitted) return;
    const reminders = bookings
      .filter((booking) => isEnabled && isBookingUpcoming(booking))
      .map((booking) => ({
        id: booking.id,
        date: new Date(Date.parse(booking.slotStart) - REMINDER_LEAD_MS),
        title: t(`bookings.reminders.${booking.status}.title`, {
          time: formatTime(booking.slotStart, booking.utcOffsetMin),
        }),
        body: t(`bookings.reminders.${booking.status}.body`, {
          serviceName: booking.serviceName,
          partnerName: booking.partner.name,
        }),
        screen: 'BookingDetail',
        screenParams: { bookingId: booking.id },
      }));
    notifications.replaceScheduled('bookings', reminders);
  }, [bookings, isEnabled, isPermitted, notifications, t]);

  return null;
}
