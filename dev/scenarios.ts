/** Chosen with `?scenario=a,b` in the browser, and with `EXPO_PUBLIC_SCENARIO=a,b` for a phone. */
export const SCENARIOS = [
  'sampleLibrary',
  'largeLibrary',
  'databaseFailure',
  'offline',
  'permissionDenied',
  'noJapaneseVoice',
  'noMailAccount',
  'fixtureDictionary',
  'dictionaryTimeout',
  'dictionaryError',
  'fullVersion',
  'purchaseCancelled',
  'purchasePending',
  'purchaseRefunded',
  'storeUnreachable',
  'storeUnavailable',
  'memoryBackup',
  'backupUnauthorized',
  'backupLimitReached',
  'backupTimeout',
  'watchNotPaired',
  'watchAppNotInstalled',
  'watchTransferFailure',
] as const;

export type Scenario = (typeof SCENARIOS)[number];
export type Scenarios = ReadonlySet<Scenario>;

export function parseScenarios(commaSeparatedNames: string | null): Scenarios {
  const names = commaSeparatedNames?.split(',') ?? [];
  return new Set(SCENARIOS.filter((scenario) => names.includes(scenario)));
}
