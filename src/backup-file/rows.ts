import * as z from 'zod/mini';
import { OLDEST } from '@/db/edit-time';
import { AREA_SORTS, NOTE_KINDS, SEVERITIES, SEXES, TEMPLATE_KINDS } from '@/db/schema';
import { LIMITS } from '@/text/limits';
import { BackupError } from './backup-error';

const orNull = <Rule extends z.ZodMiniType>(rule: Rule) => z.prefault(z.nullable(rule), null);
const upTo = (limit: number) => z.string().check(z.maxLength(limit));
const filled = (limit: number) => upTo(limit).check(z.minLength(1));

// Ids appear in routes, so they hold nothing that has a meaning there.
const id = z.string().check(z.regex(/^\w[\w:.-]{0,199}$/));
const text = z.string();
const date = z.iso.date();
// Times are compared as text, which works only if they all have one form.
const time = z.pipe(
  z.iso.datetime({ offset: true }),
  z.transform((given) => (given.length === OLDEST.length ? given : new Date(given).toISOString())),
);
const timeOrOldest = z._default(time, OLDEST);
const byField = <Value>(rule: z.ZodMiniType<Value>): z.ZodMiniType<Partial<Record<string, Value>>> =>
  z.record(text, rule);
const editTimes = z._default(byField(time), () => ({}));

const patient = z.object({
  id,
  areaId: id,
  name: filled(LIMITS.patientName),
  mrn: orNull(upTo(LIMITS.mrn)),
  bed: orNull(upTo(LIMITS.bed)),
  dob: orNull(date),
  ageYears: orNull(z.int().check(z.nonnegative())),
  sex: z.enum(SEXES),
  admittedOn: orNull(date),
  diagnosis: orNull(upTo(LIMITS.diagnosis)),
  roundPosition: z.int(),
  status: z.enum(['active', 'discharged']),
  dischargedAt: orNull(time),
  seenOn: orNull(date),
  unstable: z.boolean(),
  unstableReason: orNull(upTo(LIMITS.flagReason)),
  followFlag: z.boolean(),
  followReason: orNull(upTo(LIMITS.flagReason)),
  updatedAt: timeOrOldest,
  editTimes,
  carriedOver: z._default(z.array(text), () => []),
  allergies: z._default(text, ''),
  resusStatus: z._default(text, ''),
  pmh: text,
  psh: text,
  problems: text,
  medications: text,
  investigations: text,
  procedures: text,
  consultations: text,
  hospitalCourse: text,
});

/** Each table's row, in the file's order. A field that isn't named here is neither written nor read. */
const ROWS = {
  area: z.object({
    id,
    name: filled(LIMITS.areaName),
    position: z.int(),
    sort: z._default(z.enum(AREA_SORTS), 'round'),
    createdAt: time,
    updatedAt: timeOrOldest,
  }),
  patient,
  note: z.object({
    id,
    patientId: id,
    kind: z.enum(NOTE_KINDS),
    title: orNull(upTo(LIMITS.noteTitle)),
    copiedFromId: orNull(id),
    noteDate: date,
    orderedAt: z._default(time, ''),
    createdAt: time,
    updatedAt: timeOrOldest,
    body: text,
  }),
  followUp: z.object({
    id,
    patientId: id,
    text: filled(LIMITS.followUp),
    dueAt: orNull(time),
    status: z.enum(['open', 'done']),
    doneAt: orNull(time),
    createdAt: timeOrOldest,
    updatedAt: timeOrOldest,
  }),
  handover: z.object({
    id,
    areaId: id,
    patientId: id,
    illnessSeverity: z.enum(SEVERITIES),
    summary: text,
    actionList: text,
    situationAwareness: text,
    synthesis: text,
    // Where a file doesn't say which fields were edited, all count as edited, so that none is regenerated unasked.
    editedFrom: z._default(byField(text), () => ({
      illnessSeverity: '',
      summary: '',
      actionList: '',
      situationAwareness: '',
      synthesis: '',
    })),
    stamps: z._default(byField(z.object({ at: time, flags: text, sharedAt: z.optional(time) })), () => ({})),
    editTimes,
    editedAt: timeOrOldest,
  }),
  template: z.object({
    id,
    name: text,
    kind: z.enum(TEMPLATE_KINDS),
    body: text,
    edited: z._default(z.boolean(), true),
    headed: z._default(z.boolean(), true),
    createdAt: timeOrOldest,
    updatedAt: timeOrOldest,
  }),
  earlierVersion: z.object({ id, patientId: id, ownerId: id, field: text, editedAt: orNull(time), keptAt: time, text }),
  deletedId: z.object({ id, deletedAt: time }),
  idAlias: z.object({ foreignId: id, localId: id }),
  settings: z.object({
    seenResetTime: z._default(z.iso.time({ precision: -1 }), '00:00'),
    lastTemplateId: orNull(id),
  }),
};

export type BackupTable = keyof typeof ROWS;
export type BackupRow<Table extends BackupTable> = z.output<(typeof ROWS)[Table]>;
export type BackupLine = { [Table in BackupTable]: { table: Table; row: BackupRow<Table> } }[BackupTable];
export type FileTables = { [Table in BackupTable]: BackupRow<Table>[] };

export const BACKUP_TABLES = Object.keys(ROWS) as BackupTable[];

export function fieldsOf(table: BackupTable): string[] {
  return Object.keys(ROWS[table].shape);
}

export function byTable(lines: readonly BackupLine[]): FileTables {
  const tables = Object.fromEntries<unknown[]>(BACKUP_TABLES.map((table) => [table, []]));
  for (const { table, row } of lines) tables[table]!.push(row);
  return tables as FileTables;
}

/** Checks one parsed line, drops unknown fields and fills in absent ones. */
export function acceptLine(parsed: unknown): BackupLine {
  const { table, row } = Object(parsed) as { table: BackupTable; row: Record<string, unknown> };
  if (!BACKUP_TABLES.includes(table)) throw new BackupError('invalidRows');
  // Null and absent mean the same.
  for (const field in row) if (row[field] === null) row[field] = undefined;
  const result = ROWS[table].safeParse(row);
  if (!result.success) throw new BackupError('invalidRows');

  const line = { table, row: result.data } as BackupLine;
  if (line.table === 'patient') {
    line.row.dischargedAt = line.row.status === 'active' ? null : (line.row.dischargedAt ?? line.row.updatedAt);
  }
  if (line.table === 'note') line.row.orderedAt ||= line.row.createdAt;
  return line;
}
