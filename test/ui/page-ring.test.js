import fc from 'fast-check';
import { idInSlot, moveRing, SLOTS } from '@/ui/pager/page-ring';

const ids = [...'abcdef'];
const slotsOf = (ring) => SLOTS.map((slot) => idInSlot(ring, ids, slot));

test('a turn leaves both pages in their slots, and a jump replaces the page in view', () => {
  const first = { currentId: 'a', turns: 0 };
  expect(slotsOf(first)).toEqual(['a', 'b', undefined]);
  expect(slotsOf(moveRing(first, ids, 'b', true))).toEqual(['a', 'b', 'c']);
  expect(slotsOf(moveRing(first, ids, 'b', false))).toEqual(['b', 'c', 'a']);
  expect(slotsOf(moveRing(first, ids, 'f', true))).toEqual(['f', undefined, 'e']);
});

test('the page after one that has left the list takes its place', () => {
  expect(moveRing({ currentId: 'gone', turns: 4 }, ids, 'a', true)).toEqual({ currentId: 'a', turns: 4 });
});

test('after any moves, the slot in view holds the current page between its neighbours', () => {
  fc.assert(
    fc.property(fc.array(fc.tuple(fc.constantFrom(...ids), fc.boolean()), { maxLength: 40, size: 'max' }), (moves) => {
      const ring = moves.reduce((now, move) => moveRing(now, ids, ...move), { currentId: 'd', turns: 0 });
      const index = ids.indexOf(ring.currentId);
      const around = [-1, 0, 1].map((side) => slotsOf(ring).at((ring.turns + side) % 3));
      expect(around).toEqual([ids[index - 1], ids[index], ids[index + 1]]);
    }),
  );
});
