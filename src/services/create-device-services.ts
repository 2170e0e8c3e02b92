import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { createHttpClient } from './api/http-client';
import type { AppServices } from './app-services';
import { unavailableBillingService } from './billing-service';
import { createDeviceConnectivity } from './connectivity';
import { startCrashReporter } from './crash-reporter';
import { devicePdfSharer } from './pdf-sharer';
import { devicePresentationDisplay } from './presentation-display';
import { secureTokenStorage } from './token-storage';

interface DeviceSettings {
  serverUrl: string;
  sentryDsn?: string;
}

export function createDeviceServices(settings: DeviceSettings): AppServices {
  const serverUrl = settings.serverUrl.trim().replace(/\/+$/, '');
  return {
    serverUrl,
    http: createHttpClient(serverUrl),
    openSocket: (path) => new WebSocket(serverUrl.replace(/^http/, 'ws') + path),
    connectivity: createDeviceConnectivity(),
    storage: AsyncStorage,
    tokenStorage: secureTokenStorage,
    billing: unavailableBillingService,
    crashReporter: startCrashReporter(settings.sentryDsn),
    pdfSharer: devicePdfSharer,
    presentationDisplay: devicePresentationDisplay,
    createId: randomUUID,
  };
}
