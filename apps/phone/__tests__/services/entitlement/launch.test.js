import {
  DAY_MS, createEntitlementScenario, createResponse, failToConnect, neverSettle,
} from '../../support/entitlementScenario.js';

let scenario;

beforeEach(() => {
  jest.useFakeTimers({ now: Date.UTC(2027, 0, 8) });
  scenario = createEntitlementScenario();
});

afterEach(() => {
  scenario.stopApp();
  jest.useRealTimers();
});

describe('a first launch', () => {
  it('keeps the token in the keychain and out of the cache', async () => {
    await scenario.launchApp();

    const { anonymousUserId, token } = await scenario.tokenStore.getCredentials();
    const cachedText = await scenario.keyValueStore.getItem('entitlement');
    expect(cachedText).toContain(anonymousUserId);
    expect(cachedText).not.toContain(token);
  });

  it('is inactive without waiting for the server', async () => {
    scenario.server.setFault(neverSettle);

    expect((await scenario.launchApp()).statuses).toEqual(['inactive']);
  });

  it("is inactive after 5 s when the store's list never resolves", async () => {
    scenario.billing.getOwnedPurchases = neverSettle;
    const { statuses } = await scenario.launchApp();

    await jest.advanceTimersByTimeAsync(5000);

    expect(statuses).toEqual(['inactive']);
  });

  it('submits every listed receipt when one submission fails', async () => {
    ['monthly', 'lifetime'].forEach(scenario.billing.grantPlan);
    const sendRequest = scenario.fetch.getMockImplementation();
    scenario.fetch.mockImplementation(async (url, options) => (
      options.body?.includes('lifetime') ? createResponse(503) : sendRequest(url, options)
    ));

    await scenario.launchApp();

    expect(scenario.listSubmittedBodies()).toHaveLength(2);
  });

  it('is active at once when the store lists a purchase', async () => {
    scenario.billing.grantPlan('yearly');
    scenario.server.setFault(neverSettle);

    expect((await scenario.launchApp()).statuses).toEqual(['active']);
  });
});

