import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './App';
import { startCrashReporting } from './platform/crashReporting';
import { createDeviceServices } from './platform/createDeviceServices';

startCrashReporting(process.env.EXPO_PUBLIC_SENTRY_DSN);

const services = createDeviceServices();
registerRootComponent(() => createElement(App, { services }));
