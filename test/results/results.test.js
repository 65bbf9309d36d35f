import { result } from '@/db/schema';
import { en } from '@/i18n/en';
import { deletePatient } from '@/patients/delete-patients';
import { dischargePatient } from '@/patients/discharge';
import { readmitPatient } from '@/patients/readmit';
import { deleteResult, editResult, renameRow } from '@/results/change-results';
import { changeEntry, entryPieces, keepEntry, readEntry, saveEntry, storedEntry } from '@/results/entry/entry';
import { latestSets, resultSets, setLine } from '@/results/latest';
import { readLatestResults, readResultRow, readTableResults } from '@/results/result-queries';
import { plotPoints } from '@/results/trend/plot';
import { quickPorts } from '../fakes/quick-ports';
import { wardOf } from '../support/notebook';

async function bedside() {
  const ward = await wardOf(['Amina'], quickPorts());
  const { notebook, ports } = ward;
  const [id] = ward.ids;
  return {
    ...ward,
    id,
    enter(time, text) {
      ports.clock.set(time);
      return saveEntry(notebook, id, readEntry(text), [], en);
    },
    row: (label) => notebook.read((reader) => readResultRow(reader, id, label)),
    async latest() {
      const sets = latestSets(
        await notebook.read((reader) => readLatestResults(reader, [id])),
        await ward.record(id),
        ports.clock.now(),
      );
      return sets.map((set) => setLine(set, (time) => en.dates.date(new Date(time)), en));
    },
  };
}

test('the latest of each label keeps its own date, whatever its case and spacing', async () => {
  const { enter, latest } = await bedside();
  await enter('2027-01-07T09:00', 'Na 131 K 4.0 Trop T 12');
  await enter('2027-01-08T09:00', 'NA 128 TropT 40');
  expect(await latest()).toEqual(['8 Jan 2027: NA 128 · TropT 40', '7 Jan 2027: K 4.0']);
});

test('a result entered under a wrong clock is not the latest once the clock is right', async () => {
  const { enter, latest } = await bedside();
  await enter('2037-01-07T09:00', 'Na 131');
  await enter('2037-01-07T09:00', 'K 4.0');
  await enter('2027-01-08T09:00', 'Na 128');
  const afterwards = ['8 Jan 2027: Na 128', '7 Jan 2037 (Wrong date?): K 4.0'];
  expect(await latest()).toEqual(afterwards);
  await enter('2037-01-07T12:00', 'Hb 90');
  expect(await latest()).toEqual(['7 Jan 2037: Hb 90', ...afterwards]);
});

test('an earlier stay’s results say so, and go when their patient is deleted', async () => {
  const { notebook, areaId, id, enter, latest, rows } = await bedside();
  await enter('2027-01-07T09:00', 'Hb 84 K 4.0');
  await dischargePatient(notebook, id);
  await readmitPatient(notebook, id, { areaId });
  await enter('2027-01-07T21:00', 'K 3.1');
  expect(await latest()).toEqual(['7 Jan 2027: K 3.1', '7 Jan 2027 (Earlier stay): Hb 84']);
  await deletePatient(notebook, id);
  expect(await rows(result)).toEqual([]);
});

test('a half-typed entry is stored, and keeps its corrections and its day when it is saved the next', async () => {
  const { notebook, ports, id, record, latest } = await bedside();
  const typed = changeEntry(
    readEntry(''),
    { text: 'Hb 84 Plt 7\nCXR: 2 small effusions', filled: [{ label: 'K', value: '4.0' }] },
    ports.clock.now(),
  );
  const corrections = [{ from: entryPieces(typed, [])[2].from, to: { kind: 'result', label: 'Plt', value: '76' } }];
  await keepEntry(notebook, id, storedEntry({ ...typed, corrections }));
  ports.clock.set('2027-01-08T09:00');
  await saveEntry(notebook, id, readEntry((await record(id)).resultsDraft), [], en);
  expect(await latest()).toEqual(['7 Jan 2027: K 4.0 · Hb 84 · Plt 76']);
  expect(await record(id)).toMatchObject({ resultsDraft: '', investigations: '7 Jan 2027: CXR: 2 small effusions' });
});

