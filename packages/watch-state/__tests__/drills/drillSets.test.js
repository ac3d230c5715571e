import { getTargetZone } from '@tinless/core';
import { describe, expect, it } from 'vitest';
import {
  FIRST_SWING_TIMEOUT_MS, isFirstSwingDue, isSuccessfulSwing, SET_REST_MS, splitIntoSets,
} from '../../src/drills/drillSets.js';

const DRILL = {
  strokeSide: 'backhand', measurement: null, setCount: 2, setSize: 2,
};

function createSwings(timesMs, strokeSide = 'backhand') {
  return timesMs.map((t) => ({ t, strokeSide }));
}

function splitSwings(swings, { nextSetTimesMs = [], ...drillOverrides } = {}) {
  const setup = { drill: { ...DRILL, ...drillOverrides } };
  return splitIntoSets({ setup, swings, nextSetTimesMs });
}

describe('splitIntoSets', () => {
  it('finishes a set at setSize swings', () => {
    const swings = createSwings([1000, 2000]);

    expect(splitSwings(swings)).toEqual({
      finishedSets: [swings], currentSwings: [], restEndsAt: 2000 + SET_REST_MS,
    });
  });

  it('does not count a swing on the other side', () => {
    expect(splitSwings(createSwings([1000], 'forehand')).currentSwings).toEqual([]);
  });

  it('does not count a swing during the rest', () => {
    expect(splitSwings(createSwings([1000, 2000, 1999 + SET_REST_MS])).currentSwings).toEqual([]);
  });

  it('counts a swing at the end of the rest', () => {
    const swings = createSwings([1000, 2000, 2000 + SET_REST_MS]);

    expect(splitSwings(swings).currentSwings).toHaveLength(1);
  });

  it('ends a rest at a nextSet entry', () => {
    const swings = createSwings([1000, 2000]);

    expect(splitSwings(swings, { nextSetTimesMs: [5000] }).restEndsAt).toBe(5000);
  });

  it('has no deadline after the last planned set, whatever nextSet entry came before', () => {
    const swings = createSwings([1000, 2000, 6000, 7000]);

    expect(splitSwings(swings, { nextSetTimesMs: [5000] }).restEndsAt).toBe(Infinity);
  });

  it('never finishes an open-ended set', () => {
    const swings = createSwings([1000, 2000, 3000]);

    expect(splitSwings(swings, { setCount: null, setSize: null }).currentSwings).toEqual(swings);
  });
});

describe('isFirstSwingDue', () => {
  it.each([
    [true, 'at the start', [], 500],
    [false, "after a set's first swing", [1000], 1500],
    [false, 'during a rest', [1000, 2000], 3000],
    [true, 'until the timeout after a rest', [1000, 2000], 2000 + SET_REST_MS + FIRST_SWING_TIMEOUT_MS],
    [false, 'past the timeout', [], FIRST_SWING_TIMEOUT_MS + 1],
  ])('is %s %s', (expected, _, swingTimesMs, timeMs) => {
    const swings = createSwings(swingTimesMs);
    const data = {
      setup: { drill: DRILL }, swings, nextSetTimesMs: [], lastActivityAt: 0,
    };

    expect(isFirstSwingDue(data, timeMs)).toBe(expected);
  });
});

describe('isSuccessfulSwing', () => {
  const setup = { drill: DRILL, drillType: 'drive', skillLevel: 'intermediate' };
  const measurement = 'followThroughDegrees';
  const { min, max } = getTargetZone({ measurement, shotType: 'drive', skillLevel: 'intermediate' });

  it.each([[true, 'green'], [false, 'yellow']])('is %s for a %s swing when the drill has no measurement', (expected, grade) => {
    expect(isSuccessfulSwing({ grade }, setup, [])).toBe(expected);
  });

  it.each([
    [false, 'below', min - 1],
    [true, 'at the minimum of', min],
    [true, 'at the maximum of', max],
    [false, 'above', max + 1],
  ])('is %s for a measurement %s its zone', (expected, _, followThroughDegrees) => {
    const swing = { grade: 'green', followThroughDegrees, contactElevationDegrees: -20 };
    const drill = { ...DRILL, measurement };

    expect(isSuccessfulSwing(swing, { ...setup, drill }, [])).toBe(expected);
  });

  it('is false for a null measurement, also in a zone with no minimum', () => {
    const drill = { ...DRILL, measurement: 'hesitationPercent' };

    expect(isSuccessfulSwing({ hesitationPercent: null }, { ...setup, drill }, [])).toBe(false);
  });

  it.each([[true, 60], [false, 120]])('is %s for 60 km/h against a baseline of %i km/h', (expected, meanSpeed) => {
    const drill = { ...DRILL, measurement: 'peakSpeed' };
    const baselines = [{ shotType: 'drive', n: 100, meanSpeed }];

    expect(isSuccessfulSwing({ peakSpeed: 60 }, { ...setup, drill }, baselines)).toBe(expected);
  });

  it.each([[true, 0], [false, 80]])('is %s for a compact volley with contact at %i degrees', (expected, contactElevationDegrees) => {
    const drill = { ...DRILL, measurement: 'backswingDegrees' };
    const swing = { backswingDegrees: 50, contactElevationDegrees };

    expect(isSuccessfulSwing(swing, { ...setup, drill, drillType: 'volley' }, [])).toBe(expected);
  });
});
