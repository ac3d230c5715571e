import { act, screen, waitFor } from '@testing-library/react-native';
import { OWNER_PROFILE_ID } from '@tinless/core';
import {
  createDatabaseWithStudent, createFinishSessions, FINISH_TIP, FOCUS_STARTED_AT, startFinishFocus,
} from '../../../../../test/factories/focus.js';
import { BACKHAND_FINISH } from '../../../../../test/factories/measurements.js';
import { listActiveFocuses } from '../../../src/database/focus.js';
import { failStatements } from '../../support/failStatements.js';
import { fixClock } from '../../support/fixClock.js';
import { renderRoute } from '../../support/renderApp.js';
import { blockStatements } from '../../support/blockStatements.js';

const SESSIONS = createFinishSessions(1, '2027-01-06', 'short', { tips: [FINISH_TIP] });

async function renderChoices(activeSubject) {
  const database = await createDatabaseWithStudent(SESSIONS);
  if (activeSubject) await startFinishFocus(database, { subject: activeSubject });
  const result = await renderRoute('ChooseFocus', { profileId: OWNER_PROFILE_ID }, { database });
  await screen.findByText('From recent tips');
  return result;
}

function submitChoice(user) {
  return user.press(screen.getByRole('button', { name: 'Start this focus' }));
}

async function chooseOption(user, label, name) {
  await user.press(screen.getByRole('button', { name: new RegExp(`^${label}:`) }));
  await user.press(screen.getByRole('radio', { name }));
}

fixClock();

it('starts the suggestion on Trends, with its session as the source', async () => {
  const { user, database } = await renderRoute('Trends', undefined, { sessions: SESSIONS });

  await user.press(await screen.findByRole('button', { name: 'Work on this' }));

  await screen.findByText('Next drill');
  expect(await listActiveFocuses(database))
    .toMatchObject([{ ...BACKHAND_FINISH, sourceSessionId: '2027-01-06' }]);
});

describe('ChooseFocusScreen', () => {
  it('starts a focus on any shot', async () => {
    const { user } = await renderChoices();
    await chooseOption(user, 'Shot', 'Lob');

    await submitChoice(user);

    expect(await screen.findByText('Backhand lob, 3 sets of 20')).toBeOnTheScreen();
  });

  it('replaces a measurement that has no target for the chosen shot', async () => {
    const { user } = await renderChoices();
    await chooseOption(user, 'Work on', 'Forearm turn');

    await chooseOption(user, 'Shot', 'Drop');

    expect(screen.getByRole('button', { name: 'Work on: Swing speed' })).toBeOnTheScreen();
  });

  it('keeps the active focus when its replacement is not confirmed', async () => {
    const { user, database, services } = await renderChoices({ ...BACKHAND_FINISH, shotType: 'lob' });
    services.dialogs.setAnswer(false);

    await submitChoice(user);

    expect(await listActiveFocuses(database)).toMatchObject([{ shotType: 'lob' }]);
  });

  it('keeps the start time when the active focus is chosen again', async () => {
    const { user, database } = await renderChoices(BACKHAND_FINISH);
    await user.press(screen.getByRole('radio', { name: /backhand drive/ }));

    await submitChoice(user);

    await screen.findByText('Next drill');
    expect(await listActiveFocuses(database)).toMatchObject([{ startedAt: FOCUS_STARTED_AT }]);
  });

  it('reports a failed save', async () => {
    const { user, database } = await renderChoices();
    failStatements(database, /INTO focuses/);

    await submitChoice(user);

    expect(await screen.findByRole('alert', { name: /wasn’t saved/ })).toBeOnTheScreen();
  });

  it('does not open the focus when the screen was left during a slow save', async () => {
    const { user, database, navigation } = await renderChoices();
    const unblockStatements = blockStatements(database, /INTO focuses/);
    await submitChoice(user);
    await act(async () => navigation.navigate('Tabs', { screen: 'TrendsTab' }, { pop: true }));

    unblockStatements();

    await screen.findByText('Your focus');
    await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('Trends'));
  });
});
