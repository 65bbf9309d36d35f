import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { addArea } from '@/areas/area-queries';
import type { Notebook } from '@/db/notebook';
import type { Patient } from '@/db/schema';
import { handoverBlocks, type Block, type HandoverField } from '@/handover/blocks';
import { saveEdit } from '@/handover/edits';
import { readBlockRows } from '@/handover/handover-queries';
import { en } from '@/i18n/en';
import { addPatient, type TypedDetails } from '@/patients/details';
import { sortPatients } from '@/patients/order';
import { readPatient } from '@/patients/patient-row';
import { readRosters, type RosterEntry } from '@/patients/roster';
import { setUpNotebook } from '@/setup/set-up-notebook';
import { fakePorts, type FakePorts } from '../fakes/ports';

export const RECOVERY_KEY = 'AAAA-BBBB-CCCC-DDDD-EEEE-FFFF';

type NewPatient = string | (Partial<TypedDetails> & { name: string });

interface Ward {
  ports: FakePorts;
  notebook: Notebook;
  areaId: string;
  ids: string[];
  add(patient: NewPatient): Promise<string>;
  listed(areaId?: string): Promise<RosterEntry[]>;
  names(areaId?: string): Promise<string[]>;
  record(id: string): Promise<Patient | null>;
  rows(table: SQLiteTable): Promise<object[]>;
}

/** A set-up notebook with one area, "Ward 5". Each patient is a name or their details. */
export async function wardOf(patients: NewPatient[] = [], ports = fakePorts()): Promise<Ward> {
  const notebook = await setUpNotebook(ports, { recoveryKey: RECOVERY_KEY });
  const areaId = await addArea(notebook, 'Ward 5');
  const add: Ward['add'] = (details) =>
    addPatient(notebook, { areaId, ...(typeof details === 'string' ? { name: details } : details) });
  const ids: string[] = [];
  for (const details of patients) ids.push(await add(details));

  async function listed(id = areaId) {
    const { area, entries } = (await notebook.read(readRosters)).find((roster) => roster.area.id === id)!;
    return sortPatients(entries, area.sort);
  }

  return {
    ports,
    notebook,
    areaId,
    ids,
    add,
    listed,
    names: async (id) => (await listed(id)).map(({ name }) => name),
    record: (id) => notebook.read((reader) => readPatient(reader, id)),
    rows: (table) => notebook.read(({ db }) => db.select().from(table)),
  };
}

/** A patient's handover block as the screen would show it now. */
export function blockOf(notebook: Notebook, id: string, words = en): Promise<Block> {
  return notebook.read(
    async (reader) => handoverBlocks(await readBlockRows(reader, id), { words, now: reader.now })[0]!,
  );
}

export async function editHandover(notebook: Notebook, id: string, field: HandoverField, text: string): Promise<void> {
  return saveEdit(notebook, (await blockOf(notebook, id)).entries[field], text);
}
