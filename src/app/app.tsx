import Ionicons from '@expo/vector-icons/Ionicons';
import { NavigationContainer } from '@react-navigation/native';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';

import type { AppServices } from '@/services/app-services';
import { fontAssets } from '@/theme/font-assets';

import { AppProviders } from './app-providers';
import { navigationTheme } from './navigation-theme';
import { createQueryClient } from './query-client';
import { RootNavigator } from './root-navigator';

void SplashScreen.preventAutoHideAsync();

interface AppProps {
  services: AppServices;
  /** Rendered over the navigator, inside every provider. */
  children?: ReactNode;
}

export function App({ services, children }: AppProps): ReactElement {
  const [queryClient] = useState(createQueryClient);
  const [areFontsLoaded, fontError] = useFonts({ ...fontAssets, ...Ionicons.font });
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  // The providers mount first, so stored data loads in parallel with the fonts.
  return (
    <AppProviders services={services} queryClient={queryClient}>
      <StatusBar style="light" />
      {isReady && (
        <NavigationContainer theme={navigationTheme}>
          <RootNavigator />
          {children}
        </NavigationContainer>
      )}
    </AppProviders>
  );
}
