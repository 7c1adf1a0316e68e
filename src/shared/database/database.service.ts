import { Mutex } from 'async-mutex';

export type SqlValue = string | number | Uint8Array | null;

/** One SQLite connection. */
export interface SqlConnection {
  /** Runs one or more statements that have no parameters. */
  executeScript(sql: string): Promise<void>;
  /** Runs one statement with `?` parameters and returns its rows, if any. */
  execute<Row = never>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

export type SqlExecutor = Pick<SqlConnection, 'execute'>;

export interface Database extends SqlExecutor {
  /** Inside `callback` use only `transaction`: a call on the database would wait forever. */
  runTransaction<Result>(callback: (transaction: SqlExecutor) => Promise<Result>): Promise<Result>;
}

/** Opens and migrates the database on first use, and runs one operation on it at a time. */
export function createDatabase(
  openConnection: () => Promise<SqlConnection>,
  migrations: string[],
): Database {
  const mutex = new Mutex();
  let connection: SqlConnection | undefined;
  let isMigrated = false;

  function runExclusively<Result>(
    operation: (connection: SqlConnection) => Promise<Result>,
  ): Promise<Result> {
    return mutex.runExclusive(async () => {
      connection ??= await openConnection();
      if (!isMigrated) await applyMigrations(connection, migrations);
      isMigrated = true;
      return operation(connection);
    });
  }

  return {
    execute: (sql, parameters) => runExclusively((open) => open.execute(sql, parameters)),
    runTransaction: (callback) => runExclusively((open) => runInTransaction(open, callback)),
  };
}

async function runInTransaction<Result>(
  connection: SqlConnection,
  callback: (transaction: SqlConnection) => Promise<Result>,
): Promise<Result> {
  await connection.executeScript('BEGIN IMMEDIATE');
  try {
    const result = await callback(connection);
    await connection.executeScript('COMMIT');
    return result;
  } catch (error) {
    // On a full disk SQLite has already rolled back, and ROLLBACK's error would hide `error`.
    await connection.executeScript('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

async function applyMigrations(connection: SqlConnection, migrations: string[]): Promise<void> {
  await connection.executeScript(`
    PRAGMA auto_vacuum = FULL;
    PRAGMA journal_mode = WAL;
    PRAGMA synchronous = FULL;
    PRAGMA foreign_keys = ON;
    PRAGMA mmap_size = 134217728;
  `);
  const [row] = await connection.execute<{ user_version: number }>('PRAGMA user_version');
  for (let version = row?.user_version ?? 0; version < migrations.length; version++) {
    const script = `${migrations[version]}; PRAGMA user_version = ${version + 1}`;
    await runInTransaction(connection, (transaction) => transaction.executeScript(script));
  }
}
