import { runQuery } from '../lib/database.js';
import { logError, logInfo } from '../lib/logger.js';

const RETENTION_DAY_COUNT = 30;
const PRUNE_INTERVAL_MS = 24 * 60 * 60 * 1000;

/** Keeps each DELETE within the pool's statement_timeout. */
const BATCH_ROW_COUNT = 5000;

/**
 * Deletes the users without a purchase that are RETENTION_DAY_COUNT days old, and returns their
 * count. A phone whose user was deleted receives HTTP 401 and registers again.
 */
export async function pruneUsers(pool) {
  let deletedCount = 0;
  let deletedRows;
  do {
    deletedRows = await runQuery(pool, {
      text: `
        DELETE FROM anonymous_users WHERE id = ANY (ARRAY(
          SELECT id FROM anonymous_users
          WHERE created_on <= current_date - $1::integer
            AND NOT EXISTS (SELECT FROM user_purchases WHERE user_id = anonymous_users.id)
          LIMIT $2
        )) RETURNING id`,
      values: [RETENTION_DAY_COUNT, BATCH_ROW_COUNT],
    });
    deletedCount += deletedRows.length;
  } while (deletedRows.length === BATCH_ROW_COUNT);
  return deletedCount;
}

/** Runs pruneUsers now and every PRUNE_INTERVAL_MS, until the process exits. */
export function scheduleUserPruning(pool) {
  const runPruning = () => pruneUsers(pool).then(
    (deletedCount) => logInfo(`Pruned ${deletedCount} users without a purchase`),
    (error) => logError('Pruning users failed', error),
  );
  runPruning();
  setInterval(runPruning, PRUNE_INTERVAL_MS).unref();
}
