import { Client } from 'pg';

import type { MemoryBackend } from '../backend/memoryBackend';
import { restoreKeepingSessions } from '../backend/seeding';
import { runServerCommand } from '../stack/serverProcess';
import type { TestStack } from '../stack/testStack';

/** Holds one backup. A restore keeps the sessions, as if every phone had signed in again. */
export interface Backups {
  createBackup(): Promise<void>;
  restoreBackup(): Promise<void>;
}

export function createMemoryBackups(backend: MemoryBackend): Backups {
  let backup = '';
  return {
    createBackup: async () => void (backup = backend.createBackup()),
    restoreBackup: async () => restoreKeepingSessions(backend, backup),
  };
}

/** Copies the tables into a schema of the same database, so that the API can keep running. */
export function createStackBackups({ databaseUrl, environment }: TestStack): Backups {
  async function runScript(createScript: (tables: string[]) => string[]): Promise<void> {
    const client = new Client(databaseUrl);
    await client.connect();
    try {
      const { rows } = await client.query<{ tablename: string }>(
        "SELECT tablename FROM pg_tables WHERE schemaname = 'public'",
      );
      await client.query(createScript(rows.map(({ tablename }) => tablename)).join(';'));
    } finally {
      await client.end();
    }
  }
  const restoreTables = (tables: string[]): string[] => [
    // Suspends the foreign keys, so that the order of the tables does not matter.
    'SET session_replication_role = replica',
    ...tables.map((name) => `DELETE FROM ${name}; INSERT INTO ${name} TABLE backup.${name}`),
  ];

  return {
    createBackup: () =>
      runScript((tables) => [
        'DROP SCHEMA IF EXISTS backup CASCADE; CREATE SCHEMA backup',
        ...tables.map((name) => `CREATE TABLE backup.${name} AS TABLE ${name}`),
      ]),
    async restoreBackup() {
      await runScript(restoreTables);
      await runServerCommand(['rotate-epoch'], environment);
      await runScript(() =>
        restoreTables(['user_sessions', 'expired_sessions', 'revoked_sessions']),
      );
    },
  };
}
