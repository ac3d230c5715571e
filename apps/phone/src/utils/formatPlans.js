import { formatDate } from './formatDates.js';

const MONTHS_PER_YEAR = 12;

/** Returns the amount billed with its period: "£29.99 a year". */
export function formatPlanPrice({ plan, displayPrice }, t) {
  return t(`pro:planPrice.${plan}`, { price: displayPrice });
}

/** Returns the line under a plan's name. A yearly offer is compared with the monthly offer. */
export function formatPlanDetail(offer, offers, t) {
  const monthlyAmount = offer.priceAmount / MONTHS_PER_YEAR;
  const monthlyPrice = monthlyAmount.toLocaleString('en-GB', {
    style: 'currency', currency: offer.currencyCode,
  });
  const detail = t(`pro:planDetail.${offer.plan}`, { monthlyPrice });
  const monthlyOffer = offers.find(({ plan }) => plan === 'monthly');
  if (offer.plan !== 'yearly' || !monthlyOffer) return detail;

  // Rounded down, so that the saving is never overstated.
  const percent = Math.floor(100 - (100 * monthlyAmount) / monthlyOffer.priceAmount);
  return percent > 0 ? t('pro:planDetailWithSaving', { detail, percent }) : detail;
}

/** Describes an active entitlement, which does not record whether the plan will renew. */
export function formatPlanStatus({ expiresAt, isProvisional }, t) {
  if (isProvisional) return t('pro:settings.provisional');
  if (expiresAt === null) return t('pro:settings.lifetime');
  return t('pro:settings.periodEnds', { date: formatDate(expiresAt, 'longDate') });
}
