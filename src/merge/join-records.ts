import { eq } from 'drizzle-orm/sql';
import type { OpenBackup } from '@/backup-file/read-backup';
import { byTable, type BackupLine } from '@/backup-file/rows';
import { pagesOf, patientsOnly } from '@/backup-file/snapshot';
import { insertRows } from '@/db/batches';
import { forgetDeleted } from '@/db/deletion';
import type { Notebook, Reader, Undo, Writer } from '@/db/notebook';
import { idAlias, patient } from '@/db/schema';
import { lostText } from '@/earlier-versions/lost-text';
import { keepLostTexts } from '@/earlier-versions/version-queries';
import { birthsDiffer, mrnsDiffer, type Identity } from '@/patients/identity';
import { removePatients, revisePatient, storePatients } from '@/patients/patient-row';
import type { PatientSummary } from '@/patients/roster';
import { readEntry } from '@/results/entry/entry';
import { resultText } from '@/results/latest';
import { BACKUP_TABLES, TABLES } from '@/tables';
import type { PlainPatient } from '@/tables/patient-table';
import { InputError } from '@/text/input-error';
import { writeRecords, type SettledImport } from './apply-import';
import { previewImport } from './preview-import';
import type { ImportChoices } from './rules/choices';
import { same } from './rules/merge-fields';
import { forgetAliases, rememberAliases } from './store/id-memory';
import { OutdatedPreview } from './store/outdated-preview';

const RECORD_TABLES = BACKUP_TABLES.filter((table) => table === 'patient' || 'patientId' in TABLES[table].stored);

/** Why two records can't be one person's. */
export function joinRefusal(one: Identity, other: Identity): 'births' | 'mrns' | null {
  if (birthsDiffer(one, other)) return 'births';
  return mrnsDiffer(one, other) ? 'mrns' : null;
}

async function readRecord(reader: Reader, id: string, tables = RECORD_TABLES): Promise<BackupLine[]> {
  const lines: BackupLine[] = [];
  for await (const page of pagesOf(reader, patientsOnly([id], tables))) lines.push(...page);
  return lines;
}

/** One record, read as a file that is about to be merged into the other. */
export interface Joining extends Omit<SettledImport, 'choices'> {
  keptId: string;
  goingId: string;
  lines: BackupLine[];
}

/** The first record stays, unless only the second is active. */
export async function previewJoin(notebook: Notebook, one: PatientSummary, other: PatientSummary): Promise<Joining> {
  if (joinRefusal(one, other)) throw new Error('These are two people');
  const [keptId, goingId] = one.dischargedAt && !other.dischargedAt ? [other.id, one.id] : [one.id, other.id];
  const lines = await notebook.read((reader) => readRecord(reader, goingId, ['area', ...RECORD_TABLES]));
  const backup: OpenBackup = {
    header: { kind: 'full' },
    async *chunks() {
      yield { lines, fraction: 1 };
    },
  };
  return {
    keptId,
    goingId,
    lines,
    backup,
    preview: await previewImport(notebook, backup, () => undefined, new Map([[goingId, keptId]])),
  };
}

/** A record has room for one half-typed entry, so a second becomes an earlier version. */
async function keepUnsavedResults(writer: Writer, id: string, records: readonly PlainPatient[]): Promise<void> {
  const [first, second] = records.filter(({ resultsDraft }) => resultsDraft);
  if (first) await revisePatient(writer, id, () => ({ resultsDraft: first.resultsDraft }));
  if (!second) return;
  const { filled, text } = readEntry(second.resultsDraft);
  const typed = [...filled.filter(({ value }) => value).map(resultText), text].join('\n').trim();
  const lost = { field: 'investigations', text: typed, editedAt: second.editTimes.resultsDraft };
  await keepLostTexts(writer, lostText({ patientId: id, ownerId: id }, lost));
}

export function joinRecords(notebook: Notebook, joining: Joining, choices: ImportChoices): Promise<Undo> {
  const { keptId, goingId, lines } = joining;
  return notebook.write(async (writer) => {
    if (!same(lines, await readRecord(writer, goingId, ['area', ...RECORD_TABLES]))) throw new OutdatedPreview();
    const before = byTable([...(await readRecord(writer, keptId)), ...lines]);
    const aliases = await writer.db
      .update(idAlias)
      .set({ localId: keptId })
      .where(eq(idAlias.localId, goingId))
      .returning();
    // It goes first, so that its rows keep their ids and colleagues' copies of them still match.
    await removePatients(writer, eq(patient.id, goingId));
    await writeRecords(writer, { ...joining, choices }, () => undefined);
    await keepUnsavedResults(writer, keptId, before.patient);
    const joined = await readRecord(writer, keptId);

    return () =>
      notebook.write(async (undoing) => {
        if (!same(joined, await readRecord(undoing, keptId))) throw new InputError({ undo: 'changedSince' });
        await removePatients(undoing, eq(patient.id, keptId));
        await storePatients(undoing, before.patient);
        for (const table of RECORD_TABLES.slice(1))
          await insertRows(undoing, TABLES[table].stored, before[table], 'overwrite');
        await forgetDeleted(undoing, [keptId, goingId]);
        await forgetAliases(
          undoing,
          lines.flatMap(({ table, row }) => (table !== 'area' && 'id' in row ? row.id : [])),
        );
        await rememberAliases(
          undoing,
          aliases.map((alias) => ({ ...alias, localId: goingId })),
        );
      });
  });
}
