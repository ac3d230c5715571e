import { parseNumber, parseTable } from '../recordings/parseTable.js';

const CHANNEL_NAMES = ['ax', 'ay', 'az', 'gx', 'gy', 'gz'];

/** 0.5 s at 100 Hz, centred on the stroke's peak. */
const WINDOW_ROW_COUNT = 50;
const ROW_INTERVAL_MS = 10;

/** Returns the index of a window's row at offsetMs from the stroke's peak. */
export function getRowIndex(offsetMs) {
  return WINDOW_ROW_COUNT / 2 + offsetMs / ROW_INTERVAL_MS;
}

/** Returns the labelled windows of CSV text, in playing order, as { label, channels }. */
export function parseWindows(text, fileName) {
  const windowByStroke = new Map();
  parseTable(text, {
    fileName,
    columnNames: ['stroke_index', 'label', ...CHANNEL_NAMES],
    onRow([strokeIndex, label, ...fields], lineNumber) {
      if (!windowByStroke.has(strokeIndex)) {
        const channels = Object.fromEntries(CHANNEL_NAMES.map((name) => [name, []]));
        windowByStroke.set(strokeIndex, { label, channels, lineNumber });
      }
      const { channels } = windowByStroke.get(strokeIndex);
      CHANNEL_NAMES.forEach((name, index) => channels[name].push(parseNumber(fields[index], name)));
    },
  });
  return [...windowByStroke.values()].map(({ label, channels, lineNumber }) => {
    if (channels.ax.length !== WINDOW_ROW_COUNT) {
      throw new Error(
        `${fileName}:${lineNumber}: a stroke must have ${WINDOW_ROW_COUNT} rows, received ${channels.ax.length}`,
      );
    }
    return { label, channels };
  });
}
