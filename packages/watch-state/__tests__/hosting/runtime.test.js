import {
  describe, expect, it, vi,
} from 'vitest';
import { launchWatch } from '../../../../test/factories/watch.js';
import { createWatchRuntime, TAP_DEBOUNCE_MS } from '../../src/index.js';

describe('the runtime', () => {
  it('does not notify listeners of motion and ticks that leave the view model unchanged', async () => {
    const watch = await launchWatch();
    await watch.tapControls('startPractice');
    const listener = vi.fn();
    watch.host.getRuntime().subscribe(listener);

    watch.host.emitEvent({ type: 'motion', samples: [0, 0, 0, 9.81, 0, 0, 0] });
    await watch.host.advanceTime(20000);

    expect(listener).not.toHaveBeenCalled();
  });

  it('starts no file effect while an earlier one is running', async () => {
    const startedEffects = [];
    const runtime = createWatchRuntime({
      getLaunchState: async () => ({ files: [], permissions: { motion: 'granted', health: 'granted' }, capabilities: {} }),
      readClock: () => ({ epochMs: 0, monotonicMs: 0, utcOffsetMinutes: 0 }),
      createUuid: () => 'session-1',
      subscribeToEvents() {},
      runEffect: (effect) => new Promise(() => { startedEffects.push(effect); }),
    });
    await runtime.startApp();

    runtime.sendTap('startPractice');
    await new Promise((resolve) => { setImmediate(resolve); });

    expect(startedEffects.filter(({ queue }) => queue === 'file')).toHaveLength(1);
  });

  it("logs a failed effect's type and error", async () => {
    const watch = await launchWatch();
    watch.host.setStorageFull(true);

    await watch.tapControls('startPractice');

    expect(watch.host.errorLog).toContainEqual({
      operation: 'effect.appendFile',
      error: expect.objectContaining({ message: expect.stringContaining('No space left') }),
    });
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
    watch.host.skipTime(TAP_DEBOUNCE_MS);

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
