import { describe, expect, it } from 'vitest';
import { launchWatch } from '../../../../test/factories/watch.js';

async function saveSessions(sessionCount, hostOptions) {
  const watch = await launchWatch(hostOptions);
  for (let index = 0; index < sessionCount; index += 1) {
    await watch.tapControls('startPractice', 'endSession', 'saveSession');
  }
  watch.clearEffects();
  return watch;
}

const listDeletedNames = (watch) => watch.listEffects('deleteFile').map((effect) => effect.name);

describe('the outbox', () => {
  it('shows how many sessions are pending, also after a restart', async () => {
    const watch = await saveSessions(2);

    await watch.host.launchApp();

    expect(watch.findBlock('notice').text).toBe('2 sessions to sync');
  });

  it('deletes only acknowledged sessions', async () => {
    const watch = await saveSessions(2);

    await watch.acknowledgeSessions('session-1', 'session-1', 'unknown');

    expect(listDeletedNames(watch)).toEqual(['outbox-session-1.json']);
  });

  it('ignores an acknowledgement of the session in play', async () => {
    const watch = await launchWatch();
    await watch.startMatch([1, 0]);
    watch.clearEffects();

    await watch.acknowledgeSessions('session-1');

    expect(watch.listEffects('deleteFile')).toEqual([]);
  });

  it('ignores a message of a newer version', async () => {
    const watch = await saveSessions(1);
    const messageText = JSON.stringify({ schemaVersion: 99, kind: 'ack', sessionIds: ['session-1'] });

    watch.host.emitEvent({ type: 'phoneMessage', messageText });
    await watch.waitUntilIdle();

    expect(watch.listEffects('deleteFile')).toEqual([]);
  });

  it('deletes each file once when an acknowledgement repeats before the deletes end', async () => {
    const watch = await saveSessions(2);
    const sessionIds = ['session-1', 'session-2'];

    await Promise.all([1, 2, 3].map(() => watch.acknowledgeSessions(...sessionIds)));

    expect(listDeletedNames(watch)).toHaveLength(2);
  });

  it('lets a journal write precede all but one of the waiting deletes', async () => {
    const watch = await saveSessions(5);
    await watch.startMatch();
    watch.host.skipTime(1000);
    watch.clearEffects();

    watch.link.watchLink.ack([1, 2, 3, 4, 5].map((index) => `session-${index}`));
    watch.host.getRuntime().sendTap('awardPoint:me');
    await watch.waitUntilIdle();

    const fileEffects = watch.host.effectLog.filter((effect) => effect.queue === 'file');
    expect(fileEffects.findIndex((effect) => effect.type === 'appendFile')).toBe(1);
  });
});

describe('an acknowledged session whose journal could not be deleted at its save', () => {
  async function saveWithJournal() {
    const watch = await launchWatch();
    await watch.tapControls('startPractice', 'endSession');
    watch.host.setDeleteFailing(true);
    await watch.tapControls('saveSession');
    watch.clearEffects();
    return watch;
  }

  it('has its journal deleted before its outbox file', async () => {
    const watch = await saveWithJournal();
    watch.host.setDeleteFailing(false);

    await watch.acknowledgeSessions('session-1');

    expect(listDeletedNames(watch)).toEqual(['journal-session-1.jsonl', 'outbox-session-1.json']);
  });

  it('is not saved again after a crash between the two deletes', async () => {
    const watch = await saveWithJournal();
    watch.host.setDeleteFailing(false);
    await watch.host.launchApp();
    watch.host.killAfterEffects(1);
    await watch.acknowledgeSessions('session-1');
    watch.clearEffects();

    await watch.host.launchApp();

    expect(watch.listEffects('saveWorkout')).toEqual([]);
  });

  it('keeps its outbox file while the journal cannot be deleted', async () => {
    const watch = await saveWithJournal();

    await watch.acknowledgeSessions('session-1');

    expect(listDeletedNames(watch)).toEqual(['journal-session-1.jsonl']);
  });
});
