import * as v from 'valibot';
import { MATCH_FORMAT_OPTIONS, PLAYERS, SERVICE_BOXES } from '../constants.js';
import { createIntegerSchema, epochMsSchema, idSchema } from './fields.js';
import { SESSION_LIMITS } from './sessionLimits.js';

export const matchFormatSchema = v.object({
  bestOf: v.picklist(MATCH_FORMAT_OPTIONS.bestOf),
  pointsToWin: v.picklist(MATCH_FORMAT_OPTIONS.pointsToWin),
  restSeconds: v.picklist(MATCH_FORMAT_OPTIONS.restSeconds),
});

export const gameSchema = v.object({
  id: idSchema,
  sessionId: v.string(),
  index: createIntegerSchema(1, 5),
  myPoints: createIntegerSchema(0, SESSION_LIMITS.pointCount),
  oppPoints: createIntegerSchema(0, SESSION_LIMITS.pointCount),
  winner: v.nullable(v.picklist(PLAYERS)),
});

export const pointSchema = v.object({
  id: idSchema,
  gameId: v.string(),
  seq: createIntegerSchema(1, SESSION_LIMITS.pointCount),
  winner: v.picklist(PLAYERS),
  server: v.picklist(PLAYERS),
  box: v.picklist(SERVICE_BOXES),
  undone: v.boolean(),
  scoredAt: epochMsSchema,
});
