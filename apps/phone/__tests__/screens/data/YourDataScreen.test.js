import { focusManager } from '@tanstack/react-query';
import { screen, waitFor } from '@testing-library/react-native';
import { createFakeFiles } from '../../../../../dev/files.fake.js';
import { createCoachDatabase } from '../../../../../test/factories/coachDatabase.js';
import { createTestDatabase, importTestSession } from '../../../../../test/factories/database.js';
import { createBackupBytes, createSessionFileBytes } from '../../../../../test/factories/dataFiles.js';
import { createSessionPayload } from '../../../../../test/factories/session.js';
import { getSession } from '../../../src/database/sessions.js';
import { loadSettings } from '../../../src/services/settings/settingsStore.js';
import { blockStatements } from '../../support/blockStatements.js';
import { failStatements } from '../../support/failStatements.js';
import { renderRoute } from '../../support/renderApp.js';

async function pressOnScreen(label, options) {
  const result = await renderRoute('YourData', undefined, options);
  await result.user.press(await screen.findByText(label));
  return result;
}

function createPickingFiles(bytes) {
  return createFakeFiles({ chooseFile: () => ({ bytes }) });
}

async function restoreCoachBackup({ settings, services, ...options } = {}) {
  const files = createPickingFiles(await createBackupBytes(await createCoachDatabase(), settings));
  return pressOnScreen('Restore from a backup', { ...options, services: { ...services, files } });
}

/** Starts a restore whose first write waits until resumeWrite() is called. */
async function startBlockedRestore(options) {
  const database = await createTestDatabase();
  const resumeWrite = blockStatements(database, /INTO profiles/);
  const result = await restoreCoachBackup({ ...options, database });
  await screen.findByRole('progressbar', { name: 'Restoring' });
  return { ...result, resumeWrite };
}

describe('backing up', () => {
  it('saves a backup and shows its date', async () => {
    const { services } = await pressOnScreen('Back up now', { sessions: [{}] });

    expect(await screen.findByText(/^Last backup \d/)).toBeOnTheScreen();
    expect(services.files.savedFiles[0].fileName).toMatch(/^tinless-backup-.*\.jsonl$/);
  });

  it('counts a session that was played before the last backup but arrived after it', async () => {
    const { link } = await pressOnScreen('Back up now');
    await screen.findByText(/^Last backup \d/);
    const payload = createSessionPayload({ startedAt: Date.parse('2020-01-06T18:30Z') });

    link.watchEndpoint.sendSession(payload.session.id, JSON.stringify(payload));

    expect(await screen.findByText(/1 session since$/)).toBeOnTheScreen();
  });

  it('does not count a backup whose save dialog was cancelled', async () => {
    const files = { ...createFakeFiles(), saveFile: jest.fn().mockResolvedValue(false) };

    await pressOnScreen('Back up now', { services: { files } });

    await waitFor(() => expect(files.saveFile).toHaveBeenCalled());
    await waitFor(() => expect(screen.getByRole('button', { name: 'Back up now' })).toBeEnabled());
    expect(screen.getByText('No backup yet')).toBeOnTheScreen();
  });

  it('reports a file that cannot be written', async () => {
    const files = { ...createFakeFiles(), createExportFile: () => Promise.reject(new Error('ENOSPC')) };

    await pressOnScreen('Back up now', { services: { files } });

    expect(await screen.findByText('The backup wasn’t saved')).toBeOnTheScreen();
  });

  it('logs the cause of a failure', async () => {
    const files = { ...createFakeFiles(), createExportFile: () => Promise.reject(new Error('ENOSPC')) };

    const { services } = await pressOnScreen('Back up now', { services: { files } });

    await screen.findByText('The backup wasn’t saved');
    expect(JSON.stringify(await services.readErrorLog())).toMatch(/data\.backup.*ENOSPC/);
  });

  it('finishes when Pro unlocks and the navigator is replaced', async () => {
    const database = await createCoachDatabase();
    const resumeRead = blockStatements(database, /FROM seenAchievements/);
    const { navigation, services } = await pressOnScreen('Back up now', { database, isPro: false });
    services.billing.grantPlan('yearly');
    await waitFor(() => expect(navigation.getCurrentRoute().name).not.toBe('YourData'));

    resumeRead();

    expect(await screen.findByText('Backup saved')).toBeOnTheScreen();
  });

  it('works without Pro', async () => {
    await pressOnScreen('Back up now', { isPro: false });

    expect(await screen.findByText(/^Last backup \d/)).toBeOnTheScreen();
  });
});

