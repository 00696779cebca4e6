export type SqlValue = string | number | null | Uint8Array;

export type SqlExecutor = {
  getRows: <Row>(sql: string, parameters?: SqlValue[]) => Promise<Row[]>;
  runStatement: (sql: string, parameters?: SqlValue[]) => Promise<{ changes: number }>;
};

export type SqlConnection = SqlExecutor & {
  /** Runs several statements that take no parameters. */
  runScript: (sql: string) => Promise<void>;
};
