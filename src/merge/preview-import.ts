import { count } from 'drizzle-orm/sql';
import { readAreas } from '@/areas/area-queries';
import type { ReportProgress } from '@/backup-file/progress';
import type { OpenBackup } from '@/backup-file/read-backup';
import { batches, isAmong } from '@/db/batches';
import { readDeleted } from '@/db/deletion';
import type { Notebook, Reader } from '@/db/notebook';
import { patient, type Area } from '@/db/schema';
import type { LostText } from '@/earlier-versions/lost-text';
import { notYetKept } from '@/earlier-versions/version-queries';
import { readMatches } from '@/patients/matching';
import { isMrnTaken } from '@/patients/patient-row';
import type { Landings } from './rules/landing';
import { same } from './rules/later-edit';
import { ENTRY_TABLES } from './rules/merge-entries';
import { mergePatient } from './rules/merge-patient';
import { briefOf, type Arrival, type Brief, type Pairing, type Preview } from './rules/preview';
import { suggestAreas } from './rules/suggest-areas';
import { fileTables } from './store/file-tables';
import { recallIds } from './store/id-memory';
import { planEntries, TABLES } from './store/plan-entries';
import { readMatched } from './store/write-patients';

/** Reads the whole file, so that damage anywhere in it shows now, and writes nothing. */
export async function previewImport(notebook: Notebook, backup: OpenBackup, report: ReportProgress): Promise<Preview> {
  // Matched patients take a second reading, and a notebook with no patients can't have any.
  const firstShare = (await notebook.read(({ db }) => db.$count(patient))) > 0 ? 0.3 : 1;
  const [areas, patients, templates]: [Area[], Brief[], Preview['templates']] = [[], [], []];
  const entries = { note: 0, followUp: 0 };
  for await (const tables of fileTables(backup, (fraction) => report(fraction * firstShare))) {
    areas.push(...tables.area);
    patients.push(...tables.patient.map(briefOf));
    templates.push(...tables.template);
    entries.note += tables.note.length;
    entries.followUp += tables.followUp.length;
  }

  return notebook.read(async (reader) => {
    const { kind } = backup.header;
    const arrivals = await readArrivals(reader, patients);
    if (arrivals.some(({ match }) => match)) {
      await rehearse(reader, backup, arrivals, (fraction) => report(firstShare + fraction * (1 - firstShare)));
    }
    const known = { stored: await readAreas(reader), ...(await recallIds(reader, areas.map(idOf))) };
    const deletedTemplates = (await readDeleted(reader, templates.map(idOf))).size;
    return { kind, areas: suggestAreas(kind, areas, arrivals, known), arrivals, entries, templates, deletedTemplates };
  });
}

const idOf = ({ id }: { id: string }): string => id;

async function readArrivals(reader: Reader, patients: readonly Brief[]): Promise<Arrival[]> {
  const { db } = reader;
  const matches = await readMatches(reader, patients);
  const { wasDeleted } = await recallIds(reader, patients.map(idOf));
  const pairings = new Map<string, Pairing>();

  for (const batch of batches(matches.filter((match) => match !== null))) {
    const rows = await db
      .select()
      .from(patient)
      .where(isAmong(patient.id, batch.map(idOf)));
    const stored = new Map(rows.map((row) => [row.id, briefOf(row)]));
    for (const match of batch) {
      // A new match is itself a change, since it will be remembered.
      const unknownYet = { changes: match.by !== 'id', movedLater: false, deletedEntries: 0, mrnTaken: false };
      pairings.set(match.id, {
        ...match,
        ...unknownYet,
        mine: stored.get(match.id)!,
        onlyHere: { note: 0, followUp: 0 },
      });
    }
    for (const name of ['note', 'followUp'] as const) {
      const { patientId } = TABLES[name];
      const totals = await db
        .select({ patientId, total: count() })
        .from(TABLES[name])
        .where(isAmong(patientId, batch.map(idOf)))
        .groupBy(patientId);
      for (const row of totals) pairings.get(row.patientId)!.onlyHere[name] = row.total;
    }
  }

  return patients.map((theirs, index) => {
    const match = pairings.get(matches[index]?.id ?? '') ?? null;
    return { theirs, match, deleted: match?.by !== 'id' && wasDeleted(theirs.id) };
  });
}

/** Works out a merge of every matched patient without writing it, and notes on each pairing what it would do. */
async function rehearse(reader: Reader, backup: OpenBackup, all: Arrival[], report: ReportProgress): Promise<void> {
  const arrivals = new Map(all.map((arrival) => [arrival.theirs.id, arrival]));
  const pairings = new Map(all.flatMap(({ match }) => (match ? [[match.id, match]] : [])));
  const landings: Landings = new Map();

  for await (const tables of fileTables(backup, report)) {
    const stored = await readMatched(reader, tables.patient, arrivals);
    const allLost: LostText[] = [];
    for (const row of tables.patient) {
      const { theirs, match } = arrivals.get(row.id)!;
      if (!match) continue;
      const mine = stored.get(match.id)!;
      const { id, areaId, roundPosition, status } = mine;
      const { merged, lost } = mergePatient(mine, row, {}, { kind: backup.header.kind, areaId, roundPosition });
      landings.set(row.id, { id, areaId, status, theirs, match, fate: 'merge' });
      allLost.push(...lost);
      match.changes ||= !same(merged, mine);
      match.movedLater = merged.editTimes.areaId !== mine.editTimes.areaId;
      if (status === 'discharged' && row.status === 'active') match.mrnTaken = await isMrnTaken(reader, merged.mrn);
    }

    for (const name of ENTRY_TABLES) {
      for (const { landing, step, lost } of await planEntries(reader, name, tables[name], landings)) {
        const match = pairings.get(landing.id)!;
        allLost.push(...lost);
        match.changes ||= step !== 'leave' && step !== 'stayDeleted';
        if (name === 'handover') continue;
        if (step === 'stayDeleted') match.deletedEntries += 1;
        if (step === 'leave' || step === 'update') match.onlyHere[name] -= 1;
      }
    }
    for (const { patientId } of await notYetKept(reader, allLost)) pairings.get(patientId)!.changes = true;
  }
}
