import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createTestDatabase } from '../../../../../test/factories/database.js';
import { renderApp } from '../../support/renderApp.js';

const TITLE = 'Back up your history';

async function renderHistory({ platform, sizeMegabytes }) {
  jest.replaceProperty(Platform, 'OS', platform);
  const database = await createTestDatabase();
  await database.executeSql(`CREATE TABLE padding AS SELECT zeroblob(${sizeMegabytes * 2 ** 20})`);
  await renderApp({ database, sessions: [{}] });
  await screen.findByText('This week');
}

afterEach(() => jest.restoreAllMocks());

it('asks for a backup when the database exceeds 25 MB on Android', async () => {
  await renderHistory({ platform: 'android', sizeMegabytes: 26 });

  expect(await screen.findByText(TITLE)).toBeVisible();
});

it.each([['android', 20], ['ios', 26]])('does not ask on %s at %d MB', async (platform, sizeMegabytes) => {
  await renderHistory({ platform, sizeMegabytes });

  await expect(screen.findByText(TITLE, {}, { timeout: 300 })).rejects.toThrow('Unable to find');
});
