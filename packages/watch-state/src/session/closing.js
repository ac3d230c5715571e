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

/** Deletes the journals of discarded sessions, and keeps those whose delete failed for a retry. */
export function createJournalDeleter() {
  const failedLogs = [];

  /** Writes a discard entry first, so that the next launch also repeats a failed delete. */
  function discardJournal(log) {
    if (!log.data.isDiscarded) log.addEntry('discard');
    log.journal.flushEntries(() => log.journal.deleteJournal(({ isSuccess }) => {
      if (!isSuccess) failedLogs.push(log);
    }));
  }

  return { discardJournal, retryFailedDeletes: () => failedLogs.splice(0).forEach(discardJournal) };
}

/** Returns whether motion was on throughout, and the session has no swing and no point. */
export function isEmptySession({ hasMotionBeenOff, swings, matchState }) {
  return !hasMotionBeenOff && swings.length === 0 && !matchState?.lastPoint;
}
