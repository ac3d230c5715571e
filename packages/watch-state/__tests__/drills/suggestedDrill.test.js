import { getTipFocus } from '@tinless/core';
import { describe, expect, it } from 'vitest';
import { createPhoneProfile, launchWatch } from '../../../../test/factories/watch.js';
import { launchWithFocus, NEEDS_WORK } from './support.js';

describe('the drill on the home screen', () => {
  async function saveFaultyPractice(watch) {
    await watch.tapControls('startPractice');
    await watch.playSwings(12, NEEDS_WORK);
    return watch.saveSession();
  }

  it('is absent before any tip or focus', async () => {
    expect((await launchWatch()).findControl('startSuggestedDrill')).toBeUndefined();
  });

  it("is the last session's top tip, also after a restart", async () => {
    const watch = await launchWatch();
    const { tips: [topTip] } = await saveFaultyPractice(watch);
    await watch.host.launchApp();

    await watch.tapControls('startSuggestedDrill');

    const { session: { drillType, drill } } = await watch.saveSession();
    expect({ shotType: drillType, ...drill })
      .toEqual({ ...getTipFocus(topTip), setCount: 3, setSize: 20 });
  });

  it('stays after a session with no tip', async () => {
    const watch = await launchWatch();
    await saveFaultyPractice(watch);

    await watch.tapControls('startPractice');
    await watch.saveSession();

    expect(watch.findControl('startSuggestedDrill').caption).toBe('Top tip · 3\u00A0×\u00A020');
  });

  it("is the phone's focus in preference to a tip", async () => {
    const watch = await launchWithFocus();

    await saveFaultyPractice(watch);

    expect(watch.findControl('startSuggestedDrill'))
      .toMatchObject({ label: 'Backhand drive', caption: 'Your focus · 2\u00A0×\u00A03' });
  });

  it("stays after another profile's session", async () => {
    const watch = await launchWatch();
    await saveFaultyPractice(watch);
    await watch.pushSettings({ profiles: [createPhoneProfile({ id: 'amira', name: 'Amira' })] });
    await watch.tapControls('openScreen:player', 'selectProfile:amira');
    await saveFaultyPractice(watch);

    await watch.tapControls('openScreen:player', 'selectProfile:owner');

    expect(watch.findControl('startSuggestedDrill')).toBeDefined();
  });

  it("is not another profile's tip", async () => {
    const watch = await launchWatch();
    await saveFaultyPractice(watch);
    await watch.pushSettings({ profiles: [createPhoneProfile({ id: 'amira', name: 'Amira' })] });

    await watch.tapControls('openScreen:player', 'selectProfile:amira');

    expect(watch.findControl('startSuggestedDrill')).toBeUndefined();
  });
});
