export * from './formatTip.js';
export * from './liveTip.js';
export {
  getTipFocus, getTipShotTypes, isCorrection, listShownTips,
} from './tipFields.js';
export * from './tips.js';
