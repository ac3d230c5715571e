import { hash, randomBytes, randomUUID } from 'node:crypto';
import { runQuery } from '../lib/database.js';

/** 256 random bits cannot be guessed, so a fast unsalted hash protects the stored token. */
const TOKEN_BYTE_COUNT = 32;

/**
 * A sandbox purchase is free and the tester's token outlives the test build, so it is granted for
 * this long after its receipt was last submitted. Only a test build can submit it again.
 */
const SANDBOX_GRANT_DURATION_MS = 24 * 60 * 60 * 1000;

function hashToken(token) {
  return hash('sha256', token, 'buffer');
}

/** Caps expiresAt of a sandbox purchase, so that the phone's cached entitlement expires too. */
function applySandboxLimit(purchase) {
  if (purchase.environment !== 'sandbox') return purchase;
  const grantEndsAt = purchase.submittedAt + SANDBOX_GRANT_DURATION_MS;
  return { ...purchase, expiresAt: Math.min(purchase.expiresAt ?? Infinity, grantEndsAt) };
}

export async function createAnonymousUser(pool) {
  const anonymousUserId = randomUUID();
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  await runQuery(pool, {
    text: 'INSERT INTO anonymous_users (id, token_hash) VALUES ($1, $2)',
    values: [anonymousUserId, hashToken(token)],
  });
  return { anonymousUserId, token };
}

/** Returns `{ id, purchases }` for the holder of `token`, or null, in one round trip. */
export async function findUserByToken(pool, token) {
  const rows = await runQuery(pool, {
    name: 'findUserByToken',
    text: `
      SELECT anonymous_users.id AS "userId", purchases.id, store, environment, plan,
        store_purchase_id AS "storePurchaseId",
        is_granted AS "isGranted",
        is_final AS "isFinal",
        round(date_part('epoch', submitted_at) * 1000) AS "submittedAt",
        round(date_part('epoch', expires_at) * 1000) AS "expiresAt",
        round(date_part('epoch', stated_at) * 1000) AS "fetchedAt",
        round(date_part('epoch', requested_at) * 1000) AS "requestedAt"
      FROM anonymous_users
      LEFT JOIN user_purchases ON user_id = anonymous_users.id
      LEFT JOIN purchases ON purchases.id = purchase_id
        AND (environment = 'production' OR submitted_at > $2)
      WHERE token_hash = $1`,
    values: [hashToken(token), new Date(Date.now() - SANDBOX_GRANT_DURATION_MS)],
  });
  if (rows.length === 0) return null;
  const purchases = rows.filter(({ id }) => id !== null).map(applySandboxLimit);
  return { id: rows[0].userId, purchases };
}
