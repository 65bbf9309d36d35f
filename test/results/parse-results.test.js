import fc from 'fast-check';
import { parseResults } from '@/results/parse-results';

const read = (text, known) =>
  parseResults(text, known).map((piece) =>
    piece.kind === 'result' ? `${piece.label}=${piece.value}` : `${piece.kind}: ${piece.text}`,
  );

test.each([
  ['Hb 84 Plt 76 INR 1.5 K 4.0', ['Hb=84', 'Plt=76', 'INR=1.5', 'K=4.0']],
  ['BP 92/58, HR 104, SpO2 94% 2L, T 37.9', ['BP=92/58', 'HR=104', 'SpO2=94% 2L', 'T=37.9']],
  [
    'HbA1c 58  B12 310  trop <5  BE -4.2  K 5.9 (haemolysed)',
    ['HbA1c=58', 'B12=310', 'trop=<5', 'BE=-4.2', 'K=5.9 (haemolysed)'],
  ],
  ['CRP: 142 mg/L; WCC 11,200; Ca 2,15', ['CRP=142 mg/L', 'WCC=11,200', 'Ca=2,15']],
  ['هيموغلوبين ٩٫٤', ['هيموغلوبين=٩٫٤']],
  ['صوديوم ١٣١، ضغط الدم ١٢٠/٨٠', ['صوديوم=١٣١', 'ضغط الدم=١٢٠/٨٠']],
  ['na 131 k 4.1 mg 0.7', ['na=131', 'k=4.1', 'mg=0.7']],
  ['Sats 94% on 2 L RR 18', ['Sats=94% on 2 L', 'RR=18']],
  ['Hb 84 was 96 Alk phos 120', ['Hb=84 was 96', 'Alk phos=120']],
  ['Ca 2.15 Corrected Ca 2.31 RR 18 O2 sats 94%', ['Ca=2.15', 'Corrected Ca=2.31', 'RR=18', 'O2 sats=94%']],
  ['glucose 6.1 fasting Na 131 fasting glucose 5', ['glucose=6.1 fasting', 'Na=131', 'fasting glucose=5']],
  ['Na 131 K haemolysed Urea 8', ['Na=131', 'text: K haemolysed', 'Urea=8']],
  ['Afebrile HR 110 AF BP 100/60', ['text: Afebrile', 'HR=110 AF', 'BP=100/60']],
  ['Urine osm 450, Na 20', ['Urine osm=450', 'text: Na 20']],
  ['Urine output 30 ml/h, HR 88', ['Urine output=30 ml/h', 'HR=88']],
  ['CSF:\nWCC 400\nBloods:\nWCC 12', ['text: CSF:', 'text: WCC 400', 'text: Bloods:', 'WCC=12']],
  ['Hb 84. Plt 76.', ['Hb=84', 'Plt=76']],
  ['WBC 11.2 x 10^9/L 4.0 - 11.0', ['WBC=11.2 x 10^9/L', 'range: WBC 4.0 - 11.0']],
  ['Hb\t84\tg/L\tRef 115-165', ['Hb=84 g/L', 'range: Hb Ref 115-165']],
  ['Na=131,K=4.2', ['Na=131', 'K=4.2']],
  ['COVID negative, eGFR >90', ['COVID=negative', 'eGFR=>90']],
  ['Hb 84, CXR: 2 small effusions, no line', ['Hb=84', 'text: CXR: 2 small effusions, no line']],
  ['Hb 84 CXR clear', ['Hb=84', 'text: CXR clear']],
  [
    'Sodium\t131\tmmol/L\t135-145\nCRP\t142\tmg/L\t<5\tH',
    ['Sodium=131 mmol/L', 'range: Sodium 135-145', 'CRP=142 mg/L H', 'range: CRP <5'],
  ],
  [
    'White cell count   11.2   x10^9/L   4.0 - 11.0',
    ['White cell count=11.2 x10^9/L', 'range: White cell count 4.0 - 11.0'],
  ],
  [
    'Calcium (adjusted) 2.15 L (2.20-2.60) mmol/L',
    ['Calcium (adjusted)=2.15 L mmol/L', 'range: Calcium (adjusted) (2.20-2.60)'],
  ],
])('%j', (text, pieces) => expect(read(text)).toEqual(pieces));

test.each([
  'CXR: 2 small effusions',
  'CT shows 3 cm mass',
  'Transfuse if Hb 70',
  'Na 131 128',
  'Urine: osm 450, Na 20',
  'On admission Na 121, K 5.9',
  'Yesterday: Hb 96, Plt 80',
  '6/1 Hb 96, CRP 200',
  'Aim sats 88-92%, MAP >65',
  'CRP 212 >142',
  'Na131 K4.2 Cr 88',
  'sats 88-92%',
  '07/01 Hb 84',
  'Collected 07/01/2027 08:30',
  'K 5.9 repeated Na 131',
  'INR\t\t\t<1.2',
  'Potassium  mmol/L  3.5-5.3',
])('%j is kept as text', (text) => expect(read(text)).toEqual([`text: ${text}`]));

test('a label of two small words is known once it has been used', () => {
  expect(read('hb 84 alk phos 120', ['Alk Phos'])).toEqual(['hb=84', 'alk phos=120']);
});

const label = fc.constantFrom('Hb', 'K', 'B12', 'HbA1c', 'SpO2', 'trop', 'Mg', 'T', 'C3', 'Alk phos', 'صوديوم');
const value = fc.constantFrom(
  '84',
  '4.0',
  '<5',
  '-4.2',
  '92/58',
  '94% 2L',
  '11,200',
  '2,15',
  '٩٫٤',
  '142 mg/L',
  '5.9 (haemolysed)',
);
const gap = fc.constantFrom(' ', '  ', ', ', '; ', '\n', '، ');

test('no number ever moves to another label', () => {
  fc.assert(
    fc.property(fc.array(fc.tuple(label, fc.constantFrom(' ', ': ', '='), value, gap)), (typed) => {
      expect(read(typed.flat().join(''))).toEqual(typed.map(([name, , said]) => `${name}=${said}`));
    }),
  );
});

test('every character of any input is in a label, a value or the kept line, separators aside', () => {
  const letters = (text) => [...text.replace(/[\s.,;،؛|:=\p{Cf}\ufffc]/gu, '')].sort().join('');
  const noise = fc.oneof(
    fc.string({ unit: 'grapheme', maxLength: 4 }),
    fc.constantFrom('\t', '(', ')', '135-145', 'on', 'small', ':', '.'),
  );
  fc.assert(
    fc.property(fc.array(fc.oneof(label, value, gap, gap, noise), { maxLength: 30, size: 'max' }), (parts) => {
      // A range repeats the label of the result before it.
      let named = '';
      const kept = parseResults(parts.join('')).map((piece) =>
        piece.kind === 'result'
          ? (named = piece.label) + piece.value
          : piece.text.slice(piece.kind === 'range' ? named.length : 0),
      );
      expect(letters(kept.join(''))).toBe(letters(parts.join('')));
    }),
  );
});
