import * as v from 'valibot';
import { createListSchema } from './fields.js';
import { gameSchema, pointSchema } from './match.js';
import { sessionSchema } from './session.js';
import { SESSION_LIMITS } from './sessionLimits.js';
import { swingSchema } from './swing.js';
import { tipSchema } from './tip.js';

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
