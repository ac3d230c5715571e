import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  compareSessions, compareValues, SPEED_UNITS, summarizeShots, summarizeSwings,
} from '@tinless/core';
import { createSessionRecord, createSwings } from '../../../../../test/factories/session.js';

function createSession(startedAt, options) {
  const { session, swings, games } = createSessionRecord({ startedAt, ...options });
  return {
    ...session, ...summarizeSwings(swings), shotSummaries: summarizeShots(swings), games,
  };
}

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

    expect(compareSessions([laterSession, earlierSession], 'kmh').form).toContainEqual({
      metric: 'qualityScore', earlierValue: 71, laterValue: 78, delta: 7,
    });
  });

  it('has no delta for a metric that one session lacks', () => {
    expect(compareOptions({ avgHeartRate: null }, { avgHeartRate: 150 }).effort).toContainEqual({
      metric: 'avgHeartRate', earlierValue: null, laterValue: 150, delta: null,
    });
  });

  it('omits the metrics that both sessions lack', () => {
    expect(compareSwings([], [])).toMatchObject({ form: [], technique: [], shots: [] });
  });

  it('lists each shot type played in either session, those in both first', () => {
    const lobs = createSwings(2, { type: 'lob' });

    const { shots } = compareSwings(lobs, [...lobs, ...createSwings(2, { type: 'serve' })]);

    expect(shots.map((shot) => shot.shotType)).toEqual(['lob', 'serve']);
  });

  it('compares the share of points won in two matches', () => {
    const { form } = compareOptions({ gameScores: [[9, 11]] }, { gameScores: [[11, 0], [4, 5]] });

    expect(form).toContainEqual({
      metric: 'pointsWonPercent', earlierValue: 45, laterValue: 75, delta: 30,
    });
  });
});

describe('the biggest change', () => {
  it('is the shot whose quality moved most, up or down', () => {
    const { biggestChange } = compareSwings(
      [...createSwings(5, { score: 70 }), ...createSwings(5, { type: 'drop', score: 70 })],
      [...createSwings(5, { score: 75 }), ...createSwings(5, { type: 'drop', score: 60 })],
    );

    expect(biggestChange).toMatchObject({ shotType: 'drop', earlierValue: 70, laterValue: 60 });
  });

  it('names the component that moved furthest in the same direction', () => {
    const { biggestChange } = compareSwings(
      createSwings(5, { score: 70 }),
      createSwings(5, { score: 75, followThroughScore: 90, speedScore: 45 }),
    );

    expect(biggestChange.component).toBe('followThroughScore');
  });

  it('ignores a shot with fewer than five swings in either session', () => {
    const result = compareSwings(createSwings(4, { score: 40 }), createSwings(50, { score: 90 }));

    expect(result.biggestChange).toBeNull();
  });

  it('ignores a change of one point', () => {
    const result = compareSwings(createSwings(5, { score: 70 }), createSwings(5, { score: 71 }));

    expect(result.biggestChange).toBeNull();
  });
});
