import isDeepEqual from 'fast-deep-equal';
import { createEffectCollector } from './effects.js';
import { handleEvent } from './events.js';
import { createTranslator } from './locales/translator.js';
import { createModel } from './model.js';
import { createTapFilter } from './tapFilter.js';
import { createViewModel } from './views/viewModel.js';

function assertClockFields({ epochMs, monotonicMs }) {
  if (!Number.isFinite(epochMs) || !Number.isFinite(monotonicMs)) {
    throw new TypeError(`epochMs and monotonicMs must be numbers, received ${epochMs} and ${monotonicMs}`);
  }
}

/** Returns the wrist app as a state machine. docs/watch-host.md lists its events and effects. */
export function createWatchState() {
  const t = createTranslator();
  const effects = createEffectCollector();
  const clock = { epochMs: 0, monotonicMs: 0, utcOffsetMinutes: 0 };
  const acceptTap = createTapFilter(clock);
  const eventsBeforeLaunch = [];
  let model = null;
  let viewModel = createViewModel(model, t);

  function refreshViewModel() {
    const nextViewModel = createViewModel(model, t);
    if (!isDeepEqual(nextViewModel, viewModel)) viewModel = nextViewModel;
  }

  function isTapAccepted({ action }) {
    return acceptTap(action, { viewModel, isAmbient: model?.device.getStatus().isAmbient });
  }

  /** Returns whether event may have changed anything visible. */
  function routeEvent(event) {
    if (event.type === 'tap' && !isTapAccepted(event)) return false;
    if (model) return handleEvent(model, event);
    if (event.type !== 'launch') {
      eventsBeforeLaunch.push(event);
      return false;
    }
    model = createModel(event, { effects, clock, t });
    eventsBeforeLaunch.splice(0).forEach((earlyEvent) => handleEvent(model, earlyEvent));
    return true;
  }

  function dispatchEvent(event) {
    assertClockFields(event);
    clock.epochMs = Math.max(0, Math.round(event.epochMs));
    // Events that a host stamps on different threads can arrive slightly out of order.
    clock.monotonicMs = Math.max(clock.monotonicMs, Math.round(event.monotonicMs));
    clock.utcOffsetMinutes = event.utcOffsetMinutes ?? clock.utcOffsetMinutes;
    if (routeEvent(event)) {
      model.runBackgroundWork();
      refreshViewModel();
    }
    return { viewModel, effects: effects.takeEffects() };
  }

  return { dispatchEvent, getViewModel: () => viewModel };
}
