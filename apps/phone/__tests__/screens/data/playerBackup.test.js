import { screen, waitFor } from '@testing-library/react-native';
import { createFakeFiles } from '../../../../../dev/files.fake.js';
import { createCoachDatabase } from '../../../../../test/factories/coachDatabase.js';
import { createTestDatabase, importTestSession } from '../../../../../test/factories/database.js';
import { createBackupBytes } from '../../../../../test/factories/dataFiles.js';
import { listProfiles, renameProfile } from '../../../src/database/profiles.js';
import { getSession } from '../../../src/database/sessions.js';
import { loadSettings } from '../../../src/services/settings/settingsStore.js';
import { renderRoute } from '../../support/renderApp.js';

/** Opens, on the coach's phone, a backup whose owner is called name and has the session 'sent'. */
async function openStudentBackup(name = 'Ben') {
  const studentDatabase = await createTestDatabase();
  await renameProfile(studentDatabase, { profileId: 'owner', name });
  await importTestSession(studentDatabase, { id: 'sent', profileState: { skillLevel: 'beginner', skillLevelUpdatedAt: 1 } });
  const bytes = await createBackupBytes(studentDatabase, { speedUnit: 'mph', appearance: 'light' });
  const result = await renderRoute('YourData', undefined, {
    database: await createCoachDatabase(),
    services: { files: createFakeFiles({ chooseFile: () => ({ bytes }) }) },
  });
  const pressText = async (text) => result.user.press(await screen.findByText(text));
  await pressText('Restore from a backup');
  await screen.findByText('Whose backup is this?');
  return { ...result, pressText };
}

describe('a backup that shares no session with the owner', () => {
  it('creates a profile with the backup’s name and level for a new player', async () => {
    const { database, pressText } = await openStudentBackup();

    await pressText('A new player’s');
    await pressText('Add player');

    await screen.findByText('Backup restored');
    expect(await listProfiles(database)).toMatchObject([
      { name: 'Zoë', skillLevel: 'advanced', sessionCount: 1 },
      { name: 'Asha' },
      { name: 'Ben', skillLevel: 'beginner', sessionCount: 1 },
    ]);
  });

  it.each([['Asha', 'student'], ['Mine', 'owner']])('is restored to the profile of the row %s', async (label, profileId) => {
    const { database, pressText } = await openStudentBackup();

    await pressText(label);

    await screen.findByText('Backup restored');
    expect(await getSession(database, 'sent')).toMatchObject({ profileId });
  });

  it('does not apply a student’s settings', async () => {
    const { services, pressText } = await openStudentBackup();

    await pressText('Asha');

    await screen.findByText('Backup restored');
    expect(await loadSettings(services.keyValueStore)).toMatchObject({ speedUnit: 'kmh' });
  });

  it('rejects a new player with the name of an existing profile', async () => {
    const { pressText } = await openStudentBackup('asha');

    await pressText('A new player’s');
    await pressText('Add player');

    expect(await screen.findByText(/^A profile has that name/)).toBeOnTheScreen();
  });

  it('is not restored when the sheet is closed', async () => {
    const { database, user } = await openStudentBackup();

    await user.press(screen.getByRole('button', { name: 'Close' }));

    await waitFor(() => expect(screen.getByRole('button', { name: 'Back up now' })).toBeEnabled());
    expect(await getSession(database, 'sent')).toBeNull();
  });
});
