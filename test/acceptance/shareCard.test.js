import { expect, it } from 'vitest';
import { createSwings } from '../factories/session.js';
import { openTestPreview } from './support/openTestPreview.js';
import { openShareCard } from './support/sessionActions.js';

const MATCH = { gameScores: [[11, 7], [11, 9], [11, 4]], swings: createSwings(40) };

/** Offsets of the dimensions in a PNG file's header. */
const PNG_WIDTH_OFFSET = 16;
const PNG_HEIGHT_OFFSET = 20;

/** Returns the PNG that reaches the share sheet for the size called sizeLabel. */
async function shareCard(sizeLabel, parameters) {
  const { phone } = await openTestPreview({ sessions: [MATCH], parameters });
  await openShareCard(phone);
  await phone.getByRole('radio', { name: sizeLabel }).click();
  await phone.getByRole('button', { name: 'Share card' }).click();
  const dataUri = await phone.locator('dialog img').getAttribute('src');
  return Buffer.from(dataUri.split(',')[1], 'base64');
}

it.each([['Post', 1350], ['Story', 1920]])('shares a %s card of 1080 by %i pixels', async (sizeLabel, height) => {
  const png = await shareCard(sizeLabel);

  expect(png.readUInt32BE(PNG_WIDTH_OFFSET)).toBe(1080);
  expect(png.readUInt32BE(PNG_HEIGHT_OFFSET)).toBe(height);
});

it('shares the same image from a narrow phone in the light theme with large text', async () => {
  const expectedPng = await shareCard('Post');

  const png = await shareCard('Post', { phoneSize: '320x640', appearance: 'light', fontScale: '2' });

  expect(png.equals(expectedPng)).toBe(true);
});
