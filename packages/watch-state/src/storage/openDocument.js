import { encodeDocument, parseDocument } from '@tinless/core';

function getFileName(baseName, generation) {
  return generation === 0 ? `${baseName}.json` : `${baseName}.${generation}.json`;
}

/** Returns the files baseName.json, baseName.1.json, … in that order. */
export function listDocumentFiles(files, baseName) {
  const getGeneration = ({ name }) => Number(name.split('.')[1]) || 0;
  return files
    .filter((file) => file.name.startsWith(`${baseName}.`))
    .sort((first, second) => getGeneration(first) - getGeneration(second));
}

/**
 * Opens a document that is stored as baseName.json. An unreadable or newer-version file is never
 * replaced: writes then go to baseName.1.json, and so on. So several files can be valid at a later
 * launch. mergeValues(earlier, later) combines them, and the next write deletes all but one.
 * Returns `{ storedValue, writeValue }`, where storedValue is null without a valid file.
 */
export function openDocument(files, baseName, { format, mergeValues, effects }) {
  const results = listDocumentFiles(files, baseName)
    .map((file) => ({ name: file.name, ...parseDocument(file.text, format) }));
  const validResults = results.filter((result) => result.kind === 'valid');
  const unusableNames = results.filter((result) => result.kind !== 'valid').map(({ name }) => name);
  let generation = 0;
  while (unusableNames.includes(getFileName(baseName, generation))) generation += 1;
  const name = getFileName(baseName, generation);
  const mergedNames = validResults.map((result) => result.name).filter((other) => other !== name);

  /** Replaces the document with value, then calls onResult({ isSuccess }). */
  function writeValue(value, onResult = null) {
    effects.requestEffect('writeFile', { name, text: encodeDocument(value, format) }, (result) => {
      if (result.isSuccess) {
        mergedNames.splice(0).forEach((other) => effects.requestEffect('deleteFile', { name: other }));
      }
      onResult?.(result);
    });
  }

  const values = validResults.map((result) => result.value);
  return { storedValue: values.length > 0 ? values.reduce(mergeValues) : null, writeValue };
}
