import {
  defineFormat, encodeDocument, epochMsSchema, parseDocument,
} from '@tinless/core';
import * as v from 'valibot';

const STORAGE_KEY = 'lastBackup';

const lastBackupFormat = defineFormat(v.object({
  createdAt: v.optional(epochMsSchema, 0),
  restoredCreatedAt: v.optional(epochMsSchema, 0),
}));

/**
 * Returns `{ createdAt, restoredCreatedAt }`: the creation times of the last backup saved from this
 * phone and of the newest one restored to it. Each is 0 when there is none.
 */
export async function loadLastBackup(keyValueStore) {
  const text = await keyValueStore.getItem(STORAGE_KEY);
  return parseDocument(text, lastBackupFormat).value ?? v.getDefaults(lastBackupFormat.schema);
}

export async function recordSavedBackup(keyValueStore, createdAt) {
  const lastBackup = { ...await loadLastBackup(keyValueStore), createdAt };
  await keyValueStore.setItem(STORAGE_KEY, encodeDocument(lastBackup, lastBackupFormat));
}

export async function recordRestoredBackup(keyValueStore, createdAt) {
  const lastBackup = await loadLastBackup(keyValueStore);
  lastBackup.restoredCreatedAt = Math.max(lastBackup.restoredCreatedAt, createdAt);
  await keyValueStore.setItem(STORAGE_KEY, encodeDocument(lastBackup, lastBackupFormat));
}
