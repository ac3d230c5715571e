import isDeepEqual from 'fast-deep-equal';

export const POINTS_FIELD_BY_PLAYER = { me: 'myPoints', opp: 'oppPoints' };

/** Holds the drafts of Set score and Format in a paused match. Applying one resumes play. */
export function createMatchEditor({ sessionFlow, settings }) {
  /** `{ gameIndex, myPoints, oppPoints }`. */
  let scoreDraft = null;
  let formatDraft = null;

  const getMatchState = () => sessionFlow.getLog().data.matchState;

  function selectGame(gameIndex) {
    const { myPoints, oppPoints } = getMatchState().games[gameIndex - 1];
    scoreDraft = { gameIndex, myPoints, oppPoints };
  }

  /** Opens on the game in play, or between games on the one just ended. */
  function openScore() {
    const { games, gameEndingPoint } = getMatchState();
    selectGame(gameEndingPoint ? games.length - 1 : games.length);
    sessionFlow.getSession().showPrompt('setScore');
  }

  function stepPoints(player, step) {
    const field = POINTS_FIELD_BY_PLAYER[player];
    scoreDraft = { ...scoreDraft, [field]: scoreDraft[field] + step };
  }

  /** server is null for a score that ends the game. */
  function applyScore(server) {
    sessionFlow.getSession().resumePlay();
    sessionFlow.getRecording().scorer.setScore({ ...scoreDraft, server });
  }

  function openFormat() {
    formatDraft = getMatchState().format;
    sessionFlow.getSession().showPrompt('editFormat');
  }

  /** A changed format is also remembered for the next match. */
  function applyFormat() {
    if (isDeepEqual(formatDraft, getMatchState().format)) {
      sessionFlow.getSession().showPrompt(null);
      return;
    }
    sessionFlow.getSession().resumePlay();
    sessionFlow.getRecording().scorer.setFormat(formatDraft);
    settings.updateMatchFormat(formatDraft);
  }

  return {
    getScoreDraft: () => scoreDraft,
    getFormatDraft: () => formatDraft,
    updateFormatDraft: (changes) => { formatDraft = { ...formatDraft, ...changes }; },
    openScore,
    selectGame,
    stepPoints,
    applyScore,
    openFormat,
    applyFormat,
  };
}
