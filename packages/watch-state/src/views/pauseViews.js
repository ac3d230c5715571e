import {
  canSetFormat, createGame, getPlayedMs, isPossibleScore, MAX_SET_POINTS, PLAYERS,
} from '@tinless/core';
import { POINTS_FIELD_BY_PLAYER } from '../flows/matchEditor.js';
import { formatCountdown, formatGameScore, formatLinkLabel } from './format.js';
import { createFormatBlocks } from './formatBlocks.js';
import { formatPlayerName } from './names.js';
import {
  createBackControl, createButtonBlock, createControl, createGridBlock, createListView,
  createPrimaryButtonBlock, createStepperBlock, createTextBlock,
} from './parts.js';

export function createPausedView({ sessionFlow }, t) {
  const time = formatCountdown(Math.floor(getPlayedMs(sessionFlow.getLog().data) / 1000));
  return createListView([
    createTextBlock('title', 'title', t('pause.title', { time })),
    createGridBlock('actions', [
      createControl('resumeSession', { icon: 'play', label: t('summary.resume'), variant: 'primary' }),
      createControl('openSetScore', { icon: 'edit', label: t('pause.setScore') }),
      createControl('openFormat', { icon: 'options', label: t('pause.format') }),
      createControl('endSession', { icon: 'end', label: t('live.end') }),
    ]),
  ]);
}

/** From game 2, the title switches between the game in play and the one before it. */
function createGameTitleBlock(gameIndex, gameCount, t) {
  const title = t('setScore.game', { gameIndex });
  if (gameCount === 1) return createTextBlock('title', 'title', title);
  const otherIndex = gameIndex === gameCount ? gameCount - 1 : gameCount;
  return createButtonBlock(`selectGame:${otherIndex}`, {
    label: formatLinkLabel(title),
    accessibilityLabel: t('setScore.gameLabel', { gameIndex, otherIndex }),
    variant: 'link',
    size: 'small',
  });
}

function createPointsBlock(model, player, t) {
  const value = model.matchEditor.getScoreDraft()[POINTS_FIELD_BY_PLAYER[player]];
  const name = formatPlayerName(model, player);
  return createStepperBlock(player, {
    value,
    label: name,
    decrement: {
      action: `stepPoints:${player}:-1`,
      accessibilityLabel: t('setScore.decrement', { name }),
      isEnabled: value > 0,
    },
    increment: {
      action: `stepPoints:${player}:1`,
      accessibilityLabel: t('setScore.increment', { name }),
      isEnabled: value < MAX_SET_POINTS,
    },
  });
}

/** A score that ends the game needs no server, because the game's winner serves next. */
function createConfirmBlock(model, format, t) {
  const draft = model.matchEditor.getScoreDraft();
  if (!isPossibleScore(draft, format)) {
    const label = t('setScore.impossible', { pointsToWin: format.pointsToWin });
    return createButtonBlock('applyScore', { label, variant: 'unselected', isEnabled: false });
  }
  const { winner } = createGame(draft, format);
  return winner
    ? createPrimaryButtonBlock('applyScore', t('setScore.gameTo', { name: formatPlayerName(model, winner) }))
    : createButtonBlock('showPrompt:setServer', {
      label: formatLinkLabel(t('setScore.server')), accessibilityLabel: t('setScore.server'), variant: 'primary',
    });
}

export function createSetScoreView(model, t) {
  const { games, format } = model.sessionFlow.getLog().data.matchState;
  return createListView([
    createGameTitleBlock(model.matchEditor.getScoreDraft().gameIndex, games.length, t),
    ...PLAYERS.map((player) => createPointsBlock(model, player, t)),
    createConfirmBlock(model, format, t),
  ], createBackControl('dismissPrompt', t));
}

export function createSetServerView(model, t) {
  const score = formatGameScore(model.matchEditor.getScoreDraft());
  return createListView([
    createTextBlock('title', 'title', t('setScore.serverTitle')),
    createTextBlock('body', 'body', t('setScore.atScore', { score }), 'textMuted'),
    ...PLAYERS.map((player) => createButtonBlock(`applyScore:${player}`, {
      label: formatPlayerName(model, player), accessibilityLabel: t(`setScore.serverLabel.${player}`),
    })),
  ], createBackControl('showPrompt:setScore', t));
}

/** Back applies the draft, as it does on the format screen of match setup. */
export function createEditFormatView({ matchEditor, sessionFlow }, t) {
  const { matchState } = sessionFlow.getLog().data;
  const isAllowed = (format) => canSetFormat(matchState, format);
  return createListView([
    ...createFormatBlocks({ format: matchEditor.getFormatDraft(), actionName: 'editFormatOption', isAllowed }, t),
    matchState.games.length > 1 && createTextBlock('hint', 'body', t('format.finishedGamesStand'), 'textMuted'),
  ], createBackControl('applyFormat', t));
}
