import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

import pg from 'pg';

import { findFreePort, LOOPBACK_HOST } from '../../../dev/backend/ports.js';

/** A TCP proxy to PostgreSQL. `stop()` then `start()` simulates a restart. */
export async function createDatabaseProxy(databaseUrl) {
  const { host, port } = new pg.Client(databaseUrl);
  const target = host.startsWith('/')
    ? { path: `${host}/.s.PGSQL.${port}` }
    : { host, port };
  const sockets = new Set();
  const server = createServer(socket => {
    sockets.add(socket);
    pipeline(socket, connect(target), socket, () => sockets.delete(socket));
  });

  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `${LOOPBACK_HOST}:${await findFreePort()}`;
  proxyUrl.searchParams.delete('host');

  return {
    databaseUrl: proxyUrl.href,
    start: () => once(server.listen(proxyUrl.port, LOOPBACK_HOST), 'listening'),
    stop() {
      server.close();
      sockets.forEach(socket => socket.destroy());
    },
  };
}
