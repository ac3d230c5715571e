import { HALF_TIME_MS, KNOCK_UP_MS } from '../flows/knockUp.js';
import { formatCountdown } from './format.js';
import { createProgressRing } from './liveParts.js';
import { createListView, createPrimaryButtonBlock, createTextBlock } from './parts.js';

export function createKnockUpView({ knockUp }, t) {
  const secondCount = Math.ceil(knockUp.getRemainingMs() / 1000);
  const hint = secondCount * 1000 > HALF_TIME_MS
    ? t('knockUp.firstHalf', { time: formatCountdown(HALF_TIME_MS / 1000) })
    : t('knockUp.secondHalf');
  return {
    ...createListView([
      createTextBlock('title', 'subtitle', t('knockUp.title'), 'textMuted'),
      createTextBlock('countdown', 'points', formatCountdown(secondCount)),
      createTextBlock('hint', 'status', hint),
      createPrimaryButtonBlock('endKnockUp', t('knockUp.ready')),
    ]),
    ring: createProgressRing('accent', (secondCount * 1000) / KNOCK_UP_MS),
  };
}
