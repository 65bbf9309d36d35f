import fc from 'fast-check';
import { addArea } from '@/areas/area-queries';
import { exactMatcher } from '@/finding/exact-match';
import { searchPatients } from '@/finding/search-notebook';
import { dischargePatient } from '@/patients/discharge';
import { readRosters } from '@/patients/roster';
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

test.each(['%', '_', "'", 'j_', '%a', 'assan', 'alih', '32', '23', "x' OR 1=1 --", '', 'a '.repeat(5000)])(
  'query %# finds nobody',
  async (query) => {
    expect(await found(query)).toEqual([]);
  },
);

describe('as a caller says it', () => {
  const BEDS = {
    AMU: ['3', '30', 'C-7', 'Bed 14'],
    'Ward 3': ['B2', '3-2', '32', 'Bay 4 Bed 6'],
    'Ward 7 Cardiology': ['3', 'A9'],
    'ICU 1': ['2'],
    'ICU 2': ['2'],
    'قسم الباطنة': ['٨'],
  };
  const MRNS = ['00845521', 'RX-0077310', '943 476 5919', '561234'];
  let hospital;
  beforeAll(async () => {
    hospital = await wardOf([...MRNS.map((mrn) => ({ name: `=${mrn}`.replaceAll(/[ -]/g, '_'), mrn })), 'Amu Ward']);
    for (const [areaName, beds] of Object.entries(BEDS)) {
      const areaId = await addArea(hospital.notebook, areaName);
      for (const bed of beds) await hospital.add({ name: 'Someone', areaId, bed });
    }
  });

  async function hitsFor(query) {
    const hits = await hospital.notebook.read((reader) => searchPatients(reader, query));
    const isMatch = exactMatcher(query);
    const rosters = await hospital.notebook.read(readRosters);
    const inLists = rosters.flatMap(({ area, entries }) => entries.filter((entry) => isMatch(entry, area.name)));
    expect(inLists.map(({ id }) => id).sort()).toEqual(hits.map(({ id }) => id).sort());
    return hits;
  }

  test.each([
    [
      ['bed 3', 'Bed3', 'سرير ٣', 'in bed no. 3'],
      ['AMU/3', 'Ward 7 Cardiology/3', 'AMU/30', 'Ward 3/3-2', 'Ward 3/32'],
    ],
    [
      ['AMU 3', 'bed 3 on AMU', 'amu, bed 3', '3 amu', 'bed 3 on the am'],
      ['AMU/3', 'AMU/30'],
    ],
    [['C7', 'c 7', 'C-7', 'bed c 7', 'bed 7', 'AMU 7', 'someone c7 amu'], ['AMU/C-7']],
    [['b-2', 'B2', 'ward 3 b2'], ['Ward 3/B2']],
    [['14', 'bed 14'], ['AMU/Bed 14']],
    [['3-2', 'bed 3/2', '3 2'], ['Ward 3/3-2']],
    [['32', 'bed 32'], ['Ward 3/32']],
    [['bay 4 bed 6', 'bed 6', 'bay 4'], ['Ward 3/Bay 4 Bed 6']],
    [['ward 7 bed 3', 'cardio 3', 'bed 3 on 7', 'ward 7 3'], ['Ward 7 Cardiology/3']],
    [['ward 3 bed 3'], ['Ward 3/3-2', 'Ward 3/32']],
    [['icu 2 bed 2', 'bed 2 in ICU 2'], ['ICU 2/2']],
    [['سرير 8 في الباطنة', 'باطنه ٨'], ['قسم الباطنة/٨']],
    [['bed 9 on AMU', 'ward 9 bed 3', 'bed 5', 'cardiology', 'car 3'], []],
  ])('place: %j', async (queries, places) => {
    for (const query of queries)
      expect([query, (await hitsFor(query)).map(({ areaName, bed }) => `${areaName}/${bed}`)]).toEqual([query, places]);
  });

  test.each([
    [['5521', '45521', '845521', '000845521', '0084-5521', '84 55 21', '٥٥٢١', 'MRN 5521', '8455'], ['00845521']],
    [['7310', '77310', '0077310', 'rx77310', 'RX 0077310', 'rx-77310', 'rx'], ['RX-0077310']],
    [['9434765919', '943-476-5919', '476 5919', '5919'], ['943 476 5919']],
    [['H561234', '0561234', '1234'], ['561234']],
    [['521', '4552', 'QT77310', '0000', 'H1234'], []],
  ])('number: %j', async (queries, mrns) => {
    for (const query of queries) expect([query, (await hitsFor(query)).map(({ mrn }) => mrn)]).toEqual([query, mrns]);
  });

  test.each(['amu', 'ward', 'amu ward'])('"%s" is a name, though an area has it too', async (query) => {
    expect(await hitsFor(query)).toMatchObject([{ name: 'Amu Ward' }]);
  });

  test('the longest search that is taken fits a statement', async () => {
    expect(await hitsFor(`amu icu cardio ${'1 a '.repeat(48)}`)).toEqual([]);
  });
});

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
    {
      numRuns: 2000,
      examples: [
        [
          [
            ['al', 2],
            ["'a", 2],
          ],
        ],
        [[["ابوa'b", 6]]],
      ],
    },
  );
});

test.each([
  ['01', ['bed 1', '1', '01', 'AMU1', 'amu-1', 'Mrs Lowe'], ['001', 'icu1']],
  ['3', ['bed 03'], ['30']],
  ['C07', ['C7', 'the lady in C7'], ['C70']],
  ['C-7', ['bay C bed 7', 'bed 7 in bay C', 'bay c'], ['bay D bed 7']],
  ['12-A', ['room 12 bed A', 'room 12'], ['room 12 bed B']],
  ['٥-٢', ['غرفة ٥ سرير ٢'], ['52']],
  ['SR2', ['side room 2'], ['side room 3']],
  ['Side room 2', ['side room 2'], []],
])('bed %s is found as it is spoken', async (bed, finding, missing) => {
  const own = await wardOf([]);
  await own.add({ name: 'Ann Lowe', bed, areaId: await addArea(own.notebook, 'AMU') });
  for (const query of [...finding, ...missing])
    expect([query, await found(query, own)]).toEqual([query, finding.includes(query) ? ['Ann Lowe'] : []]);
});
