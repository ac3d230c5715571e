import { parseAction } from './actions.js';
import { listControls } from './views/viewModel.js';

/** Touches less than this far apart are one burst: a wet finger or sleeve, or a double tap. */
export const TAP_DEBOUNCE_MS = 300;

/** Repeated taps on a stepper are deliberate at any rate. */
const REPEATABLE_ACTION_NAME = 'stepPoints';

/** The only action that is accepted in ambient mode. It plays a haptic, and can be undone. */
const AMBIENT_ACTION_NAME = 'awardPoint';

/** Returns a function that decides whether to perform a tapped action. */
export function createTapFilter(clock) {
  let lastTouchMs = -Infinity;
  let lastAcceptedName = null;

  return function acceptTap(action, { viewModel, isAmbient }) {
    const isInBurst = clock.monotonicMs - lastTouchMs < TAP_DEBOUNCE_MS;
    lastTouchMs = clock.monotonicMs;
    const isOnScreen = listControls(viewModel).some((control) => control.action === action);
    if (!action || !isOnScreen) return false;
    const { name } = parseAction(action);
    const isRepeat = name === REPEATABLE_ACTION_NAME && lastAcceptedName === name;
    if ((isInBurst && !isRepeat) || (isAmbient && name !== AMBIENT_ACTION_NAME)) return false;
    lastAcceptedName = name;
    return true;
  };
}
