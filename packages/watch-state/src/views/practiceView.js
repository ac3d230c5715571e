import { isConfidentSwing } from '@tinless/core';
import {
  formatCue, formatPracticeKind, formatSpeed, joinPhrases,
} from './format.js';
import {
  createEndControl, createFullRing, createStatusItems, formatSwingName, getLastSwing,
} from './liveParts.js';
import { createText } from './parts.js';

function createWaitingTexts({ sessionFlow, device }, t) {
  const canSenseMotion = device.canSenseMotion();
  return {
    caption: createText(formatPracticeKind(sessionFlow.getLog().data.setup, t), 'textMuted'),
    headline: createText(t(canSenseMotion ? 'live.ready' : 'live.noMotion')),
    grade: createText(''),
    cue: createText(t(canSenseMotion ? 'live.firstSwingHint' : 'live.noMotionHint'), 'textMuted'),
  };
}

function createSwingTexts({ sessionFlow, settings }, swing, t) {
  const { speedUnit } = settings.getSettings();
  const tip = sessionFlow.getRecording().coach.getPracticeTip();
  const shownShotType = isConfidentSwing(swing) ? swing.type : null;
  const side = t(`terms:strokeSide.${swing.strokeSide}`);
  const speed = formatSpeed(swing.peakSpeed, speedUnit, t);
  return {
    caption: createText(shownShotType ? joinPhrases(side, speed) : speed, 'textMuted'),
    headline: createText(formatSwingName(swing, t)),
    grade: createText(joinPhrases(t(`terms:grade.${swing.grade}`), String(swing.score)), swing.grade),
    cue: createText(tip ? formatCue(tip, { t, speedUnit, shownShotType }) : '', 'textMuted'),
  };
}

export function createPracticeView(model, t) {
  const { data } = model.sessionFlow.getLog();
  const swing = getLastSwing(data);
  return {
    layout: 'practice',
    ring: createFullRing(swing?.grade),
    ...(swing ? createSwingTexts(model, swing, t) : createWaitingTexts(model, t)),
    statusItems: createStatusItems(model, t('swingCount', { count: data.swings.length }), t),
    controls: [createEndControl(t)],
  };
}
