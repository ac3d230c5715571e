import { encodeAckMessage, encodeSettingsMessage, VALUES_PER_SAMPLE } from '@tinless/core';
import { listRallyWinners } from '../../../test/factories/match.js';
import { createPhoneProfile, MINUTE_MS } from '../../../test/factories/watch.js';
import { createStepBuilder } from './stepBuilder.js';

const GAME_SCORES = [[11, 7], [10, 12], [11, 3], [11, 9]];
const MIN_RALLY_DURATION_MS = 2000;

/** A whole match, long enough to play all of recordingSamples, which ends with Save. */
export function createMatchSteps(recordingSamples) {
  const watch = createStepBuilder();
  const games = GAME_SCORES.map((gameScore) => listRallyWinners(...gameScore));
  const recordingMs = recordingSamples.at(-VALUES_PER_SAMPLE) - recordingSamples[0];
  const rallyDurationMs = Math.max(MIN_RALLY_DURATION_MS, recordingMs / games.flat().length);

  watch.launchApp('undetermined');
  watch.tapControls('openScreen:matchSetup', 'setFirstServeOption:firstBox:left', 'startMatch');
  games.forEach((winners, gameIndex) => {
    watch.playRallies(winners, { recordingSamples, rallyDurationMs });
    watch.addStep('calories', { kilocalories: 90.4 * (gameIndex + 1) });
    watch.addStep('ambient', { isAmbient: true });
    watch.advanceTime(2 * MINUTE_MS);
    watch.addStep('ambient', { isAmbient: false });
  });
  watch.tapControls('endSession', 'saveSession');
  return watch.steps;
}

/** A single game against a named opponent, with a knock-up, a pause and a corrected score. */
export function createClubNightSteps() {
  const watch = createStepBuilder();
  const profiles = [createPhoneProfile({ recentOpponentNames: ['Marcus'] })];

  watch.launchApp();
  watch.addStep('phoneMessage', { messageText: encodeSettingsMessage({ speedUnit: 'kmh', profiles }) });
  watch.tapControls('openScreen:privacy', 'openScreen:home');
  watch.tapControls('openScreen:matchSetup', 'openScreen:opponent', 'selectOpponent:Marcus');
  watch.tapControls('openScreen:format', 'setFormatOption:bestOf:1', 'openScreen:matchSetup');
  watch.tapControls('startKnockUp', 'endKnockUp', 'startMatch', 'awardPoint:me');
  watch.tapControls('pauseSession', 'openFormat', 'applyFormat');
  watch.tapControls('pauseSession', 'openSetScore', 'stepPoints:opp:1', 'showPrompt:setServer', 'applyScore:opp');
  watch.tapControls('pauseSession', 'endSession', 'saveSession');
  return watch.steps;
}

/** A drill through every prompt, a crash and full storage, then a handover and a discard. */
export function createInterruptionSteps(recordingSamples) {
  const watch = createStepBuilder();
  const student = createPhoneProfile({ id: 'student-1', name: 'Zoë 🎾 "李"' });

  watch.launchApp('denied');
  watch.addStep('phoneMessage', {
    messageText: encodeSettingsMessage({ speedUnit: 'mph', profiles: [createPhoneProfile(), student] }),
  });
  watch.tapControls('openScreen:player', 'selectProfile:student-1', 'openScreen:home');
  watch.tapControls('openScreen:drill', 'selectDrillShot:drive', 'startDrill:forehand');
  const sessionId = watch.steps.at(-1).uuid;
  watch.tapControls('skipPermission');
  watch.playRecording(recordingSamples, MINUTE_MS);
  watch.stopRecording();

  watch.addStep('battery', { batteryPercent: 9 });
  watch.addStep('workoutEnded', { sessionId });
  watch.tapControls('restartWorkout');
  watch.advanceTime(16 * MINUTE_MS);

  watch.launchApp();
  watch.addStep('workoutRecovered', { sessionId: null });
  watch.addStep('setStorageFull', { isFull: true });
  watch.tapControls('saveSession');
  watch.addStep('setStorageFull', { isFull: false });
  watch.tapControls('saveSession');

  watch.launchApp('denied');
  watch.addStep('link', { isReachable: true });
  watch.addStep('transferFinished', { sessionId, isDelivered: true });
  watch.addStep('phoneMessage', { messageText: encodeAckMessage([sessionId]) });
  watch.addStep('permissions', { permissions: { motion: 'granted', health: 'granted' } });
  watch.tapControls('startPractice', 'endSession', 'saveAndNextPlayer', 'startNextPlayer:owner');
  watch.tapControls('endSession', 'requestDiscard', 'discardSession');
  return watch.steps;
}
