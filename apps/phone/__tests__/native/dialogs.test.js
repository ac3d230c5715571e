import { Alert } from 'react-native';
import { dialogs } from '../../src/native/dialogs.js';

function openAlert() {
  const alert = jest.spyOn(Alert, 'alert').mockImplementation(() => {});
  const answer = dialogs.confirmAction({
    title: 'Delete?', message: 'For good.', confirmLabel: 'Delete', cancelLabel: 'Cancel', isDestructive: true,
  });
  const [, , buttons, options] = alert.mock.lastCall;
  return { answer, buttons, options };
}

it.each([['Delete', true], ['Cancel', false]])('resolves a press of %s to %s', async (text, expectedAnswer) => {
  const { answer, buttons } = openAlert();

  buttons.find((button) => button.text === text).onPress();

  expect(await answer).toBe(expectedAnswer);
});

it('treats dismissing the alert on Android as cancelling', async () => {
  const { answer, options } = openAlert();

  options.onDismiss();

  expect(await answer).toBe(false);
});
