import * as v from 'valibot';
import {
  GRADES, MATCH_FORMAT_OPTIONS, PLAYERS, SERVICE_BOXES, SHOT_TYPES, SKILL_LEVELS, STROKE_SIDES,
} from '../constants.js';
import {
  createIntegerSchema, createListSchema, createNumberSchema, epochMsSchema, idSchema, nameSchema,
  notesSchema, scoreSchema, speedSchema,
} from './fields.js';

/** Row limits of one session. 30,000 swings is one every 1.2 s for ten hours. */
export const SESSION_LIMITS = {
  swingCount: 30000,
  pointCount: 5000,
  tipCount: 20,
  heartRateSampleCount: 600,
};

const heartRateSchema = createNumberSchema(1, 300);

export const matchFormatSchema = v.object({
  bestOf: v.picklist(MATCH_FORMAT_OPTIONS.bestOf),
  pointsToWin: v.picklist(MATCH_FORMAT_OPTIONS.pointsToWin),
  restSeconds: v.picklist(MATCH_FORMAT_OPTIONS.restSeconds),
});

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

const gameSchema = v.object({
  id: idSchema,
  sessionId: v.string(),
  index: createIntegerSchema(1, 5),
  myPoints: createIntegerSchema(0, SESSION_LIMITS.pointCount),
  oppPoints: createIntegerSchema(0, SESSION_LIMITS.pointCount),
  winner: v.nullable(v.picklist(PLAYERS)),
});

const pointSchema = v.object({
  id: idSchema,
  gameId: v.string(),
  seq: createIntegerSchema(1, SESSION_LIMITS.pointCount),
  winner: v.picklist(PLAYERS),
  server: v.picklist(PLAYERS),
  box: v.picklist(SERVICE_BOXES),
  undone: v.boolean(),
  scoredAt: epochMsSchema,
});

const tipParameterSchema = v.nullable(v.union([v.pipe(v.string(), v.maxLength(80)), v.number()]));

const tipSchema = v.object({
  id: idSchema,
  sessionId: v.string(),
  shotType: v.picklist(SHOT_TYPES),
  level: v.picklist(SKILL_LEVELS),
  text: v.pipe(v.string(), v.maxLength(1000)),
  code: idSchema,
  parameters: v.pipe(v.record(idSchema, tipParameterSchema), v.maxEntries(20)),
});

function hasValidParentIds({
  session, swings, games, points, tips,
}) {
  const gameIds = games.map((game) => game.id);
  return [...swings, ...games, ...tips].every((row) => row.sessionId === session.id)
    && points.every((point) => gameIds.includes(point.gameId));
}

/** Returns the schema of a session with its children, plus one file format's formatEntries. */
export function createSessionRecordSchema(formatEntries = {}) {
  return v.pipe(
    v.object({
      ...formatEntries,
      session: sessionSchema,
      swings: createListSchema(swingSchema, SESSION_LIMITS.swingCount),
      games: createListSchema(gameSchema, 5),
      points: createListSchema(pointSchema, SESSION_LIMITS.pointCount),
      tips: createListSchema(tipSchema, SESSION_LIMITS.tipCount),
    }),
    v.check(hasValidParentIds, 'sessionId and gameId must refer to rows of the same record'),
    v.check(({ session }) => session.endedAt >= session.startedAt, 'endedAt must not precede startedAt'),
  );
}
