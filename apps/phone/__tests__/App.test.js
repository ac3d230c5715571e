import { screen } from '@testing-library/react-native';
import { renderApp } from './support/renderApp.js';

it('opens History for a player with Pro', async () => {
  await renderApp();

  expect(await screen.findByRole('heading', { name: 'History' })).toBeVisible();
});
