import { addArea } from '@/areas/area-queries';
import { handoverBlocks } from '@/handover/blocks';
import { saveEdit } from '@/handover/edits';
import { readBlockRows } from '@/handover/handover-queries';
import { en } from '@/i18n/en';
import { addPatient } from '@/patients/details';
import { sortPatients } from '@/patients/order';
import { readPatient } from '@/patients/patient-row';
import { readRosters } from '@/patients/roster';
import { setUpNotebook } from '@/setup/set-up-notebook';
import { fakePorts } from '../fakes/ports';

export const RECOVERY_KEY = 'AAAA-BBBB-CCCC-DDDD-EEEE-FFFF';

/** A set-up notebook with one area, "Ward 5". Each patient is a name or their details. */
export async function wardOf(patients = [], ports = fakePorts()) {
  const notebook = await setUpNotebook(ports, { recoveryKey: RECOVERY_KEY });
  const areaId = await addArea(notebook, 'Ward 5');
  const add = (details) =>
    addPatient(notebook, { areaId, ...(typeof details === 'string' ? { name: details } : details) });
  const ids = [];
  for (const details of patients) ids.push(await add(details));

  async function listed(id = areaId) {
    const { area, entries } = (await notebook.read(readRosters)).find((roster) => roster.area.id === id);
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
export function blockOf(notebook, id, words = en) {
  return notebook.read(
    async (reader) => handoverBlocks(await readBlockRows(reader, id), { words, now: reader.now })[0],
  );
}

export async function editHandover(notebook, id, field, text) {
  return saveEdit(notebook, (await blockOf(notebook, id)).entries[field], text);
}
