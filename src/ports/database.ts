export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Runs one statement; a phone skips any that follow. A failure's `code` is SQLite's primary result code. */
  execute(sql: string, params?: SqlValue[]): Promise<SqlValue[][]>;
  close(): Promise<void>;
}

export interface DatabasePort {
  exists(name: string): Promise<boolean>;
  /** Opens a SQLCipher file with a raw 256-bit key. A wrong key may only fail at the first read. */
  open(name: string, options: { keyHex: string; create: boolean }): Promise<SqlConnection>;
  /** Removes a closed database and its side files. A missing one is no error. */
  remove(name: string): Promise<void>;
}
