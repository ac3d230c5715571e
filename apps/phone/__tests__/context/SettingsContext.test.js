import { screen } from '@testing-library/react-native';
import { Button } from '../../src/design-system/index.js';
import { useEditableSetting } from '../../src/hooks/useEditableSetting.js';
import { renderComponent } from '../support/renderApp.js';

function TwoSettingsButton() {
  const [speedUnit, changeSpeedUnit] = useEditableSetting('speedUnit');
  const [appearance, changeAppearance] = useEditableSetting('appearance');
  const changeBothSettings = () => {
    changeSpeedUnit('mph');
    changeAppearance('light');
  };
  return <Button label={`${speedUnit} ${appearance}`} onPress={changeBothSettings} />;
}

it('keeps two changes whose writes overlap', async () => {
  const { user } = await renderComponent(<TwoSettingsButton />);

  await user.press(screen.getByText('kmh system'));

  expect(await screen.findByText('mph light')).toBeVisible();
});

it('logs the cause of a failed write', async () => {
  const { user, services } = await renderComponent(<TwoSettingsButton />);
  services.keyValueStore.setItem = () => Promise.reject(new Error('disk is full'));

  await user.press(screen.getByText('kmh system'));

  await screen.findByText(/wasn’t saved/);
  expect(await services.readErrorLog()).toContainEqual(expect.objectContaining({
    operation: 'mutation', description: expect.stringContaining('disk is full'),
  }));
});
