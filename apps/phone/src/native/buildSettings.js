import { NativeModules } from 'react-native';
import { resolveServerUrl } from '../config/serverUrl.js';

const { TinlessBuildSettings } = NativeModules;

export function getServerUrl() {
  const { serverUrl, isDebugBuild } = TinlessBuildSettings.getConstants();
  return resolveServerUrl({ configuredUrl: serverUrl, isDebugBuild });
}
