import {
  formatTip, getMatchResult, GRADES, hasPoints, OWNER_PROFILE_ID,
} from '@tinless/core';
import {
  formatGameScore, formatPracticeKind, formatSessionSize, formatSpeed, joinPhrases, roundSpeed,
} from './format.js';
import { formatStudentName } from './names.js';
import {
  createButtonBlock, createLabelBlock, createLinkBlock, createListView, createPrimaryButtonBlock,
  createTextBlock,
} from './parts.js';

/** A result with more characters uses the smaller title style, to fit a round screen. */
const MAX_HEADLINE_LENGTH = 9;

/** Formats the result with the points of game 1 if it is the only game, else the games won. */
function formatMatchResult(matchState, t) {
  const { games, myGames, oppGames } = matchState;
  const score = games.length === 1 ? formatGameScore(games[0]) : `${myGames}–${oppGames}`;
  return t(`summary.result.${getMatchResult(matchState)}`, { score });
}

function createResultBlock({ setup, matchState }, t) {
  const result = matchState ? formatMatchResult(matchState, t) : formatPracticeKind(setup, t);
  return createTextBlock('result', result.length > MAX_HEADLINE_LENGTH ? 'title' : 'headline', result);
}

function createGradeBlock(summary, t) {
  const figures = GRADES.map((grade) => {
    const value = String(summary[`${grade}Count`]);
    return {
      id: grade,
      value,
      label: t(`terms:grade.${grade}`),
      color: grade,
      accessibilityLabel: t('summary.figureLabel', { label: t(`terms:grade.${grade}`), value }),
    };
  });
  return { id: 'grades', type: 'figures', figures };
}

function createAverageBlock({ qualityScore, avgSpeed }, speedUnit, t) {
  const figures = [
    {
      id: 'quality',
      value: String(qualityScore),
      label: t('summary.quality'),
      color: 'text',
      accessibilityLabel: t('summary.figureLabel', { label: t('summary.quality'), value: qualityScore }),
    },
    {
      id: 'speed',
      value: String(roundSpeed(avgSpeed, speedUnit)),
      label: t(`terms:speedUnit.${speedUnit}`),
      color: 'text',
      accessibilityLabel: t('summary.figureLabel', {
        label: t('summary.speed'), value: formatSpeed(avgSpeed, speedUnit, t),
      }),
    },
  ];
  return { id: 'averages', type: 'figures', figures };
}

function createGamesBlock({ matchState }) {
  return matchState?.games.length > 1
    && createTextBlock('games', 'body', matchState.games.filter(hasPoints).map(formatGameScore).join(', '));
}

function createSaveAndBlock(action, t) {
  return createButtonBlock(action, { label: t(`summary.${action}`), size: 'large' });
}

export function createSummaryView(model, t) {
  const session = model.sessionFlow.getSession();
  const { data } = session.log;
  const { summary, tips: [topTip] } = session.getReport();
  const { speedUnit } = model.settings.getSettings();
  const tipText = topTip && formatTip(topTip, { t, speedUnit });
  const size = joinPhrases(formatStudentName(model), formatSessionSize(data, t));
  const hasSwings = summary.swingCount > 0;
  const view = createListView([
    createResultBlock(data, t),
    createTextBlock('size', 'body', size, 'textMuted'),
    hasSwings ? createGradeBlock(summary, t) : createGamesBlock(data),
    createPrimaryButtonBlock('saveSession', t('summary.save')),
    data.setup.profileId !== OWNER_PROFILE_ID && createSaveAndBlock('saveAndNextPlayer', t),
    createSaveAndBlock('saveAndPlayAgain', t),
    tipText && createLabelBlock('tip', t('summary.topTip')),
    tipText && createTextBlock('tipTitle', 'status', tipText.title),
    tipText && createTextBlock('tip', 'body', tipText.body),
    hasSwings && createAverageBlock(summary, speedUnit, t),
    hasSwings && createGamesBlock(data),
    createButtonBlock('resumeSession', { label: t('summary.resume') }),
    createLinkBlock('requestDiscard', t('summary.discard'), 'destructiveLink'),
  ]);
  return { ...view, visibleBlockId: 'saveSession' };
}
