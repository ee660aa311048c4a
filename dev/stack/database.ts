import { randomBytes } from 'node:crypto';

import { Client } from 'pg';

export const DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgresql://postgres:postgres@localhost:5432/aminote';

function getSiblingDatabaseUrl(databaseName: string): string {
  const url = new URL(DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

async function runMaintenanceQuery(query: string): Promise<void> {
  const client = new Client(getSiblingDatabaseUrl('postgres'));
  await client.connect();
  try {
    await client.query(query);
  } finally {
    await client.end();
  }
}

export async function checkDatabaseServer(): Promise<void> {
  try {
    await runMaintenanceQuery('SELECT 1');
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    throw new Error(
      `Cannot connect to PostgreSQL at ${new URL(DATABASE_URL).host} (${message || code}). Start it, or set DATABASE_URL.`,
    );
  }
}

export interface ThrowawayDatabase {
  url: string;
  drop(): Promise<void>;
}

/** Names a database on the server at `DATABASE_URL`; `prepare-database` creates it. */
export function nameThrowawayDatabase(): ThrowawayDatabase {
  const databaseName = `aminote_test_${randomBytes(6).toString('hex')}`;
  return {
    url: getSiblingDatabaseUrl(databaseName),
    drop: () => runMaintenanceQuery(`DROP DATABASE IF EXISTS ${databaseName} WITH (FORCE)`),
  };
}
