import { insertArea } from '@/areas/area-queries';
import type { Notebook, Writer } from '@/db/notebook';
import type { StoragePorts } from '@/ports';
import { setUpNotebook } from '@/setup/set-up-notebook';
import { fillDemo } from './demo';
import { fillGenerated } from './generated';

export const SAMPLE_RECOVERY_KEY = 'DEM0-DEM0-DEM0-DEM0-DEM0-DEM0';

const between = (least: number, most: number): number => least + Math.floor(Math.random() * (most - least));

const SAMPLES: Record<string, (writer: Writer) => Promise<void>> = {
  empty: async (writer) => void (await insertArea(writer, 'Ward 5')),
  demo: fillDemo,
  usual: (writer) => fillGenerated(writer, { active: 40, discharged: 0, notes: 600, seed: 1 }),
  long: (writer) => fillGenerated(writer, { active: 400, discharged: 0, notes: 400, seed: 1 }),
  random: (writer) =>
    fillGenerated(writer, {
      active: between(100, 300),
      discharged: between(0, 1500),
      notes: between(4000, 12_000),
      seed: between(2, 1e9),
    }),
  large: (writer) => fillGenerated(writer, { active: 400, discharged: 2000, notes: 20_000, seed: 1 }),
};

/** A set-up notebook with the lock off. */
export async function createSample(ports: StoragePorts, name: string): Promise<Notebook> {
  if (!Object.hasOwn(SAMPLES, name))
    throw new Error(`There is no such sample. Try ${Object.keys(SAMPLES).join(', ')}.`);
  return setUpNotebook(ports, { recoveryKey: SAMPLE_RECOVERY_KEY }, SAMPLES[name]);
}
