import fc from 'fast-check';
import { dischargePatient } from '@/patients/discharge';
import { searchPatients } from '@/search/search-patients';
import { matchesSearch, searchKeyOf, searchTerms } from '@/text/search-key';
import { wardOf } from '../support/notebook';

const PATIENTS = [
  'أحمد',
  'Omar Ali Hassan',
  "Sam O'Brien",
  'Mona El-Sayed',
  'فاطمة مُصْطَفَى',
  'یاسمین کریم',
  'مؤمن وائل',
  'عبد الله نور',
  'عبدالرحمن',
  'خالد السيد',
  'حسين زهراني',
  'روبرـــت',
  'Søren Łukasz Đorđe',
  'Yılmaz Straße',
  'Ægir Œuvre Þórður',
  'Ki\u200bra\u200f',
  'Nour Al Din',
  '100% Jo_e',
  'Tim "Tiny" Ng',
  { name: 'Bed twelve', bed: '12' },
  { name: 'Bed spaced', bed: 'c 2' },
  { name: 'Bed three-two', bed: '3-2' },
  { name: 'With zeros', mrn: '00123' },
  { name: 'With prefix', mrn: 'H-2210' },
];

let ward;
beforeAll(async () => (ward = await wardOf(PATIENTS)));

const found = async (query, { notebook } = ward) =>
  (await notebook.read((reader) => searchPatients(reader, query))).map(({ name }) => name);

test.each([
  ['أحمد', ['احمد', 'إحمد', 'ٱحمد', 'أَحْمَد']],
  ['Omar Ali Hassan', ['Hassan', 'has om', '  OMAR   ali ']],
  ["Sam O'Brien", ['obri', 'brien', "o'b", 'O’Brien']],
  ['Mona El-Sayed', ['sayed', 'elsayed', 'el sayed', 'el-say']],
  ['فاطمة مُصْطَفَى', ['فاطمه', 'مصطفي', 'فاطمہ', 'فاطمۀ', 'مصطفے']],
  ['یاسمین کریم', ['ياسمين', 'كريم']],
  ['مؤمن وائل', ['مومن', 'وايل']],
  ['عبد الله نور', ['عبدالله', 'عبد الله']],
  ['عبدالرحمن', ['عبد الرحمن', 'رحمن']],
  ['خالد السيد', ['سيد', 'السيد']],
  ['حسين زهراني', ['الزهراني']],
  ['روبرـــت', ['روبرت']],
  ['Søren Łukasz Đorđe', ['soren lukasz dorde']],
  ['Yılmaz Straße', ['YILMAZ strasse']],
  ['Ægir Œuvre Þórður', ['aegir oeuvre thordur']],
  ['Ki\u200bra\u200f', ['kira', '\u200eki\u200dra']],
  ['Nour Al Din', ['aldin', 'al-din']],
  ['100% Jo_e', ['100%', 'jo_']],
  ['Tim "Tiny" Ng', ['tiny', '"tiny"']],
  ['Bed twelve', ['12', '١٢', '۱۲']],
  ['Bed spaced', ['C2', 'c 2']],
  ['Bed three-two', ['3-2']],
  ['With zeros', ['001', '٠٠١٢٣']],
  ['With prefix', ['h-22', 'H2210']],
])('finds %s, as it was typed, in every area and in its own list', async (name, queries) => {
  const listed = await ward.listed();
  for (const query of queries) {
    const inList = listed
      .filter(({ searchKey }) => matchesSearch(searchKey, searchTerms(query)))
      .map((row) => row.name);
    expect([query, await found(query), inList]).toEqual([query, [name], [name]]);
  }
});

test.each(['%', '_', "'", 'j_', '%a', 'assan', 'alih', '32', '123', "x' OR 1=1 --", '', 'a '.repeat(5000)])(
  'query %# finds nobody',
  async (query) => {
    expect(await found(query)).toEqual([]);
  },
);

test('a discharged patient is found for 30 days, and then only leaves search', async () => {
  const own = await wardOf(['Amina']);
  await dischargePatient(own.notebook, own.ids[0]);
  own.ports.clock.set('2027-02-06T08:59');
  expect(await found('amina', own)).toEqual(['Amina']);
  own.ports.clock.set('2027-02-06T09:01');
  expect(await found('amina', own)).toEqual([]);
  expect(await own.record(own.ids[0])).toMatchObject({ name: 'Amina' });
});

test('any name is found by the starts of its words, in any order', () => {
  const word = fc.string({ unit: fc.constantFrom(..."abelÉøß'-.%أالعبدوةىَ١2"), minLength: 1, maxLength: 6 });
  fc.assert(
    fc.property(fc.array(fc.tuple(word, fc.integer({ min: 1, max: 6 })), { minLength: 1, maxLength: 4 }), (words) => {
      const key = searchKeyOf({ name: words.map(([text]) => text).join(' '), mrn: null, bed: null });
      const query = words
        .map(([text, length]) => text.slice(0, length))
        .reverse()
        .join(' ');
      expect(matchesSearch(key, searchTerms(query))).toBe(true);
    }),
    { numRuns: 2000 },
  );
});
