import i18n from '../i18n';
import { formatKm } from './numbers';

export const MAINTENANCE_ICONS = {
  oil: 'oil',
  tyres: 'tire',
  brakes: 'car-brake-abs',
  chain: 'link-variant',
  revision: 'clipboard-check-outline',
  other: 'dots-horizontal',
};
export const MAINTENANCE_TYPES = Object.keys(MAINTENANCE_ICONS);
export const HEALTH_TONES = {
  ok: 'success',
  due_soon: 'warning',
  overdue: 'danger',
  disabled: 'neutral',
};

const GOOD_SCORE = 80;
const FAIR_SCORE = 50;
const DAYS_PER_MONTH = 30.44;
const MAX_DAYS_SHOWN = 60;

export function formatEntryTypes({ type, additionalTypes = [] }) {
  return [type, ...additionalTypes].map((name) => i18n.t(`maintenance.types.${name}`)).join(', ');
}

/** Returns "success", "warning" or "danger". */
export function getScoreTone(score) {
  if (score >= GOOD_SCORE) return 'success';
  return score >= FAIR_SCORE ? 'warning' : 'danger';
}

/** Describes how far a health item is from the limit that it reaches first. */
export function describeRemaining({ limitedBy, kmRemaining, daysRemaining }) {
  const remaining = limitedBy === 'km' ? kmRemaining : daysRemaining;
  if (remaining === 0) return i18n.t('health.dueNow');
  const direction = remaining < 0 ? 'over' : 'left';
  const count = Math.abs(remaining);
  if (limitedBy === 'km') return i18n.t(`health.${direction}Km`, { count, km: formatKm(count) });
  if (count <= MAX_DAYS_SHOWN) return i18n.t(`health.${direction}Days`, { count });
  return i18n.t(`health.${direction}Months`, { count: Math.round(count / DAYS_PER_MONTH) });
}
