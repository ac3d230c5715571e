import { createWatchState } from '../watchState.js';

/**
 * Returns a function from an event's JSON to the JSON of `{ viewModel, effects, error }`, for a
 * host that can pass only strings. viewModel is null when it has not changed.
 */
export function createTextDispatcher() {
  const watchState = createWatchState();
  let sentViewModel = null;

  return function dispatchEventText(eventText) {
    try {
      const { viewModel, effects } = watchState.dispatchEvent(JSON.parse(eventText));
      const changedViewModel = viewModel === sentViewModel ? null : viewModel;
      sentViewModel = viewModel;
      return JSON.stringify({ viewModel: changedViewModel, effects, error: null });
    } catch (error) {
      return JSON.stringify({ viewModel: null, effects: [], error: String(error) });
    }
  };
}
