import { DAY_MS, createEntitlementScenario, createResponse } from '../../support/entitlementScenario.js';

let scenario;
let app;

async function purchaseWithStatus(status) {
  scenario.server.setFault(() => createResponse(status), ['POST']);
  await app.purchasePlan('yearly');
  await jest.advanceTimersByTimeAsync(0);
}

function getSubmittedBodies() {
  return scenario.fetch.mock.calls.flatMap(([, { body }]) => (body ? JSON.parse(body) : []));
}

beforeEach(async () => {
  jest.useFakeTimers({ now: Date.UTC(2027, 0, 8) });
  scenario = createEntitlementScenario();
  app = await scenario.launchApp();
});

afterEach(() => jest.useRealTimers());

describe('a purchase', () => {
  it('unlocks for three days before the server answers', async () => {
    scenario.server.setFault(() => new Promise(() => {}));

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

  it('tells the server only the store and the receipt', async () => {
    await app.purchasePlan('yearly');
    await jest.advanceTimersByTimeAsync(0);

    expect(getSubmittedBodies()).toEqual([{ store: 'apple', receipt: expect.any(String) }]);
  });

  it.each(['pending', 'cancelled', 'failed'])('unlocks nothing when it is %s', async (outcome) => {
    scenario.billing.setPurchaseOutcome(outcome);

    expect(await app.purchasePlan('yearly')).toBe(outcome);
    expect(app.statuses).toEqual(['inactive']);
  });

  it('is verified even when the keychain and the cache fail', async () => {
    const failAccess = () => Promise.reject(new Error('Storage is unavailable'));
    Object.assign(scenario.tokenStore, { getCredentials: failAccess, setCredentials: failAccess });
    Object.assign(scenario.keyValueStore, { getItem: failAccess, setItem: failAccess });

    app = await scenario.launchAndPurchase('yearly');

    expect(app.getEntitlement()).toMatchObject({ active: true, isProvisional: false });
  });
});

describe('a purchase without a verdict', () => {
  it.each([429, 500, 503])('outlasts status %i and answers of "inactive"', async (status) => {
    await purchaseWithStatus(status);
    scenario.billing.setStoreAvailable(false);

    await jest.advanceTimersByTimeAsync(DAY_MS);

    expect(app.statuses).toEqual(['inactive', 'active']);
  });

  it('is sent again after 5, 10 and 20 s', async () => {
    await purchaseWithStatus(503);

    await jest.advanceTimersByTimeAsync(35000);

    expect(getSubmittedBodies()).toHaveLength(4);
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

describe('a purchase that the server finds invalid', () => {
  beforeEach(() => purchaseWithStatus(422));

  it('locks again and is reported', () => {
    expect(app.getState()).toMatchObject({ status: 'inactive', hasInvalidPurchase: true });
  });

  it('is not sent again by itself', async () => {
    await jest.advanceTimersByTimeAsync(DAY_MS);

    expect(getSubmittedBodies()).toHaveLength(1);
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
