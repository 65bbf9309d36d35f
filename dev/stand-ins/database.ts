import type { DatabasePort } from '@/ports/database';
import type { WorkerCalls, WorkerReply, WorkerRequest } from '../database/messages';

const worker = new Worker(new URL('../database/worker', window.location.href));
const waiting = new Map<number, (reply: WorkerReply) => void>();
let lastId = 0;

worker.onmessage = ({ data: reply }: MessageEvent<WorkerReply>) => {
  waiting.get(reply.id)?.(reply);
  waiting.delete(reply.id);
};

function ask<Call extends keyof WorkerCalls>(
  call: Call,
  ...values: Parameters<WorkerCalls[Call]>
): ReturnType<WorkerCalls[Call]> {
  const request: WorkerRequest = { id: ++lastId, call, values };
  worker.postMessage(request);
  return new Promise<unknown>((resolve, reject) => {
    waiting.set(request.id, ({ result, failure }) =>
      failure ? reject(Object.assign(new Error('The database worker refused'), failure)) : resolve(result),
    );
  }) as ReturnType<WorkerCalls[Call]>;
}

export const database: DatabasePort = {
  exists: (name) => ask('exists', name),
  remove: (name) => ask('remove', name),
  async open(name, options) {
    await ask('open', name, options);
    return { execute: (sql, params) => ask('execute', name, sql, params), close: () => ask('close', name) };
  },
};
