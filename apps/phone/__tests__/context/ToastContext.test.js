import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { useToast } from '../../src/context/ToastContext.js';
import { Button } from '../../src/design-system/index.js';
import { renderComponent } from '../support/renderApp.js';

function SaveButton() {
  const { showToast } = useToast();
  return <Button label="Save" onPress={() => showToast('Saved')} />;
}

async function renderToast() {
  await renderComponent(<SaveButton />);
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  return screen.getByRole('alert');
}

it('announces its message to screen readers', async () => {
  await renderToast();

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Saved');
});

it('is dismissed after its timeout', async () => {
  await renderToast();

  await waitFor(() => expect(screen.queryByRole('alert')).not.toBeOnTheScreen());
});

it.each([
  [false, 0], [true, 1],
])('starts, when reduced motion is %s, at opacity %d', async (isMotionReduced, opacity) => {
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(isMotionReduced);

  expect(await renderToast()).toHaveStyle({ opacity });
});
