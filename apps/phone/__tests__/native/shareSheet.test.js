import { Platform } from 'react-native';
import Share from 'react-native-share';
import { shareSheet } from '../../src/native/shareSheet.js';

jest.mock('react-native-share', () => ({ open: jest.fn(async () => ({ success: true })) }));

const FILE = { uri: 'data:image/png;base64,AAAA', mimeType: 'image/png', fileName: 'card.png' };

it.each([['ios', 'card.png'], ['android', 'card']])('names the file for %s "%s"', async (platform, filename) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await shareSheet.shareFile(FILE);

  expect(Share.open.mock.lastCall).toMatchObject([{ filename }]);
});

it('shares companionUris together with uri', async () => {
  await shareSheet.shareFile({ ...FILE, uri: 'file:///a.db', companionUris: ['file:///a.db-wal'] });

  expect(Share.open.mock.lastCall).toMatchObject([{ urls: ['file:///a.db', 'file:///a.db-wal'] }]);
});

it('reports a dismissed sheet as cancelled', async () => {
  Share.open.mockResolvedValueOnce({ success: false, dismissedAction: true });

  expect(await shareSheet.shareFile(FILE)).toBe('cancelled');
});
