import { encodeSettingsMessage } from '@tinless/core';
import { DeviceEventEmitter } from 'react-native';
import { createNativeError, WATCH_MESSAGES } from '../../../../test/factories/androidMessages.js';
import { flushPromises, textByFileName, TinlessPhoneLink } from '../support/nativeModules.js';
import {
  addPhoneLinkListeners, reportPhoneLink, sendFile, waitUntilLinkIdle,
} from '../../src/native/phoneLink.js';

const SETTINGS_TEXT = encodeSettingsMessage({ speedUnit: 'mph', profiles: [] });

async function listReportedEvents() {
  const events = [];
  reportPhoneLink((event) => events.push(event));
  await flushPromises();
  return events;
}

it('reports waiting messages before the link, which triggers resending', async () => {
  TinlessPhoneLink.readAcks.mockResolvedValue([WATCH_MESSAGES.ack]);
  TinlessPhoneLink.readSettings.mockResolvedValue([SETTINGS_TEXT]);

  expect(await listReportedEvents()).toEqual([
    { type: 'phoneMessage', messageText: WATCH_MESSAGES.ack.messageText },
    { type: 'phoneMessage', messageText: SETTINGS_TEXT },
    { type: 'link', isReachable: true },
  ]);
});

it('deletes an acknowledgement that it has reported', async () => {
  TinlessPhoneLink.readAcks.mockResolvedValue([WATCH_MESSAGES.ack]);

  await listReportedEvents();

  expect(TinlessPhoneLink.deleteAck).toHaveBeenCalledWith(WATCH_MESSAGES.ack.sessionId);
});

it('still reports the link when the messages cannot be read', async () => {
  TinlessPhoneLink.readAcks.mockRejectedValue(createNativeError('ApiException', '4005: asset unavailable'));
  TinlessPhoneLink.isPhoneReachable.mockResolvedValue(false);

  expect(await listReportedEvents()).toEqual([{ type: 'link', isReachable: false }]);
});

it('reports a message that arrives while the app runs', async () => {
  const listener = jest.fn();
  const subscriptions = addPhoneLinkListeners(listener);
  TinlessPhoneLink.readSettings.mockResolvedValue([SETTINGS_TEXT]);

  DeviceEventEmitter.emit('phoneMessagesChanged', {});
  await flushPromises();
  subscriptions.forEach((subscription) => subscription.remove());

  expect(listener).toHaveBeenCalledWith({ type: 'phoneMessage', messageText: SETTINGS_TEXT });
});

describe('sendFile', () => {
  const EFFECT = { name: 'outbox-session-2.json', sessionId: 'session-2' };

  beforeEach(() => {
    textByFileName.set(EFFECT.name, '{}');
  });

  it('has handed the session to the Data Layer once the link is idle', async () => {
    sendFile(EFFECT);
    await waitUntilLinkIdle();

    expect(TinlessPhoneLink.sendSession).toHaveBeenCalledWith('session-2', '{}');
  });

  it('does not send a session that the Data Layer already holds', async () => {
    TinlessPhoneLink.isSessionQueued.mockResolvedValue(true);

    sendFile(EFFECT);
    await flushPromises();

    expect(TinlessPhoneLink.sendSession).not.toHaveBeenCalled();
  });

  it('leaves the link idle after a timeout', async () => {
    const error = createNativeError('TimeoutCancellationException', 'Timed out waiting for 30000 ms');
    TinlessPhoneLink.sendSession.mockRejectedValue(error);

    sendFile(EFFECT);

    await expect(waitUntilLinkIdle()).resolves.toBeUndefined();
  });
});
