// Scores a match on the preview's watch, with a real recording as the sensor feed, and opens it on
// the phone.
import assert from 'node:assert/strict';
import { launchChromium } from '../../test/acceptance/support/launchChromium.js';
import { openPreview } from '../../test/acceptance/support/openPreview.js';
import { startPreviewSite } from '../../test/acceptance/support/startPreviewSite.js';
import { listRallyWinners } from '../../test/factories/match.js';

const GAME_SCORES = [[11, 7], [9, 11], [12, 10], [11, 6]];
// The phone follows each dash with a word joiner, U+2060.
const SCORE_DASH = '–\u2060';

const [recordingPath, minSwingCount] = process.argv.slice(2);
if (!minSwingCount) {
  console.error('Usage: node tools/checks/recordedMatch.js RECORDING_CSV MIN_SWING_COUNT');
  process.exit(2);
}

/** Starts the replay through the control panel, and returns its duration in milliseconds. */
async function startReplay({ page, clickControl }) {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), clickControl('Replay a file')]);
  await fileChooser.setFiles(recordingPath);
  await page.getByText(/^Replaying/).waitFor();
  return page.evaluate(() => window.devices.watch.host.getRecordingRemainingMs());
}

async function playMatch(preview) {
  await preview.startMatch();
  const durationMs = await startReplay(preview);
  const winners = GAME_SCORES.flatMap((score) => listRallyWinners(...score));
  let gradedScreenCount = 0;
  for (const winner of winners) {
    await preview.advanceWatchTime(durationMs / winners.length);
    gradedScreenCount += await preview.watch.getByText(/ · (Best|Good|\d+)$/).count();
    await preview.awardRallies([winner]);
  }
  assert.ok(gradedScreenCount > 0, 'The watch never showed a graded swing');
  await preview.saveSession();
}

/** Opens the match from History, and returns the swing count that its row showed. */
async function openMatch({ phone }) {
  const row = phone.getByRole('button', { name: /^Match.*Won 3–1/ });
  const swingCount = Number((await row.innerText()).match(/(\d+)\sswings/)[1]);
  await row.click();
  await phone.getByText(GAME_SCORES.map((score) => score.join(SCORE_DASH)).join(' · ')).waitFor();
  return swingCount;
}

const browser = await launchChromium();
const site = await startPreviewSite();
try {
  const preview = await openPreview(browser, site);
  await playMatch(preview);
  const swingCount = await openMatch(preview);
  assert.ok(swingCount >= Number(minSwingCount), `swingCount must be at least ${minSwingCount}, received ${swingCount}`);
  assert.deepEqual(preview.problems, []);
  console.log(`The recorded match opened on the phone with ${swingCount} swings and ${GAME_SCORES.length} games`);
} finally {
  await browser.close();
  await site.stopSite();
}
