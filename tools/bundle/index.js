import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { buildMetroBundle } from './buildMetroBundle.js';
import { buildWatchScript } from './buildWatchScript.js';
import { ROOT_DIRECTORY, writeBundle } from './writeBundle.js';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build');

function createMetroTarget(appName, platform) {
  const appDirectory = path.join(ROOT_DIRECTORY, 'apps', appName);
  return {
    fileName: `${appName}.${platform}.bundle`,
    buildBundle: (outputPath) => buildMetroBundle({ appDirectory, platform, outputPath }),
  };
}

const TARGETS = [
  createMetroTarget('phone', 'ios'),
  createMetroTarget('phone', 'android'),
  createMetroTarget('watch', 'android'),
  { fileName: 'watch.watchos.js', buildBundle: buildWatchScript },
];

await mkdir(OUTPUT_DIRECTORY, { recursive: true });
for (const { fileName, buildBundle } of TARGETS) {
  await writeBundle(path.join(OUTPUT_DIRECTORY, fileName), buildBundle);
}
