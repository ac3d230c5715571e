import { describe, expect, it } from 'vitest';
import { createPhoneProfile, launchWatch } from '../../../../test/factories/watch.js';

const WEAK_SHOT = { quality: 0.1 };

describe('practice', () => {
  it('names and grades the last swing', async () => {
    const watch = await launchWatch();
    await watch.tapControls('startPractice');
    await watch.playSwings(1);
    const { headline, grade, ring } = watch.getViewModel();

    const { swings: [swing] } = await watch.saveSession();

    expect(headline.text).toBe('Drive');
    expect(grade.text).toContain(String(swing.score));
    expect(ring.color).toBe(swing.grade);
  });

  it('gives a cue after a run of weak swings', async () => {
    const watch = await launchWatch();
    await watch.tapControls('startPractice');

    await watch.playSwings(10, WEAK_SHOT);

    expect(watch.getViewModel().cue.text).toMatch(/^[\w ]+$/);
  });

  it('clears a heart rate that has stopped updating', async () => {
    const watch = await launchWatch();
    await watch.tapControls('startPractice');
    watch.host.emitEvent({ type: 'heartRate', bpm: 150 });

    await watch.host.advanceTime(60000);

    expect(watch.findStatusItem('heartRate').accessibilityLabel).toBe('No heart rate');
  });
});

describe('a match', () => {
  it('shows the name and score of the last swing', async () => {
    const watch = await launchWatch();
    await watch.startMatch([0, 1]);

    await watch.playSwings(1, WEAK_SHOT);

    expect(watch.getViewModel().headline.text).toMatch(/^\w+ · \d+$/);
  });

  it('replaces the last swing when motion is revoked', async () => {
    const watch = await launchWatch();
    await watch.startMatch();
    await watch.playSwings(1);

    watch.host.setPermission('motion', 'denied');

    expect(watch.getViewModel().headline.text).toBe('Motion is off');
  });

  it('keeps the game count and the battery warning during a rest', async () => {
    const watch = await launchWatch();
    await watch.startMatch([11, 0]);

    watch.host.setBatteryPercent(8);

    expect(['progress', 'battery'].map((id) => watch.findStatusItem(id).text)).toEqual(['Games 1–0', '8%']);
  });

  it('gives no cue during a game', async () => {
    const watch = await launchWatch();
    await watch.startMatch([10, 0]);

    await watch.playSwings(10, WEAK_SHOT);

    expect(watch.getViewModel()).not.toHaveProperty('cue');
  });

  it('gives a cue that names its shot between games', async () => {
    const watch = await launchWatch();
    await watch.startMatch([10, 0]);
    await watch.playSwings(10, WEAK_SHOT);

    await watch.playRallies('me');

    expect(watch.getViewModel().cue.text).toMatch(/^Drive: \w+/);
  });
});

describe('the summary', () => {
  it('shows the result and the games', async () => {
    const watch = await launchWatch();
    await watch.startMatch([11, 7], [9, 11], [11, 3], [12, 10]);

    await watch.tapControls('endSession');

    expect(watch.findBlock('result').text).toBe('Won 3–1');
    expect(watch.findBlock('games').text).toBe('11–7, 9–11, 11–3, 12–10');
  });

  it.each([
    ['Unfinished 7–5', [[7, 5]]],
    ['Unfinished 1–0', [[11, 5], [2, 2]]],
  ])('is headlined %s at %j', async (expectedText, gameScores) => {
    const watch = await launchWatch();
    await watch.startMatch(...gameScores);

    await watch.tapControls('endSession');

    expect(watch.findBlock('result').text).toBe(expectedText);
  });

  it('names a student', async () => {
    const watch = await launchWatch();
    await watch.pushSettings({ profiles: [createPhoneProfile({ id: 'amira', name: 'Amira Khan' })] });

    await watch.tapControls('openScreen:player', 'selectProfile:amira', 'startPractice', 'endSession');

    expect(watch.findBlock('size').text).toMatch(/^Amira · 0\sswings/);
  });

  it('counts every swing under a grade', async () => {
    const watch = await launchWatch();
    await watch.tapControls('startPractice');
    await watch.playSwings(4);
    await watch.playSwings(3, WEAK_SHOT);

    await watch.tapControls('endSession');

    const { figures } = watch.findBlock('grades');
    expect(figures.reduce((total, figure) => total + Number(figure.value), 0)).toBe(7);
  });

  it('shows the first of the saved tips', async () => {
    const watch = await launchWatch();
    await watch.tapControls('startPractice');
    await watch.playSwings(10, WEAK_SHOT);
    await watch.tapControls('endSession');
    const { text } = watch.findBlock('tip');

    await watch.tapControls('saveSession');

    const [{ tips }] = await watch.pullPayloads();
    expect(text).toBe(tips[0].text);
  });
});
