import { describe, expect, it } from 'vitest';
import { createPhoneProfile, launchWatch, MINUTE_MS } from '../../../../test/factories/watch.js';

const HOUR_MS = 60 * MINUTE_MS;
const DRILL_ACTIONS = ['openScreen:drill', 'selectDrillShot:boast', 'startDrill:backhand'];
const STUDENTS = [
  { id: 'amira', name: 'Amira Khan' },
  { id: 'sam-j', name: 'Sam J' },
  { id: 'sam-k', name: 'Sam K', skillLevel: 'beginner' },
];

/** The watch launches at 18:30 UTC. */
async function selectStudent(profileId = 'amira') {
  const watch = await launchWatch();
  await watch.pushSettings({ profiles: [{}, ...STUDENTS].map(createPhoneProfile) });
  await watch.tapControls('openScreen:player', `selectProfile:${profileId}`);
  return watch;
}

describe('Save and next player', () => {
  it('starts the same drill for the picked player, at their level', async () => {
    const watch = await selectStudent();
    await watch.tapControls(...DRILL_ACTIONS, 'endSession');

    await watch.tapControls('saveAndNextPlayer', 'startNextPlayer:sam-k');

    await watch.saveSession();
    const drillFields = { drillType: 'boast', drill: { strokeSide: 'backhand' } };
    expect(await watch.pullPayloads()).toMatchObject([
      { session: { profileId: 'amira', ...drillFields } },
      { session: { profileId: 'sam-k', skillLevel: 'beginner', ...drillFields } },
    ]);
  });

  it('starts a match after a match', async () => {
    const watch = await selectStudent();
    await watch.startMatch([1, 0]);

    await watch.tapControls('endSession', 'saveAndNextPlayer', 'startNextPlayer:sam-j');

    expect(watch.findControl('awardPoint:me')).toMatchObject({ label: 'Sam J', value: '0' });
  });

  it('does not ask again about a skipped permission', async () => {
    const watch = await selectStudent();
    watch.host.setPermission('health', 'denied');
    await watch.tapControls('startPractice', 'skipPermission', 'endSession');

    await watch.tapControls('saveAndNextPlayer', 'startNextPlayer:sam-j');

    expect(watch.getViewModel().screen).toBe('live');
  });

  it('lists the next student first and the owner last', async () => {
    const watch = await selectStudent('sam-j');

    await watch.tapControls('startPractice', 'endSession', 'saveAndNextPlayer');

    expect(watch.getViewModel().blocks.slice(1).map(({ control }) => control.label))
      .toEqual(['Sam K', 'Amira Khan', 'Sam J', 'Me']);
  });

  it('offers no next player after a failed save', async () => {
    const watch = await selectStudent();
    await watch.tapControls('startPractice', 'endSession');
    watch.host.setStorageFull(true);

    await watch.tapControls('saveAndNextPlayer');

    expect(watch.getViewModel().screen).toBe('saveFailed');
  });

  it('is not on the summary of the owner', async () => {
    const watch = await selectStudent('owner');

    await watch.tapControls('startPractice', 'endSession');

    expect(watch.findControl('saveAndNextPlayer')).toBeUndefined();
  });
});

describe('the selected student', () => {
  function openAppAfter(watch, delayMs, utcOffsetMinutes = 0) {
    watch.host.skipTime(delayMs);
    watch.host.emitEvent({ type: 'ambient', isAmbient: false, utcOffsetMinutes });
    return watch.findControl('openScreen:player').label;
  }

  it('stays selected later that day', async () => {
    expect(openAppAfter(await selectStudent(), 5 * HOUR_MS)).toMatch(/^Amira/);
  });

  it('is replaced by the owner on the next local date', async () => {
    expect(openAppAfter(await selectStudent(), 5 * HOUR_MS, 120)).toMatch(/^Me/);
  });

  it('stays selected when a lesson passes midnight', async () => {
    expect(openAppAfter(await selectStudent(), HOUR_MS, 300)).toMatch(/^Amira/);
  });

  it('does not get a session that is the first event of the next day', async () => {
    const watch = await selectStudent();
    watch.host.skipTime(24 * HOUR_MS);

    await watch.tapControls('startPractice');

    expect((await watch.saveSession()).session.profileId).toBe('owner');
  });

  it('stays selected for Save and play again after a session that ends on the next date', async () => {
    const watch = await selectStudent();
    await watch.tapControls('startPractice');
    watch.host.shiftWallClock(24 * HOUR_MS);

    await watch.tapControls('endSession', 'saveAndPlayAgain');

    expect((await watch.saveSession()).session.profileId).toBe('amira');
  });

  it('is not replaced by the owner on Save and play again after being deleted', async () => {
    const watch = await selectStudent();
    await watch.tapControls('startPractice', 'endSession');
    await watch.pushSettings({ deletedProfileIds: ['amira'] });

    await watch.tapControls('saveAndPlayAgain');

    expect(watch.getViewModel().screen).toBe('home');
  });

  it('is distinguished on the score tiles from an opponent with the same first name', async () => {
    const watch = await selectStudent();
    const profile = createPhoneProfile({ ...STUDENTS[0], recentOpponentNames: ['Amira Jones'] });
    await watch.pushSettings({ profiles: [profile] });

    await watch.tapControls('openScreen:matchSetup', 'openScreen:opponent', 'selectOpponent:Amira Jones', 'startMatch');

    expect(watch.getViewModel().tiles.map(({ label }) => label)).toEqual(['Amira K', 'Amira J']);
  });

  it('is distinguished on home from a student with the same first name', async () => {
    expect(openAppAfter(await selectStudent('sam-k'), 0)).toBe('Sam K · Beginner ›');
  });
});
