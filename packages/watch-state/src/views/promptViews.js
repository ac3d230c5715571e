import { canDetectPlay } from '../session/playTime.js';
import {
  formatGameCount, formatGameScore, formatSessionSize, joinPhrases,
} from './format.js';
import { formatStudentName } from './names.js';
import {
  createBackControl, createButtonBlock, createIconBlock, createLinkBlock, createListView,
  createMessageBlocks, createPrimaryButtonBlock, createTextBlock,
} from './parts.js';

function createScreenOnBlock(device, t) {
  return device.getStatus().capabilities.needsWorkoutInBackground
    && createTextBlock('screenOnOnly', 'body', t('permission.screenOnOnly'), 'textMuted');
}

function createPermissionBlocks({ name, status, kind }, device, t) {
  const iconBlock = createIconBlock(name === 'motion' ? 'motion' : 'heart');
  const skipLabel = t(`permission.${name}.skip`, { context: kind });
  if (status === 'unavailable') {
    return [
      ...createMessageBlocks('permission.noSensor', iconBlock, t),
      createPrimaryButtonBlock('skipPermission', skipLabel),
    ];
  }
  const { canOpenSettings, hasHealthStore } = device.getStatus().capabilities;
  const isHeartRateOnly = name === 'health' && !hasHealthStore;
  const actionBlocks = canOpenSettings
    ? [
      createPrimaryButtonBlock('openSettings', t('permission.openSettings')),
      createLinkBlock('skipPermission', skipLabel),
    ]
    : [
      createTextBlock('directions', 'body', t(`permission.${name}.directions`)),
      createPrimaryButtonBlock('skipPermission', skipLabel),
    ];
  return [
    ...createMessageBlocks(`permission.${isHeartRateOnly ? 'heartRate' : name}`, iconBlock, t),
    name === 'health' && createScreenOnBlock(device, t),
    ...actionBlocks,
  ];
}

export function createPermissionView({ permissionFlow, device }, t) {
  const blocks = createPermissionBlocks(permissionFlow.getShownPermission(), device, t);
  return createListView(blocks, createBackControl('openScreen:home', t));
}

export function createResumeView(model, t) {
  const { data } = model.sessionFlow.getLog();
  const { matchState } = data;
  const progress = matchState
    ? joinPhrases(formatGameCount(matchState, t), formatGameScore(matchState.games.at(-1)))
    : formatSessionSize(data, t);
  const isOver = Boolean(matchState?.winner);
  const title = t(matchState ? 'resume.match' : 'resume.practice', { context: isOver ? 'over' : null });
  const [firstChoice, secondChoice] = isOver ? ['save', 'resume'] : ['resume', 'save'];
  return createListView([
    createTextBlock('title', 'title', title),
    data.isScoreUncertain
      ? createTextBlock('body', 'body', t('resume.scoreUncertain'), 'yellow')
      : createTextBlock('body', 'body', joinPhrases(formatStudentName(model), progress), 'textMuted'),
    createPrimaryButtonBlock(`${firstChoice}Session`, t(`summary.${firstChoice}`)),
    createButtonBlock(`${secondChoice}Session`, { label: t(`summary.${secondChoice}`) }),
    createLinkBlock('requestDiscard', t('summary.discard'), 'destructiveLink'),
  ]);
}

export function createIdleView({ sessionFlow }, t) {
  const bodyKey = canDetectPlay(sessionFlow.getLog().data) ? 'idle.body' : 'idle.motionOff';
  return createListView([
    createTextBlock('title', 'title', t('idle.title')),
    createTextBlock('body', 'body', t(bodyKey), 'textMuted'),
    createPrimaryButtonBlock('resumeSession', t('idle.continue')),
    createLinkBlock('endSession', t('idle.end')),
  ]);
}

export function createWorkoutEndedView({ device }, t) {
  return createListView([
    ...createMessageBlocks('workoutEnded', createIconBlock('heart'), t),
    createScreenOnBlock(device, t),
    createPrimaryButtonBlock('restartWorkout', t('workoutEnded.continue')),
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
