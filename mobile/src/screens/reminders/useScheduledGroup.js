import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { useProfile } from '../../api/accounts';
import useAdapters from '../../hooks/useAdapters';
import usePermission from '../../hooks/usePermission';

/**
 * Keeps the notifications of `group` equal to the result of the memoized `planNotifications()`,
 * or empty while the rider has reminders off. Null, as while data loads, keeps the last schedule.
 */
export default function useScheduledGroup(group, planNotifications) {
  const { language } = useTranslation().i18n;
  const { notifications } = useAdapters();
  const isEnabled = useProfile().data?.notifiesReminders;
  const isPermitted = usePermission('notifications').status === 'granted';
  // Fired notifications free their share of the limit, so each return to the app plans again.
  const activationCount = useActivationCount();

  useEffect(() => {
    if (isEnabled === undefined || !isPermitted) return;
    const planned = isEnabled ? planNotifications() : [];
    if (planned) notifications.replaceScheduled(group, planned);
  }, [group, planNotifications, isEnabled, isPermitted, notifications, language, activationCount]);
}

function useActivationCount() {
  const [count, setCount] = useState(0);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') setCount((previous) => previous + 1);
    });
    return () => subscription.remove();
  }, []);
  return count;
}
