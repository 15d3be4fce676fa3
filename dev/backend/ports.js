import { once } from 'node:events';
import { createServer } from 'node:net';

export const LOOPBACK_HOST = '127.0.0.1';

const SCHEMA = `
  CREATE SCHEMA IF NOT EXISTS local_backend;
  CREATE TABLE IF NOT EXISTS local_backend.ports (
    service text PRIMARY KEY,
    port integer NOT NULL
  )`;

export function getLoopbackUrl(port) {
  return `http://${LOOPBACK_HOST}:${port}`;
}

/** Returns `preferredPort` if it is free, and any free port otherwise. */
export async function findFreePort(preferredPort = 0) {
  const server = createServer().listen(preferredPort, LOOPBACK_HOST);
  try {
    await once(server, 'listening');
  } catch (error) {
    if (error.code === 'EADDRINUSE' && preferredPort !== 0) {
      return findFreePort();
    }
    throw error;
  }
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/**
 * Prefers the port that `service` first had with this database, because stored
 * payment, return and receipt URLs contain it.
 */
export async function findStablePort(pool, service) {
  await pool.query(SCHEMA);
  const { rows } = await pool.query(
    'SELECT port FROM local_backend.ports WHERE service = $1',
    [service],
  );
  const port = await findFreePort(rows[0]?.port);
  await pool.query(
    'INSERT INTO local_backend.ports VALUES ($1, $2) ON CONFLICT DO NOTHING',
    [service, port],
  );
  return port;
}
