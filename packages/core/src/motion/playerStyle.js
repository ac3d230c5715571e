import * as v from 'valibot';
import { SHOT_TYPES } from '../constants.js';
import { isConfidentSwing } from '../grades.js';
import {
  createIntegerSchema, createListSchema, createNumberSchema, speedSchema,
} from '../schemas/fields.js';
import { baselinesSchema } from '../schemas/transfer.js';
import { EMPTY_DRIVE_MEAN, updateDriveMean } from './driveReference.js';
import { addExamples, MAX_EXAMPLE_COUNT } from './personalClassifier.js';
import { SIGNATURE_TEXT_LENGTH } from './signature.js';

const degreesSchema = createNumberSchema(-3600, 3600);
const signatureSchema = v.pipe(v.string(), v.length(SIGNATURE_TEXT_LENGTH), v.regex(/^[a-z\d+/]+$/i));

/** What a swing carries for updatePlayerStyle. Only a drill's swings have a signature. */
export const learningDataSchema = v.object({
  signature: v.nullable(signatureSchema),
  backswingDegrees: degreesSchema,
  contactElevationDegrees: degreesSchema,
  faceRotationDegrees: degreesSchema,
});

const sideStyleSchema = v.object({
  driveMean: v.object({
    swingCount: createIntegerSchema(0, Number.MAX_SAFE_INTEGER),
    peakSpeed: speedSchema,
    backswingDegrees: degreesSchema,
    faceRotationDegrees: degreesSchema,
  }),
  examples: v.record(v.picklist(SHOT_TYPES), createListSchema(signatureSchema, MAX_EXAMPLE_COUNT)),
});

export const playerStyleSchema = v.object({
  baselines: baselinesSchema,
  forehand: sideStyleSchema,
  backhand: sideStyleSchema,
});

export function createPlayerStyle(baselines = []) {
  const sideStyle = { driveMean: EMPTY_DRIVE_MEAN, examples: {} };
  return { baselines, forehand: sideStyle, backhand: sideStyle };
}

export function createLearningData(features, signature) {
  return {
    signature,
    backswingDegrees: Math.floor(features.backswingDegrees),
    contactElevationDegrees: Math.floor(features.contactElevationDegrees),
    faceRotationDegrees: Math.floor(features.faceRotationDegrees),
  };
}

function updateBaselines(baselines, swings) {
  return SHOT_TYPES.flatMap((shotType) => {
    const baseline = baselines.find((candidate) => candidate.shotType === shotType)
      ?? { meanSpeed: 0, meanScore: 0, n: 0 };
    const shots = swings.filter((swing) => swing.type === shotType && isConfidentSwing(swing));
    const n = baseline.n + shots.length;
    if (n === 0) return [];
    const updateMean = (mean, field) => (
      mean + shots.reduce((sum, swing) => sum + swing[field] - mean, 0) / n
    );
    return [{
      shotType,
      meanSpeed: updateMean(baseline.meanSpeed, 'peakSpeed'),
      meanScore: updateMean(baseline.meanScore, 'score'),
      n,
    }];
  });
}

function updateSideStyle({ driveMean, examples }, swings, drillType) {
  // A drill of lobs or kills would drag the player's usual drive towards that shot.
  const strokes = (drillType ?? 'drive') === 'drive'
    ? swings.map(({ peakSpeed, learningData }) => ({ peakSpeed, ...learningData }))
    : [];
  const signatures = swings.flatMap((swing) => swing.learningData.signature ?? []);
  return {
    driveMean: strokes.reduce(updateDriveMean, driveMean),
    examples: drillType
      ? { ...examples, [drillType]: addExamples(examples[drillType] ?? [], signatures) }
      : examples,
  };
}

/** Returns playerStyle after learning from the swings of one saved session. */
export function updatePlayerStyle(playerStyle, { swings, drillType }) {
  const updateSide = (strokeSide) => updateSideStyle(
    playerStyle[strokeSide],
    swings.filter((swing) => swing.strokeSide === strokeSide),
    drillType,
  );
  return {
    baselines: updateBaselines(playerStyle.baselines, swings),
    forehand: updateSide('forehand'),
    backhand: updateSide('backhand'),
  };
}
