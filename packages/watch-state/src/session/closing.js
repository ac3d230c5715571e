import { OWNER_PROFILE_ID } from '@tinless/core';

/** Marks log as saved in its journal, then calls onResult({ isSuccess }). */
export function commitSaveEntry(log, device, onResult = null) {
  const isOwner = log.data.setup.profileId === OWNER_PROFILE_ID;
  const { capabilities, permissions } = device.getStatus();
  // Without a health store, a denial covers only heart rate, and the phone writes the workout.
  const isWorkoutDenied = capabilities.hasHealthStore && permissions.health === 'denied';
  const shouldWriteWorkout = isOwner && !isWorkoutDenied;
  log.commitEntry('save', { endedAt: log.getEndTimeMs(), shouldWriteWorkout }, onResult);
}

/** Writes a discard entry before the delete, so that the next launch repeats a failed delete. */
export function discardJournal(log) {
  log.commitEntry('discard', {}, log.journal.deleteJournal);
}

/** Returns whether motion was on throughout, and the session has no swing and no point. */
export function isEmptySession({ hasMotionBeenOff, swings, matchState }) {
  return !hasMotionBeenOff && swings.length === 0 && !matchState?.lastPoint;
}
