import { useEffect } from 'react';

import useAdapters from '../../hooks/useAdapters';
import useSignOutEffect from '../../hooks/useSignOutEffect';
import { showToast } from '../../stores/overlays';
import { useSession } from '../../stores/session';

/** Shows each push as a system notification, or as a toast when the system does not show it. */
export default function usePushMessages() {
  const { notifications, pushGateway } = useAdapters();
  const token = useSession((session) => session.token);

  useEffect(() => (token ? pushGateway.register(token) : undefined), [pushGateway, token]);

  useEffect(
    () =>
      pushGateway.onMessage(async (message) => {
        const isDisplayed = await notifications.display(message).catch(() => false);
        if (!isDisplayed) showToast(message.title, 'accent');
      }),
    [notifications, pushGateway],
  );

  useSignOutEffect(() => notifications.clearAll());
}
