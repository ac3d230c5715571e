import {
  defineFormat, encodeDocument, epochMsSchema, parseDocument,
} from '@tinless/core';
import * as v from 'valibot';

const STORAGE_KEY = 'lastBackup';

const lastBackupFormat = defineFormat(v.object({ createdAt: epochMsSchema }));

/** Returns when a backup last left this phone, or null if none has. */
export async function loadLastBackupTime(keyValueStore) {
  const text = await keyValueStore.getItem(STORAGE_KEY);
  return parseDocument(text, lastBackupFormat).value?.createdAt ?? null;
}

export function saveLastBackupTime(keyValueStore, createdAt) {
  return keyValueStore.setItem(STORAGE_KEY, encodeDocument({ createdAt }, lastBackupFormat));
}
