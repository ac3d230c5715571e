import {
  appendFile, CachesDirectoryPath, copyFile, DocumentDirectoryPath, exists, LibraryDirectoryPath,
  mkdir, read, stat, unlink, writeFile,
} from '@dr.pogodin/react-native-fs';
import {
  errorCodes, keepLocalCopy, pick, saveDocuments,
} from '@react-native-documents/picker';
import { Buffer } from 'buffer/index.js';
import { Platform } from 'react-native';
import { DATABASE_FILE_NAME } from './database.js';
import { shareSheet } from './shareSheet.js';

// The share sheet's Android file provider serves only the cache directory.
const EXPORT_DIRECTORY = `${CachesDirectoryPath}/exports`;
const DATABASE_DIRECTORY = Platform.OS === 'ios'
  ? LibraryDirectoryPath
  : `${DocumentDirectoryPath}/../databases`;

/** SQLite's write-ahead log and rollback journal. Either can hold part of the database. */
const JOURNAL_SUFFIXES = ['-wal', '-journal'];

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
  if (copy.status !== 'success') throw new Error(`keepLocalCopy failed for "${uri}": ${copy.copyError}`);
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

async function saveWithDocumentPicker({ uri, mimeType, fileName }) {
  try {
    const [{ error }] = await saveDocuments({ sourceUris: [encodeURI(uri)], mimeType, fileName });
    if (error) throw new Error(`saveDocuments failed: ${error}`);
    return true;
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) return false;
    throw error;
  }
}

/**
 * Lets the user store an exported file outside the app, and resolves to whether they did.
 * Android's share sheet reports a cancel for some completed shares, such as one to Gmail.
 */
async function saveFile(file) {
  if (Platform.OS === 'android') return saveWithDocumentPicker(file);
  return await shareSheet.shareFile(file) === 'shared';
}

/** Copies the database file and its non-empty journal files. Resolves to their URIs, in order. */
async function exportDatabaseFiles(fileName) {
  const sourcePath = `${DATABASE_DIRECTORY}/${DATABASE_FILE_NAME}`;
  const path = await prepareExportPath(fileName);
  await copyFile(sourcePath, path);
  const uris = [`file://${path}`];
  for (const suffix of JOURNAL_SUFFIXES) {
    if (await exists(sourcePath + suffix) && (await stat(sourcePath + suffix)).size > 0) {
      await copyFile(sourcePath + suffix, path + suffix);
      uris.push(`file://${path}${suffix}`);
    }
  }
  return uris;
}

async function deleteExportFiles() {
  if (await exists(EXPORT_DIRECTORY)) await unlink(EXPORT_DIRECTORY);
}

export const files = {
  pickFile, openPickedFile, createExportFile, saveFile, exportDatabaseFiles, deleteExportFiles,
};
