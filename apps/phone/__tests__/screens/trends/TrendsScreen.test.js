import { act, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createTestDatabase } from '../../../../../test/factories/database.js';
import { createFinishSessions, FINISH_DEGREES, MATCH } from '../../../../../test/factories/focus.js';
import { createSwing, createSwings } from '../../../../../test/factories/session.js';
import { createSessionOn } from '../../../../../test/factories/time.js';
import { dragChartTo, layOutChart } from '../../support/charts.js';
import { failStatements } from '../../support/failStatements.js';
import { fixClock } from '../../support/fixClock.js';
import { renderRoute } from '../../support/renderApp.js';

const SESSIONS = [
  createSessionOn('2026-09-02', 64), createSessionOn('2026-11-04', 70, MATCH), createSessionOn('2027-01-06', 78),
];

function renderTrends(sessions, options) {
  return renderRoute('Trends', undefined, { sessions, ...options });
}

fixClock();

describe('the statement of progress', () => {
  function renderFinishes(earlierFinish, laterFinish) {
    return renderTrends([
      ...createFinishSessions(3, '2026-09-01', earlierFinish),
      ...createFinishSessions(3, '2027-01-01', laterFinish),
    ]);
  }

  it.each([
    ['short', 'full', 'Your backhand drive is finishing better'],
    ['full', 'short', 'Your backhand drive has a shorter finish'],
    ['full', 'long', 'Your backhand drive is swinging through too far'],
    ['short', 'short', 'No clear change'],
  ])('for a %s and then a %s finish is "%s"', async (earlierFinish, laterFinish, name) => {
    await renderFinishes(earlierFinish, laterFinish);

    expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
  });

  it('claims no change when only the scores rose', async () => {
    await renderTrends([
      ...createFinishSessions(3, '2026-09-01', 'full', { swings: createSwings(20, { score: 55 }) }),
      ...createFinishSessions(3, '2027-01-01', 'full', { swings: createSwings(20, { score: 95 }) }),
    ]);

    expect(await screen.findByRole('heading', { name: 'No clear change' })).toBeOnTheScreen();
  });

  it('counts the sessions that a result needs', async () => {
    await renderTrends(createFinishSessions(2, '2027-01-01', 'short'));

    expect(await screen.findByRole('heading', { name: '4 more sessions to go' })).toBeOnTheScreen();
  });

  it('shows a measurement before there is a result', async () => {
    await renderTrends(createFinishSessions(1, '2027-01-01', 'short'));

    expect(await screen.findByText(`Follow-through ${FINISH_DEGREES.short}°`)).toBeOnTheScreen();
  });

  it('opens the detailed chart of a measurement', async () => {
    const { user } = await renderFinishes('short', 'full');

    await user.press(await screen.findByText(/^Follow-through \d+° to/));

    expect(await screen.findByLabelText(`Average follow-through: ${FINISH_DEGREES.full}°`)).toBeOnTheScreen();
  });
});

describe('the main chart', () => {
  it('follows the chosen range', async () => {
    const { user } = await renderTrends(SESSIONS);

    await user.press(await screen.findByRole('radio', { name: '4 weeks' }));

    expect(await screen.findByLabelText('Average quality: 78')).toBeOnTheScreen();
  });

  it('follows the chosen kind of session', async () => {
    const { user } = await renderTrends(SESSIONS);

    await user.press(await screen.findByRole('button', { name: 'Sessions: All sessions' }));
    await user.press(screen.getByRole('radio', { name: 'Matches' }));

    expect(await screen.findByLabelText('Average quality: 70')).toBeOnTheScreen();
  });

  it('has a summary for screen readers', async () => {
    await renderTrends(SESSIONS);

    expect(await screen.findByLabelText(/^Quality over time. From 70 to 78/)).toBeOnTheScreen();
  });

  it('names the week under a drag', async () => {
    await renderTrends(SESSIONS);
    layOutChart(await screen.findByLabelText(/^Quality over/));

    await dragChartTo(0);

    expect(screen.getByText('Week of 2 Nov 2026')).toBeOnTheScreen();
  });

  it('opens the sessions of a tapped week', async () => {
    await renderTrends(SESSIONS);
    layOutChart(await screen.findByLabelText(/^Quality over/));

    await act(async () => fireGestureHandler(getByGestureTestId('chartTap'), [{ x: 0 }]));

    expect(await screen.findByText(/^Won/)).toBeOnTheScreen();
  });

  it.each([
    [{ skillLevel: 'beginner' }, 'Graded at different levels'],
    [{ gradingVersion: 1 }, 'Grading has changed'],
  ])('after a session with %j says "%s"', async (overrides, notice) => {
    await renderTrends([createSessionOn('2026-11-01', 85, overrides), ...SESSIONS]);

    expect(await screen.findByText(notice)).toBeOnTheScreen();
  });

  it('says when one day is too little', async () => {
    await renderTrends(SESSIONS.slice(-1));

    expect(await screen.findByText(/^One day isn’t a trend yet/)).toBeOnTheScreen();
  });

  it('says when the range has no swings', async () => {
    await renderTrends(SESSIONS.slice(0, 1));

    expect(await screen.findByText(/^No swings to show/)).toBeOnTheScreen();
  });
});

describe('TrendsScreen', () => {
  it('invites a first session when there is none', async () => {
    await renderTrends([]);

    expect(await screen.findByText('Watch your game grow')).toBeOnTheScreen();
  });

  it('rounds a mean speed of 68.46 to 68', async () => {
    const swings = [68.4, 68.4, 68.5, 68.5, 68.5].map((peakSpeed) => createSwing({ peakSpeed }));
    await renderTrends([{ swings }]);

    expect(await screen.findByLabelText('Swing speed: 68 km/h')).toBeOnTheScreen();
  });

  it('loads on a retry after a database error', async () => {
    const database = await createTestDatabase();
    const stopFailing = failStatements(database, /JOIN measurementSummaries/);
    const { user } = await renderTrends(SESSIONS, { database });
    const retryButton = await screen.findByRole('button', { name: 'Try again' });

    stopFailing();
    await user.press(retryButton);

    expect(await screen.findByLabelText('Average quality: 74')).toBeOnTheScreen();
  });
});

describe('the streak', () => {
  it('asks for a session while this week has none', async () => {
    await renderTrends([createSessionOn('2026-12-30')]);

    expect(await screen.findByText('A session by Sunday keeps it going')).toBeOnTheScreen();
  });

  it('shows the longest streak after it ends', async () => {
    await renderTrends([createSessionOn('2026-12-09'), createSessionOn('2026-12-16')]);

    expect(await screen.findByText('Longest so far: 2 weeks')).toBeOnTheScreen();
  });
});
