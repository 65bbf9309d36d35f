import { eq } from 'drizzle-orm/sql';
import type { Notebook, Writer } from '@/db/notebook';
import { handover, patient, type EditStamp, type Handover } from '@/db/schema';
import { handoverTable } from '@/tables/handover-table';
import { editorOf, historyAfter } from '@/tables/versions';
import type { BlockField, HandoverField } from './blocks';

const UNEDITED: Pick<Handover, HandoverField> = {
  illnessSeverity: 'stable',
  summary: '',
  actionList: '',
  situationAwareness: '',
  synthesis: '',
};

export interface StoredEdit {
  value: string;
  source: string;
  stamp: EditStamp | undefined;
}

/** A field's next edit, given the one that is stored. Null means none, so that the field follows the record. */
type Revision = (stored: StoredEdit | null, entry: BlockField, at: string) => StoredEdit | null;

async function reviseEdit(writer: Writer, entry: BlockField, revise: Revision): Promise<void> {
  const { db, at, newId } = writer;
  const { patientId, field } = entry;
  const [owner] = await db.select({ areaId: patient.areaId }).from(patient).where(eq(patient.id, patientId));
  // A save that was still waiting when its patient was deleted must not fail for ever.
  if (!owner) return;
  const [found] = await db.select().from(handover).where(eq(handover.patientId, patientId));
  const row: Handover = found ?? {
    ...UNEDITED,
    ...owner,
    id: newId(),
    patientId,
    editedFrom: {},
    stamps: {},
    editTimes: {},
    versions: {},
    editedAt: at,
  };
  const source = row.editedFrom[field];
  const stored = source === undefined ? null : { value: row[field], source, stamp: row.stamps[field] };
  const edit = revise(stored, entry, at);
  if (edit === stored) return;
  const content = {
    [field]: edit?.value ?? UNEDITED[field],
    editedFrom: { ...row.editedFrom, [field]: edit?.source },
    stamps: { ...row.stamps, [field]: edit?.stamp },
    editedAt: at,
  };
  const changes = { ...content, ...historyAfter(handoverTable.fields, row, content, await editorOf(writer)) };
  await db
    .insert(handover)
    .values({ ...row, ...changes })
    .onConflictDoUpdate({ target: handover.patientId, set: changes });
}

export function reviseEdits(notebook: Notebook, entries: readonly BlockField[], revise: Revision): Promise<void> {
  return notebook.write(
    async (writer) => {
      for (const entry of entries) await reviseEdit(writer, entry, revise);
    },
    entries.map(({ patientId }) => `handover:${patientId}` as const),
  );
}
