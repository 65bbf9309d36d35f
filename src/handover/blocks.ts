import { SEVERITIES, type Area, type Handover } from '@/db/schema';
import {
  followUpsText,
  openFollowUps,
  sectionText,
  type PlainFollowUp,
  type PlainPatient,
} from '@/documents/record-text';
import type { Words } from '@/i18n/words';
import { FLAG_REASONS, FLAGS } from '@/patients/fields';
import { bedSortKeyOf, sortPatients } from '@/patients/order';

export const WRITTEN_FIELDS = ['summary', 'actionList', 'situationAwareness', 'synthesis'] as const;
export const HANDOVER_FIELDS = ['illnessSeverity', ...WRITTEN_FIELDS] as const;

export type WrittenField = (typeof WRITTEN_FIELDS)[number];
export type HandoverField = (typeof HANDOVER_FIELDS)[number];
export type Severity = Handover['illnessSeverity'];

type Edits = Pick<Handover, HandoverField | 'patientId' | 'editedFrom'>;

/** One field of one patient's block. */
export interface Entry<Field extends HandoverField = HandoverField> {
  patientId: string;
  field: Field;
  /** The edit if there is one, or else `generated`. */
  value: Handover[Field];
  generated: Handover[Field];
  /** The facts behind `generated`, in a form that no change of language or time zone alters. */
  source: string;
  /** An edit is outdated once its source has changed. */
  state: 'generated' | 'edited' | 'outdated';
}

export interface Block {
  patient: PlainPatient;
  entries: { [Field in HandoverField]: Entry<Field> };
}

export interface HandoverRows {
  patients: readonly PlainPatient[];
  followUps: readonly PlainFollowUp[];
  handovers: readonly Edits[];
}

export interface AreaHandover {
  areaName: string;
  blocks: Block[];
}

const lines = (...texts: (string | null | undefined | false)[]): string => texts.filter(Boolean).join('\n');

function severityOf({ unstable, followFlag }: PlainPatient): Severity {
  if (unstable) return 'unstable';
  return followFlag ? 'watcher' : 'stable';
}

function blockOf(patient: PlainPatient, followUps: PlainFollowUp[], edits: Edits | undefined, words: Words): Block {
  function entry<Field extends HandoverField>(field: Field, generated: Handover[Field], source: string): Entry<Field> {
    const editedFrom = edits?.editedFrom[field];
    const value = edits && editedFrom !== undefined ? (edits[field] as Handover[Field]) : generated;
    const editState = editedFrom === source ? 'edited' : 'outdated';
    return {
      patientId: patient.id,
      field,
      value,
      generated,
      source,
      state: value === generated ? 'generated' : editState,
    };
  }

  const { diagnosis, problems, editTimes } = patient;
  const severity = severityOf(patient);
  const jobs = openFollowUps(followUps).map(({ text, dueAt }) => lines(text, dueAt));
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
        lines(diagnosis, problems.trim()),
      ),
      actionList: entry('actionList', followUpsText(followUps, words), lines(...jobs)),
      situationAwareness: entry('situationAwareness', reasons, reasons),
      synthesis: entry('synthesis', '', ''),
    },
  };
}

/** A block for each patient, in the order given. */
export function handoverBlocks({ patients, followUps, handovers }: HandoverRows, words: Words): Block[] {
  const edits = new Map(handovers.map((row) => [row.patientId, row]));
  const jobs = new Map(patients.map(({ id }) => [id, [] as PlainFollowUp[]]));
  for (const followUp of followUps) jobs.get(followUp.patientId)?.push(followUp);
  return patients.map((patient) => blockOf(patient, jobs.get(patient.id)!, edits.get(patient.id), words));
}

/** Each area's active patients, in the order of its list. `rows` may hold other areas' too. */
export function areaHandovers(
  areas: readonly Pick<Area, 'id' | 'name' | 'sort'>[],
  rows: HandoverRows,
  words: Words,
): AreaHandover[] {
  return areas.map((area) => {
    const listed = rows.patients
      .filter(({ areaId, status }) => areaId === area.id && status === 'active')
      .map((patient) => ({ ...patient, bedSortKey: bedSortKeyOf(patient.bed) }));
    return {
      areaName: area.name,
      blocks: handoverBlocks({ ...rows, patients: sortPatients(listed, area.sort) }, words),
    };
  });
}

export function entriesOf({ entries }: Block): Entry[] {
  return HANDOVER_FIELDS.map((field) => entries[field]);
}

// The app settles outdated edits before it shares. A read-only viewer can't, so its output shows the record too.

export function outgoingSeverity({ entries: { illnessSeverity } }: Block): Severity {
  const { value, generated, state } = illnessSeverity;
  return state === 'outdated' && SEVERITIES.indexOf(generated) > SEVERITIES.indexOf(value) ? generated : value;
}

export function outgoingText({ value, generated, state }: Entry, words: Words): string {
  const { since, nothing } = words.handover.outdated;
  return state === 'outdated' ? lines(value.trim(), since, generated || nothing) : value.trim();
}
