import { writeBackupFile, writeSessionFile } from '../../apps/phone/src/services/backup/exportFiles.js';
import { restoreBackup } from '../../apps/phone/src/services/backup/importFiles.js';
import { processPickedFile } from '../../apps/phone/src/services/backup/inspectFile.js';
import { DEFAULT_SETTINGS } from '../../apps/phone/src/services/settings/settingsStore.js';
import { createFakeFiles } from '../../dev/files.fake.js';

export async function createBackupBytes(database, settings = DEFAULT_SETTINGS) {
  const files = createFakeFiles();
  const { uri } = await writeBackupFile({
    database, files, settings, onProgress() {},
  });
  return files.readExportBytes(uri);
}

export async function createSessionFileBytes(database, sessionId) {
  const files = createFakeFiles();
  const { uri } = await writeSessionFile({ database, files, sessionId });
  return files.readExportBytes(uri);
}

/**
 * Opens bytes as a picked file. Restores a backup with the profileId and onProgress of options, and
 * otherwise returns the result of inspectFile.
 */
export function openFileBytes(database, bytes, options = {}) {
  const files = createFakeFiles({ chooseFile: () => ({ bytes }) });
  return processPickedFile(files, (file, contents) => {
    if (contents.kind !== 'backup') return contents;
    return restoreBackup({
      database, file, contents, onProgress() {}, ...options,
    });
  });
}

export function inspectFileBytes(bytes) {
  const files = createFakeFiles({ chooseFile: () => ({ bytes }) });
  return processPickedFile(files, (file, contents) => contents);
}
