import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createTestDatabase } from '../../../../../test/factories/database.js';
import BackupNotice from '../../../src/screens/history/BackupNotice.js';
import { renderComponent } from '../../support/renderApp.js';

const TITLE = 'Back up your history';

async function renderNotice({ platform, sizeMegabytes }) {
  jest.replaceProperty(Platform, 'OS', platform);
  const database = await createTestDatabase();
  await database.executeSql(`CREATE TABLE padding AS SELECT zeroblob(${sizeMegabytes * 2 ** 20})`);
  await renderComponent(<BackupNotice />, { database, sessions: [{}] });
}

afterEach(() => jest.restoreAllMocks());

it('asks for a backup when the database exceeds 25 MB on Android', async () => {
  await renderNotice({ platform: 'android', sizeMegabytes: 26 });

  expect(await screen.findByText(TITLE)).toBeVisible();
});

it.each([['android', 20], ['ios', 26]])('renders nothing on %s at %d MB', async (platform, sizeMegabytes) => {
  await renderNotice({ platform, sizeMegabytes });

  await expect(screen.findByText(TITLE, {}, { timeout: 300 })).rejects.toThrow('Unable to find');
});
