import {
  formatGameCount, formatGameScore, formatSessionSize, joinPhrases,
} from './format.js';
import {
  createBackControl, createButtonBlock, createIconBlock, createLinkBlock, createListView,
  createMessageBlocks, createPrimaryButtonBlock, createTextBlock,
} from './parts.js';

function createScreenOnBlock(device, t) {
  return device.getStatus().capabilities.needsWorkoutInBackground
    && createTextBlock('screenOnOnly', 'body', t('permission.screenOnOnly'), 'textMuted');
}

function createPermissionBlocks({ name, status }, device, t) {
  const iconBlock = createIconBlock(name === 'motion' ? 'motion' : 'heart');
  const skipLabel = t(`permission.${name}.skip`);
  if (status === 'unavailable') {
    return [
      ...createMessageBlocks('permission.noSensor', iconBlock, t),
      createPrimaryButtonBlock('skipPermission', skipLabel),
    ];
  }
  const actionBlocks = device.getStatus().capabilities.canOpenSettings
    ? [
      createPrimaryButtonBlock('openSettings', t('permission.openSettings')),
      createLinkBlock('skipPermission', skipLabel),
    ]
    : [
      createTextBlock('directions', 'body', t(`permission.${name}.directions`)),
      createPrimaryButtonBlock('skipPermission', skipLabel),
    ];
  return [
    ...createMessageBlocks(`permission.${name}`, iconBlock, t),
    name === 'health' && createScreenOnBlock(device, t),
    ...actionBlocks,
  ];
}

export function createPermissionView({ homeFlow, device }, t) {
  const blocks = createPermissionBlocks(homeFlow.getShownPermission(), device, t);
  return createListView(blocks, createBackControl('openScreen:home', t));
}

export function createResumeView({ sessionFlow }, t) {
  const log = sessionFlow.getLog();
  const { matchState } = log.data;
  const progress = matchState
    ? joinPhrases(formatGameCount(matchState, t), formatGameScore(matchState.games.slice(-1)[0]))
    : formatSessionSize(log, t);
  return createListView([
    createTextBlock('title', 'title', t(matchState ? 'resume.match' : 'resume.practice')),
    createTextBlock('body', 'body', progress, 'textMuted'),
    createPrimaryButtonBlock('resumeSession', t('summary.resume')),
    createButtonBlock('saveSession', { label: t('summary.save') }),
    createLinkBlock('requestDiscard', t('summary.discard'), 'destructiveLink'),
  ]);
}

export function createIdleView(_, t) {
  return createListView([
    ...createMessageBlocks('idle', createIconBlock('timer'), t),
    createPrimaryButtonBlock('resumeSession', t('idle.continue')),
    createLinkBlock('endSession', t('idle.end')),
  ]);
}

export function createWorkoutEndedView({ device }, t) {
  return createListView([
    ...createMessageBlocks('workoutEnded', createIconBlock('heart'), t),
    createScreenOnBlock(device, t),
    createPrimaryButtonBlock('dismissPrompt', t('workoutEnded.continue')),
  ]);
}

export function createConfirmDiscardView(_, t) {
  return createListView([
    ...createMessageBlocks('confirmDiscard', null, t),
    createButtonBlock('discardSession', { label: t('confirmDiscard.discard'), icon: 'trash', variant: 'destructive' }),
    createPrimaryButtonBlock('dismissPrompt', t('confirmDiscard.keep')),
  ], createBackControl('dismissPrompt', t));
}

export function createSaveFailedView(_, t) {
  return createListView([
    ...createMessageBlocks('saveFailed', createIconBlock('warning', 'yellow'), t),
    createPrimaryButtonBlock('saveSession', t('tryAgain')),
  ], createBackControl('dismissPrompt', t));
}

export function createSavingView(_, t) {
  return createListView([createTextBlock('title', 'title', t('summary.saving'))]);
}
