import { describe, expect, it } from 'vitest';
import { createSwing } from '../../../../../test/factories/session.js';
import { createHeartRateSeries, createSpeedSeries } from '../../../src/index.js';

function createTimedSwings(swingCount, getSpeed = () => 80) {
  return Array.from({ length: swingCount }, (_, index) => (
    createSwing({ t: index * 1000, peakSpeed: getSpeed(index) })
  ));
}

describe('createSpeedSeries', () => {
  it('plots every swing of a short session', () => {
    const swings = createTimedSwings(50);

    expect(createSpeedSeries(swings).plottedSwings).toEqual(swings);
  });

  it('plots 500 swings of a long session', () => {
    expect(createSpeedSeries(createTimedSwings(30000)).plottedSwings).toHaveLength(500);
  });

  it('samples from the first swing to the last', () => {
    const { plottedSwings } = createSpeedSeries(createTimedSwings(1000));

    expect([plottedSwings[0].t, plottedSwings.at(-1).t]).toEqual([0, 999000]);
  });

  it('averages consecutive swings into the trend', () => {
    const swings = createTimedSwings(16, (index) => (index < 8 ? 90 : 70));

    expect(createSpeedSeries(swings).trend).toEqual([
      { t: 3500, peakSpeed: 90 }, { t: 11500, peakSpeed: 70 },
    ]);
  });

  it('has no trend below 16 swings', () => {
    expect(createSpeedSeries(createTimedSwings(15)).trend).toEqual([]);
  });
});

describe('createHeartRateSeries', () => {
  it('keeps every sample of a short session', () => {
    expect(createHeartRateSeries([[0, 120], [5000, 150]])).toEqual([
      [{ t: 0, bpm: 120 }, { t: 5000, bpm: 150 }],
    ]);
  });

  it('averages a long session into 90 points', () => {
    const samples = Array.from({ length: 180 }, (_, index) => [index, index % 2 ? 160 : 140]);

    expect(createHeartRateSeries(samples)[0].map(({ bpm }) => bpm)).toEqual(Array(90).fill(150));
  });

  it('does not average across a gap', () => {
    const samples = Array.from({ length: 301 }, (_, index) => (
      index < 151 ? [index * 5000, 170] : [index * 5000 + 20 * 60000, 110]
    ));

    const rates = createHeartRateSeries(samples).map((run) => new Set(run.map(({ bpm }) => bpm)));

    expect(rates).toEqual([new Set([170]), new Set([110])]);
  });
});
