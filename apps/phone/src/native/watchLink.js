import { encodeAckMessage, encodeSettingsMessage, encodeStyleMessage } from '@tinless/core';
import { NativeEventEmitter, NativeModules } from 'react-native';

const { TinlessWatchLink } = NativeModules;

/** Lists the inbox. Each payload is read on demand, so that only one is in memory at a time. */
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
  pushStyle: (style) => TinlessWatchLink.sendStyle(style.profileId, encodeStyleMessage(style)),
  getStatus,
  onChange,
};
