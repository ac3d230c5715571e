export { BATCH_INTERVAL_MS } from './device.js';
export { EFFECT_TYPES, HAPTIC_NAMES } from './effects.js';
export { createWatchRuntime } from './hosting/runtime.js';
export { createTextDispatcher } from './hosting/textDispatcher.js';
export { TAP_DEBOUNCE_MS } from './tapFilter.js';
export { createRenderErrorView } from './views/renderErrorView.js';
export {
  BLOCK_TYPES, COLOR_BY_TOKEN, ICON_NAMES, LAYOUTS,
} from './views/tokens.js';
export { listControls } from './views/viewModel.js';
export { createWatchState } from './watchState.js';
