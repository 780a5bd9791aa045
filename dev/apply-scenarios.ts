import type { AppServices } from '@wakaba/mobile/src/services/app-services';

import { createFakeServices, type FakeServices } from './fakes/fake-services';
import { openScenarioConnection } from './library/scenario-connection';
import type { Scenario, Scenarios } from './scenarios';

/** The scenarios that replace a real service with its fake. */
const FAKED_BY: [keyof FakeServices, Scenario[]][] = [
  ['connectivity', ['offline']],
  ['notifications', ['permissionDenied']],
  ['photoLibrary', ['permissionDenied']],
  ['speech', ['noJapaneseVoice']],
  ['mail', ['noMailAccount']],
  ['dictionaryClient', ['offline', 'fixtureDictionary', 'dictionaryTimeout', 'dictionaryError']],
  [
    'backupClient',
    ['offline', 'memoryBackup', 'backupUnauthorized', 'backupLimitReached', 'backupTimeout'],
  ],
];

/** Billing and the watch are always fakes, because they need a store build. */
export function applyScenarios(realServices: AppServices, scenarios: Scenarios): AppServices {
  const fakes = createFakeServices(scenarios, Date.now());
  const replacements = FAKED_BY.filter(([, triggers]) =>
    triggers.some((name) => scenarios.has(name)),
  ).map(([serviceName]) => [serviceName, fakes[serviceName]] as const);
  return {
    ...realServices,
    ...Object.fromEntries(replacements),
    billing: fakes.billing,
    watch: fakes.watch,
    openSqlConnection: () => openScenarioConnection(realServices, scenarios),
  };
}
