/** Returns "From 9 points on", or "Late in a game" when closingStage.points is null. */
export function formatClosingStage({ points }, t) {
  return points === null ? t('session:closingStage.mixed') : t('session:closingStage.from', { points });
}
