import { describe, expect, it } from 'vitest';
import { DAY_MS } from '../support/testApp.js';
import { createGooglePlay, sendGoogleError } from './support/googlePlay.js';
import { skipTime, startSystem } from './support/system.js';

const VERIFIED_ENTITLEMENT = { active: true, isProvisional: false };

const sendBadRequest = (request, response) => sendGoogleError(response, 400, 'invalidValue');
const sendNoResponse = () => {};

describe('one 400 response to a new purchase', () => {
  async function purchaseWithBadRequest() {
    const store = createGooglePlay();
    // The first request is for the access token.
    const system = await startSystem(store, { apiFaults: [store.api, sendBadRequest] });
    await system.launchAndPurchase('yearly');
    return system;
  }

  it('is logged with its reason and without the token', async () => {
    const { readServerLog, store } = await purchaseWithBadRequest();

    expect(readServerLog()).toContain('subscription: 400 invalidValue');
    expect(readServerLog()).not.toContain(store.purchases[0].token);
  });

  it('is followed by a verification at the next launch', async () => {
    const { launchPhone } = await purchaseWithBadRequest();

    expect((await launchPhone()).getEntitlement()).toMatchObject(VERIFIED_ENTITLEMENT);
  });
});

it('keeps a verified purchase after one 400 response to its refresh', async () => {
  const system = await startSystem(createGooglePlay());
  await system.launchAndPurchase('yearly');
  skipTime(2 * DAY_MS);
  system.conditions.staleTransactions = [];
  system.conditions.apiFaults = [system.store.api, sendBadRequest];

  expect((await system.launchPhone()).statuses).toEqual(['active']);
});

it('fails only one verification after a stalled access token request', async () => {
  const system = await startSystem(createGooglePlay(), { apiFaults: [sendNoResponse] });
  await system.launchAndPurchase('yearly');

  const app = await system.launchPhone();

  expect(app.getEntitlement()).toMatchObject(VERIFIED_ENTITLEMENT);
  expect(system.readServerLog().trim().split('\n')).toHaveLength(1);
});

it('stops querying a purchase after a 410 response', async () => {
  const system = await startSystem(createGooglePlay());
  await system.launchAndPurchase('monthly');
  skipTime(100 * DAY_MS);
  system.updatePurchase({ state: 'EXPIRED', isGone: true });
  await system.launchPhone();
  const requestCount = system.apiRequestPaths.length;
  skipTime(2 * DAY_MS);

  await system.launchPhone();

  expect(system.apiRequestPaths).toHaveLength(requestCount);
});

it('replaces the monthly subscription when yearly is bought', async () => {
  const { store, launchAndPurchase } = await startSystem(createGooglePlay());
  await launchAndPurchase('monthly');

  const app = await launchAndPurchase('yearly');

  expect(store.listTransactions()).toMatchObject([{ productId: 'tinless.pro.yearly' }]);
  expect(app.getEntitlement()).toMatchObject({ ...VERIFIED_ENTITLEMENT, plan: 'yearly' });
});

describe('a pending payment', () => {
  async function startWithPendingPayment() {
    const system = await startSystem(createGooglePlay(), { initialState: 'PENDING' });
    await system.launchAndPurchase('lifetime');
    system.conditions.initialState = 'ACTIVE';
    return system;
  }

  it('is not acknowledged', async () => {
    const { store } = await startWithPendingPayment();

    expect(store.purchases).toMatchObject([{ isAcknowledged: false }]);
  });

  it('blocks a second plan after a restart', async () => {
    const { launchAndPurchase } = await startWithPendingPayment();

    expect((await launchAndPurchase('yearly')).outcome).toBe('blocked');
  });

  it('is verified once it is paid', async () => {
    const { updatePurchase, launchPhone } = await startWithPendingPayment();

    updatePurchase({ state: 'ACTIVE' });

    expect((await launchPhone()).getEntitlement()).toMatchObject(VERIFIED_ENTITLEMENT);
  });

  it('stops blocking other plans once it is cancelled', async () => {
    const { updatePurchase, launchAndPurchase } = await startWithPendingPayment();

    updatePurchase({ state: 'EXPIRED' });

    expect((await launchAndPurchase('yearly')).outcome).toBe('purchased');
  });
});
