import {
  describe, expect, it, vi,
} from 'vitest';
import { launchWatch } from '../../../../test/factories/watch.js';
import {
  FIRST_RESEND_DELAY_MS, MAX_ACTIVE_TRANSFER_COUNT, TRANSFER_TIMEOUT_MS,
} from '../../src/link/transferQueue.js';

const listSentIds = (watch) => watch.listEffects('sendFile').map((effect) => effect.sessionId);
const stallTransfers = (watch) => vi.spyOn(watch.link.watchEndpoint, 'sendSession').mockImplementation(() => {});

async function saveSessions(watch, sessionCount) {
  for (let index = 0; index < sessionCount; index += 1) {
    await watch.tapControls('startPractice', 'endSession', 'saveSession');
  }
}

async function deliverSessions(sessionCount) {
  const watch = await launchWatch();
  await saveSessions(watch, sessionCount);
  watch.clearEffects();
  return watch;
}

function requestSync(watch, overrides) {
  const syncRequest = {
    id: 1, inboxSessionIds: [], styleChecksumByProfileId: {}, isReportRequired: false,
  };
  return watch.pushSettings({ syncRequest: { ...syncRequest, ...overrides } });
}

async function launchAfter(watch, delayMs) {
  watch.clearEffects();
  watch.host.skipTime(delayMs);
  await watch.host.launchApp();
}

describe('a delivered session', () => {
  it('is not sent again at launch', async () => {
    const watch = await deliverSessions(2);

    await watch.host.launchApp();

    expect(listSentIds(watch)).toEqual([]);
  });

  it('is not sent again when the phone becomes reachable', async () => {
    const watch = await deliverSessions(2);

    watch.link.setReachable(false);
    watch.link.setReachable(true);
    await watch.waitUntilIdle();

    expect(listSentIds(watch)).toEqual([]);
  });

  it('is sent again at a sync request, unless it is in the phone’s inbox', async () => {
    const watch = await deliverSessions(2);

    await requestSync(watch, { inboxSessionIds: ['session-1'] });

    expect(listSentIds(watch)).toEqual(['session-2']);
  });

  it('is not sent again when the host repeats a sync request after a launch', async () => {
    const watch = await deliverSessions(1);
    await requestSync(watch);
    await launchAfter(watch, 0);

    await requestSync(watch);

    expect(listSentIds(watch)).toEqual([]);
  });

  it('is not sent during play', async () => {
    const watch = await deliverSessions(1);
    await watch.startMatch();

    await requestSync(watch);

    expect(listSentIds(watch)).toEqual([]);
  });

  it('is sent again after FIRST_RESEND_DELAY_MS, oldest first and a few at a time', async () => {
    const watch = await deliverSessions(5);

    await launchAfter(watch, FIRST_RESEND_DELAY_MS);

    expect(listSentIds(watch)).toEqual(['session-1', 'session-2', 'session-3']);
  });

  it('waits longer for the second resend', async () => {
    const watch = await deliverSessions(1);
    await launchAfter(watch, FIRST_RESEND_DELAY_MS);

    await launchAfter(watch, 2 * FIRST_RESEND_DELAY_MS);

    expect(listSentIds(watch)).toEqual([]);
  });

  it('starts a new delay when the outbox was empty', async () => {
    const watch = await deliverSessions(1);
    await launchAfter(watch, FIRST_RESEND_DELAY_MS);
    await watch.acknowledgeSessions('session-1');
    await saveSessions(watch, 1);

    await launchAfter(watch, FIRST_RESEND_DELAY_MS);

    expect(listSentIds(watch)).toEqual(['session-2']);
  });

  it('is resent before those of the previous resend', async () => {
    const watch = await deliverSessions(5);
    await launchAfter(watch, FIRST_RESEND_DELAY_MS);

    await launchAfter(watch, 4 * FIRST_RESEND_DELAY_MS);

    expect(listSentIds(watch)).toEqual(['session-4', 'session-5', 'session-1']);
  });

  it('is sent again when a clock that was far ahead is corrected', async () => {
    const watch = await deliverSessions(1);
    watch.host.shiftWallClock(-100 * FIRST_RESEND_DELAY_MS);

    await launchAfter(watch, 0);

    expect(listSentIds(watch)).toEqual(['session-1']);
  });
});

describe('repeated transfers', () => {
  it('are limited to MAX_ACTIVE_TRANSFER_COUNT at a time', async () => {
    const watch = await deliverSessions(5);
    stallTransfers(watch);

    await requestSync(watch);

    expect(listSentIds(watch)).toHaveLength(MAX_ACTIVE_TRANSFER_COUNT);
  });

  it('continue as each one is delivered', async () => {
    const watch = await deliverSessions(5);

    await requestSync(watch);

    expect(listSentIds(watch)).toHaveLength(5);
  });
});

describe('a session that is not delivered', () => {
  it('is queued once while the phone is unreachable, however many wait', async () => {
    const watch = await launchWatch();
    watch.link.setReachable(false);

    await saveSessions(watch, 5);
    await watch.host.launchApp();

    expect(listSentIds(watch)).toHaveLength(5);
  });

  it('is offered again at a launch with the phone reachable', async () => {
    const watch = await launchWatch();
    stallTransfers(watch);
    await saveSessions(watch, 1);

    await launchAfter(watch, 0);

    expect(listSentIds(watch)).toEqual(['session-1']);
  });

  it.each([
    ['is not retried at once', 0, 1],
    ['is retried after TRANSFER_TIMEOUT_MS', TRANSFER_TIMEOUT_MS, 2],
  ])('%s when its transfer fails', async (_, delayMs, expectedCount) => {
    const watch = await launchWatch();
    stallTransfers(watch);
    await saveSessions(watch, 1);
    watch.host.emitEvent({ type: 'transferFinished', sessionId: 'session-1', isDelivered: false });

    watch.host.skipTime(delayMs);
    await watch.tapControls('openScreen:player');

    expect(listSentIds(watch)).toHaveLength(expectedCount);
  });

  it('is queued when the link becomes active, after a send that failed before', async () => {
    const watch = await launchWatch();
    vi.spyOn(watch.link.watchEndpoint, 'sendSession').mockRejectedValueOnce(new Error('Not activated'));
    await saveSessions(watch, 1);

    watch.host.emitEvent({ type: 'link', isReachable: false });

    expect(await watch.pullPayloads()).toHaveLength(1);
  });
});
