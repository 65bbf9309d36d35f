import { databaseKeyItem, databaseName, lastSlot, slotItems, UNFINISHED_SLOT_ITEM } from '@/db/slots';
import { PIN_ATTEMPTS_ITEM } from '@/lock/pin-guard';
import type { Ports } from '@/ports';
import { DISPLAY_ITEM } from '@/preferences/display-preferences';

/** Holds the number of slots to delete, from the user's confirmation until nothing else is left. */
const DELETING_ITEM = 'deleting-slots';

/** The point of no return. Start-up does the deleting, so an interrupted run takes the same path as any other. */
export async function orderDeletion({ database, keyStore }: Pick<Ports, 'database' | 'keyStore'>): Promise<void> {
  let slots = await lastSlot(database);
  // Keys outlast their files when setup is cut short, and on iOS when the app is reinstalled.
  while ((await keyStore.get(databaseKeyItem(slots + 1))) !== null) slots += 1;
  await keyStore.set(DELETING_ITEM, String(slots));
}

/** Zero unless a deletion has been ordered and not finished. */
export async function slotsToDelete({ keyStore }: Pick<Ports, 'keyStore'>): Promise<number> {
  return Number(await keyStore.get(DELETING_ITEM));
}

/** Safe to repeat from any point. The keys go first, which leaves the files unreadable whatever happens next. */
export async function finishDeletion(
  { database, keyStore, files, reminders }: Pick<Ports, 'database' | 'keyStore' | 'files' | 'reminders'>,
  slotCount: number,
): Promise<void> {
  const slots = Array.from({ length: slotCount }, (_, index) => index + 1);
  for (const item of slots.flatMap(slotItems)) await keyStore.remove(item);
  for (const slot of slots) await database.remove(databaseName(slot));
  await Promise.all([files.clear(), reminders.clear()]);
  for (const item of [PIN_ATTEMPTS_ITEM, DISPLAY_ITEM, UNFINISHED_SLOT_ITEM, DELETING_ITEM])
    await keyStore.remove(item);
}
