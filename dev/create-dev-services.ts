import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { AppServices } from '@/services/app-services';
import { createDeviceServices } from '@/services/create-device-services';

import { browserConnectivity } from './browser-connectivity';
import { browserPdfSharer } from './browser-pdf-sharer';
import { browserPresentationDisplay } from './browser-presentation-display';
import { FakeBillingService } from './fake-billing-service';
import { createFakeTokenStorage } from './fake-token-storage';

const SERVER_PORT = process.env.EXPO_PUBLIC_DEV_SERVER_PORT ?? '8080';

/** The dev server runs on the machine that serves the bundle. */
function getServerHostname(): string {
  if (Platform.OS === 'web') return window.location.hostname;
  return new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`).hostname;
}

export function createDevServices(): AppServices & { billing: FakeBillingService } {
  const services = createDeviceServices({
    serverUrl: `http://${getServerHostname()}:${SERVER_PORT}`,
  });
  const billing = new FakeBillingService(services.storage, services.createId);
  if (Platform.OS !== 'web') return { ...services, billing };
  return {
    ...services,
    billing,
    connectivity: browserConnectivity,
    tokenStorage: createFakeTokenStorage(services.storage),
    pdfSharer: browserPdfSharer,
    presentationDisplay: browserPresentationDisplay,
  };
}
