import { describe, expect, it } from 'vitest';
import { DAY_MS } from '../support/testApp.js';
import { createAppStore } from './support/appStore.js';
import { createGooglePlay } from './support/googlePlay.js';
import { skipTime, startSystem } from './support/system.js';

describe.each([
  ['Google Play', createGooglePlay, { holdState: 'ON_HOLD', refundState: 'EXPIRED' }],
  ['App Store', createAppStore, { holdState: 'BILLING_RETRY', refundState: 'REVOKED' }],
])('%s', (storeName, createStore, { holdState, refundState }) => {
  async function startWithPlan(plan, conditions) {
    const system = await startSystem(createStore(), conditions);
    return { ...system, app: await system.launchAndPurchase(plan) };
  }

  async function startOnHold({ isListStale }) {
    const system = await startWithPlan('monthly');
    if (isListStale) system.conditions.staleTransactions = system.store.listTransactions();
    skipTime(31 * DAY_MS);
    system.updatePurchase({ state: holdState });
    await system.launchPhone();
    system.conditions.staleTransactions = null;
    const endHold = () => system.updatePurchase({ state: 'ACTIVE', expiresAt: Date.now() + 30 * DAY_MS });
    return { ...system, endHold };
  }

  it.each(['monthly', 'yearly', 'lifetime'])('verifies a %s purchase', async (plan) => {
    const { app } = await startWithPlan(plan);

    expect(app.getEntitlement()).toMatchObject({ active: true, plan, isProvisional: false });
  });

  it('acknowledges a purchase while the server is unreachable', async () => {
    const { store } = await startWithPlan('yearly', { isServerReachable: false });

    expect(store.purchases).toMatchObject([{ isAcknowledged: true }]);
  });

  it('ends a refunded lifetime plan within a day', async () => {
    const { updatePurchase, launchPhone } = await startWithPlan('lifetime');
    updatePurchase({ state: refundState });
    skipTime(DAY_MS);

    expect((await launchPhone()).getEntitlement().active).toBe(false);
  });

  it("keeps a renewed subscription active while the store's API fails", async () => {
    const { conditions, launchPhone } = await startWithPlan('monthly');
    skipTime(31 * DAY_MS);
    conditions.apiFaults = Array(100).fill((request, response) => response.sendStatus(403));

    expect((await launchPhone()).statuses).toEqual(['active']);
  });

  it('sells no second plan during a payment hold', async () => {
    const { store, launchAndPurchase } = await startOnHold({ isListStale: false });

    await launchAndPurchase('lifetime');

    expect(store.purchases).toHaveLength(1);
  });

  it('unlocks without the server a month after the server reported the end of a hold', async () => {
    const { endHold, conditions, launchPhone } = await startOnHold({ isListStale: true });
    endHold();
    await launchPhone();
    skipTime(31 * DAY_MS);
    conditions.isServerReachable = false;

    expect((await launchPhone()).statuses).toEqual(['active']);
  });

  it('unlocks when a hold ends while the server is unreachable', async () => {
    const { endHold, conditions, launchPhone } = await startOnHold({ isListStale: false });
    conditions.isServerReachable = false;

    endHold();

    expect((await launchPhone()).statuses).toEqual(['active']);
  });

  it('reports the subscription that continues beside a lifetime plan', async () => {
    const { launchAndPurchase } = await startWithPlan('monthly');

    const app = await launchAndPurchase('lifetime');

    expect(app.getData()).toMatchObject({ entitlement: { plan: 'lifetime' }, redundantPlan: 'monthly' });
  });

  it('ends a sandbox lifetime plan after a day in a build that does not list it', async () => {
    const { conditions, launchPhone } = await startWithPlan('lifetime', { isSandbox: true });
    Object.assign(conditions, { staleTransactions: [], isServerReachable: false });
    skipTime(DAY_MS);

    expect((await launchPhone()).getEntitlement().active).toBe(false);
  });

  it('renews a sandbox lifetime plan in a build that lists it', async () => {
    const { launchPhone } = await startWithPlan('lifetime', { isSandbox: true });
    skipTime(10 * DAY_MS);

    const app = await launchPhone();

    expect(app.statuses).toEqual(['active']);
    expect(app.getEntitlement().isProvisional).toBe(false);
  });
});
