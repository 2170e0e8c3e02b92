import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/app/app';

import { createDevServices } from './create-dev-services';
import { DevPanel } from './dev-panel';

const services = createDevServices();

registerRootComponent(() =>
  createElement(App, { services }, createElement(DevPanel, { billing: services.billing })),
);
