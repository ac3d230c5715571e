import {
  formatTip, getMatchResult, GRADES, OWNER_PROFILE_ID,
} from '@tinless/core';
import {
  formatGameScore, formatPracticeKind, formatSessionSize, formatSpeed, joinPhrases, roundSpeed,
  shortenName,
} from './format.js';
import {
  createButtonBlock, createLabelBlock, createLinkBlock, createListView, createPrimaryButtonBlock,
  createTextBlock,
} from './parts.js';

/** Longer results use the smaller title style, to fit the top of a round screen. */
const MAX_HEADLINE_LENGTH = 9;

function createResultBlock({ setup, matchState }, t) {
  const result = matchState
    ? t(`terms:matchResult.${getMatchResult(matchState)}`, {
      myGames: matchState.myGames, oppGames: matchState.oppGames,
    })
    : formatPracticeKind(setup, t);
  return createTextBlock('result', result.length > MAX_HEADLINE_LENGTH ? 'title' : 'headline', result);
}

/** Names a student, so that a coach sees whose session is about to be saved. */
function createSizeBlock(log, settings, t) {
  const { id, name } = settings.getProfile(log.data.setup.profileId);
  const size = formatSessionSize(log, t);
  const text = name && id !== OWNER_PROFILE_ID ? joinPhrases(shortenName(name), size) : size;
  return createTextBlock('size', 'body', text, 'textMuted');
}

function createGradeBlock(summary, t) {
  const figures = GRADES.map((grade) => {
    const value = String(summary[`${grade}Count`]);
    return {
      id: grade,
      value,
      label: t(`shortGrade.${grade}`),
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

function createGameBlocks({ matchState }, t) {
  const games = matchState?.games.filter((game) => game.myPoints + game.oppPoints > 0) ?? [];
  if (games.length === 0) return [];
  return [
    createLabelBlock('games', t('summary.games')),
    createTextBlock('games', 'body', games.map(formatGameScore).join(', ')),
  ];
}

export function createSummaryView({ sessionFlow, settings }, t) {
  const log = sessionFlow.getLog();
  const { summary, tips: [topTip] } = sessionFlow.getReport();
  const { speedUnit } = settings.getSettings();
  const tipText = topTip && formatTip(topTip, { t, speedUnit });
  const hasSwings = summary.swingCount > 0;
  const gameBlocks = createGameBlocks(log.data, t);
  return createListView([
    createResultBlock(log.data, t),
    createSizeBlock(log, settings, t),
    ...(hasSwings ? [createGradeBlock(summary, t)] : gameBlocks),
    tipText && createTextBlock('tipTitle', 'body', tipText.title),
    createPrimaryButtonBlock('saveSession', t('summary.save')),
    createButtonBlock('resumeSession', { label: t('summary.resume') }),
    tipText && createLabelBlock('tip', t('summary.topTip')),
    tipText && createTextBlock('tip', 'body', tipText.body),
    ...(hasSwings ? [...gameBlocks, createAverageBlock(summary, speedUnit, t)] : []),
    createLinkBlock('requestDiscard', t('summary.discard'), 'destructiveLink'),
  ]);
}
