import { once } from 'node:events';
import { createServer } from 'node:http';

/** Longer than the 60 s idle timeout of common load balancers, so that they close first. */
const KEEP_ALIVE_TIMEOUT_MS = 65000;
const REQUEST_TIMEOUT_MS = 30000;

/** Shorter than the 10 s that container runtimes allow between SIGTERM and SIGKILL. */
const SHUTDOWN_TIMEOUT_MS = 8000;

/** Serves `app`. `closeServer` stops accepting connections and waits for requests in progress. */
export async function startHttpServer(app, { host, port }) {
  const server = createServer(
    { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS, requestTimeout: REQUEST_TIMEOUT_MS },
    app,
  );
  await once(server.listen({ host, port }), 'listening');

  async function closeServer() {
    // A keep-alive connection stays open after its last response unless it is closed here.
    const idleTimer = setInterval(() => server.closeIdleConnections(), 100);
    const shutdownTimer = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
    await once(server.close(), 'close');
    clearInterval(idleTimer);
    clearTimeout(shutdownTimer);
  }

  return { port: server.address().port, closeServer };
}
