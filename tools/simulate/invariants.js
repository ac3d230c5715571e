import { OWNER_PROFILE_ID } from '@tinless/core';
import { getSessionRecord } from '../../apps/phone/src/database/sessionRecords.js';

function isSubsequence(points, ofPoints) {
  let matchedCount = 0;
  for (const { winner } of ofPoints) {
    if (winner === points[matchedCount]?.winner) matchedCount += 1;
  }
  return matchedCount === points.length;
}

function countWorkouts({ watch, phone }, sessionId) {
  const countIn = (sessionIds) => sessionIds.filter((id) => id === sessionId).length;
  // After a crash the phone repeats its last write, and the health store merges the two by id.
  const phoneWriteCount = countIn(phone.health.writtenSessionIds);
  const repeatCount = Math.min(
    countIn(phone.interruptedWorkoutSessionIds),
    Math.max(0, phoneWriteCount - 1),
  );
  const watchWriteCount = countIn(watch.host.writtenWorkouts.map((workout) => workout.sessionId));
  return watchWriteCount + phoneWriteCount - repeatCount;
}

async function findSessionViolation(devices, sessionId, expected) {
  const { phone } = devices;
  const stored = await getSessionRecord(phone.database, sessionId);
  const checkpointedPoints = expected.points.filter((point) => point.isCheckpointed);
  const workoutCount = countWorkouts(devices, sessionId);

  if (workoutCount > 1) return 'its workout was written twice';
  if (phone.deletedSessionIds.has(sessionId)) return stored && 'it returned after deletion';
  if (!stored) {
    if (expected.isSaved) return 'it was saved but is not on the phone';
    const isLost = checkpointedPoints.length > 0 && !expected.isDiscarded;
    return isLost && 'it had a checkpointed point but is not on the phone';
  }

  const storedPoints = stored.points.toSorted((first, second) => first.scoredAt - second.scoredAt);
  if (!isSubsequence(checkpointedPoints, storedPoints)) return 'a checkpointed point was lost';
  if (!isSubsequence(storedPoints, expected.points)) return 'it has a point that nobody scored';
  if (stored.session.healthState === 'pending') return 'its workout was never written';
  return workoutCount > 0 && stored.session.profileId !== OWNER_PROFILE_ID && 'a student has a workout';
}

/** Returns a description of each broken guarantee, once all faults have ended. */
export async function listViolations(devices) {
  const { watch, phone } = devices;
  const violations = [];
  for (const [sessionId, expected] of watch.sessionRecords) {
    const violation = await findSessionViolation(devices, sessionId, expected);
    if (violation) violations.push(`session ${sessionId}: ${violation}`);
  }
  for (const { id } of await phone.listSessions()) {
    if (!watch.sessionRecords.has(id)) violations.push(`session ${id}: nobody played it`);
  }
  for (const fileName of watch.host.files.keys()) {
    if (fileName.startsWith('outbox-')) violations.push(`${fileName} is still on the watch`);
  }
  return violations;
}
