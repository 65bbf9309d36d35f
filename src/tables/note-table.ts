import { note, NOTE_KINDS, type Note } from '@/db/schema';
import { LIMITS } from '@/text/limits';
import type { PatientTableDeclaration } from './declaration';
import { columnField } from './versions';

const field = columnField<Note>;

export const noteTable: PatientTableDeclaration<Note> = {
  stored: note,
  row: ({ z, id, text, date, time, timeOrOldest, upTo, orNull, history }) => ({
    id,
    patientId: id,
    kind: z.enum(NOTE_KINDS),
    title: orNull(upTo(LIMITS.noteTitle)),
    copiedFromId: orNull(id),
    noteDate: date,
    orderedAt: z._default(time, ''),
    createdAt: time,
    updatedAt: timeOrOldest,
    ...history,
    body: text,
  }),
  complete: (row) => void (row.orderedAt ||= row.createdAt),
  shared: true,
  onReadmission: 'keep',
  fields: { body: field('prose', 'body'), title: field('text', 'title'), kind: field('value', 'kind') },
  likeness: ['createdAt', 'body'],
  gist: ({ body }) => body,
  // The earlier place is the one that has been put right after a clock ran ahead.
  fit: (merged, { theirs }) =>
    theirs.orderedAt < merged.orderedAt ? { ...merged, orderedAt: theirs.orderedAt } : merged,
};
