import { screen } from '@testing-library/react-native';
import { OWNER_PROFILE_ID } from '@tinless/core';
import {
  createDatabaseWithStudent, createFinishSessions, DRILL, FINISH_DEGREES, MATCH, startFinishFocus,
} from '../../../../../test/factories/focus.js';
import { createFakeWatchLink } from '../../../../../test/watchLink.fake.js';
import { dragChartTo, layOutChart } from '../../support/charts.js';
import { fixClock } from '../../support/fixClock.js';
import { renderRoute } from '../../support/renderApp.js';

const EARLIER_MATCHES = createFinishSessions(3, '2026-12-01', 'short', MATCH);
const GOOD_DRILLS = createFinishSessions(3, '2026-12-15', 'full', DRILL);

async function renderFocus(laterSessions = [], services = {}) {
  const database = await createDatabaseWithStudent([...EARLIER_MATCHES, ...laterSessions]);
  await startFinishFocus(database);
  return renderRoute('Focus', { profileId: OWNER_PROFILE_ID }, { database, services });
}

const createMatches = (finish) => createFinishSessions(3, '2026-12-16', finish, MATCH);

fixClock();

it.each([
  ['Too early to say', []],
  ['No clear change yet', createMatches('short')],
  ['It is working in drills', GOOD_DRILLS],
  ['It is working in practice', createFinishSessions(3, '2026-12-15', 'full')],
  ['It is working in matches', createMatches('nearlyFull')],
  ['Going the wrong way in matches', createMatches('shortest')],
  ['Past the target in matches', createMatches('long')],
])('says "%s" and to keep going', async (name, laterSessions) => {
  await renderFocus(laterSessions);

  expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
  expect(screen.getByText(/^Keep going/)).toBeOnTheScreen();
});

it('offers the next focus once the target is reached', async () => {
  await renderFocus(createMatches('full'));

  expect(await screen.findByRole('button', { name: 'Choose the next focus' })).toBeOnTheScreen();
});

it.each([
  ['Before', 'short'], ['In drills', 'full'], ['In matches', 'nearlyFull'],
])('shows the figure "%s"', async (label, finish) => {
  await renderFocus([...GOOD_DRILLS, ...createMatches('nearlyFull')]);

  expect(await screen.findByLabelText(`${label}: ${FINISH_DEGREES[finish]}°`)).toBeOnTheScreen();
});

it('names the session under a drag on the chart', async () => {
  await renderFocus(GOOD_DRILLS);
  layOutChart(await screen.findByLabelText(/^Follow-through by session/));

  await dragChartTo(320);

  expect(screen.getByText('Drive drill · 19 Dec')).toBeOnTheScreen();
});

it('says that the drill is not on the watch while the settings cannot be sent', async () => {
  const pushSettings = () => Promise.reject(new Error('not paired'));

  await renderFocus([], { watchLink: { ...createFakeWatchLink().watchLink, pushSettings } });

  expect(await screen.findByText(/^May not be on the watch yet/)).toBeOnTheScreen();
});

it('shows the empty state after the focus is ended', async () => {
  const { user } = await renderFocus();

  await user.press(await screen.findByRole('button', { name: 'End focus' }));

  expect(await screen.findByRole('heading', { name: 'No focus yet' })).toBeOnTheScreen();
});
