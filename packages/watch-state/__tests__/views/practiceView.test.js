import { describe, expect, it } from 'vitest';
import { createPhoneProfile, launchWatch } from '../../../../test/factories/watch.js';

const PRAISE_CUE = 'Keep that swing';

async function playBestDrives(swingCount) {
  const watch = await launchWatch();
  await watch.tapControls('startPractice');
  await watch.playSwings(swingCount, { quality: 1 });
  return watch;
}

describe('the practice view', () => {
  it('praises a Best swing', async () => {
    expect((await playBestDrives(1)).getViewModel().cue.text).toBe(PRAISE_CUE);
  });

  it('does not praise a Needs work swing that follows Best ones', async () => {
    const watch = await playBestDrives(10);

    await watch.playSwings(1, { quality: 0 });

    expect(watch.getViewModel())
      .toMatchObject({ grade: { color: 'red' }, cue: { text: expect.not.stringContaining(PRAISE_CUE) } });
  });

  it('replaces the last grade when motion is revoked', async () => {
    const watch = await playBestDrives(1);

    watch.host.setPermission('motion', 'denied');

    expect(watch.getViewModel()).toMatchObject({
      headline: { text: 'No motion' }, grade: { text: '' }, ring: { color: 'surfaceRaised' },
    });
  });

  it("puts a student's name in the caption, in place of the speed", async () => {
    const watch = await launchWatch();
    await watch.pushSettings({ profiles: [createPhoneProfile({ id: 'amira', name: 'Amira' })] });
    await watch.tapControls('openScreen:player', 'selectProfile:amira', 'startPractice');

    await watch.playSwings(1);

    expect(watch.getViewModel().caption.text).toBe('Amira · Forehand');
  });
});
