import { formatDate } from './formatDates.js';
import { getLocale } from './locale.js';

const MONTHS_PER_YEAR = 12;

/** Returns the amount billed with its period: "£29.99 a year". */
export function formatPlanPrice({ plan, displayPrice }, t) {
  return t(`pro:planPrice.${plan}`, { price: displayPrice });
}

/** Returns the line under a plan's name. For the yearly plan it is the price per month. */
export function formatPlanDetail({ plan, priceAmount, currencyCode }, t) {
  const monthlyPrice = (priceAmount / MONTHS_PER_YEAR)
    .toLocaleString(getLocale().numberLanguageTag, { style: 'currency', currency: currencyCode });
  return t(`pro:planDetail.${plan}`, { monthlyPrice });
}

/** Returns "Save 49%" when offer is yearly and costs less than 12 monthly payments, else null. */
export function formatPlanSaving(offer, offers, t) {
  const monthlyOffer = offers.find(({ plan }) => plan === 'monthly');
  if (offer.plan !== 'yearly' || !monthlyOffer) return null;

  // Rounded down, so that the saving is never overstated.
  const monthlyAmount = offer.priceAmount / MONTHS_PER_YEAR;
  const percent = Math.floor(100 - (100 * monthlyAmount) / monthlyOffer.priceAmount);
  return percent > 0 ? t('pro:planSaving', { percent }) : null;
}

/** Describes an active entitlement, which does not record whether the plan will renew. */
export function formatPlanStatus({ plan, expiresAt, isProvisional }, t) {
  if (isProvisional) return t('pro:settings.provisional');
  if (plan === 'lifetime') return t('pro:settings.lifetime');
  return t('pro:settings.periodEnds', { date: formatDate(expiresAt, 'longDate') });
}

/** Returns the `{ title, body }` that explains a result of findBlockingPurchase. */
export function formatBlockingPurchase({ plan, reason }, t) {
  return {
    title: t(`pro:blocked.${reason}.title`),
    body: t(`pro:blocked.${reason}.body`, { planName: t(`pro:planName.${plan}`) }),
  };
}
