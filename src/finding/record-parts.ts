import { OLDEST } from '@/db/edit-time';
import type { FollowUp, Note, Patient } from '@/db/schema';
import type { Words } from '@/i18n/words';
import { noteTitle } from '@/notes/note-reading';
import { flaggedAt } from '@/patients/describe';
import type { ShownResult } from '@/results/latest';
import { FLAG_REASONS, FLAGS, TEXT_FIELDS, type Flag, type TextField } from '@/tables/patient-fields';
import { joinFields, type Fields } from '@/text/direction';
import { describeDay } from '@/time/describe-time';

/** Where on a patient's page something is. What has no section is at the top. */
export interface PagePlace {
  section?: TextField | 'followUps' | 'notes';
  itemId?: string;
}

/** One text of a record. */
export interface Passage {
  patientId: string;
  text: string;
  place: PagePlace;
  /** When it was written, if that is known. */
  at: string | undefined;
  /** `at` is the whole text's last edit, and one line of it may be far older. */
  revised?: boolean;
  /** Folded words that its place on the page says for it. */
  topic?: string;
  source(words: Words): Fields;
}

export const HEADING_FIELDS = ['id', 'editTimes', 'diagnosis', 'unstableReason', 'followReason', 'labels'] as const;
export const SECTION_FIELDS = ['id', 'editTimes', 'carriedOver', ...TEXT_FIELDS] as const;
export const FOLLOW_UP_FIELDS = ['id', 'patientId', 'text', 'status', 'closure', 'createdAt', 'doneAt'] as const;

export const NOTE_FIELDS = ['id', 'patientId', 'kind', 'title', 'createdAt', 'body'] as const;

/** The row that each part of a record is read from. */
export interface PartRows {
  heading: Pick<Patient, (typeof HEADING_FIELDS)[number]>;
  sections: Pick<Patient, (typeof SECTION_FIELDS)[number]>;
  followUps: Pick<FollowUp, (typeof FOLLOW_UP_FIELDS)[number]>;
  results: ShownResult;
  notes: Pick<Note, (typeof NOTE_FIELDS)[number]>;
}

export type Part = keyof PartRows;

const TOPICS: Partial<Record<TextField | Flag, string>> = {
  allergies: 'allergy allergies allergic حساسيه',
  resusStatus: 'resuscitation انعاش',
  unstable: 'unstable flagged',
  followFlag: 'flagged',
};

/** In the order in which they are searched, so a diagnosis comes before a mention in a note. */
export const PASSAGES: { [Each in Part]: (row: PartRows[Each]) => Passage[] } = {
  heading({ id: patientId, editTimes, ...row }) {
    const passage = (
      text: string | null,
      at: string | undefined,
      label: (words: Words) => string,
      topic?: string,
    ): Passage[] => (text ? [{ patientId, text, place: {}, at, topic, source: (words) => [label(words)] }] : []);
    return [
      ...passage(row.diagnosis, editTimes.diagnosis, ({ patients }) => patients.details.diagnosis),
      ...FLAGS.flatMap((flag) =>
        passage(
          row[FLAG_REASONS[flag]],
          flaggedAt({ editTimes }, flag),
          ({ patients }) => patients.flagging.label(patients.flags[flag]),
          TOPICS[flag],
        ),
      ),
      ...passage(row.labels, editTimes.labels, ({ patients }) => patients.details.labels),
    ];
  },
  sections: (row) =>
    TEXT_FIELDS.filter((section) => row[section]).map((section) => ({
      patientId: row.id,
      text: row[section],
      place: { section },
      at: row.editTimes[section],
      revised: true,
      topic: TOPICS[section],
      source: ({ patients }) => [
        patients.fields[section],
        row.carriedOver.includes(section) && patients.fromLastAdmission,
      ],
    })),
  followUps: ({ id, patientId, text, status, closure, createdAt, doneAt }) => [
    {
      patientId,
      text,
      place: { section: 'followUps', itemId: id },
      at: doneAt ?? createdAt,
      source: ({ common, followUps }) => [
        followUps.title,
        closure ? followUps.closedByDischarge : status === 'done' && common.done,
      ],
    },
  ],
  results: ({ patientId, label, value, takenAt }) => [
    {
      patientId,
      text: `${label} ${value}`,
      place: { section: 'investigations' },
      at: takenAt,
      source: ({ patients }) => [patients.fields.investigations],
    },
  ],
  notes: (note) => [
    {
      patientId: note.patientId,
      text: note.kind === 'custom' && note.title ? `${note.body}\n\n${note.title}` : note.body,
      place: { section: 'notes', itemId: note.id },
      at: note.createdAt,
      source: (words) => [noteTitle(note, words)],
    },
  ],
};

/** "Round note · Yesterday". */
export function describeSource(
  { source, at, revised }: Pick<Passage, 'source' | 'at' | 'revised'>,
  today: string,
  words: Words,
): string {
  const day = !!at && at !== OLDEST && describeDay(at, today, words);
  return joinFields([...source(words), day && revised ? words.search.sectionEdited(day) : day], words.direction);
}
