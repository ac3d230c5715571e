import * as v from 'valibot';
import { GRADES, SHOT_TYPES, STROKE_SIDES } from '../constants.js';
import { measureWristPath } from '../motion/wristPath.js';
import {
  createIntegerSchema, createNumberSchema, epochMsSchema, idSchema, scoreSchema, speedSchema,
} from './fields.js';

function createMeasurementSchema(minimum, maximum) {
  return v.nullish(createIntegerSchema(minimum, maximum), null);
}

export const swingSchema = v.object({
  id: idSchema,
  sessionId: v.string(),
  t: epochMsSchema,
  type: v.picklist(SHOT_TYPES),
  strokeSide: v.picklist(STROKE_SIDES),
  confidence: createNumberSchema(0, 1),
  grade: v.picklist(GRADES),
  score: scoreSchema,
  smoothnessScore: scoreSchema,
  speedScore: scoreSchema,
  followThroughScore: scoreSchema,
  peakSpeed: speedSchema,
  backswingDegrees: createMeasurementSchema(0, 180),
  downswingDegrees: createMeasurementSchema(0, 3600),
  followThroughDegrees: createMeasurementSchema(0, 180),
  faceRotationDegrees: createMeasurementSchema(-3600, 3600),
  contactElevationDegrees: createMeasurementSchema(-90, 90),
  hesitationPercent: createMeasurementSchema(0, 100),
  // The speed in km/h that peakSpeed was graded against.
  referenceSpeed: createMeasurementSchema(0, 2500),
  // 16 points of three int8 coordinates, as base64.
  wristPath: v.pipe(v.string(), v.regex(/^[A-Za-z0-9+/]{64}$/)),
});

/** Inverts version 1's speedScore, which was 100 * (peakSpeed / referenceSpeed - 0.2), clamped. */
function recoverReferenceSpeed({ type, peakSpeed, speedScore }) {
  const isInvertible = !['boast', 'drop', 'lob'].includes(type) && speedScore > 0 && speedScore < 100;
  return isInvertible ? Math.round(peakSpeed / (0.2 + speedScore / 100)) : null;
}

/** Returns a version 1 swing with its measurements, which are null unless recoverable. */
export function upgradeSwingToVersion2(swing) {
  const { backswingDegrees, followThroughDegrees } = measureWristPath(swing.wristPath);
  return {
    backswingDegrees,
    downswingDegrees: null,
    followThroughDegrees,
    faceRotationDegrees: null,
    contactElevationDegrees: null,
    hesitationPercent: null,
    referenceSpeed: recoverReferenceSpeed(swing),
    ...swing,
  };
}
