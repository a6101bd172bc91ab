import { focusManager } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { applyLanguage } from '../i18n';
import { usePreferences } from '../stores/preferences';
import { persistSession, restoreSession, useSession } from '../stores/session';
import { FONT_FILES } from '../theme/fonts';

/** Loads the fonts and the persisted state, and returns whether the first screen can render. */
export default function useStartup({ locale, secureStore }, queryClient) {
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const [isRestored, setIsRestored] = useState(false);
  const language = usePreferences((preferences) => preferences.language);

  useEffect(() => {
    Promise.all([restoreSession(secureStore), usePreferences.persist.rehydrate()]).then(() =>
      setIsRestored(true),
    );
    return persistSession(secureStore);
  }, [secureStore]);

  useEffect(() => {
    applyLanguage(language, locale.getLanguageCode());
  }, [language, locale]);

  useEffect(
    () =>
      useSession.subscribe((session, previous) => {
        if (previous.userId && session.userId !== previous.userId) queryClient.clear();
      }),
    [queryClient],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);

  return isRestored && (areFontsLoaded || Boolean(fontError));
}
