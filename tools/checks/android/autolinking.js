import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { REPOSITORY_DIRECTORY } from '../sourceFiles.js';

const EXPECTED_PROJECT = { applicationId: 'com.tinless.app', mainActivity: '.MainActivity' };
const CLI_PATH = path.join(REPOSITORY_DIRECTORY, 'node_modules/react-native/cli.js');

/** Returns the output of `react-native config`, from which Gradle links the libraries. */
export function loadAutolinkingConfig(appName) {
  const cwd = path.join(REPOSITORY_DIRECTORY, 'apps', appName);
  return JSON.parse(execFileSync(process.execPath, [CLI_PATH, 'config'], { cwd }));
}

function isLinkable({ platforms: { android } }) {
  return Boolean(android?.packageInstance) && ['build.gradle', 'build.gradle.kts']
    .some((fileName) => existsSync(path.join(android.sourceDir, fileName)));
}

export function findAutolinkingProblems({ project, dependencies }) {
  const projectProblems = Object.entries(EXPECTED_PROJECT)
    .filter(([key, expectedValue]) => project.android?.[key] !== expectedValue)
    .map(([key, expectedValue]) => `${key} must be ${expectedValue}, received ${project.android?.[key]}`);
  const libraryProblems = Object.values(dependencies)
    .filter((library) => !isLinkable(library))
    .map(({ name }) => `${name} has no Android project that autolinking can use`);
  return [...projectProblems, ...libraryProblems];
}
