import {
  act, fireEvent, screen, waitFor,
} from '@testing-library/react-native';
import { AppState } from 'react-native';
import { getSession } from '../../../src/database/sessions.js';
import { blockStatements } from '../../support/blockStatements.js';
import { failStatements } from '../../support/failStatements.js';
import { renderSession, SESSION_ID } from './renderSession.js';

const NOTES = 'Cold court. Volley more.';

const findNotesField = () => screen.findByLabelText('Notes');
const readStoredNotes = async (database) => (await getSession(database, SESSION_ID)).notes;

/** Changes the text without the blur that userEvent adds, which would itself save. */
async function enterNotes() {
  fireEvent.changeText(await findNotesField(), NOTES);
}

describe('session notes', () => {
  it('stop at 500 characters', async () => {
    const { user } = await renderSession({ notes: 'a'.repeat(499) });

    await user.type(await findNotesField(), 'bc');

    expect(await findNotesField()).toHaveDisplayValue(`${'a'.repeat(499)}b`);
  });

  it('are saved after a pause in typing', async () => {
    const { database } = await renderSession();

    await enterNotes();

    await waitFor(async () => expect(await readStoredNotes(database)).toBe(NOTES));
  });

  it('are saved on leaving the screen', async () => {
    const { database, navigation } = await renderSession();
    await enterNotes();

    await act(async () => navigation.goBack());

    expect(await readStoredNotes(database)).toBe(NOTES);
  });

  it('replace the cached text on returning to the session', async () => {
    const { navigation } = await renderSession();
    await enterNotes();
    await act(async () => navigation.goBack());

    await act(async () => navigation.navigate('SessionDetail', { sessionId: SESSION_ID }));

    expect(await screen.findByDisplayValue(NOTES)).toBeOnTheScreen();
  });

  it('are saved when the app goes to the background', async () => {
    AppState.addEventListener.mockClear();
    const { database } = await renderSession();
    await enterNotes();

    await act(async () => {
      AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('background'));
    });

    expect(await readStoredNotes(database)).toBe(NOTES);
  });
});

describe('notes on slow storage', () => {
  const reopenSession = (navigation) => (
    act(async () => navigation.navigate('SessionDetail', { sessionId: SESSION_ID }))
  );

  it('keep an edit whose write is pending when the session is reopened and edited', async () => {
    const { database, navigation, user } = await renderSession();
    const unblockStatements = blockStatements(database, /SET notes/);
    await enterNotes();
    await act(async () => navigation.goBack());
    await reopenSession(navigation);

    await user.type(await findNotesField(), ' Lob.');
    unblockStatements();

    await waitFor(async () => expect(await readStoredNotes(database)).toBe(`${NOTES} Lob.`));
  });

  it('are not editable from a cached record that lacks the stored edit', async () => {
    const { database, navigation } = await renderSession();
    await enterNotes();
    await act(async () => navigation.goBack());
    await waitFor(async () => expect(await readStoredNotes(database)).toBe(NOTES));
    blockStatements(database, /FROM swings/);

    await reopenSession(navigation);

    expect(screen.queryByDisplayValue('')).toBeNull();
  });
});

describe('notes that fail to save', () => {
  it('are saved by a retry', async () => {
    const { database, user } = await renderSession();
    const stopFailing = failStatements(database, /SET notes/);
    await enterNotes();
    await screen.findByText('Not saved yet. Your text is still here.');

    stopFailing();
    await user.press(screen.getByRole('button', { name: 'Try again' }));

    expect(await readStoredNotes(database)).toBe(NOTES);
  });

  it('are reported after leaving the screen', async () => {
    const { database, navigation } = await renderSession();
    failStatements(database, /SET notes/);
    await enterNotes();

    await act(async () => navigation.goBack());

    expect(await screen.findByText('Your notes weren’t saved.')).toBeOnTheScreen();
  });

  it('are back in the field on returning to the session', async () => {
    const { database, navigation } = await renderSession();
    failStatements(database, /SET notes/);
    await enterNotes();
    await act(async () => navigation.goBack());
    await screen.findByText('Your notes weren’t saved.');

    await act(async () => navigation.navigate('SessionDetail', { sessionId: SESSION_ID }));

    expect(await findNotesField()).toHaveDisplayValue(NOTES);
  });
});
