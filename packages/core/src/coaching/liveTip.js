import { isConfidentSwing } from '../grades.js';
import {
  countPenalizedSwings, FAULT_CODES, hasFault, listFaultySwings,
} from './faults.js';

/**
 * Returns `{ shotType, code }` for the last of swings: praise when it is green, else one of its
 * faults, else null. Of several faults, the one most frequent in that shot is chosen, so that the
 * cue changes rarely. shotType is null when the swing is shown without its type.
 */
export function selectLiveTip({ swings, ...player }) {
  const lastSwing = swings[swings.length - 1];
  if (!lastSwing) return null;
  const shotType = isConfidentSwing(lastSwing) ? lastSwing.type : null;
  if (lastSwing.grade === 'green') return { shotType, code: 'highQuality' };

  const shotSwings = swings.filter((swing) => swing.type === lastSwing.type);
  const [fault] = FAULT_CODES
    .filter((code) => hasFault(lastSwing, code, player))
    .map((code) => ({
      code, count: countPenalizedSwings(listFaultySwings(shotSwings, code, player)),
    }))
    .sort((first, second) => second.count - first.count);
  return fault ? { shotType, code: fault.code } : null;
}
