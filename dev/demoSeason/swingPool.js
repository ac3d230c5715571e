import {
  createPlayerStyle, createSwingAnalyzer, SHOT_TYPES, STROKE_SIDES,
} from '@tinless/core';
import { generateRecording } from '../syntheticRecordings/index.js';

const QUALITY_STEP_COUNT = 80;
const QUALITY_DEVIATION = 0.17;

function createShot(chance, type, quality) {
  return {
    type,
    quality,
    strokeSide: type === 'serve' ? 'forehand' : chance.pickone(STROKE_SIDES),
    speedFactor: chance.normal({ mean: 1, dev: 0.05 }),
  };
}

/**
 * Grades synthetic shots of every type and quality with the real analyzer. Returns
 * drawSwing(type, meanQuality), which picks one of them: analysing a whole season takes minutes.
 */
export function createSwingPool(chance, skillLevel) {
  const analyzer = createSwingAnalyzer({ skillLevel, playerStyle: createPlayerStyle() });
  const qualitySteps = chance.shuffle([...Array(QUALITY_STEP_COUNT).keys()]);
  const shots = qualitySteps.flatMap((step) => (
    SHOT_TYPES.map((type) => createShot(chance, type, step / QUALITY_STEP_COUNT))
  ));
  const { samples, contactTimesMs } = generateRecording({ seed: chance.natural(), shots });
  const swings = [...analyzer.pushSamples(samples), ...analyzer.flushSamples()];
  const gradedShots = shots
    .map((shot, index) => ({
      ...shot, swing: swings.find(({ timeMs }) => Math.abs(timeMs - contactTimesMs[index]) < 400),
    }))
    // A drill's swings must all have its type, so misnamed shots are left out.
    .filter((shot) => shot.swing?.type === shot.type)
    .sort((first, second) => first.quality - second.quality);
  const shotsByType = Object.fromEntries(
    SHOT_TYPES.map((type) => [type, gradedShots.filter((shot) => shot.type === type)]),
  );

  return function drawSwing(type, meanQuality) {
    const candidates = shotsByType[type];
    const quality = chance.normal({ mean: meanQuality, dev: QUALITY_DEVIATION });
    const index = Math.round(Math.min(1, Math.max(0, quality)) * (candidates.length - 1));
    const { timeMs, ...swing } = candidates[index].swing;
    return swing;
  };
}
