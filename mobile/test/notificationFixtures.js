export function buildNotification(fields) {
  return {
    id: 'notification-1',
    kind: 'booking_confirmed',
    params: { partnerName: 'Ponto Morto', serviceName: 'Oil change', slot: '16/06, 09:00' },
    screen: 'BookingDetail',
    screenParams: { bookingId: 'booking-1' },
    isRead: false,
    createdAt: '2026-06-15T11:55:00Z',
    ...fields,
  };
}
