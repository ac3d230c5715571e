import { dimView } from './dimming.js';
import { createHomeView, createLoadingView } from './homeView.js';
import { createMatchSetupView } from './matchSetupView.js';
import { createMatchView } from './matchView.js';
import { createDrillView, createPlayerView } from './pickerViews.js';
import { createPracticeView } from './practiceView.js';
import {
  createConfirmDiscardView, createIdleView, createPermissionView, createResumeView,
  createSaveFailedView, createSavingView, createWorkoutEndedView,
} from './promptViews.js';
import { createSummaryView } from './summaryView.js';

/** Screens on which no session is running, so that the back gesture may leave the app. */
const EXIT_SCREENS = ['loading', 'home', 'resume'];

function createLiveView(model, t) {
  const { match } = model.sessionFlow.getLog().data;
  return match ? createMatchView(model, t) : createPracticeView(model, t);
}

const VIEW_FACTORY_BY_SCREEN = {
  loading: createLoadingView,
  home: createHomeView,
  player: createPlayerView,
  drill: createDrillView,
  matchSetup: createMatchSetupView,
  permission: createPermissionView,
  live: createLiveView,
  idle: createIdleView,
  workoutEnded: createWorkoutEndedView,
  summary: createSummaryView,
  confirmDiscard: createConfirmDiscardView,
  saving: createSavingView,
  saveFailed: createSaveFailedView,
  resume: createResumeView,
};

/** Returns everything that a host draws. model is null before launch. */
export function createViewModel(model, t) {
  const screen = model ? model.sessionFlow.getScreen() ?? model.homeFlow.getScreen() : 'loading';
  const isDimmed = model?.device.isDimmed() ?? false;
  const view = VIEW_FACTORY_BY_SCREEN[screen](model, t);
  return {
    screen,
    isDimmed,
    canExit: EXIT_SCREENS.includes(screen),
    backControl: null,
    ...(isDimmed ? dimView(view) : view),
  };
}

/** Returns every control of viewModel, enabled or not. */
export function listControls({
  blocks = [], tiles = [], controls = [], backControl,
}) {
  const blockControls = blocks.flatMap((block) => block.controls ?? block.control ?? []);
  return [...blockControls, ...tiles, ...controls, backControl].filter(Boolean);
}
