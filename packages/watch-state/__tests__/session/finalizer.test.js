import { describe, expect, it } from 'vitest';
import { createPhoneProfile, launchWatch } from '../../../../test/factories/watch.js';

/** An upper bound on the effects from the tap on Save to the first send. */
const SAVE_EFFECT_COUNT = 12;

async function endPractice(hostOptions) {
  const watch = await launchWatch({ platform: 'watchOs', ...hostOptions });
  await watch.tapControls('startPractice');
  await watch.playSwings(3);
  await watch.tapControls('endSession');
  return watch;
}

describe('the health workout', () => {
  it('is written by an Apple Watch', async () => {
    const watch = await launchWatch({ platform: 'watchOs' });
    await watch.tapControls('startPractice');

    const { session } = await watch.saveSession();

    expect(session).toMatchObject({ healthState: 'written', healthWorkoutId: 'workout-session-1' });
  });

  it('counts as written when a locked Apple Watch gives no id', async () => {
    const watch = await launchWatch({ platform: 'watchOs' });
    await watch.tapControls('startPractice');
    watch.host.setLocked(true);

    const { session } = await watch.saveSession();

    expect(session).toMatchObject({ healthState: 'written', healthWorkoutId: null });
  });

  it('is left to the phone by Wear OS', async () => {
    const watch = await launchWatch({ platform: 'wearOs' });
    await watch.tapControls('startPractice');

    const { session } = await watch.saveSession();

    expect(session).toMatchObject({ healthState: 'pending', healthWorkoutId: null });
  });

  it('is left to the phone when another app ended it on the summary', async () => {
    const watch = await launchWatch({ platform: 'watchOs' });
    await watch.tapControls('startPractice', 'endSession');
    watch.host.preemptWorkout();

    await watch.tapControls('saveSession');

    expect(await watch.pullPayloads()).toMatchObject([{ session: { healthState: 'pending' } }]);
  });

  it('is left to the phone when Wear OS denies heart rate', async () => {
    const watch = await launchWatch({ platform: 'wearOs' });
    watch.host.setPermission('health', 'denied');
    await watch.tapControls('startPractice', 'skipPermission');

    expect((await watch.saveSession()).session.healthState).toBe('pending');
  });

  it('is skipped when health access is denied', async () => {
    const watch = await launchWatch({ platform: 'watchOs' });
    watch.host.setPermission('health', 'denied');
    await watch.tapControls('startPractice', 'skipPermission');

    const { session } = await watch.saveSession();

    expect(session).toMatchObject({ healthState: 'skipped', healthWorkoutId: null });
  });

  it('is skipped for a student', async () => {
    const watch = await launchWatch({ platform: 'watchOs' });
    await watch.pushSettings({ profiles: [createPhoneProfile(), createPhoneProfile({ id: 'amy' })] });
    await watch.tapControls('openScreen:player', 'selectProfile:amy', 'startPractice');

    const { session } = await watch.saveSession();

    expect(session.healthState).toBe('skipped');
    expect(watch.host.writtenWorkouts).toEqual([]);
  });
});

describe('Save', () => {
  it(`takes at most ${SAVE_EFFECT_COUNT} effects`, async () => {
    const watch = await endPractice();
    watch.clearEffects();

    await watch.tapControls('saveSession');

    expect(watch.host.effectLog.length).toBeLessThanOrEqual(SAVE_EFFECT_COUNT);
  });
});

describe.each([...Array(SAVE_EFFECT_COUNT).keys()])('a crash %i effects into Save', (effectCount) => {
  async function crashDuringSave() {
    const watch = await endPractice();
    watch.host.killAfterEffects(effectCount);
    await watch.tapControls('saveSession');
    await watch.host.launchApp();
    if (watch.getViewModel().screen === 'resume') await watch.tapControls('saveSession');
    return watch;
  }

  it('sends the session once', async () => {
    const watch = await crashDuringSave();

    expect(await watch.pullPayloads()).toMatchObject([{ swings: { length: 3 } }]);
  });

  it('adds the session to the style once', async () => {
    const watch = await crashDuringSave();

    expect(JSON.parse(watch.host.files.get('style-owner.json')).parts).toHaveLength(1);
  });

  it('writes the workout once', async () => {
    const watch = await crashDuringSave();

    expect(watch.host.writtenWorkouts).toHaveLength(1);
    expect(await watch.pullPayloads()).toMatchObject([{ session: { healthState: 'written' } }]);
  });
});

describe('storage that fills after Save was accepted', () => {
  async function saveUntilStorageFills() {
    let watch = null;
    const onEffect = ({ type }) => type === 'saveWorkout' && watch.host.setStorageFull(true);
    watch = await endPractice({ onEffect });
    await watch.tapControls('saveSession');
    return watch;
  }

  it('is reported on the home screen', async () => {
    const watch = await saveUntilStorageFills();

    expect(watch.findBlock('notice').text).toBe('Watch storage is full');
  });

  it('delays the session until there is space', async () => {
    const watch = await saveUntilStorageFills();

    watch.host.setStorageFull(false);
    await watch.host.advanceTime(60000);
    watch.host.setAmbient(false);

    expect(await watch.pullPayloads()).toHaveLength(1);
  });
});
