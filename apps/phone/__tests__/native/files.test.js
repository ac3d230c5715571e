import { read, stat } from '@dr.pogodin/react-native-fs';
import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { files } from '../../src/native/files.js';

// Both libraries need their native modules at import.
jest.mock('@dr.pogodin/react-native-fs', () => ({ read: jest.fn(), stat: jest.fn() }));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' }, keepLocalCopy: jest.fn(), pick: jest.fn(),
}));

describe('files', () => {
  it('resolves a cancelled picker to null', async () => {
    pick.mockRejectedValue(Object.assign(new Error('user canceled'), { code: 'OPERATION_CANCELED' }));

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
