import { Alert } from 'react-native';
import { dialogs } from '../../src/native/dialogs.js';

function openAlert() {
  const alert = jest.spyOn(Alert, 'alert').mockImplementation(() => {});
  const confirmation = dialogs.confirmAction({
    title: 'Delete?', message: 'For good.', confirmLabel: 'Delete', cancelLabel: 'Cancel', isDestructive: true,
  });
  const [, , buttons, options] = alert.mock.lastCall;
  return { confirmation, buttons, options };
}

it.each([['Delete', true], ['Cancel', false]])('resolves a press of %s to %s', async (text, expectedResult) => {
  const { confirmation, buttons } = openAlert();

  buttons.find((button) => button.text === text).onPress();

  expect(await confirmation).toBe(expectedResult);
});

it('treats dismissing the alert on Android as cancelling', async () => {
  const { confirmation, options } = openAlert();

  options.onDismiss();

  expect(await confirmation).toBe(false);
});
