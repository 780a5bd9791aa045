import { App } from '@wakaba/mobile/src/App';
import { createDeviceServices } from '@wakaba/mobile/src/device-services';
import Constants from 'expo-constants';

import { applyScenarios } from '../apply-scenarios';
import { createDevConfig } from '../config';
import { parseScenarios } from '../scenarios';

// An environment variable, because the developer menu of Expo Go shows no custom items.
const scenarios = parseScenarios(process.env.EXPO_PUBLIC_SCENARIO ?? null);
console.log(`Active scenarios: ${[...scenarios].join(', ') || 'none'}`);

// The API runs on the computer that serves the bundle.
const serverHost = Constants.expoConfig?.hostUri?.split(':')[0];
const services = applyScenarios(createDeviceServices(createDevConfig(serverHost)), scenarios);

export default function PhoneApp() {
  return <App services={services} />;
}
