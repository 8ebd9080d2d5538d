import { AppError } from '../domain/errors';
import type { SqlConnection } from '../services/SqlConnection';
import generatedMigrations from './migrations/migrations';
import { runTransaction } from './runTransaction';

const STATEMENT_SEPARATOR = '--> statement-breakpoint';

/** The migration at index N upgrades `user_version` N to N + 1. */
export const MIGRATIONS: string[] = Object.values(generatedMigrations.migrations);

async function applyMigration(
  connection: SqlConnection,
  migration: string,
  version: number,
): Promise<void> {
  await runTransaction(connection, async () => {
    for (const statement of migration.split(STATEMENT_SEPARATOR)) {
      await connection.executeSql(statement);
    }
    await connection.executeSql(`PRAGMA user_version = ${version}`);
  });
}

/** Runs once when migrations are pending. A rejection prevents them. */
export type MigrationHook = (connection: SqlConnection, storedVersion: number) => Promise<void>;

/** Leaves foreign keys enabled. */
export async function migrateDatabase(
  connection: SqlConnection,
  migrations: string[],
  beforeMigration?: MigrationHook,
): Promise<void> {
  const [versionRow] = await connection.executeSql('PRAGMA user_version');
  const storedVersion = Number(versionRow?.[0]);
  if (storedVersion > migrations.length) {
    throw new AppError(
      'databaseTooNew',
      `Database user_version ${storedVersion} exceeds the supported version ${migrations.length}`,
    );
  }
  if (storedVersion < migrations.length) await beforeMigration?.(connection, storedVersion);

  // With foreign keys on, a migration that rebuilds a table cascade-deletes its child rows.
  await connection.executeSql('PRAGMA foreign_keys = OFF');
  for (const [index, migration] of migrations.entries()) {
    if (index >= storedVersion) {
      await applyMigration(connection, migration, index + 1);
    }
  }
  await connection.executeSql('PRAGMA foreign_keys = ON');
}
