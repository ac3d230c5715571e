import { buildWatchScript } from './buildWatchScript.js';
import { writeBundle } from './writeBundle.js';

// The TinlessWatch target's build phase runs this command.
const [outputPath, ...extraArguments] = process.argv.slice(2);
if (outputPath && extraArguments.length === 0) {
  await writeBundle(outputPath, buildWatchScript);
} else {
  console.error('Usage: node tools/bundle/watchos.js OUTPUT.js');
  process.exitCode = 2;
}
