import { parseDocument } from '@tinless/core';

/**
 * Returns `{ name, value }` for the first of baseName.json, baseName.1.json, … that is valid or
 * absent (value is then null). Writing to name never replaces an unreadable or newer-version file.
 */
export function openDocument(files, baseName, format, generation = 0) {
  const name = generation === 0 ? `${baseName}.json` : `${baseName}.${generation}.json`;
  const file = files.find((candidate) => candidate.name === name);
  if (!file) return { name, value: null };
  const result = parseDocument(file.text, format);
  if (result.kind === 'valid') return { name, value: result.value };
  return openDocument(files, baseName, format, generation + 1);
}
