import { getMany, setMany } from 'idb-keyval';
import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import { createSqlJsDatabase } from '../../sqlJsDatabase.js';

const SAVE_DELAY_MS = 50;

async function fetchBytes(url) {
  const response = await fetch(url);
  return new Uint8Array(await response.arrayBuffer());
}

/**
 * Keeps the phone's database and the watch's files in IndexedDB. Both are saved in one
 * transaction, so that a reload cannot lose a session between them. initialDatabaseUrl, when not
 * null, supplies the database of a first launch.
 */
export async function loadDeviceStorage(initialDatabaseUrl) {
  const SQL = await initSqlJs({ locateFile: () => wasmUrl });
  const [storedBytes, watchFiles = new Map()] = await getMany(['phoneDatabase', 'watchFiles']);
  const bytes = storedBytes ?? (initialDatabaseUrl && await fetchBytes(initialDatabaseUrl));
  let database = createSqlJsDatabase(SQL, bytes);
  let hasDatabaseChanged = false;
  let saveTimer = null;

  function saveChanges() {
    const databaseEntries = hasDatabaseChanged ? [['phoneDatabase', database.exportBytes()]] : [];
    hasDatabaseChanged = false;
    return setMany([['watchFiles', watchFiles], ...databaseEntries]);
  }

  function scheduleSave() {
    clearTimeout(saveTimer);
    saveTimer = setTimeout(saveChanges, SAVE_DELAY_MS);
  }

  function markDatabaseChanged() {
    hasDatabaseChanged = true;
    scheduleSave();
  }

  return {
    watchFiles,
    getDatabase: () => database,
    markDatabaseChanged,
    scheduleSave,
    saveChanges,
    clearDatabase() {
      database.close();
      database = createSqlJsDatabase(SQL);
      markDatabaseChanged();
    },
  };
}
