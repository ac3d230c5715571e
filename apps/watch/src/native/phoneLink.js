import { DeviceEventEmitter, NativeModules } from 'react-native';
import { readFile } from './files.js';

const { TinlessPhoneLink } = NativeModules;

const acknowledgedSessionIds = new Set();
let lastTask = Promise.resolve();

/**
 * Runs Data Layer calls in order. A failure loses nothing: the phone's messages wait for the next
 * read, and the outbox sends a session again until it is acknowledged.
 */
function enqueueTask(runTask) {
  lastTask = lastTask.then(runTask).catch(() => {});
}

async function reportAcks(listener) {
  for (const { sessionId, messageText } of await TinlessPhoneLink.readAcks()) {
    acknowledgedSessionIds.add(sessionId);
    listener({ type: 'phoneMessage', messageText });
    await TinlessPhoneLink.deleteAck(sessionId);
  }
}

async function reportSettings(listener) {
  for (const messageText of await TinlessPhoneLink.readSettings()) {
    listener({ type: 'phoneMessage', messageText });
  }
}

async function reportReachability(listener) {
  listener({ type: 'link', isReachable: await TinlessPhoneLink.isPhoneReachable() });
}

function reportMessages(listener) {
  enqueueTask(() => reportAcks(listener));
  enqueueTask(() => reportSettings(listener));
}

/** Sends listener the phone's waiting messages, then whether the phone is in reach. */
export function reportPhoneLink(listener) {
  reportMessages(listener);
  enqueueTask(() => reportReachability(listener));
}

export function addPhoneLinkListeners(listener) {
  return [
    DeviceEventEmitter.addListener('phoneMessagesChanged', () => reportMessages(listener)),
    DeviceEventEmitter.addListener('phoneReachabilityChanged', () => reportPhoneLink(listener)),
  ];
}

/** Returns without waiting for the Data Layer, which must never delay the journal's writes. */
export function sendFile({ name, sessionId }) {
  enqueueTask(async () => {
    // At launch the outbox sends its sessions before the waiting acknowledgements are read.
    if (acknowledgedSessionIds.has(sessionId)) return;
    if (await TinlessPhoneLink.isSessionQueued(sessionId)) return;
    await TinlessPhoneLink.sendSession(sessionId, await readFile({ name }));
  });
}

/** Resolves when the Data Layer calls made so far have succeeded, failed or timed out. */
export function waitUntilLinkIdle() {
  return lastTask;
}
