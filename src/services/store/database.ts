import { Fault, toStorageFault } from '@/models/fault';
import type { SqlConnection, SqlValue } from '@/models/sql';
import { createSerialQueue } from '@/wire/serialQueue';

import { MIGRATIONS } from './migrations';

// A save is one transaction, which leaves the write-ahead log as large as all its dives.
const KEPT_LOG_BYTES = 8e6;

/**
 * One connection, used by one caller at a time. expo-sqlite's own transactions either let other
 * statements in or open a second connection without foreign keys, so we issue ours by hand.
 */
export class Database {
  private readonly sql: SqlConnection;
  private readonly inTurn = createSerialQueue();

  private constructor(sql: SqlConnection) {
    this.sql = sql;
  }

  /** A database that cannot be opened is closed again and left exactly as it was. */
  static async open(connect: () => Promise<SqlConnection>): Promise<Database> {
    let sql: SqlConnection | undefined;
    try {
      sql = await connect();
      const database = new Database(sql);
      await database.migrate();
      return database;
    } catch (error) {
      await sql?.close().catch(() => undefined);
      throw toStorageFault(error, 'storage-failed');
    }
  }

  all<Row>(query: string, values?: SqlValue[]): Promise<Row[]> {
    return this.alone((sql) => sql.all<Row>(query, values));
  }

  /** One large row, which has pages of its own. Undefined if it is gone or those are damaged. */
  async intactRow<Row>(query: string, values: SqlValue[]): Promise<Row | undefined> {
    try {
      return (await this.all<Row>(query, values))[0];
    } catch (error) {
      if (/malformed/i.test(String(error))) return undefined;
      throw error;
    }
  }

  exec(statements: string): Promise<void> {
    return this.alone((sql) => sql.exec(statements));
  }

  run(statement: string, values?: SqlValue[]): Promise<number> {
    return this.alone((sql) => sql.run(statement, values));
  }

  transaction<Result>(job: (sql: SqlConnection) => Promise<Result>): Promise<Result> {
    return this.alone(async (sql) => {
      await sql.exec('BEGIN IMMEDIATE');
      try {
        const result = await job(sql);
        await sql.exec('COMMIT');
        return result;
      } catch (error) {
        // On a full disk SQLite has rolled back already, and refuses to do so again.
        await sql.exec('ROLLBACK').catch(() => undefined);
        throw error;
      }
    });
  }

  close(): Promise<void> {
    return this.alone((sql) => sql.close());
  }

  private alone<Result>(job: (sql: SqlConnection) => Promise<Result>): Promise<Result> {
    return this.inTurn(() => job(this.sql)).catch((error: unknown) => {
      throw toStorageFault(error, 'storage-failed');
    });
  }

  private async migrate(): Promise<void> {
    const [{ user_version: version }] = await this.all<{ user_version: number }>(
      'PRAGMA user_version',
    );
    if (version > MIGRATIONS.length) {
      throw new Fault('database-too-new', `The database has format ${version}`);
    }
    // Only a file that is still empty can take this without being rewritten.
    if (version === 0) await this.sql.exec('PRAGMA auto_vacuum = INCREMENTAL');
    await this.sql.exec(`PRAGMA foreign_keys = ON; PRAGMA journal_mode = WAL;
      PRAGMA journal_size_limit = ${KEPT_LOG_BYTES}`);
    for (let done = version; done < MIGRATIONS.length; done++) {
      await this.transaction((sql) =>
        sql.exec(`${MIGRATIONS[done]}; PRAGMA user_version = ${done + 1}`),
      );
    }
  }
}
