import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 5000;

const UNAVAILABLE_CODES = [
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENOENT',
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
  '53300', // too_many_connections
  '57P01', // admin_shutdown
  '57P02', // crash_shutdown
  '57P03', // cannot_connect_now
];
// The errors that pg itself raises have no code.
const UNAVAILABLE_MESSAGES =
  /^(Connection terminated|Query read timeout|timeout exceeded when trying)/;

/** `options` are further pg.Pool options, such as `max`. */
export function createPool(databaseUrl, options = {}) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    ...options,
  });
  // A lost connection emits 'error', which ends the process if unhandled. The
  // pool discards that client, and any query on it rejects to its caller.
  pool.on('error', () => {});
  pool.on('connect', client => client.on('error', () => {}));
  return pool;
}

export function isDatabaseUnavailable(error) {
  return (
    UNAVAILABLE_CODES.includes(error.code) ||
    UNAVAILABLE_MESSAGES.test(error.message)
  );
}

/** Runs `callback(client)` in one transaction and returns its result. */
export async function runTransaction(pool, callback) {
  const client = await pool.connect();
  try {
    await client.query('BEGIN');
    const result = await callback(client);
    await client.query('COMMIT');
    client.release();
    return result;
  } catch (error) {
    // Releasing with an error discards a client that could not roll back.
    await client.query('ROLLBACK').then(
      () => client.release(),
      rollbackError => client.release(rollbackError),
    );
    throw error;
  }
}
