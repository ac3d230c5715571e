import { formatFocus } from '@tinless/core';
import { formatSubject } from '../../utils/formatChanges.js';
import { formatSessionDate } from '../../utils/formatDates.js';

const PENDING = { color: 'textMuted', icon: 'time' };
const BETTER = { color: 'green', icon: 'arrow-up-circle' };
const WORSE = { color: 'red', icon: 'arrow-down-circle' };
const OVERSHOT = { color: 'yellow', icon: 'alert-circle' };
const COMPLETE = { color: 'green', icon: 'checkmark-circle', isComplete: true };

const STYLE_BY_STATUS = {
  tooEarly: PENDING,
  noReference: PENDING,
  steady: { color: 'textMuted', icon: 'remove-circle' },
  betterInPractice: BETTER,
  betterInMatches: BETTER,
  worseInPractice: WORSE,
  worseInMatches: WORSE,
  overshotInPractice: OVERSHOT,
  overshotInMatches: OVERSHOT,
  reached: COMPLETE,
  onTarget: COMPLETE,
};

export function countDrills({ rows }) {
  return rows.filter((row) => row.group === 'practice' && row.drillType !== null).length;
}

/** Returns the i18next options that replace "drills" when the group holds other practices. */
export function getPracticeOptions({ rows }) {
  const hasPractices = rows.some((row) => row.group === 'practice' && row.drillType === null);
  return hasPractices ? { context: 'practices' } : {};
}

/** Returns `{ label, title, advice, color, icon, isComplete }` for assessment.status. */
export function formatFocusStatus(assessment, t) {
  const formatPart = (part) => t(`focus:status.${assessment.status}.${part}`, getPracticeOptions(assessment));
  return {
    label: formatPart('label'),
    title: formatPart('title'),
    advice: formatPart('advice'),
    isComplete: false,
    ...STYLE_BY_STATUS[assessment.status],
  };
}

/** Returns "Finish your backhand drive" for the owner, else "Backhand drive · finish". */
export function formatFocusTitle(subject, profile, t) {
  return profile.kind === 'owner' ? formatFocus(subject, { t }).title : formatSubject(subject, t);
}

export function formatSuggestionSource({ session }, t) {
  return t('focus:source', { date: formatSessionDate(session, 'dayMonth') });
}
