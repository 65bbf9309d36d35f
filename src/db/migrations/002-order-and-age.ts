import type { Migration } from './migration';

/** A note from a clock that ran ahead goes before the notes that were filed after it. */
const placeFutureNotes: Migration[number] = ({ execute, at }) =>
  execute(
    `UPDATE note SET orderedAt = (
      SELECT strftime('%Y-%m-%dT%H:%M:%fZ', min(min(later.createdAt), ?1), (-0.001 * count(*)) || ' seconds')
      FROM note later WHERE later.patientId = note.patientId AND later.rowid >= note.rowid
    ) WHERE createdAt > ?1`,
    [at],
  );

export const orderAndAge: Migration = [
  `ALTER TABLE note ADD COLUMN orderedAt TEXT NOT NULL DEFAULT ''`,
  `UPDATE note SET orderedAt = createdAt`,
  placeFutureNotes,
  `DROP INDEX noteByPatient`,
  `CREATE INDEX noteByPatient ON note (patientId, orderedAt, id)`,

  `ALTER TABLE handover ADD COLUMN stamps TEXT NOT NULL DEFAULT '{}'`,
  `ALTER TABLE template ADD COLUMN headed INTEGER NOT NULL DEFAULT 1`,

  `UPDATE patient SET mrnKey = nullif(replace(mrnKey, '-', ''), '') WHERE instr(mrnKey, '-')`,
  `DROP INDEX patientByName`,
];
