import { DRILL_VIEW_FACTORY_BY_SCREEN } from '../drills/index.js';
import { dimView } from './dimming.js';
import { createHomeView, createLoadingView } from './homeView.js';
import { createKnockUpView } from './knockUpView.js';
import { createFormatView, createMatchSetupView } from './matchSetupView.js';
import { createMatchView } from './matchView.js';
import {
  createEditFormatView, createPausedView, createSetScoreView, createSetServerView,
} from './pauseViews.js';
import { createNextPlayerView, createOpponentView, createPlayerView } from './pickerViews.js';
import { createPracticeView } from './practiceView.js';
import { createPrivacyView } from './privacyView.js';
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
  privacy: createPrivacyView,
  ...DRILL_VIEW_FACTORY_BY_SCREEN,
  matchSetup: createMatchSetupView,
  format: createFormatView,
  opponent: createOpponentView,
  knockUp: createKnockUpView,
  nextPlayer: createNextPlayerView,
  permission: createPermissionView,
  live: createLiveView,
  paused: createPausedView,
  setScore: createSetScoreView,
  setServer: createSetServerView,
  editFormat: createEditFormatView,
  idle: createIdleView,
  workoutEnded: createWorkoutEndedView,
  summary: createSummaryView,
  confirmDiscard: createConfirmDiscardView,
  saving: createSavingView,
  saveFailed: createSaveFailedView,
  resume: createResumeView,
};

function getScreen({
  sessionFlow, permissionFlow, knockUp, homeFlow,
}) {
  if (sessionFlow.getSession()) return sessionFlow.getSession().getScreen();
  if (permissionFlow.getShownPermission()) return 'permission';
  return knockUp.isRunning() ? 'knockUp' : homeFlow.getScreen();
}

/** Returns the view model of the current screen. model is null before launch. */
export function createViewModel(model, t) {
  const screen = model ? getScreen(model) : 'loading';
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
