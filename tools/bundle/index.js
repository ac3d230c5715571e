import { mkdir, stat } from 'node:fs/promises';
import path from 'node:path';
import { buildMetroBundle } from './buildMetroBundle.js';
import { findDevelopmentSources } from './findDevelopmentSources.js';

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build');

function createMetroTarget(appName, platform) {
  const appDirectory = path.join(ROOT_DIRECTORY, 'apps', appName);
  return {
    fileName: `${appName}.${platform}.bundle`,
    buildBundle: (outputPath) => buildMetroBundle({ appDirectory, platform, outputPath }),
  };
}

/** Each buildBundle writes outputPath and resolves to the absolute paths of its source files. */
const TARGETS = [
  createMetroTarget('phone', 'ios'),
  createMetroTarget('phone', 'android'),
  createMetroTarget('watch', 'android'),
];

await mkdir(OUTPUT_DIRECTORY, { recursive: true });
for (const { fileName, buildBundle } of TARGETS) {
  const outputPath = path.join(OUTPUT_DIRECTORY, fileName);
  const sourcePaths = await buildBundle(outputPath);
  const { size } = await stat(outputPath);
  console.log(`build/${fileName}: ${(size / 1e6).toFixed(2)} MB from ${sourcePaths.length} files`);

  const developmentSources = findDevelopmentSources(sourcePaths, ROOT_DIRECTORY);
  if (developmentSources.length > 0) {
    console.error(`${fileName} contains development code: ${developmentSources.join(', ')}`);
    process.exitCode = 1;
  }
}
