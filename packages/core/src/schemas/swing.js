import * as v from 'valibot';
import { GRADES, SHOT_TYPES, STROKE_SIDES } from '../constants.js';
import {
  createNumberSchema, epochMsSchema, idSchema, scoreSchema, speedSchema,
} from './fields.js';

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
  // 16 points of three int8 coordinates, as base64.
  wristPath: v.pipe(v.string(), v.regex(/^[A-Za-z0-9+/]{64}$/)),
});
