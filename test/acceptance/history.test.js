import { describe, expect, it } from 'vitest';
import { createSwings } from '../factories/session.js';
import { swipeRowLeft } from './support/historyActions.js';
import { expectHidden, expectVisible, openTestPreview } from './support/openTestPreview.js';

const NOW_MS = Date.parse('2027-01-08T20:00:00Z');
const DAY_MS = 24 * 60 * 60 * 1000;

describe('History', () => {
  it('removes a deleted session from the list and from Trends', async () => {
    const { phone } = await openTestPreview({
      nowMs: NOW_MS,
      sessions: [
        { id: 'kept', swings: createSwings(10, { score: 90 }) },
        { id: 'deleted', drillType: 'lob', swings: createSwings(10, { score: 50 }) },
      ],
    });
    const openTab = (name) => phone.getByRole('tab', { name }).click();
    const drillRow = phone.getByRole('button', { name: /^Lob drill/ });
    await openTab('Trends');
    await expectVisible(phone.getByLabel('Average quality: 70', { exact: true }));
    await openTab('History');

    await swipeRowLeft(drillRow);
    await phone.getByRole('button', { name: 'Delete' }).click();
    await phone.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();

    await expectVisible(phone.getByText('Session deleted'));
    await expectHidden(drillRow);
    await openTab('Trends');
    await expectVisible(phone.getByLabel('Average quality: 90', { exact: true }));
  });

  it('opens a session whose deletion was cancelled', async () => {
    const { phone } = await openTestPreview({ sessions: [{}] });
    const row = phone.getByRole('button', { name: /^Practice/ });
    const deleteButton = phone.getByRole('button', { name: 'Delete' });
    await swipeRowLeft(row);
    await deleteButton.click();
    await phone.getByRole('button', { name: 'Cancel' }).click();
    await expectHidden(deleteButton);

    await row.click();

    await expectVisible(phone.getByRole('heading', { name: 'Shots', exact: true }));
  });

  it('changes the day heading to Yesterday when midnight passes', async () => {
    const { page, phone } = await openTestPreview({
      nowMs: NOW_MS, sessions: [{ startedAt: NOW_MS }],
    });
    await expectVisible(phone.getByRole('heading', { name: 'Today' }));

    await page.clock.fastForward('04:01:00');

    await expectVisible(phone.getByRole('heading', { name: 'Yesterday' }));
  });

  it('reaches the oldest of 90 sessions with under half of the rows mounted', async () => {
    const sessions = Array.from({ length: 90 }, (_, index) => ({
      id: `session-${index}`, startedAt: NOW_MS - index * DAY_MS, drillType: index === 89 ? 'lob' : null,
    }));
    const { phone } = await openTestPreview({ nowMs: NOW_MS, sessions, parameters: { phoneSize: '320x640' } });

    await expect.poll(async () => {
      await phone.getByTestId('session-list').evaluate((list) => list.scrollBy(0, list.scrollHeight));
      return phone.getByText('Lob drill').count();
    }, { timeout: 40000 }).toBe(1);

    await expect.poll(() => phone.getByLabel(/Synced$/).count()).toBeLessThan(45);
  });
});
