import { describe, expect, it } from 'vitest';
import { createPhoneProfile, launchWatch } from '../../../../test/factories/watch.js';

function getPlayerLabel(watch) {
  return watch.findControl('openScreen:player').accessibilityLabel;
}

describe('settings from the phone', () => {
  it.each([
    ['earlier', -1, 'Advanced'],
    ['later', 1, 'Beginner'],
  ])('with a level edited %s leave the latest edit', async (_, offsetMs, expectedLevel) => {
    const watch = await launchWatch();
    await watch.tapControls('openScreen:player', 'selectSkillLevel:advanced');
    const skillLevelUpdatedAt = watch.host.readClock().epochMs + offsetMs;
    const profile = createPhoneProfile({ skillLevel: 'beginner', skillLevelUpdatedAt });

    await watch.pushSettings({ profiles: [profile] });

    expect(getPlayerLabel(watch)).toContain(expectedLevel);
  });

  it('select the owner when the selected profile is deleted', async () => {
    const watch = await launchWatch();
    await watch.pushSettings({ profiles: [createPhoneProfile({ id: 'amy', name: 'Amy' })] });
    await watch.tapControls('openScreen:player', 'selectProfile:amy');

    await watch.pushSettings({ deletedProfileIds: ['amy'] });

    expect(getPlayerLabel(watch)).toBe('Me, Intermediate. Change');
  });

  it('keep the selected student when a reinstalled phone does not list them', async () => {
    const watch = await launchWatch();
    await watch.pushSettings({ profiles: [createPhoneProfile({ id: 'amy', name: 'Amy' })] });
    await watch.tapControls('openScreen:player', 'selectProfile:amy');

    await watch.pushSettings({ profiles: [createPhoneProfile()] });

    expect(getPlayerLabel(watch)).toBe('Amy, Intermediate. Change');
  });

  it('leave the owner selected when a profile returns after the owner has played', async () => {
    const watch = await launchWatch();
    const profiles = [createPhoneProfile({ id: 'amy', name: 'Amy' })];
    await watch.pushSettings({ profiles });
    await watch.tapControls('openScreen:player', 'selectProfile:amy');
    await watch.pushSettings({ deletedProfileIds: ['amy'] });
    await watch.tapControls('startPractice', 'endSession', 'saveSession');

    await watch.pushSettings({ profiles });

    expect(getPlayerLabel(watch)).toBe('Me, Intermediate. Change');
  });

  it('set the unit of swing speed', async () => {
    const watch = await launchWatch();
    await watch.pushSettings({ speedUnit: 'mph' });

    await watch.tapControls('startPractice');
    await watch.playSwings(1);

    expect(watch.getViewModel().caption.text).toMatch(/\d+ mph$/);
  });

  it('are not written again when unchanged', async () => {
    const watch = await launchWatch();
    await watch.pushSettings({ speedUnit: 'mph' });
    watch.clearEffects();

    await watch.pushSettings({ speedUnit: 'mph' });

    expect(watch.listEffects('writeFile')).toEqual([]);
  });
});

describe.each([
  ['an unreadable', '{"schemaVersion":1,"hasSta'],
  ['a newer-version', '{"schemaVersion":99}'],
])('%s settings file', (_, text) => {
  async function changeLevel() {
    const watch = await launchWatch({ files: new Map([['settings.json', text]]) });
    await watch.tapControls('openScreen:player', 'selectSkillLevel:advanced');
    return watch;
  }

  it('is never overwritten', async () => {
    const watch = await changeLevel();

    expect(watch.host.files.get('settings.json')).toBe(text);
  });

  it('does not stop new settings from being remembered', async () => {
    const watch = await changeLevel();

    await watch.host.launchApp();

    expect(getPlayerLabel(watch)).toContain('Advanced');
  });
});

describe('a player selected while one read of the settings failed', () => {
  it('is still selected at the next launch', async () => {
    const watch = await launchWatch();
    await watch.pushSettings({ profiles: [createPhoneProfile({ id: 'amy', name: 'Amy' })] });
    await watch.tapControls('openScreen:player', 'selectProfile:amy');
    watch.host.failNextRead('settings.json');
    await watch.host.launchApp();
    await watch.tapControls('startPractice', 'endSession', 'saveSession');

    await watch.host.launchApp();

    expect(getPlayerLabel(watch)).toBe('Me, Intermediate. Change');
  });
});

describe('a level set while one read of the settings failed', () => {
  it('is kept at the next launch', async () => {
    const watch = await launchWatch();
    await watch.pushSettings({ speedUnit: 'mph' });
    watch.host.failNextRead('settings.json');
    await watch.host.launchApp();
    await watch.tapControls('openScreen:player', 'selectSkillLevel:advanced');

    await watch.host.launchApp();

    expect(getPlayerLabel(watch)).toContain('Advanced');
  });
});
