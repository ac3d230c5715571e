import { describe, expect, it } from 'vitest';
import { createPhoneProfile, LAUNCH_EPOCH_MS, launchWatch } from '../../../../test/factories/watch.js';

const PHONE_BASELINES = [{
  shotType: 'drive', meanSpeed: 90, meanScore: 70, n: 10,
}];

/** Saves a practice of 2 drives, and returns the number of drives in the resulting baseline. */
async function saveTwoDrives(watch) {
  await watch.tapControls('startPractice');
  await watch.playSwings(2);
  const { profileState } = await watch.saveSession();
  return profileState.baselines.find((baseline) => baseline.shotType === 'drive').n;
}

describe('a learned style', () => {
  it('grows with each saved session, across launches', async () => {
    const watch = await launchWatch();
    await saveTwoDrives(watch);

    await watch.host.launchApp();

    expect(await saveTwoDrives(watch)).toBe(4);
  });

  it('learns nothing from a discarded drill', async () => {
    const watch = await launchWatch();
    await watch.tapControls('openScreen:drill', 'startPractice:drive');
    await watch.playSwings(5);

    await watch.tapControls('endSession', 'requestDiscard', 'discardSession');

    expect(await saveTwoDrives(watch)).toBe(2);
  });

  it('starts from the phone’s baselines on a watch that has none', async () => {
    const watch = await launchWatch();

    await watch.pushSettings({ profiles: [createPhoneProfile({ baselines: PHONE_BASELINES })] });

    expect(await saveTwoDrives(watch)).toBe(12);
  });

  it('ignores the phone’s baselines on a watch that has its own', async () => {
    const watch = await launchWatch();
    await saveTwoDrives(watch);

    await watch.pushSettings({ profiles: [createPhoneProfile({ baselines: PHONE_BASELINES })] });

    expect(await saveTwoDrives(watch)).toBe(4);
  });

  it('starts again after a reset from the phone', async () => {
    const watch = await launchWatch();
    await saveTwoDrives(watch);

    await watch.pushSettings({ profiles: [createPhoneProfile({ styleResetAt: LAUNCH_EPOCH_MS })] });

    expect(await saveTwoDrives(watch)).toBe(2);
  });

  it('is reset only once by a repeated message', async () => {
    const watch = await launchWatch();
    const profiles = [createPhoneProfile({ styleResetAt: LAUNCH_EPOCH_MS })];
    await watch.pushSettings({ profiles });
    await saveTwoDrives(watch);

    await watch.pushSettings({ profiles });

    expect(await saveTwoDrives(watch)).toBe(4);
  });

  it('returns with a student whom the phone lacked until a restore', async () => {
    const profiles = [createPhoneProfile(), createPhoneProfile({ id: 'amy', name: 'Amy' })];
    const watch = await launchWatch();
    await watch.pushSettings({ profiles });
    await watch.tapControls('openScreen:player', 'selectProfile:amy');
    await saveTwoDrives(watch);

    await watch.pushSettings({ profiles: [createPhoneProfile()] });
    await watch.pushSettings({ profiles });
    await watch.tapControls('openScreen:player', 'selectProfile:amy');

    expect(await saveTwoDrives(watch)).toBe(4);
  });
});
