import express from 'express';
import { onTestFinished } from 'vitest';
import { startHttpServer } from '../../lib/httpServer.js';

/**
 * Starts a stand-in for a store's HTTP API on loopback, until the test ends.
 * It sends the response set by `setResponse` for a path, and otherwise `defaultResponse`.
 */
export async function startLoopbackStore(defaultResponse) {
  const responseByPath = new Map();
  const requestLines = [];
  const app = express().use((request, response) => {
    requestLines.push(`${request.method} ${request.path}`);
    const { status = 200, body } = responseByPath.get(request.path) ?? defaultResponse;
    response.status(status).json(body);
  });
  const { port, closeServer } = await startHttpServer(app, { host: '127.0.0.1', port: 0 });
  onTestFinished(closeServer);
  return {
    url: `http://127.0.0.1:${port}`,
    requestLines,
    setResponse: (path, response) => responseByPath.set(path, response),
  };
}
