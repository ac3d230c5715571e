import {
  appendFile, CachesDirectoryPath, copyFile, DocumentDirectoryPath, exists, LibraryDirectoryPath,
  mkdir, read, stat, unlink, writeFile,
} from '@dr.pogodin/react-native-fs';
import { errorCodes, keepLocalCopy, pick } from '@react-native-documents/picker';
import { Buffer } from 'buffer/index.js';
import { Platform } from 'react-native';
import { DATABASE_FILE_NAME } from './database.js';

// The share sheet's Android file provider serves only the cache directory.
const EXPORT_DIRECTORY = `${CachesDirectoryPath}/exports`;
const DATABASE_DIRECTORY = Platform.OS === 'ios'
  ? LibraryDirectoryPath
  : `${DocumentDirectoryPath}/../databases`;

/** Resolves to `{ uri, sizeBytes }`, or to null after a cancel. sizeBytes is null if unknown. */
async function pickFile() {
  try {
    const [{ uri, size }] = await pick();
    return { uri, sizeBytes: size };
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) return null;
    throw error;
  }
}

/** Reads from a local copy, because an Android content URI may not support seeking. */
async function openPickedFile({ uri, sizeBytes }) {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'import' }], destination: 'cachesDirectory',
  });
  // Android's picker fails to copy an empty file.
  if (copy.status !== 'success' && sizeBytes === 0) return { sizeBytes, close() {} };
  if (copy.status !== 'success') throw new Error(`Could not copy ${uri}: ${copy.copyError}`);
  const path = decodeURI(copy.localUri);
  return {
    sizeBytes: (await stat(path)).size,
    readBytes: async (position, length) => Buffer.from(await read(path, length, position, 'base64'), 'base64'),
    close: () => unlink(path),
  };
}

async function prepareExportPath(fileName) {
  await mkdir(EXPORT_DIRECTORY);
  return `${EXPORT_DIRECTORY}/${fileName}`;
}

async function createExportFile(fileName) {
  const path = await prepareExportPath(fileName);
  await writeFile(path, '', 'utf8');
  return { uri: `file://${path}`, appendText: (text) => appendFile(path, text, 'utf8') };
}

/** Copies the database file as it is, and resolves to the URI of the copy. */
async function exportDatabaseFile(fileName) {
  const path = await prepareExportPath(fileName);
  await copyFile(`${DATABASE_DIRECTORY}/${DATABASE_FILE_NAME}`, path);
  return `file://${path}`;
}

async function deleteExportFiles() {
  if (await exists(EXPORT_DIRECTORY)) await unlink(EXPORT_DIRECTORY);
}

export const files = {
  pickFile, openPickedFile, createExportFile, exportDatabaseFile, deleteExportFiles,
};
