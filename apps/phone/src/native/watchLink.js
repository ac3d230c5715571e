import { encodeAckMessage, encodeSettingsMessage } from '@tinless/core';
import { NativeEventEmitter, NativeModules } from 'react-native';

const { TinlessWatchLink } = NativeModules;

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
  pullPending: () => TinlessWatchLink.readInbox(),
  ack: (sessionIds) => TinlessWatchLink.sendAck(sessionIds, encodeAckMessage(sessionIds)),
  pushSettings: (settings) => TinlessWatchLink.sendSettings(encodeSettingsMessage(settings)),
  getStatus,
  onChange,
};
