import { screen } from '@testing-library/react-native';
import { createSessionTips } from '@tinless/core';
import { createFakeKeyValueStore } from '../../../../../dev/phoneServices.fake.js';
import { BASELINES, createFaultySwings } from '../../../../../packages/core/__tests__/coaching/support.js';
import { DEFAULT_SETTINGS, saveSettings } from '../../../src/services/settings/settingsStore.js';
import { renderSession } from './renderSession.js';

const swings = [
  ...createFaultySwings(40, 'tooSlow', { peakSpeed: 48 }),
  ...createFaultySwings(10, 'followThrough', { type: 'drop' }),
];
const tips = createSessionTips({ swings, skillLevel: 'intermediate', baselines: BASELINES })
  .map((tip) => ({ ...tip, level: 'advanced', text: 'Worded on the watch' }));

describe('session tips', () => {
  it('are worded in the current speed unit', async () => {
    const keyValueStore = createFakeKeyValueStore();
    await saveSettings(keyValueStore, { ...DEFAULT_SETTINGS, speedUnit: 'mph' });

    await renderSession({ swings, tips }, { services: { keyValueStore } });

    expect(await screen.findByText(/ 30 mph.*\./)).toBeOnTheScreen();
  });

  it('keep their stored text when their code is unknown', async () => {
    await renderSession({ swings, tips: [{ ...tips[0], code: 'fromLaterRelease' }] });

    expect(await screen.findByText('Worded on the watch')).toBeOnTheScreen();
  });

  it('offer to become the focus', async () => {
    await renderSession({ swings, tips });

    expect(await screen.findByRole('button', { name: 'Work on this' })).toBeOnTheScreen();
  });

  it('after the first are shown on request', async () => {
    const { user } = await renderSession({ swings, tips });

    await user.press(await screen.findByRole('button', { name: '1 more tip' }));

    expect(await screen.findByText(/^Finish your .*drop$/)).toBeOnTheScreen();
  });
});
