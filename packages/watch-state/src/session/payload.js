import {
  createMatchRows, formatTip, getRoundedMean, SESSION_LIMITS, TRANSFER_SCHEMA_VERSION,
} from '@tinless/core';

const BPM_INDEX = 1;
const NO_MATCH_ROWS = { matchResult: null, games: [], points: [] };

/** Averages runs of consecutive [timeMs, bpm] samples, to fit the session limit. */
function downsampleHeartRate(samples) {
  const runLength = Math.ceil(samples.length / SESSION_LIMITS.heartRateSampleCount);
  if (runLength <= 1) return samples;
  return Array.from({ length: Math.ceil(samples.length / runLength) }, (_, runIndex) => {
    const run = samples.slice(runIndex * runLength, (runIndex + 1) * runLength);
    const [[firstTimeMs]] = run;
    return [firstTimeMs, getRoundedMean(run, BPM_INDEX)];
  });
}

/** Leaves out what was measured after endedAt, which precedes any idle time. */
function summarizeVitals(data) {
  const isDuringPlay = ([timeMs]) => timeMs <= data.endedAt;
  const heartRateSamples = data.heartRateSamples.filter(isDuringPlay);
  const [, calories = null] = data.calorieSamples.filter(isDuringPlay).pop() ?? [];
  return {
    avgHeartRate: getRoundedMean(heartRateSamples, BPM_INDEX),
    heartRateSamples: downsampleHeartRate(heartRateSamples),
    calories,
  };
}

function getHealthState({ writtenWorkout, shouldWriteWorkout }) {
  if (writtenWorkout) return 'written';
  return shouldWriteWorkout ? 'pending' : 'skipped';
}

function createSessionRow(data, summary, matchResult) {
  const { setup } = data;
  return {
    id: setup.sessionId,
    profileId: setup.profileId,
    kind: data.match ? 'match' : 'practice',
    startedAt: data.startedAt,
    endedAt: data.endedAt,
    playIntervals: [[data.startedAt, data.endedAt]],
    utcOffsetMinutes: setup.utcOffsetMinutes,
    skillLevel: setup.skillLevel,
    gradingVersion: 1,
    qualityScore: summary.qualityScore,
    avgSpeed: summary.avgSpeed,
    consistency: summary.consistency,
    ...summarizeVitals(data),
    healthWorkoutId: data.writtenWorkout?.workoutId ?? null,
    healthState: getHealthState(data),
    matchFormat: data.match?.format ?? null,
    matchResult,
    retiredPlayer: null,
    drillType: setup.drillType,
    drill: null,
    opponentName: null,
    notes: '',
    syncState: 'pending',
  };
}

/** Returns what the phone receives for a saved session, in the shape of sessionPayloadSchema. */
export function createPayload({
  data, report, profile, baselines, tipFormat,
}) {
  const { sessionId } = data.setup;
  const matchRows = data.match ? createMatchRows(data.match, sessionId) : NO_MATCH_ROWS;
  return {
    schemaVersion: TRANSFER_SCHEMA_VERSION,
    profileState: {
      skillLevel: profile.skillLevel,
      skillLevelUpdatedAt: profile.skillLevelUpdatedAt,
      styleResetAt: profile.styleResetAt,
      baselines,
    },
    session: createSessionRow(data, report.summary, matchRows.matchResult),
    swings: data.swings.map(({ learningData, ...swing }, index) => ({
      id: `${sessionId}-s${index + 1}`, sessionId, ...swing,
    })),
    games: matchRows.games,
    points: matchRows.points,
    tips: report.tips.map((tip, index) => ({
      id: `${sessionId}-t${index + 1}`, sessionId, text: formatTip(tip, tipFormat).body, ...tip,
    })),
  };
}
