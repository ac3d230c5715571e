import { describe, expect, it } from 'vitest';
import { launchWatch, MINUTE_MS } from '../../../test/factories/watch.js';

describe('battery', () => {
  it.each([[null, 100], [10, 100], [9, 50]])('at %s percent samples at %i Hz', async (percent, sampleRateHz) => {
    const watch = await launchWatch();
    await watch.tapControls('startPractice');

    watch.host.setBatteryPercent(percent);

    expect(watch.listEffects('startSensors').at(-1)).toMatchObject({ sampleRateHz, batchIntervalMs: 100 });
  });

  it('dims the screen below 10 percent, until the session is saved', async () => {
    const watch = await launchWatch();
    await watch.tapControls('startPractice');

    watch.host.setBatteryPercent(9);
    await watch.saveSession();

    expect(watch.listEffects('setDimmed')).toMatchObject([{ isDimmed: true }, { isDimmed: false }]);
  });

  it('writes buffered swings at once below 5 percent', async () => {
    const watch = await launchWatch();
    await watch.tapControls('startPractice');
    await watch.playSwings(1);

    watch.host.setBatteryPercent(4);
    await watch.waitUntilIdle();
    await watch.host.launchApp();

    expect(watch.findBlock('body').text).toMatch(/^1\sswing/);
  });

  it('saves points scored below 5 percent, at a launch two hours later', async () => {
    const watch = await launchWatch();
    await watch.startMatch([3, 2]);
    watch.host.setBatteryPercent(4);
    await watch.playRallies('me');
    watch.host.skipTime(120 * MINUTE_MS);

    await watch.host.launchApp();

    const [payload] = await watch.pullPayloads();
    expect(payload.games).toMatchObject([{ myPoints: 4, oppPoints: 2 }]);
  });

  it('offers to resume after a restart below 5 percent', async () => {
    const watch = await launchWatch();
    await watch.startMatch([3, 2]);
    watch.host.setBatteryPercent(4);
    await watch.waitUntilIdle();

    await watch.host.launchApp();

    expect(watch.getViewModel().screen).toBe('resume');
  });
});

describe('ambient mode', () => {
  it('draws the score tiles as outlines', async () => {
    const watch = await launchWatch();
    await watch.startMatch();

    watch.host.setAmbient(true);

    expect(watch.findControl('awardPoint:me')).toMatchObject({
      fillColor: 'background', borderColor: 'accent', textColor: 'accent',
    });
  });
});
