import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  compareSessions, compareValues, countMatchRallies, getPlayedMs, hasChanged, SPEED_UNITS,
  summarizeMeasurements, summarizeShots, summarizeSwings,
} from '@tinless/core';
import { createSessionRecord, createSwings } from '../../../../../test/factories/session.js';

function createSession(startedAt, { referenceSpeed = 80, ...options }) {
  const record = createSessionRecord({ startedAt, swings: createSwings(10), ...options });
  const { session, swings } = record;
  return {
    ...session,
    ...summarizeSwings(swings),
    ...countMatchRallies(record),
    playedMs: getPlayedMs(session),
    shotSummaries: summarizeShots(swings).map((summary) => ({ ...summary, referenceSpeed })),
    measurementRows: summarizeMeasurements(swings),
  };
}

const findMetric = (comparisons, name) => comparisons.find(({ metric }) => metric === name);

function compareOptions(earlierOptions, laterOptions) {
  return compareSessions([createSession(1000, earlierOptions), createSession(2000, laterOptions)], 'kmh');
}

function compareSwings(earlierSwings, laterSwings) {
  return compareOptions({ swings: earlierSwings }, { swings: laterSwings });
}

describe('compareValues', () => {
  it('returns a delta that is the difference of the two figures shown, in either unit', () => {
    const speed = fc.double({ min: 0, max: 500, noNaN: true });
    const speedUnits = fc.constantFrom(...SPEED_UNITS);

    fc.assert(fc.property(fc.tuple(speed, speed), speedUnits, (speeds, speedUnit) => {
      const { earlierValue, laterValue, delta } = compareValues('avgSpeed', speeds, speedUnit);

      expect(Number(earlierValue.toFixed(0)) + delta).toBe(Number(laterValue.toFixed(0)));
    }), { seed: 1 });
  });

  it('converts only speeds', () => {
    expect(compareValues('qualityScore', [71, 78], 'mph').delta).toBe(7);
  });
});

describe('compareSessions', () => {
  it('subtracts the earlier session from the later, whichever is given first', () => {
    const earlierSession = createSession(1000, { swings: createSwings(5, { score: 71 }) });
    const laterSession = createSession(2000, { swings: createSwings(5, { score: 78 }) });

    const { form } = compareSessions([laterSession, earlierSession], 'kmh');

    expect(findMetric(form, 'qualityScore')).toMatchObject({ earlierValue: 71, laterValue: 78, delta: 7 });
  });

  it('has no delta for a metric that one session lacks', () => {
    const { effort } = compareOptions({ avgHeartRate: null }, { avgHeartRate: 150 });

    expect(findMetric(effort, 'avgHeartRate')).toMatchObject({ laterValue: 150, delta: null });
  });

  it('omits the metrics that both sessions lack', () => {
    expect(compareSwings([], [])).toMatchObject({ form: [], technique: [], shots: [] });
  });

  it('lists each shot type played in either session, those in both first', () => {
    const lobs = createSwings(2, { type: 'lob' });

    const { shots } = compareSwings(lobs, [...lobs, ...createSwings(2, { type: 'serve' })]);

    expect(shots.map((shot) => shot.shotType)).toEqual(['lob', 'serve']);
  });

  it('compares the share of rallies won in two matches', () => {
    const { form } = compareOptions({ gameScores: [[9, 11]] }, { gameScores: [[11, 0], [4, 5]] });

    expect(findMetric(form, 'ralliesWonPercent')).toMatchObject({ earlierValue: 45, laterValue: 75 });
  });

  it('compares time played', () => {
    const { effort } = compareOptions({}, { playIntervals: [[2000, 302000], [2102000, 2402000]] });

    expect(findMetric(effort, 'durationMinutes').laterValue).toBe(10);
  });

  it.each([[9, null], [10, 15]])('gives a shot with %i swings the delta %s', (swingCount, delta) => {
    const { shots } = compareSwings(createSwings(50), createSwings(swingCount, { score: 90 }));

    expect(shots[0].comparisonByMetric.qualityScore.delta).toBe(delta);
  });
});

describe('changes', () => {
  it('are steady when only the scores differ', () => {
    const { changes } = compareSwings(createSwings(40), createSwings(40, { score: 95 }));

    expect(changes.map((change) => change.status)).toEqual(['steady', 'steady']);
  });

  it('include a large change in a measurement', () => {
    const { changes } = compareSwings(
      createSwings(40, { followThroughDegrees: 30 }),
      createSwings(40, { followThroughDegrees: 110 }),
    );

    expect(changes.filter(hasChanged)).toMatchObject([{ measurement: 'followThroughDegrees' }]);
  });

  it.each([[2, true], [1, false]])('of 52° from grading version %i have hasChanged %s', (gradingVersion, expected) => {
    const swings = createSwings(10, { followThroughDegrees: 38 });

    expect(compareOptions({ swings, gradingVersion }, {}).changes.some(hasChanged)).toBe(expected);
  });

  it('are grouped into strokes by shot and side', () => {
    const swings = [...createSwings(12), ...createSwings(10, { strokeSide: 'backhand' })];

    const { strokes } = compareSwings(swings, swings);

    expect(strokes.map((stroke) => stroke.comparisons.length)).toEqual([2, 2]);
  });

  it('leave out a shot with under 10 swings in one session', () => {
    expect(compareSwings(createSwings(9), createSwings(40)).changes).toEqual([]);
  });
});

describe('referenceChanges', () => {
  it.each([
    [{}, []],
    [{ gradingVersion: 1 }, ['grading']],
    [{ skillLevel: 'beginner', referenceSpeed: 60 }, ['level']],
    [{ skillLevel: 'beginner', gradingVersion: 1 }, ['grading', 'level']],
    [{ skillLevel: 'beginner', profileId: 'student' }, ['player']],
    [{ referenceSpeed: 96 }, ['speed']],
    [{ referenceSpeed: 80.3 }, []],
    [{ referenceSpeed: null }, []],
  ])('for an earlier session with %j are %j', (options, kinds) => {
    expect(compareOptions(options, {}).referenceChanges.map(({ kind }) => kind)).toEqual(kinds);
  });

  it('name the most played shot', () => {
    const swings = [...createSwings(10), ...createSwings(20, { type: 'drop' })];

    expect(compareOptions({ swings, referenceSpeed: 96 }, { swings }).referenceChanges)
      .toMatchObject([{ shotType: 'drop' }]);
  });

  it('ignore a shot with under 10 swings', () => {
    const comparison = compareOptions({ referenceSpeed: 96 }, { swings: createSwings(9) });

    expect(comparison.referenceChanges).toEqual([]);
  });
});

describe('pairing', () => {
  it.each([
    [{ gameScores: [[11, 5]] }, 'sameKind'],
    [{ drillType: 'drive' }, 'drillAndPlay'],
    [{ profileId: 'student' }, 'twoPlayers'],
  ])('of a practice and a session with %j is %s', (options, pairing) => {
    expect(compareOptions(options, {}).pairing).toBe(pairing);
  });
});
