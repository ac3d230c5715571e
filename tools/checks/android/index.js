import { findAutolinkingProblems, loadAutolinkingConfig } from './autolinking.js';
import { findGradlePathProblems } from './gradlePaths.js';
import { findReferenceProblems } from './references.js';
import { readAndroidSources } from './sources.js';
import { readSourceFiles } from '../sourceFiles.js';

for (const appName of ['phone', 'watch']) {
  const config = loadAutolinkingConfig(appName);
  const javaScriptFiles = readSourceFiles(`apps/${appName}/src/native`, '.js');
  const problems = [
    ...findAutolinkingProblems(config),
    ...findGradlePathProblems(appName),
    ...findReferenceProblems({ ...readAndroidSources(appName), javaScriptFiles }),
  ];
  const libraryCount = Object.keys(config.dependencies).length;
  console.log(`apps/${appName}/android: ${libraryCount} native libraries, ${problems.length} problems`);
  problems.forEach((problem) => console.error(`  ${problem}`));
  if (problems.length > 0) process.exitCode = 1;
}
