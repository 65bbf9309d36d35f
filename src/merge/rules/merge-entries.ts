import type { BackupRow } from '@/backup-file/rows';
import { HANDOVER_FIELDS, WRITTEN_FIELDS } from '@/db/schema';
import type { FieldText } from '@/earlier-versions/lost-text';
import { isBlank } from '@/text/typed-text';
import { lastEditor, laterOf } from './later-edit';

/** An entry is a row that belongs to a patient. */
export const ENTRY_TABLES = ['note', 'followUp', 'handover'] as const;
export type EntryTable = (typeof ENTRY_TABLES)[number];

export interface EntryRule<Row> {
  merge(mine: Row, theirs: Row, replace: boolean): Row;
  texts(row: Row): FieldText[];
  /** Two of a patient's entries that agree in these fields are one, whatever their ids. */
  likeness: (keyof Row)[];
}

export const ENTRY_RULES: { [Table in EntryTable]: EntryRule<BackupRow<Table>> } = {
  note: {
    merge(mine, theirs, replace) {
      // A note that was caught blank while being rewritten is hidden, and would hide its earlier version too.
      const theirsWins = !isBlank(theirs.body) && (replace || theirs.updatedAt > mine.updatedAt || isBlank(mine.body));
      const { kind, title, body, updatedAt } = theirs;
      const orderedAt = theirs.orderedAt < mine.orderedAt ? theirs.orderedAt : mine.orderedAt;
      return { ...mine, orderedAt, ...(theirsWins && { kind, title, body, updatedAt }) };
    },
    texts: ({ title, body, updatedAt }) => [
      { field: 'title', text: title, editedAt: updatedAt },
      { field: 'body', text: body, editedAt: updatedAt },
    ],
    likeness: ['createdAt', 'body'],
  },

  followUp: {
    merge(mine, theirs, replace) {
      const { text, dueAt, updatedAt } = replace || theirs.updatedAt > mine.updatedAt ? theirs : mine;
      const { status, doneAt } = mine.status === 'done' ? mine : theirs;
      return { ...mine, text, dueAt, updatedAt, status, doneAt };
    },
    texts: ({ text, updatedAt }) => [{ field: 'text', text, editedAt: updatedAt }],
    likeness: ['createdAt', 'text', 'dueAt'],
  },

  handover: {
    merge(mine, theirs, replace) {
      const merged = {
        ...mine,
        editedFrom: { ...mine.editedFrom },
        stamps: { ...mine.stamps },
        editTimes: { ...mine.editTimes },
      };
      for (const field of HANDOVER_FIELDS) {
        const onlyTheyEdited = field in theirs.editedFrom && !(field in mine.editedFrom) && !mine.editTimes[field];
        if (!replace && !onlyTheyEdited && lastEditor({ mine, theirs }, [field]) === 'mine') continue;
        Object.assign(merged, { [field]: theirs[field] });
        merged.editedFrom[field] = theirs.editedFrom[field];
        merged.stamps[field] = theirs.stamps[field];
        merged.editTimes[field] = theirs.editTimes[field];
      }
      return { ...merged, editedAt: laterOf(mine.editedAt, theirs.editedAt) };
    },
    // The other fields were generated from the record, so nobody's words are in them.
    texts: (row) =>
      WRITTEN_FIELDS.filter((field) => row.editedFrom[field] !== undefined).map((field) => ({
        field,
        text: row[field],
        editedAt: row.editTimes[field],
      })),
    likeness: [],
  },
};
