import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { build, preview } from 'vite';
import { startDevServer } from '../../../dev/startDevServer.js';

const VITE_CONFIG_PATH = path.resolve(import.meta.dirname, '../../../dev/preview/vite.config.js');

/**
 * Builds the preview and serves it beside a dev server with a temporary database, on free ports.
 * Returns `{ previewUrl, serverUrl, siteDirectory, stopSite }`. The default nodeEnvironment selects
 * React's development build, which reports the warnings that the tests fail on.
 */
export async function startPreviewSite(nodeEnvironment = 'development') {
  const siteDirectory = await mkdtemp(path.join(tmpdir(), 'tinless-preview-'));
  const config = {
    configFile: VITE_CONFIG_PATH,
    logLevel: 'error',
    define: { 'process.env.NODE_ENV': JSON.stringify(nodeEnvironment) },
    build: { outDir: siteDirectory, emptyOutDir: true, minify: false },
    preview: { host: '127.0.0.1', port: 0 },
  };
  await build(config);
  const { serverUrl, stopServer } = await startDevServer();
  const previewServer = await preview(config);

  async function stopSite() {
    await previewServer.close();
    await stopServer();
    await rm(siteDirectory, { recursive: true });
  }

  return {
    previewUrl: previewServer.resolvedUrls.local[0], serverUrl, siteDirectory, stopSite,
  };
}
