import { goBack } from '../../../test/acceptance/support/sessionActions.js';
import { TYPICAL_SESSIONS } from '../sessionKinds.js';

const SCORE_ONLY_MATCH = { gameScores: [[11, 7], [9, 11], [11, 6], [11, 8]], swings: [] };

function tapButton(phone, name) {
  return phone.getByRole('button', { name }).click();
}

/** Sets an outcome that only the App Store has, and that the control panel does not offer. */
function setPurchaseOutcome(page, outcome) {
  return page.evaluate((kind) => {
    window.devices.phone.services.billing.setPurchaseOutcome(kind);
  }, outcome);
}

async function playPurchaseStates({
  phone, captureScreen, capturePages, selectSetting, clickControl,
}) {
  await phone.getByRole('radio', { name: 'Yearly' }).waitFor();
  await capturePages('paywall');

  await tapButton(phone, 'Restore');
  await captureScreen('paywall-nothing-to-restore');

  await selectSetting('purchaseOutcome', 'failed');
  await tapButton(phone, 'Continue');
  await captureScreen('paywall-failed');

  await selectSetting('store', 'slow');
  await phone.getByRole('radio', { name: 'Lifetime' }).click();
  await tapButton(phone, 'Try again');
  await captureScreen('paywall-buying');

  await clickControl('Restart phone app');
  await phone.getByRole('button', { name: 'Continue', exact: true }).scrollIntoViewIfNeeded();
  await captureScreen('paywall-loading');
  await selectSetting('store', 'failing');
  await clickControl('Restart phone app');
  await phone.getByText('Can’t reach the store').scrollIntoViewIfNeeded();
  await captureScreen('paywall-store-unavailable');
}

async function playPendingStates({
  page, phone, captureScreen, selectSetting, clickControl,
}) {
  await setPurchaseOutcome(page, 'askToBuy');
  await tapButton(phone, /^Continue ·/);
  await phone.getByText('Waiting for approval').waitFor();
  await captureScreen('paywall-ask-to-buy');

  await selectSetting('purchaseOutcome', 'pending');
  await tapButton(phone, 'Ask again');
  await tapButton(phone, 'Check again');
  await captureScreen('paywall-pending');

  await clickControl('Put plan on hold');
  await phone.getByText('Your plan is on hold').waitFor();
  await captureScreen('paywall-on-hold');
}

async function playUpgradeStates({
  page, phone, captureScreen, capturePages, selectSetting, clickControl,
}) {
  await phone.getByText('Profiles', { exact: true }).click();
  await tapButton(phone, 'Monthly');
  await capturePages('plan-monthly');

  for (const outcome of ['failed', 'scheduled']) {
    await setPurchaseOutcome(page, outcome);
    await tapButton(phone, 'Switch ·');
    await captureScreen(`plan-switch-${outcome}`);
  }

  await selectSetting('purchaseOutcome', 'pending');
  await tapButton(phone, 'Buy Lifetime ·');
  await phone.getByRole('button', { name: 'Buy Lifetime', exact: true }).click();
  await captureScreen('plan-pending');

  await clickControl('Approve pending purchase');
  await captureScreen('plan-lifetime');
}

async function playServerStates({
  page, phone, captureScreen, selectSetting, clickControl,
}) {
  await phone.getByRole('radio', { name: 'Yearly' }).waitFor();
  await captureScreen('paywall-no-sessions');

  await page.route('**/entitlement', (route) => (
    route.request().method() === 'POST' ? route.fulfill({ status: 422, json: {} }) : route.continue()
  ));
  await tapButton(phone, /^Continue ·/);
  await phone.getByText('We couldn’t confirm your purchase').waitFor();
  await captureScreen('paywall-invalid');

  await selectSetting('server', 'slow');
  await selectSetting('store', 'failing');
  await page.evaluate(() => window.devices.phone.services.keyValueStore.removeItem('entitlement'));
  await clickControl('Restart phone app');
  await phone.getByText('Checking your plan').waitFor();
  await captureScreen('paywall-checking');
}

async function playSubscriberStates({
  phone, captureScreen, capturePages, clickControl,
}) {
  await phone.getByText('Profiles', { exact: true }).click();
  await phone.getByText('Current period ends').waitFor();
  await phone.getByRole('button', { name: 'Terms' }).scrollIntoViewIfNeeded();
  await captureScreen('plan-settings');

  for (const [rowName, screenName] of [['Yearly', 'plan'], ['Privacy', 'privacy'], ['Terms', 'terms']]) {
    await tapButton(phone, rowName);
    await capturePages(screenName);
    await goBack(phone);
  }

  await clickControl('Expire plan');
  await phone.getByText('Your plan ended on').waitFor();
  await captureScreen('paywall-lapsed');
}

function createScene(name, playScene, ownedPlan, sessionOptions = TYPICAL_SESSIONS) {
  return {
    name, device: 'phone', options: { ...sessionOptions, parameters: { ownedPlan } }, playScene,
  };
}

export default [
  createScene('paywall-purchase', playPurchaseStates, ''),
  createScene('paywall-pending', playPendingStates, ''),
  createScene('paywall-server', playServerStates, '', {}),
  createScene('paywall-subscriber', playSubscriberStates, 'yearly', { sessions: [SCORE_ONLY_MATCH] }),
  createScene('paywall-upgrade', playUpgradeStates, 'monthly', {}),
];
