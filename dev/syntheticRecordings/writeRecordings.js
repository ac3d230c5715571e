// Rewrites dev/recordings: node dev/syntheticRecordings/writeRecordings.js
import { writeFileSync } from 'node:fs';
import { formatRecording } from '../../tools/recordings/formatRecording.js';
import { generateRecording } from './index.js';

const SHOTS_BY_FILE_NAME = {
  'synthetic-drive.csv': [{ type: 'drive', pauseMs: 0 }],
  'synthetic-rally.csv': [
    { type: 'serve', strokeSide: 'forehand', quality: 0.9 },
    { type: 'drive', strokeSide: 'backhand', quality: 0.9 },
    {
      type: 'crossCourt', strokeSide: 'backhand', quality: 0.5, hesitation: 0.7,
    },
    { type: 'volley', strokeSide: 'forehand', quality: 0.8 },
    { type: 'drive', strokeSide: 'forehand', quality: 0.1 },
    { type: 'boast', strokeSide: 'backhand', quality: 0.7 },
    { type: 'lob', strokeSide: 'forehand', quality: 0.9 },
    { type: 'drive', strokeSide: 'backhand', quality: 0.35 },
    { type: 'drop', strokeSide: 'backhand', quality: 0.9 },
    { type: 'kill', strokeSide: 'forehand', quality: 1 },
  ].map((shot) => ({ ...shot, pauseMs: 0 })),
};

for (const [fileName, shots] of Object.entries(SHOTS_BY_FILE_NAME)) {
  const { samples } = generateRecording({ seed: 1, shots });
  writeFileSync(new URL(`../recordings/${fileName}`, import.meta.url), formatRecording(samples));
}
