import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { listMatches, REPOSITORY_DIRECTORY } from '../sourceFiles.js';

const RELATIVE_PATH_PATTERN = /"(\.\.\/[^"]+)"/g;
const COMMON_SCRIPT_PATH = 'packages/android-common/application.gradle';

/** The directory variables of the common script. */
const DIRECTORY_BY_VARIABLE = {
  repositoryDirectory: '.',
  commonDirectory: 'packages/android-common',
  nodeModulesDirectory: 'node_modules',
};

function findMissingPaths(scriptPath, pattern, baseDirectory = path.dirname(scriptPath)) {
  return listMatches(readFileSync(path.join(REPOSITORY_DIRECTORY, scriptPath), 'utf8'), pattern)
    .map((relativePath) => path.join(baseDirectory, relativePath))
    .filter((targetPath) => !existsSync(path.join(REPOSITORY_DIRECTORY, targetPath)))
    .map((targetPath) => `${scriptPath}: ${targetPath} does not exist`);
}

/** The scripts rely on npm hoisting React Native to the root node_modules. */
export function findGradlePathProblems(appName) {
  return [
    ...findMissingPaths(`apps/${appName}/android/settings.gradle`, RELATIVE_PATH_PATTERN),
    ...findMissingPaths(`apps/${appName}/android/app/build.gradle`, RELATIVE_PATH_PATTERN),
    ...Object.entries(DIRECTORY_BY_VARIABLE).flatMap(([variable, directory]) => (
      findMissingPaths(COMMON_SCRIPT_PATH, new RegExp(`File\\(${variable}, "([^"]+)"`, 'g'), directory)
    )),
  ];
}
