import {
  MAX_FILE_SIZE_BYTES, MAX_LINE_COUNT, parseLine, parseSessionOutline, SIGNATURE_PATTERN,
} from './fileFormat.js';
import { createLineReader } from './lineReader.js';

/** A header line takes under 300 bytes. */
const HEAD_SIZE_BYTES = 4096;
const SQLITE_SIGNATURE = 'SQLite format 3';

function createRefusal(cause) {
  return { kind: 'refused', cause };
}

async function readHeadLines(file) {
  const sizeBytes = Math.min(HEAD_SIZE_BYTES, file.sizeBytes);
  const reader = createLineReader({ ...file, sizeBytes });
  const lines = [];
  for (let line = await reader.readLine(); line !== null; line = await reader.readLine()) {
    lines.push(line);
  }
  return lines;
}

/** The session line has its own checksum, so a missing or incomplete end line is accepted. */
async function readSharedSession(reader, schemaVersion) {
  const { value: record } = parseLine(await reader.readLine(), schemaVersion);
  const hasEndLine = await reader.readLine() !== null;
  const hasExtraLine = await reader.readLine() !== null;
  if (record?.kind === 'session' && !hasExtraLine) return { kind: 'sharedSession', record };
  return createRefusal(hasEndLine || record ? 'damaged' : 'truncated');
}

async function scanBackup(reader, { value: header, schemaVersion }, onProgress) {
  const contents = {
    ...header, schemaVersion, profiles: [], sessions: [], endLine: null,
  };
  let lineCount = 1;
  for (let text = await reader.readLine(); text !== null; text = await reader.readLine()) {
    lineCount += 1;
    if (lineCount > MAX_LINE_COUNT) return createRefusal('tooLarge');
    const outline = parseSessionOutline(text);
    const line = outline ? null : parseLine(text, schemaVersion).value;
    if (outline) contents.sessions.push(outline);
    else if (line?.kind === 'profile') contents.profiles.push(line.profile);
    else if (line?.kind === 'end') contents.endLine = line;
    onProgress(reader.getReadFraction());
  }
  const hasNoReadableSession = contents.sessions.length === 0;
  if (hasNoReadableSession && !contents.endLine) return createRefusal('truncated');
  if (hasNoReadableSession && contents.endLine.sessionCount > 0) return createRefusal('damaged');
  return contents;
}

/**
 * Identifies file and writes nothing. Returns `{ kind: 'refused', cause }`,
 * `{ kind: 'sharedSession', record }` or
 * `{ kind: 'backup', createdAt, settings, schemaVersion, profiles, sessions, endLine }`, where
 * sessions are results of parseSessionOutline and endLine is null in a truncated file.
 */
async function inspectFile(file, onProgress) {
  if (file.sizeBytes === 0) return createRefusal('empty');
  if (file.sizeBytes > MAX_FILE_SIZE_BYTES) return createRefusal('tooLarge');

  const headLines = await readHeadLines(file);
  if (headLines[0]?.startsWith(SQLITE_SIGNATURE)) return createRefusal('databaseCopy');
  if (!headLines.some((line) => SIGNATURE_PATTERN.test(line))) return createRefusal('foreign');
  const header = parseLine(headLines[0]);
  if (header.kind === 'newerVersion') return createRefusal('newerVersion');

  const reader = createLineReader(file);
  await reader.readLine();
  if (header.value?.kind === 'backup') return scanBackup(reader, header, onProgress);
  if (header.value?.kind === 'sharedSession') return readSharedSession(reader, header.schemaVersion);
  return createRefusal('damaged');
}

/**
 * Shows the system picker and returns processFile(file, contents), where contents is the result
 * of inspectFile. Returns the refusal of a file that cannot be used, or `{ kind: 'cancelled' }`.
 * onProgress receives the inspected fraction of a backup.
 */
export async function processPickedFile(files, processFile, onProgress = () => {}) {
  const pickedFile = await files.pickFile();
  if (!pickedFile) return { kind: 'cancelled' };
  // openPickedFile copies the file, so a known sizeBytes is checked first.
  if (pickedFile.sizeBytes > MAX_FILE_SIZE_BYTES) return createRefusal('tooLarge');

  const file = await files.openPickedFile(pickedFile);
  try {
    const contents = await inspectFile(file, onProgress);
    return contents.kind === 'refused' ? contents : await processFile(file, contents);
  } finally {
    await file.close();
  }
}
