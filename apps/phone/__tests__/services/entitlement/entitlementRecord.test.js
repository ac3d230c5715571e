import {
  EMPTY_RECORD,
  applyVerification,
  findRedundantPlan,
  listRefusedPurchases,
  listSubscriptionPlans,
  resolveEntitlement,
  setServerEntitlement,
  setStorePurchases,
} from '../../../src/services/entitlement/entitlementRecord.js';

const DAY_MS = 24 * 60 * 60 * 1000;
const MONTHLY_PURCHASE = {
  plan: 'monthly', store: 'google', receipt: 'monthly-token', storeState: 'purchased',
};
const ACTIVE_MONTHLY = { active: true, plan: 'monthly', expiresAt: 30 * DAY_MS };

const unverifiedRecord = setStorePurchases(EMPTY_RECORD, [MONTHLY_PURCHASE], 0);

describe('an unverified purchase', () => {
  it('stops unlocking three days after the store last listed it', () => {
    expect(resolveEntitlement(unverifiedRecord, 3 * DAY_MS).active).toBe(false);
  });

  it('is dropped once it is unlisted and past provisionalExpiresAt', () => {
    expect(setStorePurchases(unverifiedRecord, [], 3 * DAY_MS).purchases).toEqual([]);
  });

  it('is replaced by a listed receipt of the same plan', () => {
    const renewal = { ...MONTHLY_PURCHASE, receipt: 'renewal' };

    expect(setStorePurchases(unverifiedRecord, [renewal], 0).purchases).toMatchObject([renewal]);
  });

  it('is omitted by listSubscriptionPlans once it is unlisted', () => {
    expect(listSubscriptionPlans(setStorePurchases(unverifiedRecord, [], 0))).toEqual([]);
  });
});

describe('a purchase refused as inactive', () => {
  const inactiveEntitlement = { ...ACTIVE_MONTHLY, active: false };
  const record = applyVerification(unverifiedRecord, MONTHLY_PURCHASE, inactiveEntitlement, 0);

  it('is no longer refused after the server grants its plan', () => {
    expect(listRefusedPurchases(setServerEntitlement(record, ACTIVE_MONTHLY, 0))).toEqual([]);
  });

  it('stays refused when the server grants another plan', () => {
    const result = setServerEntitlement(record, { ...ACTIVE_MONTHLY, plan: 'yearly' }, 0);

    expect(listRefusedPurchases(result)).toHaveLength(1);
  });

  it.each([
    ['suspended', [{ ...MONTHLY_PURCHASE, storeState: 'suspended' }]], ['unlisted', []],
  ])('unlocks when it is listed as paid after being %s', (description, storePurchases) => {
    const heldRecord = setStorePurchases(record, storePurchases, 0);

    const resumedRecord = setStorePurchases(heldRecord, [MONTHLY_PURCHASE], 0);

    expect(resolveEntitlement(resumedRecord, 0).active).toBe(true);
  });
});

it('refuses a lifetime receipt when the response grants only a subscription', () => {
  const purchase = { ...MONTHLY_PURCHASE, plan: 'lifetime' };
  const record = setStorePurchases(EMPTY_RECORD, [purchase], 0);

  const result = applyVerification(record, purchase, ACTIVE_MONTHLY, 0);

  expect(resolveEntitlement(result, 0).plan).toBe('monthly');
});

describe('findRedundantPlan with monthly and yearly listed', () => {
  const yearlyPurchase = { ...MONTHLY_PURCHASE, plan: 'yearly', receipt: 'yearly-token' };
  const record = setStorePurchases(EMPTY_RECORD, [MONTHLY_PURCHASE, yearlyPurchase], 0);

  it('returns null while yearly is provisional', () => {
    expect(findRedundantPlan(record, 0)).toBeNull();
  });

  it('returns monthly once yearly is verified', () => {
    const result = setServerEntitlement(record, { ...ACTIVE_MONTHLY, plan: 'yearly' }, 0);

    expect(findRedundantPlan(result, 0)).toBe('monthly');
  });
});
