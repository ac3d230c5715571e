import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakeBilling } from '../../../../../dev/billing.fake.js';
import { createFakeKeyValueStore } from '../../../../../dev/phoneServices.fake.js';
import { cacheEntitlement } from '../../../../../test/factories/entitlement.js';
import { createSwings } from '../../../../../test/factories/session.js';
import { renderApp } from '../../support/renderApp.js';

const EMPTY_HISTORY_TEXT = 'Play a session on your watch to see it here.';

let billing;

function renderPaywall({ services, ...options } = {}) {
  return renderApp({ isPro: false, services: { billing, ...services }, ...options });
}

function findButton(name) {
  return screen.findByRole('button', { name });
}

async function renderAndPress(name) {
  const { user } = await renderPaywall();
  await user.press(await findButton(name));
  return user;
}

beforeEach(() => {
  billing = createFakeBilling();
});

describe('the offer', () => {
  it('lists the store prices, yearly first', async () => {
    await renderPaywall();

    const options = await screen.findAllByRole('radio');

    expect(options.map(({ props }) => props.accessibilityLabel)).toEqual([
      'Yearly, £29.99\u00A0a\u00A0year, £2.50 a month, Save\u00A049%',
      'Monthly, £4.99\u00A0a\u00A0month, Cancel any time',
      'Lifetime, £79.99\u00A0once, Pay once',
    ]);
  });

  it.each([
    [/^Monthly/, 'Renews at £4.99 each month until you cancel.'],
    [/^Lifetime/, 'One payment of £79.99. Nothing to renew.'],
  ])('states the terms of %s once it is selected', async (name, expectedTerms) => {
    const { user } = await renderPaywall();

    await user.press(await screen.findByRole('radio', { name }));

    expect(await screen.findByText(expectedTerms)).toBeOnTheScreen();
  });

  it('tells a lapsed subscriber when the plan ended', async () => {
    const keyValueStore = createFakeKeyValueStore();
    await cacheEntitlement(keyValueStore, { active: false, expiresAt: Date.UTC(2025, 0, 3) });

    await renderPaywall({ services: { keyValueStore } });

    expect(await screen.findByText(/Your plan ended on 3 January 2025/)).toBeOnTheScreen();
  });

  it('cannot be bought while the plans load', async () => {
    let resolvePlans;
    billing.getPlans = () => new Promise((resolve) => { resolvePlans = resolve; });

    await renderPaywall();

    expect(await findButton('Continue')).toBeDisabled();
    resolvePlans([]);
  });

  it('treats an empty list of plans as an unavailable store', async () => {
    billing.getPlans = async () => [];

    await renderPaywall();

    expect(await screen.findByText('Can’t reach the store')).toBeOnTheScreen();
  });

  it('loads on a retry after the store was unavailable', async () => {
    billing.setStoreAvailable(false);
    const { user } = await renderPaywall();
    const retryButton = await findButton('Try again');
    billing.setStoreAvailable(true);

    await user.press(retryButton);

    expect(await screen.findAllByRole('radio')).toHaveLength(3);
  });
});

describe('the latest session', () => {
  const match = {
    id: 'latest',
    startedAt: Date.UTC(2026, 5, 2),
    gameScores: [[11, 5], [11, 5], [11, 5]],
    swings: [...createSwings(3, { score: 90 }), ...createSwings(1, { score: 50 })],
  };
  const sessions = [match, { id: 'earlier', startedAt: Date.UTC(2026, 5, 1) }];

  it('is shown with its quality, result and grade mix', async () => {
    await renderPaywall({ sessions });

    expect(await screen.findByText(/^Won.3–.?0$/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Quality: 80/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^3 best, 0 good, 1 needs work/i)).toBeOnTheScreen();
  });

  it('is followed by the count of other sessions', async () => {
    await renderPaywall({ sessions });

    expect(await screen.findByText('1 more session, with trends')).toBeOnTheScreen();
  });

  it('promises no shot breakdown when it has no swings', async () => {
    await renderPaywall({ sessions: [{ ...match, swings: [] }] });

    await screen.findByText('How the match went, game by game');
    expect(screen.queryByText(/by shot/)).toBeNull();
  });
});

describe('a suspended subscription', () => {
  beforeEach(() => {
    billing.grantPlan('monthly');
    billing.suspendSubscription();
  });

  it('is explained in place of the plans', async () => {
    await renderPaywall();

    expect(await screen.findByText('Your plan is on hold')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Continue/ })).toBeNull();
  });

  it("links to the store's subscription settings", async () => {
    const openManagement = jest.spyOn(billing, 'openSubscriptionManagement');

    await renderAndPress('Manage subscription');

    expect(openManagement).toHaveBeenCalledTimes(1);
  });
});

describe('buying', () => {
  it('buys the selected plan', async () => {
    const { user } = await renderPaywall();
    await user.press(await screen.findByRole('radio', { name: /^Lifetime/ }));

    await user.press(await findButton('Continue · £79.99 once'));

    await screen.findByText(EMPTY_HISTORY_TEXT);
    expect(await billing.getOwnedPurchases()).toMatchObject([{ plan: 'lifetime' }]);
  });

  it('blocks a second purchase while the store is open', async () => {
    billing.purchase = () => new Promise(() => {});

    await renderAndPress(/^Continue ·/);

    expect(await findButton('Waiting for the store…')).toBeDisabled();
  });

  it('starts one purchase for two taps in the same frame', async () => {
    billing.purchase = jest.fn(async () => ({ kind: 'failed' }));
    await renderPaywall();
    const button = await findButton(/^Continue ·/);

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    await findButton(/^Try again/);
    expect(billing.purchase).toHaveBeenCalledTimes(1);
  });

  it('still shows a pending payment after Restore', async () => {
    billing.setPurchaseOutcome('pending');
    const user = await renderAndPress(/^Continue ·/);
    await screen.findByText('Waiting for payment');

    await user.press(await findButton('Restore'));

    expect(await screen.findByText('The store is still waiting for your payment.')).toBeOnTheScreen();
  });

  it('offers a retry after a failure', async () => {
    billing.setPurchaseOutcome('failed');

    await renderAndPress(/^Continue ·/);

    expect(await screen.findByRole('alert')).toHaveTextContent(/didn’t go through/);
    expect(await findButton('Try again · £29.99 a year')).toBeEnabled();
  });

  it('shows no error after a cancellation', async () => {
    billing.setPurchaseOutcome('failed');
    const user = await renderAndPress(/^Continue ·/);
    const retryButton = await findButton(/^Try again/);
    billing.setPurchaseOutcome('cancelled');

    await user.press(retryButton);

    await findButton(/^Continue ·/);
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('opens History when a pending purchase is approved', async () => {
    billing.setPurchaseOutcome('pending');
    await renderAndPress(/^Continue ·/);
    await screen.findByText('Waiting for payment');

    billing.approvePendingPurchase();

    expect(await screen.findByText(EMPTY_HISTORY_TEXT)).toBeOnTheScreen();
  });
});

describe('the links', () => {
  it('says when there is nothing to restore', async () => {
    await renderAndPress('Restore');

    expect(await screen.findByText('Nothing to restore')).toBeOnTheScreen();
  });

  it('says when Restore cannot reach the store', async () => {
    billing.setStoreAvailable(false);

    await renderAndPress('Restore');

    expect(await screen.findByText('Restore didn’t finish')).toBeOnTheScreen();
  });

  it.each([
    ['Terms', 'Terms of use'], ['Privacy', 'Your game stays yours'], ['Watch and data', 'Your data'],
  ])('opens %s without Pro', async (name, expectedText) => {
    await renderAndPress(name);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});
