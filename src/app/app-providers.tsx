import { onlineManager, QueryClientProvider, type QueryClient } from '@tanstack/react-query';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ToastProvider } from '@/components/toast';
import { AppErrorBoundary } from '@/features/account/app-error-boundary';
import { SessionProvider } from '@/features/account/session-context';
import { EntitlementProvider } from '@/features/purchase/entitlement-context';
import { SyncProvider } from '@/features/sync/sync-context';
import { i18n } from '@/i18n';
import type { AppServices } from '@/services/app-services';
import { ServicesContext } from '@/services/services-context';
import { colors } from '@/theme';

interface AppProvidersProps {
  services: AppServices;
  queryClient: QueryClient;
  children: ReactNode;
}

export function AppProviders({ services, queryClient, children }: AppProvidersProps): ReactElement {
  useEffect(
    () => services.connectivity.subscribe((isOnline) => onlineManager.setOnline(isOnline)),
    [services],
  );

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <I18nextProvider i18n={i18n}>
          <ServicesContext value={services}>
            <AppErrorBoundary>
              <QueryClientProvider client={queryClient}>
                <ToastProvider>
                  <SessionProvider>
                    <EntitlementProvider>
                      <SyncProvider>{children}</SyncProvider>
                    </EntitlementProvider>
                  </SessionProvider>
                </ToastProvider>
              </QueryClientProvider>
            </AppErrorBoundary>
          </ServicesContext>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colors.background } });
