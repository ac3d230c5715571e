import { screen } from '@testing-library/react-native';
import { createSessionTips } from '@tinless/core';
import { createFakeKeyValueStore } from '../../../../../dev/phoneServices.fake.js';
import { createSwings } from '../../../../../test/factories/session.js';
import { DEFAULT_SETTINGS, saveSettings } from '../../../src/services/settings/settingsStore.js';
import { renderSession } from './renderSession.js';

const swings = [
  ...createSwings(20, { peakSpeed: 48, speedScore: 20 }),
  ...createSwings(5, { type: 'drop', followThroughScore: 40 }),
];
const tips = createSessionTips({ swings, skillLevel: 'advanced', baselines: [] })
  .map((tip) => ({ ...tip, text: 'Worded on the watch' }));

describe('session tips', () => {
  it('are worded in the current speed unit', async () => {
    const keyValueStore = createFakeKeyValueStore();
    await saveSettings(keyValueStore, { ...DEFAULT_SETTINGS, speedUnit: 'mph' });

    await renderSession({ swings, tips }, { services: { keyValueStore } });

    expect(await screen.findByText(/averaging 30 mph/)).toBeOnTheScreen();
  });

  it('keep their stored text when their code is unknown', async () => {
    await renderSession({ swings, tips: [{ ...tips[0], code: 'fromLaterRelease' }] });

    expect(await screen.findByText('Worded on the watch')).toBeOnTheScreen();
  });

  it('after the first are shown on request', async () => {
    const { user } = await renderSession({ swings, tips });

    await user.press(await screen.findByRole('button', { name: '1 more tip' }));

    expect(await screen.findByText(/^Finish your .*drop$/)).toBeOnTheScreen();
  });
});
