import { parseArgs } from 'node:util';
import { runSimulation } from './runSimulation.js';

const USAGE = 'Usage: npm run simulate -- [--runs N] [--seed S]';

function parseInteger(name, text, minimum) {
  if (!/^\d{1,9}$/.test(text) || Number(text) < minimum) {
    throw new RangeError(`--${name} must be an integer from ${minimum} to 999999999, received "${text}"`);
  }
  return Number(text);
}

function readOptions() {
  try {
    const { values } = parseArgs({
      options: { runs: { type: 'string', default: '1000' }, seed: { type: 'string', default: '1' } },
    });
    return { runCount: parseInteger('runs', values.runs, 1), firstSeed: parseInteger('seed', values.seed, 0) };
  } catch (error) {
    console.error(`${error.message}\n${USAGE}`);
    return process.exit(2);
  }
}

const { runCount, firstSeed } = readOptions();
const results = [];
for (let seed = firstSeed; seed < firstSeed + runCount; seed += 1) {
  const result = await runSimulation(seed);
  result.violations.forEach((violation) => console.error(`seed ${seed}: ${violation}`));
  results.push(result);
}

const sumField = (field) => results.reduce((sum, result) => sum + result[field], 0);
const failedRunCount = results.filter((result) => result.violations.length > 0).length;
console.log(`${runCount} runs from seed ${firstSeed}: ${sumField('savedCount')} sessions saved, `
  + `${sumField('movedCount')} moved, ${sumField('deletedCount')} deleted, ${sumField('entryCount')} score entries.`);
if (failedRunCount === 0) {
  console.log('Every guarantee held.');
} else {
  console.error(`${failedRunCount} runs failed. Repeat one with --runs 1 --seed S.`);
  process.exitCode = 1;
}
