import { HANDOVER_FIELDS, SEVERITIES, type Area, type Handover, type WRITTEN_FIELDS } from '@/db/schema';
import type { PrintContext } from '@/documents/document-frame';
import {
  followUpsText,
  fullTime,
  identityFacts,
  openFollowUps,
  sectionText,
  type PlainFollowUp,
} from '@/documents/record-text';
import type { Words } from '@/i18n/words';
import { flagLines } from '@/patients/describe';
import type { Lookalike } from '@/patients/lookalikes';
import { bedSortKeyOf, sortPatients } from '@/patients/order';
import { FLAG_REASONS, FLAGS } from '@/tables/patient-fields';
import type { PlainPatient } from '@/tables/patient-table';
import { isBlank } from '@/text/typed-text';
import { calendarDate } from '@/time/calendar';
import { currentMarks, type QuotedNote } from './quoted-notes';
import { stalenessOf, type Grounds, type Staleness } from './staleness';

export type WrittenField = (typeof WRITTEN_FIELDS)[number];
export type HandoverField = (typeof HANDOVER_FIELDS)[number];
export type Severity = Handover['illnessSeverity'];

type Edits = Pick<Handover, HandoverField | 'patientId' | 'editedFrom' | 'stamps' | 'editTimes' | 'editedAt'>;

/** One field of one patient's block. */
export interface BlockField<Field extends HandoverField = HandoverField> {
  patientId: string;
  field: Field;
  /** The edit if there is one, or else `generated`. */
  value: Handover[Field];
  generated: Handover[Field];
  /** What `generated` rests on, in a form that no change of language or time zone alters. */
  grounds: Grounds;
  /** An outdated edit is asked about before it goes out. An outdated read-back is set aside instead. */
  state: 'generated' | 'edited' | 'outdated' | 'setAside';
  edit: { at: string; staleness: Staleness | null } | null;
}

export type MarkedPatient = PlainPatient & { lookalikes: readonly Lookalike[] };

export interface Block {
  patient: MarkedPatient;
  entries: { [Field in HandoverField]: BlockField<Field> };
}

export interface HandoverRows {
  patients: readonly MarkedPatient[];
  followUps: readonly PlainFollowUp[];
  handovers: readonly Edits[];
  /** At least those that a summary quotes. */
  notes: readonly QuotedNote[];
}

export interface AreaHandover {
  areaName: string;
  blocks: Block[];
  /** Tells the reader that a filter has left others out. */
  partial?: string[];
}

const lines = (...texts: (string | null | undefined | false)[]): string => texts.filter(Boolean).join('\n');

function severityOf({ unstable, followFlag }: PlainPatient): Severity {
  if (unstable) return 'unstable';
  return followFlag ? 'watcher' : 'stable';
}

type Moment = Pick<PrintContext, 'words' | 'now'>;

function blockOf(
  patient: MarkedPatient,
  followUps: PlainFollowUp[],
  edits: Edits | undefined,
  notes: HandoverRows['notes'],
  { words, now }: Moment,
): Block {
  function entry<Field extends HandoverField>(
    field: Field,
    generated: Handover[Field],
    source: string,
  ): BlockField<Field> {
    const grounds = { source, flags: flagging };
    const plain = { patientId: patient.id, field, value: generated, generated, grounds };
    const editedFrom = edits?.editedFrom[field];
    if (!edits || editedFrom === undefined || (field === 'synthesis' && isBlank(edits.synthesis)))
      return { ...plain, state: 'generated', edit: null };

    const [value, stamp] = [edits[field] as Handover[Field], edits.stamps[field]];
    const staleness = value === generated ? null : stalenessOf(stamp, editedFrom, grounds, now);
    const edit = { at: stamp?.at ?? edits.editTimes[field] ?? edits.editedAt, staleness };
    if (staleness && field === 'synthesis') return { ...plain, state: 'setAside', edit };
    return { ...plain, value, state: staleness ? 'outdated' : 'edited', edit };
  }

  const { diagnosis, problems, editTimes } = patient;
  const severity = severityOf(patient);
  const jobs = openFollowUps(followUps).map(({ text, dueAt, waiting }) => lines(text, dueAt, waiting && 'waiting'));
  const today = calendarDate(now);
  const reasons = lines(...FLAGS.map((flag) => patient[flag] && patient[FLAG_REASONS[flag]]));
  // A flag that is raised again, or for another reason, is news even though the severity reads the same.
  const flagging = lines(severity, reasons, ...FLAGS.map((flag) => editTimes[flag]));
  return {
    patient,
    entries: {
      illnessSeverity: entry('illnessSeverity', severity, flagging),
      summary: entry(
        'summary',
        lines(diagnosis, sectionText(patient, 'problems', words)),
        lines(diagnosis, problems.trim()) + currentMarks(edits?.editedFrom.summary, notes),
      ),
      actionList: entry('actionList', followUpsText(followUps, today, words), lines(...jobs)),
      situationAwareness: entry(
        'situationAwareness',
        lines(...flagLines(patient, today, words).map(({ reason }) => reason)),
        reasons,
      ),
      synthesis: entry('synthesis', '', ''),
    },
  };
}

/** A block for each patient, in the order given. */
export function handoverBlocks({ patients, followUps, handovers, notes }: HandoverRows, moment: Moment): Block[] {
  const edits = new Map(handovers.map((row) => [row.patientId, row]));
  const jobs = new Map(patients.map(({ id }) => [id, [] as PlainFollowUp[]]));
  for (const followUp of followUps) jobs.get(followUp.patientId)?.push(followUp);
  return patients.map((patient) => blockOf(patient, jobs.get(patient.id)!, edits.get(patient.id), notes, moment));
}

/** Each area's active patients, in the order of its list. `rows` may hold other areas' too. */
export function areaHandovers(
  areas: readonly Pick<Area, 'id' | 'name' | 'sort'>[],
  rows: HandoverRows,
  moment: Moment,
): AreaHandover[] {
  return areas.map((area) => {
    const listed = rows.patients
      .filter(({ areaId, status }) => areaId === area.id && status === 'active')
      .map((patient) => ({ ...patient, bedSortKey: bedSortKeyOf(patient.bed) }));
    return {
      areaName: area.name,
      blocks: handoverBlocks({ ...rows, patients: sortPatients(listed, area.sort) }, moment),
    };
  });
}

export function blockFieldsOf({ entries }: Block): BlockField[] {
  return HANDOVER_FIELDS.map((field) => entries[field]);
}

// The app settles outdated edits before it shares. A read-only viewer can't, so its output shows the record too.

export function outgoingSeverity({ entries: { illnessSeverity } }: Block): Severity {
  const { value, generated, state } = illnessSeverity;
  return state === 'outdated' && SEVERITIES.indexOf(generated) > SEVERITIES.indexOf(value) ? generated : value;
}

/** What follows an outdated edit: a warning, and what the record says. */
export function caveatOf(
  { generated, state, edit }: BlockField,
  words: Words,
): { warning: string; record: string } | null {
  if (state !== 'outdated') return null;
  const { written, recordSays, recordSilent } = words.handover.outdated;
  return {
    warning: `${written(fullTime(edit!.at, words))} ${generated ? recordSays : recordSilent}`,
    record: generated,
  };
}

/** Follows a patient's name: what tells them apart, and whom they could be mistaken for. */
export function blockFacts({ patient }: Block, { words, now }: Moment): string[] {
  const markers = patient.lookalikes.map((kind) => words.patients.lookalikes[kind].toUpperCase());
  return [...identityFacts(patient, calendarDate(now), words), ...markers];
}
