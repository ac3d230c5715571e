import { createDrillSetupView, createDrillShotView } from './drillSetupViews.js';

export { DRILL_ACTION_HANDLERS } from './drillActions.js';
export { createDrillRunner } from './drillRunner.js';
export { isCountedSwing, isFirstSwingDue } from './drillSets.js';
export { createSuggestedDrillBlock } from './drillSetupViews.js';
export { storeTipDrill } from './suggestedDrill.js';

export const DRILL_VIEW_FACTORY_BY_SCREEN = {
  drill: createDrillShotView,
  drillSetup: createDrillSetupView,
};
