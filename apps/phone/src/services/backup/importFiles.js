import { restoreProfile, restoreSessionEdits } from '../../database/backup.js';
import { importSessionRecord } from '../../database/importer.js';
import { bodyLineSchema, parseLine } from './fileFormat.js';
import { createLineReader } from './lineReader.js';

/**
 * Merges a backup into the database, one validated line and one transaction at a time. A damaged
 * line costs only its own session or profile. contents is the result of inspectFile, and
 * onProgress receives a fraction from 0 to 1. If onProgress throws, the restore stops there.
 */
export async function restoreBackup({
  database, file, contents, onProgress,
}) {
  const reader = createLineReader(file);
  const readProfileIds = new Set();
  const readSessionIds = new Set();
  let importedCount = 0;

  for (let text = await reader.readLine(); text !== null; text = await reader.readLine()) {
    const { value: line } = parseLine(text, bodyLineSchema);
    if (line?.kind === 'profile') {
      await restoreProfile(database, line);
      readProfileIds.add(line.id);
    } else if (line?.kind === 'session') {
      const result = await importSessionRecord(database, line, 'ownBackup');
      readSessionIds.add(line.session.id);
      if (result.kind === 'imported') importedCount += 1;
      else await restoreSessionEdits(database, line.session);
    }
    onProgress(reader.getPosition() / file.sizeBytes);
  }

  return {
    importedCount,
    duplicateCount: readSessionIds.size - importedCount,
    damagedSessionCount: Math.max(0, contents.sessionCount - readSessionIds.size),
    damagedProfileCount: Math.max(0, contents.profileCount - readProfileIds.size),
  };
}

/** Stores another player's session under profileId. Returns the result of importSessionRecord. */
export function importSharedSession(database, { record, profileId }) {
  return importSessionRecord(database, { ...record, session: { ...record.session, profileId } }, 'playerFile');
}
