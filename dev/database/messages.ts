import type { DatabasePort, SqlValue } from '@/ports/database';

/** What the page can ask of the worker. A connection is known by its database's name. */
export interface WorkerCalls extends Pick<DatabasePort, 'exists' | 'remove'> {
  open(...request: Parameters<DatabasePort['open']>): Promise<void>;
  execute(name: string, sql: string, params?: SqlValue[]): Promise<SqlValue[][]>;
  close(name: string): Promise<void>;
}

export interface WorkerRequest {
  id: number;
  call: keyof WorkerCalls;
  values: unknown[];
}

export interface WorkerReply {
  id: number;
  result?: unknown;
  failure?: { name: string; code?: number };
}
