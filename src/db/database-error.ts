import { DrizzleQueryError } from 'drizzle-orm/errors';

/** A failed statement, known by SQLite's result code alone: its parameters are patient text. */
export class DatabaseError extends Error {
  readonly code: number | undefined;

  constructor(failure: unknown) {
    const { code } = Object(failure) as { code?: number };
    super(`A database statement failed with code ${code ?? 'unknown'}`);
    this.code = code;
  }
}

/** Drizzle wraps a failure in an error that quotes the statement's parameters. */
export function withoutParameters(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}
