import {
  endLineSchema, headerLineSchema, MAX_FILE_SIZE_BYTES, parseLine, sessionLineSchema,
  SIGNATURE_PATTERN,
} from './fileFormat.js';
import { createLineReader } from './lineReader.js';

/** The header and the end line each take under 300 bytes. */
const EDGE_SIZE_BYTES = 4096;

function createRefusal(cause) {
  return { kind: 'refused', cause };
}

async function readLinesBetween(file, startPosition, endPosition) {
  const section = { ...file, sizeBytes: Math.min(endPosition, file.sizeBytes) };
  const reader = createLineReader(section, Math.max(0, startPosition));
  const lines = [];
  for (let line = await reader.readLine(); line !== null; line = await reader.readLine()) {
    lines.push(line);
  }
  return lines;
}

async function readSharedSession(file) {
  const reader = createLineReader(file);
  await reader.readLine();
  const sessionLine = parseLine(await reader.readLine(), sessionLineSchema);
  const endLine = parseLine(await reader.readLine(), endLineSchema);
  const isIntact = sessionLine.kind === 'valid' && endLine.kind === 'valid' && await reader.readLine() === null;
  return isIntact ? { kind: 'sharedSession', record: sessionLine.value } : createRefusal('damaged');
}

/**
 * Identifies a file from its first and last bytes, and writes nothing. Returns
 * `{ kind: 'backup', createdAt, settings, profileCount, sessionCount }`,
 * `{ kind: 'sharedSession', record }` or `{ kind: 'refused', cause }`.
 */
export async function inspectFile(file) {
  const { sizeBytes } = file;
  if (sizeBytes === 0) return createRefusal('empty');
  if (sizeBytes > MAX_FILE_SIZE_BYTES) return createRefusal('tooLarge');

  const firstLines = await readLinesBetween(file, 0, EDGE_SIZE_BYTES);
  if (!firstLines.some((line) => SIGNATURE_PATTERN.test(line))) return createRefusal('foreign');
  const header = parseLine(firstLines[0], headerLineSchema);
  if (header.kind === 'newerVersion') return createRefusal('newerVersion');
  if (header.kind === 'invalid') return createRefusal('damaged');

  const lastLines = await readLinesBetween(file, sizeBytes - EDGE_SIZE_BYTES, sizeBytes);
  const end = parseLine(lastLines.pop(), endLineSchema);
  if (end.kind !== 'valid') return createRefusal('truncated');

  if (header.value.kind === 'sharedSession') return readSharedSession(file);
  const { createdAt, settings } = header.value;
  const { profileCount, sessionCount } = end.value;
  return {
    kind: 'backup', createdAt, settings, profileCount, sessionCount,
  };
}

/**
 * Shows the system picker and returns processFile(file, contents), where contents is the result
 * of inspectFile. Returns the refusal of a file that cannot be used, or `{ kind: 'cancelled' }`.
 */
export async function processPickedFile(files, processFile) {
  const pickedFile = await files.pickFile();
  if (!pickedFile) return { kind: 'cancelled' };
  // Opening copies the file, so an oversized one is refused first when its size is known.
  if (pickedFile.sizeBytes > MAX_FILE_SIZE_BYTES) return createRefusal('tooLarge');

  const file = await files.openPickedFile(pickedFile);
  try {
    const contents = await inspectFile(file);
    return contents.kind === 'refused' ? contents : await processFile(file, contents);
  } finally {
    await file.close();
  }
}
