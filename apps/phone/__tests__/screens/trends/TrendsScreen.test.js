import { screen } from '@testing-library/react-native';
import { createTestDatabase } from '../../../../../test/factories/database.js';
import { createSessionOn } from '../../../../../test/factories/time.js';
import { dragChartTo, layOutChart } from '../../support/charts.js';
import { failStatements } from '../../support/failStatements.js';
import { fixClock } from '../../support/fixClock.js';
import { renderRoute } from '../../support/renderApp.js';

const SESSIONS = [
  createSessionOn('2026-09-02', 64), createSessionOn('2026-11-04', 70), createSessionOn('2027-01-06', 78),
];
const WIN = [[11, 1], [11, 2], [11, 3]];
const LOSS = [[1, 11], [2, 11], [11, 3], [4, 11]];

function renderTrends(sessions, options) {
  return renderRoute('Trends', undefined, { sessions, ...options });
}

fixClock();

describe('the trends', () => {
  it('invite a first session when there is none', async () => {
    await renderTrends([]);

    expect(await screen.findByText('Watch your game grow')).toBeOnTheScreen();
  });

  it('compare the range with the period before', async () => {
    await renderTrends(SESSIONS);

    expect(await screen.findByLabelText('Up 10 on the 3 months before')).toBeOnTheScreen();
  });

  it('follow the chosen range', async () => {
    const { user } = await renderTrends(SESSIONS);

    await user.press(await screen.findByRole('radio', { name: '4 weeks' }));

    expect(await screen.findByLabelText('Average quality: 78')).toBeOnTheScreen();
  });

  it('summarise the chart for screen readers', async () => {
    await renderTrends(SESSIONS);

    expect(await screen.findByLabelText(/^Quality over 3 months.*From 70 to 78/)).toBeOnTheScreen();
  });

  it('name the week under a finger', async () => {
    await renderTrends(SESSIONS);
    layOutChart(await screen.findByLabelText(/^Quality over/));

    await dragChartTo(0);

    expect(screen.getByText('Week of 2 Nov 2026')).toBeOnTheScreen();
  });

  it('say when one week is too little', async () => {
    await renderTrends(SESSIONS.slice(-1));

    expect(await screen.findByText(/^One week isn’t a trend yet/)).toBeOnTheScreen();
  });

  it('say when the level has changed since the period before', async () => {
    await renderTrends([createSessionOn('2026-09-01', 85, { skillLevel: 'beginner' }), ...SESSIONS]);

    expect(await screen.findByText('Graded at different levels')).toBeOnTheScreen();
  });

  it('say when the range has no swings', async () => {
    await renderTrends(SESSIONS.slice(0, 1));

    expect(await screen.findByText(/^No swings in this period/)).toBeOnTheScreen();
  });

  it('load on a retry after a database error', async () => {
    const database = await createTestDatabase();
    const stopFailing = failStatements(database, /AVG\(/);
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

    expect(await screen.findByText('Play by Sunday to keep it going')).toBeOnTheScreen();
  });

  it('keeps the best streak in view after it ends', async () => {
    await renderTrends([createSessionOn('2026-12-09'), createSessionOn('2026-12-16')]);

    expect(await screen.findByText('No streak right now')).toBeOnTheScreen();
    expect(screen.getByText('Your best is 2 weeks')).toBeOnTheScreen();
  });
});

describe('the record against opponents', () => {
  it('opens the matches and games against one opponent', async () => {
    const { user } = await renderTrends([
      createSessionOn('2027-01-04', 75, { gameScores: WIN, opponentName: 'Sam' }),
      createSessionOn('2027-01-06', 75, { gameScores: LOSS, opponentName: 'Sam' }),
    ]);

    await user.press(await screen.findByRole('button', { name: 'Sam: won 1, lost 1' }));

    expect(await screen.findByLabelText('Games: 4–3')).toBeOnTheScreen();
  });

  it('lists older opponents under See all', async () => {
    const { user } = await renderTrends(['Ali', 'Bo', 'Cat', 'Dev', 'Eve'].map((opponentName, index) => (
      createSessionOn(`2027-01-0${index + 1}`, 75, { gameScores: WIN, opponentName })
    )));

    await user.press(await screen.findByRole('button', { name: 'See all opponents' }));

    expect(await screen.findByRole('button', { name: 'Ali: won 1, lost 0' })).toBeOnTheScreen();
  });
});
