import { describe, expect, it } from 'vitest';
import { expectHidden, expectVisible, openTestPreview } from './support/openTestPreview.js';

function queryPhone(page, sql) {
  return page.evaluate((text) => window.devices.storage.getDatabase().executeSql(text), sql);
}

function countWorkouts(page) {
  return page.evaluate(() => {
    const { phone, watch } = window.devices;
    return phone.services.health.writtenSessionIds.length + watch.host.writtenWorkouts.length;
  });
}

async function finishPractice({ playShots, saveSession }) {
  await playShots([{ type: 'drive' }]);
  await saveSession();
}

describe('from the watch to the phone', () => {
  it('stores ten replayed drives as ten graded drive rows', async () => {
    const preview = await openTestPreview({ parameters: { replaySpeed: '10' } });
    await preview.tapWatch('Start Practice');

    for (let replayCount = 0; replayCount < 10; replayCount += 1) {
      await preview.clickControl('Replay a drive');
    }
    await expectVisible(preview.watch.getByText('10 swings'));
    await preview.saveSession();

    await expect.poll(() => queryPhone(preview.page, 'SELECT type, grade FROM swings'))
      .toEqual(Array(10).fill({ type: 'drive', grade: expect.stringMatching(/^(green|yellow|red)$/) }));
  });

  it('saves a session and writes no workout when health access is denied', async () => {
    const preview = await openTestPreview({ parameters: { healthPermission: 'denied' } });
    await preview.tapWatch('Start Practice');
    await preview.tapWatch('Play without it');

    await finishPractice(preview);

    await expectVisible(preview.phone.getByText('Practice', { exact: true }));
    expect(await queryPhone(preview.page, 'SELECT healthWorkoutId FROM sessions'))
      .toEqual([{ healthWorkoutId: null }]);
    expect(await countWorkouts(preview.page)).toBe(0);
  });

  it('shows two sessions saved while unreachable as synced after reconnection', async () => {
    const preview = await openTestPreview({ parameters: { link: 'unreachable' } });
    for (let sessionCount = 0; sessionCount < 2; sessionCount += 1) {
      await preview.tapWatch('Start Practice');
      await finishPractice(preview);
    }
    await expectVisible(preview.watch.getByText('2 sessions to sync'));
    await expectHidden(preview.phone.getByText('Practice', { exact: true }));

    await preview.selectSetting('link', 'connected');

    await expect.poll(() => preview.phone.getByRole('button', { name: /^Practice.*Synced/i }).count())
      .toBe(2);
    await expectHidden(preview.watch.getByText(/to sync/));
  });

  it.each(['wearOs', 'watchOs'])('writes one workout for a session from %s', async (watchPlatform) => {
    const preview = await openTestPreview({ parameters: { watchPlatform } });
    await preview.tapWatch('Start Practice');

    await finishPractice(preview);

    await expect.poll(() => queryPhone(preview.page, 'SELECT healthState FROM sessions'))
      .toEqual([{ healthState: 'written' }]);
    expect(await countWorkouts(preview.page)).toBe(1);
  });
});
