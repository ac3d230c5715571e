import * as v from 'valibot';
import { SHOT_TYPES, SKILL_LEVELS, STROKE_SIDES } from '../constants.js';
import {
  createIntegerSchema, createListSchema, createNumberSchema, epochMsSchema, idSchema, nameSchema,
  notesSchema, scoreSchema, speedSchema,
} from './fields.js';
import { matchFormatSchema, playerSchema } from './match.js';
import { SESSION_LIMITS } from './sessionLimits.js';

export const MAX_PLAY_INTERVAL_COUNT = 200;

const heartRateSchema = createNumberSchema(1, 300);

function isAscending(intervals) {
  const timesMs = intervals.flat();
  return timesMs.every((timeMs, index) => index === 0 || timeMs >= timesMs[index - 1]);
}

/** `[[startMs, endMs]]` in epoch milliseconds. */
const playIntervalsSchema = v.pipe(
  createListSchema(v.tuple([epochMsSchema, epochMsSchema]), MAX_PLAY_INTERVAL_COUNT),
  v.nonEmpty(),
  v.check(isAscending, 'playIntervals must be in time order and must not overlap'),
);

/** setCount and setSize are null in an open-ended drill. */
export const drillSchema = v.object({
  strokeSide: v.nullable(v.picklist(STROKE_SIDES)),
  measurement: v.nullable(v.pipe(v.string(), v.maxLength(40))),
  setCount: v.nullable(createIntegerSchema(1, 100)),
  setSize: v.nullable(createIntegerSchema(1, 1000)),
});

export const sessionSchema = v.object({
  id: idSchema,
  profileId: idSchema,
  kind: v.picklist(['practice', 'match']),
  startedAt: epochMsSchema,
  endedAt: epochMsSchema,
  playIntervals: playIntervalsSchema,
  utcOffsetMinutes: createIntegerSchema(-18 * 60, 18 * 60),
  skillLevel: v.picklist(SKILL_LEVELS),
  gradingVersion: v.optional(createIntegerSchema(1, 1000), 1),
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
  retiredPlayer: v.nullish(playerSchema, null),
  drillType: v.nullable(v.picklist(SHOT_TYPES)),
  drill: v.nullish(drillSchema, null),
  opponentName: v.nullable(nameSchema),
  notes: notesSchema,
  syncState: v.picklist(['pending', 'synced']),
});

/** A version 1 session was played from start to end. Its other new fields take their defaults. */
export function upgradeSessionToVersion2(session) {
  return { ...session, playIntervals: [[session.startedAt, session.endedAt]] };
}
