import { migrateSchema } from './migrateSchema';
import type { SqlConnection, SqlExecutor } from './sqlConnection';

/** The phone's database. Statements run one at a time, so none lands in another's transaction. */
export type LocalDatabase = SqlExecutor & {
  /** `action` must use only the executor that it receives: the database itself waits for it. */
  runTransaction: <Result>(
    action: (transaction: SqlExecutor) => Promise<Result>,
  ) => Promise<Result>;
};

async function runInTransaction<Result>(
  connection: SqlConnection,
  action: (connection: SqlConnection) => Promise<Result>,
): Promise<Result> {
  await connection.runScript('BEGIN IMMEDIATE');
  try {
    const result = await action(connection);
    await connection.runScript('COMMIT');
    return result;
  } catch (error) {
    // After some errors, such as a full disk, SQLite has already rolled back.
    await connection.runScript('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

/** Opens and migrates on first use. After a failure the file is left as it is, and the next use tries again. */
export function createLocalDatabase(openConnection: () => Promise<SqlConnection>): LocalDatabase {
  let connection: SqlConnection | undefined;
  let isMigrated = false;
  let queueTail: Promise<unknown> = Promise.resolve();

  async function getConnection(): Promise<SqlConnection> {
    connection ??= await openConnection();
    if (!isMigrated) {
      await connection.runScript(
        'PRAGMA busy_timeout = 5000; PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON',
      );
      await runInTransaction(connection, migrateSchema);
      isMigrated = true;
    }
    return connection;
  }

  function enqueueAction<Result>(
    action: (connection: SqlConnection) => Promise<Result>,
  ): Promise<Result> {
    const result = queueTail.then(getConnection).then(action);
    queueTail = result.catch(() => undefined);
    return result;
  }

  return {
    getRows: (sql, parameters) => enqueueAction((executor) => executor.getRows(sql, parameters)),
    runStatement: (sql, parameters) =>
      enqueueAction((executor) => executor.runStatement(sql, parameters)),
    runTransaction: (action) => enqueueAction((executor) => runInTransaction(executor, action)),
  };
}
