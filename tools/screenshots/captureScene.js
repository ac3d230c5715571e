import path from 'node:path';
import { openPreview } from '../../test/acceptance/support/openPreview.js';

const SETTLE_DELAY_MS = 350;
const MAX_PAGE_COUNT = 12;

/** Runs in the browser. Scrolls the topmost scroll view in root, and returns whether it moved. */
function scrollOnePage(root) {
  const scrollView = [...root.querySelectorAll('div')].findLast((element) => (
    element.scrollHeight > element.clientHeight
    && ['auto', 'scroll'].includes(getComputedStyle(element).overflowY)
    && !element.closest('[aria-hidden=true]')
  ));
  if (!scrollView) return false;
  const previousTop = scrollView.scrollTop;
  scrollView.scrollTop += scrollView.clientHeight * 0.85;
  return scrollView.scrollTop > previousTop + 8;
}

/**
 * Plays scene in variant and returns its errors and console warnings. scene.options are those of
 * openPreview. playScene receives the preview, `captureScreen(name)`, and `capturePages(name)`,
 * which scrolls to the end of the screen and captures each page.
 */
export async function captureScene({
  browser, site, scene, variant, outputDirectory,
}) {
  const isWatch = scene.device === 'watch';
  const preview = await openPreview(browser, site, {
    ...scene.options,
    parameters: { ...variant.parameters, ...scene.options?.parameters },
    contextOptions: { colorScheme: variant.colorScheme ?? 'dark', deviceScaleFactor: 2 },
  });
  const { page, phone, watch } = preview;

  async function captureScreen(name) {
    await page.mouse.move(0, 0);
    await page.waitForTimeout(SETTLE_DELAY_MS);
    const device = page.locator(isWatch ? '.watch-bezel' : '.phone');
    await device.screenshot({ path: path.join(outputDirectory, `${name}.png`) });
  }

  async function capturePages(name) {
    const root = isWatch ? watch : phone.locator('body');
    let pageNumber = 0;
    do {
      pageNumber += 1;
      await captureScreen(`${name}-${pageNumber}`);
    } while (pageNumber < MAX_PAGE_COUNT && await root.evaluate(scrollOnePage));
  }

  try {
    await scene.playScene({ ...preview, captureScreen, capturePages });
  } catch (error) {
    preview.problems.push(error.message);
    await captureScreen(`${scene.name}-failed`);
  }
  await preview.closePreview();
  return preview.problems;
}
