import { isConfidentSwing } from '@tinless/core';
import { createDrillRestView } from '../drills/drillRestView.js';
import { createDrillSetView } from '../drills/drillSetView.js';
import { formatSpeed } from './format.js';
import { createFullRing, formatSwingName, getLastSwing } from './liveParts.js';
import { createText } from './parts.js';
import { createGradeText, createPracticeLayout, formatLastSwingCue } from './practiceParts.js';

function createNoticeView(model, { headlineKey, cueKey }, t) {
  return createPracticeLayout(model, {
    captionPhrases: [t('terms:sessionKind.practice')],
    headline: createText(t(headlineKey)),
    cue: t(cueKey),
  }, t);
}

function createSwingView(model, swing, t) {
  const side = t(`terms:strokeSide.${swing.strokeSide}`);
  const speed = formatSpeed(swing.peakSpeed, model.settings.getSettings().speedUnit, t);
  return createPracticeLayout(model, {
    ring: createFullRing(swing.grade),
    captionPhrases: isConfidentSwing(swing) ? [side, speed] : [speed],
    headline: createText(formatSwingName(swing, t)),
    grade: createGradeText(swing, t),
    cue: formatLastSwingCue(model, t),
  }, t);
}

export function createPracticeView(model, t) {
  const { sessionFlow, device } = model;
  if (!device.canSenseMotion()) {
    return createNoticeView(model, { headlineKey: 'live.noMotion', cueKey: 'live.noMotionHint' }, t);
  }
  const drillProgress = sessionFlow.getRecording().drill?.getProgress();
  if (drillProgress?.restRemainingMs > 0) return createDrillRestView(model, t);
  if (drillProgress) return createDrillSetView(model, drillProgress, t);
  const swing = getLastSwing(sessionFlow.getLog().data);
  if (swing) return createSwingView(model, swing, t);
  return createNoticeView(model, { headlineKey: 'live.ready', cueKey: 'live.firstSwingHint' }, t);
}
