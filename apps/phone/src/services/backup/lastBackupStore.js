import { epochMsSchema, parseDocument } from '@tinless/core';
import * as v from 'valibot';

const STORAGE_KEY = 'lastBackup';
const SCHEMA_VERSION = 1;

const lastBackupSchema = v.object({ createdAt: epochMsSchema });

/** Returns when a backup last left this phone, or null if none has. */
export async function loadLastBackupTime(keyValueStore) {
  const text = await keyValueStore.getItem(STORAGE_KEY);
  return parseDocument(text, lastBackupSchema, SCHEMA_VERSION).value?.createdAt ?? null;
}

export function saveLastBackupTime(keyValueStore, createdAt) {
  const text = JSON.stringify({ schemaVersion: SCHEMA_VERSION, createdAt });
  return keyValueStore.setItem(STORAGE_KEY, text);
}
