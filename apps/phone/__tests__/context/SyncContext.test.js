import { screen, waitFor } from '@testing-library/react-native';
import { AppState, Button, Text } from 'react-native';
import { createSessionPayload } from '../../../../test/factories/session.js';
import { createFakeHealth } from '../../../../test/health.fake.js';
import { createFakeWatchLink } from '../../../../test/watchLink.fake.js';
import { useSettings } from '../../src/context/SettingsContext.js';
import { useSync } from '../../src/context/SyncContext.js';
import { useCreateProfile, useProfiles } from '../../src/hooks/useProfiles.js';
import { useMoveSession } from '../../src/hooks/useSessions.js';
import { renderComponent } from '../support/renderApp.js';

const PAYLOAD_TEXT = JSON.stringify(createSessionPayload());

function SyncConsumer() {
  const { status } = useSync();
  const { data: profiles } = useProfiles();
  const { updateSettings } = useSettings();
  const createProfile = useCreateProfile();
  const moveSession = useMoveSession();
  return (
    <>
      <Text>{`${status} ${profiles?.[0].sessionCount}`}</Text>
      <Button title="Use mph" onPress={() => updateSettings({ speedUnit: 'mph' })} />
      <Button title="Add Asha" onPress={() => createProfile.mutate({ name: 'Asha' })} />
      <Button title="Move to me" onPress={() => moveSession.mutate({ sessionId: 'session-1', profileId: 'owner' })} />
    </>
  );
}

async function renderSynced(options) {
  const result = await renderComponent(<SyncConsumer />, options);
  await screen.findByText(/^synced/);
  return result;
}

describe('SyncProvider', () => {
  it('imports a waiting session at launch', async () => {
    const { watchLink, watchEndpoint } = createFakeWatchLink();
    watchEndpoint.sendSession('session-1', PAYLOAD_TEXT);

    await renderSynced({ services: { watchLink } });

    expect(await screen.findByText('synced 1')).toBeOnTheScreen();
  });

  it('imports a session on arrival, without Pro too', async () => {
    const { link } = await renderSynced({ isPro: false });

    link.watchEndpoint.sendSession('session-1', PAYLOAD_TEXT);

    expect(await screen.findByText('synced 1')).toBeOnTheScreen();
  });

  it('says whose session has arrived when it is not the owner’s', async () => {
    const { link } = await renderSynced();

    link.watchEndpoint.sendSession('late', JSON.stringify(createSessionPayload({ profileId: 'deleted' })));

    expect(await screen.findByText('New in History for Unassigned')).toBeOnTheScreen();
  });

  it('writes a pending workout on returning from the health settings', async () => {
    const health = createFakeHealth({ permissionStatus: 'denied' });
    AppState.addEventListener.mockClear();
    await renderSynced({ sessions: [{ healthState: 'pending' }], services: { health } });
    await health.openSettings();

    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active'));

    await waitFor(() => expect(health.writtenSessionIds).toEqual(['session-1']));
  });

  it('sends the style of a profile after a session is moved to it', async () => {
    const { link, user } = await renderSynced({ sessions: [{ profileId: 'deleted' }] });
    const receiveMessage = jest.fn();
    link.watchEndpoint.onMessage(receiveMessage);

    await user.press(screen.getByText('Move to me'));

    await waitFor(() => {
      expect(receiveMessage).toHaveBeenCalledWith(expect.stringMatching(/"kind":"style".*"n":3/));
    });
  });

  it.each([
    ['Use mph', '"speedUnit":"mph"'],
    ['Add Asha', '"name":"Asha"'],
  ])('sends the settings to the watch after "%s"', async (buttonTitle, expectedText) => {
    const { link, user } = await renderSynced();
    const receiveMessage = jest.fn();
    link.watchEndpoint.onMessage(receiveMessage);

    await user.press(screen.getByText(buttonTitle));

    await waitFor(() => {
      expect(receiveMessage).toHaveBeenLastCalledWith(expect.stringContaining(expectedText));
    });
  });
});
