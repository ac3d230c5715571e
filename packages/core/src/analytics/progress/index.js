export * from './achievements.js';
export * from './calendar.js';
export * from './duration.js';
export * from './ranges.js';
export * from './streaks.js';
export * from './trends.js';
export * from './weekSummary.js';
