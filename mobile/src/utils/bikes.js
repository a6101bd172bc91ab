import i18n from '../i18n';

export const ZERO_KM_YEAR = 32000;

export function formatModelYear(year) {
  return year === ZERO_KM_YEAR ? i18n.t('bike.zeroKm') : String(year);
}

/** Old plates are written with a hyphen, and Mercosul plates without. */
export function formatPlate(plate) {
  return plate.replace(/^([A-Z]{3})(\d{4})$/, '$1-$2');
}

/** Joins the present parts with a middle dot. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}
