import { formatFocus, formatTipCue, isConfidentSwing } from '@tinless/core';
import { createDrillRestView } from '../drills/drillRestView.js';
import { formatDrillName } from '../drills/formatDrill.js';
import { formatSpeed, joinPhrases } from './format.js';
import {
  createEndControl, createFullRing, createProgressRing, createStatusItems, createWarningItem,
  formatSwingName, getLastSwing,
} from './liveParts.js';
import { formatStudentName } from './names.js';
import { createText } from './parts.js';

/** The phrases that fit in the caption, counting a student's name. */
const MAX_CAPTION_PHRASE_COUNT = 2;

/** captionPhrases and cue hold strings. overrides are fields of the layout. */
function createPracticeLayout(model, { captionPhrases, cue, ...overrides }, t) {
  const phrases = [formatStudentName(model), ...captionPhrases].filter(Boolean);
  const swingCount = model.sessionFlow.getLog().data.swings.length;
  return {
    layout: 'practice',
    ring: createFullRing(),
    caption: createText(joinPhrases(...phrases.slice(0, MAX_CAPTION_PHRASE_COUNT)), 'textMuted'),
    headlineStyle: 'shot',
    headlineSuffix: null,
    grade: createText(''),
    cue: createText(cue),
    statusItems: createStatusItems(model, t('swingCount', { count: swingCount }), t),
    controls: [createEndControl(t)],
    ...overrides,
  };
}

function createGradeText({ grade, score }, t) {
  return createText(joinPhrases(t(`terms:grade.${grade}`), String(score)), grade);
}

function formatLastSwingCue({ sessionFlow }, t) {
  const tip = sessionFlow.getRecording().coach.getPracticeTip();
  return tip ? formatTipCue(tip, t) : '';
}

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

/** Returns `{ grade, cue }`. cue is the focus's, unless swing is in its zone with another fault. */
function createDrillFeedback(model, swing, t) {
  const { drill, drillType } = model.sessionFlow.getLog().data.setup;
  const focus = { ...drill, shotType: drillType };
  const focusCue = drill.measurement && formatFocus(focus, { t }).cue;
  if (!swing) {
    const { vibrationGrade } = model.settings.getSettings().drillSettings;
    return {
      grade: createText(formatDrillName(focus, t), 'accent'),
      cue: focusCue ?? t(vibrationGrade ? `drill:vibrationHint.${vibrationGrade}` : 'live.firstSwingHint'),
    };
  }
  if (swing.strokeSide !== drill.strokeSide) {
    return { grade: createText(t('drill:notCounted'), 'textMuted'), cue: t(`drill:sideOnly.${drill.strokeSide}`) };
  }
  const swingCue = formatLastSwingCue(model, t);
  const hasOtherFault = swing.grade !== 'green' && swingCue !== ''
    && model.sessionFlow.getRecording().drill.isSuccess(swing);
  return {
    grade: createGradeText(swing, t),
    cue: focusCue && !hasOtherFault ? focusCue : swingCue,
  };
}

function createDrillSetView(model, { finishedSets, currentSwings, restEndsAt }, t) {
  const { data } = model.sessionFlow.getLog();
  const { setCount, setSize } = data.setup.drill;
  const lastSwing = getLastSwing(data);
  const swing = lastSwing?.t >= restEndsAt ? lastSwing : null;
  const ringColor = currentSwings[currentSwings.length - 1]?.grade;
  const setNumber = finishedSets.length + 1;
  const setFields = setSize === null
    ? { ring: createFullRing(ringColor), captionPhrases: [t(`terms:shotType.${data.setup.drillType}`)] }
    : {
      ring: createProgressRing(ringColor, currentSwings.length / setSize),
      captionPhrases: [t('drill:set', { setNumber, setCount: Math.max(setCount, setNumber) })],
      headlineSuffix: createText(t('drill:setSize', { setSize }), 'textMuted', t('drill:setSizeLabel', { setSize })),
    };
  return createPracticeLayout(model, {
    ...setFields,
    ...createDrillFeedback(model, swing, t),
    headline: createText(String(currentSwings.length)),
    headlineStyle: 'points',
    statusItems: [createWarningItem(model, t)].filter(Boolean),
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
