import { useTranslation } from 'react-i18next';

import DeadlineRow from './DeadlineRow';
import { describeForecast } from './describeDeadline';
import { chooseAction } from '../../stores/overlays';
import { formatDate } from '../../utils/dates';
import { MAINTENANCE_ICONS } from '../../utils/maintenance';
import { formatKm } from '../../utils/numbers';

function describeLimit(t, { date, dueKm, isEstimated }) {
  if (!date) return t('reminders.dueAtKm', { km: formatKm(dueKm) });
  if (!isEstimated) return t('reminders.dueOn', { date: formatDate(date) });
  return t('reminders.estimatedOn', { date: formatDate(date), km: formatKm(dueKm) });
}

/** `item` comes from forecastMaintenance. onLog and onBook receive its type. */
export default function ServiceRow({ item, onLog, onBook }) {
  const { t } = useTranslation();
  const name = t(`maintenance.types.${item.type}`);
  const limit = describeLimit(t, item);

  async function openMenu() {
    const action = await chooseAction({
      title: name,
      message: limit,
      actions: [
        { value: 'log', icon: 'plus', label: t('maintenance.log') },
        { value: 'book', icon: 'calendar-check-outline', label: t('maintenance.book') },
      ],
    });
    if (action === 'log') onLog(item.type);
    if (action === 'book') onBook(item.type);
  }

  return (
    <DeadlineRow
      icon={MAINTENANCE_ICONS[item.type]}
      title={name}
      deadline={describeForecast(item)}
      detail={limit}
      onPress={openMenu}
    />
  );
}
