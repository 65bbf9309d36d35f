import { and, count, eq } from 'drizzle-orm/sql';
import type { ReportProgress } from '@/backup-file/progress';
import type { OpenBackup } from '@/backup-file/read-backup';
import { batches, isAmong } from '@/db/batches';
import type { Reader } from '@/db/notebook';
import { followUp, patient } from '@/db/schema';
import type { Match } from '@/patients/matching';
import { isMrnTaken } from '@/patients/patient-row';
import { PATIENT_TABLES, patientTableOf, TABLES, type PatientTable } from '@/tables';
import type { OwnRow, Side } from '@/tables/declaration';
import type { FollowUpRow } from '@/tables/follow-up-table';
import type { PlainPatient } from '@/tables/patient-table';
import { editorOf } from '@/tables/versions';
import type { Referee } from './rules/merge-fields';
import { mergePatient } from './rules/merge-patient';
import { isDischargeVoid, type Placement, type Placements } from './rules/placement';
import {
  offerKey,
  outlineOf,
  type Comparison,
  type IncomingPatient,
  type Preview,
  type RowCounts,
  type RowOffer,
} from './rules/preview';
import { statusOffer } from './rules/stays';
import { fileTables } from './store/file-tables';
import { recallIds } from './store/id-memory';
import { planRows, readOwnRows, type RowPlan } from './store/plan-rows';
import { readMatched, suggestedAreaId } from './store/write-patients';

const GIST_LENGTH = 160;

function tally(counts: RowCounts, table: PatientTable, more = 1): void {
  counts[table] = (counts[table] ?? 0) + more;
}

function offer({ offers }: Comparison, kind: RowOffer['kind'], table: PatientTable, row: OwnRow): void {
  const key = offerKey(kind, row.id);
  if (!offers.some((each) => each.key === key))
    offers.push({
      key,
      kind,
      table,
      id: row.id,
      at: row.updatedAt,
      gist: patientTableOf(table).gist(row).slice(0, GIST_LENGTH),
    });
}

/** Each match with what is known before the file's records are read. */
export async function startComparisons({ db }: Reader, matches: readonly Match[]): Promise<Map<string, Comparison>> {
  const comparisons = new Map<string, Comparison>();
  for (const batch of batches(matches)) {
    const ids = batch.map(({ id }) => id);
    const stored = new Map(
      (await db.select().from(patient).where(isAmong(patient.id, ids))).map((row) => [row.id, outlineOf(row)]),
    );
    for (const match of batch) {
      comparisons.set(match.id, {
        ...{ ...match, mine: stored.get(match.id)!, clashes: [], status: null, mrnTaken: false, offers: [] },
        changes: { fields: [], added: {}, changed: {}, done: 0 },
        atStake: { fields: [], overwritten: {}, onlyHere: {} },
      });
    }
    for (const table of PATIENT_TABLES) {
      const { stored: rows } = patientTableOf(table);
      const totals = await db
        .select({ id: rows.patientId, total: count() })
        .from(rows)
        .where(isAmong(rows.patientId, ids))
        .groupBy(rows.patientId);
      for (const { id, total } of totals) tally(comparisons.get(id as string)!.atStake.onlyHere, table, total);
    }
  }
  return comparisons;
}

async function comparePatient(
  reader: Reader,
  preview: Preview,
  incoming: IncomingPatient,
  { mine, theirs }: Record<Side, PlainPatient>,
): Promise<Placement> {
  const match = incoming.match!;
  const referee: Referee = {
    editor: await editorOf(reader),
    replace: false,
    answer(clash) {
      match.clashes.push({ ...clash, gist: clash.gist?.slice(0, GIST_LENGTH) });
      return 'mine';
    },
  };
  const areaId = suggestedAreaId(preview, theirs);
  const terms = { kind: preview.kind, takeStatus: true, suggestedAreaId: areaId, place: { areaId, roundPosition: 0 } };
  const { merged, changed, atStake, stay } = mergePatient(mine, theirs, terms, referee);
  match.changes.fields = Object.keys(changed);
  match.atStake.fields = atStake;
  match.status = statusOffer({ mine, theirs });
  const placement: Placement = {
    id: mine.id,
    areaId: mine.areaId,
    status: merged.status,
    stay,
    incoming,
    fate: 'merge',
    choice: {},
    referee,
  };

  if (match.status?.kind === 'readmit') {
    match.mrnTaken = await isMrnTaken(reader, merged.mrn);
    const closed = and(eq(followUp.patientId, mine.id), eq(followUp.closure, 'seen'));
    if (!isDischargeVoid(placement))
      for (const row of await readOwnRows(reader, 'followUp', closed)) offer(match, 'reopen', 'followUp', row);
  }
  return placement;
}

function compareRow(table: PatientTable, { placement, step, mine, theirs, changed, atStake }: RowPlan): void {
  const match = placement.incoming.match!;
  const { onReadmission, fields } = patientTableOf(table);
  if (step === 'stayDeleted') return onReadmission === 'keep' ? offer(match, 'undelete', table, theirs) : undefined;
  if (!mine)
    return Object.values(fields).some(({ says }) => says(theirs) !== null)
      ? tally(match.changes.added, table)
      : undefined;

  tally(match.atStake.onlyHere, table, -1);
  if (atStake.length > 0) tally(match.atStake.overwritten, table);
  if (changed.state === 'done') match.changes.done += 1;
  else if (Object.keys(changed).length > 0) tally(match.changes.changed, table);
  const openThere = table === 'followUp' && placement.stay !== 'mine' && (theirs as FollowUpRow).status === 'open';
  if (openThere && (mine as FollowUpRow).closure === 'earlierStay') offer(match, 'reopen', table, mine);
}

/** Works out a merge of every matched patient without writing it, and notes on each match what it would do. */
export async function compareRecords(
  reader: Reader,
  backup: OpenBackup,
  preview: Preview,
  report: ReportProgress,
): Promise<void> {
  const everyone = new Map(preview.patients.map((incoming) => [incoming.theirs.id, incoming]));
  const comparisons = new Map(preview.patients.flatMap(({ match }) => (match ? [[match.id, match]] : [])));
  const placements: Placements = new Map();

  for await (const tables of fileTables(backup, report)) {
    const stored = await readMatched(reader, tables.patient, everyone);
    for (const theirs of tables.patient) {
      const incoming = everyone.get(theirs.id);
      if (incoming?.match)
        placements.set(
          theirs.id,
          await comparePatient(reader, preview, incoming, { mine: stored.get(incoming.match.id)!, theirs }),
        );
    }

    const goneThere = tables.deletedId.map(({ id }) => id);
    const goneIds = goneThere.length > 0 ? goneThere.flatMap((await recallIds(reader, goneThere)).knownAs) : null;
    for (const table of PATIENT_TABLES) {
      for (const plan of await planRows(reader, table, tables[table], placements)) compareRow(table, plan);
      if (!goneIds || TABLES[table].onReadmission === 'clear') continue;
      for (const row of await readOwnRows(reader, table, isAmong(TABLES[table].stored.id, goneIds))) {
        if (comparisons.has(row.patientId)) offer(comparisons.get(row.patientId)!, 'delete', table, row);
      }
    }
  }
}
