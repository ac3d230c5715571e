import {
  canSetScore, getMatchState, setFormat, setScore, setServiceBox, undoPoint,
} from '@tinless/core';
import isDeepEqual from 'fast-deep-equal';

const getGameScore = ({ myPoints, oppPoints }) => ({ myPoints, oppPoints });

/** Returns the part of matchState that the journal stores after each change to the score. */
export function createScoreCheckpoint({
  format, games, server, box,
}) {
  return {
    format, games: games.map(getGameScore), server, box,
  };
}

function restoreGame(match, { gameIndex, score, server }, timeMs) {
  const state = getMatchState(match);
  if (!canSetScore(state, { gameIndex, ...score })) return match;
  const game = state.games[gameIndex - 1];
  const hasWrongServer = !game.winner && state.server !== server;
  if (isDeepEqual(getGameScore(game), score) && !hasWrongServer) return match;
  return setScore(match, { gameIndex, ...score, server }, timeMs);
}

/**
 * Brings match to checkpoint after journal entries were lost: with one undo where that is enough,
 * and otherwise with format and set-score entries.
 */
export function restoreScore(match, checkpoint, timeMs) {
  const undoneMatch = undoPoint(match, timeMs);
  if (isDeepEqual(createScoreCheckpoint(getMatchState(undoneMatch)), checkpoint)) {
    return undoneMatch;
  }
  const { format, server, box } = checkpoint;
  const hasSameFormat = isDeepEqual(getMatchState(match).format, format);
  const restoredMatch = checkpoint.games.reduce(
    (result, score, offset) => (
      restoreGame(result, { gameIndex: offset + 1, score, server }, timeMs)
    ),
    hasSameFormat ? match : setFormat(match, format, timeMs),
  );
  return setServiceBox(restoredMatch, box);
}
