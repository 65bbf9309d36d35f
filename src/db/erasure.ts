import type { SqlConnection } from '@/ports/database';

// `secure_delete` zeroes a row where it lies, but not the copies that SQLite left when it moved it between pages. Only
// a rebuild removes those. The header's application id, which has no other use here, records that one is owed.

type Execute = SqlConnection['execute'];

/** In pages of 4 KiB. A rebuild holds up all other work, and keeps a copy of the whole database in memory. */
const LARGEST_REBUILT = { inUse: 1024, inBackground: 16_384 };

export async function oweRebuild(execute: Execute): Promise<void> {
  await execute('PRAGMA application_id = 1');
}

// Neither of the next two rejects: what they follow is committed, and must not be reported as if it weren't.

/** The write-ahead log keeps older copies of pages until it is emptied. */
export async function emptyLog(execute: Execute): Promise<void> {
  await execute('PRAGMA wal_checkpoint(TRUNCATE)').catch(() => undefined);
}

export async function eraseTraces(execute: Execute, moment: keyof typeof LARGEST_REBUILT): Promise<void> {
  await rebuildIfOwed(execute, LARGEST_REBUILT[moment]).catch(() => undefined);
  await emptyLog(execute);
}

async function rebuildIfOwed(execute: Execute, mostPages: number): Promise<void> {
  const read = async (pragma: string): Promise<number> => Number((await execute(`PRAGMA ${pragma}`))[0]?.[0]);
  if ((await read('application_id')) === 0) return;
  if ((await read('page_count')) - (await read('freelist_count')) > mostPages) return;
  await execute('VACUUM');
  await execute('PRAGMA application_id = 0');
}
