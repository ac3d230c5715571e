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
});

describe('a student who is deleted on the phone', () => {
  const PROFILES = [createPhoneProfile(), createPhoneProfile({ id: 'amy', name: 'Amy' })];

  async function selectStudent() {
    const watch = await launchWatch();
    await saveTwoDrives(watch);
    await watch.pushSettings({ profiles: PROFILES });
    await watch.tapControls('openScreen:player', 'selectProfile:amy');
    return watch;
  }

  function deleteStudent(watch) {
    return watch.pushSettings({ profiles: [createPhoneProfile()] });
  }

  function listStyleFileNames(watch) {
    return [...watch.host.files.keys()].filter((name) => name.startsWith('style-'));
  }

  it('leaves no style file', async () => {
    const watch = await selectStudent();
    await saveTwoDrives(watch);

    await deleteStudent(watch);

    expect(listStyleFileNames(watch)).toEqual(['style-owner.json']);
  });

  it('leaves no style file of an earlier launch', async () => {
    const watch = await selectStudent();
    await saveTwoDrives(watch);
    await watch.host.launchApp();

    await deleteStudent(watch);

    expect(listStyleFileNames(watch)).toEqual(['style-owner.json']);
  });

  it('gets no style file from a session that was in play', async () => {
    const watch = await selectStudent();
    await watch.tapControls('startPractice');
    await watch.playSwings(2);

    await deleteStudent(watch);
    await watch.saveSession();

    expect(listStyleFileNames(watch)).toEqual(['style-owner.json']);
  });
});
