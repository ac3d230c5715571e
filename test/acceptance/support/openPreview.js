import { createDatabaseBytes } from './seedDatabase.js';
import { createWatchDriver } from './watchDriver.js';

const DATABASE_PATH = '/seed.sqlite';

const IGNORED_MESSAGE_PATTERNS = [
  // Chromium logs every 4xx and 5xx response as an error, the expected ones too.
  /^Failed to load resource/,
  // Browsers have no native animation driver, which is the right setting on a phone.
  /^Animated: `useNativeDriver` is not supported/,
  // react-native-svg's browser implementation misnames this attribute for any rotated shape.
  /^Invalid DOM property.* transform-origin/,
];

function collectProblems(page) {
  const problems = [];
  page.on('pageerror', (error) => problems.push(error.stack));
  page.on('console', (message) => {
    const isIgnored = IGNORED_MESSAGE_PATTERNS.some((pattern) => pattern.test(message.text()));
    if (['warning', 'error'].includes(message.type()) && !isIgnored) problems.push(message.text());
  });
  return problems;
}

/**
 * Opens the preview with empty storage, and returns its locators and drivers. Options:
 * - `sessions`: options of importTestSession, one item for each session on the phone.
 * - `demoWeekCount`: weeks of demo season on the phone.
 * - `prepareDatabase(database)`: runs after the demo season and before `sessions`.
 * - `parameters`: the query string that dev/preview/devices/createDevices.js reads.
 * - `nowMs`: the time at which the browser's clock starts.
 * - `contextOptions`: Playwright's options for the browser context.
 */
export async function openPreview(browser, { previewUrl, serverUrl }, options = {}) {
  const context = await browser.newContext({
    viewport: { width: 1200, height: 980 },
    colorScheme: 'dark',
    locale: 'en-GB',
    reducedMotion: 'reduce',
    timezoneId: 'UTC',
    ...options.contextOptions,
  });
  if (options.nowMs) await context.clock.setSystemTime(options.nowMs);
  const databaseBytes = await createDatabaseBytes(options);
  await context.route(`**${DATABASE_PATH}`, (route) => route.fulfill({ body: databaseBytes }));

  const page = await context.newPage();
  const problems = collectProblems(page);
  const parameters = { databaseUrl: DATABASE_PATH, serverUrl, ...options.parameters };
  await page.goto(`${previewUrl}?${new URLSearchParams(parameters)}`);
  const watch = page.getByRole('region', { name: 'Watch', exact: true });
  await watch.waitFor();

  return {
    page,
    /** Uncaught errors, and warnings and errors on the console. */
    problems,
    watch,
    phone: page.frameLocator('iframe[title="Phone"]'),
    ...createWatchDriver(page, watch),
    clickControl: (label) => page.locator('.actions').getByRole('button', { name: label }).click(),
    /** Selects value for a name of SETTING_DEFINITIONS in the control panel. */
    selectSetting: (name, value) => page.locator(`select#${name}`).selectOption(value),
    closePreview: () => context.close(),
  };
}
