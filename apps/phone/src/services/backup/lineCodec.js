import { appendChecksum, hasValidChecksum, parseDocument } from '@tinless/core';

/** Returns content as one line of JSON whose last field is its checksum. */
export function encodeLine(content) {
  return `${appendChecksum(JSON.stringify(content))}\n`;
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
