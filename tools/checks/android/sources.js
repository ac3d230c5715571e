import { readSourceFiles } from '../sourceFiles.js';

/** Returns the Kotlin and XML files that Gradle builds into the app 'phone' or 'watch'. */
export function readAndroidSources(appName) {
  const directories = [`apps/${appName}/android/app/src`, 'packages/android-common/src'];
  const readFiles = (extension) => directories.flatMap((name) => readSourceFiles(name, extension));
  return { kotlinFiles: readFiles('.kt'), xmlFiles: readFiles('.xml') };
}
