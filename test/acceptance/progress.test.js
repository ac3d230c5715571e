import { describe, it } from 'vitest';
import { createSessionOn, FIXED_NOW_MS } from '../factories/time.js';
import { expectVisible, openTestPreview } from './support/openTestPreview.js';

describe('progress', () => {
  it('three consecutive weeks show a streak of 3 and unlock its achievement', async () => {
    const sessions = ['2026-12-23', '2026-12-30', '2027-01-06'].map((date) => createSessionOn(date));
    const { phone } = await openTestPreview({ nowMs: FIXED_NOW_MS, sessions });

    await phone.getByRole('tab', { name: 'Trends' }).click();

    await expectVisible(phone.getByLabel('3 weeks, unlocked 6 Jan'));
    await expectVisible(phone.getByRole('heading', { name: '3-week streak' }));
  });

  it('the quality delta is the difference of the two quality scores', async () => {
    const sessions = [createSessionOn('2027-01-04', 71), createSessionOn('2027-01-08', 78)];
    const { phone } = await openTestPreview({ nowMs: FIXED_NOW_MS, sessions });
    await phone.getByRole('button', { name: /^Practice/ }).first().click();

    await phone.getByRole('button', { name: /^Compare/ }).click();

    const qualityRow = phone.getByLabel('Quality: 71, then 78. Up 7');
    await expectVisible(qualityRow.getByText(/^\D+7$/));
  });
});
