import * as v from 'valibot';
import { SHOT_TYPES, STROKE_SIDES } from '../constants.js';
import {
  createIntegerSchema, createListSchema, createNumberSchema, speedSchema,
} from '../schemas/fields.js';
import { encodeInt8Base64 } from './int8Base64.js';
import { MAX_EXAMPLE_COUNT } from './personalClassifier.js';
import { SIGNATURE_LENGTH } from './signature.js';

const shotTypeSchema = v.picklist(SHOT_TYPES);
const countSchema = createIntegerSchema(0, Number.MAX_SAFE_INTEGER);
const positiveCountSchema = createIntegerSchema(1, Number.MAX_SAFE_INTEGER);
const finiteSchema = v.pipe(v.number(), v.finite());
const signatureSchema = v.pipe(
  v.string(),
  v.length(encodeInt8Base64(Array(SIGNATURE_LENGTH).fill(0)).length),
  v.base64(),
);

/** Swing fields that only createStyleContribution reads. example is null outside drills. */
export const learningDataSchema = v.object({
  example: v.nullable(v.object({
    signature: signatureSchema,
    ruleType: shotTypeSchema,
    // Absent in version 1 journals.
    isNamedUnaided: v.optional(v.boolean()),
  })),
  wristEvidence: v.optional(finiteSchema, 0),
});

const baselineSchema = v.object({
  shotType: shotTypeSchema,
  n: positiveCountSchema,
  meanSpeed: speedSchema,
  // meanScore covers only the scoreCount swings that were graded by gradingVersion.
  meanScore: createNumberSchema(0, 100),
  scoreCount: positiveCountSchema,
  gradingVersion: positiveCountSchema,
});

const usualStrokeSchema = v.object({
  swingCount: countSchema,
  peakSpeed: speedSchema,
  backswingDegrees: finiteSchema,
  faceRotationDegrees: finiteSchema,
  contactElevationDegrees: finiteSchema,
});

const drillSchema = v.object({
  shotType: shotTypeSchema,
  strokeSide: v.picklist(STROKE_SIDES),
  signatures: createListSchema(signatureSchema, MAX_EXAMPLE_COUNT),
  // The remaining fields describe the latest drill. ruleType is the rules' most frequent result.
  ruleType: v.nullable(shotTypeSchema),
  swingCount: countSchema,
  unaidedCount: v.nullable(countSchema),
});

export const playerStyleSchema = v.object({
  baselines: createListSchema(baselineSchema, SHOT_TYPES.length),
  usualStrokes: v.object({ forehand: usualStrokeSchema, backhand: usualStrokeSchema }),
  drills: createListSchema(drillSchema, SHOT_TYPES.length * STROKE_SIDES.length),
  wristVote: finiteSchema,
});

/** A contribution is the style that follows from a single session. */
export const styleContributionSchema = playerStyleSchema;
