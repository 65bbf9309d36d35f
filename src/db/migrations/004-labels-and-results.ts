import type { Migration } from './migration';

export const labelsAndResults: Migration = [
  `ALTER TABLE patient ADD COLUMN labels TEXT NOT NULL DEFAULT ''`,
  `ALTER TABLE patient ADD COLUMN expectedDischargeOn TEXT`,
  `ALTER TABLE patient ADD COLUMN resultsDraft TEXT NOT NULL DEFAULT ''`,
  `ALTER TABLE followUp ADD COLUMN waiting INTEGER NOT NULL DEFAULT 0`,
  `ALTER TABLE settings ADD COLUMN views TEXT NOT NULL DEFAULT '{}'`,

  `CREATE INDEX noteByDate ON note (noteDate, patientId)`,

  `CREATE TABLE result (
    id TEXT PRIMARY KEY,
    patientId TEXT NOT NULL REFERENCES patient (id) ON DELETE CASCADE,
    label TEXT NOT NULL,
    value TEXT NOT NULL,
    takenAt TEXT NOT NULL,
    dateInDoubt INTEGER NOT NULL DEFAULT 0,
    position INTEGER NOT NULL,
    stayId TEXT,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    editTimes TEXT NOT NULL,
    versions TEXT NOT NULL
  ) STRICT`,
  `CREATE INDEX resultByTime ON result (patientId, dateInDoubt, takenAt DESC)`,
  `CREATE INDEX resultByLabel ON result (patientId, label, takenAt, dateInDoubt)`,
];
