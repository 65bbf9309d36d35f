import type { DatabasePort } from '@/ports/database';

// Notebooks live in numbered slots, and the last one is in use. Starting the next slot is how an unreadable
// notebook is set aside with its key: nothing is moved or overwritten, so it can't be left half done.

export const databaseName = (slot: number): string => `notebook-${slot}.db`;
export const databaseKeyItem = (slot: number): string => `database-key-${slot}`;

/** Holds the number of a slot whose setup has begun and not finished. */
export const UNFINISHED_SLOT_ITEM = 'unfinished-slot';

/** Zero when there is no notebook. */
export async function lastSlot(database: DatabasePort): Promise<number> {
  let slot = 0;
  while (await database.exists(databaseName(slot + 1))) slot += 1;
  return slot;
}
