import {
  awardPoint, canSetScore, createMatch, getMatchState, setFormat, setScore, setServiceBox,
  undoPoint,
} from '@tinless/core';
import isDeepEqual from 'fast-deep-equal';
import { getActivityChanges, getEndChanges, listSwingActivityTimes } from './playTime.js';
import { createScoreCheckpoint, restoreScore } from './scoreCheckpoint.js';

/** Above the heart rate of walking, and below that of a squash practice. */
const MIN_EXERTION_BPM = 115;

function createInitialData() {
  return {
    setup: null,
    startedAt: 0,
    /** null during play, so the start entry finds it set and opens the first interval. */
    endedAt: 0,
    playIntervals: [],
    lastEntryAt: 0,
    lastActivityAt: 0,
    lastExertionAt: 0,
    isMotionOn: true,
    hasMotionBeenOff: false,
    match: null,
    matchState: null,
    isScoreUncertain: false,
    swings: [],
    nextSetTimesMs: [],
    /** `[timeMs, bpm]`. */
    heartRateSamples: [],
    /** `[timeMs, kilocalories since the previous sample]`. */
    calorieSamples: [],
    workoutCalories: 0,
    isSaved: false,
    isDiscarded: false,
    shouldWriteWorkout: false,
    writtenWorkout: null,
  };
}

/** Returns a session's data and applyEntry, which changes it for live and stored entries alike. */
export function createSessionData() {
  const data = createInitialData();
  const updateData = (changes) => Object.assign(data, changes);
  const recordActivity = (timeMs) => updateData(getActivityChanges(data, timeMs));

  function setMatch(match, timeMs) {
    updateData({ match, matchState: getMatchState(match) });
    recordActivity(timeMs);
  }

  function setMotion(isMotionOn) {
    updateData({ isMotionOn, hasMotionBeenOff: data.hasMotionBeenOff || !isMotionOn });
  }

  const entryHandlers = {
    start({ setup, isMotionOn, timeMs }) {
      updateData({ setup, startedAt: timeMs });
      setMotion(isMotionOn);
      recordActivity(timeMs);
      if (setup.matchSetup) setMatch(createMatch(setup.matchSetup), timeMs);
    },
    point: ({ winner, timeMs }) => setMatch(awardPoint(data.match, winner, timeMs), timeMs),
    undo: ({ timeMs }) => setMatch(undoPoint(data.match, timeMs), timeMs),
    box: ({ box, timeMs }) => setMatch(setServiceBox(data.match, box), timeMs),
    setScore({ timeMs, ...score }) {
      // False only after lost lines. The checkpoint that follows then restores the score.
      if (!canSetScore(data.matchState, score)) return;
      setMatch(setScore(data.match, score, timeMs), timeMs);
      data.isScoreUncertain = false;
    },
    format: ({ format, timeMs }) => setMatch(setFormat(data.match, format, timeMs), timeMs),
    checkpoint({ score, timeMs }) {
      if (!score || isDeepEqual(score, createScoreCheckpoint(data.matchState))) return;
      setMatch(restoreScore(data.match, score, timeMs), timeMs);
    },
    swing({ swing }) {
      listSwingActivityTimes(data, swing.t).forEach(recordActivity);
      data.swings.push(swing);
      setMotion(true);
    },
    nextSet({ timeMs }) {
      data.nextSetTimesMs.push(timeMs);
      recordActivity(timeMs);
    },
    motion({ isMotionOn, timeMs }) {
      // The time up to this entry is judged by the previous value of isMotionOn.
      if (!data.match) recordActivity(timeMs);
      setMotion(isMotionOn);
    },
    heartRate({ sampledAt, bpm }) {
      data.heartRateSamples.push([sampledAt, bpm]);
      if (bpm >= MIN_EXERTION_BPM) data.lastExertionAt = sampledAt;
    },
    calories({ kilocalories, timeMs }) {
      // A total below the previous one comes from a restarted workout.
      const previousKilocalories = kilocalories >= data.workoutCalories ? data.workoutCalories : 0;
      data.calorieSamples.push([timeMs, kilocalories - previousKilocalories]);
      data.workoutCalories = kilocalories;
    },
    resume({ timeMs }) {
      data.isSaved = false;
      recordActivity(timeMs);
    },
    end: ({ endedAt }) => updateData(getEndChanges(data, endedAt)),
    save({ endedAt, shouldWriteWorkout }) {
      updateData({ ...getEndChanges(data, endedAt), shouldWriteWorkout, isSaved: true });
    },
    discard: () => updateData({ isDiscarded: true }),
    workout: ({ workoutId }) => updateData({ writtenWorkout: { workoutId } }),
  };

  function applyEntry(entry) {
    entryHandlers[entry.type](entry);
    data.lastEntryAt = entry.timeMs;
  }

  return { data, applyEntry };
}
