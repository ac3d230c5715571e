import { act, screen, waitFor } from '@testing-library/react-native';
import { getSession } from '../../../src/database/sessions.js';
import { blockStatements } from '../../support/blockStatements.js';
import { failStatements } from '../../support/failStatements.js';
import {
  createStudentDatabase, renderSession, SESSION_ID, STUDENT_ID, WON_MATCH,
} from './renderSession.js';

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

describe('moving a session to a student', () => {
  async function moveSession(session) {
    const { database, user } = await renderSession(session, {
      database: await createStudentDatabase(),
    });
    await user.press(await findButton(/Player/));
    await user.press(screen.getByRole('radio', { name: 'Amira' }));
    return database;
  }

  it('stores the new profile', async () => {
    const database = await moveSession({});

    await screen.findByText('Moved to Amira');
    expect((await getSession(database, SESSION_ID)).profileId).toBe(STUDENT_ID);
  });

  it('says that a written workout stays in the health store', async () => {
    await moveSession({ healthState: 'written', healthWorkoutId: 'workout-1' });

    expect(await screen.findByRole('alert', { name: /workout stays in your health app/ })).toBeOnTheScreen();
  });
});

describe('a session', () => {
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

  it('shows that a slow deletion is pending', async () => {
    const { database, user } = await renderSession();
    blockStatements(database, /DELETE FROM sessions/);

    await user.press(await findButton('Delete session'));

    expect(await findButton('Deleting…')).toBeBusy();
  });

  it('closes no other screen when a slow deletion ends', async () => {
    const { database, navigation, user } = await renderSession({}, { sessions: [{ id: 'other' }] });
    const unblockStatements = blockStatements(database, /DELETE FROM sessions/);
    await user.press(await findButton('Delete session'));
    await act(async () => navigation.goBack());
    await act(async () => navigation.navigate('SessionDetail', { sessionId: 'other' }));

    unblockStatements();

    await screen.findByText('Session deleted');
    expect(navigation.getCurrentRoute().params).toEqual({ sessionId: 'other' });
  });

  it('is kept when its deletion is cancelled', async () => {
    const { database, services, user } = await renderSession();
    services.dialogs.setAnswer(false);

    await user.press(await findButton('Delete session'));

    expect(await getSession(database, SESSION_ID)).not.toBeNull();
  });
});
