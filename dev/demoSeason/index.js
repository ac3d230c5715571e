import { createPlayerStyle } from '@tinless/core';
import Chance from 'chance';
import { importWatchPayload } from '../../apps/phone/src/database/importer.js';
import { createProfile, listProfiles } from '../../apps/phone/src/database/profiles.js';
import { playDemoSession } from './playDemoSession.js';
import { DEMO_STUDENT, planSeason } from './schedule.js';
import { createSwingPool } from './swingPool.js';

const SEED = 2027;

/** Imports weekCount weeks of synthetic play up to nowMs, for the owner and one student. */
export async function importDemoSeason(database, { weekCount = 30, nowMs = Date.now() } = {}) {
  const chance = new Chance(SEED);
  const drawSwingByLevel = {
    beginner: createSwingPool(chance, 'beginner'),
    intermediate: createSwingPool(chance, 'intermediate'),
  };
  const profiles = await listProfiles(database);
  if (!profiles.some((profile) => profile.id === DEMO_STUDENT.id)) {
    await createProfile(database, { ...DEMO_STUDENT, nowMs });
  }

  const styleByProfileId = new Map();
  for (const plan of planSeason(chance, { weekCount, nowMs })) {
    const drawSwing = drawSwingByLevel[plan.skillLevel];
    const previousStyle = styleByProfileId.get(plan.profileId) ?? createPlayerStyle();
    const { payload, playerStyle } = playDemoSession({ chance, drawSwing }, plan, previousStyle);
    styleByProfileId.set(plan.profileId, playerStyle);
    const result = await importWatchPayload(database, JSON.stringify(payload));
    if (result.kind === 'invalid') throw new Error(`Demo session is invalid: ${result.reason}`);
  }
}
