import { PLAYERS, roundTo } from '@tinless/core';
import memoizeOne from 'memoize-one';
import {
  formatCountdown, formatCue, formatGameCount, joinPhrases,
} from './format.js';
import {
  createEndControl, createFullRing, createStatusItems, formatSwingName, getLastSwing,
} from './liveParts.js';
import { createControl, createText } from './parts.js';

/** What fits between the ring's sides above the score. */
const MAX_HEADLINE_LENGTH = 18;

/** The highlighted tile marks the server, or the winner once the match is over. */
function createTiles({ games, server, winner }, t) {
  const game = games[games.length - 1];
  return PLAYERS.map((player) => {
    const points = player === 'me' ? game.myPoints : game.oppPoints;
    const isSelected = player === (winner ?? server);
    const control = createControl(`awardPoint:${player}`, {
      label: t(`terms:player.${player}`),
      accessibilityLabel: t(`live.tile.${player}`, { points }),
      variant: isSelected ? 'primary' : 'secondary',
      isEnabled: !winner,
      isSelected,
    });
    return { ...control, value: String(points) };
  });
}

function createBoxControl({ server, box, canChooseBox }, t) {
  const service = t(`live.service.${server}.${box}`);
  return createControl('switchBox', {
    label: t(`live.boxLetter.${box}`),
    accessibilityLabel: canChooseBox ? t('live.switchBox', { service }) : service,
    variant: canChooseBox ? 'outlined' : 'marker',
    isEnabled: canChooseBox,
  });
}

function createControls(matchState, canUndo, t) {
  const undoControl = createControl('undoPoint', {
    icon: 'undo', accessibilityLabel: t('live.undo'), variant: canUndo ? 'secondary' : 'disabled', isEnabled: canUndo,
  });
  if (matchState.winner) {
    return [undoControl, createControl('endSession', { icon: 'check', accessibilityLabel: t('live.end'), variant: 'primary' })];
  }
  return [undoControl, createBoxControl(matchState, t), createEndControl(t)];
}

function createAlertBadge({ alert }, t) {
  return alert && {
    text: t(`live.alert.${alert.kind}`),
    accessibilityLabel: t(`live.alertLabel.${alert.kind}`, { context: alert.player }),
    fillColor: 'text',
    textColor: 'onAccent',
  };
}

/** Returns the parts that follow the score, which changes far less often than the last swing. */
const getScoreParts = memoizeOne((matchState, canUndo, t) => ({
  gameCountText: formatGameCount(matchState, t),
  alert: createAlertBadge(matchState, t),
  tiles: createTiles(matchState, t),
  controls: createControls(matchState, canUndo, t),
}));

function createSwingHeadline(swing, t) {
  const name = formatSwingName(swing, t);
  const fullText = joinPhrases(name, t(`terms:grade.${swing.grade}`));
  if (fullText.length <= MAX_HEADLINE_LENGTH) return createText(fullText, swing.grade);
  return createText(joinPhrases(name, t(`shortGrade.${swing.grade}`)), swing.grade, fullText);
}

function createHeadline({ device }, data, t) {
  const { winner } = data.matchState;
  const swing = getLastSwing(data);
  if (winner) return createText(t(`live.matchOver.${winner}`));
  if (!swing) return createText(t(device.canSenseMotion() ? 'live.ready' : 'live.scoreOnly'), 'textMuted');
  return createSwingHeadline(swing, t);
}

function createScoreView(model, t) {
  const { data } = model.sessionFlow.getLog();
  const { matchState } = data;
  const parts = getScoreParts(matchState, model.sessionFlow.getRecording().scorer.canUndo(), t);
  return {
    layout: 'score',
    ring: createFullRing(matchState.winner ? 'accent' : getLastSwing(data)?.grade),
    headline: createHeadline(model, data, t),
    statusItems: createStatusItems(model, parts.gameCountText, t),
    alert: parts.alert,
    tiles: parts.tiles,
    controls: parts.controls,
  };
}

function createRestView({ sessionFlow, settings }, t) {
  const { match, matchState } = sessionFlow.getLog().data;
  const { scorer, coach } = sessionFlow.getRecording();
  const { winner, myPoints, oppPoints } = matchState.games[matchState.games.length - 2];
  const secondCount = Math.ceil(scorer.getRestRemainingMs() / 1000);
  const parts = getScoreParts(matchState, scorer.canUndo(), t);
  const tip = coach.getRestTip();
  const { speedUnit } = settings.getSettings();
  return {
    layout: 'rest',
    ring: { ...createFullRing('accent'), progress: roundTo(secondCount / match.format.restSeconds, 3) },
    headline: createText(t(`rest.gameResult.${winner}`, { myPoints, oppPoints })),
    countdown: createText(formatCountdown(secondCount), 'text', t('rest.remaining', { count: secondCount })),
    cue: createText(tip ? formatCue(tip, { t, speedUnit }) : parts.gameCountText, 'textMuted'),
    tiles: parts.tiles.map((tile) => ({ ...tile, value: null })),
    controls: parts.controls,
  };
}

export function createMatchView(model, t) {
  const isResting = model.sessionFlow.getRecording().scorer.getRestRemainingMs() > 0;
  return isResting ? createRestView(model, t) : createScoreView(model, t);
}
