import * as v from 'valibot';
import { SHOT_TYPES, SKILL_LEVELS } from '../constants.js';
import {
  createIntegerSchema, createListSchema, createNumberSchema, epochMsSchema, idSchema, nameSchema,
  notesSchema, scoreSchema, speedSchema,
} from './fields.js';
import { matchFormatSchema } from './match.js';
import { SESSION_LIMITS } from './sessionLimits.js';

const heartRateSchema = createNumberSchema(1, 300);

export const sessionSchema = v.object({
  id: idSchema,
  profileId: idSchema,
  kind: v.picklist(['practice', 'match']),
  startedAt: epochMsSchema,
  endedAt: epochMsSchema,
  utcOffsetMinutes: createIntegerSchema(-18 * 60, 18 * 60),
  skillLevel: v.picklist(SKILL_LEVELS),
  qualityScore: v.nullable(scoreSchema),
  avgSpeed: v.nullable(speedSchema),
  consistency: v.nullable(createNumberSchema(0, 100)),
  avgHeartRate: v.nullable(heartRateSchema),
  heartRateSamples: createListSchema(
    v.tuple([epochMsSchema, heartRateSchema]),
    SESSION_LIMITS.heartRateSampleCount,
  ),
  calories: v.nullable(createNumberSchema(0, 100000)),
  healthWorkoutId: v.nullable(v.pipe(v.string(), v.maxLength(200))),
  healthState: v.picklist(['pending', 'written', 'skipped']),
  matchFormat: v.nullable(matchFormatSchema),
  matchResult: v.nullable(v.picklist(['won', 'lost', 'unfinished'])),
  drillType: v.nullable(v.picklist(SHOT_TYPES)),
  opponentName: v.nullable(nameSchema),
  notes: notesSchema,
  syncState: v.picklist(['pending', 'synced']),
});
