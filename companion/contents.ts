import type { BackupHeader } from '@/backup-file/header';
import type { ReportProgress } from '@/backup-file/progress';
import type { OpenBackup } from '@/backup-file/read-backup';
import { byTable, type BackupLine, type FileTables } from '@/backup-file/rows';
import type { Patient } from '@/db/schema';
import { sortByDue } from '@/follow-ups/due';
import { newestFirst } from '@/notes/note-order';
import { lookalikesAmong, type Lookalike } from '@/patients/lookalikes';
import { derivedKeys } from '@/patients/patient-row';
import { PATIENT_TABLES, type BackupRow, type PatientTable } from '@/tables';
import type { OwnRow } from '@/tables/declaration';
import { isBlank } from '@/text/typed-text';

/** A patient with all that belongs to them. */
export interface Chart extends Patient {
  areaName: string;
  rows: Pick<FileTables, PatientTable>;
  /** Newest first. */
  notes: BackupRow<'note'>[];
  followUps: BackupRow<'followUp'>[];
  lookalikes: Lookalike[];
}

/** An opened file. It exists only in the page's memory. */
export interface Contents {
  header: BackupHeader;
  areas: BackupRow<'area'>[];
  patients: Chart[];
  followUps: BackupRow<'followUp'>[];
  handovers: BackupRow<'handover'>[];
  notes: BackupRow<'note'>[];
  templates: BackupRow<'template'>[];
}

export const madeAt = ({ header }: Contents): Date => new Date(header.createdAt);

export function openFirst({ followUps }: Chart): Chart['followUps'] {
  return ['open', 'done'].flatMap((state) => sortByDue(followUps).filter(({ status }) => status === state));
}

/** Gives nothing unless the whole file is sound. */
export async function readContents(
  { header, chunks }: OpenBackup<BackupHeader>,
  report: ReportProgress,
): Promise<Contents> {
  const read: BackupLine[][] = [];
  for await (const { lines, fraction } of chunks()) {
    read.push(lines);
    await report(fraction);
  }
  const rows = byTable(read.flat());
  return {
    header,
    areas: rows.area.sort((a, b) => a.position - b.position),
    patients: chartsOf(rows),
    followUps: rows.followUp,
    handovers: rows.handover,
    notes: rows.note,
    templates: rows.template,
  };
}

function chartsOf(rows: FileTables): Chart[] {
  const areaNames = new Map(rows.area.map(({ id, name }) => [id, name]));
  const noRows = (): Record<string, OwnRow[]> => Object.fromEntries(PATIENT_TABLES.map((table) => [table, []]));
  const owned = new Map(rows.patient.map(({ id }) => [id, noRows()]));
  for (const table of PATIENT_TABLES) for (const row of rows[table]) owned.get(row.patientId)![table]!.push(row);

  const patients = rows.patient.map((patient) => ({ ...patient, ...derivedKeys(patient) }));
  const lookalikesOf = lookalikesAmong(patients.filter(({ status }) => status === 'active'));
  return patients.map((patient) => {
    const own = owned.get(patient.id) as unknown as Chart['rows'];
    return {
      ...patient,
      areaName: areaNames.get(patient.areaId)!,
      rows: own,
      notes: newestFirst(own.note.filter(({ body }) => !isBlank(body))),
      followUps: own.followUp,
      lookalikes: lookalikesOf(patient.id),
    };
  });
}
