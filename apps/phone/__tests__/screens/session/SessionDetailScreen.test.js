import { act, screen } from '@testing-library/react-native';
import { createTestDatabase } from '../../../../../test/factories/database.js';
import { createSwings } from '../../../../../test/factories/session.js';
import { renderRoute } from '../../support/renderApp.js';
import { failStatements } from '../../support/failStatements.js';
import { renderSession, SESSION_ID, WON_MATCH } from './renderSession.js';

describe('the headline', () => {
  it('gives the result and game scores of a match', async () => {
    await renderSession(WON_MATCH);

    expect(await screen.findByText('Won 3–1')).toBeOnTheScreen();
    expect(screen.getByText('11–\u20607 · 9–\u206011 · 12–\u206010 · 11–\u20606')).toBeOnTheScreen();
  });

  it('says that a match is unfinished', async () => {
    await renderSession({ gameScores: [[11, 7], [3, 4]] });

    expect(await screen.findByText('Unfinished 1–0')).toBeOnTheScreen();
  });

  it('names the grade', async () => {
    await renderSession({ swings: createSwings(3, { score: 78 }) });

    expect(await screen.findByText('Quality: Good')).toBeOnTheScreen();
  });
});

describe('missing data', () => {
  it('leaves one swing without a consistency', async () => {
    await renderSession({ swings: createSwings(1) });

    expect(await screen.findByLabelText('Consistency: not recorded')).toBeOnTheScreen();
  });

  it('leaves out the heart-rate chart without heart rate', async () => {
    await renderSession({ avgHeartRate: null, heartRateSamples: [] });

    await screen.findByLabelText('Heart rate: not recorded');
    expect(screen.queryByLabelText(/Heart rate through the session/)).toBeNull();
  });

  it('leaves the swing figures out of a score-only match', async () => {
    await renderSession({ ...WON_MATCH, swings: [] });

    await screen.findByLabelText(/^Duration/);
    expect(screen.queryByLabelText(/^(Quality|Swing speed|Consistency):/)).toBeNull();
  });

  it('tells the player of a score-only match how to get grades', async () => {
    await renderSession({ ...WON_MATCH, swings: [] });

    expect(await screen.findByText(/wear the watch on your racket wrist/)).toBeOnTheScreen();
  });
});

describe('match insights', () => {
  it('lead with a finding and its counts', async () => {
    await renderSession({ gameScores: [[11, 9]], swings: [] });

    expect(await screen.findByText('You won 9 of 9 points on return')).toBeOnTheScreen();
  });

  it('give the points won on serve', async () => {
    await renderSession({ gameScores: [[11, 9]], swings: [] });

    expect(await screen.findByLabelText('On serve: 18%, 2 of 11')).toBeOnTheScreen();
  });

  it('give quality and speed game by game', async () => {
    await renderSession({ ...WON_MATCH, swings: createSwings(400, { score: 81, peakSpeed: 92 }) });

    expect(await screen.findByLabelText('Game 2: Quality 81, Speed 92')).toBeOnTheScreen();
  });

  it('are left out after only a few rallies', async () => {
    await renderSession({ gameScores: [[3, 2]] });

    await screen.findByText('Rally by rally');
    expect(screen.queryByText('Rallies won')).toBeNull();
  });
});

describe('the shot breakdown', () => {
  const swings = [
    ...createSwings(4, { type: 'drop', score: 60 }),
    ...createSwings(2, { type: 'drop', score: 90, confidence: 0.4 }),
  ];

  it('leaves unclear swings out of a shot', async () => {
    await renderSession({ swings });

    expect(await screen.findByRole('button', { name: /Drop: 4 swings, quality 60/ })).toBeOnTheScreen();
  });

  it('counts the unclear swings', async () => {
    await renderSession({ swings });

    expect(await screen.findByText('2 swings were too unclear to name.')).toBeOnTheScreen();
  });

  it('opens a shot', async () => {
    const { user } = await renderSession({ swings });

    await user.press(await screen.findByRole('button', { name: /Drop: 4 swings/ }));

    expect(await screen.findByText('Forehand against backhand')).toBeOnTheScreen();
  });
});

describe('the swing speed explanation', () => {
  it('does not return once dismissed', async () => {
    const { user, navigation } = await renderSession();
    await user.press(await screen.findByRole('button', { name: 'Got it' }));

    await act(async () => navigation.goBack());
    await act(async () => navigation.navigate('SessionDetail', { sessionId: SESSION_ID }));

    await screen.findByRole('button', { name: 'About swing speed' });
    expect(screen.queryByText(/speed of your racket head/)).toBeNull();
  });
});

describe('without a record', () => {
  it('shows a skeleton while loading', async () => {
    const database = await createTestDatabase();
    const executeSql = (sql, parameters) => (
      sql.includes('FROM swings') ? new Promise(() => {}) : database.executeSql(sql, parameters)
    );

    await renderSession({}, { database: { ...database, executeSql } });

    expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('says that the session was deleted', async () => {
    await renderRoute('SessionDetail', { sessionId: 'deleted' });

    expect(await screen.findByText('This session has gone')).toBeOnTheScreen();
  });

  it('loads on retry after a failed read', async () => {
    const database = await createTestDatabase();
    const stopFailing = failStatements(database, /FROM swings/);
    const { user } = await renderSession(WON_MATCH, { database });
    const retryButton = await screen.findByRole('button', { name: 'Try again' });

    stopFailing();
    await user.press(retryButton);

    expect(await screen.findByText('Won 3–1')).toBeOnTheScreen();
  });
});
