import * as v from 'valibot';
import { SHOT_TYPES, STROKE_SIDES } from '../constants.js';
import { COACHED_MEASUREMENTS } from '../motion/measurements.js';
import {
  createIntegerSchema, epochMsSchema, idSchema, speedSchema,
} from './fields.js';

/**
 * sourceSessionId is the session whose tip prompted the focus. isOverhead and baseline are options
 * of getTargetZone, fixed at startedAt. endedAt is kept so that a restore cannot restart the focus.
 */
export const focusSchema = v.object({
  shotType: v.picklist(SHOT_TYPES),
  strokeSide: v.picklist(STROKE_SIDES),
  measurement: v.picklist(COACHED_MEASUREMENTS),
  startedAt: epochMsSchema,
  endedAt: v.nullable(epochMsSchema),
  sourceSessionId: v.nullable(idSchema),
  isOverhead: v.optional(v.boolean(), false),
  baseline: v.nullable(v.object({
    n: createIntegerSchema(0, Number.MAX_SAFE_INTEGER), meanSpeed: speedSchema,
  })),
});
