import { i18n } from '../../src/locales/index.js';
import { formatPlanDetail, formatPlanSaving } from '../../src/utils/formatPlans.js';

const MONTHLY_OFFER = { plan: 'monthly', priceAmount: 500, currencyCode: 'JPY' };
const YEARLY_OFFER = { plan: 'yearly', priceAmount: 3010, currencyCode: 'JPY' };

it("formats the yearly plan's price per month in the store's currency", () => {
  expect(formatPlanDetail(YEARLY_OFFER, i18n.t)).toBe('JP¥251 a month');
});

describe('formatPlanSaving', () => {
  it('rounds the percentage down', () => {
    expect(formatPlanSaving(YEARLY_OFFER, [MONTHLY_OFFER], i18n.t)).toBe('Save\u00A049%');
  });

  it('does not round an exact percentage down', () => {
    const offer = { ...YEARLY_OFFER, priceAmount: 4800 };

    expect(formatPlanSaving(offer, [MONTHLY_OFFER], i18n.t)).toBe('Save\u00A020%');
  });

  it('returns null when the yearly plan costs as much as 12 months', () => {
    const offer = { ...YEARLY_OFFER, priceAmount: 6000 };

    expect(formatPlanSaving(offer, [MONTHLY_OFFER], i18n.t)).toBeNull();
  });

  it('returns null without a monthly offer', () => {
    expect(formatPlanSaving(YEARLY_OFFER, [YEARLY_OFFER], i18n.t)).toBeNull();
  });
});
