import { setAreaSort } from '@/areas/area-queries';
import { clearFlag, raiseFlag } from '@/patients/record';
import { movePatient } from '@/patients/roster';
import { followList, placeAt, swipeOrder } from '@/patients/round-place';
import { wardOf } from '../support/notebook';

test.each([[['A1', 'b 2', 'B10']], [['4', '4a', '12']], [['3-2', '3-10', '32']], [['٢', '10']], [['Z9', 'ب1', null]]])(
  'beds sort as %j',
  async (beds) => {
    const { notebook, areaId, listed } = await wardOf([...beds].reverse().map((bed) => ({ name: 'P', bed })));
    await setAreaSort(notebook, [areaId], 'bed');
    expect((await listed()).map(({ bed }) => bed)).toEqual(beds);
  },
);

test('unstable comes before follow-up, and clearing a flag returns the patient to their place', async () => {
  const { notebook, ids, names, record } = await wardOf(['A', 'B', 'C', 'D']);
  await raiseFlag(notebook, ids[1], 'followFlag', 'Bloods');
  await raiseFlag(notebook, ids[2], 'unstable', ' Hypotension ');
  expect(await names()).toEqual(['C', 'B', 'A', 'D']);

  await movePatient(notebook, ids[3], ids[0]);
  await clearFlag(notebook, ids[1], 'followFlag');
  const undo = await clearFlag(notebook, ids[2], 'unstable');
  expect(await names()).toEqual(['D', 'A', 'B', 'C']);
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

test('Undo of a cleared flag leaves a reason that was given since', async () => {
  const { notebook, ids, record } = await wardOf(['A']);
  await raiseFlag(notebook, ids[0], 'unstable', 'Hypotension');
  const undo = await clearFlag(notebook, ids[0], 'unstable');
  await raiseFlag(notebook, ids[0], 'unstable', 'Seizure');
  await undo();
  expect((await record(ids[0])).unstableReason).toBe('Seizure');
});

describe('the order that swiping follows', () => {
  const listing = (listed, { sort = 'round', roundOrder = [...listed].sort(), elsewhere = '' } = {}) => ({
    sorts: sort,
    listed: [...listed],
    roundOrder: [...roundOrder],
    active: new Map([...listed, ...elsewhere].map((id) => [id, { id }])),
  });
  const place = placeAt(listing('abcd'), 'c');
  /** The order after each change in turn, with the open patient as a capital. */
  function after(changes, from = place) {
    const last = changes.reduce(followList, from);
    return swipeOrder(last)
      .map((id) => (id === last.currentId ? id.toUpperCase() : id))
      .join('');
  }

  test('stands when a flag moves the open patient to the top', () => {
    expect(after([listing('cabd')])).toBe('abCd');
  });

  test('drops those who leave and adds newcomers at the end', () => {
    expect(after([listing('eacd')])).toBe('aCde');
  });

  test('is taken afresh when the user sorts or reorders', () => {
    expect(after([listing('dcba', { sort: 'bed' })])).toBe('dCba');
    expect(after([listing('cabd', { roundOrder: 'cabd' })])).toBe('Cabd');
  });

  test('moves on when the open patient is discharged, or back at the end, and Undo turns it back', () => {
    expect(['abd', 'ab', ''].map((left) => after([listing(left)]))).toEqual(['abD', 'aB', '']);
    expect(['abd', ''].map((left) => after([listing(left), listing('abcd')]))).toEqual(['abCd', 'abCd']);
  });

  test('stays on a patient who moves to another area', () => {
    expect(after([listing('abd', { elsewhere: 'c' })])).toBe('abCd');
  });

  test('under a filter, follows those who passed it on opening', () => {
    const filtered = placeAt(listing('abcd'), 'a', ({ id }) => id !== 'b');
    expect(after([listing('abcde')], filtered)).toBe('Acde');
    expect(after([listing('dcba', { sort: 'bed' })], filtered)).toBe('dcA');
  });
});
