import { act } from '@testing-library/react-native';

import { buildBike } from './garageFixtures';
import { advanceTime } from './renderScreen';
import { emitEvent } from '../src/realtime/events';
import useBookingEvents from '../src/screens/bookings/useBookingEvents';
import { PROGRESS_STATUSES } from '../src/utils/bookings';

// The fake clock starts at 09:00 on 2026-06-15 in São Paulo.

export const OIL_CHANGE = {
  id: 'service-1',
  name: 'Oil change',
  priceBRL: '120.00',
  durationMin: 60,
  capacity: 1,
  maintenanceTypes: ['oil'],
};
export const BOOKING_PARTNER = {
  id: 'partner-1',
  name: 'Ponto Morto',
  phone: '+551130000000',
  address: 'Rua de Teste, 100',
  lat: -23.5,
  lng: -46.6,
};

/** Returns a booking for 14:00 on the next day, with the history that leads to `status`. */
export function buildBooking({ status = 'requested', ...fields } = {}) {
  const statuses = PROGRESS_STATUSES.includes(status)
    ? PROGRESS_STATUSES.slice(0, PROGRESS_STATUSES.indexOf(status) + 1)
    : ['requested', status];
  return {
    id: 'booking-1',
    code: '7K42QD',
    status,
    statusHistory: statuses.map((name) => ({ status: name, at: '2026-06-15T11:30:00Z' })),
    cancelCause: null,
    cancelReason: '',
    riderId: 'user-1',
    riderName: 'Ana Lima',
    bikeId: 'bike-1',
    bike: buildBike(),
    partnerId: BOOKING_PARTNER.id,
    partner: BOOKING_PARTNER,
    serviceId: OIL_CHANGE.id,
    serviceName: OIL_CHANGE.name,
    priceBRL: OIL_CHANGE.priceBRL,
    durationMin: OIL_CHANGE.durationMin,
    maintenanceTypes: OIL_CHANGE.maintenanceTypes,
    date: '2026-06-16',
    slotStart: '2026-06-16T17:00:00Z',
    slotEnd: '2026-06-16T18:00:00Z',
    utcOffsetMin: -180,
    cancelDeadline: '2026-06-16T15:00:00Z',
    noShowDeadline: '2026-06-16T17:30:00Z',
    finalPriceBRL: null,
    finalKm: null,
    entryId: null,
    review: null,
    isStaffBooking: false,
    ...fields,
  };
}

/** Adds the event subscriptions that the signed-in app mounts beside every screen. */
export function withBookingEvents(ScreenComponent) {
  return function LiveScreen(props) {
    useBookingEvents();
    return <ScreenComponent {...props} />;
  };
}

export async function receiveEvent(name, payload = {}) {
  act(() => emitEvent(name, payload));
  await advanceTime(20);
}
