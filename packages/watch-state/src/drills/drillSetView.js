import { formatFocus, formatShotName } from '@tinless/core';
import {
  createFullRing, createProgressRing, createWarningItem, getLastSwing,
} from '../views/liveParts.js';
import { createText } from '../views/parts.js';
import { createGradeText, createPracticeLayout, formatLastSwingCue } from '../views/practiceParts.js';

/** Returns `{ grade, cue }`. cue is the focus's, unless swing is in its zone with another fault. */
function createDrillFeedback(model, swing, t) {
  const { drill, drillType } = model.sessionFlow.getLog().data.setup;
  const focus = { ...drill, shotType: drillType };
  const focusCue = drill.measurement && formatFocus(focus, { t }).cue;
  if (!swing) {
    const { vibrationGrade } = model.settings.getSettings().drillSettings;
    return {
      grade: createText(formatShotName(focus, t), 'accent'),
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

export function createDrillSetView(model, { finishedSets, currentSwings, restEndsAt }, t) {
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
