import { insertRows } from '@/db/batches';
import { forgetDeleted, readDeleted, rememberDeleted } from '@/db/deletion';
import { patient } from '@/db/schema';
import { wardOf } from '../support/notebook';

test('rows go in by the thousand with their types intact, and can be skipped or overwritten', async () => {
  const { notebook, rows, ids, record } = await wardOf(['Amina']);
  const first = await record(ids[0]);
  const more = Array.from({ length: 1001 }, (_, index) => ({ ...first, id: `p${index}`, unstable: index % 2 === 0 }));
  await notebook.write((writer) => insertRows(writer, patient, more));
  expect(await rows(patient)).toEqual([first, ...more]);

  const edited = { ...first, name: `'); --`, carriedOver: ['pmh'] };
  const again = (ifPresent) => notebook.write((writer) => insertRows(writer, patient, [edited], ifPresent));
  await expect(again()).rejects.toMatchObject({ code: 19 });
  await again('skip');
  expect(await record(first.id)).toEqual(first);
  await again('overwrite');
  expect(await record(first.id)).toEqual(edited);
});

test('deleted ids are remembered until they are forgotten', async () => {
  const { notebook } = await wardOf();
  await notebook.write((writer) => rememberDeleted(writer, ['a', 'b', 'a']));
  await notebook.write((writer) => forgetDeleted(writer, ['b']));
  expect(await notebook.read((reader) => readDeleted(reader, ['a', 'b', 'c']))).toEqual(new Set(['a']));
});
