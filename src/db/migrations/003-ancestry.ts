import type { Migration } from './migration';

const LAST_TIME = '2200-01-01T00:00:00.000Z';
const TIMES = {
  area: ['createdAt', 'updatedAt'],
  patient: ['dischargedAt', 'updatedAt'],
  note: ['createdAt', 'updatedAt'],
  followUp: ['dueAt', 'doneAt', 'createdAt', 'updatedAt'],
  handover: ['editedAt'],
  template: ['createdAt', 'updatedAt'],
  earlierVersion: ['editedAt', 'keptAt'],
  deletedId: ['deletedAt'],
};

/** A year past 9999 is written with a sign. */
const isWild = (time: string): string => `(${time} > '${LAST_TIME}' OR ${time} < '0')`;

/** Version 1 took in times and positions that leave no room for a later one. */
const tameValues = [
  ...Object.entries(TIMES).flatMap(([table, columns]) =>
    columns.map((column) => `UPDATE ${table} SET ${column} = '${LAST_TIME}' WHERE ${isWild(column)}`),
  ),
  ...['patient', 'handover'].map(
    (table) => `UPDATE ${table}
      SET editTimes = (SELECT json_group_object(key, iif(${isWild('value')}, '${LAST_TIME}', value)) FROM json_each(editTimes))
      WHERE EXISTS (SELECT 1 FROM json_each(editTimes) WHERE ${isWild('value')})`,
  ),
  ...Object.entries({ area: 'position', patient: 'roundPosition' }).map(
    ([table, column]) => `UPDATE ${table} SET ${column} = ranked.place
      FROM (SELECT id, row_number() OVER (ORDER BY ${column}) - 1 AS place FROM ${table}) ranked
      WHERE ranked.id = ${table}.id AND (SELECT max(abs(${column})) FROM ${table}) > 1000000`,
  ),
];

export const ancestry: Migration = [
  ...tameValues,

  `ALTER TABLE settings ADD COLUMN editorId TEXT NOT NULL DEFAULT ''`,
  `UPDATE settings SET editorId = lower(hex(randomblob(4)))`,
  ...['patient', 'note', 'followUp', 'handover'].map(
    (table) => `ALTER TABLE ${table} ADD COLUMN versions TEXT NOT NULL DEFAULT '{}'`,
  ),
  ...['note', 'followUp'].map((table) => `ALTER TABLE ${table} ADD COLUMN editTimes TEXT NOT NULL DEFAULT '{}'`),

  `ALTER TABLE patient ADD COLUMN infantAge TEXT`,
  `ALTER TABLE patient ADD COLUMN exchanged INTEGER NOT NULL DEFAULT 0`,
  `ALTER TABLE patient ADD COLUMN stays TEXT NOT NULL DEFAULT ''`,
  // Only a readmission first gives `carriedOver` an edit time.
  `UPDATE patient SET stays = iif(editTimes ->> 'carriedOver' IS NULL,
    json_object('current', json_array(id), 'past', json_array()),
    json_object('current', json_array(id || ':2'), 'past', json_array(id)))`,

  `ALTER TABLE followUp ADD COLUMN closure TEXT CHECK (closure IN ('seen', 'unseen', 'earlierStay'))`,
  `UPDATE followUp SET closure = 'seen' WHERE doneAt = (SELECT dischargedAt FROM patient WHERE id = patientId)`,

  `ALTER TABLE deletedId ADD COLUMN patientId TEXT`,
];
