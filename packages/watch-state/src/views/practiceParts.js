import { formatTipCue } from '@tinless/core';
import { joinPhrases } from './format.js';
import { createEndControl, createFullRing, createStatusItems } from './liveParts.js';
import { formatStudentName } from './names.js';
import { createText } from './parts.js';

/** The phrases that fit in the caption, counting a student's name. */
const MAX_CAPTION_PHRASE_COUNT = 2;

/** captionPhrases and cue hold strings. overrides are fields of the layout. */
export function createPracticeLayout(model, { captionPhrases, cue, ...overrides }, t) {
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

export function createGradeText({ grade, score }, t) {
  return createText(joinPhrases(t(`terms:grade.${grade}`), String(score)), grade);
}

export function formatLastSwingCue({ sessionFlow }, t) {
  const tip = sessionFlow.getRecording().coach.getPracticeTip();
  return tip ? formatTipCue(tip, t) : '';
}
