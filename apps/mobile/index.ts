import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from './src/App';
import { readAppConfig } from './src/configs/app-config';
import { createDeviceServices } from './src/device-services';

void preventAutoHideAsync();

const services = createDeviceServices(readAppConfig());

registerRootComponent(() => createElement(App, { services }));
