// The path selects the npm package in Node too, so tools and tests run what the phone runs.
import { Buffer } from 'buffer/index.js';
import { MAX_LINE_SIZE_BYTES } from './fileFormat.js';

const CHUNK_SIZE_BYTES = 512 * 1024;
const LINE_FEED = 0x0A;

/**
 * Reads file line by line from startPosition, holding one chunk and one line in memory. Lines are
 * split as bytes and decoded whole, so a character that spans two chunks stays intact.
 */
export function createLineReader(file, startPosition = 0) {
  let nextChunkPosition = startPosition;
  let unreadBytes = new Uint8Array(0);

  const getPosition = () => nextChunkPosition - unreadBytes.length;
  const hasMoreBytes = () => getPosition() < file.sizeBytes;

  async function readChunk() {
    const length = Math.min(CHUNK_SIZE_BYTES, file.sizeBytes - nextChunkPosition);
    unreadBytes = await file.readBytes(nextChunkPosition, length);
    if (unreadBytes.length === 0) {
      throw new Error(`readBytes returned nothing at position ${nextChunkPosition} of ${file.sizeBytes}`);
    }
    nextChunkPosition += unreadBytes.length;
  }

  /** Returns the text up to the next line feed, or '' for a line over MAX_LINE_SIZE_BYTES. */
  async function readRawLine() {
    const parts = [];
    let lineSizeBytes = 0;
    let hasLineFeed = false;
    while (!hasLineFeed && hasMoreBytes()) {
      if (unreadBytes.length === 0) await readChunk();
      const lineFeedIndex = unreadBytes.indexOf(LINE_FEED);
      hasLineFeed = lineFeedIndex >= 0;
      const partSizeBytes = hasLineFeed ? lineFeedIndex + 1 : unreadBytes.length;
      lineSizeBytes += partSizeBytes;
      if (lineSizeBytes <= MAX_LINE_SIZE_BYTES) parts.push(unreadBytes.subarray(0, partSizeBytes));
      unreadBytes = unreadBytes.subarray(partSizeBytes);
    }
    return lineSizeBytes <= MAX_LINE_SIZE_BYTES ? Buffer.concat(parts).toString('utf8') : '';
  }

  /** Returns the next line that has content, or null at the end of the file. */
  async function readLine() {
    while (hasMoreBytes()) {
      // trim() also removes a byte order mark and a carriage return.
      const line = (await readRawLine()).trim();
      if (line !== '') return line;
    }
    return null;
  }

  return { readLine, getPosition };
}
