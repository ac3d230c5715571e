import { chunk } from 'simple-statistics';
import { describe, expect, it } from 'vitest';
import { generateRecording } from '../../../../dev/syntheticRecordings/index.js';
import { createSwingAnalyzer, SHOT_TYPES, VALUES_PER_SAMPLE } from '../../src/index.js';
import {
  analyzeSamples, analyzeShots, DRIVE, generateRows, repeatShot, SOFT_DROP,
} from './support.js';

const RALLY = SHOT_TYPES.map((type, index) => (
  { type, strokeSide: index % 2 === 0 ? 'forehand' : 'backhand' }
));

describe('streaming', () => {
  it.each([1, 10, 333])('finds the same swings in batches of %i samples', (sampleCount) => {
    const { samples } = generateRecording({ shots: [...RALLY, ...RALLY, ...RALLY] });
    const analyzer = createSwingAnalyzer();

    const swings = chunk(samples, sampleCount * VALUES_PER_SAMPLE).flatMap(analyzer.pushSamples);

    expect(swings).toEqual(analyzeSamples(samples));
  });

  it('reads a typed array', () => {
    const { samples } = generateRecording({ shots: RALLY });

    expect(analyzeSamples(Float64Array.from(samples))).toEqual(analyzeSamples(samples));
  });

  it('returns a swing within 450 ms of contact', () => {
    const { rows, contactTimesMs } = generateRows([DRIVE]);
    const samples = rows.filter(([timeMs]) => timeMs <= contactTimesMs[0] + 450).flat();

    expect(createSwingAnalyzer().pushSamples(samples)).toHaveLength(1);
  });

  it('keeps a swing at the very end of a stream', () => {
    const { rows, contactTimesMs } = generateRows([DRIVE]);
    const samples = rows.filter(([timeMs]) => timeMs <= contactTimesMs[0]).flat();

    expect(analyzeSamples(samples)).toHaveLength(1);
  });

  it('times a swing within 30 ms of contact', () => {
    const { samples, contactTimesMs } = generateRecording({ shots: [DRIVE] });

    const [swing] = analyzeSamples(samples);

    expect(Math.abs(swing.timeMs - contactTimesMs[0])).toBeLessThan(30);
  });
});

describe('devices', () => {
  it('gives a left-hander the same swings', () => {
    const { samples } = generateRecording({ shots: RALLY, wrist: 'left' });

    expect(analyzeSamples(samples)).toEqual(analyzeShots(RALLY));
  });

  it.each([50, 200, 800])('names the same shots at %i Hz', (sampleRateHz) => {
    const { samples } = generateRecording({ shots: RALLY, sampleRateHz });

    expect(analyzeSamples(samples)).toMatchObject(RALLY);
  });
});

describe('a soft shot', () => {
  it('counts during a rally', () => {
    expect(analyzeShots([DRIVE, SOFT_DROP])).toMatchObject([{ type: 'drive' }, { type: 'drop' }]);
  });

  it('does not count once the rally is over', () => {
    expect(analyzeShots([DRIVE, { ...SOFT_DROP, pauseMs: 10000 }])).toHaveLength(1);
  });

  it('counts throughout a drill', () => {
    expect(analyzeShots(repeatShot(SOFT_DROP, 6), { drillType: 'drop' })).toHaveLength(6);
  });
});
