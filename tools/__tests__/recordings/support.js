import { spawnSync } from 'node:child_process';
import {
  mkdirSync, mkdtempSync, rmSync, writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { onTestFinished } from 'vitest';

/** Runs a tool as npm does when called from a temporary directory that holds textByPath. */
export function runTool(toolName, commandArguments, textByPath = {}) {
  const directory = mkdtempSync(join(tmpdir(), 'tinless-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  for (const [path, text] of Object.entries(textByPath)) {
    mkdirSync(dirname(join(directory, path)), { recursive: true });
    writeFileSync(join(directory, path), text);
  }
  const scriptPath = fileURLToPath(new URL(`../../${toolName}/index.js`, import.meta.url));
  return spawnSync(process.execPath, [scriptPath, ...commandArguments], {
    encoding: 'utf8', env: { INIT_CWD: directory },
  });
}
