import i18n from '../../i18n';
import { joinDetails } from '../../utils/bikes';
import { convertToCalendarDate, formatDate } from '../../utils/dates';
import { formatKm, formatNumber } from '../../utils/numbers';

const SHORT_DISTANCE_KM = 20;

export function formatTravelTime(totalMinutes) {
  const [hours, minutes] = [Math.floor(totalMinutes / 60), totalMinutes % 60];
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

export function formatRouteDistance(distanceKm) {
  return distanceKm < SHORT_DISTANCE_KM
    ? `${formatNumber(distanceKm, 1)}\u00A0km`
    : formatKm(distanceKm);
}

export function formatRouteDetails({ distanceKm, hasToll, hasFerry }) {
  return joinDetails(
    formatRouteDistance(distanceKm),
    i18n.t(hasToll ? 'trips.withToll' : 'trips.withoutToll'),
    hasFerry && i18n.t('trips.withFerry'),
  );
}

export function formatTripDate(trip) {
  return formatDate(convertToCalendarDate(new Date(trip.at)));
}
