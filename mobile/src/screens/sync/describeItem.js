import { isFill } from '../../api/fuel';
import i18n from '../../i18n';
import { joinDetails } from '../../utils/bikes';
import { convertToCalendarDate, formatDate } from '../../utils/dates';
import { formatEntryTypes, MAINTENANCE_ICONS } from '../../utils/maintenance';
import { formatKm } from '../../utils/numbers';
import { DUE_DATE_ICONS } from '../reminders/dueDateKinds';

/** Returns the `{ icon, title, subtitle }` of a queue item. `bike` is optional. */
export default function describeItem({ kind, body, createdAt }, bike) {
  if (kind === 'checkin') {
    const subtitle = formatDate(convertToCalendarDate(new Date(createdAt)));
    return { icon: 'map-marker-check-outline', title: i18n.t('offline.checkin'), subtitle };
  }
  if (kind === 'dueDate') {
    return {
      icon: DUE_DATE_ICONS[body.kind],
      title: i18n.t(`reminders.kinds.${body.kind}`),
      subtitle: joinDetails(bike?.model, formatDate(body.date)),
    };
  }
  const subtitle = joinDetails(bike?.model, formatDate(body.date), formatKm(body.km));
  if (isFill(body)) return { icon: 'gas-station', title: i18n.t('offline.fill'), subtitle };
  return kind === 'entry'
    ? { icon: MAINTENANCE_ICONS[body.type], title: formatEntryTypes(body), subtitle }
    : { icon: 'speedometer', title: i18n.t('maintenance.reading'), subtitle };
}
