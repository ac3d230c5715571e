import * as v from 'valibot';
import { MATCH_FORMAT_OPTIONS, PLAYERS, SERVICE_BOXES } from '../constants.js';
import { createIntegerSchema, epochMsSchema, idSchema } from './fields.js';
import { SESSION_LIMITS } from './sessionLimits.js';

export const playerSchema = v.picklist(PLAYERS);
export const serviceBoxSchema = v.picklist(SERVICE_BOXES);
export const gameIndexSchema = createIntegerSchema(1, 5);

export const matchFormatSchema = v.object({
  bestOf: v.picklist(MATCH_FORMAT_OPTIONS.bestOf),
  pointsToWin: v.picklist(MATCH_FORMAT_OPTIONS.pointsToWin),
  restSeconds: v.picklist(MATCH_FORMAT_OPTIONS.restSeconds),
});

export const gameScoreSchema = v.object({
  myPoints: createIntegerSchema(0, SESSION_LIMITS.pointCount),
  oppPoints: createIntegerSchema(0, SESSION_LIMITS.pointCount),
});

export const gameSchema = v.object({
  id: idSchema,
  sessionId: v.string(),
  index: gameIndexSchema,
  ...gameScoreSchema.entries,
  winner: v.nullable(playerSchema),
});

/** server and box are the service from before the entry. */
const POINT_FIELDS = {
  id: idSchema,
  gameId: v.string(),
  seq: createIntegerSchema(1, SESSION_LIMITS.pointCount),
  server: playerSchema,
  box: serviceBoxSchema,
  undone: v.boolean(),
  scoredAt: epochMsSchema,
};

/** An entry of the point log. A version 1 point has no kind or change, and is a rally. */
export const pointSchema = v.variant('kind', [
  v.object({
    ...POINT_FIELDS,
    kind: v.optional(v.literal('rally'), 'rally'),
    winner: playerSchema,
    change: v.optional(v.null(), null),
  }),
  v.object({
    ...POINT_FIELDS,
    kind: v.literal('setScore'),
    winner: v.null(),
    change: v.object({ ...gameScoreSchema.entries, server: playerSchema }),
  }),
  v.object({
    ...POINT_FIELDS,
    kind: v.literal('format'),
    winner: v.null(),
    change: v.object({ previousFormat: matchFormatSchema, format: matchFormatSchema }),
  }),
]);
