import { formatCnpj } from '@brazilian-utils/brazilian-utils/format-cnpj';
import { formatPhone } from '@brazilian-utils/brazilian-utils/format-phone';
import { parsePhone } from '@brazilian-utils/brazilian-utils/parse-phone';

import i18n from '../i18n';
import { MAINTENANCE_ICONS } from './maintenance';
import { formatNumber } from './numbers';

export const CATEGORY_ICONS = {
  workshop: 'wrench-outline',
  wash: 'water-outline',
  store: 'storefront-outline',
  other: 'dots-horizontal',
};
export const PARTNER_CATEGORIES = Object.keys(CATEGORY_ICONS);
export const PARTNER_STATUS_TONES = {
  pending: 'warning',
  approved: 'success',
  rejected: 'danger',
  suspended: 'danger',
  closed: 'neutral',
};

export function getServiceIcon({ maintenanceTypes }, category) {
  if (maintenanceTypes.length === 0) return CATEGORY_ICONS[category];
  return MAINTENANCE_ICONS[
    maintenanceTypes.includes('revision') ? 'revision' : maintenanceTypes[0]
  ];
}

/** Returns "★ 4,9", or "New" for a partner without reviews. */
export function formatStars({ ratingAvg }) {
  return ratingAvg === null ? i18n.t('partners.new') : `★\u00A0${formatNumber(ratingAvg, 1)}`;
}

export function formatRating(partner) {
  const count = partner.ratingCount > 0 ? `\u00A0(${formatNumber(partner.ratingCount)})` : '';
  return formatStars(partner) + count;
}

export function formatDistance(distanceKm) {
  return `${formatNumber(Math.max(distanceKm, 0.1), distanceKm < 9.95 ? 1 : 0)}\u00A0km`;
}

export function formatPartnerCity({ city, state }) {
  return `${city}, ${state}`;
}

/** Formats a complete or partly typed number, with or without the country code. */
export function formatBusinessPhone(text) {
  return formatPhone(parsePhone(text), { mask: 'nanp' });
}

export function formatAlphanumericCnpj(text) {
  return formatCnpj(text, { version: 2 });
}
