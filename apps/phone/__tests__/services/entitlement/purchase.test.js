import { focusManager } from '@tanstack/react-query';
import {
  DAY_MS, createEntitlementScenario, createResponse, neverSettle,
} from '../../support/entitlementScenario.js';

let scenario;
let app;

async function purchaseWithStatus(status) {
  scenario.server.setFault(() => createResponse(status), ['POST']);
  await app.purchasePlan('yearly');
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(async () => {
  jest.useFakeTimers({ now: Date.UTC(2027, 0, 8) });
  scenario = createEntitlementScenario();
  app = await scenario.launchApp();
});

afterEach(() => {
  scenario.stopApp();
  jest.useRealTimers();
});

describe('a purchase', () => {
  it('unlocks for three days before the server responds', async () => {
    scenario.server.setFault(neverSettle);

    await app.purchasePlan('yearly');

    expect(app.getEntitlement()).toEqual({
      active: true, plan: 'yearly', expiresAt: Date.now() + 3 * DAY_MS, isProvisional: true,
    });
  });

  it('takes its expiry from the server once verified', async () => {
    await app.purchasePlan('yearly');
    await jest.advanceTimersByTimeAsync(0);

    expect(app.getEntitlement())
      .toMatchObject({ expiresAt: Date.now() + 365 * DAY_MS, isProvisional: false });
  });

  it('submits only the store and the receipt', async () => {
    await app.purchasePlan('yearly');
    await jest.advanceTimersByTimeAsync(0);

    expect(scenario.listSubmittedBodies()).toEqual([{ store: 'google', receipt: expect.any(String) }]);
  });

  it.each(['pending', 'cancelled', 'failed'])('unlocks nothing when it is %s', async (outcome) => {
    scenario.billing.setPurchaseOutcome(outcome);

    expect(await app.purchasePlan('yearly')).toBe(outcome);
    expect(app.statuses).toEqual(['inactive']);
  });

  it('is not overwritten by a fetch that started before it', async () => {
    let resolveStaleList;
    jest.spyOn(scenario.billing, 'getOwnedPurchases')
      .mockReturnValueOnce(new Promise((resolve) => { resolveStaleList = resolve; }));
    app = await scenario.launchApp();
    scenario.billing.grantPlan('yearly');
    await jest.advanceTimersByTimeAsync(0);

    resolveStaleList([]);
    await jest.advanceTimersByTimeAsync(0);

    expect(app.statuses).toEqual(['active']);
  });

  it('is not made when the store turns out to list a plan', async () => {
    await scenario.billing.purchase('monthly');

    expect(await app.purchasePlan('lifetime')).toBe('blocked');
    expect(app.getEntitlement()).toMatchObject({ active: true, plan: 'monthly' });
  });

  it('is not repeated for the active plan', async () => {
    await app.purchasePlan('yearly');

    expect(await app.purchasePlan('yearly')).toBe('blocked');
  });

  it('made on another device unlocks on return to the foreground', async () => {
    await scenario.billing.purchase('yearly');

    focusManager.setFocused(false);
    focusManager.setFocused(true);
    await jest.advanceTimersByTimeAsync(0);

    expect(app.statuses).toEqual(['inactive', 'active']);
  });

  it('is verified even when the keychain and the cache fail', async () => {
    const failAccess = () => Promise.reject(new Error('Storage is unavailable'));
    Object.assign(scenario.tokenStore, { getCredentials: failAccess, setCredentials: failAccess });
    Object.assign(scenario.keyValueStore, { getItem: failAccess, setItem: failAccess });

    app = await scenario.launchAndPurchase('yearly');

    expect(app.getEntitlement()).toMatchObject({ active: true, isProvisional: false });
  });
});

describe('an unverified purchase', () => {
  it.each([429, 500, 503])('stays active after status %i and inactive responses', async (status) => {
    await purchaseWithStatus(status);
    scenario.billing.setStoreAvailable(false);

    await jest.advanceTimersByTimeAsync(DAY_MS);

    expect(app.statuses).toEqual(['inactive', 'active']);
  });

  it('is sent again after 1, 2 and 4 s', async () => {
    await purchaseWithStatus(503);

    await jest.advanceTimersByTimeAsync(7000);

    expect(scenario.listSubmittedBodies()).toHaveLength(4);
  });

  it('is sent again from the cache after a restart', async () => {
    await purchaseWithStatus(503);
    scenario.server.setFault(null);
    scenario.billing.setStoreAvailable(false);

    app = await scenario.launchApp();

    expect(app.getEntitlement()).toMatchObject({ active: true, isProvisional: false });
  });

  it('stays unlocked past three days while the store lists it', async () => {
    await purchaseWithStatus(503);

    await jest.advanceTimersByTimeAsync(4 * DAY_MS);

    expect(app.statuses).toEqual(['inactive', 'active']);
  });

  it('locks after three days once the store stops listing it', async () => {
    await purchaseWithStatus(503);
    scenario.billing.clearDevicePurchases();

    await jest.advanceTimersByTimeAsync(4 * DAY_MS);

    expect(app.getEntitlement().active).toBe(false);
  });
});

describe('a receipt rejected with HTTP 422', () => {
  beforeEach(() => purchaseWithStatus(422));

  it('ends provisional Pro and becomes the blocking purchase', () => {
    expect(app.getData()).toMatchObject({
      entitlement: { active: false }, blockingPurchase: { plan: 'yearly', reason: 'invalid' },
    });
  });

  it('is logged', () => {
    expect(scenario.logError).toHaveBeenCalledWith('entitlement.submitPurchase', expect.any(Error));
  });

  it('is resubmitted once a day', async () => {
    await jest.advanceTimersByTimeAsync(3 * DAY_MS);

    expect(scenario.listSubmittedBodies()).toHaveLength(4);
  });

  it('is resubmitted at launch', async () => {
    await scenario.launchApp();

    expect(scenario.listSubmittedBodies()).toHaveLength(2);
  });

  it('is not resubmitted once the store stops listing it', async () => {
    scenario.billing.clearDevicePurchases();

    await scenario.launchApp();

    expect(scenario.listSubmittedBodies()).toHaveLength(1);
  });

  it('does not renew provisional Pro when its resubmission fails', async () => {
    scenario.server.setFault(() => createResponse(503), ['POST']);

    const { statuses } = await scenario.launchApp();
    await jest.advanceTimersByTimeAsync(2 * DAY_MS);

    expect(statuses).toEqual(['inactive']);
  });

  it('does not renew provisional Pro when the store lists it again', async () => {
    scenario.billing.clearDevicePurchases();
    app = await scenario.launchApp();

    await app.restorePurchases();

    expect(app.statuses).toEqual(['inactive']);
  });

  it('makes Restore report it as invalid', async () => {
    expect(await app.restorePurchases()).toBe('invalid');
  });

  it('is checked again on Restore', async () => {
    scenario.server.setFault(null);

    expect(await app.restorePurchases()).toBe('restored');
  });

  it('does not unlock while Restore checks it', async () => {
    await app.restorePurchases();

    expect(app.statuses).toEqual(['inactive', 'active', 'inactive']);
  });

  it('makes Restore fail while the server cannot check it', async () => {
    scenario.server.setFault(() => createResponse(503));

    expect(await app.restorePurchases()).toBe('restoreFailed');
  });
});

describe.each([['pending', 'pendingPayment'], ['askToBuy', 'deferred']])('a purchase with outcome %s', (outcome, reason) => {
  beforeEach(async () => {
    scenario.billing.setPurchaseOutcome(outcome);
    await app.purchasePlan('yearly');
    scenario.billing.setPurchaseOutcome('purchased');
  });

  it('blocks another plan after a restart', async () => {
    app = await scenario.launchApp();

    expect(await app.purchasePlan('lifetime')).toBe('blocked');
  });

  it('is reported by Restore', async () => {
    expect(await app.restorePurchases()).toBe(reason);
  });

  it('unlocks and stops blocking once it is approved', async () => {
    scenario.billing.approvePendingPurchase();
    await jest.advanceTimersByTimeAsync(0);

    expect(app.getData()).toMatchObject({ entitlement: { active: true }, blockingPurchase: null });
  });
});

describe('an Ask to Buy request', () => {
  beforeEach(async () => {
    scenario.billing.setPurchaseOutcome('askToBuy');
    await app.purchasePlan('yearly');
  });

  it('can be repeated for the same plan', async () => {
    expect(await app.purchasePlan('yearly')).toBe('pending');
  });

  it('stops blocking after 24 hours', async () => {
    await jest.advanceTimersByTimeAsync(DAY_MS);

    expect(app.getData().blockingPurchase).toBeNull();
  });

  it('stops blocking when the clock is set back by over 24 hours', async () => {
    jest.setSystemTime(Date.now() - 2 * DAY_MS);

    expect((await scenario.launchApp()).getData().blockingPurchase).toBeNull();
  });
});

it("rejects Restore after 30 s when the store's restore never resolves", async () => {
  scenario.billing.restore = neverSettle;
  const assertion = expect(app.restorePurchases()).rejects.toThrow('timed out');

  await jest.advanceTimersByTimeAsync(30000);

  await assertion;
});
