import { execFileSync } from 'node:child_process';
import { REPOSITORY_DIRECTORY } from '../sourceFiles.js';

/** The tests, and the Kotlin that imports nothing from Android. */
const SOURCE_PATHS = [
  'tools/checks/android/kotlin',
  'packages/android-common/src/main/java/com/tinless/common/FileStore.kt',
  'apps/phone/android/app/src/main/java/com/tinless/app/watchlink/SessionInbox.kt',
  'apps/watch/android/app/src/main/java/com/tinless/app/motion/SampleMerger.kt',
];
const JAR_PATH = 'build/kotlin-tests.jar';

function runProgram(program, programArguments) {
  execFileSync(program, programArguments, { cwd: REPOSITORY_DIRECTORY, stdio: 'inherit' });
}

try {
  runProgram('kotlinc', [...SOURCE_PATHS, '-Werror', '-include-runtime', '-d', JAR_PATH]);
  runProgram('java', ['-cp', JAR_PATH, 'MainKt']);
} catch (error) {
  console.error(error.code === 'ENOENT' ? `${error.path} is not on PATH` : error.message);
  process.exitCode = 1;
}
