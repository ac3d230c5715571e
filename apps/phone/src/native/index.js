import { Appearance } from 'react-native';
import { openDatabase } from './database.js';
import { dialogs } from './dialogs.js';
import { haptics } from './haptics.js';
import { imageCapture } from './imageCapture.js';
import { keyValueStore } from './keyValueStore.js';
import { shareSheet } from './shareSheet.js';
import { tokenStore } from './tokenStore.js';
import { createUuid } from './uuid.js';

export const services = {
  createUuid,
  dialogs,
  fetch,
  haptics,
  imageCapture,
  keyValueStore,
  openDatabase,
  setColorScheme: Appearance.setColorScheme,
  shareSheet,
  tokenStore,
};
