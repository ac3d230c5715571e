import { DEFAULT_MATCH_FORMAT, FOCUS_DRILL_SETS } from '@tinless/core';
import moment from 'moment';
import { DEMO_OWNER, DEMO_STUDENTS } from './players.js';

const OPPONENT_NAMES = ['Jonas', 'Priya', 'Marcus'];
const DRILL_TYPES = ['drive', 'volley', 'crossCourt'];
const NOTES = ['', '', 'Cold court. Volleyed more in the last game.', 'Better length on the backhand.'];
const HOLIDAY_WEEKS_AGO = [10, 17];
const SINGLE_GAME = { kind: 'match', format: { ...DEFAULT_MATCH_FORMAT, bestOf: 1 } };

/** A drill's follow-through is this much fuller than that of a match in the same week. */
const DRILL_OFFSET_DEGREES = 10;

function hasActiveFocus({ focusWeekCount = 0 }, weeksAgo) {
  return weeksAgo < focusWeekCount;
}

function getFocusOffset({ focusWeekCount, followThroughOffsets: [first, last] }, weeksAgo) {
  return first + (last - first) * Math.max(0, 1 - weeksAgo / focusWeekCount);
}

function planPlayer(player, weeksAgo, meanQuality) {
  return {
    profileId: player.id,
    skillLevel: player.skillLevel,
    meanQuality,
    focus: player.focus,
    hasActiveFocus: hasActiveFocus(player, weeksAgo),
    focusOffsetDegrees: player.focus && getFocusOffset(player, weeksAgo),
  };
}

function planDrill(playerPlan, { shotType, strokeSide, measurement = null }) {
  return {
    kind: 'practice',
    drillType: shotType,
    drill: { strokeSide, measurement, ...FOCUS_DRILL_SETS },
    focusOffsetDegrees: playerPlan.focusOffsetDegrees + DRILL_OFFSET_DEGREES,
  };
}

function planOwnerWeek(chance, weeksAgo, weekCount) {
  const meanQuality = 0.66 - 0.1 * (weeksAgo / weekCount) + chance.normal({ dev: 0.015 });
  const owner = planPlayer(DEMO_OWNER, weeksAgo, meanQuality);
  const planMatch = () => ({
    kind: 'match',
    opponentName: chance.pickone([...OPPONENT_NAMES, null]),
    notes: chance.pickone(NOTES),
  });
  const practice = weeksAgo % 2 === 0
    ? planDrill(owner, { shotType: chance.pickone(DRILL_TYPES), strokeSide: 'forehand' })
    : { kind: 'practice' };
  const clubNight = OPPONENT_NAMES.map((opponentName, index) => (
    [3, 19 + index / 2, { ...SINGLE_GAME, opponentName }]
  ));
  return [
    [0, 18.5, planMatch()],
    ...(owner.hasActiveFocus ? [[1, 12.5, planDrill(owner, owner.focus)]] : []),
    [2, 7.25, practice],
    ...(weeksAgo % 4 === 1 ? clubNight : []),
    [4, 18.5, planMatch()],
  ].map(([weekday, hour, plan]) => ({ weekday, hour, plan: { ...owner, ...plan } }));
}

/** A Saturday lesson is the focus drill, or else a practice, and then a single game. */
function planLesson(student, index, weeksAgo) {
  if (weeksAgo > student.firstWeeksAgo || weeksAgo < student.lastWeeksAgo) return [];
  const playerPlan = planPlayer(student, weeksAgo, 0.45);
  const practice = playerPlan.hasActiveFocus
    ? planDrill(playerPlan, student.focus)
    : { kind: 'practice', swingCount: 150 };
  return [practice, { ...SINGLE_GAME, opponentName: 'Coach' }].map((plan, partIndex) => (
    { weekday: 5, hour: 9 + index + partIndex / 2, plan: { ...playerPlan, ...plan } }
  ));
}

/** Returns the plan of each session in the weekCount weeks before nowMs, oldest first. */
export function planSeason(chance, { weekCount, nowMs }) {
  return Array.from({ length: weekCount }, (_, index) => weekCount - 1 - index)
    .filter((weeksAgo) => !HOLIDAY_WEEKS_AGO.includes(weeksAgo))
    .flatMap((weeksAgo) => [
      ...planOwnerWeek(chance, weeksAgo, weekCount),
      ...DEMO_STUDENTS.flatMap((student, index) => planLesson(student, index, weeksAgo)),
    ].map(({ weekday, hour, plan }) => {
      const start = moment(nowMs).startOf('isoWeek').subtract(weeksAgo, 'weeks')
        .add({ days: weekday, hours: hour });
      return { ...plan, startedAt: start.valueOf(), utcOffsetMinutes: start.utcOffset() };
    }))
    .filter((plan) => plan.startedAt < nowMs);
}
