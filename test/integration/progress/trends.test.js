import { describe, expect, it } from 'vitest';
import { getDayIndex, OWNER_PROFILE_ID, summarizeSwings } from '@tinless/core';
import { loadProgress } from '../../../apps/phone/src/database/progress.js';
import { loadTrendHistory, loadTrends } from '../../../apps/phone/src/database/trends.js';
import {
  createDatabaseWithStudent, createFinishSessions, DRILL, MATCH, STUDENT,
} from '../../factories/focus.js';
import { createSwings } from '../../factories/session.js';
import { createSessionOn, FIXED_NOW_MS, parseLocalTime } from '../../factories/time.js';

/** The range runs from Monday 14 December, and the period before from Monday 16 November. */
const FILTER = {
  profileId: OWNER_PROFILE_ID,
  skillLevel: 'intermediate',
  rangeName: 'fourWeeks',
  sessionFilter: 'all',
  metric: 'score',
  dayIndex: getDayIndex(FIXED_NOW_MS, 0),
};

async function querySessions(loadData, sessions, choices) {
  return loadData(await createDatabaseWithStudent(sessions), { ...FILTER, ...choices });
}

describe('loadTrends', () => {
  it('averages unrounded scores', async () => {
    const swings = [...createSwings(27, { score: 68 }), ...createSwings(23, { score: 69 })];

    const [quality] = await querySessions(loadTrends, [{ swings }]);

    expect(quality.mean).toBeCloseTo(68.46);
  });

  it('skips a session without swings', async () => {
    const [quality] = await querySessions(loadTrends, [{ swings: [] }]);

    expect(quality.points).toEqual([]);
  });

  it.each([
    ['matches', 60], ['practices', 70], ['drills', 95], ['play', 65], ['all', 75],
  ])('with sessionFilter %s returns a mean of %i', async (sessionFilter, expectedMean) => {
    const sessions = [
      createSessionOn('2027-01-04', 60, MATCH),
      createSessionOn('2027-01-05', 70),
      createSessionOn('2027-01-06', 95, DRILL),
    ];

    const [quality] = await querySessions(loadTrends, sessions, { sessionFilter });

    expect(quality.mean).toBe(expectedMean);
  });
});

describe('loadTrendHistory', () => {
  const BACKHANDS = [
    ...createSwings(2, { strokeSide: 'backhand', score: 70, peakSpeed: 90 }),
    ...createSwings(1, { strokeSide: 'backhand', score: 70, peakSpeed: 70 }),
    ...createSwings(1, {
      strokeSide: 'backhand', type: 'drop', score: 50, peakSpeed: 30, backswingDegrees: 40,
    }),
  ];
  const SESSIONS = [{ swings: [...createSwings(2, { score: 90 }), ...BACKHANDS] }];

  it.each([
    [{ shotType: 'drive' }, 78],
    [{ strokeSide: 'backhand' }, 65],
    [{ shotType: 'drive', strokeSide: 'backhand' }, 70],
    [{ shotType: 'drop', metric: 'backswingDegrees' }, 40],
    [{ strokeSide: 'backhand', metric: 'consistency' }, summarizeSwings(BACKHANDS).consistency],
  ])('pools the swings selected by %j', async (choices, expectedMean) => {
    const { trend } = await querySessions(loadTrendHistory, SESSIONS, choices);

    expect(trend.mean).toBeCloseTo(expectedMean);
  });

  it('has no consistency for a single swing', async () => {
    const { trend } = await querySessions(loadTrendHistory, SESSIONS, { shotType: 'drop', metric: 'consistency' });

    expect(trend.mean).toBeNull();
  });

  it('returns the mean and count of every shot type on the selected side', async () => {
    const { shotMeans } = await querySessions(loadTrendHistory, SESSIONS, { shotType: 'drop', strokeSide: 'backhand' });

    expect(shotMeans).toEqual([
      { shotType: 'drive', mean: 70, swingCount: 3 }, { shotType: 'drop', mean: 50, swingCount: 1 },
    ]);
  });

  it.each([['score', null], ['peakSpeed', 80]])('after a change of level has a previous %s of %s', async (metric, mean) => {
    const sessions = [createSessionOn('2026-12-01', 90, { skillLevel: 'beginner' }), createSessionOn('2027-01-06')];

    const { previous } = await querySessions(loadTrendHistory, sessions, { metric });

    expect(previous.mean).toBe(mean);
  });

  it('assigns a session to a period by its local time', async () => {
    const history = await querySessions(loadTrendHistory, [
      createSessionOn('2026-12-14', 80, parseLocalTime('2026-12-14T07:00+13:00')),
      createSessionOn('2026-12-13', 70, parseLocalTime('2026-12-13T20:00-08:00')),
      createSessionOn('2026-11-15', 10),
    ]);

    expect(history).toMatchObject({ trend: { mean: 80 }, previous: { mean: 70 } });
  });
});

describe('loadProgress', () => {
  const EARLIER_MATCHES = createFinishSessions(3, '2026-12-01', 'short', MATCH);
  const LATER_DRILLS = createFinishSessions(3, '2026-12-21', 'full', DRILL);

  it('finds a change between the periods', async () => {
    const sessions = [...EARLIER_MATCHES, ...createFinishSessions(3, '2026-12-20', 'full', MATCH)];

    const { changes: [change] } = await querySessions(loadProgress, sessions);

    expect(change).toMatchObject({ measurement: 'followThroughDegrees', rating: 'better' });
  });

  it('allows for the grading version of each session', async () => {
    const sessions = [
      ...createFinishSessions(3, '2026-12-01', 'full', { gradingVersion: 1, swings: createSwings(20, { peakSpeed: 69 }) }),
      ...createFinishSessions(3, '2026-12-20', 'full', { swings: createSwings(20, { peakSpeed: 81 }) }),
    ];

    const { changes: [change] } = await querySessions(loadProgress, sessions);

    expect(change.status).toBe('steady');
  });

  it('compares the later half of the first six sessions with the earlier half', async () => {
    const sessions = [
      ...createFinishSessions(3, '2026-12-20', 'short'), ...createFinishSessions(3, '2027-01-01', 'full'),
    ];

    const { changes: [change] } = await querySessions(loadProgress, sessions);

    expect(change.status).toBe('increased');
  });

  it('does not mix drills with matches', async () => {
    const laterMatches = createFinishSessions(3, '2026-12-20', 'short', MATCH);
    const sessions = [...EARLIER_MATCHES, ...laterMatches, ...LATER_DRILLS];

    const { changes: [change] } = await querySessions(loadProgress, sessions);

    expect(change).toMatchObject({ status: 'steady', later: { sessionCount: 3 } });
  });

  it('assesses the drills of a player who has no other play', async () => {
    const sessions = [...createFinishSessions(3, '2026-12-01', 'short', DRILL), ...LATER_DRILLS];

    expect(await querySessions(loadProgress, sessions)).toMatchObject({ sessionFilter: 'drills', basis: 'periods' });
  });

  it('ignores the sessions of another profile', async () => {
    const sessions = createFinishSessions(3, '2026-12-20', 'full', { profileId: STUDENT.id });

    expect(await querySessions(loadProgress, sessions)).toMatchObject({ changes: [] });
  });
});
