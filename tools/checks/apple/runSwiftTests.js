import { parseArgs } from 'node:util';
import { readRecordingFile } from '../../recordings/readFiles.js';
import { defineHostTests } from './hostTests.js';
import { definePartTests } from './partTests.js';
import { createSwiftWorkspace } from './swiftWorkspace.js';

async function runSwiftTests() {
  const { positionals } = parseArgs({ allowPositionals: true });
  if (positionals.length !== 1) throw new Error(`Expected 1 recording, received ${positionals.length}`);
  const recordingSamples = readRecordingFile(positionals[0]);
  if (recordingSamples.length === 0) throw new Error(`${positionals[0]} has no samples`);

  const { parseAllSwift, buildDriver, runDriver } = createSwiftWorkspace();
  parseAllSwift();
  await buildDriver();
  console.log('All Swift parses, and the Foundation-only Swift compiles.');
  defineHostTests(recordingSamples, runDriver);
  definePartTests(runDriver);
}

try {
  await runSwiftTests();
} catch (error) {
  console.error(`${error.message}\nUsage: node tools/checks/apple/runSwiftTests.js RECORDING.csv`);
  process.exitCode = 1;
}
