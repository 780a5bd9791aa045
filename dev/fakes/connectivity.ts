import type { Scenarios } from '../scenarios';
import { createEmitter } from './emitter';

export function createFakeConnectivity(scenarios: Scenarios) {
  const emitter = createEmitter<boolean>();
  let isConnected = !scenarios.has('offline');
  return {
    subscribeToConnection(listener: (isConnected: boolean) => void) {
      listener(isConnected);
      return emitter.addListener(listener);
    },
    setConnected(value: boolean) {
      isConnected = value;
      emitter.emitEvent(value);
    },
  };
}
