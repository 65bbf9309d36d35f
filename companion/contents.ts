import type { BackupHeader } from '@/backup-file/header';
import type { ReportProgress } from '@/backup-file/progress';
import type { OpenBackup } from '@/backup-file/read-backup';
import { byTable, type BackupLine, type BackupRow, type FileTables } from '@/backup-file/rows';
import type { Patient } from '@/db/schema';
import { newestFirst } from '@/notes/note-order';
import { lookalikesAmong, type Lookalike } from '@/patients/lookalikes';
import { derivedKeys } from '@/patients/patient-row';
import { isBlank } from '@/text/typed-text';

/** A patient with all that belongs to them. */
export interface Chart extends Patient {
  areaName: string;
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
  templates: BackupRow<'template'>[];
}

/** Gives nothing unless the whole file is sound. */
export async function readContents({ header, chunks }: OpenBackup, report: ReportProgress): Promise<Contents> {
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
    templates: rows.template,
  };
}

function chartsOf(rows: FileTables): Chart[] {
  const areaNames = new Map(rows.area.map(({ id, name }) => [id, name]));
  const charts = rows.patient.map((patient): Chart => ({
    ...patient,
    ...derivedKeys(patient),
    areaName: areaNames.get(patient.areaId)!,
    notes: [],
    followUps: [],
    lookalikes: [],
  }));
  const byId = new Map(charts.map((chart) => [chart.id, chart]));
  for (const followUp of rows.followUp) byId.get(followUp.patientId)!.followUps.push(followUp);
  for (const note of rows.note) if (!isBlank(note.body)) byId.get(note.patientId)!.notes.push(note);
  const lookalikesOf = lookalikesAmong(charts.filter(({ status }) => status === 'active'));
  return charts.map((chart) => ({ ...chart, notes: newestFirst(chart.notes), lookalikes: lookalikesOf(chart.id) }));
}
