import { i18n } from '../../src/locales/index.js';
import { formatPlanDetail } from '../../src/utils/formatPlans.js';

function formatYearlyDetail({ yearlyAmount, monthlyAmount, currencyCode = 'GBP' }) {
  const yearlyOffer = { plan: 'yearly', priceAmount: yearlyAmount, currencyCode };
  const otherOffers = monthlyAmount ? [{ plan: 'monthly', priceAmount: monthlyAmount, currencyCode }] : [];
  return formatPlanDetail(yearlyOffer, [yearlyOffer, ...otherOffers], i18n.t);
}

it('never rounds the yearly saving up', () => {
  expect(formatYearlyDetail({ yearlyAmount: 29.99, monthlyAmount: 4.99 })).toBe('£2.50 a month · save\u00A049%');
});

it('states an exact saving in full', () => {
  expect(formatYearlyDetail({ yearlyAmount: 48, monthlyAmount: 5 })).toContain('save\u00A020%');
});

it('claims no saving when the yearly plan is not cheaper', () => {
  expect(formatYearlyDetail({ yearlyAmount: 60, monthlyAmount: 5 })).toBe('£5.00 a month');
});

it('claims no saving without a monthly plan', () => {
  expect(formatYearlyDetail({ yearlyAmount: 30 })).toBe('£2.50 a month');
});

it('uses the decimal places of the currency', () => {
  expect(formatYearlyDetail({ yearlyAmount: 4900, currencyCode: 'JPY' })).toMatch(/¥408 a month$/);
});
