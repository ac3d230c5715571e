import {
  createPlayerStyle, createSwingAnalyzer, getTargetZone, SHOT_TYPES, STROKE_SIDES,
} from '@tinless/core';
import { generateRecording } from '../syntheticRecordings/index.js';

/** Drives are the majority, as in real play, because naming depends on the usual stroke. */
const DRIVE_COUNT_PER_SIDE = 140;
const OTHER_COUNT_PER_SIDE = 24;
const DRILL_SHOT_COUNT = 60;

const MAX_CONTACT_ERROR_MS = 400;
const QUALITY_DEVIATION = 0.17;
const SWING_DEVIATION_DEGREES = 20;
/** Added to the distance of a swing that the analyzer named as another type. */
const MISNAMED_PENALTY = 1;

function createShots(chance, type, strokeSide, shotCount) {
  return Array.from({ length: shotCount }, () => {
    const quality = chance.floating({ min: 0.2, max: 1 });
    return {
      type,
      strokeSide,
      quality,
      speedFactor: chance.normal({ mean: 0.8 + 0.3 * quality, dev: 0.06 }),
      backswingFactor: chance.normal({ mean: 0.95 + 0.3 * quality, dev: 0.06 }),
      followThroughFactor: chance.floating({ min: 0.15, max: 1.1 }),
    };
  });
}

function createMixedShots(chance) {
  return chance.shuffle(SHOT_TYPES.flatMap((type) => STROKE_SIDES.flatMap((strokeSide) => (
    createShots(chance, type, strokeSide, type === 'drive' ? DRIVE_COUNT_PER_SIDE : OTHER_COUNT_PER_SIDE)
  ))));
}

/** Returns each of shots that the analyzer detects, with its swing. */
function analyzeShots(chance, shots, { skillLevel, drillType }) {
  const analyzer = createSwingAnalyzer({ skillLevel, drillType, playerStyle: createPlayerStyle() });
  const { samples, contactTimesMs } = generateRecording({ seed: chance.natural(), shots });
  const swings = [...analyzer.pushSamples(samples), ...analyzer.flushSamples()];
  return swings.flatMap(({ timeMs, ...swing }) => {
    const shot = shots
      .find((_, index) => Math.abs(timeMs - contactTimesMs[index]) < MAX_CONTACT_ERROR_MS);
    return shot ? { ...shot, swing } : [];
  });
}

/**
 * Returns drawSwing(plan, { type, strokeSide, quality, followThroughOffset }). It selects the
 * nearest of the synthetic shots graded by the analyzer, because analysing a season takes minutes.
 * followThroughOffset is the mean in degrees above the minimum of the target zone.
 */
export function createSwingPool(chance) {
  const shotsByPoolKey = new Map();

  function getShots({ skillLevel, drillType, drill }) {
    const poolKey = [skillLevel, drillType, drill?.strokeSide].join();
    if (!shotsByPoolKey.has(poolKey)) {
      const shots = drillType
        ? createShots(chance, drillType, drill.strokeSide, DRILL_SHOT_COUNT)
        : createMixedShots(chance);
      shotsByPoolKey.set(poolKey, analyzeShots(chance, shots, { skillLevel, drillType }));
    }
    return shotsByPoolKey.get(poolKey);
  }

  return function drawSwing(plan, target) {
    const { min } = getTargetZone({ measurement: 'followThroughDegrees', shotType: target.type, skillLevel: plan.skillLevel });
    const degrees = min + target.followThroughOffset
      + chance.normal({ dev: SWING_DEVIATION_DEGREES });
    const quality = chance.normal({ mean: target.quality, dev: QUALITY_DEVIATION });
    const candidates = getShots(plan)
      .filter(({ type, strokeSide }) => type === target.type && strokeSide === target.strokeSide);
    const distances = candidates.map((shot) => Math.hypot(
      (shot.quality - quality) / QUALITY_DEVIATION,
      (shot.swing.followThroughDegrees - degrees) / SWING_DEVIATION_DEGREES,
    ) + (shot.swing.type === target.type ? 0 : MISNAMED_PENALTY));
    return candidates[distances.indexOf(Math.min(...distances))].swing;
  };
}
