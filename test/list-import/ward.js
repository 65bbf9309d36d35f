import { area, deletedId, earlierVersion, followUp, handover, note, patient, result } from '@/db/schema';
import { en } from '@/i18n/en';
import { importList } from '@/list-import/plan/import-list';
import { planImport } from '@/list-import/plan/plan-import';
import { readPreview } from '@/list-import/plan/read-preview';
import { quickPorts } from '../fakes/quick-ports';
import { wardOf } from '../support/notebook';
import { tableOf } from './support';

/** A notebook into which `first` has been imported. */
export async function wardWith(first, ports = quickPorts()) {
  const ward = await wardOf([], ports);
  const { notebook, areaId, rows } = ward;
  /**
   * A step that is a function is given the plan so far, and returns ticks to turn over or further decisions. A first
   * step that isn't says how the list reads.
   */
  async function plan(lines, ...steps) {
    const readings = typeof steps[0] === 'object' ? steps.shift() : {};
    const preview = await notebook.read((reader) => readPreview(reader, tableOf(...lines), readings));
    const decisions = { ticks: {}, wards: {} };
    for (const step of steps) {
      const said = step(planImport(preview, areaId, decisions));
      if (Array.isArray(said)) for (const { key, on } of said) decisions.ticks[key] = !on;
      else Object.assign(decisions, said, { ticks: { ...decisions.ticks, ...said.ticks } });
    }
    return { ...planImport(preview, areaId, decisions), preview };
  }
  const bring = async (...request) => importList(notebook, areaId, await plan(...request), en);
  if (first) await bring(first);
  const byId = (a, b) => a.id.localeCompare(b.id);
  const tables = [area, patient, followUp, handover, note, result, earlierVersion, deletedId];
  return {
    ...ward,
    plan,
    bring,
    named: async (name) => (await rows(patient)).find((row) => row.name === name),
    everything: () => Promise.all(tables.map(async (table) => (await rows(table)).sort(byId))),
  };
}
