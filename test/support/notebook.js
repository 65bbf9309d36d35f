import { addArea } from '@/areas/area-queries';
import { addPatient } from '@/patients/details';
import { sortPatients } from '@/patients/order';
import { readPatient } from '@/patients/patient-row';
import { readRoster } from '@/patients/roster';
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
    const { area, entries } = await notebook.read((reader) => readRoster(reader, id));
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
