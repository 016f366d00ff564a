import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';
import type { Database } from './connect';

/** Holds an advisory lock, so that processes which start together migrate one at a time. */
export async function migrateDatabase(db: Database, migrationsDirectory: string): Promise<void> {
  const client = await db.$client.connect();
  try {
    await client.query("select pg_advisory_lock(hashtext('daycomb migrations'))");
    await migrate(drizzle(client), { migrationsFolder: migrationsDirectory });
    await runMigrations({ pgPool: db.$client });
  } finally {
    // Destroying the connection releases the lock.
    client.release(true);
  }
}
