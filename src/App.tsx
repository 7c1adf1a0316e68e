import { QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { RootNavigation } from '@/navigation/RootNavigation';
import { getQueryClient } from '@/shared/api';
import { ErrorBoundary, FailurePage } from '@/shared/components';
import { useColorScheme } from '@/shared/design';
import { buildMaterialTheme } from '@/shared/design/libraryThemes';
import { type Services, ServicesContext, useServices } from '@/shared/services';
import { startApp } from '@/startup/startApp';

void SplashScreen.preventAutoHideAsync();

/** The whole app, running on the `services` that its entry point created. */
export function App({ services }: { services: Services }): ReactNode {
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={getQueryClient(services)}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <ThemedApp />
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </QueryClientProvider>
    </ServicesContext>
  );
}

function ThemedApp(): ReactNode {
  const services = useServices();
  const colorScheme = useColorScheme();
  const theme = useMemo(() => buildMaterialTheme(colorScheme), [colorScheme]);
  const [status, setStatus] = useState<'starting' | 'started' | 'failed'>('starting');
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    const startup = startApp(services);
    void startup
      .then(
        () => setStatus('started'),
        (error: unknown) => {
          console.error('startApp failed', error);
          setStatus('failed');
        },
      )
      .finally(SplashScreen.hide);
    return () =>
      void startup.then(
        (stopApp) => stopApp(),
        () => undefined,
      );
  }, [services, attemptCount]);

  return (
    <PaperProvider theme={theme}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      {status === 'started' && (
        <ErrorBoundary>
          <RootNavigation />
        </ErrorBoundary>
      )}
      {status === 'failed' && (
        <FailurePage
          message="Tarnway couldn’t open its data. Nothing was deleted. If your phone is full, free up some storage."
          onRetry={() => setAttemptCount(attemptCount + 1)}
        />
      )}
    </PaperProvider>
  );
}
