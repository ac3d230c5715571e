import { describe, expect, it } from 'vitest';
import { launchWatch } from '../../../../test/factories/watch.js';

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

    expect(watch.getViewModel().cue.text).not.toBe('');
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
  it('keeps its cue for the rest between games', async () => {
    const watch = await launchWatch();
    await watch.startMatch([10, 0]);
    await watch.playSwings(10, WEAK_SHOT);
    const rallyViewModel = watch.getViewModel();

    await watch.playRallies('me');

    expect(rallyViewModel).not.toHaveProperty('cue');
    expect(watch.getViewModel().cue.text).not.toMatch(/^(Games|$)/);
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
