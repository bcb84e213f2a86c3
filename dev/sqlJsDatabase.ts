import type { SQLiteDatabase } from 'expo-sqlite';
import type { Database, SqlValue, Statement } from 'sql.js';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

interface ExecutionResult {
  getAllSync: () => unknown[];
}

interface PreparedStatement {
  executeSync: (parameters: SqlValue[]) => ExecutionResult;
  executeForRawResultSync: (parameters: SqlValue[]) => ExecutionResult;
}

/**
 * The part of expo-sqlite's SQLiteDatabase that the app and drizzle's Expo driver call, on sql.js.
 * drizzle's own sql.js driver is not used: it prepares each query again on every call and leaks a
 * statement per read, so it would not show how the phone's driver behaves.
 */
class SqlJsDatabase {
  private readonly statementsBySource = new Map<string, Statement>();

  /** Called after each transaction and after each write outside of one. */
  onCommit?: () => void;

  private isInTransaction = false;

  constructor(private readonly database: Database) {}

  prepareSync(source: string): PreparedStatement {
    this.getStatement(source);
    return {
      executeSync: (parameters) =>
        this.executeStatement(source, parameters, (statement) => statement.getAsObject()),
      executeForRawResultSync: (parameters) =>
        this.executeStatement(source, parameters, (statement) => statement.get()),
    };
  }

  execSync(source: string): void {
    this.database.exec(source);
    this.notifyIfCommitted(source);
  }

  withTransactionSync(task: () => void): void {
    this.database.exec('BEGIN');
    this.isInTransaction = true;
    try {
      task();
      this.database.exec('COMMIT');
    } catch (error) {
      this.database.exec('ROLLBACK');
      throw error;
    } finally {
      this.isInTransaction = false;
    }
    this.onCommit?.();
  }

  closeSync(): void {
    this.database.close();
  }

  executeStatement(
    source: string,
    parameters: SqlValue[],
    readRow: (statement: Statement) => unknown,
  ): ExecutionResult {
    const statement = this.getStatement(source);
    const rows: unknown[] = [];
    try {
      statement.bind(parameters);
      while (statement.step()) {
        rows.push(readRow(statement));
      }
    } finally {
      statement.reset();
    }
    this.notifyIfCommitted(source);
    return { getAllSync: () => rows };
  }

  /** Returns the database file. sql.js reopens the connection for this, which resets its state. */
  exportBytes(): Uint8Array {
    const bytes = this.database.export();
    this.statementsBySource.clear();
    this.database.exec('PRAGMA foreign_keys = ON');
    return bytes;
  }

  asExpoDatabase(): SQLiteDatabase {
    // The omitted members of SQLiteDatabase are never called.
    return this as unknown as SQLiteDatabase;
  }

  private getStatement(source: string): Statement {
    const statement = this.statementsBySource.get(source) ?? this.database.prepare(source);
    this.statementsBySource.set(source, statement);
    return statement;
  }

  private notifyIfCommitted(source: string): void {
    if (!this.isInTransaction && !source.startsWith('select')) {
      this.onCommit?.();
    }
  }
}

let sqlJsPromise: ReturnType<typeof initSqlJs> | undefined;

/** Opens a copy of the database file `bytes`, or an empty database. */
export async function openSqlJsDatabase(bytes?: Uint8Array): Promise<SqlJsDatabase> {
  sqlJsPromise ??= initSqlJs();
  const sqlJs = await sqlJsPromise;
  return new SqlJsDatabase(new sqlJs.Database(bytes && new Uint8Array(bytes)));
}
