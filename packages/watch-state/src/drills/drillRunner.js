import memoizeOne from 'memoize-one';
import { isSuccessfulSwing, splitIntoSets } from './drillSets.js';

/** Tracks the sets of log's drill and plays their haptics. Returns null if log has no drill. */
export function createDrillRunner(log, { baselines }, { effects, settings }) {
  const { data } = log;
  const { drill } = data.setup;
  if (!drill) return null;

  /** The arguments are the cache key: the lengths of the two lists, which only grow. */
  const getSets = memoizeOne(() => splitIntoSets(data));

  /** restRemainingMs is 0 during a set, and Infinity after the last planned set. */
  function getProgress() {
    const sets = getSets(data.swings.length, data.nextSetTimesMs.length);
    return { ...sets, restRemainingMs: Math.max(0, sets.restEndsAt - log.getTimeMs()) };
  }

  let checkedProgress = getProgress();

  function selectHaptic({ finishedSets, currentSwings, restRemainingMs }) {
    if (finishedSets.length > checkedProgress.finishedSets.length) {
      return finishedSets.length < drill.setCount ? 'gameOver' : 'matchOver';
    }
    if (restRemainingMs === 0 && checkedProgress.restRemainingMs > 0) return 'restOver';
    const { vibrationGrade } = settings.getSettings().drillSettings;
    const newSwings = currentSwings.slice(checkedProgress.currentSwings.length);
    return newSwings.some((swing) => swing.grade === vibrationGrade) ? 'drillSwing' : null;
  }

  /** Plays the haptic that has become due. Returns whether the rest countdown changed. */
  function checkProgress() {
    const progress = getProgress();
    const haptic = selectHaptic(progress);
    const hasRestAdvanced = progress.restRemainingMs !== checkedProgress.restRemainingMs;
    checkedProgress = progress;
    if (haptic) effects.playHaptic(haptic);
    return hasRestAdvanced;
  }

  function startNextSet() {
    log.commitEntry('nextSet');
    checkProgress();
  }

  return {
    getProgress,
    checkProgress,
    startNextSet,
    isSuccess: (swing) => isSuccessfulSwing(swing, data.setup, baselines),
  };
}
