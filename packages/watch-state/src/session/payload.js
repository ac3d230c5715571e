import {
  createMatchRows, formatTip, getRoundedMean, SESSION_LIMITS, TRANSFER_SCHEMA_VERSION,
} from '@tinless/core';
import { MAX_KILOCALORIES } from '../storage/journalFormat.js';
import { isDuringPlay } from './playTime.js';

const BPM_INDEX = 1;

/** A host delivers a workout's last calorie total within this time after it is paused. */
const CALORIE_DELAY_MS = 5000;

const NO_MATCH_ROWS = {
  matchFormat: null, matchResult: null, retiredPlayer: null, games: [], points: [],
};

/** Keeps every nth sample to fit the session limit. Averaging would blend values across a gap. */
function downsampleHeartRate(samples) {
  const step = Math.ceil(samples.length / SESSION_LIMITS.heartRateSampleCount);
  return samples.filter((_, index) => index % step === 0);
}

function summarizeVitals(data) {
  const heartRateSamples = data.heartRateSamples
    .filter(([timeMs]) => isDuringPlay(data.playIntervals, timeMs));
  const calories = data.calorieSamples
    .filter(([timeMs]) => isDuringPlay(data.playIntervals, timeMs, CALORIE_DELAY_MS))
    .reduce((total, [, kilocalories]) => total + kilocalories, 0);
  return {
    avgHeartRate: getRoundedMean(heartRateSamples, BPM_INDEX),
    heartRateSamples: downsampleHeartRate(heartRateSamples),
    calories: calories > 0 ? Math.min(calories, MAX_KILOCALORIES) : null,
  };
}

function getHealthState({ writtenWorkout, shouldWriteWorkout }) {
  if (writtenWorkout) return 'written';
  return shouldWriteWorkout ? 'pending' : 'skipped';
}

function createSessionRow(data, summary, t) {
  const { setup } = data;
  return {
    id: setup.sessionId,
    profileId: setup.profileId,
    kind: data.match ? 'match' : 'practice',
    startedAt: data.startedAt,
    endedAt: data.endedAt,
    playIntervals: data.playIntervals,
    utcOffsetMinutes: setup.utcOffsetMinutes,
    skillLevel: setup.skillLevel,
    gradingVersion: setup.gradingVersion,
    qualityScore: summary.qualityScore,
    avgSpeed: summary.avgSpeed,
    consistency: summary.consistency,
    ...summarizeVitals(data),
    healthWorkoutId: data.writtenWorkout?.workoutId ?? null,
    healthState: getHealthState(data),
    drillType: setup.drillType,
    drill: setup.drill,
    opponentName: setup.opponentName,
    notes: data.isScoreUncertain ? t('scoreUncertainNote') : '',
    syncState: 'pending',
  };
}

/** Returns the transfer payload of a saved session, as defined by sessionPayloadSchema. */
export function createPayload({
  data, report, profile, styleContribution, tipFormat,
}) {
  const { sessionId } = data.setup;
  const { games, points, ...matchFields } = data.match
    ? createMatchRows(data.match, sessionId)
    : NO_MATCH_ROWS;
  return {
    schemaVersion: TRANSFER_SCHEMA_VERSION,
    profileState: {
      skillLevel: profile.skillLevel,
      skillLevelUpdatedAt: profile.skillLevelUpdatedAt,
      styleResetAt: profile.styleResetAt,
    },
    styleContribution,
    session: { ...createSessionRow(data, report.summary, tipFormat.t), ...matchFields },
    swings: data.swings.map(({ learningData, ...swing }, index) => ({
      id: `${sessionId}-s${index + 1}`, sessionId, ...swing,
    })),
    games,
    points,
    tips: report.tips.map((tip, index) => ({
      id: `${sessionId}-t${index + 1}`, sessionId, text: formatTip(tip, tipFormat).body, ...tip,
    })),
  };
}
