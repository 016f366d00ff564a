import { randomUUID } from 'node:crypto';
import pg from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@127.0.0.1:5432/daycomb';

export class DatabaseUnreachableError extends Error {}

export function getDatabaseUrl(): string {
  return process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

/** Runs `work` on the maintenance database of the server that `databaseUrl` names. */
async function withMaintenanceClient(
  databaseUrl: string,
  work: (client: pg.Client, databaseName: string) => Promise<unknown>,
): Promise<void> {
  const { host, pathname } = new URL(databaseUrl);
  const connectionString = replaceDatabaseName(databaseUrl, 'postgres');
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: 10_000 });
  await client.connect().catch((error: Error) => {
    throw new DatabaseUnreachableError(
      `PostgreSQL at ${host} cannot be reached (${error.message}): start it, or set DATABASE_URL to postgres://user:password@host:5432/daycomb.`,
    );
  });
  try {
    await work(client, decodeURIComponent(pathname.slice(1)));
  } finally {
    await client.end();
  }
}

export function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  return withMaintenanceClient(databaseUrl, async (client, name) => {
    await client.query('select pg_advisory_lock(hashtext($1))', [name]);
    const { rowCount } = await client.query('select from pg_database where datname = $1', [name]);
    if (rowCount === 0) await client.query(`create database ${client.escapeIdentifier(name)}`);
  });
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return withMaintenanceClient(databaseUrl, (client, name) =>
    client.query(`drop database if exists ${client.escapeIdentifier(name)} with (force)`),
  );
}

/** The URL of a database that does not exist yet, on the configured PostgreSQL server. */
export function createScratchDatabaseUrl(): string {
  return replaceDatabaseName(getDatabaseUrl(), `daycomb_test_${randomUUID().slice(0, 8)}`);
}
