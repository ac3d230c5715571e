import { describe, expect, it } from 'vitest';
import clubNightScenes from '../../tools/screenshots/scenes/clubNight.js';
import watchScenes from '../../tools/screenshots/scenes/watch.js';
import { findWatchLayoutViolations } from './support/findWatchLayoutViolations.js';
import { measureWatchLayout } from './support/measureWatchLayout.js';
import { openTestPreview } from './support/openTestPreview.js';

/** Plays a screenshot scene at 192 dp, and returns the violations on each screen that it shows. */
async function findSceneViolations({ options, playScene }, watchFontScale) {
  const parameters = { ...options?.parameters, watchSize: '192', watchFontScale };
  const preview = await openTestPreview({ ...options, parameters });
  const violations = [];

  async function checkScreen(name) {
    const layout = await preview.watch.evaluate(measureWatchLayout);
    violations.push(...findWatchLayoutViolations(layout).map((violation) => `${name}: ${violation}`));
  }

  await playScene({ ...preview, captureScreen: checkScreen, capturePages: checkScreen });
  return violations;
}

describe.each(['1', '1.24'])('a 192 dp watch at font scale %s', (watchFontScale) => {
  it.each([...watchScenes, ...clubNightScenes])('meets the rules for touch targets and text in the scene $name', async (scene) => {
    expect(await findSceneViolations(scene, watchFontScale)).toEqual([]);
  });
});
