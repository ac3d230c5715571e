import { describe, expect, it } from 'vitest';
import { createPhoneProfile, launchWatch } from '../../../../test/factories/watch.js';

describe('home', () => {
  it('names the racket wrist on first launch', async () => {
    const watch = await launchWatch();

    expect(watch.findBlock('notice').text).toBe('Wear on your racket wrist');
  });

  it('hides the wrist hint after the first session', async () => {
    const watch = await launchWatch();
    await watch.tapControls('startPractice', 'endSession', 'requestDiscard', 'discardSession');

    await watch.host.launchApp();

    expect(watch.findBlock('notice')).toBeUndefined();
  });

  it('offers no profile picker with one profile', async () => {
    const watch = await launchWatch();

    await watch.tapControls('openScreen:player');

    expect(watch.findControl('selectProfile:owner')).toBeUndefined();
  });

  it('records a session for the picked profile, at its level', async () => {
    const watch = await launchWatch();
    const student = createPhoneProfile({ id: 'amy', name: 'Amy', skillLevel: 'beginner' });
    await watch.pushSettings({ profiles: [createPhoneProfile(), student] });

    await watch.tapControls('openScreen:player', 'selectProfile:amy', 'startPractice');

    expect((await watch.saveSession()).session).toMatchObject({ profileId: 'amy', skillLevel: 'beginner' });
  });

  it('starts a drill of the picked shot', async () => {
    const watch = await launchWatch();

    await watch.tapControls('openScreen:drill', 'selectDrillShot:boast', 'startDrill:forehand');

    expect((await watch.saveSession()).session).toMatchObject({ kind: 'practice', drillType: 'boast' });
  });
});

describe('full storage', () => {
  async function launchWithFullStorage() {
    const watch = await launchWatch();
    watch.host.setStorageFull(true);
    await watch.host.launchApp();
    return watch;
  }

  it('is reported on home before play', async () => {
    const watch = await launchWithFullStorage();

    expect(watch.findBlock('notice').text).toBe('Watch storage is full');
  });

  it('is checked again on return to the foreground', async () => {
    const watch = await launchWithFullStorage();
    watch.host.setStorageFull(false);

    watch.host.setPermission('motion', 'granted');
    await watch.waitUntilIdle();

    expect(watch.findBlock('storageFullAdvice')).toBeUndefined();
  });

  it('is checked again after a session is saved', async () => {
    const watch = await launchWithFullStorage();
    watch.host.setStorageFull(false);

    await watch.tapControls('startPractice', 'endSession', 'saveSession');

    expect(watch.findBlock('storageFullAdvice')).toBeUndefined();
  });

  it('is reported on home after it filled during play', async () => {
    const watch = await launchWatch();
    watch.host.setStorageFull(true);

    await watch.tapControls('startPractice', 'endSession', 'requestDiscard', 'discardSession');

    expect(watch.findBlock('notice').text).toBe('Watch storage is full');
  });
});

describe('match setup', () => {
  it('keeps the first server while the format is changed', async () => {
    const watch = await launchWatch();
    await watch.tapControls('openScreen:matchSetup', 'setFirstServeOption:firstServer:opp');

    await watch.tapControls('openScreen:format', 'openScreen:matchSetup', 'startMatch');

    expect(watch.findControl('awardPoint:opp').isSelected).toBe(true);
  });

  it('sets the first server and box', async () => {
    const watch = await launchWatch();

    await watch.tapControls(
      'openScreen:matchSetup',
      'setFirstServeOption:firstServer:opp',
      'setFirstServeOption:firstBox:left',
      'startMatch',
    );

    expect(watch.findControl('switchBox').accessibilityLabel).toContain('Opponent serves from the left');
  });

  it('remembers the format across launches', async () => {
    const watch = await launchWatch();
    await watch.tapControls(
      'openScreen:matchSetup',
      'openScreen:format',
      'setFormatOption:bestOf:3',
      'setFormatOption:pointsToWin:15',
      'setFormatOption:restSeconds:120',
    );

    await watch.host.launchApp();
    await watch.startMatch();

    const { session } = await watch.saveSession();
    expect(session.matchFormat).toEqual({ bestOf: 3, pointsToWin: 15, restSeconds: 120 });
  });
});

describe('permissions', () => {
  it('starts once an undetermined permission is granted', async () => {
    const watch = await launchWatch();
    watch.host.setPermission('health', 'undetermined');

    await watch.tapControls('startPractice');

    expect(watch.listEffects('requestPermission')).toMatchObject([{ permission: 'health' }]);
    expect(watch.getViewModel().screen).toBe('live');
  });

  it('explains a permission that the player refuses at the prompt', async () => {
    const watch = await launchWatch();
    watch.host.setPermission('health', 'undetermined');
    watch.host.setPermissionAnswer('denied');

    await watch.tapControls('startPractice');

    expect(watch.findBlock('title').text).toBe('Allow health');
  });

  it('prompts only once when the prompt is dismissed unanswered', async () => {
    const watch = await launchWatch();
    watch.host.setPermission('health', 'undetermined');
    watch.host.setPermissionAnswer('undetermined');

    await watch.tapControls('startPractice', 'skipPermission');

    expect(watch.listEffects('requestPermission')).toHaveLength(1);
  });

  it('keeps score without sensors when motion is denied', async () => {
    const watch = await launchWatch();
    watch.host.setPermission('motion', 'denied');

    await watch.tapControls('openScreen:matchSetup', 'startMatch', 'skipPermission', 'awardPoint:me');

    expect(watch.getPoints()).toEqual([1, 0]);
    expect(watch.listEffects('startSensors')).toEqual([]);
  });

  it('does not offer to keep score in a drill with motion denied', async () => {
    const watch = await launchWatch();
    watch.host.setPermission('motion', 'denied');

    await watch.tapControls('openScreen:drill', 'selectDrillShot:boast', 'startDrill:forehand');

    expect(watch.findControl('skipPermission').label).toBe('Just time it');
  });

  it('does not start after Back, when access is granted later', async () => {
    const watch = await launchWatch();
    watch.host.setPermission('motion', 'denied');
    await watch.tapControls('startPractice', 'openScreen:home');

    watch.host.setPermission('motion', 'granted');

    expect(watch.getViewModel().screen).toBe('home');
  });

  it('starts when access is granted in settings', async () => {
    const watch = await launchWatch();
    watch.host.setPermission('motion', 'denied');
    await watch.tapControls('startPractice', 'openSettings');

    watch.host.setPermission('motion', 'granted');

    expect(watch.getViewModel().screen).toBe('live');
  });

  it('gives directions on a watch that cannot open its settings', async () => {
    const watch = await launchWatch({ platform: 'watchOs' });
    watch.host.setPermission('health', 'denied');

    await watch.tapControls('startPractice');

    expect(watch.findControl('openSettings')).toBeUndefined();
    expect(watch.findBlock('directions').text).toContain('Settings › Health');
  });

  it('reports a missing gyroscope', async () => {
    const watch = await launchWatch();
    watch.host.setPermission('motion', 'unavailable');

    await watch.startMatch();

    expect(watch.findBlock('title').text).toBe('No swing sensor');
  });
});
