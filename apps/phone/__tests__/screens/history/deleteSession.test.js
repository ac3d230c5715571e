import { act, fireEvent, screen } from '@testing-library/react-native';
import { getSession } from '../../../src/database/sessions.js';
import { blockStatements } from '../../support/blockStatements.js';
import { failStatements } from '../../support/failStatements.js';
import { renderApp } from '../../support/renderApp.js';

const OPTIONS = { sessions: [{ id: 'practice' }] };

async function requestDeletion() {
  const row = await screen.findByRole('button', { name: /^Practice/ });
  await act(async () => {
    fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
  });
}

it('deletes a session through the screen reader action', async () => {
  await renderApp(OPTIONS);

  await requestDeletion();

  expect(await screen.findByText('The court is yours')).toBeVisible();
});

it('deletes a session on a long press', async () => {
  const { user } = await renderApp(OPTIONS);

  await user.longPress(await screen.findByText('Practice'), { duration: 700 });

  expect(await screen.findByRole('alert', { name: 'Session deleted' })).toBeOnTheScreen();
});

it('names the session in the confirmation', async () => {
  const { services } = await renderApp(OPTIONS);

  await requestDeletion();

  expect(services.dialogs.requests[0].message).toMatch(/^Practice on Wednesday 6 January/);
});

it('keeps the session when the player cancels', async () => {
  const { services, database } = await renderApp(OPTIONS);
  services.dialogs.setAnswer(false);

  await requestDeletion();

  expect(await getSession(database, 'practice')).not.toBeNull();
});

it('shows that a slow deletion is pending', async () => {
  const { database } = await renderApp(OPTIONS);
  blockStatements(database, /DELETE FROM sessions/);

  await requestDeletion();

  expect(await screen.findByText('Deleting…')).toBeOnTheScreen();
});

it('reports a failed deletion', async () => {
  const { database } = await renderApp(OPTIONS);
  failStatements(database, /DELETE FROM sessions/);

  await requestDeletion();

  expect(await screen.findByRole('alert', { name: /wasn’t deleted/ })).toBeOnTheScreen();
});
