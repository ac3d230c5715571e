import { Appearance } from 'react-native';
import { billing } from './billing.js';
import { getServerUrl } from './buildSettings.js';
import { openDatabase } from './database.js';
import { dialogs } from './dialogs.js';
import { files } from './files.js';
import { haptics } from './haptics.js';
import { health } from './health.js';
import { imageCapture } from './imageCapture.js';
import { keyValueStore } from './keyValueStore.js';
import { shareSheet } from './shareSheet.js';
import { tokenStore } from './tokenStore.js';
import { createUuid } from './uuid.js';
import { watchLink } from './watchLink.js';

export const services = {
  billing,
  createUuid,
  dialogs,
  fetch,
  files,
  haptics,
  health,
  imageCapture,
  keyValueStore,
  openDatabase,
  serverUrl: getServerUrl(),
  setColorScheme: Appearance.setColorScheme,
  shareSheet,
  tokenStore,
  watchLink,
};
