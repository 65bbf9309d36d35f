import type { Writer } from '../notebook';

/** Statements, and steps that need more than SQL. None may use `schema.ts`, which describes only the latest version. */
export type Migration = (string | ((writer: Pick<Writer, 'execute' | 'at' | 'newId'>) => Promise<unknown>))[];
