import { act, screen, waitFor } from '@testing-library/react-native';
import { createSessionPayload } from '../../../../../test/factories/session.js';
import { createFakeWatchLink } from '../../../../../test/watchLink.fake.js';
import { failStatements } from '../../support/failStatements.js';
import { renderApp } from '../../support/renderApp.js';

const DRILL_TEXT = JSON.stringify(createSessionPayload({ id: 'drill', drillType: 'drop' }));

async function renderSyncedHistory() {
  const result = await renderApp({ sessions: [{}] });
  await screen.findByText('Synced just now');
  return result;
}

it('shows that a sync is running', async () => {
  const { watchLink } = createFakeWatchLink();
  watchLink.pullPending = () => new Promise(() => {});

  await renderApp({ sessions: [{}], services: { watchLink } });

  expect(await screen.findByText('Syncing…')).toBeVisible();
});

it('shows that the watch is unreachable', async () => {
  const { link } = await renderSyncedHistory();

  link.setReachable(false);

  expect(await screen.findByText('Watch out of reach')).toBeVisible();
});

it('marks a session as synced when it arrives', async () => {
  const { link } = await renderSyncedHistory();

  link.watchEndpoint.sendSession('drill', DRILL_TEXT);

  expect(await screen.findByLabelText(/^Drop drill.*Synced$/)).toBeVisible();
});

it('syncs when the list is pulled down', async () => {
  const { services } = await renderSyncedHistory();
  services.watchLink.pullPending = async () => [{ sessionId: 'drill', readPayloadText: async () => DRILL_TEXT }];

  await act(screen.getByTestId('session-list').props.refreshControl.props.onRefresh);

  expect(await screen.findByText('Drop drill')).toBeVisible();
});

it('reports an unreadable session', async () => {
  const { link } = await renderSyncedHistory();

  link.watchEndpoint.sendSession('truncated', DRILL_TEXT.slice(0, 100));

  expect(await screen.findByText('1 session couldn’t be read')).toBeVisible();
});

it('hides the notice of an unreadable session when it is dismissed', async () => {
  const { link, user } = await renderSyncedHistory();
  link.watchEndpoint.sendSession('truncated', DRILL_TEXT.slice(0, 100));

  await user.press(await screen.findByRole('button', { name: /couldn’t be read/ }));

  await waitFor(() => expect(screen.queryByText('1 session couldn’t be read')).toBeNull());
});

it('asks for a watch update when a session is from version 1', async () => {
  const { link } = await renderSyncedHistory();

  link.watchEndpoint.sendSession('drill', JSON.stringify({ ...JSON.parse(DRILL_TEXT), schemaVersion: 1 }));

  expect(await screen.findByText('Update Tinless on your watch')).toBeVisible();
});

it('asks for an update when a session is from a newer version', async () => {
  const { link } = await renderSyncedHistory();

  link.watchEndpoint.sendSession('newer', JSON.stringify({ schemaVersion: 99 }));

  expect(await screen.findByText('Update Tinless to see 1 session')).toBeVisible();
});

it('retries a failed sync from its notice', async () => {
  const { link, database, user } = await renderSyncedHistory();
  const endFailure = failStatements(database, /INSERT INTO sessions/);
  link.watchEndpoint.sendSession('drill', DRILL_TEXT);
  const notice = await screen.findByRole('button', { name: /didn’t finish/ });
  endFailure();

  await user.press(notice);

  expect(await screen.findByText('Drop drill')).toBeVisible();
});
