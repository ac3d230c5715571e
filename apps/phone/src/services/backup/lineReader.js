import { Buffer } from 'buffer';
import { StringDecoder } from 'string_decoder';

const CHUNK_SIZE_BYTES = 512 * 1024;

/**
 * Bounds on the memory that JSON.parse needs for one line. The largest version 1 session has about
 * 16 million characters, 36,000 objects and arrays, and 430,000 commas.
 */
export const LINE_LIMITS = { length: 18e6, containerCount: 50000, commaCount: 700000 };

function countCharacter(text, character) {
  let count = 0;
  for (let index = text.indexOf(character); index >= 0; count += 1) {
    index = text.indexOf(character, index + 1);
  }
  return count;
}

/** Counts characters inside strings too, because a valid line has under 30,000 of free text. */
export function isWithinLineLimits(text) {
  return text.length <= LINE_LIMITS.length
    && countCharacter(text, '{') + countCharacter(text, '[') <= LINE_LIMITS.containerCount
    && countCharacter(text, ',') <= LINE_LIMITS.commaCount;
}

/** Reads file as UTF-8 lines, holding one chunk and one line in memory. */
export function createLineReader(file) {
  const decoder = new StringDecoder('utf8');
  let position = 0;
  let unreadText = '';

  const hasMoreText = () => unreadText !== '' || position < file.sizeBytes;

  async function readChunk() {
    const length = Math.min(CHUNK_SIZE_BYTES, file.sizeBytes - position);
    const bytes = await file.readBytes(position, length);
    if (bytes.length === 0) {
      throw new Error(`readBytes returned nothing at position ${position} of ${file.sizeBytes}`);
    }
    position += bytes.length;
    return decoder.write(Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length));
  }

  /** Consumes the text up to the next line feed. Stops collecting it past LINE_LIMITS.length. */
  async function readRawLine() {
    let line = '';
    let hasLineFeed = false;
    while (!hasLineFeed && hasMoreText()) {
      if (unreadText === '') unreadText = await readChunk();
      if (line === '') unreadText = unreadText.trimStart();
      const lineFeedIndex = unreadText.indexOf('\n');
      hasLineFeed = lineFeedIndex >= 0;
      const partLength = hasLineFeed ? lineFeedIndex + 1 : unreadText.length;
      if (line.length <= LINE_LIMITS.length) line += unreadText.slice(0, partLength);
      unreadText = unreadText.slice(partLength);
    }
    return line;
  }

  /** Returns the next line that is not blank or over LINE_LIMITS, or null at the end of file. */
  async function readLine() {
    while (hasMoreText()) {
      const line = await readRawLine();
      if (line !== '' && isWithinLineLimits(line)) return line.trimEnd();
    }
    return null;
  }

  return { readLine, getReadFraction: () => position / file.sizeBytes };
}
