import { DeviceEventEmitter, NativeModules } from 'react-native';
import { createDataLayerLink } from './dataLayerLink.js';
import { readFile } from './files.js';
import { logError } from './logError.js';

const { TinlessFiles, TinlessPhoneLink } = NativeModules;

const listeners = new Set();

const link = createDataLayerLink({
  TinlessPhoneLink,
  listFileNames: () => TinlessFiles.listNames(),
  emitEvent: (event) => listeners.forEach((listener) => listener(event)),
  readFile,
  logError,
});

export const { sendFile, waitUntilLinkIdle } = link;

/** Sends the listeners the phone's waiting messages, then whether the phone is reachable. */
export function reportPhoneLink() {
  link.reportMessages();
  link.reportReachability();
}

export function addPhoneLinkListeners(listener) {
  listeners.add(listener);
  return [
    DeviceEventEmitter.addListener('phoneMessagesChanged', link.reportMessages),
    DeviceEventEmitter.addListener('phoneReachabilityChanged', reportPhoneLink),
    { remove: () => listeners.delete(listener) },
  ];
}
