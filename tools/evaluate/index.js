import { runCommand } from '../recordings/runCommand.js';
import { readDataset } from './dataset.js';
import { evaluateDataset } from './evaluateDataset.js';
import { formatReport, listRegressions } from './report.js';

runCommand({
  usage: [
    'Usage: npm run --silent evaluate -- [--json] DIRECTORY',
    'Measures swing analysis and scoring on a recordings directory (see docs/swing-analysis.md).',
  ].join('\n'),
  maxPathCount: 1,
  run(directory, { isJson }) {
    const figures = evaluateDataset(readDataset(directory));
    const regressions = listRegressions(figures);
    console.log(isJson ? JSON.stringify({ ...figures, regressions }) : formatReport(figures));
    regressions.forEach((regression) => console.error(`regression: ${regression}`));
    if (regressions.length > 0) process.exitCode = 1;
  },
});
