import path from 'node:path';

const DEVELOPMENT_PATH_PATTERN = /^(dev|test|tools)\/|^(apps|packages)\/[^/]+\/__tests__\/|^node_modules\/(react-native-web|sql\.js)\//;

/** Returns the sourcePaths that must not ship, relative to rootDirectory. */
export function findDevelopmentSources(sourcePaths, rootDirectory) {
  return sourcePaths
    .map((sourcePath) => path.relative(rootDirectory, sourcePath).replaceAll(path.sep, '/'))
    .filter((relativePath) => DEVELOPMENT_PATH_PATTERN.test(relativePath));
}
