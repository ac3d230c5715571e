import { setTimeout } from 'node:timers/promises';

const MAX_SCROLL_COUNT = 10;
const RENDER_DELAY_MS = 300;

/** Opens the newest History row whose label matches name, scrolling until it is rendered. */
export async function openSession(phone, name = /Synced$/) {
  const lastRow = phone.getByRole('button', { name: /Synced$/ }).last();
  const row = phone.getByRole('button', { name }).first();
  await lastRow.waitFor();
  for (let index = 0; index < MAX_SCROLL_COUNT && await row.count() === 0; index += 1) {
    await lastRow.scrollIntoViewIfNeeded();
    await setTimeout(RENDER_DELAY_MS);
  }
  await row.click();
}

export async function openShareCard(phone, name) {
  await openSession(phone, name);
  await phone.getByRole('button', { name: 'Share', exact: true }).click();
}

export async function goBack(phone) {
  await phone.getByLabel(/\bback$/).filter({ visible: true }).last().click();
}
