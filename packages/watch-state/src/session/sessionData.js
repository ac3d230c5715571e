import {
  awardPoint, createMatch, getMatchState, setServiceBox, undoPoint,
} from '@tinless/core';
import { MAX_KILOCALORIES } from '../storage/journalFormat.js';

const ACTIVITY_ENTRY_TYPES = ['start', 'resume', 'swing', 'point', 'undo', 'box'];

/** Returns a session's data, with the one function that changes it, live and on replay alike. */
export function createSessionData() {
  const data = {
    setup: null,
    startedAt: 0,
    lastEntryAt: 0,
    lastActivityAt: 0,
    endedAt: null,
    match: null,
    matchState: null,
    swings: [],
    heartRateSamples: [],
    calorieSamples: [],
    calories: 0,
    workoutCalories: 0,
    isAutosaved: false,
    isSaved: false,
    shouldWriteWorkout: false,
    writtenWorkout: null,
  };

  function setMatch(match) {
    Object.assign(data, { match, matchState: getMatchState(match) });
  }

  /** A total below the previous one comes from a new workout, started after a restart. */
  function addCalories({ kilocalories, timeMs }) {
    const isSameWorkout = kilocalories >= data.workoutCalories;
    const increase = isSameWorkout ? kilocalories - data.workoutCalories : kilocalories;
    data.calories = Math.min(data.calories + increase, MAX_KILOCALORIES);
    data.workoutCalories = kilocalories;
    data.calorieSamples.push([timeMs, data.calories]);
  }

  const entryHandlers = {
    start: ({ setup, timeMs }) => {
      Object.assign(data, { setup, startedAt: timeMs });
      if (setup.matchSetup) setMatch(createMatch(setup.matchSetup));
    },
    point: ({ winner, timeMs }) => setMatch(awardPoint(data.match, winner, timeMs)),
    undo: ({ timeMs }) => setMatch(undoPoint(data.match, timeMs)),
    box: ({ box }) => setMatch(setServiceBox(data.match, box)),
    swing: ({ swing }) => data.swings.push(swing),
    heartRate: ({ sampledAt, bpm }) => data.heartRateSamples.push([sampledAt, bpm]),
    calories: addCalories,
    resume: () => Object.assign(data, { endedAt: null, isSaved: false }),
    end: ({ endedAt }) => Object.assign(data, { endedAt }),
    autosave: ({ isAutosaved }) => Object.assign(data, { isAutosaved }),
    save: ({ endedAt, shouldWriteWorkout }) => {
      Object.assign(data, { endedAt, shouldWriteWorkout, isSaved: true });
    },
    workout: ({ workoutId }) => Object.assign(data, { writtenWorkout: { workoutId } }),
  };

  function applyEntry(entry) {
    entryHandlers[entry.type](entry);
    data.lastEntryAt = entry.timeMs;
    if (ACTIVITY_ENTRY_TYPES.includes(entry.type)) data.lastActivityAt = entry.timeMs;
  }

  return { data, applyEntry };
}
