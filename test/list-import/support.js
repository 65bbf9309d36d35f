import { readList } from '@/list-import/read/read-list';
import { pickList } from '@/list-import/source/pick-list';
import { textTable } from '@/list-import/source/text-table';
import { tableOrRefusal } from '@/list-import/table';
import { fakeFiles } from '../fakes/files';

const now = new Date('2027-01-07T09:00');

export const tableOf = (...lines) => tableOrRefusal(() => textTable(lines.join('\n')));

/** A reading in a form that is short to assert on. */
export function readTable(table, answers, corrections) {
  const reading = readList(table, { now, answers, corrections, isKnownWard: (ward) => ward === 'Cardiology' });
  return {
    ...reading,
    values: reading.patients.map(({ values }) => values),
    skips: reading.skipped.map(({ line, reason }) => `${line} ${reason}`),
    remarks: reading.patients.flatMap(({ remarks }) => remarks.map(({ role, cause }) => `${role ?? 'text'} ${cause}`)),
    wards: reading.patients.map(({ ward }) => ward),
    notes: reading.patients.flatMap(({ notes }) => notes.map(({ text }) => text)),
    doubts: reading.patients.map(({ doubt }) => doubt),
  };
}

export const read = (...lines) => readTable(tableOf(...lines));

/** Picks a file of these bytes, and checks that its copy is gone afterwards. */
export async function pick(bytes) {
  const files = Object.assign(fakeFiles(), { toPick: { name: 'list', bytes } });
  const { tables } = await pickList(files);
  expect(files.present.size).toBe(0);
  return tables;
}
