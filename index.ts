import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { registerCarDisplay } from './src/adapters/carDisplay/registerCarDisplay';
import { createPhoneAdapters } from './src/adapters/createPhoneAdapters';
import { defineLocationTask } from './src/adapters/location';
import { phoneViews } from './src/adapters/phoneViews';
import { registerKeepAliveTask } from './src/adapters/recorder';
import { App } from './src/App';
import { createCarDisplay } from './src/services/carDisplay/createCarDisplay';
import { createRegionProviders, createServices } from './src/services/createServices';

defineLocationTask();
registerKeepAliveTask();

const services = createServices(createPhoneAdapters(), createRegionProviders);
void services.startup.startApp();

registerCarDisplay({ carDisplay: createCarDisplay(services), services, views: phoneViews });
registerRootComponent(() => createElement(App, { services, views: phoneViews }));
