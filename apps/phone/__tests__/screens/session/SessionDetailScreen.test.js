import { act, screen } from '@testing-library/react-native';
import { createTestDatabase, importPayloadText } from '../../../../../test/factories/database.js';
import { createSessionPayload, createSwing, createSwings } from '../../../../../test/factories/session.js';
import { joinScores } from '../../../src/utils/formatSessions.js';
import { blockStatements } from '../../support/blockStatements.js';
import { failStatements } from '../../support/failStatements.js';
import { renderRoute } from '../../support/renderApp.js';
import {
  createStudentDatabase, renderSession, SESSION_ID, STUDENT_ID, WON_MATCH,
} from './renderSession.js';

describe('the headline', () => {
  it('gives the result and game scores of a match', async () => {
    await renderSession(WON_MATCH);

    expect(await screen.findByText(joinScores('Won 3–1'))).toBeOnTheScreen();
    expect(screen.getByText(joinScores('11–7 · 9–11 · 12–10 · 11–6'))).toBeOnTheScreen();
  });

  it('says that a match is unfinished', async () => {
    await renderSession({ gameScores: [[11, 7], [3, 4]] });

    expect(await screen.findByText(joinScores('Unfinished 1–0'))).toBeOnTheScreen();
  });

  it.each([
    ['a single game', { gameScores: [[11, 7]], format: { bestOf: 1 } }, 'Won 11–7'],
    ['a match stopped in game 1', { gameScores: [[7, 5]] }, 'Unfinished 7–5'],
    ['a match stopped after game 1', { gameScores: [[11, 5]] }, 'Unfinished 1–0'],
    ['a retirement in game 1', { gameScores: [[3, 7]], retiredPlayer: 'opp' }, 'Won 3–7 ret.'],
  ])('gives the result of %s', async (_, session, headline) => {
    await renderSession(session);

    expect(await screen.findByRole('heading', { name: joinScores(headline) })).toBeOnTheScreen();
  });

  it('names the grade', async () => {
    await renderSession({ swings: createSwings(3, { score: 78 }) });

    expect(await screen.findByText('Quality: Good')).toBeOnTheScreen();
  });
});

describe('the figures', () => {
  it('give the time played as the duration', async () => {
    await renderSession({ startedAt: 0, playIntervals: [[0, 300000], [2100000, 2400000]] });

    expect(await screen.findByLabelText('Duration: 10 min')).toBeOnTheScreen();
  });

  it('round a mean speed of 68.46 to 68', async () => {
    const swings = [68.4, 68.4, 68.5, 68.5, 68.5].map((peakSpeed) => createSwing({ peakSpeed }));

    await renderSession({ swings });

    expect(await screen.findAllByLabelText('Swing speed: 68 km/h')).not.toHaveLength(0);
    expect(screen.queryByLabelText('Swing speed: 69 km/h')).toBeNull();
  });

  it('label one swing in the singular', async () => {
    await renderSession({ swings: createSwings(1) });

    expect(await screen.findByLabelText('Swing: 1')).toBeOnTheScreen();
  });
});

it('has no "you" or "your" in a student’s match', async () => {
  const database = await createStudentDatabase();
  const session = { ...WON_MATCH, profileId: STUDENT_ID, swings: createSwings(400) };

  await renderSession(session, { database });

  await screen.findByText('Rallies won');
  expect(screen.queryAllByText(/\byour?\b/i).map((text) => text.props.children)).toEqual([]);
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

    expect(await screen.findByText(/watch is on the racket wrist/)).toBeOnTheScreen();
  });
});

describe('match insights', () => {
  it('lead with a finding and its counts', async () => {
    await renderSession({ gameScores: [[11, 9]], swings: [] });

    expect(await screen.findByText('Won 9 of 9 rallies on return')).toBeOnTheScreen();
  });

  it('give the points won on serve', async () => {
    await renderSession({ gameScores: [[11, 9]], swings: [] });

    expect(await screen.findByLabelText('On serve: 18%, 2 of 11')).toBeOnTheScreen();
  });

  it('give quality and speed game by game', async () => {
    await renderSession({ ...WON_MATCH, swings: createSwings(400, { score: 81, peakSpeed: 92 }) });

    expect(await screen.findByLabelText('Game 2: Quality 81, Speed 92')).toBeOnTheScreen();
  });

  it('give the fall in heart rate during a rest', async () => {
    const gameEndMs = 11 * 22000;
    const { points, ...payload } = createSessionPayload({
      startedAt: 0,
      gameScores: [[11, 0], [1, 0]],
      swings: [],
      heartRateSamples: [[gameEndMs, 171], [gameEndMs + 90000, 137]],
    });
    points.at(-1).scoredAt = gameEndMs + 120000;
    const database = await createTestDatabase();
    await importPayloadText(database, JSON.stringify({ ...payload, points }));

    await renderRoute('SessionDetail', { sessionId: SESSION_ID }, { database });

    expect(await screen.findByText('Rest: heart rate fell 34 bpm, 171 to 137')).toBeOnTheScreen();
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

    expect(await screen.findByText(/^Names are estimated.* 2 swings were too unclear to name/)).toBeOnTheScreen();
  });

  it('opens a shot', async () => {
    const { user } = await renderSession({ swings });

    await user.press(await screen.findByRole('button', { name: /Drop: 4 swings/ }));

    expect(await screen.findByRole('heading', { name: '4 drops' })).toBeOnTheScreen();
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
    blockStatements(database, /FROM swings/);

    await renderSession({}, { database });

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

    expect(await screen.findByText(joinScores('Won 3–1'))).toBeOnTheScreen();
  });
});
