import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import pg from 'pg';
import { inject, onTestFinished } from 'vitest';

/** Starts a loopback proxy to the test database. stopProxy simulates a PostgreSQL outage. */
export async function startDatabaseProxy() {
  const {
    host, port, user, password, database,
  } = new pg.Client(inject('databaseUrl'));
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets = new Set();
  const server = createServer((socket) => {
    sockets.add(socket);
    pipeline(socket, connect(target), socket, () => sockets.delete(socket));
  });
  const listenOnPort = (listenPort) => once(server.listen(listenPort, '127.0.0.1'), 'listening');

  function stopProxy() {
    server.close();
    sockets.forEach((socket) => socket.destroy());
  }

  await listenOnPort(0);
  onTestFinished(stopProxy);
  const proxyPort = server.address().port;
  const query = new URLSearchParams({ user, password: password ?? '' });
  return {
    databaseUrl: `postgresql://127.0.0.1:${proxyPort}/${database}?${query}`,
    stopProxy,
    restartProxy: () => listenOnPort(proxyPort),
  };
}
