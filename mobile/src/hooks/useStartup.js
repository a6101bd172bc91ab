import { focusManager } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { applyLanguage } from '../i18n';
import followSession from '../offline/followSession';
import useReconnection from '../offline/useReconnection';
import { usePreferences } from '../stores/preferences';
import { persistSession, restoreSession } from '../stores/session';
import { FONT_FILES } from '../theme/fonts';

/** Loads the fonts and the persisted state, and returns whether the first screen can render. */
export default function useStartup(adapters, queryClient) {
  const { locale, network, secureStore } = adapters;
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const [isRestored, setIsRestored] = useState(false);
  const language = usePreferences((preferences) => preferences.language);
  useReconnection(network, queryClient);

  useEffect(() => {
    let isMounted = true;
    let userData;
    async function restoreState() {
      await Promise.all([restoreSession(adapters.secureStore), usePreferences.persist.rehydrate()]);
      if (!isMounted) return;
      userData = followSession(adapters, queryClient);
      await userData.loading;
      setIsRestored(true);
    }
    restoreState();
    return () => {
      isMounted = false;
      userData?.stop();
    };
  }, [adapters, queryClient]);

  useEffect(() => persistSession(secureStore), [secureStore]);

  useEffect(() => {
    applyLanguage(language, locale.getLanguageCode());
  }, [language, locale]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);

  return isRestored && (areFontsLoaded || Boolean(fontError));
}
