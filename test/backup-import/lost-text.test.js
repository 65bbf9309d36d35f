import fc from 'fast-check';
import { contains } from '@/earlier-versions/lost-text';

test('a text contains another exactly when it holds its words in a row', () => {
  const words = (maxLength) =>
    fc.array(fc.constantFrom('a', 'aa', 'ab'), { minLength: 1, maxLength }).map((each) => each.join(' '));
  fc.assert(
    fc.property(words(12), words(4), (whole, part) => {
      expect(contains(whole, part)).toBe(` ${whole} `.includes(` ${part} `));
    }),
  );
});

test('a run of one letter at the length limit is told from a shorter run', () => {
  const part = 'a'.repeat(60_000);
  expect([contains('a'.repeat(200_000), part), contains(`${part}${part} ${part}`, part)]).toEqual([false, true]);
});
