import type { Notebook, Undo } from '@/db/notebook';
import type { BlockField, Severity } from './blocks';
import { reviseEdits, type StoredEdit } from './edit-store';
import { quoteMarks, type QuotedNote } from './quoted-notes';
import { keepsOldLine } from './staleness';

/** An edit made in full view of the record as `entry` shows it. */
function freshEdit(value: string, { generated, grounds }: BlockField, at: string): StoredEdit | null {
  return value === generated ? null : { value, source: grounds.source, stamp: { at, flags: grounds.flags } };
}

/** Saves typed text over the field as it was `shown`. While any old line remains, the edit is as old as that line. */
export function saveEdit(notebook: Notebook, shown: BlockField, value: string): Promise<void> {
  const mended = value !== shown.generated && keepsOldLine(shown.value, shown.generated, value);
  return reviseEdits(notebook, [shown], (stored, entry, at) =>
    stored && mended ? { ...stored, value } : freshEdit(value, entry, at),
  );
}

/** Makes an edit rest on these notes too, so that it is outdated once one is corrected or deleted. */
export function restOnNotes(notebook: Notebook, shown: BlockField, notes: readonly QuotedNote[]): Promise<void> {
  return reviseEdits(notebook, [shown], (stored) => stored && { ...stored, source: stored.source + quoteMarks(notes) });
}

export function chooseSeverity(notebook: Notebook, shown: BlockField, severity: Severity): Promise<void> {
  return reviseEdits(notebook, [shown], (_stored, entry, at) => freshEdit(severity, entry, at));
}

/** Says that these edits still hold. */
export function keepEdits(notebook: Notebook, entries: readonly BlockField[]): Promise<void> {
  return reviseEdits(notebook, entries, (stored, entry, at) => stored && freshEdit(stored.value, entry, at));
}

export async function regenerate(notebook: Notebook, entries: readonly BlockField[]): Promise<Undo> {
  const dropped = new Map<BlockField, StoredEdit | null>();
  await reviseEdits(notebook, entries, (stored, entry) => {
    dropped.set(entry, stored);
    return null;
  });
  return () => reviseEdits(notebook, entries, (madeSince, entry) => madeSince ?? dropped.get(entry) ?? null);
}

export function markShared(notebook: Notebook, entries: readonly BlockField[]): Promise<void> {
  const edited = entries.filter(({ state }) => state === 'edited');
  return reviseEdits(notebook, edited, (stored, _entry, sharedAt) =>
    stored?.stamp && !stored.stamp.sharedAt ? { ...stored, stamp: { ...stored.stamp, sharedAt } } : stored,
  );
}
