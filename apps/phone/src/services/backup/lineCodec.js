import { parseDocument } from '@tinless/core';
import CRC32 from 'crc-32';

const CHECKSUM_PREFIX = ',"checksum":';

/** Returns the last field and closing brace of the line that starts with fieldsText. */
function encodeChecksum(fieldsText) {
  return `${CHECKSUM_PREFIX}${CRC32.str(fieldsText)}}`;
}

function hasValidChecksum(text) {
  const checksumIndex = text.lastIndexOf(CHECKSUM_PREFIX);
  return text.slice(checksumIndex) === encodeChecksum(text.slice(0, checksumIndex));
}

/** Returns content as one line of JSON whose last field is its checksum. */
export function encodeLine(content) {
  const fieldsText = JSON.stringify(content).slice(0, -'}'.length);
  return `${fieldsText}${encodeChecksum(fieldsText)}\n`;
}

/** Returns the result of parseDocument for one line, which is invalid if its checksum differs. */
export function decodeLine(text, format, schemaVersion) {
  const result = parseDocument(text, format, schemaVersion);
  if (result.kind !== 'valid' || hasValidChecksum(text)) return result;
  try {
    // Serializing again reverses an editor's changes to spacing and escapes.
    if (hasValidChecksum(JSON.stringify(JSON.parse(text)))) return result;
    return { kind: 'invalid', reason: 'checksum does not match the text of the line' };
  } catch (error) {
    // JSON.stringify overflows the stack on a deeply nested unknown field.
    return { kind: 'invalid', reason: error.message };
  }
}
