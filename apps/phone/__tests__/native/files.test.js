import { exists, read, stat } from '@dr.pogodin/react-native-fs';
import { keepLocalCopy, pick, saveDocuments } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import Share from 'react-native-share';
import { files } from '../../src/native/files.js';

// These libraries need their native modules at import.
jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/caches',
  copyFile: jest.fn(),
  exists: jest.fn(),
  mkdir: jest.fn(),
  read: jest.fn(),
  stat: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  saveDocuments: jest.fn(),
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const BACKUP_FILE = { uri: 'file:///caches/backup.jsonl', mimeType: 'application/octet-stream', fileName: 'backup.jsonl' };
const CANCEL_ERROR = Object.assign(new Error('user canceled'), { code: 'OPERATION_CANCELED' });

describe('saveFile on Android', () => {
  beforeEach(() => { jest.replaceProperty(Platform, 'OS', 'android'); });

  it('resolves to true when the document picker has written the file', async () => {
    saveDocuments.mockResolvedValue([{ uri: 'content://backup', error: null }]);

    expect(await files.saveFile(BACKUP_FILE)).toBe(true);
  });

  it('resolves to false when the document picker is cancelled', async () => {
    saveDocuments.mockRejectedValue(CANCEL_ERROR);

    expect(await files.saveFile(BACKUP_FILE)).toBe(false);
  });

  it('rejects when the document picker resolves with an error', async () => {
    saveDocuments.mockResolvedValue([{ uri: 'content://backup', error: 'No data was copied' }]);

    await expect(files.saveFile(BACKUP_FILE)).rejects.toThrow('No data was copied');
  });
});

describe('saveFile on iOS', () => {
  it.each([true, false])('resolves to the share sheet’s success of %s', async (success) => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    Share.open.mockResolvedValue({ success });

    expect(await files.saveFile(BACKUP_FILE)).toBe(success);
  });
});

describe('exportDatabaseFiles', () => {
  it.each([
    [4096, ['file:///caches/exports/copy.db', 'file:///caches/exports/copy.db-wal']],
    [0, ['file:///caches/exports/copy.db']],
  ])('with a write-ahead log of %i bytes returns %j', async (size, expectedUris) => {
    exists.mockImplementation(async (path) => path.endsWith('-wal'));
    stat.mockResolvedValue({ size });

    expect(await files.exportDatabaseFiles('copy.db')).toEqual(expectedUris);
  });
});

describe('picking a file', () => {
  it('resolves a cancelled picker to null', async () => {
    pick.mockRejectedValue(CANCEL_ERROR);

    expect(await files.pickFile()).toBeNull();
  });

  it('rejects when the picked file cannot be copied', async () => {
    keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'No space left on device' }]);

    await expect(files.openPickedFile({ uri: 'content://backup' })).rejects.toThrow('No space left');
  });

  it('opens an empty file that Android refuses to copy', async () => {
    keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'No data was copied' }]);

    expect(await files.openPickedFile({ uri: 'content://empty', sizeBytes: 0 })).toMatchObject({ sizeBytes: 0 });
  });

  it('reads a range of bytes from the local copy', async () => {
    keepLocalCopy.mockResolvedValue([{ status: 'success', localUri: 'file:///App%20Caches/import' }]);
    stat.mockResolvedValue({ size: 100 });
    read.mockResolvedValue('AQID');
    const file = await files.openPickedFile({ uri: 'content://backup' });

    const bytes = await file.readBytes(40, 3);

    expect(read).toHaveBeenCalledWith('file:///App Caches/import', 3, 40, 'base64');
    expect([...bytes]).toEqual([1, 2, 3]);
  });
});
