import { DeviceEventEmitter } from 'react-native';
import { createNativeError, PHONE_MESSAGES } from '../../../../test/factories/androidMessages.js';
import { TinlessWatchLink } from '../support/nativeModules.js';
import { watchLink } from '../../src/native/watchLink.js';

it("lists the inbox's sessions", async () => {
  expect(await watchLink.pullPending()).toMatchObject([{ sessionId: 'session-1' }, { sessionId: 'session-2' }]);
});

it('reads only the payload that is requested', async () => {
  const [, secondSession] = await watchLink.pullPending();

  expect(await secondSession.readPayloadText()).toBe('{"schemaVersion":1}');
  expect(TinlessWatchLink.readInboxSession.mock.calls).toEqual([['session-2']]);
});

it('rejects when the inbox cannot be listed', async () => {
  TinlessWatchLink.listInbox.mockRejectedValue(createNativeError('IOException', 'Could not list inbox'));

  await expect(watchLink.pullPending()).rejects.toThrow('Could not list inbox');
});

it('acknowledges with the ids to delete and the message for the watch', async () => {
  await watchLink.ack(['session-1']);

  const [sessionIds, messageText] = TinlessWatchLink.sendAck.mock.lastCall;
  expect(sessionIds).toEqual(['session-1']);
  expect(JSON.parse(messageText)).toMatchObject({ kind: 'ack', sessionIds });
});

it('sends the settings as a message', async () => {
  await watchLink.pushSettings({ speedUnit: 'mph', profiles: [] });

  const [messageText] = TinlessWatchLink.sendSettings.mock.lastCall;
  expect(JSON.parse(messageText)).toMatchObject({ kind: 'settings', speedUnit: 'mph' });
});

it('sends a style as a message under its profile id', async () => {
  await watchLink.pushStyle({ profileId: 'amy' });

  const [profileId, messageText] = TinlessWatchLink.sendStyle.mock.lastCall;
  expect(JSON.parse(messageText)).toMatchObject({ kind: 'style', profileId });
});

it('rejects when the settings cannot be queued', async () => {
  TinlessWatchLink.sendSettings.mockRejectedValue(createNativeError('ApiException', '17: API not available'));

  await expect(watchLink.pushSettings({ speedUnit: 'mph', profiles: [] })).rejects.toThrow('17');
});

it.each([
  ['connected', {}],
  ['unreachable', { isReachable: false }],
  ['notInstalled', { isReachable: false, isAppInstalled: false }],
  ['notPaired', { isReachable: false, isAppInstalled: false, isPaired: false }],
])('reports %s for %j', async (expectedStatus, overrides) => {
  TinlessWatchLink.getLinkState.mockResolvedValue({ ...PHONE_MESSAGES.linkState, ...overrides });

  expect(await watchLink.getStatus()).toBe(expectedStatus);
});

it('calls a change listener until it unsubscribes', () => {
  const listener = jest.fn();
  const unsubscribe = watchLink.onChange(listener);

  DeviceEventEmitter.emit('watchLinkChanged', {});
  unsubscribe();
  DeviceEventEmitter.emit('watchLinkChanged', {});

  expect(listener).toHaveBeenCalledTimes(1);
});
