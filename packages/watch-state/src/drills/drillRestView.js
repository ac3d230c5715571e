import { formatCountdown } from '../views/format.js';
import { createProgressRing } from '../views/liveParts.js';
import {
  createControl, createGridBlock, createListView, createTextBlock,
} from '../views/parts.js';
import { SET_REST_MS } from './drillSets.js';

const COLOR_BY_DIRECTION = { up: 'green', down: 'yellow', same: 'textMuted' };

function getDirection(difference) {
  if (difference === 0) return 'same';
  return difference > 0 ? 'up' : 'down';
}

function createComparisonBlock(difference, previousSetNumber, t) {
  const direction = getDirection(difference);
  const values = { difference: Math.abs(difference), setNumber: previousSetNumber };
  return {
    ...createTextBlock('comparison', 'status', t(`drill:comparison.${direction}`, values), COLOR_BY_DIRECTION[direction]),
    accessibilityLabel: t(`drill:comparisonLabel.${direction}`, values),
  };
}

function createResultBlocks(runner, { measurement, setSize }, t) {
  const { finishedSets } = runner.getProgress();
  const [successCount, previousCount] = finishedSets.slice(-2).reverse()
    .map((swings) => swings.filter(runner.isSuccess).length);
  return [
    createTextBlock('result', 'shot', t('drill:result', { successCount, setSize })),
    createTextBlock('criterion', 'body', t(`drill:criterion.${measurement ?? 'grade'}`)),
    finishedSets.length > 1
      && createComparisonBlock(successCount - previousCount, finishedSets.length - 1, t),
  ];
}

/** Returns the view between two sets, or after the last one. */
export function createDrillRestView({ sessionFlow }, t) {
  const runner = sessionFlow.getRecording().drill;
  const { finishedSets, restRemainingMs } = runner.getProgress();
  const setNumber = finishedSets.length;
  const isDone = restRemainingMs === Infinity;
  const secondCount = Math.ceil(Math.min(restRemainingMs, SET_REST_MS) / 1000);
  const caption = isDone
    ? t('drill:done', { setNumber })
    : t('drill:rest', { setNumber, countdown: formatCountdown(secondCount) });
  const view = createListView([
    createTextBlock('caption', 'status', caption, 'textMuted'),
    ...createResultBlocks(runner, sessionFlow.getLog().data.setup.drill, t),
    createGridBlock('actions', [
      createControl('skipDrillRest', {
        icon: 'play', label: t(isDone ? 'drill:extraSet' : 'drill:nextSet'), variant: isDone ? 'secondary' : 'primary',
      }),
      createControl('endSession', { icon: 'end', label: t('live.end'), variant: isDone ? 'primary' : 'secondary' }),
    ]),
  ]);
  return { ...view, ring: createProgressRing('accent', (secondCount * 1000) / SET_REST_MS) };
}
