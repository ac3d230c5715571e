import { COACHED_MEASUREMENTS, formatFocus, listTaughtShots } from '@tinless/core';
import { describe, expect, it } from 'vitest';
import { launchWatch } from '../../../../test/factories/watch.js';
import { SET_REST_MS } from '../../src/drills/drillSets.js';
import drillTexts from '../../src/locales/en/drill.js';
import { createTranslator } from '../../src/locales/translator.js';
import { FOCUS_DRILL, launchWithFocus, NEEDS_WORK } from './support.js';

const BEST = { strokeSide: 'backhand', quality: 1 };
const SHORT_FINISH = { ...BEST, followThroughFactor: 0.2 };
const SOFT_DROP = { type: 'boast', strokeSide: 'backhand', speedFactor: 0.34 };

/** Starts a backhand drive drill after tapping optionActions on its setup screen. */
async function startDrill(...optionActions) {
  const watch = await launchWatch();
  await watch.tapControls('openScreen:drill', 'selectDrillShot:drive', ...optionActions, 'startDrill:backhand');
  return watch;
}

async function saveDropDrillWithFeeds() {
  const watch = await launchWatch();
  await watch.tapControls('openScreen:drill', 'selectDrillShot:drop', 'startDrill:backhand');
  await watch.playSwings(10, { type: 'drive', strokeSide: 'forehand' });
  await watch.playSwings(10, { type: 'drop', strokeSide: 'backhand' });
  return watch.saveSession();
}

/** Starts FOCUS_DRILL and plays one set of each of shots, skipping the rests between them. */
async function playFocusSets(...shots) {
  const watch = await launchWithFocus();
  await watch.tapControls('startSuggestedDrill');
  for (const [index, shot] of shots.entries()) {
    if (index > 0) await watch.tapControls('skipDrillRest');
    await watch.playSwings(FOCUS_DRILL.setSize, shot);
  }
  return watch;
}

describe('a drill', () => {
  it('is saved with its side and 3 sets of 20 by default', async () => {
    const { session } = await (await startDrill()).saveSession();

    expect(session).toMatchObject({
      drillType: 'drive',
      drill: {
        strokeSide: 'backhand', measurement: null, setCount: 3, setSize: 20,
      },
    });
  });

  it('shows the count of its set', async () => {
    const watch = await startDrill();

    await watch.playSwings(2, BEST);

    expect(watch.getViewModel()).toMatchObject({
      caption: { text: 'Set 1 of 3' },
      headline: { text: '2' },
      headlineSuffix: { text: '/ 20' },
      ring: { color: 'green', progress: 0.1 },
    });
  });

  it('counts a soft drop as the first swing of a set', async () => {
    const watch = await launchWatch();
    await watch.tapControls('openScreen:drill', 'selectDrillShot:drop', 'startDrill:backhand');

    await watch.playSwings(1, SOFT_DROP);

    expect(watch.getViewModel().headline.text).toBe('1');
  });

  it('has no set size when open-ended', async () => {
    const watch = await startDrill('switchDrillSets', 'switchDrillSets', 'switchDrillSets');

    expect(watch.getViewModel().headlineSuffix).toBeNull();
  });

  it('says that a swing on the other side is not counted', async () => {
    const watch = await startDrill();

    await watch.playSwings(1, { strokeSide: 'forehand' });

    expect(watch.getViewModel()).toMatchObject({
      headline: { text: '0' }, grade: { text: 'Not counted' }, cue: { text: 'Backhands only' },
    });
  });

  it("does not give the drill's shot type to a swing on the other side", async () => {
    const { swings } = await saveDropDrillWithFeeds();

    expect(swings.filter((swing) => swing.strokeSide === 'forehand').map((swing) => swing.type))
      .toEqual(Array(10).fill('drive'));
  });

  it('teaches only its own side', async () => {
    const { styleContribution } = await saveDropDrillWithFeeds();

    expect(listTaughtShots(styleContribution)).toMatchObject([{ shotType: 'drop', strokeSide: 'backhand' }]);
  });

  it('shows a battery warning', async () => {
    const watch = await startDrill();

    watch.host.setBatteryPercent(9);

    expect(watch.findStatusItem('battery').text).toBe('9%');
  });

  it('keeps its options across a restart', async () => {
    const watch = await launchWatch();
    await watch.tapControls('openScreen:drill', 'selectDrillShot:drive', 'switchDrillSets');

    await watch.host.launchApp();
    await watch.tapControls('openScreen:drill', 'selectDrillShot:drop');

    expect(watch.findControl('switchDrillSets').label).toBe('3\u00A0×\u00A010');
  });

  it('resumes in the same set after a restart', async () => {
    const watch = await playFocusSets(BEST);
    await watch.tapControls('skipDrillRest');

    await watch.host.launchApp();
    await watch.tapControls('resumeSession');

    expect(watch.getViewModel().caption.text).toBe('Set 2 of 2');
  });
});