test('Undo of a save takes back its results and its line, and leaves the entry to be mended', async () => {
  const { id, enter, latest, record } = await bedside();
  const { added, undo } = await enter('2027-01-07T09:00', 'Hb 84\nFilm is clear');
  await undo();
  const { investigations, resultsDraft } = await record(id);
  expect([added, await latest(), investigations, readEntry(resultsDraft).text]).toEqual([
    1,
    [],
    '',
    'Hb 84\nFilm is clear',
  ]);
});

test('an entry past the limit is refused whole', async () => {
  const { enter, rows } = await bedside();
  await expect(enter('2027-01-07T09:00', 'Hb 84 '.repeat(4000))).rejects.toThrow('tooLong');
  expect(await rows(result)).toEqual([]);
});

test('editing, renaming and deleting can be undone, but never over a later change', async () => {
  const { notebook, enter, row } = await bedside();
  const values = async (label) => (await row(label)).map(({ value }) => value).sort();
  await enter('2027-01-07T09:00', 'Hb 84 Haemoglobin 90');
  const [shown] = await row('hb');
  await expect(editResult(notebook, shown, { ...shown, takenAt: '2027-02-01T00:00:00.000Z' })).rejects.toThrow(
    'inTheFuture',
  );
  const first = await editResult(notebook, shown, { ...shown, value: '48' });
  const second = await editResult(notebook, shown, { ...shown, value: '49' });
  await expect(first()).rejects.toThrow('changedSince');
  await second();

  const unjoin = await renameRow(notebook, await row('Haemoglobin'), 'HB');
  expect(await values('Hb')).toEqual(['48', '90']);
  await unjoin();
  const undelete = await deleteResult(notebook, shown);
  expect(await values('Hb')).toEqual([]);
  await undelete();
  expect([await values('Hb'), await values('Haemoglobin')]).toEqual([['48'], ['90']]);
});

test('a page reads no more after 60 days of 30 labels than after 5', async () => {
  const { notebook, id, enter } = await bedside();
  const text = Array.from({ length: 30 }, (_, index) => `Test${index} ${index}`).join('\n');
  const sizes = [];
  for (let day = 1; day <= 60; day += 1) {
    await enter(new Date(2027, 0, day, 6).getTime(), text);
    if (day === 5 || day === 60) sizes.push((await notebook.read((reader) => readTableResults(reader, id))).length);
  }
  expect(sizes).toEqual([150, 150]);
});

test.each([
  [
    ['131', '128'],
    [[131], [128]],
  ],
  [
    ['120/80', '92/58 mmHg'],
    [
      [120, 80],
      [92, 58],
    ],
  ],
  [
    ['11,200', '2,15', '٩٫٤', '-4.2', '0,250'],
    [[11200], [2.15], [9.4], [-4.2], [0.25]],
  ],
  [['<5', '5.9 (haemolysed)', '94% 2L', 'negative', '1.2.3', '2+', '4.1'], [[4.1]]],
  [['9.4 g/dL', '90', '88 g/L'], [[88]]],
])('of %j, the chart draws %j', (values, drawn) => {
  const results = values.map((value, day) => ({
    id: value,
    value,
    takenAt: new Date(2027, 0, day + 1).toISOString(),
    stayId: 'now',
  }));
  const earlier = { id: 'old', value: values[0], takenAt: '2026-01-01T00:00:00.000Z', stayId: 'before' };
  const sets = resultSets([earlier, ...results], { stays: { past: ['before'] } });
  expect(plotPoints(sets, new Date(2027, 1, 1)).map(({ figures }) => figures.map(({ number }) => number))).toEqual(
    drawn,
  );
});
