import {
  createMatchRows, getGrade, GRADING_VERSION, OWNER_PROFILE_ID, retirePlayer, summarizeSwings,
  TRANSFER_SCHEMA_VERSION,
} from '@tinless/core';
import { playMatch } from './match.js';

const DEFAULT_STARTED_AT = Date.parse('2027-01-06T18:30:00Z');
const SWING_INTERVAL_MS = 4000;
const RALLY_DURATION_MS = 22000;

export function createSwing({ score = 75, ...overrides } = {}) {
  return {
    id: 'session-1-s1',
    sessionId: 'session-1',
    t: DEFAULT_STARTED_AT,
    type: 'drive',
    strokeSide: 'forehand',
    confidence: 0.9,
    grade: getGrade(score),
    score,
    smoothnessScore: score,
    speedScore: score,
    followThroughScore: score,
    peakSpeed: 80,
    backswingDegrees: 110,
    downswingDegrees: 150,
    followThroughDegrees: 90,
    faceRotationDegrees: 70,
    contactElevationDegrees: -20,
    hesitationPercent: 0,
    referenceSpeed: 80,
    wristPath: 'A'.repeat(64),
    ...overrides,
  };
}

export function createSwings(swingCount, overrides) {
  return Array.from({ length: swingCount }, () => createSwing(overrides));
}

function createMatchFields({
  id, startedAt, gameScores, format, retiredPlayer,
}) {
  if (!gameScores) {
    return {
      kind: 'practice', matchFormat: null, matchResult: null, retiredPlayer: null, games: [], points: [],
    };
  }
  const match = playMatch(gameScores, {
    format, startMs: startedAt, rallyDurationMs: RALLY_DURATION_MS,
  });
  const finalMatch = retiredPlayer ? retirePlayer(match, retiredPlayer) : match;
  return { kind: 'match', ...createMatchRows(finalMatch, id) };
}

/**
 * Returns a valid session with its children: a match when gameScores is given, else a practice.
 * format overrides fields of the default match format. swings are renumbered and spaced 4 s apart.
 * Other options override fields of the session.
 */
export function createSessionRecord({
  id = 'session-1', startedAt = DEFAULT_STARTED_AT, swings = createSwings(3), gameScores = null,
  format = {}, retiredPlayer = null, tips = [], endedAt = startedAt + 40 * 60000, ...overrides
} = {}) {
  const { games, points, ...matchFields } = createMatchFields({
    id, startedAt, gameScores, format, retiredPlayer,
  });
  const { qualityScore, avgSpeed, consistency } = summarizeSwings(swings);
  return {
    session: {
      id,
      profileId: OWNER_PROFILE_ID,
      startedAt,
      endedAt,
      playIntervals: [[startedAt, endedAt]],
      utcOffsetMinutes: 0,
      skillLevel: 'intermediate',
      gradingVersion: GRADING_VERSION,
      qualityScore,
      avgSpeed,
      consistency,
      avgHeartRate: 150,
      heartRateSamples: [[startedAt, 140], [startedAt + 60000, 160]],
      calories: 480,
      healthWorkoutId: null,
      healthState: 'skipped',
      drillType: null,
      drill: null,
      opponentName: null,
      notes: '',
      syncState: 'pending',
      ...matchFields,
      ...overrides,
    },
    swings: swings.map((swing, index) => ({
      ...swing, id: `${id}-s${index + 1}`, sessionId: id, t: startedAt + (index + 1) * SWING_INTERVAL_MS,
    })),
    games,
    points,
    tips: tips.map((tip, index) => ({ ...tip, id: `${id}-t${index + 1}`, sessionId: id })),
  };
}

/** Returns what the watch sends for createSessionRecord(options). */
export function createSessionPayload({ profileState, ...options } = {}) {
  return {
    schemaVersion: TRANSFER_SCHEMA_VERSION,
    profileState: {
      skillLevel: 'intermediate', skillLevelUpdatedAt: 0, styleResetAt: 0, ...profileState,
    },
    ...createSessionRecord(options),
  };
}
