import { QueryClientProvider } from '@tanstack/react-query';
import { reloadAppAsync } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { Splash } from './components/auth';
import { ErrorBoundary } from './components/errors';
import { useStartup } from './hooks/auth';
import { DeviceProviders } from './navigation/DeviceProviders';
import { Navigation } from './navigation/Navigation';
import { queryClient } from './services/queryClient';

/**
 * `transport` is the axios adapter that carries requests. `realtime` opens the
 * live connection, and is by default the socket in the signed-in bundle.
 */
export function App({ transport = 'xhr', realtime }) {
  const isReady = useStartup(transport);

  return (
    <QueryClientProvider client={queryClient}>
      <SafeAreaProvider>
        <DeviceProviders>
          <StatusBar style="light" />

          <ErrorBoundary onRetry={() => reloadAppAsync()}>
            {isReady ? (
              <Navigation
                realtime={realtime}
                splash={<Splash />}
                onReady={SplashScreen.hide}
              />
            ) : (
              <Splash />
            )}
          </ErrorBoundary>
        </DeviceProviders>
      </SafeAreaProvider>
    </QueryClientProvider>
  );
}
