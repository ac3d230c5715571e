import moment from 'moment';
import { listProfilesWithAchievements } from '../../database/backup.js';
import { getSessionRecord } from '../../database/sessionRecords.js';
import { visitSessions } from '../../database/sessions.js';
import {
  encodeEndLine, encodeHeaderLine, encodeProfileLine, encodeSessionLine,
} from './fileFormat.js';

/** Receiving apps keep a file of this type, and its name, as they are. */
const DATA_FILE_MIME_TYPE = 'application/octet-stream';

let runningExportCount = 0;

/** Skipped during another tab's export, whose next append would recreate its file headerless. */
async function cleanExportDirectory(files) {
  if (runningExportCount === 1) await files.deleteExportFiles();
}

/**
 * Creates a file, fills it with writeContent(appendText) and returns the argument of
 * shareSheet.shareFile. Only the latest export is kept, and a failed one is deleted.
 */
export async function writeExportFile(files, { baseName, extension, mimeType }, writeContent) {
  const fileName = `tinless-${baseName}-${moment().format('YYYY-MM-DD-HHmmss')}.${extension}`;
  runningExportCount += 1;
  try {
    await cleanExportDirectory(files);
    const { uri, appendText } = await files.createExportFile(fileName);
    await writeContent(appendText);
    return { uri, mimeType, fileName };
  } catch (error) {
    await cleanExportDirectory(files);
    throw error;
  } finally {
    runningExportCount -= 1;
  }
}

/** Writes settings, profiles, achievements and sessions, holding one session in memory. */
export function writeBackupFile({
  database, files, settings, onProgress,
}) {
  const fileType = { baseName: 'backup', extension: 'jsonl', mimeType: DATA_FILE_MIME_TYPE };
  return writeExportFile(files, fileType, async (appendText) => {
    await appendText(encodeHeaderLine({ kind: 'backup', createdAt: Date.now(), settings }));

    const profiles = await listProfilesWithAchievements(database);
    await appendText(profiles.map(encodeProfileLine).join(''));

    let sessionCount = 0;
    await visitSessions(database, async ({ id }, fraction) => {
      const record = await getSessionRecord(database, id);
      if (record) {
        await appendText(encodeSessionLine(record));
        sessionCount += 1;
      }
      onProgress(fraction);
    });

    await appendText(encodeEndLine({ profileCount: profiles.length, sessionCount }));
  });
}

/** Writes one session for another phone, without its link to this phone's health store. */
export async function writeSessionFile({ database, files, sessionId }) {
  const record = await getSessionRecord(database, sessionId);
  if (!record) throw new RangeError(`sessionId "${sessionId}" is not in the database`);
  const session = { ...record.session, healthState: 'skipped', healthWorkoutId: null };

  const fileType = { baseName: 'session', extension: 'jsonl', mimeType: DATA_FILE_MIME_TYPE };
  return writeExportFile(files, fileType, (appendText) => appendText([
    encodeHeaderLine({ kind: 'sharedSession', createdAt: Date.now() }),
    encodeSessionLine({ ...record, session }),
    encodeEndLine({ profileCount: 0, sessionCount: 1 }),
  ].join('')));
}
