import { NativeModules } from 'react-native';
import { PHONE_MESSAGES } from '../../../../test/factories/androidMessages.js';

const resolveTo = (value) => jest.fn(async () => value);
const EMITTER_METHODS = { addListener() {}, removeListeners() {} };

export const TinlessBilling = {};
export const TinlessBuildSettings = {};
export const TinlessHealth = {};
export const TinlessWatchLink = {};

// An adapter reads its module when it is imported, so a test imports this file first.
Object.assign(NativeModules, {
  TinlessBilling, TinlessBuildSettings, TinlessHealth, TinlessWatchLink,
});

beforeEach(() => {
  Object.assign(TinlessBilling, EMITTER_METHODS, {
    getOffers: resolveTo([PHONE_MESSAGES.offer]),
    purchaseOffer: resolveTo(PHONE_MESSAGES.purchaseResult),
    getTransactions: resolveTo([]),
    finishTransaction: resolveTo(null),
    syncTransactions: resolveTo(null),
  });
  Object.assign(TinlessBuildSettings, {
    getConstants: jest.fn(() => PHONE_MESSAGES.buildSettings),
  });
  Object.assign(TinlessHealth, {
    getAuthorization: resolveTo(PHONE_MESSAGES.authorization),
    requestAuthorization: resolveTo(null),
    writeWorkout: resolveTo('record-1'),
  });
  Object.assign(TinlessWatchLink, EMITTER_METHODS, {
    listInbox: resolveTo(['session-1', 'session-2']),
    readInboxSession: resolveTo('{"schemaVersion":1}'),
    sendAck: resolveTo(null),
    sendSettings: resolveTo(null),
    sendStyle: resolveTo(null),
    getLinkState: resolveTo(PHONE_MESSAGES.linkState),
  });
});
