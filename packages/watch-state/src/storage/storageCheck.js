const PROBE_FILE_NAME = 'storage-probe';

/** The approximate size of a 40-minute match's journal. */
const PROBE_BYTE_COUNT = 256 * 1024;

/** Finds out whether a session would fit in storage, by writing and deleting a file. */
export function createStorageCheck(effects) {
  let isFull = false;

  function checkFreeSpace() {
    const fields = { name: PROBE_FILE_NAME, text: ' '.repeat(PROBE_BYTE_COUNT) };
    effects.requestEffect('writeFile', fields, ({ isSuccess }) => { isFull = !isSuccess; });
    effects.requestEffect('deleteFile', { name: PROBE_FILE_NAME });
  }

  return { checkFreeSpace, isFull: () => isFull };
}
