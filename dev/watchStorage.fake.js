/** A watch's file directory in the Map `files`, with the faults that real storage has. */
export function createFakeWatchStorage(files, onFilesChange) {
  let isFull = false;
  let tornFraction = null;

  function assertFreeSpace(name) {
    if (isFull) throw new Error(`No space left on device to write ${name}`);
  }

  function writeFile({ name, text }) {
    assertFreeSpace(name);
    files.set(name, text);
    onFilesChange(files);
  }

  function appendFile({ name, text }) {
    const isTorn = tornFraction !== null;
    const writtenText = isTorn ? text.slice(0, Math.floor(text.length * tornFraction)) : text;
    tornFraction = null;
    writeFile({ name, text: (files.get(name) ?? '') + writtenText });
    if (isTorn) throw new Error(`Appended ${writtenText.length} of ${text.length} characters to ${name}`);
  }

  function deleteFile({ name }) {
    files.delete(name);
    onFilesChange(files);
  }

  function readFile(name) {
    if (!files.has(name)) throw new Error(`No file named ${name}`);
    return files.get(name);
  }

  function listLaunchFiles() {
    return [...files].map(([name, text]) => ({ name, text: name.startsWith('outbox-') ? null : text }));
  }

  return {
    effectHandlers: { writeFile, appendFile, deleteFile },
    readFile,
    listLaunchFiles,
    setStorageFull: (shouldBeFull) => { isFull = shouldBeFull; },
    /** The next append writes only this fraction of its text, and fails. */
    tearNextAppend: (fraction = 0.5) => { tornFraction = fraction; },
  };
}
