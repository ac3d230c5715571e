import { Buffer } from 'buffer/index.js';

/**
 * Returns the files service over memory. chooseFile stands in for the system picker: it resolves
 * to `{ name, bytes }`, or to null for a cancel. By default it gives the file of setPickedFile.
 */
export function createFakeFiles({ chooseFile, readDatabaseBytes = async () => [] } = {}) {
  const chunksByUri = new Map();
  const savedFiles = [];
  let pickedFile = null;

  function storeFile(fileName, chunks) {
    const uri = `memory:${fileName}`;
    chunksByUri.set(uri, chunks);
    return uri;
  }

  return {
    async pickFile() {
      const file = chooseFile ? await chooseFile() : pickedFile;
      return file && { ...file, sizeBytes: file.sizeBytes ?? file.bytes.length };
    },
    openPickedFile: async ({ bytes }) => ({
      sizeBytes: bytes.length,
      readBytes: async (position, length) => bytes.subarray(position, position + length),
      close: async () => {},
    }),
    async createExportFile(fileName) {
      const chunks = [];
      return {
        uri: storeFile(fileName, chunks),
        async appendText(text) { chunks.push(Buffer.from(text)); },
      };
    },
    async saveFile(file) {
      savedFiles.push(file);
      return true;
    },
    exportDatabaseFiles: async (fileName) => (
      [storeFile(fileName, [Buffer.from(await readDatabaseBytes())])]
    ),
    deleteExportFiles: async () => chunksByUri.clear(),

    savedFiles,
    listExportUris: () => [...chunksByUri.keys()],
    readExportBytes: (uri) => Buffer.concat(chunksByUri.get(uri)),
    setPickedFile(file) { pickedFile = file; },
  };
}
