import { analyzeRecording } from '../recordings/analyzeRecording.js';
import { readRecordingFile } from '../recordings/readFiles.js';
import { runCommand } from '../recordings/runCommand.js';
import { formatJsonLine, formatSummary } from './formatReplay.js';

runCommand({
  usage: [
    'Usage: npm run --silent replay -- [--json] FILE...',
    'Finds, names and grades the swings in CSV recordings (time_ms,ax,ay,az,gx,gy,gz).',
  ].join('\n'),
  run(path, { isJson }) {
    const swings = analyzeRecording(readRecordingFile(path));
    console.log(isJson ? formatJsonLine(path, swings) : formatSummary(path, swings));
  },
});
