import { eq } from 'drizzle-orm/sql';
import { editTime } from '@/db/edit-time';
import type { Notebook, Writer } from '@/db/notebook';
import { handover, patient, type Handover } from '@/db/schema';
import type { PlainPatient } from '@/documents/record-text';
import type { Words } from '@/i18n/words';
import { entriesOf, type AreaHandover, type Entry, type HandoverField } from './blocks';
import { readHandover, type Scope } from './handover-queries';

const UNEDITED: Pick<Handover, HandoverField> = {
  illnessSeverity: 'stable',
  summary: '',
  actionList: '',
  situationAwareness: '',
  synthesis: '',
};

/** A field's next edit, given its row as it stands. Null makes the field follow the record again. */
type Revision = (row: Handover) => { value: string; source: string } | null;

async function reviseEntry({ db, at, newId }: Writer, { patientId, field }: Entry, revise: Revision): Promise<void> {
  const [owner] = await db.select({ areaId: patient.areaId }).from(patient).where(eq(patient.id, patientId));
  // A save that was still waiting when its patient was deleted must not fail for ever.
  if (!owner) return;
  const [stored] = await db.select().from(handover).where(eq(handover.patientId, patientId));
  const row = stored ?? { ...UNEDITED, ...owner, id: newId(), patientId, editedFrom: {}, editTimes: {}, editedAt: at };
  const edit = revise(row);
  const changes = {
    [field]: edit?.value ?? UNEDITED[field],
    editedFrom: { ...row.editedFrom, [field]: edit?.source },
    editTimes: { ...row.editTimes, [field]: editTime(at, row.editTimes[field]) },
    editedAt: at,
  };
  await db
    .insert(handover)
    .values({ ...row, ...changes })
    .onConflictDoUpdate({ target: handover.patientId, set: changes });
}

function reviseEntries(notebook: Notebook, entries: readonly Entry[], revise: Revision): Promise<void> {
  return notebook.write(
    async (writer) => {
      for (const entry of entries) await reviseEntry(writer, entry, revise);
    },
    entries.map(({ patientId }) => `handover:${patientId}` as const),
  );
}

/** Saves typed text. `entry` is the field as it was shown. Typing alone never settles an outdated edit. */
export function saveEdit(notebook: Notebook, entry: Entry, value: string): Promise<void> {
  return reviseEntries(notebook, [entry], ({ editedFrom }) => {
    if (value === entry.generated) return null;
    return { value, source: entry.state === 'generated' ? entry.source : (editedFrom[entry.field] ?? entry.source) };
  });
}

/** Chooses a value in full view of what the record says now. With no value, it keeps the edit that is there. */
export function affirmEdit(notebook: Notebook, entry: Entry, chosen?: string): Promise<void> {
  return reviseEntries(notebook, [entry], (row) => {
    const value = chosen ?? (row.editedFrom[entry.field] === undefined ? entry.generated : row[entry.field]);
    return value === entry.generated ? null : { value, source: entry.source };
  });
}

export function regenerate(notebook: Notebook, entries: readonly Entry[]): Promise<void> {
  return reviseEntries(notebook, entries, () => null);
}

export type Verdict = 'keep' | 'regenerate';

export interface OutdatedEdit {
  patient: PlainPatient;
  entry: Entry;
  position: number;
  all: number;
}

/** The handover with no outdated edit left in it, or null if the user leaves one unanswered. */
export async function settleHandover(
  notebook: Notebook,
  scope: Scope,
  words: Words,
  ask: (edit: OutdatedEdit) => Promise<Verdict | undefined>,
): Promise<AreaHandover[] | null> {
  const areas = await notebook.read((reader) => readHandover(reader, scope, words));
  const outdated = areas
    .flatMap(({ blocks }) => blocks)
    .flatMap((block) => entriesOf(block).map((entry) => ({ patient: block.patient, entry })))
    .filter(({ entry }) => entry.state === 'outdated');
  if (outdated.length === 0) return areas;

  for (const [index, edit] of outdated.entries()) {
    const verdict = await ask({ ...edit, position: index + 1, all: outdated.length });
    if (!verdict) return null;
    await (verdict === 'keep' ? affirmEdit(notebook, edit.entry) : regenerate(notebook, [edit.entry]));
  }
  return settleHandover(notebook, scope, words, ask);
}
