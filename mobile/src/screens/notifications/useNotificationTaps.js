import { useEffect } from 'react';

import openNotificationTarget from './openNotificationTarget';
import { useMarkRead } from '../../api/notifications';
import useAdapters from '../../hooks/useAdapters';
import navigationRef from '../../navigation/navigationRef';

/** The tap that launches the app arrives before the navigator is ready. */
function runWhenNavigatorIsReady(callback) {
  if (navigationRef.isReady()) {
    callback();
    return;
  }
  const unsubscribe = navigationRef.addListener('ready', () => {
    unsubscribe();
    callback();
  });
}

/** Opens the screen that a tapped system notification names. A reminder has no notificationId. */
export default function useNotificationTaps() {
  const { notifications } = useAdapters();
  const { mutate: markRead } = useMarkRead();

  useEffect(
    () =>
      notifications.onTap((target) => {
        runWhenNavigatorIsReady(() => openNotificationTarget(navigationRef, target));
        if (target.notificationId) markRead(target.notificationId);
      }),
    [markRead, notifications],
  );
}
