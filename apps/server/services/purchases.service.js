import { runQuery } from '../lib/database.js';

/** Inserts or updates the purchase, unless the stored row has a later fetchedAt. */
export async function savePurchase(pool, store, purchase) {
  await runQuery(pool, {
    text: `
      INSERT INTO purchases (
        store, environment, store_purchase_id, plan, is_granted, expires_at, stated_at, requested_at,
        is_final
      )
      VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
      ON CONFLICT (store, environment, store_purchase_id) DO UPDATE
      SET plan = excluded.plan, is_granted = excluded.is_granted, expires_at = excluded.expires_at,
        stated_at = excluded.stated_at, requested_at = excluded.requested_at,
        is_final = excluded.is_final
      WHERE excluded.stated_at > purchases.stated_at`,
    values: [
      store,
      purchase.environment,
      purchase.storePurchaseId,
      purchase.plan,
      purchase.isGranted,
      purchase.expiresAt === null ? null : new Date(purchase.expiresAt),
      new Date(purchase.fetchedAt),
      new Date(),
      purchase.isFinal ?? false,
    ],
  });
}

export async function linkPurchase(pool, userId, store, purchase) {
  await runQuery(pool, {
    text: `
      INSERT INTO user_purchases (user_id, purchase_id, submitted_at)
      SELECT $1, id, $5 FROM purchases
      WHERE store = $2 AND environment = $3 AND store_purchase_id = $4
      ON CONFLICT (user_id, purchase_id) DO UPDATE SET submitted_at = excluded.submitted_at`,
    values: [userId, store, purchase.environment, purchase.storePurchaseId, new Date()],
  });
}

/**
 * Sets requested_at of the purchase to now. Returns false, and changes nothing, when any instance
 * has set it within minIntervalMs.
 */
export async function claimRefresh(pool, purchaseId, minIntervalMs) {
  const rows = await runQuery(pool, {
    text: 'UPDATE purchases SET requested_at = $2 WHERE id = $1 AND requested_at <= $3 RETURNING id',
    values: [purchaseId, new Date(), new Date(Date.now() - minIntervalMs)],
  });
  return rows.length > 0;
}
