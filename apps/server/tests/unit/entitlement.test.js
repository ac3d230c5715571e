import { expect, it } from 'vitest';
import { summarizeEntitlement } from '../../lib/entitlement.js';

const NOW_MS = Date.UTC(2027, 0, 8);
const MONTHLY = { plan: 'monthly', isGranted: true, expiresAt: Date.UTC(2027, 1, 8) };
const YEARLY = { plan: 'yearly', isGranted: true, expiresAt: Date.UTC(2028, 0, 8) };
const LIFETIME = { plan: 'lifetime', isGranted: true, expiresAt: null };

it('reports the active subscription that lasts longest', () => {
  expect(summarizeEntitlement([MONTHLY, YEARLY], NOW_MS))
    .toEqual({ active: true, plan: 'yearly', expiresAt: '2028-01-08T00:00:00.000Z' });
});

it('prefers lifetime to a subscription', () => {
  expect(summarizeEntitlement([YEARLY, LIFETIME], NOW_MS))
    .toEqual({ active: true, plan: 'lifetime', expiresAt: null });
});

it('falls back to a subscription when lifetime is refunded', () => {
  expect(summarizeEntitlement([{ ...LIFETIME, isGranted: false }, MONTHLY], NOW_MS))
    .toMatchObject({ active: true, plan: 'monthly' });
});

it('reports the latest plan as inactive at its expiresAt', () => {
  expect(summarizeEntitlement([MONTHLY, YEARLY], YEARLY.expiresAt))
    .toMatchObject({ active: false, plan: 'yearly' });
});
