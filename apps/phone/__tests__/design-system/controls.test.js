import { screen } from '@testing-library/react-native';
import {
  Button, IconButton, SegmentedControl, SelectChip,
} from '../../src/design-system/index.js';
import { renderComponent } from '../support/renderApp.js';

const OPTIONS = [
  { value: 'drive', label: 'Drive' }, { value: 'drop', label: 'Drop' }, { value: 'lob', label: 'Lob' },
];

describe('buttons', () => {
  it('play a light haptic when pressed', async () => {
    const { user, services } = await renderComponent(<Button label="Save" onPress={jest.fn()} />);

    await user.press(screen.getByRole('button', { name: 'Save' }));

    expect(services.haptics.playedKinds).toEqual(['selection']);
  });

  it('ignore a press while busy', async () => {
    const onPress = jest.fn();
    const { user } = await renderComponent(<Button label="Save" isBusy onPress={onPress} />);

    await user.press(screen.getByRole('button', { name: 'Save' }));

    expect(onPress).not.toHaveBeenCalled();
  });

  it('keep a 44 pt target around a small icon', async () => {
    await renderComponent(<IconButton icon="close" label="Close" onPress={jest.fn()} />);

    expect(screen.getByRole('button', { name: 'Close' })).toHaveStyle({ minWidth: 44, minHeight: 44 });
  });
});

describe('SegmentedControl', () => {
  const control = <SegmentedControl label="Shot" options={OPTIONS} value="drop" onChange={jest.fn()} />;

  it('checks the selected option', async () => {
    await renderComponent(control);

    expect(screen.getByRole('radio', { checked: true })).toHaveTextContent('Drop');
  });

  it('keeps short labels side by side at 200% text', async () => {
    await renderComponent(control, { fontScale: 2 });

    expect(screen.getByLabelText('Shot')).toHaveStyle({ flexDirection: 'row' });
  });

  it('stacks its options at 200% text when a label is long', async () => {
    const options = [...OPTIONS, { value: 'crossCourt', label: 'Cross-court' }];

    await renderComponent(
      <SegmentedControl label="Shot" options={options} value="drop" onChange={jest.fn()} />,
      { fontScale: 2 },
    );

    expect(screen.getByLabelText('Shot')).not.toHaveStyle({ flexDirection: 'row' });
  });
});

describe('SelectChip', () => {
  async function openSheet(onChange) {
    const { user } = await renderComponent(
      <SelectChip label="Shot" options={OPTIONS} value="drive" onChange={onChange} />,
    );
    await user.press(screen.getByRole('button', { name: 'Shot: Drive' }));
    return user;
  }

  it('calls onChange with the selected option', async () => {
    const onChange = jest.fn();
    const user = await openSheet(onChange);

    await user.press(screen.getByRole('radio', { name: 'Lob' }));

    expect(onChange).toHaveBeenCalledWith('lob');
  });

  it('closes from its close button', async () => {
    const user = await openSheet(jest.fn());

    await user.press(screen.getByRole('button', { name: 'Close' }));

    expect(screen.queryByRole('radio')).toBeNull();
  });
});
