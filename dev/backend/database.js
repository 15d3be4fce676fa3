import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';

import pg from 'pg';

const DEVELOPMENT_DATABASE = 'dawnate_development';
const MAINTENANCE_DATABASE = 'postgres';
const CONNECTION_TIMEOUT_MS = 5000;
// Debian's socket directory, then Homebrew's.
const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];

const UNKNOWN_DATABASE = '3D000';
const FIXES_BY_SQLSTATE = {
  28000:
    'Create your role with `sudo -u postgres createuser --createdb "$USER"`',
  '28P01': 'Correct the password',
  42501: 'Grant the role CREATEDB with `ALTER ROLE <name> CREATEDB`',
};
const DEFAULT_FIX = 'Install and start PostgreSQL';

/**
 * DATABASE_URL, or the local server as the current user. Debian asks for a
 * password over TCP but not over its Unix socket, so the socket is preferred.
 */
function getDevelopmentUrl() {
  if (process.env.DATABASE_URL) {
    return process.env.DATABASE_URL;
  }
  const socketDirectory = SOCKET_DIRECTORIES.find(directory =>
    existsSync(`${directory}/.s.PGSQL.5432`),
  );
  const host = encodeURIComponent(socketDirectory ?? '127.0.0.1');
  const user = encodeURIComponent(userInfo().username);
  return `postgresql://${user}@${host}/${DEVELOPMENT_DATABASE}`;
}

function getDatabaseUrl(databaseName) {
  const url = new URL(getDevelopmentUrl());
  url.pathname = `/${databaseName}`;
  return url.href;
}

async function runStatement(connectionString, statement) {
  const client = new pg.Client({
    connectionString,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    await client.query(statement);
  } catch (error) {
    const fix = FIXES_BY_SQLSTATE[error.code] ?? DEFAULT_FIX;
    throw new Error(
      `Cannot use PostgreSQL at ${client.host}:${client.port}: ` +
        `${error.message || error.code}. ` +
        `${fix}, or set DATABASE_URL to a server and login that work.`,
      { cause: error },
    );
  } finally {
    await client.end();
  }
}

function createDatabase(databaseName) {
  // A cluster initialised without a locale defaults to SQL_ASCII.
  return runStatement(
    getDatabaseUrl(MAINTENANCE_DATABASE),
    `CREATE DATABASE ${pg.escapeIdentifier(databaseName)}
     TEMPLATE template0 ENCODING 'UTF8'`,
  );
}

/** Creates the development database if it is absent, and returns its URL. */
export async function ensureDevelopmentDatabase() {
  const databaseUrl = getDevelopmentUrl();
  try {
    await runStatement(databaseUrl, 'SELECT 1');
  } catch (error) {
    if (error.cause?.code !== UNKNOWN_DATABASE) {
      throw error;
    }
    await createDatabase(new pg.Client(databaseUrl).database);
  }
  return databaseUrl;
}

/** Creates an empty database on the same server as the development one. */
export async function createTemporaryDatabase() {
  const databaseName = `dawnate_test_${randomBytes(8).toString('hex')}`;
  await createDatabase(databaseName);
  return {
    databaseUrl: getDatabaseUrl(databaseName),
    drop: () =>
      runStatement(
        getDatabaseUrl(MAINTENANCE_DATABASE),
        `DROP DATABASE IF EXISTS ${databaseName} WITH (FORCE)`,
      ),
  };
}
