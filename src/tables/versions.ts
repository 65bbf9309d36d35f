import type { Reader } from '@/db/notebook';
import { settings, type Patient, type Version } from '@/db/schema';
import { fingerprint } from '@/text/fingerprint';
import { isBlank } from '@/text/typed-text';

/** A part of a row that a merge decides by itself. */
export interface MergedField<Row> {
  /** Prose can be joined. Prose or a text that loses is kept as an earlier version. */
  kind: 'prose' | 'text' | 'value';
  /** What the field says, or null for nothing. Two copies that say the same never clash. */
  says(row: Row): string | null;
  /** The columns of `into` once the field has been taken `from` another copy. */
  take(from: Row, into: Row): Partial<Row>;
}

export type MergedFields<Row> = Record<string, MergedField<Row>>;

export type History = Pick<Patient, 'editTimes' | 'versions'>;
export type Versioned = History & { createdAt?: string; updatedAt?: string };

export interface Editor {
  id: string;
  at: string;
}

/** A field that says what its first column does. The other columns win or lose with it. */
export function columnField<Row>(
  kind: MergedField<Row>['kind'],
  first: keyof Row,
  ...others: (keyof Row)[]
): MergedField<Row> {
  return {
    kind,
    says: (row) => (isBlank(String(row[first] ?? '')) ? null : String(row[first])),
    take: (from) => Object.fromEntries([first, ...others].map((column) => [column, from[column]])) as Partial<Row>,
  };
}

/** The keys of `editTimes` that belong to a field: its own name, and its columns'. */
export function timeKeys<Row>(row: Row, name: string, field: MergedField<Row>): string[] {
  return [name, ...Object.keys(field.take(row, row))];
}

export function lastEdited<Row extends Versioned>(row: Row, name: string, field: MergedField<Row>): string | undefined {
  return timeKeys(row, name, field)
    .flatMap((key) => row.editTimes[key] ?? [])
    .sort()
    .at(-1);
}

/**
 * A field's first value has no stored version. It gets one from its time and its text, which is the same in every
 * notebook that holds that value. A field that nobody has set has the empty version, from which all others descend.
 */
export function versionOf<Row extends Versioned>(row: Row, name: string, field: MergedField<Row>): Version {
  const stored = row.versions[name];
  if (stored) return stored;
  const says = field.says(row);
  const setAt = lastEdited(row, name, field) ?? (says === null ? undefined : row.createdAt);
  return setAt ? { [fingerprint(setAt + says)]: 1 } : {};
}

/** Whether `version` has seen every edit that `other` has. */
export function hasSeen(version: Version, other: Version): boolean {
  return Object.entries(other).every(([editorId, edits]) => (version[editorId] ?? 0) >= edits);
}

export function joinVersions(a: Version, b: Version): Version {
  return { ...a, ...Object.fromEntries(Object.entries(b).filter(([editorId, edits]) => edits > (a[editorId] ?? 0))) };
}

export function advance(version: Version, { id }: Editor): Version {
  return { ...version, [id]: (version[id] ?? 0) + 1 };
}

/** The row's history once `changes` have been made to it. */
export function historyAfter<Row extends Versioned>(
  fields: MergedFields<Row>,
  before: Row,
  changes: Partial<Row>,
  editor: Editor,
): History {
  const after = { ...before, ...changes };
  const history = { editTimes: { ...before.editTimes }, versions: { ...before.versions } };
  for (const [name, field] of Object.entries(fields)) {
    if (field.says(before) === field.says(after)) continue;
    history.versions[name] = advance(versionOf(before, name, field), editor);
    history.editTimes[name] = editor.at;
  }
  return history;
}

const editorIds = new WeakMap<Reader['db'], string>();

export async function editorOf({ db, now }: Reader): Promise<Editor> {
  if (!editorIds.has(db)) editorIds.set(db, (await db.select({ id: settings.editorId }).from(settings))[0]!.id);
  return { id: editorIds.get(db)!, at: now.toISOString() };
}
