import { OWNER_PROFILE_ID } from '@tinless/core';
import moment from 'moment';

export const DEMO_STUDENT = { id: 'demo-student', name: 'Amira', skillLevel: 'beginner' };

const OPPONENT_NAMES = ['Jonas', 'Priya', 'Marcus', null];
const DRILL_TYPES = ['drive', 'drive', 'volley', 'crossCourt'];
const NOTES = ['', '', 'Cold court. Volleyed more in the last game.', 'Better length on the backhand.'];
const HOLIDAY_WEEKS_AGO = [6, 17];
const STUDENT_WEEK_COUNT = 7;

function planWeek(chance, weeksAgo, weekCount) {
  const meanQuality = 0.64 - 0.2 * (weeksAgo / weekCount) + chance.normal({ dev: 0.015 });
  const owner = { profileId: OWNER_PROFILE_ID, skillLevel: 'intermediate', meanQuality };
  const planMatch = (weekday) => ({
    ...owner,
    weekday,
    hour: 18.5,
    kind: 'match',
    opponentName: chance.pickone(OPPONENT_NAMES),
    notes: chance.pickone(NOTES),
  });
  const practice = {
    ...owner,
    weekday: 2,
    hour: 7.25,
    kind: 'practice',
    drillType: weeksAgo % 2 === 0 ? chance.pickone(DRILL_TYPES) : null,
  };
  const lesson = {
    profileId: DEMO_STUDENT.id,
    skillLevel: DEMO_STUDENT.skillLevel,
    meanQuality: 0.36 - 0.02 * weeksAgo,
    weekday: 5,
    hour: 10,
    kind: 'practice',
  };
  return [planMatch(0), practice, planMatch(4), ...(weeksAgo < STUDENT_WEEK_COUNT ? [lesson] : [])];
}

/** Returns the plan of each session in the weekCount weeks before nowMs, oldest first. */
export function planSeason(chance, { weekCount, nowMs }) {
  return Array.from({ length: weekCount }, (_, index) => weekCount - 1 - index)
    .filter((weeksAgo) => !HOLIDAY_WEEKS_AGO.includes(weeksAgo))
    .flatMap((weeksAgo) => planWeek(chance, weeksAgo, weekCount).map((plan) => {
      const start = moment(nowMs).startOf('isoWeek').subtract(weeksAgo, 'weeks')
        .add({ days: plan.weekday, hours: plan.hour });
      return { ...plan, startedAt: start.valueOf(), utcOffsetMinutes: start.utcOffset() };
    }))
    .filter((plan) => plan.startedAt < nowMs);
}
