import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { setApiUrl } from './api/client';
import createQueryClient from './api/createQueryClient';
import ErrorBoundary from './components/ErrorBoundary';
import OverlayHost from './components/OverlayHost';
import { AdaptersContext } from './hooks/useAdapters';
import useStartup from './hooks/useStartup';
import RootNavigator from './navigation/RootNavigator';
import { ThemeProvider } from './theme';

/** `children` replaces the navigator, which lets a test mount one screen. */
export default function App({ adapters, apiUrl, children = <RootNavigator /> }) {
  const [queryClient] = useState(() => {
    setApiUrl(apiUrl);
    return createQueryClient();
  });
  const isReady = useStartup(adapters, queryClient);

  useEffect(() => {
    if (isReady) adapters.splashScreen.hide();
  }, [adapters, isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <AdaptersContext value={adapters}>
            <QueryClientProvider client={queryClient}>
              <ThemeProvider>
                <ErrorBoundary
                  onError={adapters.crashReports.reportError}
                  onCrashLoop={() => queryClient.clear()}
                >
                  <OverlayHost>{children}</OverlayHost>
                </ErrorBoundary>
              </ThemeProvider>
            </QueryClientProvider>
          </AdaptersContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
