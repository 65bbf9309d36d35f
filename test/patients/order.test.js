import { setAreaSort } from '@/areas/area-queries';
import { clearFlag, raiseFlag } from '@/patients/record';
import { reorderPatients } from '@/patients/roster';
import { followList, nextToSee } from '@/patients/round/round-place';
import { wardOf } from '../support/notebook';

test.each([[['A1', 'b 2', 'B10']], [['4', '4a', '12']], [['3-2', '3-10', '32']], [['٢', '10']], [['Z9', 'ب1', null]]])(
  'beds sort as %j',
  async (beds) => {
    const { notebook, areaId, listed } = await wardOf([...beds].reverse().map((bed) => ({ name: 'P', bed })));
    await setAreaSort(notebook, areaId, 'bed');
    expect((await listed()).map(({ bed }) => bed)).toEqual(beds);
  },
);

test('unstable comes before follow-up, and clearing a flag returns the patient to their place', async () => {
  const { notebook, ids, names, record } = await wardOf(['A', 'B', 'C', 'D']);
  await raiseFlag(notebook, ids[1], 'followFlag', 'Bloods');
  await raiseFlag(notebook, ids[2], 'unstable', ' Hypotension ');
  expect(await names()).toEqual(['C', 'B', 'A', 'D']);

  await reorderPatients(notebook, [ids[3], ids[0]]);
  await clearFlag(notebook, ids[1], 'followFlag');
  const undo = await clearFlag(notebook, ids[2], 'unstable');
  expect(await names()).toEqual(['D', 'B', 'C', 'A']);
  expect(await record(ids[2])).toMatchObject({ unstable: false, unstableReason: null });
  await undo();
  expect(await record(ids[2])).toMatchObject({ unstable: true, unstableReason: 'Hypotension' });
});

test.each([
  [' \u200b', 'required'],
  ['x'.repeat(201), 'tooLong'],
])('flag reason %# is refused', async (reason, problem) => {
  const { notebook, ids, record } = await wardOf(['A']);
  await expect(raiseFlag(notebook, ids[0], 'unstable', reason)).rejects.toMatchObject({ problems: { text: problem } });
  expect((await record(ids[0])).unstable).toBe(false);
});

describe('the order that swiping follows', () => {
  const place = { sort: 'round', order: [...'abcd'], currentId: 'c' };

  test('stands when a flag moves the open patient to the top', () => {
    expect(followList(place, 'round', [...'cabd'])).toBe(place);
  });

  test('drops those who leave and adds newcomers at the end', () => {
    expect(followList(place, 'round', [...'eacd'])).toEqual({ ...place, order: [...'acde'] });
  });

  test('is taken afresh when the sort changes', () => {
    expect(followList(place, 'bed', [...'dcba'])).toEqual({ sort: 'bed', order: [...'dcba'], currentId: 'c' });
  });

  test('moves on when the open patient leaves, or back at the end', () => {
    expect(followList(place, 'round', [...'abd']).currentId).toBe('d');
    expect(followList(place, 'round', [...'ab']).currentId).toBe('b');
    expect(followList(place, 'round', [])).toBeNull();
  });
});

test.each([
  [undefined, 'a', 'b'],
  ['b', 'c', 'd'],
  ['c', 'ad', 'b'],
  ['b', 'abcd', 'c'],
  ['discharged', '', 'a'],
])('after %s, with "%s" seen, %s is likely next', (lastId, seen, next) => {
  expect(nextToSee([...'abcd'], new Set(seen), lastId)).toBe(next);
});
