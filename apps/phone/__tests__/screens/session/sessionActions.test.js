import { screen, waitFor } from '@testing-library/react-native';
import { createTestDatabase } from '../../../../../test/factories/database.js';
import { createProfile } from '../../../src/database/profiles.js';
import { getSession } from '../../../src/database/sessions.js';
import { failStatements } from '../../support/failStatements.js';
import { renderSession, SESSION_ID, WON_MATCH } from './renderSession.js';

const findButton = (name) => screen.findByRole('button', { name });

describe('the opponent', () => {
  it('appears in the headline once named', async () => {
    const { user } = await renderSession(WON_MATCH);
    await user.press(await findButton(/Opponent/));

    await user.type(screen.getByLabelText('Opponent’s name'), 'Sam', { submitEditing: true });

    expect(await screen.findByText('v Sam')).toBeOnTheScreen();
  });

  it('can be chosen from recent opponents', async () => {
    const sessions = [{ ...WON_MATCH, id: 'earlier', opponentName: 'Priya' }];
    const { user } = await renderSession(WON_MATCH, { sessions });
    await user.press(await findButton(/Opponent/));

    await user.press(await findButton('Priya'));

    expect(await screen.findByText('v Priya')).toBeOnTheScreen();
  });

  it('stays in the field when saving fails', async () => {
    const { database, user } = await renderSession(WON_MATCH);
    failStatements(database, /SET opponentName/);
    await user.press(await findButton(/Opponent/));

    await user.type(screen.getByLabelText('Opponent’s name'), 'Sam', { submitEditing: true });

    await screen.findByText(/wasn’t saved/);
    expect(screen.getByLabelText('Opponent’s name')).toHaveDisplayValue('Sam');
  });
});

describe('a session', () => {
  it('moves to another profile', async () => {
    const database = await createTestDatabase();
    await createProfile(database, { id: 'amira', name: 'Amira', nowMs: 0 });
    const { user } = await renderSession({}, { database });

    await user.press(await findButton(/Player/));
    await user.press(screen.getByRole('radio', { name: 'Amira' }));

    await screen.findByText('Moved to Amira');
    expect((await getSession(database, SESSION_ID)).profileId).toBe('amira');
  });

  it('goes to the share sheet as a file', async () => {
    const { services, user } = await renderSession();

    await user.press(await findButton(/Send as a file/));

    await waitFor(() => expect(services.shareSheet.sharedFiles).toHaveLength(1));
  });

  it('reports a file that could not be sent', async () => {
    const shareSheet = { shareFile: () => Promise.reject(new Error('No activity found')) };
    const { user } = await renderSession({}, { services: { shareSheet } });

    await user.press(await findButton(/Send as a file/));

    expect(await screen.findByText(/The file couldn’t be sent/)).toBeOnTheScreen();
  });

  it('closes once deleted', async () => {
    const { user } = await renderSession();

    await user.press(await findButton('Delete session'));

    expect(await screen.findByText('Play a session on your watch to see it here.')).toBeOnTheScreen();
  });

  it('is kept when its deletion is cancelled', async () => {
    const { database, services, user } = await renderSession();
    services.dialogs.setAnswer(false);

    await user.press(await findButton('Delete session'));

    expect(await getSession(database, SESSION_ID)).not.toBeNull();
  });
});
