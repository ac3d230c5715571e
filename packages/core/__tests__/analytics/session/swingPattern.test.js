import { describe, expect, it } from 'vitest';
import { createSwing, createSwings } from '../../../../../test/factories/session.js';
import {
  createSwingPattern, encodeWristPath, getTargetZone, groupByStroke,
} from '../../../src/index.js';

const ZONE = getTargetZone({ measurement: 'followThroughDegrees', shotType: 'drive', skillLevel: 'advanced' });
const OVERHEAD = { type: 'volley', contactElevationDegrees: 70 };

const createPattern = (swings) => createSwingPattern(groupByStroke(swings)[0], 'advanced');
const createFinishes = (angles) => (
  angles.map((followThroughDegrees) => createSwing({ followThroughDegrees }))
);

describe('groupByStroke', () => {
  it('orders shots and sides by swing count', () => {
    const strokes = groupByStroke([...createSwings(1), ...createSwings(2, { strokeSide: 'backhand' })]);

    expect(strokes.map((stroke) => stroke.strokeSide)).toEqual(['backhand', 'forehand']);
  });

  it('leaves out swings below 0.5 confidence', () => {
    expect(groupByStroke(createSwings(3, { confidence: 0.4 }))).toEqual([]);
  });
});

describe('createSwingPattern', () => {
  it.each([
    [[ZONE.min - 20, ZONE.min - 16], { kind: 'short', degrees: 18 }],
    [[ZONE.min - 1, ZONE.min, ZONE.min], { kind: 'inside', degrees: 0 }],
    [[ZONE.max], { kind: 'inside', degrees: 0 }],
    [[ZONE.max + 12], { kind: 'long', degrees: 12 }],
  ])('classifies the mean of the follow-throughs %j as %j', (angles, usualFinish) => {
    expect(createPattern(createFinishes(angles)).usualFinish).toEqual(usualFinish);
  });

  it('counts every finish against the zone', () => {
    const swings = createFinishes([...Array(30).fill(ZONE.min - 1), ZONE.min, ZONE.max + 1]);

    expect(createPattern(swings).finishCounts).toEqual({ short: 30, inside: 1, long: 1 });
  });

  it.each([
    [3, ZONE.min - 1, 'short'], [3, ZONE.max + 1, 'long'], [4, ZONE.min - 1, null],
  ])('with %i finishes in the zone and one at %i° has frequentMiss %s', (insideCount, degrees, kind) => {
    const swings = createFinishes([...Array(insideCount).fill(ZONE.min), degrees]);

    expect(createPattern(swings).frequentMiss).toBe(kind);
  });

  it('adds short and long finishes towards frequentMiss', () => {
    const swings = createFinishes([...Array(6).fill(ZONE.min), ZONE.min - 1, ZONE.max + 1]);

    expect(createPattern(swings).frequentMiss).toBe('short');
  });

  it('gives overhead volleys a later finish zone than lower ones', () => {
    const { finishZone } = createPattern(createSwings(1, { type: 'volley' }));

    expect(createPattern(createSwings(1, OVERHEAD)).finishZone.min).toBeGreaterThan(finishZone.min);
  });

  it('gives a volley with the forearm 15° above horizontal the contactHeight shoulder', () => {
    const swings = createSwings(1, { type: 'volley', contactElevationDegrees: 15 });

    expect(createPattern(swings).contactHeight).toBe('shoulder');
  });

  it('has no long finish in a zone without a maximum', () => {
    const swings = createSwings(1, { type: 'serve', followThroughDegrees: 175 });

    expect(createPattern(swings).usualFinish.kind).toBe('inside');
  });

  it.each([['serve', 'overhead'], ['volley', 'shoulder'], ['drive', 'low']])('gives a version 1 %s that finishes downwards contactHeight %s', (type, expected) => {
    const wristPath = encodeWristPath(Array(16).fill({ forward: 0, sideways: 0, up: -0.3 }));
    const swings = createSwings(1, { type, wristPath, contactElevationDegrees: null });

    expect(createPattern(swings).contactHeight).toBe(expected);
  });

  it.each([[-1, true], [0, false]])('with a backswing %i° from its minimum has hasShortBackswing %s', (offset, expected) => {
    const { minBackswingDegrees } = createPattern(createSwings(1));
    const swings = createSwings(1, { backswingDegrees: minBackswingDegrees + offset });

    expect(createPattern(swings).hasShortBackswing).toBe(expected);
  });

  it('samples at most 16 swings', () => {
    expect(createPattern(createSwings(5000)).sampleSwings).toHaveLength(16);
  });

  it('averages the highest-scoring quarter into topSwing', () => {
    const swings = [...createSwings(6), ...createSwings(2, { score: 95, backswingDegrees: 130 })];

    expect(createPattern(swings).topSwing).toMatchObject({ swingCount: 2, backswingDegrees: 130 });
  });

  it('has no topSwing below eight swings', () => {
    expect(createPattern(createSwings(7)).topSwing).toBeNull();
  });

  it.each([[3, 'overhead'], [1, 'low']])('with %i overhead and 2 low volleys has contactHeight %s', (count, contactHeight) => {
    const swings = [...createSwings(count, OVERHEAD), ...createSwings(2, { type: 'volley' })];

    expect(createPattern(swings))
      .toMatchObject({ contactHeight, omittedSwingCount: Math.min(count, 2) });
  });

  it('is null when no swing has a follow-through', () => {
    expect(createPattern(createFinishes([null]))).toBeNull();
  });
});
