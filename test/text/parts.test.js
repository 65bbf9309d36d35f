import fc from 'fast-check';
import { firstParts, partsOf } from '@/text/parts';

const SIZE = { lines: 3, lineLength: 4 };
const TEXT = fc.string({ unit: fc.constantFrom('a', 'ب', '1', ' ', '\n', '🫀'), size: 'medium' });

test('parts lose nothing, split no character and never outgrow their size', () => {
  fc.assert(
    fc.property(TEXT, (text) => {
      const parts = partsOf(text, 'ltr', SIZE).map((part) => part.map((paragraph) => paragraph.text));
      expect(parts.flat().join('')).toBe(text.replaceAll('\n', ''));
      expect(parts.filter((part) => part.length > 3 || part.join('').length > 12)).toEqual([]);
      expect(parts.flat().filter((piece) => !piece.isWellFormed())).toEqual([]);
    }),
  );
});

test('the first parts are the start of the text, and say so unless they are all of it', () => {
  fc.assert(
    fc.property(TEXT, fc.integer({ min: 1, max: 9 }), (text, count) => {
      const { runs, more } = firstParts(text, 'ltr', SIZE, count);
      const shown = runs.map((run) => run.text).join('');
      expect(text.replaceAll('\n', '').startsWith(shown.replaceAll('\n', ''))).toBe(true);
      expect(more).toBe(partsOf(text, 'ltr', SIZE).length > count);
    }),
  );
});

test('a long paragraph is cut after a space, and keeps its direction', () => {
  expect(partsOf('جرعة 5 mg at night', 'ltr', SIZE).flat()).toEqual([
    { direction: 'rtl', text: 'جرعة 5 mg ' },
    { direction: 'rtl', text: 'at night' },
  ]);
});
