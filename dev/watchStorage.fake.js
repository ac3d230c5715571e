/** Returns a fake watch file directory, stored in the Map `files`, with injectable I/O failures. */
export function createFakeWatchStorage(files, onFilesChange) {
  const unreadableNames = new Set();
  let isFull = false;
  let isDeleteFailing = false;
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
    if (isDeleteFailing) throw new Error(`I/O error while deleting ${name}`);
    files.delete(name);
    onFilesChange(files);
  }

  function readFile(name) {
    if (!files.has(name)) throw new Error(`No file named ${name}`);
    return files.get(name);
  }

  /** text is null for an outbox file, which a host does not read, and after a failed read. */
  function listLaunchFiles() {
    return [...files].map(([name, text]) => {
      const isUnread = unreadableNames.delete(name) || name.startsWith('outbox-');
      return { name, text: isUnread ? null : text };
    });
  }

  return {
    effectHandlers: { writeFile, appendFile, deleteFile },
    readFile,
    listLaunchFiles,
    setStorageFull: (shouldBeFull) => { isFull = shouldBeFull; },
    setDeleteFailing: (shouldFail) => { isDeleteFailing = shouldFail; },
    /** The next launch fails to read the file `name`. */
    failNextRead: (name) => { unreadableNames.add(name); },
    /** The next append writes only this fraction of its text, and fails. */
    tearNextAppend: (fraction = 0.5) => { tornFraction = fraction; },
  };
}
