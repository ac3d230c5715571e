import { expect, it } from 'vitest';
import { findAutolinkingProblems } from '../../checks/android/autolinking.js';
import { findReferenceProblems } from '../../checks/android/references.js';
import { readAndroidSources } from '../../checks/android/sources.js';

const WATCH_SOURCES = { ...readAndroidSources('watch'), javaScriptFiles: [] };
const PROJECT = { android: { applicationId: 'com.tinless.app', mainActivity: '.MainActivity' } };

function findProblemsWithout(fileName) {
  const isKept = ({ filePath }) => !filePath.endsWith(fileName);
  return findReferenceProblems({
    ...WATCH_SOURCES,
    kotlinFiles: WATCH_SOURCES.kotlinFiles.filter(isKept),
    xmlFiles: WATCH_SOURCES.xmlFiles.filter(isKept),
  });
}

it.each([
  ['SessionService.kt', 'AndroidManifest.xml: com.tinless.app.session.SessionService'],
  ['FileStore.kt', 'FilesModule.kt: com.tinless.common.FileStore'],
  ['splash_icon.xml', 'themes.xml: drawable/splash_icon'],
  ['ic_session.xml', 'SessionNotification.kt: drawable/ic_session'],
])('reports the reference to a missing %s', (fileName, expectedText) => {
  expect(findProblemsWithout(fileName)).toContainEqual(expect.stringContaining(expectedText));
});

it('reports a permission that the manifest lacks', () => {
  const javaScriptFiles = [{ filePath: 'camera.js', text: "check('android.permission.CAMERA')" }];

  expect(findReferenceProblems({ ...WATCH_SOURCES, javaScriptFiles }))
    .toEqual(['camera.js: android.permission.CAMERA is not declared']);
});

it('reports malformed XML', () => {
  const xmlFiles = [{ filePath: 'values/colors.xml', text: '<resources><color></resources>' }];

  expect(findReferenceProblems({ kotlinFiles: [], javaScriptFiles: [], xmlFiles }))
    .toEqual([expect.stringContaining('values/colors.xml:1:')]);
});

it('reports a native library with no Android project', () => {
  const dependencies = { maps: { name: 'maps', platforms: { android: null } } };

  expect(findAutolinkingProblems({ project: PROJECT, dependencies }))
    .toEqual(['maps has no Android project that autolinking can use']);
});

it('reports another application id', () => {
  const project = { android: { ...PROJECT.android, applicationId: 'com.tinless.watch' } };

  expect(findAutolinkingProblems({ project, dependencies: {} }))
    .toEqual(['applicationId must be com.tinless.app, received com.tinless.watch']);
});
