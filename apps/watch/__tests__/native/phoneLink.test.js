import { encodeAckMessage } from '@tinless/core';
import { DeviceEventEmitter } from 'react-native';
import { createNativeError } from '../../../../test/factories/androidMessages.js';
import { textByFileName, TinlessPhoneLink } from '../support/nativeModules.js';
import {
  addPhoneLinkListeners, reportPhoneLink, sendFile, waitUntilLinkIdle,
} from '../../src/native/phoneLink.js';

const EFFECT = { name: 'outbox-session-2.json', sessionId: 'session-2' };

let events;
let subscriptions;

beforeEach(() => {
  events = [];
  subscriptions = addPhoneLinkListeners((event) => events.push(event));
  textByFileName.set(EFFECT.name, '{}');
  jest.spyOn(console, 'error').mockImplementation(() => {});
});

afterEach(() => subscriptions.forEach((subscription) => subscription.remove()));

async function reportAndWait() {
  reportPhoneLink();
  await waitUntilLinkIdle();
}

describe('reportPhoneLink', () => {
  it('reports acknowledgements and styles before the settings and the link', async () => {
    TinlessPhoneLink.listAcks.mockResolvedValue(['session-2']);
    TinlessPhoneLink.readNewStyles.mockResolvedValue(['style']);
    TinlessPhoneLink.readSettings.mockResolvedValue(['settings']);

    await reportAndWait();

    expect(events).toEqual([
      { type: 'phoneMessage', messageText: encodeAckMessage(['session-2']) },
      { type: 'phoneMessage', messageText: 'style' },
      { type: 'phoneMessage', messageText: 'settings' },
      { type: 'link', isReachable: true },
    ]);
  });

  it('deletes only the acknowledgements of its own outbox files', async () => {
    TinlessPhoneLink.listAcks.mockResolvedValue(['session-2', 'other-watch']);

    await reportAndWait();

    expect(TinlessPhoneLink.deleteAck.mock.calls).toEqual([['session-2']]);
  });

  it('reports the link when the acknowledgements cannot be listed', async () => {
    TinlessPhoneLink.listAcks.mockRejectedValue(createNativeError('ApiException', '17: API not available'));
    TinlessPhoneLink.isPhoneReachable.mockResolvedValue(false);

    await reportAndWait();

    expect(events).toEqual([{ type: 'link', isReachable: false }]);
  });
});

describe('a burst of change events', () => {
  it('causes one read', async () => {
    TinlessPhoneLink.readSettings.mockResolvedValue(['settings']);

    for (let count = 0; count < 300; count += 1) DeviceEventEmitter.emit('phoneMessagesChanged', {});
    await waitUntilLinkIdle();

    expect(events).toEqual([{ type: 'phoneMessage', messageText: 'settings' }]);
  });
});

describe('sendFile', () => {
  async function sendAndWait() {
    sendFile(EFFECT);
    await waitUntilLinkIdle();
  }

  it('puts the file in the Data Layer and reports it as delivered', async () => {
    await sendAndWait();

    expect(TinlessPhoneLink.sendSession).toHaveBeenCalledWith('session-2', '{}');
    expect(events).toEqual([{ type: 'transferFinished', sessionId: 'session-2', isDelivered: true }]);
  });

  it('does not send a session that the Data Layer already holds', async () => {
    TinlessPhoneLink.isSessionQueued.mockResolvedValue(true);

    await sendAndWait();

    expect(TinlessPhoneLink.sendSession).not.toHaveBeenCalled();
  });

  it('reports a timeout as not delivered', async () => {
    const error = createNativeError('TimeoutCancellationException', 'Timed out waiting for 30000 ms');
    TinlessPhoneLink.sendSession.mockRejectedValue(error);

    await sendAndWait();

    expect(events).toMatchObject([{ isDelivered: false }]);
  });
});