describe("a drill's vibration", () => {
  it.each([
    ['each Best swing by default', 0, 2],
    ['each Needs work swing after one switch', 1, 1],
    ['no swing after two switches', 2, 0],
    ['each Best swing again after three switches', 3, 2],
  ])('marks %s', async (_, switchCount, expectedHapticCount) => {
    const watch = await startDrill(...Array(switchCount).fill('switchDrillVibration'));

    await watch.playSwings(2, BEST);
    await watch.playSwings(1, NEEDS_WORK);

    expect(watch.listHaptics()).toEqual(Array(expectedHapticCount).fill('drillSwing'));
  });

  it('confirms a tap on Next set', async () => {
    const watch = await playFocusSets(BEST);

    await watch.tapControls('skipDrillRest');

    expect(watch.listHaptics().at(-1)).toBe('restOver');
  });

  it('marks the end of a set, of a rest and of the drill', async () => {
    const watch = await playFocusSets(NEEDS_WORK);
    await watch.host.advanceTime(SET_REST_MS);

    await watch.playSwings(FOCUS_DRILL.setSize, NEEDS_WORK);

    expect(watch.listHaptics()).toEqual(['gameOver', 'restOver', 'matchOver']);
  });
});

describe("a drill's rest", () => {
  it('counts down', async () => {
    const watch = await playFocusSets(BEST);
    const { progress } = watch.getViewModel().ring;

    await watch.host.advanceTime(SET_REST_MS / 2);

    expect(watch.getViewModel().ring.progress).toBeCloseTo(progress - 0.5, 1);
  });

  it('leads to the next set without a tap', async () => {
    const watch = await playFocusSets(BEST);

    await watch.host.advanceTime(SET_REST_MS);

    expect(watch.getViewModel()).toMatchObject({
      caption: { text: 'Set 2 of 2' }, headline: { text: '0' }, grade: { text: 'Backhand drive' },
    });
  });

  it("counts the set's swings in the focus's zone", async () => {
    const watch = await playFocusSets();

    await watch.playSwings(2, BEST);
    await watch.playSwings(1, SHORT_FINISH);

    expect(watch.findBlock('result').text).toBe('2 of 3');
  });

  it('has no comparison after the first set', async () => {
    expect((await playFocusSets(BEST)).findBlock('comparison')).toBeUndefined();
  });

  it.each([
    ['▲ 3 on set 1', SHORT_FINISH, BEST],
    ['▼ 3 on set 1', BEST, SHORT_FINISH],
    ['Same as set 2', SHORT_FINISH, BEST, BEST],
  ])('compares with the previous set as "%s"', async (expectedText, ...shots) => {
    expect((await playFocusSets(...shots)).findBlock('comparison').text).toBe(expectedText);
  });

  it('offers another set after the last', async () => {
    const watch = await playFocusSets(BEST, BEST);

    await watch.tapControls('skipDrillRest');

    expect(watch.getViewModel().caption.text).toBe('Set 3 of 3');
  });

  it('has a result text for each coached measurement', () => {
    expect(Object.keys(drillTexts.criterion).sort()).toEqual(['grade', ...COACHED_MEASUREMENTS].sort());
  });
});

describe("a focus drill's cue", () => {
  const FOCUS_CUE = formatFocus(FOCUS_DRILL, { t: createTranslator() }).cue;

  it.each([['outside the zone', SHORT_FINISH], ['graded Best', BEST]])('stays after a swing %s', async (_, shot) => {
    const watch = await playFocusSets();

    await watch.playSwings(1, shot);

    expect(watch.getViewModel().cue.text).toBe(FOCUS_CUE);
  });

  it('is replaced after a swing in the zone that has another fault', async () => {
    const watch = await playFocusSets();

    await watch.playSwings(1, { ...NEEDS_WORK, followThroughFactor: 1 });

    expect(watch.getViewModel().cue.text).not.toBe(FOCUS_CUE);
  });
});
