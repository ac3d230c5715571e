import { Appearance } from 'react-native';
import { createErrorLog } from '../services/errorLog/errorLog.js';
import { createBilling } from './billing.js';
import { getServerUrl } from './buildSettings.js';
import { openDatabase } from './database.js';
import { dialogs } from './dialogs.js';
import { files } from './files.js';
import { haptics } from './haptics.js';
import { health } from './health.js';
import { imageCapture } from './imageCapture.js';
import { keyValueStore } from './keyValueStore.js';
import { getDeviceLocale } from './locale.js';
import { shareSheet } from './shareSheet.js';
import { tokenStore } from './tokenStore.js';
import { createUuid } from './uuid.js';
import { watchLink } from './watchLink.js';

const { logError, readErrorLog } = createErrorLog(keyValueStore);

export const services = {
  billing: createBilling(logError),
  createUuid,
  dialogs,
  fetch,
  files,
  haptics,
  health,
  imageCapture,
  keyValueStore,
  locale: getDeviceLocale(),
  logError,
  openDatabase,
  readErrorLog,
  serverUrl: getServerUrl(),
  setColorScheme: Appearance.setColorScheme,
  shareSheet,
  tokenStore,
  watchLink,
};
