export * from './completion.js';
export * from './matchInsights.js';
export { countMatchRallies } from './rallies.js';
export { getWinPercent } from './rallyGroups.js';
