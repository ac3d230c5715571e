import { stat } from 'node:fs/promises';
import path from 'node:path';
import { findDevelopmentSources } from './findDevelopmentSources.js';

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');

/**
 * Prints the bundle's size, and sets the exit code to 1 if it contains development code.
 * buildBundle writes outputPath and resolves to the absolute paths of its source files.
 */
export async function writeBundle(outputPath, buildBundle) {
  const sourcePaths = await buildBundle(outputPath);
  const { size } = await stat(outputPath);
  const relativePath = path.relative(process.cwd(), outputPath);
  console.log(`${relativePath}: ${(size / 1e6).toFixed(2)} MB from ${sourcePaths.length} files`);

  const developmentSources = findDevelopmentSources(sourcePaths, ROOT_DIRECTORY);
  if (developmentSources.length > 0) {
    console.error(`${relativePath} contains development code: ${developmentSources.join(', ')}`);
    process.exitCode = 1;
  }
}
