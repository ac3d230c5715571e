import { createStyleContribution, GRADING_VERSION, sessionPayloadSchema } from '@tinless/core';
import * as v from 'valibot';
import { createPayload } from '../../packages/watch-state/src/session/payload.js';
import { createSessionReport } from '../../packages/watch-state/src/session/report.js';
import { createTranslator } from '../../packages/watch-state/src/locales/translator.js';
import { simulateMatch, simulatePractice } from './simulatePlay.js';

const TIP_FORMAT = { t: createTranslator(), speedUnit: 'kmh' };
const HEART_RATE_INTERVAL_MS = 20000;
const RESTING_BPM = 105;
const KILOCALORIES_PER_MINUTE = { match: 13, practice: 9 };

/** Heart rate rises with the number of swings in each interval, and falls during rest. */
function simulateHeartRate(chance, { startedAt, endedAt, swings }) {
  const samples = [];
  let bpm = RESTING_BPM;
  for (let timeMs = startedAt; timeMs < endedAt; timeMs += HEART_RATE_INTERVAL_MS) {
    const swingCount = swings
      .filter((swing) => swing.t <= timeMs && swing.t > timeMs - HEART_RATE_INTERVAL_MS).length;
    const targetBpm = 118 + 24 * Math.sqrt(swingCount) + chance.normal({ dev: 4 });
    bpm += 0.3 * (targetBpm - bpm);
    samples.push([timeMs, Math.round(bpm)]);
  }
  return samples;
}

/** Returns the record of a simulated session of plan, as the watch would send it, with notes. */
export function playDemoSession(generators, plan, playerStyle) {
  const {
    profileId, skillLevel, startedAt, utcOffsetMinutes, drillType = null, drill = null,
    opponentName = null, notes = '',
  } = plan;
  const play = (plan.kind === 'match' ? simulateMatch : simulatePractice)(generators, plan);
  const minuteCount = (play.endedAt - startedAt) / 60000;
  const setup = {
    sessionId: `demo-${startedAt}`,
    profileId,
    skillLevel,
    gradingVersion: GRADING_VERSION,
    utcOffsetMinutes,
    drillType,
    drill,
    opponentName,
  };
  const data = {
    ...play,
    startedAt,
    setup,
    playIntervals: [[startedAt, play.endedAt]],
    heartRateSamples: simulateHeartRate(generators.chance, { ...play, startedAt }),
    calorieSamples: [[play.endedAt, Math.round(minuteCount * KILOCALORIES_PER_MINUTE[plan.kind])]],
  };
  const payload = createPayload({
    data,
    report: createSessionReport(data, playerStyle),
    profile: { skillLevel, skillLevelUpdatedAt: 1, styleResetAt: 0 },
    styleContribution: createStyleContribution({ ...setup, swings: play.swings }),
    tipFormat: TIP_FORMAT,
  });
  return v.parse(sessionPayloadSchema, { ...payload, session: { ...payload.session, notes } });
}
