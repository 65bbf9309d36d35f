import './import-meta';
import loadSqlite from '@journeyapps/wa-sqlite/dist/mc-wa-sqlite.mjs';
import wasmUrl from '@journeyapps/wa-sqlite/dist/mc-wa-sqlite.wasm';
import type { SqlConnection } from '@/ports/database';
import { BrowserFiles } from './browser-files';
import { wasmDatabase } from './engine';
import type { WorkerCalls, WorkerReply, WorkerRequest } from './messages';

const FILES_PER_DATABASE = 3;

/** After a reload the old page's worker holds the files for a moment. */
async function acquireFiles(module: unknown, triesLeft = 60): Promise<BrowserFiles> {
  try {
    const files = new BrowserFiles('roundbook', module);
    await files.isReady();
    return files;
  } catch (error) {
    if (triesLeft === 0 || (error as Error).name !== 'NoModificationAllowedError') throw error;
    await new Promise((resolve) => setTimeout(resolve, 50));
    return acquireFiles(module, triesLeft - 1);
  }
}

async function start(): Promise<WorkerCalls> {
  const module = await loadSqlite({ locateFile: () => new URL(wasmUrl, self.location.origin).href });
  const files = await acquireFiles(module);
  const database = wasmDatabase(module, files);
  const connections = new Map<string, SqlConnection>();
  return {
    ...database,
    async open(name, options) {
      if (options.create) await files.addCapacity(files.getSize() + FILES_PER_DATABASE - files.getCapacity());
      connections.set(name, await database.open(name, options));
    },
    execute: (name, sql, params) => connections.get(name)!.execute(sql, params),
    async close(name) {
      await connections.get(name)?.close();
      connections.delete(name);
    },
  };
}

const started = start();

self.onmessage = async ({ data: { id, call, values } }: MessageEvent<WorkerRequest>) => {
  const reply: WorkerReply = { id };
  try {
    reply.result = await ((await started)[call] as (...values: unknown[]) => Promise<unknown>)(...values);
  } catch (error) {
    const { name, code } = error as Error & { code?: number };
    // A DOMException's code could be mistaken for one of SQLite's.
    reply.failure = { name, code: error instanceof DOMException ? undefined : code };
  }
  self.postMessage(reply);
};
