import { parseAction } from './actions.js';
import { listControls } from './views/viewModel.js';

/** A wet finger can touch the screen a second time within this interval. */
export const TAP_DEBOUNCE_MS = 500;

/** On these screens a stray tap would change the score, or end, save or discard the session. */
const DEBOUNCED_SCREENS = ['live', 'summary', 'confirmDiscard', 'resume'];

/** Returns a function that decides whether to perform a tapped action. */
export function createTapFilter(clock) {
  let lastTap = { name: null, screen: null, timeMs: -Infinity };

  /** A bounce repeats the last action, or lands on the screen that the last action opened. */
  function isBounce({ name, screen, timeMs }) {
    return DEBOUNCED_SCREENS.includes(screen)
      && timeMs - lastTap.timeMs < TAP_DEBOUNCE_MS
      && (name === lastTap.name || screen !== lastTap.screen);
  }

  return function acceptTap(action, viewModel) {
    const isOnScreen = listControls(viewModel).some((control) => control.action === action);
    if (!action || !isOnScreen) return false;
    const { name } = parseAction(action);
    const tap = { name, screen: viewModel.screen, timeMs: clock.monotonicMs };
    if (isBounce(tap)) return false;
    lastTap = tap;
    return true;
  };
}