describe('a sandbox purchase that the server no longer grants', () => {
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
    scenario.server.setFault(neverSettle);
    scenario.billing.getOwnedPurchases = neverSettle;

    expect((await scenario.launchApp()).statuses).toEqual(['active']);
  });

  it.each([
    ['never responds', neverSettle],
    ['is unreachable', failToConnect],
    ['responds 500', () => createResponse(500)],
    ['responds 429', () => createResponse(429)],
    ['responds 401', () => createResponse(401)],
    ['responds with an invalid body', () => createResponse(200, { active: false })],
  ])('keeps the cached entitlement when the server %s', async (description, fault) => {
    scenario.server.setFault(fault);
    scenario.billing.setStoreAvailable(false);

    const { statuses } = await scenario.launchApp();
    await jest.advanceTimersByTimeAsync(DAY_MS);

    expect(statuses).toEqual(['active']);
  });

  it('stays active while a rejected token is replaced', async () => {
    const rejectedCredentials = await scenario.tokenStore.getCredentials();
    scenario.server.deleteUsers();

    const { statuses } = await scenario.launchApp();

    expect(await scenario.tokenStore.getCredentials()).not.toEqual(rejectedCredentials);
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

  it('keeps the stored cache after one failed read', async () => {
    scenario.server.setFault(failToConnect);
    scenario.billing.setStoreAvailable(false);
    jest.spyOn(scenario.keyValueStore, 'getItem').mockRejectedValueOnce(new Error('Unavailable'));
    await scenario.launchApp();

    expect((await scenario.launchApp()).statuses).toEqual(['active']);
  });

  it('recovers from a corrupt cache', async () => {
    await scenario.keyValueStore.setItem('entitlement', '{"schemaVersion":1,"rec');

    expect((await scenario.launchApp()).statuses).toEqual(['active']);
  });

  it.each([
    ['entitlement.loadRecord', 'keyValueStore', 'getItem'],
    ['entitlement.saveRecord', 'keyValueStore', 'setItem'],
    ['entitlement.loadCredentials', 'tokenStore', 'getCredentials'],
    ['entitlement.getOwnedPurchases', 'billing', 'getOwnedPurchases'],
  ])('logs %s when %s.%s fails', async (operation, serviceName, methodName) => {
    const error = new Error('Unavailable');
    scenario[serviceName][methodName] = () => Promise.reject(error);

    await scenario.launchApp();

    expect(scenario.logError).toHaveBeenCalledWith(operation, error);
  });

  it('does not resubmit a receipt that the server grants', async () => {
    await scenario.launchApp();
    await jest.advanceTimersByTimeAsync(2 * DAY_MS);

    expect(scenario.listSubmittedBodies()).toHaveLength(1);
  });

  it('keeps the cached plan when a new anonymous id cannot be verified', async () => {
    jest.setSystemTime(Date.now() + 10 * DAY_MS);
    scenario.billing.setStoreAvailable(false);
    scenario.server.setFault(() => createResponse(200, { active: false, plan: null, expiresAt: null }), ['GET']);
    scenario.server.setFault(() => createResponse(503), ['POST']);

    expect((await scenario.launchApp()).statuses).toEqual(['active']);
  });

  it('waits for the server past the cached expiry when the store lists nothing', async () => {
    jest.setSystemTime(Date.now() + 31 * DAY_MS);
    const expiresAt = new Date(Date.now() + 29 * DAY_MS).toISOString();
    scenario.server.setFault(() => createResponse(200, { active: true, plan: 'monthly', expiresAt }));

    expect((await scenario.launchApp()).statuses).toEqual(['active']);
  });

  it('has nothing to restore on a store account without a purchase', async () => {
    scenario.billing.restore = async () => [];
    const app = await scenario.launchApp();

    expect(await app.restorePurchases()).toBe('nothingToRestore');
  });

  it('gains a lifetime plan that was bought on another phone', async () => {
    await scenario.billing.purchase('lifetime');

    expect((await scenario.launchApp()).getEntitlement())
      .toMatchObject({ plan: 'lifetime', isProvisional: false });
  });

  it('stays active when the phone clock is past the expiresAt of an active response', async () => {
    scenario.billing.clearDevicePurchases();
    const expiresAt = new Date(Date.now() - DAY_MS).toISOString();
    scenario.server.setFault(() => createResponse(200, { active: true, plan: 'monthly', expiresAt }));

    expect((await scenario.launchApp()).statuses).toEqual(['active']);
  });

  it('lapses when the plan expires while the app is open', async () => {
    jest.setSystemTime(Date.now() + 30 * DAY_MS - 1000);
    const app = await scenario.launchApp();

    await jest.advanceTimersByTimeAsync(1000);

    expect(app.getEntitlement()).toMatchObject({ active: false, plan: 'monthly' });
  });

  describe('after a refund while the on-device list is stale', () => {
    const refundedEntitlement = { active: false, plan: 'monthly', expiresAt: null };
    beforeEach(() => scenario.server.setFault(() => createResponse(200, refundedEntitlement)));

    it('loses access', async () => {
      expect((await scenario.launchApp()).statuses).toEqual(['active', 'inactive']);
    });

    it('fails a purchase for which the store returns the refunded receipt', async () => {
      const app = await scenario.launchApp();
      const [purchase] = await scenario.billing.getOwnedPurchases();
      scenario.billing.purchase = async () => ({ kind: 'purchased', ...purchase });

      expect(await app.purchasePlan('monthly')).toBe('failed');
    });

    it('stays inactive while the server is unreachable', async () => {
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

    it('becomes active from the server response, with no inactive status', async () => {
      expect((await scenario.launchApp()).statuses).toEqual(['active']);
    });

    it('is inactive after 8 s without a response', async () => {
      scenario.server.setFault(neverSettle);
      const { statuses } = await scenario.launchApp();

      await jest.advanceTimersByTimeAsync(7999);
      expect(statuses).toEqual([]);
      await jest.advanceTimersByTimeAsync(1);
      expect(statuses).toEqual(['inactive']);
    });
  });
});
