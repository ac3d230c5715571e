import * as v from 'valibot';
import { summarizeSwings } from '../analytics/session/swingSummary.js';
import { styleContributionSchema } from '../motion/styleSchemas.js';
import { createListSchema, epochMsSchema } from './fields.js';
import { gameSchema, pointSchema } from './match.js';
import { sessionSchema, upgradeSessionToVersion2 } from './session.js';
import { SESSION_LIMITS } from './sessionLimits.js';
import { swingSchema, upgradeSwingToVersion2 } from './swing.js';
import { tipSchema } from './tip.js';

function hasValidParentIds({
  session, swings, games, points, tips,
}) {
  const gameIds = games.map((game) => game.id);
  return [...swings, ...games, ...tips].every((row) => row.sessionId === session.id)
    && points.every((point) => gameIds.includes(point.gameId));
}

/**
 * Returns the schema of a session with its children, plus one file format's formatEntries. The
 * phone computes styleContribution and learnedAt (see stylePartSchema) when they are null.
 */
export function createSessionRecordSchema(formatEntries = {}) {
  return v.pipe(
    v.object({
      ...formatEntries,
      session: sessionSchema,
      swings: createListSchema(swingSchema, SESSION_LIMITS.swingCount),
      games: createListSchema(gameSchema, 5),
      points: createListSchema(pointSchema, SESSION_LIMITS.pointCount),
      tips: createListSchema(tipSchema, SESSION_LIMITS.tipCount),
      styleContribution: v.nullish(styleContributionSchema, null),
      learnedAt: v.nullish(epochMsSchema, null),
    }),
    v.check(hasValidParentIds, 'sessionId and gameId must refer to rows of the same record'),
    v.check(({ session }) => session.endedAt >= session.startedAt, 'endedAt must not precede startedAt'),
  );
}

/** Version 1 stored avgSpeed and consistency rounded, so they are computed again. */
export function upgradeSessionRecordToVersion2(record) {
  const { avgSpeed, consistency } = summarizeSwings(record.swings);
  return {
    ...record,
    session: { ...upgradeSessionToVersion2(record.session), avgSpeed, consistency },
    swings: record.swings.map(upgradeSwingToVersion2),
  };
}
