import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { runInNewContext } from 'node:vm';
import { expect, it, onTestFinished } from 'vitest';
import { buildWatchScript } from '../../bundle/buildWatchScript.js';

/** Returns the script's globals in a context that, like QuickJS, has no Intl, console or timers. */
async function loadWatchScript() {
  const directory = mkdtempSync(path.join(tmpdir(), 'tinless-script-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  const scriptPath = path.join(directory, 'watch.js');
  await buildWatchScript(scriptPath);

  const globals = {};
  runInNewContext(`delete this.Intl; delete this.console; ${readFileSync(scriptPath, 'utf8')}`, globals);
  return globals;
}

it('builds a script that formats a plural with only the globals of QuickJS', async () => {
  const { dispatchEventText } = await loadWatchScript();

  const { viewModel, error } = JSON.parse(dispatchEventText(JSON.stringify({
    type: 'launch',
    epochMs: 0,
    monotonicMs: 0,
    files: [{ name: 'outbox-a.json', text: null }, { name: 'outbox-b.json', text: null }],
    permissions: { motion: 'granted', health: 'granted' },
    batteryPercent: null,
    capabilities: { canOpenSettings: false, needsWorkoutInBackground: true },
  })));

  expect(error).toBeNull();
  expect(viewModel.blocks.find((block) => block.id === 'notice').text).toMatch(/^2 /);
});
