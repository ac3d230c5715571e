import { mkdir, readdir } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { launchChromium } from '../../test/acceptance/support/launchChromium.js';
import { startPreviewSite } from '../../test/acceptance/support/startPreviewSite.js';
import { captureScene } from './captureScene.js';
import { VARIANTS } from './variants.js';

const SCENE_DIRECTORY = new URL('./scenes/', import.meta.url);
const OUTPUT_DIRECTORY = path.resolve(import.meta.dirname, '../../screenshots');

/** Each file's default export lists scenes: `{ name, device, options, playScene }`. */
async function loadScenes() {
  const fileNames = await readdir(SCENE_DIRECTORY);
  const modules = await Promise.all(
    fileNames.map((fileName) => import(new URL(fileName, SCENE_DIRECTORY))),
  );
  return modules.flatMap((module) => module.default);
}

// Usage: npm run screenshots -- [--variant NAME]... [SCENE_NAME_PREFIX]...
const { values, positionals: prefixes } = parseArgs({
  allowPositionals: true,
  options: {
    variant: { type: 'string', multiple: true, default: VARIANTS.map(({ name }) => name) },
  },
});
const scenes = (await loadScenes()).filter(
  ({ name }) => prefixes.length === 0 || prefixes.some((prefix) => name.startsWith(prefix)),
);

const browser = await launchChromium();
const site = await startPreviewSite();
for (const variant of VARIANTS.filter(({ name }) => values.variant.includes(name))) {
  const outputDirectory = path.join(OUTPUT_DIRECTORY, variant.name);
  await mkdir(outputDirectory, { recursive: true });
  for (const scene of scenes.filter(({ device }) => device === variant.device)) {
    const problems = await captureScene({
      browser, site, scene, variant, outputDirectory,
    });
    console.log([`${variant.name}/${scene.name}`, ...problems].join('\n  '));
    if (problems.length > 0) process.exitCode = 1;
  }
}
await browser.close();
await site.stopSite();
