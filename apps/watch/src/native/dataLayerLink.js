import { encodeAckMessage } from '@tinless/core';
import pLimit from 'p-limit';

/**
 * Returns the watch's end of the Wear OS Data Layer. TinlessPhoneLink is the native module, and
 * emitEvent receives the phoneMessage, link and transferFinished events.
 */
export function createDataLayerLink({
  TinlessPhoneLink, listFileNames, readFile, emitEvent, logError,
}) {
  const runInOrder = pLimit(1);
  let isMessageReadQueued = false;

  /** After a failure, the data items remain for the next read. */
  function enqueueTask(operation, runTask) {
    runInOrder(runTask).catch((error) => logError(operation, error));
  }

  const emitMessage = (messageText) => emitEvent({ type: 'phoneMessage', messageText });

  /** All of a phone's watches share the Data Layer, so another's acknowledgement is not deleted. */
  async function reportAcks() {
    const fileNames = new Set(await listFileNames());
    const sessionIds = (await TinlessPhoneLink.listAcks())
      .filter((sessionId) => fileNames.has(`outbox-${sessionId}.json`));
    if (sessionIds.length === 0) return;
    emitMessage(encodeAckMessage(sessionIds));
    for (const sessionId of sessionIds) await TinlessPhoneLink.deleteAck(sessionId);
  }

  /** Calls made before a read has started share that read. */
  function reportMessages() {
    if (isMessageReadQueued) return;
    isMessageReadQueued = true;
    enqueueTask('link.readAcks', () => {
      isMessageReadQueued = false;
      return reportAcks();
    });
    enqueueTask('link.readStyles', async () => (await TinlessPhoneLink.readNewStyles()).forEach(emitMessage));
    enqueueTask('link.readSettings', async () => (await TinlessPhoneLink.readSettings()).forEach(emitMessage));
  }

  function reportReachability() {
    enqueueTask('link.readReachability', async () => {
      emitEvent({ type: 'link', isReachable: await TinlessPhoneLink.isPhoneReachable() });
    });
  }

  /** A stored data item counts as delivered, because it remains until the phone deletes it. */
  async function putSession({ name, sessionId }) {
    let isDelivered = false;
    try {
      if (!await TinlessPhoneLink.isSessionQueued(sessionId)) {
        await TinlessPhoneLink.sendSession(sessionId, await readFile({ name }));
      }
      isDelivered = true;
    } finally {
      emitEvent({ type: 'transferFinished', sessionId, isDelivered });
    }
  }

  return {
    reportMessages,
    reportReachability,
    /** Returns without waiting for the Data Layer, which must not delay the journal's writes. */
    sendFile: (effect) => enqueueTask('link.sendFile', () => putSession(effect)),
    /** Resolves when the calls made so far have succeeded, failed or timed out. */
    waitUntilLinkIdle: () => runInOrder(() => {}),
  };
}