describe('restoring', () => {
  it('reports how many sessions were added', async () => {
    await restoreCoachBackup();

    expect(await screen.findByText('2 sessions were added.')).toBeOnTheScreen();
  });

  it('shows the name, session count and dates before restoring', async () => {
    const { services } = await restoreCoachBackup();

    await screen.findByText('Backup restored');
    expect(services.dialogs.requests[0].message)
      .toMatch(/^Zoë, saved .*\n2 sessions, 5 Jan 2027 to 6 Jan 2027\n/);
  });

  it('shows the restored backup as the last backup', async () => {
    await restoreCoachBackup();

    expect(await screen.findByText(/^Last backup .*\d{4}$/, { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it('finishes when Pro unlocks and the navigator is replaced', async () => {
    const { navigation, services, resumeWrite } = await startBlockedRestore({ isPro: false });
    services.billing.grantPlan('yearly');
    await waitFor(() => expect(navigation.getCurrentRoute().name).not.toBe('YourData'));

    resumeWrite();

    expect(await screen.findByText('2 sessions were added.')).toBeOnTheScreen();
  });

  it('finishes when Pro lapses and the navigator is replaced', async () => {
    const fetch = jest.fn().mockRejectedValue(new TypeError('Network request failed'));
    const { navigation, services, resumeWrite } = await startBlockedRestore({
      services: { fetch },
    });
    await services.tokenStore.setCredentials({ anonymousUserId: crypto.randomUUID(), token: 'token' });
    fetch.mockImplementation(async () => Response.json({ active: false, plan: 'yearly', expiresAt: null }));
    focusManager.onFocus();
    await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('Paywall'));

    resumeWrite();

    expect(await screen.findByText('2 sessions were added.')).toBeOnTheScreen();
  });

  it('applies the settings of the backup', async () => {
    const settings = { speedUnit: 'mph', appearance: 'light' };

    const { services } = await restoreCoachBackup({ settings });

    await screen.findByText('Backup restored');
    expect(await loadSettings(services.keyValueStore)).toMatchObject(settings);
  });

  it('names the cause when a file is refused', async () => {
    const files = createPickingFiles(Buffer.from('Date,Time'));

    await pressOnScreen('Restore from a backup', { services: { files } });

    expect(await screen.findByText('That isn’t a Tinless file')).toBeOnTheScreen();
  });

  it('can be stopped', async () => {
    const { user, database, resumeWrite } = await startBlockedRestore();

    await user.press(screen.getByText('Stop'));
    resumeWrite();

    expect(await screen.findByText(/^Stopped/)).toBeOnTheScreen();
    expect(await getSession(database, 'match')).toBeNull();
  });

  it('keeps the player on the screen while it runs', async () => {
    const { navigation } = await startBlockedRestore();

    navigation.goBack();

    expect(await screen.findByText('Let this finish, or stop it first.')).toBeOnTheScreen();
    expect(navigation.getCurrentRoute().name).toBe('YourData');
  });
});

describe('other files', () => {
  it('adds a sent session to the profile that the coach picks', async () => {
    const studentDatabase = await createTestDatabase();
    await importTestSession(studentDatabase, { id: 'sent' });
    const files = createPickingFiles(await createSessionFileBytes(studentDatabase, 'sent'));
    const database = await createCoachDatabase();
    const { user } = await pressOnScreen('Add a player’s session', { database, services: { files } });

    await user.press(await screen.findByRole('button', { name: /^Asha/ }));

    expect(await screen.findByText('Session added to Asha')).toBeOnTheScreen();
    expect(await getSession(database, 'sent')).toMatchObject({ profileId: 'student' });
  });

  it('reports a sent session that cannot be stored', async () => {
    const files = createPickingFiles(await createSessionFileBytes(await createCoachDatabase(), 'match'));
    const { user, database } = await pressOnScreen('Add a player’s session', { services: { files } });
    const ownerRow = await screen.findByText('Mine');
    failStatements(database, /INSERT/);

    await user.press(ownerRow);

    expect(await screen.findByText('That didn’t finish')).toBeOnTheScreen();
  });

  it('shares a spreadsheet', async () => {
    const { services } = await pressOnScreen('Export to a spreadsheet', { sessions: [{}] });

    await waitFor(() => expect(services.shareSheet.sharedFiles).toMatchObject([{ mimeType: 'text/csv' }]));
  });
});

describe('deleting all data', () => {
  it('deletes after a confirmation that gives the session count', async () => {
    const { services, database } = await pressOnScreen('Delete all data', { sessions: [{ id: 'a' }, { id: 'b' }] });

    await screen.findByText('All data deleted');
    expect(services.dialogs.requests[0].message).toContain('2 sessions');
    expect(await getSession(database, 'a')).toBeNull();
  });

  it('deletes nothing when the confirmation is cancelled', async () => {
    const dialogs = { confirmAction: jest.fn().mockResolvedValue(false) };

    const { database } = await pressOnScreen('Delete all data', { sessions: [{ id: 'a' }], services: { dialogs } });

    expect(dialogs.confirmAction).toHaveBeenCalled();
    expect(await getSession(database, 'a')).not.toBeNull();
  });
});
