import { useState } from 'react';

import useAdapters from './useAdapters';
import { translateError } from '../i18n/translateError';
import { showToast } from '../stores/overlays';

/** Wraps an async action outside a form: tracks `isRunning` and shows a failure as a toast. */
export default function useAction(action) {
  const { haptics } = useAdapters();
  const [isRunning, setIsRunning] = useState(false);

  async function run(...args) {
    setIsRunning(true);
    try {
      await action(...args);
    } catch (error) {
      haptics.playError();
      showToast(translateError(error), 'danger');
    } finally {
      setIsRunning(false);
    }
  }

  return { run, isRunning };
}
