export type SqlValue = string | number | null;

/** One SQLite connection: expo-sqlite's in the app, a WebAssembly build's in Node. */
export interface SqlConnection {
  exec(statements: string): Promise<void>;
  /** Gives the number of rows changed. */
  run(statement: string, values?: SqlValue[]): Promise<number>;
  all<Row>(query: string, values?: SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}
