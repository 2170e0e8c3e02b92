import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/app/app';
import { createDeviceServices } from '@/services/create-device-services';

const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
if (!serverUrl) throw new Error('EXPO_PUBLIC_SERVER_URL was not set when this bundle was built');

const services = createDeviceServices({ serverUrl, sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN });

registerRootComponent(() => createElement(App, { services }));
