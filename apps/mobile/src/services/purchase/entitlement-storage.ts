import { entitlementSchema, type Entitlement } from '../../models/purchase/purchase';
import type { KeyValueStorage } from '../../platform/key-value-storage';
import { readStoredJson, writeStoredJson } from '../stored-json';

const ENTITLEMENT_KEY = 'entitlement.v1';

export async function loadEntitlement(storage: KeyValueStorage): Promise<Entitlement | null> {
  return entitlementSchema.safeParse(await readStoredJson(storage, ENTITLEMENT_KEY)).data ?? null;
}

export function saveEntitlement(storage: KeyValueStorage, entitlement: Entitlement): Promise<void> {
  return writeStoredJson(storage, ENTITLEMENT_KEY, entitlement);
}
