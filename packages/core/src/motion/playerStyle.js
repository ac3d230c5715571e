import { modeFast } from 'simple-statistics';
import * as v from 'valibot';
import { SHOT_TYPES } from '../constants.js';
import { isConfidentSwing } from '../grades.js';
import {
  createIntegerSchema, createListSchema, createNumberSchema, speedSchema,
} from '../schemas/fields.js';
import { baselinesSchema } from '../schemas/transfer.js';
import { EMPTY_DRIVE_MEAN, includesUsualDrives, updateDriveMean } from './driveReference.js';
import { decodeInt8Base64, encodeInt8Base64 } from './int8Base64.js';
import { addExamples, MAX_EXAMPLE_COUNT, MIN_EXAMPLE_COUNT } from './personalClassifier.js';
import { SIGNATURE_LENGTH } from './signature.js';

const shotTypeSchema = v.picklist(SHOT_TYPES);
const degreesSchema = createNumberSchema(-3600, 3600);
const signatureSchema = v.pipe(
  v.string(),
  v.length(encodeInt8Base64(Array(SIGNATURE_LENGTH).fill(0)).length),
  v.base64(),
);

/** What a swing carries for updatePlayerStyle. Only a drill's swings have an example. */
export const learningDataSchema = v.object({
  example: v.nullable(v.object({ signature: signatureSchema, ruleType: shotTypeSchema })),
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
  examples: v.record(shotTypeSchema, createListSchema(signatureSchema, MAX_EXAMPLE_COUNT)),
  /** For each drilled type, the type that the rules gave most swings of its latest drill. */
  ruleTypes: v.record(shotTypeSchema, shotTypeSchema),
});

export const playerStyleSchema = v.object({
  baselines: baselinesSchema,
  forehand: sideStyleSchema,
  backhand: sideStyleSchema,
});

export function createPlayerStyle(baselines = []) {
  const sideStyle = { driveMean: EMPTY_DRIVE_MEAN, examples: {}, ruleTypes: {} };
  return { baselines, forehand: sideStyle, backhand: sideStyle };
}

export function createLearningData(features, example) {
  return {
    example: example && { ...example, signature: encodeInt8Base64(example.signature) },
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

/** Returns the examples and ruleTypes of a side after a drill of drillType. */
function learnDrill({ examples, ruleTypes }, swings, drillType) {
  const drillExamples = swings.flatMap((swing) => swing.learningData.example ?? []);
  const signatures = addExamples(
    (examples[drillType] ?? []).map(decodeInt8Base64),
    drillExamples.map((example) => decodeInt8Base64(example.signature)),
  );
  const isTooShort = drillExamples.length < MIN_EXAMPLE_COUNT;
  return {
    examples: { ...examples, [drillType]: signatures.map(encodeInt8Base64) },
    ruleTypes: isTooShort
      ? ruleTypes
      : { ...ruleTypes, [drillType]: modeFast(drillExamples.map((example) => example.ruleType)) },
  };
}

function updateSideStyle(sideStyle, swings, drillType) {
  const strokes = includesUsualDrives(drillType)
    ? swings.map(({ peakSpeed, learningData }) => ({ peakSpeed, ...learningData }))
    : [];
  return {
    ...sideStyle,
    ...(drillType && learnDrill(sideStyle, swings, drillType)),
    driveMean: strokes.reduce(updateDriveMean, sideStyle.driveMean),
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
