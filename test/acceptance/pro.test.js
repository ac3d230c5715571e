import { describe, expect, it } from 'vitest';
import { createSwings } from '../factories/session.js';
import { expectVisible, openTestPreview } from './support/openTestPreview.js';

const EMPTY_HISTORY_TEXT = 'Play a session on your watch to see it here.';
const CONTINUE_BUTTON = { name: 'Continue · £29.99 a year' };

/** Requests GET /entitlement with the phone's token, bypassing the panel's network faults. */
function fetchServerEntitlement(page) {
  return page.evaluate(async () => {
    const { serverUrl, tokenStore } = window.devices.phone.services;
    const credentials = await tokenStore.getCredentials();
    const headers = { Authorization: `Bearer ${credentials?.token}` };
    return (await fetch(`${serverUrl}/entitlement`, { headers })).json();
  });
}

function expectYearlyPlanOnServer(page) {
  return expect.poll(() => fetchServerEntitlement(page)).toMatchObject({ active: true, plan: 'yearly' });
}

function openAsFreePlayer(parameters) {
  return openTestPreview({ parameters: { ownedPlan: '', ...parameters } });
}

/** Opens the preview and waits until the phone shows a plan that the server has verified. */
async function openAsSubscriber(options) {
  const preview = await openTestPreview({ ...options, parameters: { ownedPlan: 'yearly' } });
  await preview.phone.getByText('Profiles', { exact: true }).click();
  await expectVisible(preview.phone.getByText('Current period ends'));
  return preview;
}

/** Runs in the phone's frame before the app. Sets wasPaywallShown on any render of the paywall. */
function observePaywall() {
  new MutationObserver(() => {
    window.top.wasPaywallShown ||= document.body?.textContent.includes('Watch and data');
  }).observe(document, { childList: true, subtree: true });
}

describe('buying Pro', () => {
  it('opens History in place of the paywall after a yearly purchase', async () => {
    const { page, phone } = await openAsFreePlayer();
    await expectVisible(phone.getByText('See what every swing'));

    await phone.getByRole('button', CONTINUE_BUTTON).click();

    await expectVisible(phone.getByText(EMPTY_HISTORY_TEXT));
    await expectYearlyPlanOnServer(page);
  });

  it('a failed purchase stays on the paywall and succeeds on a retry', async () => {
    const { phone, selectSetting } = await openAsFreePlayer({ purchaseOutcome: 'failed' });
    await phone.getByRole('button', CONTINUE_BUTTON).click();
    await expectVisible(phone.getByText('That purchase didn’t go through'));
    await selectSetting('purchaseOutcome', 'purchased');

    await phone.getByRole('button', { name: 'Try again' }).click();

    await expectVisible(phone.getByText(EMPTY_HISTORY_TEXT));
  });

  it('a purchase unlocks while the server is down and reaches it afterwards', async () => {
    const { page, phone, selectSetting } = await openAsFreePlayer({ server: 'failing' });
    await phone.getByRole('button', CONTINUE_BUTTON).click();
    await expectVisible(phone.getByText(EMPTY_HISTORY_TEXT));

    await selectSetting('server', 'working');

    await expectYearlyPlanOnServer(page);
  });

  it('every session is visible again after a lapse and a new subscription', async () => {
    const sessions = [{ id: 'first', swings: createSwings(12) }, { id: 'second', swings: createSwings(34) }];
    const { page, phone, clickControl } = await openAsSubscriber({ sessions });
    await clickControl('Expire plan');
    await expectVisible(phone.getByText('Your plan ended on'));

    await phone.getByRole('button', CONTINUE_BUTTON).click();

    await expectVisible(phone.getByText('12 swings'));
    await expectVisible(phone.getByText('34 swings'));
    await expectYearlyPlanOnServer(page);
  });

  it('Restore attaches the plan to the new anonymous id after a reinstall', async () => {
    const { page, phone, clickControl } = await openAsSubscriber();
    await clickControl('Reinstall');
    await expect.poll(() => fetchServerEntitlement(page)).toMatchObject({ active: false });

    await phone.getByRole('button', { name: 'Restore', exact: true }).click();

    await expectVisible(phone.getByText(EMPTY_HISTORY_TEXT));
    await expectYearlyPlanOnServer(page);
  });
});

describe('a 320×640 phone', () => {
  /** Returns whether a tap on the top edge and on the bottom edge of locator would reach it. */
  function isFullyInView(locator) {
    return locator.evaluate((element) => {
      const {
        top, bottom, left, width,
      } = element.getBoundingClientRect();
      return [top + 1, bottom - 1]
        .every((y) => element.contains(document.elementFromPoint(left + width / 2, y)));
    });
  }

  it.each([[[]], [[{ id: 'first' }]]])('shows all three plans with sessions %j', async (sessions) => {
    const { phone } = await openTestPreview({ sessions, parameters: { ownedPlan: '', phoneSize: '320x640' } });

    for (const name of ['Yearly', 'Monthly', 'Lifetime']) {
      expect(await isFullyInView(phone.getByRole('radio', { name }))).toBe(true);
    }
  });

  it('shows the notice of a failed upgrade without scrolling', async () => {
    const { phone } = await openTestPreview({ parameters: { phoneSize: '320x640', purchaseOutcome: 'failed' } });
    await phone.getByText('Profiles', { exact: true }).click();
    await phone.getByRole('button', { name: 'Yearly' }).click();

    await phone.getByRole('button', { name: 'Buy Lifetime ·' }).click();
    await phone.getByRole('button', { name: 'Buy Lifetime', exact: true }).click();

    await expect.poll(() => isFullyInView(phone.getByRole('alert'))).toBe(true);
  });
});

describe('a slow server', () => {
  it('never shows the paywall to a subscriber with a cache', async () => {
    const {
      page, phone, clickControl, selectSetting,
    } = await openAsSubscriber();
    await selectSetting('server', 'slow');
    await selectSetting('store', 'failing');
    await page.addInitScript(observePaywall);
    await page.clock.install();

    await clickControl('Restart phone app');
    await expectVisible(phone.getByText(EMPTY_HISTORY_TEXT));
    await page.clock.runFor(15000);

    expect(await page.evaluate(() => window.wasPaywallShown)).toBe(false);
  });

  it('shows the paywall once it times out without a cache', async () => {
    const {
      page, phone, clickControl, selectSetting,
    } = await openAsSubscriber();
    await selectSetting('server', 'slow');
    await page.evaluate(() => {
      const { billing, keyValueStore } = window.devices.phone.services;
      billing.clearDevicePurchases();
      return keyValueStore.removeItem('entitlement');
    });

    await clickControl('Restart phone app');

    await expectVisible(phone.getByText('Checking your plan'));
    await expectVisible(phone.getByRole('button', CONTINUE_BUTTON));
  });
});
