export function isPurchaseActive({ isGranted, expiresAt }, nowMs) {
  return isGranted && (expiresAt === null || expiresAt > nowMs);
}

/**
 * Returns the response body for a user's purchases: the active purchase with the latest expiresAt,
 * lifetime first. With none active, it describes the inactive purchase with the latest expiresAt.
 */
export function summarizeEntitlement(purchases, nowMs) {
  const activePurchases = purchases.filter((purchase) => isPurchaseActive(purchase, nowMs));
  const active = activePurchases.length > 0;
  const [latestPurchase] = (active ? activePurchases : purchases)
    .toSorted((first, second) => (second.expiresAt ?? 0) - (first.expiresAt ?? 0));
  const purchase = activePurchases.find(({ plan }) => plan === 'lifetime') ?? latestPurchase;
  return {
    active,
    plan: purchase?.plan ?? null,
    expiresAt: purchase?.expiresAt ? new Date(purchase.expiresAt).toISOString() : null,
  };
}
