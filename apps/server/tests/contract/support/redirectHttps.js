import https from 'node:https';
import { connect } from 'node:net';
import { onTestFinished, vi } from 'vitest';
import { startHttpServer } from '../../../lib/httpServer.js';

const PROXY_VARIABLES = ['HTTPS_PROXY', 'https_proxy', 'HTTP_PROXY', 'http_proxy'];

/**
 * Serves app on loopback, and connects every node:https request to it without TLS until the test
 * ends. The stores' libraries therefore keep their production URLs and reach no other host.
 */
export async function redirectHttps(app) {
  const { port, closeServer } = await startHttpServer(app, { host: '127.0.0.1', port: 0 });
  const originalAgent = https.globalAgent;
  const agent = new https.Agent();
  agent.createConnection = () => connect(port, '127.0.0.1');
  https.globalAgent = agent;
  // With a proxy variable set, Google's client would use its own agent.
  PROXY_VARIABLES.forEach((name) => vi.stubEnv(name, undefined));

  onTestFinished(async () => {
    https.globalAgent = originalAgent;
    vi.unstubAllEnvs();
    agent.destroy();
    await closeServer();
  });
}
