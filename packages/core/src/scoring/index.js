export * from './match.js';
export * from './matchRows.js';
export * from './matchState.js';
export { countGamesWon, getOppositeBox } from './rules.js';
