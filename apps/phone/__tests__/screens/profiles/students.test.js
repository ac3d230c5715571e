import { screen } from '@testing-library/react-native';
import {
  createDatabaseWithStudent, createFinishSessions, MATCH, startFinishFocus, STUDENT,
} from '../../../../../test/factories/focus.js';
import { fixClock } from '../../support/fixClock.js';
import { renderRoute } from '../../support/renderApp.js';

const STUDENT_MATCH = { ...MATCH, profileId: STUDENT.id };

async function renderImprovingStudent() {
  const database = await createDatabaseWithStudent([
    ...createFinishSessions(3, '2026-12-01', 'short', STUDENT_MATCH),
    ...createFinishSessions(3, '2026-12-29', 'nearlyFull', STUDENT_MATCH),
  ]);
  await startFinishFocus(database, { profileId: STUDENT.id });
  return renderRoute('Profiles', undefined, { database });
}

fixClock();

it('shows the subject of a student\'s focus', async () => {
  await renderImprovingStudent();

  expect(await screen.findByText('Backhand drive · finish')).toBeOnTheScreen();
});

it('opens a student\'s focus from its status', async () => {
  const { user } = await renderImprovingStudent();

  await user.press(await screen.findByRole('button', { name: 'Focus of Amira: Improving' }));

  expect(await screen.findByText('Amira · Since 14 Dec 2026')).toBeOnTheScreen();
});

it('offers to choose a focus for a student without one', async () => {
  const { user } = await renderRoute('Profiles', undefined, { database: await createDatabaseWithStudent() });

  await user.press(await screen.findByText('Choose a focus'));

  expect(await screen.findByRole('button', { name: 'Start this focus' })).toBeOnTheScreen();
});

it.each([
  ['2027-01-08', 'Played today'],
  ['2027-01-07', 'Played yesterday'],
  ['2027-01-02', 'Played Saturday'],
  ['2027-01-01', 'Played a week ago'],
  ['2026-12-17', 'Played 3 weeks ago'],
  ['2026-03-04', 'Played 4 Mar 2026'],
])('shows a last session on %s as "%s"', async (date, expectedText) => {
  const database = await createDatabaseWithStudent(createFinishSessions(1, date, 'full', STUDENT_MATCH));

  await renderRoute('Profiles', undefined, { database });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
