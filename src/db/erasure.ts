import type { SqlConnection } from '@/ports/database';

type Execute = SqlConnection['execute'];

/** 64 MiB. A rebuild holds a copy of the whole database in memory. */
const MAX_REBUILT_PAGES = 16_384;

// Neither of these rejects: what they follow is committed, and must not be reported as if it weren't.

/** The write-ahead log keeps older copies of pages until it is emptied. */
export async function emptyLog(execute: Execute): Promise<void> {
  await execute('PRAGMA wal_checkpoint(TRUNCATE)').catch(() => undefined);
}

/** `secure_delete` zeroes a row where it lies, but not the copies that SQLite left when it moved it between pages. */
export async function eraseTraces(execute: Execute): Promise<void> {
  await rebuild(execute).catch(() => undefined);
  await emptyLog(execute);
}

async function rebuild(execute: Execute): Promise<void> {
  const count = async (pragma: string): Promise<number> => Number((await execute(`PRAGMA ${pragma}`))[0]?.[0]);
  const pagesInUse = (await count('page_count')) - (await count('freelist_count'));
  if (pagesInUse <= MAX_REBUILT_PAGES) await execute('VACUUM');
}
