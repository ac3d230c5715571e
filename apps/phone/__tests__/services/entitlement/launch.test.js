import { DAY_MS, createEntitlementScenario, createResponse } from '../../support/entitlementScenario.js';

const hangForever = () => new Promise(() => {});
const failToConnect = () => Promise.reject(new TypeError('Network request failed'));

let scenario;

beforeEach(() => {
  jest.useFakeTimers({ now: Date.UTC(2027, 0, 8) });
  scenario = createEntitlementScenario();
});

afterEach(() => jest.useRealTimers());

describe('a first launch', () => {
  it('keeps the token in the keychain and out of the cache', async () => {
    await scenario.launchApp();

    const { anonymousUserId, token } = await scenario.tokenStore.getCredentials();
    const cachedText = await scenario.keyValueStore.getItem('entitlement');
    expect(cachedText).toContain(anonymousUserId);
    expect(cachedText).not.toContain(token);
  });

  it('is inactive without waiting for the server', async () => {
    scenario.server.setFault(hangForever);

    expect((await scenario.launchApp()).statuses).toEqual(['inactive']);
  });

  it('is active at once when the store lists a purchase', async () => {
    scenario.billing.grantPlan('yearly');
    scenario.server.setFault(hangForever);

    expect((await scenario.launchApp()).statuses).toEqual(['active']);
  });
});

describe('a sandbox purchase that the server has stopped counting', () => {
  beforeEach(async () => {
    await scenario.launchAndPurchase('lifetime');
    scenario.server.setFault(() => createResponse(200, { active: false, plan: null, expiresAt: null }), ['GET']);
  });

  it('stays active in a test build, whose store lists it', async () => {
    expect((await scenario.launchApp()).statuses).toEqual(['active']);
  });

  it('ends in the released app, whose store does not', async () => {
    scenario.billing.clearDevicePurchases();

    expect((await scenario.launchApp()).statuses).toEqual(['active', 'inactive']);
  });
});

describe('a subscriber', () => {
  beforeEach(() => scenario.launchAndPurchase('monthly'));

  it('waits for neither the server nor the store', async () => {
    scenario.server.setFault(hangForever);
    scenario.billing.getOwnedPurchases = hangForever;

    expect((await scenario.launchApp()).statuses).toEqual(['active']);
  });

  it.each([
    ['never answers', hangForever],
    ['is unreachable', failToConnect],
    ['answers 500', () => createResponse(500)],
    ['answers 429', () => createResponse(429)],
    ['refuses every token', () => createResponse(401)],
    ['answers with another shape', () => createResponse(200, { active: false })],
  ])('keeps the cached entitlement when the server %s', async (description, fault) => {
    scenario.server.setFault(fault);
    scenario.billing.setStoreAvailable(false);

    const { statuses } = await scenario.launchApp();
    await jest.advanceTimersByTimeAsync(DAY_MS);

    expect(statuses).toEqual(['active']);
  });

  it('stays active while a refused token is replaced', async () => {
    const refusedCredentials = await scenario.tokenStore.getCredentials();
    scenario.server.deleteUsers();

    const { statuses } = await scenario.launchApp();

    expect(await scenario.tokenStore.getCredentials()).not.toEqual(refusedCredentials);
    expect(statuses).toEqual(['active']);
  });

  it('sends the purchase again with the new token, even without the store', async () => {
    scenario.server.deleteUsers();
    scenario.billing.setStoreAvailable(false);

    await scenario.launchApp();

    const { token } = await scenario.tokenStore.getCredentials();
    expect(scenario.fetch.mock.lastCall[1])
      .toMatchObject({ method: 'POST', headers: { Authorization: `Bearer ${token}` } });
  });

  it('recovers from a corrupt cache', async () => {
    await scenario.keyValueStore.setItem('entitlement', '{"schemaVersion":1,"rec');

    expect((await scenario.launchApp()).statuses).toEqual(['active']);
  });

  it('gains a lifetime plan that was bought on another phone', async () => {
    await scenario.billing.purchase('lifetime');

    expect((await scenario.launchApp()).getEntitlement())
      .toMatchObject({ plan: 'lifetime', isProvisional: false });
  });

  it('believes the server over a clock that runs ahead', async () => {
    const expiresAt = new Date(Date.now() - DAY_MS).toISOString();
    scenario.server.setFault(() => createResponse(200, { active: true, plan: 'monthly', expiresAt }));

    expect((await scenario.launchApp()).statuses).toEqual(['active']);
  });

  it('lapses when the plan expires while the app is open', async () => {
    const app = await scenario.launchApp();

    await jest.advanceTimersByTimeAsync(30 * DAY_MS);

    expect(app.getEntitlement()).toMatchObject({ active: false, plan: 'monthly' });
  });

  describe('after a refund that the on-device list has missed', () => {
    const refundedEntitlement = { active: false, plan: 'monthly', expiresAt: null };
    beforeEach(() => scenario.server.setFault(() => createResponse(200, refundedEntitlement)));

    it('loses access', async () => {
      expect((await scenario.launchApp()).statuses).toEqual(['active', 'inactive']);
    });

    it('does not regain it by going offline', async () => {
      await scenario.launchApp();
      scenario.server.setFault(failToConnect);

      const app = await scenario.launchApp();
      await app.restorePurchases();

      expect(app.statuses).toEqual(['inactive']);
    });
  });

  describe('who is offline past the cached expiry', () => {
    beforeEach(() => {
      scenario.server.setFault(failToConnect);
      jest.setSystemTime(Date.now() + 31 * DAY_MS);
    });

    it('is active when the store lists a renewal', async () => {
      await scenario.billing.purchase('monthly');

      expect((await scenario.launchApp()).statuses).toEqual(['active']);
    });

    it('is inactive when the store lists nothing', async () => {
      expect((await scenario.launchApp()).statuses).toEqual(['inactive']);
    });
  });

  describe('with only the keychain left after a reinstall', () => {
    beforeEach(async () => {
      await scenario.keyValueStore.removeItem('entitlement');
      scenario.billing.clearDevicePurchases();
    });

    it('goes straight to active on the answer of the server', async () => {
      expect((await scenario.launchApp()).statuses).toEqual(['active']);
    });

    it('is inactive after 8 s without an answer', async () => {
      scenario.server.setFault(hangForever);
      const { statuses } = await scenario.launchApp();

      await jest.advanceTimersByTimeAsync(7999);
      expect(statuses).toEqual([]);
      await jest.advanceTimersByTimeAsync(1);
      expect(statuses).toEqual(['inactive']);
    });
  });
});
