export * from './match.js';
export * from './matchRows.js';
export * from './matchState.js';
export {
  countGamesWon, createGame, getOppositeBox, getOtherPlayer, hasPoints, isPossibleScore,
  MAX_SET_POINTS,
} from './rules.js';
