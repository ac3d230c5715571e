import { OWNER_PROFILE_ID } from '@tinless/core';

const createFocus = (strokeSide, shotType, measurement) => ({ shotType, strokeSide, measurement });

/**
 * A focus starts focusWeekCount weeks before the season ends. Over that time, the follow-through of
 * its shot moves between the two followThroughOffsets: degrees above its target zone's minimum.
 */
export const DEMO_OWNER = {
  id: OWNER_PROFILE_ID,
  skillLevel: 'advanced',
  focus: createFocus('backhand', 'drive', 'followThroughDegrees'),
  focusWeekCount: 9,
  followThroughOffsets: [-30, 7],
};

/** A student has a lesson in each week from firstWeeksAgo to lastWeeksAgo. */
export const DEMO_STUDENTS = [
  {
    id: 'demo-amira',
    name: 'Amira',
    skillLevel: 'beginner',
    firstWeeksAgo: 14,
    lastWeeksAgo: 0,
    focus: createFocus('forehand', 'drive', 'followThroughDegrees'),
    focusWeekCount: 5,
    followThroughOffsets: [-4, 60],
  },
  {
    id: 'demo-sam-j',
    name: 'Sam J',
    skillLevel: 'intermediate',
    firstWeeksAgo: 7,
    lastWeeksAgo: 0,
    focus: createFocus('backhand', 'drive', 'followThroughDegrees'),
    focusWeekCount: 5,
    followThroughOffsets: [-14, -14],
  },
  {
    id: 'demo-sam-k',
    name: 'Sam K',
    skillLevel: 'beginner',
    firstWeeksAgo: 6,
    lastWeeksAgo: 4,
    focus: createFocus('forehand', 'serve', 'hesitationPercent'),
    focusWeekCount: 5,
    followThroughOffsets: [10, 10],
  },
  {
    id: 'demo-cleo', name: 'Cleo', skillLevel: 'beginner', firstWeeksAgo: 2, lastWeeksAgo: 0,
  },
];
