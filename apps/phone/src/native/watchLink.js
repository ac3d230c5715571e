import { encodeAckMessage, encodeSettingsMessage } from '@tinless/core';
import { NativeEventEmitter, NativeModules } from 'react-native';

const { TinlessWatchLink } = NativeModules;

/** A payload is read on demand, so that months of waiting sessions are never in memory together. */
async function pullPending() {
  return (await TinlessWatchLink.listInbox()).map((sessionId) => ({
    sessionId, readPayloadText: () => TinlessWatchLink.readInboxSession(sessionId),
  }));
}

async function getStatus() {
  const { isPaired, isAppInstalled, isReachable } = await TinlessWatchLink.getLinkState();
  if (!isPaired) return 'notPaired';
  if (!isAppInstalled) return 'notInstalled';
  return isReachable ? 'connected' : 'unreachable';
}

function onChange(listener) {
  const subscription = new NativeEventEmitter(TinlessWatchLink)
    .addListener('watchLinkChanged', () => listener());
  return () => subscription.remove();
}

export const watchLink = {
  pullPending,
  ack: (sessionIds) => TinlessWatchLink.sendAck(sessionIds, encodeAckMessage(sessionIds)),
  pushSettings: (settings) => TinlessWatchLink.sendSettings(encodeSettingsMessage(settings)),
  getStatus,
  onChange,
};
