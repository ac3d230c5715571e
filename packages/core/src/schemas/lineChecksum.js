import CRC32 from 'crc-32';

const CHECKSUM_PREFIX = ',"checksum":';

/** Returns the last field and closing brace of the line that starts with fieldsText. */
function encodeChecksum(fieldsText) {
  return `${CHECKSUM_PREFIX}${CRC32.str(fieldsText)}}`;
}

/** Returns the JSON object objectText with a last field: the CRC-32 of the text before it. */
export function appendChecksum(objectText) {
  const fieldsText = objectText.slice(0, -'}'.length);
  return `${fieldsText}${encodeChecksum(fieldsText)}`;
}

export function hasChecksum(line) {
  return line.includes(CHECKSUM_PREFIX);
}

export function hasValidChecksum(line) {
  const checksumIndex = line.lastIndexOf(CHECKSUM_PREFIX);
  return line.slice(checksumIndex) === encodeChecksum(line.slice(0, checksumIndex));
}
