import { generateRecording } from '../../../dev/syntheticRecordings/index.js';
import { listRallyWinners } from '../../factories/match.js';

const TILE_NAME_BY_WINNER = { me: /^Point to me/, opp: /^Point to opponent/ };

/** Longer than TAP_DEBOUNCE_MS. */
const TAP_INTERVAL_MS = 1000;

/** Returns functions that play on the preview's watch, whose screen is the locator watch. */
export function createWatchDriver(page, watch) {
  function advanceWatchTime(durationMs) {
    return page.evaluate((ms) => window.devices.watch.host.advanceTime(ms), durationMs);
  }

  const getButton = (name) => watch.getByRole('button', { name, exact: true })
    .or(watch.getByRole('radio', { name, exact: true }));

  /** Taps the button `name`, through Pause for End in a match in progress. */
  async function tapWatch(name) {
    if (name === 'End' && await getButton('Pause').isVisible()) await tapWatch('Pause');
    const button = getButton(name);
    await button.waitFor();
    await advanceWatchTime(TAP_INTERVAL_MS);
    await button.click();
  }

  async function awardRallies(winners) {
    for (const winner of winners) await tapWatch(TILE_NAME_BY_WINNER[winner]);
  }

  return {
    tapWatch,
    advanceWatchTime,
    awardRallies,
    /** Scores a game from 0–0 to myPoints–oppPoints. */
    scoreGame: (myPoints, oppPoints) => awardRallies(listRallyWinners(myPoints, oppPoints)),
    async startMatch() {
      await tapWatch('Start Match');
      await tapWatch('Play');
    },
    async saveSession() {
      await tapWatch('End');
      await tapWatch('Save');
      await watch.getByRole('button', { name: 'Start Match' }).waitFor();
    },
    /** Feeds the shots of generateRecording to the sensors, and skips to their end. */
    async playShots(shots) {
      await page.evaluate((samples) => {
        const { host } = window.devices.watch;
        return host.advanceTime(host.playRecording(samples));
      }, generateRecording({ shots }).samples);
    },
    listHaptics: () => page.evaluate(() => window.devices.watch.host.effectLog
      .filter((effect) => effect.type === 'playHaptic')
      .map((effect) => effect.haptic)),
  };
}
