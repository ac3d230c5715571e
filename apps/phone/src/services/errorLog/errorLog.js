import {
  defineFormat, encodeDocument, epochMsSchema, parseDocument,
} from '@tinless/core';
import pLimit from 'p-limit';
import * as v from 'valibot';
import { describeError } from './describeError.js';

const STORAGE_KEY = 'errorLog';
export const MAX_ENTRY_COUNT = 100;

const errorLogFormat = defineFormat(v.object({
  entries: v.array(v.object({
    operation: v.string(), description: v.string(), loggedAt: epochMsSchema, count: v.number(),
  })),
}));

/** Returns entries with newEntry last. A repeated error replaces its earlier entry. */
function appendEntry(entries, newEntry) {
  const earlierEntry = entries.find(({ operation, description }) => (
    operation === newEntry.operation && description === newEntry.description
  ));
  const count = newEntry.count + (earlierEntry?.count ?? 0);
  const otherEntries = entries.filter((entry) => entry !== earlierEntry);
  return [...otherEntries, { ...newEntry, count }].slice(-MAX_ENTRY_COUNT);
}

/** Keeps the latest MAX_ENTRY_COUNT errors in keyValueStore, and in memory while that fails. */
export function createErrorLog(keyValueStore) {
  const enqueueTask = pLimit(1);
  let unsavedEntries = [];

  async function loadEntries() {
    const text = await keyValueStore.getItem(STORAGE_KEY);
    const storedEntries = parseDocument(text, errorLogFormat).value?.entries ?? [];
    return unsavedEntries.reduce(appendEntry, storedEntries);
  }

  async function saveEntry(entry) {
    unsavedEntries = appendEntry(unsavedEntries, entry);
    const entries = await loadEntries();
    await keyValueStore.setItem(STORAGE_KEY, encodeDocument({ entries }, errorLogFormat));
    unsavedEntries = [];
  }

  return {
    /** Logs error under operation, a constant such as 'sync.importSessions'. Never throws. */
    logError(operation, error) {
      const entry = {
        operation, description: describeError(error), loggedAt: Date.now(), count: 1,
      };
      // After a storage failure, entry stays in unsavedEntries for the next write.
      enqueueTask(() => saveEntry(entry)).catch(() => {});
    },
    /** Resolves to `[{ operation, description, loggedAt, count }]`, oldest first. */
    readErrorLog: () => enqueueTask(loadEntries).catch(() => unsavedEntries),
  };
}
