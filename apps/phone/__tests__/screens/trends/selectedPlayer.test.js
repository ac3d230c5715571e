import { act, screen } from '@testing-library/react-native';
import {
  createDatabaseWithStudent, createFinishSessions, MATCH, STUDENT,
} from '../../../../../test/factories/focus.js';
import { createSessionOn } from '../../../../../test/factories/time.js';
import { fixClock } from '../../support/fixClock.js';
import { renderRoute } from '../../support/renderApp.js';
import { blockStatements } from '../../support/blockStatements.js';

const STUDENT_MATCH = { ...MATCH, profileId: STUDENT.id, opponentName: 'Sam' };
const SESSIONS = [
  createSessionOn('2027-01-06', 60),
  ...createFinishSessions(3, '2026-09-01', 'short', STUDENT_MATCH),
  ...createFinishSessions(3, '2027-01-01', 'full', STUDENT_MATCH),
  ...createFinishSessions(1, '2027-01-01', 'full', { profileId: 'deleted' }),
];

async function renderOwnerTrends() {
  const result = await renderRoute('Trends', undefined, { database: await createDatabaseWithStudent(SESSIONS) });
  await screen.findByLabelText('Average quality: 60');
  return result;
}

async function selectPlayer(user, name) {
  await user.press(await screen.findByRole('button', { name: 'Player: Me' }));
  await user.press(screen.getByRole('radio', { name }));
}

fixClock();

it('names a student in the statement of progress', async () => {
  const { user } = await renderOwnerTrends();

  await selectPlayer(user, /Amira/);

  expect(await screen.findByText('Amira’s backhand drive is finishing better')).toBeOnTheScreen();
});

it('names a student in a record against an opponent', async () => {
  const { user } = await renderOwnerTrends();

  await selectPlayer(user, /Amira/);

  expect(await screen.findByText('Amira leads · 6 matches')).toBeOnTheScreen();
});

it('offers no focus for unassigned sessions', async () => {
  const { user } = await renderOwnerTrends();

  await selectPlayer(user, /Unassigned/);

  await screen.findByLabelText('Average quality: 75');
  expect(screen.queryByText('Choose a focus')).toBeNull();
});

it('replaces the last player\'s figures with a skeleton while storage is slow', async () => {
  const { user, database } = await renderOwnerTrends();
  blockStatements(database, /measurementSummaries/);

  await selectPlayer(user, /Amira/);

  expect(await screen.findByLabelText('Loading')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Average quality: 60')).toBeNull();
});

it('shows the newly selected player on an open detailed chart', async () => {
  const { user, navigation } = await renderOwnerTrends();
  await user.press(screen.getByLabelText('Average quality: 60'));

  await act(async () => navigation.navigate('HistoryTab'));
  await selectPlayer(user, /Amira/);
  await act(async () => navigation.navigate('TrendsTab'));

  expect(await screen.findByLabelText('Average quality: 75')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Amira' })).toBeOnTheScreen();
});
