import { chunk } from 'simple-statistics';
import { describe, expect, it } from 'vitest';
import { generateRecording } from '../../../../dev/syntheticRecordings/index.js';
import {
  createSwingAnalyzer, isOverheadSwing, SHOT_TYPES, STROKE_SIDES, VALUES_PER_SAMPLE,
} from '../../src/index.js';
import { getRamp } from '../../src/motion/signal.js';
import {
  analyzeSamples, analyzeShots, DRIVE, generateArmSamples, generateRows, learnShots, repeatShot,
  SOFT_DROP,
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

    expect(analyzeSamples(samples))
      .toMatchObject(analyzeShots(RALLY).map(({ learningData, ...swing }) => swing));
  });

  it("reads a first swing with the hand of the player's style", () => {
    const playerStyle = learnShots(repeatShot(DRIVE, 20));
    const { samples } = generateRecording({ shots: [DRIVE], wrist: 'left' });

    expect(analyzeSamples(samples, { playerStyle, drillType: 'drive' })[0].learningData.example)
      .not.toEqual(analyzeSamples(samples, { drillType: 'drive' })[0].learningData.example);
  });

  it.each([50, 200, 800])('names the same shots at %i Hz', (sampleRateHz) => {
    const playerStyle = learnShots(repeatShot({ ...DRIVE, strokeSide: 'backhand' }, 3));
    const { samples } = generateRecording({ shots: RALLY, sampleRateHz });

    expect(analyzeSamples(samples, { playerStyle })).toMatchObject(RALLY);
  });
});

describe('a soft shot', () => {
  it('counts during a rally', () => {
    expect(analyzeShots([DRIVE, SOFT_DROP])).toMatchObject([{ type: 'drive' }, { type: 'drop' }]);
  });

  it('counts alone when isSwingExpected returns true', () => {
    expect(analyzeShots([SOFT_DROP], { isSwingExpected: () => true })).toHaveLength(1);
  });

  it('does not count alone', () => {
    expect(analyzeShots([SOFT_DROP])).toEqual([]);
  });
});

describe('a stroke without forearm roll', () => {
  it.each(STROKE_SIDES)('is detected as a %s', (strokeSide) => {
    expect(analyzeShots([{ ...DRIVE, strokeSide, rollFactor: -0.5 }]))
      .toMatchObject([{ strokeSide }]);
  });

  it('is detected as an overhead forehand in a vertical plane', () => {
    const getPose = (timeMs) => ({
      heading: 0,
      elevation: 50 + 80 * getRamp(timeMs, -900, -300) - 65 * (1 + Math.tanh(timeMs / 90)),
      roll: -30,
    });

    const swings = analyzeSamples(generateArmSamples(getPose, [-1500, 500]));

    expect(swings.filter(isOverheadSwing)).toMatchObject([{ strokeSide: 'forehand' }]);
  });
});
