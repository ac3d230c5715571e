import { createMatchFromRows, getMatchState, OWNER_PROFILE_ID } from '@tinless/core';
import { getSessionRecord } from '../../apps/phone/src/database/sessionRecords.js';

function isSubsequence(entries, ofEntries) {
  let matchedCount = 0;
  for (const { kind, winner } of ofEntries) {
    const entry = entries[matchedCount];
    if (entry?.kind === kind && entry.winner === winner) matchedCount += 1;
  }
  return matchedCount === entries.length;
}

function countWorkouts({ watches, replacedWatches, phone }, sessionId) {
  const countIn = (sessionIds) => sessionIds.filter((id) => id === sessionId).length;
  // The health store merges the phone's repeat of an unrecorded write by session id.
  const phoneWriteCount = countIn(phone.health.writtenSessionIds);
  const repeatCount = Math.min(
    countIn(phone.unrecordedWorkoutIds),
    Math.max(0, phoneWriteCount - 1),
  );
  const watchWorkouts = [...watches, ...replacedWatches]
    .flatMap((watch) => watch.host.writtenWorkouts);
  return countIn(watchWorkouts.map((workout) => workout.sessionId)) + phoneWriteCount - repeatCount;
}

function hasShownScore(stored, { isScoreCertain, shownPoints }) {
  if (!isScoreCertain || !shownPoints) return true;
  const { myPoints, oppPoints } = getMatchState(createMatchFromRows(stored)).games.at(-1);
  return myPoints === shownPoints[0] && oppPoints === shownPoints[1];
}

async function findSessionViolation(simulation, expected) {
  const stored = await getSessionRecord(simulation.phone.getDatabase(), expected.id);
  const checkpointedEntries = expected.entries.filter((entry) => entry.isCheckpointed);
  const workoutCount = countWorkouts(simulation, expected.id);

  if (workoutCount > 1) return 'its workout was written twice';
  if (expected.isDeleted) return stored && 'it returned after deletion';
  if (expected.isDiscarded) return stored && 'it returned after Discard';
  if (!stored) {
    if (expected.mayBeAbsent) return null;
    if (expected.isSaved) return 'it was saved but is not on the phone';
    // The watch drops an unattended session whose points were all undone.
    const rallyCount = checkpointedEntries.filter(({ kind }) => kind === 'rally').length;
    return rallyCount > expected.undoCount && 'it had a checkpointed point but is not on the phone';
  }

  if (!isSubsequence(checkpointedEntries, stored.points)) return 'a checkpointed entry was lost';
  if (!isSubsequence(stored.points, expected.entries)) return 'it has an entry that no tap made';
  if (!hasShownScore(stored, expected)) return 'its score is not the last one shown';
  if (stored.session.profileId === OWNER_PROFILE_ID) {
    return stored.session.healthState === 'pending' && 'its workout was never written';
  }
  return workoutCount > 0 && !expected.isMoved && 'a student has a workout';
}

/** Returns a description of each broken guarantee about sessions, once all faults have ended. */
export async function listSessionViolations(simulation) {
  const { watches, phone, sessionRecords } = simulation;
  const violations = [];
  for (const expected of sessionRecords.values()) {
    const violation = await findSessionViolation(simulation, expected);
    if (violation) violations.push(`session ${expected.id}: ${violation}`);
  }
  for (const { id } of await phone.listSessions()) {
    if (!sessionRecords.has(id)) violations.push(`session ${id}: no watch recorded it`);
  }
  for (const fileName of watches.flatMap((watch) => [...watch.host.files.keys()])) {
    if (fileName.startsWith('outbox-')) violations.push(`${fileName} is still on a watch`);
  }
  return violations;
}
