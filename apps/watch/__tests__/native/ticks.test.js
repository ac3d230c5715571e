import { createNativeError } from '../../../../test/factories/androidMessages.js';
import { flushPromises, TinlessSession } from '../support/nativeModules.js';
import { startTicks, stopTicks, waitUntilTicksStop } from '../../src/native/ticks.js';

function isResolved(promise) {
  return Promise.race([promise.then(() => true), flushPromises().then(() => false)]);
}

it("keeps the service's task waiting until the ticks stop", async () => {
  await startTicks({ intervalMs: 1000 });
  const task = waitUntilTicksStop();
  expect(await isResolved(task)).toBe(false);

  await stopTicks();

  expect(await isResolved(task)).toBe(true);
});

it('ends a task that starts after the ticks have stopped', async () => {
  await Promise.all([startTicks({ intervalMs: 1000 }), stopTicks()]);

  expect(await isResolved(waitUntilTicksStop())).toBe(true);
});

it('starts the ticks even when the system refuses the service', async () => {
  const error = createNativeError('ForegroundServiceStartNotAllowedException', 'Not allowed');
  TinlessSession.startService.mockRejectedValue(error);

  await expect(startTicks({ intervalMs: 1000 })).rejects.toBe(error);

  expect(TinlessSession.startTicks).toHaveBeenCalledWith(1000);
});
