import i18n from '../i18n';
import { MAINTENANCE_ICONS } from './maintenance';
import { formatDayAndTime } from './slotTimes';

export const PROGRESS_STATUSES = ['requested', 'confirmed', 'in_progress', 'ready', 'completed'];
export const STAR_COUNTS = [1, 2, 3, 4, 5];
export const STATUS_TONES = {
  requested: 'warning',
  confirmed: 'success',
  in_progress: 'accent',
  ready: 'success',
  completed: 'neutral',
  canceled: 'danger',
  no_show: 'danger',
};

export function isBookingOpen({ status }) {
  return !['completed', 'canceled', 'no_show'].includes(status);
}

export function isBookingUpcoming({ status }) {
  return status === 'requested' || status === 'confirmed';
}

export function canReviewBooking({ status, review, isStaffBooking }) {
  return status === 'completed' && !review && !isStaffBooking;
}

/** Takes a service or a booking. */
export function getServiceIcon({ maintenanceTypes }) {
  const type = maintenanceTypes.includes('revision') ? 'revision' : maintenanceTypes[0];
  return type && type !== 'other' ? MAINTENANCE_ICONS[type] : 'wrench-outline';
}

export function formatBookingCode(code) {
  return `${code.slice(0, 3)}-${code.slice(3)}`;
}

export function formatBookingSlot({ slotStart, utcOffsetMin }) {
  return formatDayAndTime(slotStart, utcOffsetMin);
}

export function formatBookingBike({ bike }) {
  return bike ? `${bike.brand} ${bike.model}` : i18n.t('bookings.removedBike');
}
