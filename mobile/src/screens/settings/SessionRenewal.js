import { useEffect } from 'react';
import { AppState } from 'react-native';

import { renewSession } from '../../api/auth';
import { useSession } from '../../stores/session';

const RENEWAL_AGE_MS = 24 * 60 * 60 * 1000;

function renewOldToken() {
  const { token, issuedAt } = useSession.getState();
  if (!token || Date.now() - issuedAt < RENEWAL_AGE_MS) return;
  // The token stays valid after a failure, and the next launch or resume tries again.
  renewSession().catch(() => {});
}

/** Keeps a user who opens the app signed in. */
export default function SessionRenewal() {
  useEffect(() => {
    renewOldToken();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') renewOldToken();
    });
    return () => subscription.remove();
  }, []);
  return null;
}
