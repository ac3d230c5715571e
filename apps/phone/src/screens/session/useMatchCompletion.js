import {
  completeMatch, getCompletionOptions, hasPoints, isPossibleScore, MATCH_FORMAT_OPTIONS,
} from '@tinless/core';
import { useState } from 'react';

const MAX_GAME_COUNT = Math.max(...MATCH_FORMAT_OPTIONS.bestOf);

/** Returns the stored score, as text by player, of every possible game from firstGameIndex on. */
function listPointTexts(games, firstGameIndex) {
  return Array.from({ length: MAX_GAME_COUNT }, (_, offset) => games[offset])
    .slice(firstGameIndex - 1)
    .map((game) => (game && hasPoints(game)
      ? { me: String(game.myPoints), opp: String(game.oppPoints) }
      : { me: '', opp: '' }));
}

const parseScore = ({ me, opp }) => ({ myPoints: Number(me), oppPoints: Number(opp) });

/**
 * Returns the state of the form that completes record. gameFields has one item for each game that
 * the entered scores reach, and rows is what saving stores.
 */
export function useMatchCompletion(record) {
  const { session } = record;
  const { firstGameIndex, canBeSingleGame } = getCompletionOptions(record);
  const wasSingleGame = canBeSingleGame && session.matchFormat.bestOf === 1;
  const storedTexts = listPointTexts(record.games, firstGameIndex);
  const [texts, setTexts] = useState(storedTexts);
  const [retiredPlayer, setRetiredPlayer] = useState(session.retiredPlayer);
  const [isSingleGame, setIsSingleGame] = useState(wasSingleGame);
  const gameScores = texts.map(parseScore);
  const { rows, scoreState } = completeMatch(record, { gameScores, isSingleGame, retiredPlayer });
  const gameFields = texts
    .map((pointTexts, offset) => ({
      gameIndex: firstGameIndex + offset,
      pointTexts,
      isValid: isPossibleScore(gameScores[offset], session.matchFormat),
      onChange: (newTexts) => setTexts(
        texts.map((oldTexts, index) => (index === offset ? newTexts : oldTexts)),
      ),
    }))
    .filter(({ gameIndex }) => gameIndex <= scoreState.games.length);
  return {
    gameFields,
    canBeSingleGame,
    isSingleGame,
    setIsSingleGame,
    retiredPlayer,
    setRetiredPlayer,
    rows,
    scoreState,
    isEdited: retiredPlayer !== session.retiredPlayer
      || isSingleGame !== wasSingleGame
      || JSON.stringify(texts) !== JSON.stringify(storedTexts),
  };
}
