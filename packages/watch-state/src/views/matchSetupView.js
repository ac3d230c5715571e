import { getOppositeBox, getOtherPlayer } from '@tinless/core';
import { formatLinkLabel, joinPhrases } from './format.js';
import { createFormatBlocks } from './formatBlocks.js';
import { formatPlayerName } from './names.js';
import {
  createBackControl, createButtonBlock, createControl, createListView, createPrimaryButtonBlock,
  createTogglesBlock,
} from './parts.js';

function createFormatLinkBlock({ bestOf, pointsToWin }, t) {
  const format = joinPhrases(t('format.summary', { count: bestOf }), t('format.points', { pointsToWin }));
  return createButtonBlock('openScreen:format', {
    label: formatLinkLabel(format),
    accessibilityLabel: t('setup.formatLabel', { format }),
    variant: 'link',
    size: 'small',
  });
}

/** Each toggle's action sets the value that is not shown. */
function createFirstServeBlock(model, t) {
  const { firstServer, firstBox } = model.homeFlow.getMatchOptions();
  return createTogglesBlock('firstServe', [
    createControl(`setFirstServeOption:firstServer:${getOtherPlayer(firstServer)}`, {
      caption: t('setup.firstServer'),
      label: formatPlayerName(model, firstServer),
      accessibilityLabel: t(`setup.firstServerLabel.${firstServer}`),
    }),
    createControl(`setFirstServeOption:firstBox:${getOppositeBox(firstBox)}`, {
      caption: t('setup.firstBox'),
      label: t(`terms:box.${firstBox}`),
      accessibilityLabel: t(`setup.firstBoxLabel.${firstBox}`),
    }),
  ]);
}

function createOpponentBlock(model, t) {
  const { opponentName } = model.homeFlow.getMatchOptions();
  if (!opponentName) {
    return model.settings.getSelectedProfile().recentOpponentNames.length > 0
      && createButtonBlock('openScreen:opponent', { label: t('setup.opponent'), icon: 'person' });
  }
  return createButtonBlock('openScreen:opponent', {
    label: formatPlayerName(model, 'opp'),
    caption: t('setup.opponent'),
    accessibilityLabel: t('setup.opponentLabel', { name: opponentName }),
    icon: 'person',
  });
}

export function createMatchSetupView(model, t) {
  return createListView([
    createFormatLinkBlock(model.settings.getSettings().matchFormat, t),
    createFirstServeBlock(model, t),
    createPrimaryButtonBlock('startMatch', t('setup.play')),
    createButtonBlock('startKnockUp', { label: t('setup.knockUp') }),
    createOpponentBlock(model, t),
  ], createBackControl('openScreen:home', t));
}

export function createFormatView({ settings }, t) {
  const format = settings.getSettings().matchFormat;
  const blocks = createFormatBlocks({ format, actionName: 'setFormatOption' }, t);
  return createListView(blocks, createBackControl('openScreen:matchSetup', t));
}
