import {
  act, fireEvent, render, screen,
} from '@testing-library/react-native';
import { TAP_DEBOUNCE_MS } from '@tinless/watch-state';
import { Dimensions } from 'react-native';
import { launchWatch } from '../../../test/factories/watch.js';
import App from '../App.js';

function renderApp(watch, serviceOverrides) {
  const services = {
    runtime: watch.host.getRuntime(),
    timeOfDay: { subscribe: () => () => {}, getText: () => '19:42' },
    logError: jest.fn(),
    ...serviceOverrides,
  };
  return render(<App services={services} />);
}

async function pressControl(watch, name) {
  watch.host.skipTime(TAP_DEBOUNCE_MS);
  fireEvent.press(screen.getByRole('button', { name }));
  await act(watch.waitUntilIdle);
}

describe('the wrist app', () => {
  it('starts a match with the chosen server', async () => {
    const watch = await launchWatch();
    renderApp(watch);

    await pressControl(watch, 'Start Match');
    await pressControl(watch, /^I serve first/);
    await pressControl(watch, 'Play');

    expect(screen.getByLabelText(/^Opponent serves from the right/)).toBeOnTheScreen();
  });

  it('awards a rally from a score tile', async () => {
    const watch = await launchWatch();
    await watch.startMatch();
    renderApp(watch);

    await pressControl(watch, /^Point to me/);

    expect(screen.getByRole('button', { name: 'Point to me. I have 1' })).toBeOnTheScreen();
  });

  it('disables Undo before the first point', async () => {
    const watch = await launchWatch();
    await watch.startMatch();

    renderApp(watch);

    expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
  });

  it('says whose game point it is', async () => {
    const watch = await launchWatch();
    await watch.startMatch([8, 10]);

    renderApp(watch);

    expect(screen.getByLabelText('Game point to opponent')).toHaveTextContent('GAME POINT');
  });

  it('shows a swing as it happens', async () => {
    const watch = await launchWatch();
    renderApp(watch);
    await pressControl(watch, 'Start Practice');

    await act(() => watch.playSwings(1));

    expect(screen.getByText('Drive')).toBeOnTheScreen();
  });

  it('returns home from Save with the session pending', async () => {
    const watch = await launchWatch();
    await watch.tapControls('startPractice');
    await watch.playSwings(2);
    renderApp(watch);

    await pressControl(watch, 'End');
    await pressControl(watch, 'Save');

    expect(screen.getByText('1 session to sync')).toBeOnTheScreen();
  });

  it('shows the time of day during a match', async () => {
    const watch = await launchWatch();
    await watch.startMatch();

    renderApp(watch);

    expect(screen.getByText('19:42')).toBeOnTheScreen();
  });

  it('sets a score through Pause and a stepper', async () => {
    const watch = await launchWatch();
    await watch.startMatch([3, 2]);
    renderApp(watch);

    await pressControl(watch, 'Pause');
    await pressControl(watch, 'Set score');
    await pressControl(watch, watch.findControl('stepPoints:opp:1').accessibilityLabel);
    await act(() => watch.tapControls('showPrompt:setServer', 'applyScore:me'));

    expect(screen.getByRole('button', { name: 'Point to opponent. They have 3' })).toBeOnTheScreen();
  });
});

describe('when a screen throws', () => {
  const error = new Error('The list failed to render');

  async function renderThrowingScreen(logError = jest.fn()) {
    const watch = await launchWatch();
    const blocks = Object.assign([...watch.getViewModel().blocks], { map() { throw error; } });
    const viewModel = { ...watch.getViewModel(), blocks };
    const runtime = { ...watch.host.getRuntime(), getViewModel: () => viewModel };
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
    renderApp(watch, { runtime, logError });
    consoleError.mockRestore();
  }

  it('offers a redraw', async () => {
    await renderThrowingScreen();

    expect(screen.getByRole('button', { name: 'Try Again' })).toBeOnTheScreen();
  });

  it('logs the error', async () => {
    const logError = jest.fn();

    await renderThrowingScreen(logError);

    expect(logError).toHaveBeenCalledWith('render', error);
  });
});

describe('at twice the system text size', () => {
  beforeAll(() => Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 2 } }));

  it.each([
    ['a title keeps its size', 'Drill a shot', { fontSize: 20, lineHeight: 24 }],
    ['a single line stops at the largest Wear OS size', '19:42', { fontSize: 13 * 1.24, lineHeight: 14 * 1.24 }],
    ["a button's label doubles", 'Serve', { fontSize: 26, lineHeight: 30 }],
    ['a paragraph doubles', /^Hit only that shot/, { fontSize: 24, lineHeight: 28 }],
  ])('%s', async (_, text, expectedStyle) => {
    const watch = await launchWatch();
    await watch.tapControls('openScreen:drill');

    renderApp(watch);

    expect(screen.getByText(text)).toHaveStyle(expectedStyle);
    expect(screen.getByText(text)).toHaveProp('allowFontScaling', false);
  });
});

describe('with the screens unmounted mid-match', () => {
  async function playWhileUnmounted() {
    const watch = await launchWatch();
    await watch.startMatch([10, 7]);
    const { unmount } = renderApp(watch);
    await watch.host.advanceTime(1000);
    await pressControl(watch, /^Point to me/);
    unmount();
    await watch.playSwings(3);
    await watch.host.advanceTime(90000);
    return watch;
  }

  it('the rest haptics still play', async () => {
    const watch = await playWhileUnmounted();

    expect(watch.listHaptics().slice(-2)).toEqual(['restWarning', 'restOver']);
  });

  it('no point or swing is lost', async () => {
    const watch = await playWhileUnmounted();

    renderApp(watch);
    await pressControl(watch, 'Pause');
    await pressControl(watch, 'End');
    await pressControl(watch, 'Save');

    const [{ points, swings }] = await watch.pullPayloads();
    expect(points).toHaveLength(18);
    expect(swings).toHaveLength(3);
  });
});
