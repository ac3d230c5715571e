import { encodeAckMessage } from '@tinless/core';
import pLimit from 'p-limit';
import { DeviceEventEmitter, NativeModules } from 'react-native';
import { readFile } from './files.js';
import { logError } from './logError.js';

const { TinlessFiles, TinlessPhoneLink } = NativeModules;

const runInOrder = pLimit(1);
const transferListeners = new Set();
let isMessageReadQueued = false;

/** Runs Data Layer calls one at a time. After a failure, data items remain for the next read. */
function enqueueTask(operation, runTask) {
  runInOrder(runTask).catch((error) => logError(operation, error));
}

/** The Data Layer is shared by all of the phone's watches, so another's acknowledgement is left. */
async function reportAcks(listener) {
  const fileNames = new Set(await TinlessFiles.listNames());
  const sessionIds = (await TinlessPhoneLink.listAcks())
    .filter((sessionId) => fileNames.has(`outbox-${sessionId}.json`));
  if (sessionIds.length === 0) return;
  listener({ type: 'phoneMessage', messageText: encodeAckMessage(sessionIds) });
  for (const sessionId of sessionIds) await TinlessPhoneLink.deleteAck(sessionId);
}

async function reportTexts(listener, readTexts) {
  for (const messageText of await readTexts()) listener({ type: 'phoneMessage', messageText });
}

/** One read serves every change event that precedes its start. */
function reportMessages(listener) {
  if (isMessageReadQueued) return;
  isMessageReadQueued = true;
  enqueueTask('link.readAcks', () => {
    isMessageReadQueued = false;
    return reportAcks(listener);
  });
  enqueueTask('link.readStyles', () => reportTexts(listener, () => TinlessPhoneLink.readNewStyles()));
  enqueueTask('link.readSettings', () => reportTexts(listener, () => TinlessPhoneLink.readSettings()));
}

/** Sends listener the phone's waiting messages, then whether the phone is reachable. */
export function reportPhoneLink(listener) {
  reportMessages(listener);
  enqueueTask('link.readReachability', async () => {
    listener({ type: 'link', isReachable: await TinlessPhoneLink.isPhoneReachable() });
  });
}

export function addPhoneLinkListeners(listener) {
  transferListeners.add(listener);
  return [
    DeviceEventEmitter.addListener('phoneMessagesChanged', () => reportMessages(listener)),
    DeviceEventEmitter.addListener('phoneReachabilityChanged', () => reportPhoneLink(listener)),
    { remove: () => transferListeners.delete(listener) },
  ];
}

async function putSession({ name, sessionId }) {
  let isDelivered = false;
  try {
    if (!await TinlessPhoneLink.isSessionQueued(sessionId)) {
      await TinlessPhoneLink.sendSession(sessionId, await readFile({ name }));
    }
    isDelivered = true;
  } finally {
    transferListeners.forEach((listener) => listener({ type: 'transferFinished', sessionId, isDelivered }));
  }
}

/**
 * Returns without waiting for the Data Layer, which must not delay the journal's writes. A stored
 * data item counts as delivered, because it remains until the phone deletes it.
 */
export function sendFile(effect) {
  enqueueTask('link.sendFile', () => putSession(effect));
}

/** Resolves when the Data Layer calls made so far have succeeded, failed or timed out. */
export function waitUntilLinkIdle() {
  return runInOrder(() => {});
}
