import { parsePracticeSetup, type PracticeSetup } from '../../models/practice/practice-setup';
import type { KeyValueStorage } from '../../platform/key-value-storage';
import { readStoredJson, writeStoredJson } from '../stored-json';

const SETUP_KEY = 'practiceSetup.v1';

export async function loadPracticeSetup(storage: KeyValueStorage): Promise<PracticeSetup> {
  return parsePracticeSetup(await readStoredJson(storage, SETUP_KEY));
}

export function savePracticeSetup(storage: KeyValueStorage, setup: PracticeSetup): Promise<void> {
  return writeStoredJson(storage, SETUP_KEY, setup);
}
