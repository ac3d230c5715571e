import {
  describe, expect, it, vi,
} from 'vitest';
import { launchWatch } from '../../../../test/factories/watch.js';

describe('the runtime', () => {
  it('notifies nobody of motion and ticks that change nothing visible', async () => {
    const watch = await launchWatch();
    await watch.tapControls('startPractice');
    const listener = vi.fn();
    watch.host.getRuntime().subscribe(listener);

    watch.host.emitEvent({ type: 'motion', samples: [0, 0, 0, 9.81, 0, 0, 0] });
    await watch.host.advanceTime(20000);

    expect(listener).not.toHaveBeenCalled();
  });
});

describe('the back gesture', () => {
  it('leaves the app from home', async () => {
    const watch = await launchWatch();

    expect(watch.host.getRuntime().goBack()).toBe(false);
  });

  it('returns home from match setup', async () => {
    const watch = await launchWatch();
    await watch.tapControls('openScreen:matchSetup');

    expect(watch.host.getRuntime().goBack()).toBe(true);
    expect(watch.getViewModel().screen).toBe('home');
  });

  it('does nothing during a match', async () => {
    const watch = await launchWatch();
    await watch.startMatch([1, 0]);

    expect(watch.host.getRuntime().goBack()).toBe(true);
    expect(watch.getViewModel().screen).toBe('live');
  });
});
