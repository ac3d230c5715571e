import * as v from 'valibot';
import { SHOT_TYPES } from '../constants.js';
import { isConfidentSwing } from '../grades.js';
import { baselinesSchema } from '../schemas/transfer.js';

export const learningDataSchema = v.object({
  isFullGroundStroke: v.boolean(),
  backswingDegrees: v.number(),
  faceRotationDegrees: v.number(),
});

export const playerStyleSchema = v.object({ baselines: baselinesSchema });

export function createPlayerStyle(baselines = []) {
  return { baselines };
}

function updateBaseline(baseline, swings) {
  const n = baseline.n + swings.length;
  const getMean = (mean, field) => (
    swings.reduce((sum, swing) => sum + swing[field], mean * baseline.n) / n
  );
  return {
    shotType: baseline.shotType,
    meanSpeed: getMean(baseline.meanSpeed, 'peakSpeed'),
    meanScore: getMean(baseline.meanScore, 'score'),
    n,
  };
}

/** Returns playerStyle after learning from the swings of one saved session. */
export function updatePlayerStyle(playerStyle, { swings }) {
  const confidentSwings = swings.filter(isConfidentSwing);
  const baselines = SHOT_TYPES.map((shotType) => updateBaseline(
    playerStyle.baselines.find((baseline) => baseline.shotType === shotType) ?? {
      shotType, meanSpeed: 0, meanScore: 0, n: 0,
    },
    confidentSwings.filter((swing) => swing.type === shotType),
  ));
  return { baselines: baselines.filter((baseline) => baseline.n > 0) };
}
