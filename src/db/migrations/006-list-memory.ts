import type { Migration } from './migration';

export const listMemory: Migration = [
  `CREATE TABLE listLayout (
    id TEXT PRIMARY KEY,
    roles TEXT NOT NULL,
    dateOrder TEXT,
    wards TEXT NOT NULL
  ) STRICT`,

  `CREATE TABLE listedCells (
    id TEXT PRIMARY KEY,
    patientId TEXT NOT NULL REFERENCES patient (id) ON DELETE CASCADE,
    cells TEXT NOT NULL
  ) STRICT`,
  `CREATE INDEX listedCellsByPatient ON listedCells (patientId)`,
];
