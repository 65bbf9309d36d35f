import fc from 'fast-check';
import { planRows } from '@/ui/row-plan';

const items = Array.from({ length: 100 }, (_, id) => ({ id }));
const narrowedTo = (passes) => ({ items, shown: items.filter(({ id }) => passes(id)) });
const everyone = narrowedTo(() => true);
const idsOf = (rows) => rows.map(({ id }) => id);
const showing = ({ kept, rest, stateOf }) => idsOf([...kept, ...rest]).filter((id) => stateOf(id) === 'shown');

test('the first frame mounts one screenful', () => {
  const { kept, rest } = planRows(everyone, { items: [], shown: [] });
  expect([...kept, ...rest]).toEqual(items.slice(0, 10));
});

test('a search shows its kept rows without mounting or dropping any, and the others next', () => {
  const tenths = narrowedTo((id) => id % 10 === 9);
  const { kept, rest } = planRows(everyone, everyone);
  expect(planRows(tenths, everyone)).toMatchObject({ kept, rest });
  expect(showing({ ...planRows(tenths, everyone), rest: [] })).toEqual([9, 19, 29, 39]);
  expect(planRows(tenths, tenths)).toMatchObject({ kept, rest: tenths.shown.slice(4), room: 6 });
});

test('a match far down the list shows in the first frame', () => {
  const far = narrowedTo((id) => id === 90);
  expect(planRows(far, everyone)).toMatchObject({ rest: [{ id: 90 }], room: 10 });
});

test('no frame shows a row that is filtered out or misplaced, and a list that has caught up is whole', () => {
  const narrowing = fc
    .shuffledSubarray(items)
    .chain((sorted) => fc.subarray(sorted).map((shown) => ({ items: sorted, shown })));
  fc.assert(
    fc.property(narrowing, narrowing, (wanted, drawn) => {
      const [wantedIds, atFirst] = [idsOf(wanted.shown), showing(planRows(wanted, drawn))];
      expect(atFirst).toEqual(wantedIds.filter((id) => atFirst.includes(id)));
      expect(atFirst[0]).toBe(wantedIds[0]);
      expect(showing(planRows(wanted, wanted))).toEqual(wantedIds);
    }),
  );
});
