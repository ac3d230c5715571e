import { readFileSync } from 'node:fs';
import { createFakeKeyValueStore } from '../../dev/phoneServices.fake.js';

/** Returns a key-value store with the AsyncStorage values of schemaVersion 1. */
export async function createReleasedKeyValueStore() {
  const keyValueStore = createFakeKeyValueStore();
  const valuesByKey = JSON.parse(readFileSync('test/fixtures/asyncStorage-v1.json', 'utf8'));
  for (const [key, value] of Object.entries(valuesByKey)) await keyValueStore.setItem(key, value);
  return keyValueStore;
}
