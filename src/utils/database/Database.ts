import type { SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import type { SqlConnection } from '../services/SqlConnection';

/** Exclusive access to the connection, valid until the callback that received it settles. */
export type Session = Omit<SqliteRemoteDatabase, 'transaction'>;

export type DatabaseTask<Result> = (session: Session) => Promise<Result>;

/**
 * Runs tasks one at a time, in call order. A task that calls `runRead` or `runTransaction`
 * deadlocks; pass its `session` down instead.
 */
export interface Database {
  /** No write interleaves with `task`, so all its queries see one snapshot. */
  runRead<Result>(task: DatabaseTask<Result>): Promise<Result>;
  /** Commits when `task` resolves and rolls back when it rejects. */
  runTransaction<Result>(task: DatabaseTask<Result>): Promise<Result>;
  /** For statements that have no drizzle form, such as a `PRAGMA`. */
  runOnConnection<Result>(task: (connection: SqlConnection) => Promise<Result>): Promise<Result>;
  /** Idempotent. */
  close(): Promise<void>;
}
