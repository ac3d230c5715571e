import { createPlayerStyle, derivePlayerStyle } from '@tinless/core';
import Chance from 'chance';
import { getLatestFocus, startFocus } from '../../apps/phone/src/database/focus.js';
import { importSessionRecord } from '../../apps/phone/src/database/importer.js';
import { createProfile, findDistinctName, listProfiles } from '../../apps/phone/src/database/profiles.js';
import { playDemoSession } from './playDemoSession.js';
import { DEMO_STUDENTS } from './players.js';
import { planSeason } from './schedule.js';
import { createSwingPool } from './swingPool.js';

const SEED = 2027;

async function createMissingStudents(database, nowMs) {
  const profileIds = (await listProfiles(database)).map((profile) => profile.id);
  for (const student of DEMO_STUDENTS.filter(({ id }) => !profileIds.includes(id))) {
    const name = await findDistinctName(database, { profileId: student.id, name: student.name });
    await createProfile(database, { ...student, name, nowMs });
  }
}

/** Imports weekCount weeks of synthetic play up to nowMs, for the owner and four students. */
export async function importDemoSeason(database, { weekCount = 30, nowMs = Date.now() } = {}) {
  const chance = new Chance(SEED);
  const generators = { chance, drawSwing: createSwingPool(chance) };
  await createMissingStudents(database, nowMs);

  const styleByProfileId = new Map();
  for (const plan of planSeason(chance, { weekCount, nowMs })) {
    const { profileId } = plan;
    if (plan.hasActiveFocus && !await getLatestFocus(database, profileId)) {
      await startFocus(database, { profileId, subject: plan.focus, nowMs: plan.startedAt });
    }
    const playerStyle = styleByProfileId.get(profileId) ?? createPlayerStyle();
    const record = playDemoSession(generators, plan, playerStyle);
    styleByProfileId.set(profileId, derivePlayerStyle([record.styleContribution], playerStyle));
    await importSessionRecord(database, record, 'watch');
  }
}
