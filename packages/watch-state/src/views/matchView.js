import { formatTipCue, PLAYERS } from '@tinless/core';
import memoizeOne from 'memoize-one';
import { formatCountdown, formatGameCount, joinPhrases } from './format.js';
import {
  createFullRing, createProgressRing, createStatusItems, formatSwingName, getLastSwing,
} from './liveParts.js';
import { formatPlayerName } from './names.js';
import { createControl, createText } from './parts.js';

/** The highlighted tile marks the server, or the winner once the match is over. */
function createTiles({ games, server, winner }, nameByPlayer, t) {
  const game = games.at(-1);
  return PLAYERS.map((player) => {
    const points = player === 'me' ? game.myPoints : game.oppPoints;
    const isSelected = player === (winner ?? server);
    const control = createControl(`awardPoint:${player}`, {
      label: nameByPlayer[player],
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
  const pauseControl = createControl('pauseSession', { icon: 'pause', accessibilityLabel: t('live.pause') });
  return [undoControl, createBoxControl(matchState, t), pauseControl];
}

function createAlertBadge({ alert }, t) {
  return alert && {
    text: t(`live.alert.${alert.kind}`),
    accessibilityLabel: t(`live.alertLabel.${alert.kind}`, { context: alert.player }),
    fillColor: 'text',
    textColor: 'onAccent',
  };
}

/** Memoized, because the score changes less often than the last swing and the heart rate. */
const createScoreParts = memoizeOne((matchState, canUndo, myName, oppName, t) => ({
  gameCountText: formatGameCount(matchState, t),
  alert: createAlertBadge(matchState, t),
  tiles: createTiles(matchState, { me: myName, opp: oppName }, t),
  controls: createControls(matchState, canUndo, t),
}));

function getScoreParts(model, t) {
  const { matchState } = model.sessionFlow.getLog().data;
  const canUndo = model.sessionFlow.getRecording().scorer.canUndo();
  return createScoreParts(matchState, canUndo, formatPlayerName(model, 'me'), formatPlayerName(model, 'opp'), t);
}

const createSwingParts = memoizeOne((swing, t) => {
  const text = joinPhrases(formatSwingName(swing, t), String(swing.score));
  const label = joinPhrases(text, t(`terms:grade.${swing.grade}`));
  return { ring: createFullRing(swing.grade), headline: createText(text, swing.grade, label) };
});

/** Returns the ring and headline: the result, else the motion status or the last swing. */
function createHeadlineParts({ device }, data, t) {
  const { winner } = data.matchState;
  const swing = device.canSenseMotion() && getLastSwing(data);
  if (winner) return { ring: createFullRing('accent'), headline: createText(t(`live.matchOver.${winner}`)) };
  if (!swing) {
    const text = t(device.canSenseMotion() ? 'live.ready' : 'live.motionOff');
    return { ring: createFullRing(), headline: createText(text, 'textMuted') };
  }
  return createSwingParts(swing, t);
}

function createScoreView(model, t) {
  const { gameCountText, ...scoreParts } = getScoreParts(model, t);
  return {
    layout: 'score',
    ...createHeadlineParts(model, model.sessionFlow.getLog().data, t),
    statusItems: createStatusItems(model, gameCountText, t),
    ...scoreParts,
  };
}

function formatRestCue(tip, t) {
  return t('rest.cue', { shot: t(`terms:shotType.${tip.shotType}`), cue: formatTipCue(tip, t) });
}

function createRestView(model, t) {
  const { games, format } = model.sessionFlow.getLog().data.matchState;
  const { scorer, coach } = model.sessionFlow.getRecording();
  const { winner, myPoints, oppPoints } = games.at(-2);
  const secondCount = Math.ceil(scorer.getRestRemainingMs() / 1000);
  const { gameCountText, tiles, controls } = getScoreParts(model, t);
  const tip = coach.getRestTip();
  return {
    layout: 'rest',
    ring: createProgressRing('accent', secondCount / format.restSeconds),
    headline: createText(t(`rest.gameResult.${winner}`, { myPoints, oppPoints })),
    countdown: createText(formatCountdown(secondCount), 'text', t('rest.remaining', { count: secondCount })),
    cue: createText(tip ? formatRestCue(tip, t) : '', 'textMuted'),
    statusItems: createStatusItems(model, gameCountText, t),
    tiles: tiles.map((tile) => ({ ...tile, value: null })),
    controls,
  };
}

export function createMatchView(model, t) {
  const isResting = model.sessionFlow.getRecording().scorer.getRestRemainingMs() > 0;
  return isResting ? createRestView(model, t) : createScoreView(model, t);
}
