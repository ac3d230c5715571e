import {
  describe, expect, it, vi,
} from 'vitest';
import { launchWatch, MINUTE_MS } from '../../../../test/factories/watch.js';

async function saveSessions(sessionCount, hostOptions) {
  const watch = await launchWatch(hostOptions);
  for (let index = 0; index < sessionCount; index += 1) {
    await watch.tapControls('startPractice', 'endSession', 'saveSession');
  }
  watch.clearEffects();
  return watch;
}

describe('the outbox', () => {
  it('shows how many sessions are pending, also after a restart', async () => {
    const watch = await saveSessions(2);

    await watch.host.launchApp();

    expect(watch.findBlock('notice').text).toBe('2 sessions to sync');
  });

  it('deletes only acknowledged sessions', async () => {
    const watch = await saveSessions(2);

    await watch.acknowledgeSessions('session-1', 'session-1', 'unknown');

    expect([...watch.host.files.keys()]).toEqual(['settings.json', 'outbox-session-2.json']);
  });

  it('ignores an acknowledgement of the session in play', async () => {
    const watch = await launchWatch();
    await watch.startMatch([1, 0]);

    await watch.acknowledgeSessions('session-1');

    expect(watch.listEffects('deleteFile')).toEqual([]);
  });

  it('ignores a message of a newer version', async () => {
    const watch = await saveSessions(1);
    const messageText = JSON.stringify({ schemaVersion: 2, kind: 'ack', sessionIds: ['session-1'] });

    watch.host.emitEvent({ type: 'phoneMessage', messageText });
    await watch.waitUntilIdle();

    expect(watch.listEffects('deleteFile')).toEqual([]);
  });

  it('sends again at launch', async () => {
    const watch = await saveSessions(1);

    await watch.host.launchApp();

    expect(watch.listEffects('sendFile')).toMatchObject([{ sessionId: 'session-1' }]);
  });

  it('sends again when the phone comes back', async () => {
    const watch = await saveSessions(1);

    watch.link.setReachable(false);
    watch.link.setReachable(true);
    await watch.waitUntilIdle();

    expect(watch.listEffects('sendFile')).toHaveLength(1);
  });

  it('sends again after 5 minutes without an acknowledgement', async () => {
    const watch = await saveSessions(1);

    await watch.host.advanceTime(5 * MINUTE_MS);
    await watch.tapControls('openScreen:drill', 'openScreen:home');

    expect(watch.listEffects('sendFile')).toHaveLength(1);
  });

  it('sends nothing during play', async () => {
    const watch = await saveSessions(1);

    await watch.startMatch();
    await watch.host.advanceTime(10 * MINUTE_MS);
    await watch.playRallies('me');

    expect(watch.listEffects('sendFile')).toEqual([]);
  });

  it('repeats a send that failed before the link was active', async () => {
    const watch = await launchWatch();
    vi.spyOn(watch.link.watchEndpoint, 'sendSession').mockRejectedValueOnce(new Error('Not activated'));
    await watch.tapControls('startPractice', 'endSession', 'saveSession');

    watch.host.emitEvent({ type: 'link', isReachable: false });

    expect(await watch.pullPayloads()).toHaveLength(1);
  });
});
