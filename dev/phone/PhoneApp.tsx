import { App } from '@wakaba/mobile/src/App';
import { createDeviceServices } from '@wakaba/mobile/src/device-services';
import { deviceKeyValueStorage } from '@wakaba/mobile/src/platform/key-value-storage';
import type { AppServices } from '@wakaba/mobile/src/services/app-services';
import Constants from 'expo-constants';
import { use } from 'react';
import { DevSettings } from 'react-native';

import { applyScenarios } from '../apply-scenarios';
import { createDevConfig } from '../config';
import { parseScenarios, SCENARIOS, type Scenarios } from '../scenarios';
import { toggleValue } from '@wakaba/mobile/src/models/toggle-value';

const SCENARIOS_KEY = 'dev.scenarios';

function addScenarioMenuItems(scenarios: Scenarios): void {
  for (const scenario of SCENARIOS) {
    DevSettings.addMenuItem(`Toggle scenario: ${scenario}`, async () => {
      await deviceKeyValueStorage.setItem(
        SCENARIOS_KEY,
        toggleValue([...scenarios], scenario).join(),
      );
      DevSettings.reload();
    });
  }
}

async function createPhoneServices(): Promise<AppServices> {
  const scenarios = parseScenarios(await deviceKeyValueStorage.getItem(SCENARIOS_KEY));
  console.log(`Active scenarios: ${[...scenarios].join(', ') || 'none'}`);
  addScenarioMenuItems(scenarios);
  // The API runs on the computer that serves the bundle.
  const serverHost = Constants.expoConfig?.hostUri?.split(':')[0];
  return applyScenarios(createDeviceServices(createDevConfig(serverHost)), scenarios);
}

const servicesPromise = createPhoneServices();

export default function PhoneApp() {
  return <App services={use(servicesPromise)} />;
}
