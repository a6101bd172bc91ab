import i18n from '../../i18n';
import { confirmAction } from '../../stores/overlays';
import { countDaysBetween, formatDate } from '../../utils/dates';
import { formatKm } from '../../utils/numbers';

const MAX_PLAUSIBLE_KM_PER_DAY = 1000;

/** Resolves to whether to save `km` on `date`. Asks only when the increase looks like a typo. */
export default async function confirmKmJump(bike, { km, date }) {
  const dayCount = Math.max(1, countDaysBetween(bike.currentKmDate, date));
  if (km - bike.currentKm <= MAX_PLAUSIBLE_KM_PER_DAY * dayCount) return true;
  return confirmAction({
    title: i18n.t('maintenance.kmJumpTitle', { km: formatKm(km) }),
    message: i18n.t('maintenance.kmJumpMessage', {
      increase: formatKm(km - bike.currentKm),
      date: formatDate(bike.currentKmDate),
    }),
    confirmLabel: i18n.t('maintenance.kmIsRight'),
    cancelLabel: i18n.t('maintenance.correctKm'),
  });
}
