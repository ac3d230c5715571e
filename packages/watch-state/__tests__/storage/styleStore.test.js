import { describe, expect, it } from 'vitest';
import { createPhoneProfile, launchWatch } from '../../../../test/factories/watch.js';
import { countBaselineSwings, readWatchStyle } from '../../../../test/factories/watchStyle.js';
import { MAX_PART_COUNT } from '../../src/storage/styleFile.js';

const countSwings = (watch, profileId) => (
  countBaselineSwings(readWatchStyle(watch.host.files, profileId))
);

async function savePractice(watch, swingCount) {
  await watch.tapControls('startPractice');
  await watch.playSwings(swingCount);
  await watch.saveSession();
}

function createResetSettings(watch) {
  return { profiles: [createPhoneProfile({ styleResetAt: watch.host.readClock().epochMs })] };
}

describe('a learned style with no snapshot', () => {
  it('grows with each saved session, across launches', async () => {
    const watch = await launchWatch();
    await savePractice(watch, 2);
    await watch.host.launchApp();

    await savePractice(watch, 3);

    expect(countSwings(watch)).toBe(5);
  });

  it('learns nothing from a discarded session', async () => {
    const watch = await launchWatch();
    await watch.tapControls('startPractice');
    await watch.playSwings(2);

    await watch.tapControls('endSession', 'requestDiscard', 'discardSession');

    expect(countSwings(watch)).toBe(0);
  });

  it('keeps every session in at most MAX_PART_COUNT parts', async () => {
    const watch = await launchWatch();

    for (let index = 0; index < MAX_PART_COUNT + 2; index += 1) await savePractice(watch, 1);

    expect(countSwings(watch)).toBe(MAX_PART_COUNT + 2);
    expect(JSON.parse(watch.host.files.get('style-owner.json')).parts).toHaveLength(MAX_PART_COUNT);
  });

  it('is empty after a reset from the phone', async () => {
    const watch = await launchWatch();
    await savePractice(watch, 2);

    await watch.pushSettings(createResetSettings(watch));

    expect(countSwings(watch)).toBe(0);
  });

  it('is reset only once by a repeated message', async () => {
    const watch = await launchWatch();
    const settings = createResetSettings(watch);
    await watch.pushSettings(settings);
    await savePractice(watch, 2);

    await watch.pushSettings(settings);

    expect(countSwings(watch)).toBe(2);
  });
});

describe('a launch at which the style file cannot be read', () => {
  async function playThroughFailedRead() {
    const watch = await launchWatch();
    await savePractice(watch, 2);
    watch.host.failNextRead('style-owner.json');
    await watch.host.launchApp();
    await savePractice(watch, 3);
    await watch.host.launchApp();
    return watch;
  }

  it('loses neither its own session nor the earlier ones', async () => {
    expect(countSwings(await playThroughFailedRead())).toBe(5);
  });

  it('leaves one style file with every session after the next save', async () => {
    const watch = await playThroughFailedRead();

    await savePractice(watch, 1);

    expect(watch.host.files.has('style-owner.1.json')).toBe(false);
    expect(countSwings(watch)).toBe(6);
  });
});
