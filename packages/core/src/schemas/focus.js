import * as v from 'valibot';
import { SHOT_TYPES, STROKE_SIDES } from '../constants.js';
import { COACHED_MEASUREMENTS } from '../motion/measurements.js';
import {
  createIntegerSchema, epochMsSchema, idSchema, speedSchema,
} from './fields.js';

/**
 * sourceSessionId is the session whose tip prompted the focus. baseline is that of shotType at
 * startedAt, so that a speed target stays fixed. An ended focus is kept, to win over a backup.
 */
export const focusSchema = v.object({
  shotType: v.picklist(SHOT_TYPES),
  strokeSide: v.picklist(STROKE_SIDES),
  measurement: v.picklist(COACHED_MEASUREMENTS),
  startedAt: epochMsSchema,
  endedAt: v.nullable(epochMsSchema),
  sourceSessionId: v.nullable(idSchema),
  baseline: v.nullable(v.object({
    n: createIntegerSchema(0, Number.MAX_SAFE_INTEGER), meanSpeed: speedSchema,
  })),
});
