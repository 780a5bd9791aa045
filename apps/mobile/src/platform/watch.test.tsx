import { DeviceEventEmitter, Platform, TurboModuleRegistry } from 'react-native';

import { createDeviceWatch } from './watch';

/** Stands in for the native half only. The library's JavaScript runs as it does on a phone. */
const nativeModule = {
  getIsPaired: jest.fn(),
  getIsWatchAppInstalled: jest.fn(),
  getQueuedUserInfo: jest.fn(async () => ({})),
  addListener() {},
  removeListeners() {},
};

beforeEach(() => {
  jest.spyOn(TurboModuleRegistry, 'get').mockReturnValue(nativeModule);
  jest.spyOn(TurboModuleRegistry, 'getEnforcing').mockReturnValue(nativeModule);
  jest.replaceProperty(Platform, 'OS', 'ios');
  jest.clearAllMocks();
});

async function collectEvents(emitNativeEvent = () => {}) {
  const events = [];
  const unsubscribe = createDeviceWatch().subscribeToEvents((event) => events.push(event));
  emitNativeEvent();
  await new Promise(setImmediate);
  unsubscribe();
  return events;
}

it('does not look up the native module on Android', () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  expect(createDeviceWatch()).toBeNull();
  expect(TurboModuleRegistry.get).not.toHaveBeenCalled();
});

it('is null in an iOS build without the native module', () => {
  TurboModuleRegistry.get.mockReturnValue(null);

  expect(createDeviceWatch()).toBeNull();
});

it.each([
  [false, false, 'notPaired'],
  [true, false, 'appNotInstalled'],
  [true, true, 'ready'],
])('maps isPaired %s and isInstalled %s to %s', async (isPaired, isInstalled, expected) => {
  nativeModule.getIsPaired.mockResolvedValue(isPaired);
  nativeModule.getIsWatchAppInstalled.mockResolvedValue(isInstalled);

  expect(await createDeviceWatch().getAvailability()).toBe(expected);
});

it.each([
  ['WatchPairStatusChanged', { paired: true }, [{ kind: 'availabilityChanged' }]],
  ['WatchInstallStatusChanged', { installed: true }, [{ kind: 'availabilityChanged' }]],
  ['WatchFileTransfer', { type: 'finished', metadata: { sequence: 7 } }, []],
  [
    'WatchFileTransfer',
    { type: 'error', metadata: { sequence: 7 } },
    [{ kind: 'transferFailed', sequence: 7 }],
  ],
])('maps the native event %s %j', async (eventName, payload, expected) => {
  expect(await collectEvents(() => DeviceEventEmitter.emit(eventName, payload))).toEqual(expected);
});

it('reports a request that arrived before the subscription', async () => {
  nativeModule.getQueuedUserInfo.mockResolvedValueOnce({ 1: { request: 'snapshot' } });

  expect(await collectEvents()).toEqual([{ kind: 'snapshotRequested' }]);
});
