import { useEffect, useEffectEvent } from 'react';

import { useSession } from '../stores/session';

/** Calls handler when the session ends. An effect's cleanup would also run when the app closes. */
export default function useSignOutEffect(handler) {
  const handleSignOut = useEffectEvent(handler);
  useEffect(
    () =>
      useSession.subscribe((session, previous) => {
        if (previous.userId && session.userId !== previous.userId) handleSignOut();
      }),
    [],
  );
}
