import { existsSync, readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import {
  defineFormat, parseDocument, PLAYERS, SERVICE_BOXES, STROKE_SIDES,
} from '@tinless/core';
import * as v from 'valibot';
import { readRecordingFile, readTextFile, resolveCallerPath } from '../recordings/readFiles.js';
import { parseWindows } from './parseWindows.js';

const labelsSchema = v.object({
  strokes: v.array(v.object({
    timeMs: v.number(),
    strokeSide: v.nullish(v.picklist(STROKE_SIDES)),
  })),
  idleIntervals: v.array(v.tuple([v.number(), v.number()])),
  coachScores: v.nullish(v.record(v.string(), v.number())),
});

const matchSchema = v.object({
  games: v.pipe(v.array(v.object({
    myPoints: v.number(),
    oppPoints: v.number(),
    points: v.pipe(v.array(v.object({
      server: v.picklist(PLAYERS),
      box: v.picklist(SERVICE_BOXES),
      winner: v.picklist(PLAYERS),
    })), v.nonEmpty()),
  })), v.nonEmpty()),
});

function readJsonFile(path, schema) {
  const result = parseDocument(readTextFile(path), defineFormat(schema), 1);
  if (result.kind !== 'valid') throw new Error(`${path}: ${result.reason}`);
  return result.value;
}

function readLabelledRecording(path) {
  return {
    ...readJsonFile(path.replace(/\.csv$/, '.labels.json'), labelsSchema),
    samples: readRecordingFile(path),
  };
}

/** Reads a recordings directory. A missing subdirectory gives an empty list. */
export function readDataset(directory) {
  if (!statSync(resolveCallerPath(directory), { throwIfNoEntry: false })?.isDirectory()) {
    throw new Error(`${directory}: no such directory`);
  }
  const listFiles = (subdirectory, extension) => {
    const absolutePath = resolveCallerPath(join(directory, subdirectory));
    return (existsSync(absolutePath) ? readdirSync(absolutePath).sort() : [])
      .filter((name) => name.endsWith(extension) && !name.startsWith('.'))
      .map((name) => join(directory, subdirectory, name));
  };
  const dataset = {
    squash: listFiles('squash', '.csv').map(readLabelledRecording),
    tennis: listFiles('tennis', '.csv').map(readLabelledRecording),
    badminton: listFiles('badminton', '.csv').map(readLabelledRecording),
    'table-tennis': listFiles('table-tennis', '.csv').map(readLabelledRecording),
    daily: listFiles('daily', '.csv').map(readLabelledRecording),
    windows: listFiles('windows', '.csv').map((path) => parseWindows(readTextFile(path), path)),
    matches: listFiles('matches', '.json').map((path) => readJsonFile(path, matchSchema)),
  };
  if (Object.values(dataset).every((files) => files.length === 0)) {
    const subdirectories = Object.keys(dataset).map((name) => `${name}/`).join(', ');
    throw new Error(`${directory}: no recordings in any of ${subdirectories}`);
  }
  return dataset;
}
