import type { DatabasePort } from '@/ports/database';

// Notebooks live in numbered slots, and the last one is in use. Starting the next slot is how an unreadable
// notebook is set aside with its keys: nothing is moved or overwritten, so it can't be left half done.

export const databaseName = (slot: number): string => `notebook-${slot}.db`;
export const databaseKeyItem = (slot: number): string => `database-key-${slot}`;
export const recoveryVerifierItem = (slot: number): string => `recovery-verifier-${slot}`;

/** Everything that the key store holds for a slot. */
export const slotItems = (slot: number): string[] => [databaseKeyItem(slot), recoveryVerifierItem(slot)];

/** Holds the number of a slot whose setup has begun and not finished. */
export const UNFINISHED_SLOT_ITEM = 'unfinished-slot';

/** Zero when there is no notebook. */
export async function lastSlot(database: DatabasePort): Promise<number> {
  let slot = 0;
  while (await database.exists(databaseName(slot + 1))) slot += 1;
  return slot;
}
