import { Buffer } from 'buffer/index.js';
import moment from 'moment';
import { getExportRecord, listProfileRecords } from '../../database/backup.js';
import { visitSessions } from '../../database/sessions.js';
import {
  encodeEndLine, encodeHeaderLine, encodeProfileLine, encodeSessionLine, MAX_FILE_SIZE_BYTES,
  MAX_LINE_COUNT,
} from './fileFormat.js';
import { isWithinLineLimits } from './lineReader.js';

/** Receiving apps do not convert or rename a file of this type. */
const DATA_FILE_TYPE = { extension: 'jsonl', mimeType: 'application/octet-stream' };

/** Thrown in place of writing a file that a restore would refuse. */
export class FileSizeError extends RangeError {}

let runningExportCount = 0;

/** Does nothing while another export runs, whose next append would recreate a partial file. */
async function cleanExportDirectory(files) {
  if (runningExportCount === 1) await files.deleteExportFiles();
}

/**
 * Creates a file, fills it with writeContent(appendText) and returns
 * `{ uri, mimeType, fileName }`. Only the latest export is kept, and a failed one is deleted.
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

/** Like writeExportFile, but appendLine throws FileSizeError past the limits of the reader. */
function writeDataFile(files, baseName, writeLines) {
  let sizeBytes = 0;
  let lineCount = 0;
  return writeExportFile(files, { ...DATA_FILE_TYPE, baseName }, (appendText) => (
    writeLines(async (line) => {
      sizeBytes += Buffer.byteLength(line);
      lineCount += 1;
      const isOverFileLimit = sizeBytes > MAX_FILE_SIZE_BYTES || lineCount > MAX_LINE_COUNT;
      if (isOverFileLimit || !isWithinLineLimits(line)) {
        throw new FileSizeError(`sizeBytes ${sizeBytes}, lineCount ${lineCount} or line length ${line.length} is over its limit`);
      }
      await appendText(line);
    })
  ));
}

/** Writes settings, profiles and sessions, holding one session in memory. */
export function writeBackupFile({
  database, files, settings, onProgress,
}) {
  return writeDataFile(files, 'backup', async (appendLine) => {
    await appendLine(encodeHeaderLine({ kind: 'backup', createdAt: Date.now(), settings }));

    const profileRecords = await listProfileRecords(database);
    for (const profileRecord of profileRecords) await appendLine(encodeProfileLine(profileRecord));

    let sessionCount = 0;
    await visitSessions(database, async ({ id }, fraction) => {
      const record = await getExportRecord(database, id);
      if (record) {
        await appendLine(encodeSessionLine(record));
        sessionCount += 1;
      }
      onProgress(fraction);
    });

    await appendLine(encodeEndLine({ profileCount: profileRecords.length, sessionCount }));
  });
}

/** Writes one session for another phone, without its healthWorkoutId. */
export async function writeSessionFile({ database, files, sessionId }) {
  const record = await getExportRecord(database, sessionId);
  if (!record) throw new RangeError(`sessionId "${sessionId}" is not in the database`);
  const session = { ...record.session, healthState: 'skipped', healthWorkoutId: null };

  return writeDataFile(files, 'session', async (appendLine) => {
    await appendLine(encodeHeaderLine({ kind: 'sharedSession', createdAt: Date.now() }));
    await appendLine(encodeSessionLine({ ...record, session }));
    await appendLine(encodeEndLine({ profileCount: 0, sessionCount: 1 }));
  });
}
