import { isDeepStrictEqual } from 'node:util';
import { getSessionKey, isConfidentSwing, selectProfileParts } from '@tinless/core';
import { sum } from 'simple-statistics';
import { listProfiles } from '../../apps/phone/src/database/profiles.js';
import { getPlayerStyle, loadStyleIndex } from '../../apps/phone/src/database/styleSnapshots.js';
import { readWatchProfile, readWatchStyle } from '../../test/factories/watchStyle.js';

const MAX_SPEED_SUM_ERROR = 0.001;

/** Compares the swing count and speed sum of the baselines with those of the records' payloads. */
function hasBaselinesOf({ baselines }, records) {
  const swings = records.flatMap((record) => record.payload.swings).filter(isConfidentSwing);
  const speedSum = sum(baselines.map(({ n, meanSpeed }) => n * meanSpeed));
  return sum(baselines.map(({ n }) => n)) === swings.length
    && Math.abs(speedSum - sum(swings.map((swing) => swing.peakSpeed))) < MAX_SPEED_SUM_ERROR;
}

/** Returns whether the style of profile must count record, or null when either is correct. */
function shouldCount({ disabledGroups }, profile, record, storedProfileId) {
  const { session, profileState } = record.payload;
  if (record.isDeleted) return false;
  if (storedProfileId) {
    if (storedProfileId !== profile.id) return false;
    return profileState.styleResetAt >= profile.styleResetAt ? true : null;
  }
  // The phone lost the session in a reinstall, and nothing can have removed it from the watch.
  const isOnWatch = disabledGroups.includes('withdrawals') && disabledGroups.includes('watchChanges');
  return isOnWatch ? session.profileId === profile.id : null;
}

async function findCountViolation(simulation, profile, playerStyle) {
  const { phone, sessionRecords } = simulation;
  const styleIndex = await loadStyleIndex(phone.getDatabase());
  const countedKeys = selectProfileParts(styleIndex, profile, Date.now())
    .flatMap((part) => part.sessionKeys);
  const isCounted = (record) => countedKeys.includes(getSessionKey(record.id));
  const records = [...sessionRecords.values()].filter((record) => record.payload?.swings.length);
  if (!hasBaselinesOf(playerStyle, records.filter(isCounted))) {
    return 'its baselines are not the sum of its sessions';
  }

  const storedSessions = await phone.listSessions();
  const wrongRecord = records.find((record) => {
    const storedProfileId = storedSessions.find(({ id }) => id === record.id)?.profileId;
    return shouldCount(simulation, profile, record, storedProfileId) === !isCounted(record);
  });
  return wrongRecord && `it ${isCounted(wrongRecord) ? 'counts' : 'omits'} session ${wrongRecord.id}`;
}

async function findProfileViolation(simulation, profile) {
  const playerStyle = await getPlayerStyle(simulation.phone.getDatabase(), profile.id);
  for (const { host: { files } } of simulation.watches) {
    if (!isDeepStrictEqual(readWatchStyle(files, profile.id), playerStyle)) {
      return 'its style differs between devices';
    }
    if (readWatchProfile(files, profile.id).skillLevel !== profile.skillLevel) {
      return 'its level differs between devices';
    }
  }
  return findCountViolation(simulation, profile, playerStyle);
}

/** Returns a description of each broken guarantee about profiles, once all faults have ended. */
export async function listStyleViolations(simulation) {
  const profiles = await listProfiles(simulation.phone.getDatabase());
  const violations = [];
  for (const profile of profiles.filter(({ kind }) => kind !== 'unassigned')) {
    const violation = await findProfileViolation(simulation, profile);
    if (violation) violations.push(`profile ${profile.id}: ${violation}`);
  }
  return violations;
}
