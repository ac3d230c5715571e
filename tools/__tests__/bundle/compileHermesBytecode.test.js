import {
  mkdtemp, readFile, rm, writeFile,
} from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import {
  describe, expect, it, onTestFinished,
} from 'vitest';
import { compileHermesBytecode } from '../../bundle/compileHermesBytecode.js';

const BYTECODE_MAGIC_HEX = 'c61fbc03c103191f';

async function writeBundleFile(source) {
  const directory = await mkdtemp(path.join(tmpdir(), 'tinless-hermes-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const bundlePath = path.join(directory, 'test.bundle');
  await writeFile(bundlePath, source);
  return bundlePath;
}

describe.skipIf(process.platform === 'linux' && process.arch !== 'x64')('compileHermesBytecode', () => {
  it('writes bytecode beside the bundle', async () => {
    const bundlePath = await writeBundleFile('var pointCount = 11;');

    await compileHermesBytecode(bundlePath);

    expect((await readFile(`${bundlePath}.hbc`)).toString('hex', 0, 8)).toBe(BYTECODE_MAGIC_HEX);
  });

  it("rejects with the compiler's message for syntax that Hermes lacks", async () => {
    const bundlePath = await writeBundleFile('var url = import.meta.url;');

    await expect(compileHermesBytecode(bundlePath)).rejects.toThrow("'import.meta'");
  });
});
