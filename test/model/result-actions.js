import { en } from '@/i18n/en';
import { deleteResult, editResult } from '@/results/change-results';
import { readEntry, saveEntry } from '@/results/entry/entry';
import { readResultRow } from '@/results/result-queries';
import { remove } from './model';

const shownOf = async ({ notebook }, patient, label) =>
  (await notebook.read((reader) => readResultRow(reader, patient.id, label)))[0];

async function pickResult(world) {
  const patient = world.patient(({ results }) => results.length > 0);
  const result = world.pick(patient.results);
  return [patient, result, await shownOf(world, patient, result.label)];
}

export const resultActions = {
  async addResult(world) {
    const [patient, label, value] = [world.patient(), world.newMark(), world.pick(['84', '92/58', '<5', '٩٫٤'])];
    await saveEntry(world.notebook, patient.id, readEntry(`${label} ${value}`), [], en);
    patient.results.push({ id: (await shownOf(world, patient, label)).id, label, value });
  },

  async editResult(world) {
    const [, result, shown] = await pickResult(world);
    result.value = `${world.serial} mg/L`;
    await editResult(world.notebook, shown, { ...shown, value: result.value });
  },

  async deleteResult(world) {
    const [patient, result, shown] = await pickResult(world);
    remove(patient.results, result);
    return [await deleteResult(world.notebook, shown), () => patient.results.push(result)];
  },
};
