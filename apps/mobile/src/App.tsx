import type { InitialState } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from './components/layouts/ErrorBoundary';
import { FatalError } from './components/layouts/FatalError';
import { createQueryClient } from './configs/query-client';
import { useAppTheme } from './hooks/settings/useAppTheme';
import { LibraryContext } from './hooks/useLibrary';
import { useQueryLifecycle } from './hooks/useQueryLifecycle';
import { ServicesContext, useServices } from './hooks/useServices';
import { useStartup } from './hooks/useStartup';
import { i18n } from './i18n';
import { AppNavigation } from './routes/AppNavigation';
import type { AppServices } from './services/app-services';
import { showToast } from './stores/toast-store';
import './theme/global.css';
import { ThemeProvider } from './theme/ThemeProvider';

function showMutationError(message: string = i18n.t('common.saveFailed')): void {
  showToast({ tone: 'error', message });
}

/** Keeps the splash screen up until settings, fonts and the database are ready. */
function StartupGate({ children }: { children: ReactNode }) {
  const { system } = useServices();
  const { data: library, isFetched, isError, refetch } = useStartup();
  const theme = useAppTheme();
  useQueryLifecycle();

  useEffect(() => {
    if (isFetched) system.hideSplashScreen();
  }, [isFetched, system]);

  return (
    <ThemeProvider theme={theme} className="flex-1 bg-background">
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      {isError && <FatalError cause="startup" onRetry={refetch} />}
      {library && (
        <LibraryContext value={library}>
          <ErrorBoundary>{children}</ErrorBoundary>
        </LibraryContext>
      )}
    </ThemeProvider>
  );
}

interface AppProps {
  services: AppServices;
  initialNavigationState?: InitialState;
}

export function App({ services, initialNavigationState }: AppProps) {
  const [queryClient] = useState(() => createQueryClient(showMutationError));
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <QueryClientProvider client={queryClient}>
              <StartupGate>
                <AppNavigation initialState={initialNavigationState} />
              </StartupGate>
            </QueryClientProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
