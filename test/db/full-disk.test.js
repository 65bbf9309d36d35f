import { openNotebook } from '@/db/open-notebook';
import { deletePatient } from '@/patients/delete-patients';
import { doctors, everyRow } from '../backup-import/doctors';
import { afterKill, disk } from '../fakes/database';

afterEach(() => (disk.beforeChange = null));

/** Runs `work` with room for no write, then one more each time, until it succeeds. Returns how often it failed. */
async function failuresOf(work, { ports, everything }) {
  const before = await everything();
  for (let room = 0; ; room += 1) {
    let writes = 0;
    disk.beforeChange = (change) => change === 'write' && ++writes > room && 'full';
    const failure = await work().then(
      () => null,
      (error) => error,
    );
    const rows = await everything();

    const { notebook: relaunched } = await openNotebook({ ...ports, database: afterKill(ports.database) });
    expect(await everyRow(relaunched)).toEqual(rows);
    expect(await relaunched.read(({ execute }) => execute('PRAGMA integrity_check'))).toEqual([['ok']]);
    await relaunched.close();
    if (!failure) return room;
    expect([failure.code, rows]).toEqual([13, before]);
  }
}

test('wherever the disk fills up, a write is refused whole, the app still opens, and a retry works', async () => {
  const [ana, ben] = await doctors(['Amina'], ['Bilal']);
  const file = await ben.share();
  const text = 'K 5.9, repeat at noon. '.repeat(200);

  expect(await failuresOf(() => ana.write(ana.id, 'problems', text), ana)).toBeGreaterThan(2);
  expect(await ana.record(ana.id)).toMatchObject({ problems: text });
  expect(await failuresOf(() => ana.receive(file), ana)).toBeGreaterThan(2);
  expect(await failuresOf(() => deletePatient(ana.notebook, ana.id), ana)).toBeGreaterThan(2);
  expect(await ana.names()).toEqual(['Bilal']);
});
