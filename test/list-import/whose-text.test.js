import { result } from '@/db/schema';
import { correctionsTo, withCorrection } from '@/list-import/read/kept-corrections';
import { htmlTable } from '@/list-import/source/html-table';
import { textTable } from '@/list-import/source/text-table';
import { wordFile, wordRows } from './documents';
import { pick, read, readTable, tableOf } from './support';
import { wardWith } from './ward';

const WARD = ['Bed 1 Tom Reed 70M COPD', 'Bed 2 Ann Lowe 81F UTI', 'Bed 3 Joe Marsh 77M CCF'];
const ARABIC_WARD = ['سرير ١ ليلى حسن ٣٠ سنة ربو', 'سرير ٢ سامي خالد ٦٠ سنة جلطة'];

test.each([
  [WARD, ['', 'Allergies: penicillin']],
  [WARD, ['Allergies: Mrs Lowe - penicillin']],
  [WARD, ['Jobs:', '- Tom Reed: ABG', '- stop gentamicin']],
  [WARD, ['Jobs:', '- tom: ABG']],
  [WARD, ['Plan: ABG for Tom']],
  [WARD, ['To do: bed 1 ABG, bed 2 TWOC']],
  [WARD, ['mrs khan in side room, c diff', 'allergy: vanc']],
  [WARD, ['Side room Hugh Tran, C diff', 'Allergies: gentamicin']],
  [WARD, ['Stopped:', '- Warfarin', 'Done:', '- Gentamicin']],
  [WARD, ['Social:', '- Lives alone']],
  [WARD, ['- REED needs a level']],
  [['B1 Tom Reed 70M COPD', 'B2 Ann Lowe 81F UTI'], ['- Chase K for B1']],
  [ARABIC_WARD, ['- ليلى تحتاج صورة']],
  [ARABIC_WARD, ['المطلوب:', '- صورة صدر ليلى حسن']],
])('what may be another patient’s stays out of the last one’s fields: %j %j', (ward, tail) => {
  const { patients, notes } = read(...ward, ...tail);
  expect(patients.map(({ values, jobs }) => [values.allergies, jobs])).toEqual(ward.map(() => [undefined, []]));
  expect(notes.join()).toContain(tail.at(-1).replace('- ', (dash, at) => (at ? dash : '')));
});

test('a line that names its own patient or bed is theirs', () => {
  expect(read(...WARD, 'Plan: weigh Mr Marsh; keep Joe in bed 3').patients[2].jobs).toHaveLength(2);
});

test('another patient’s job on a first line is set aside too', () => {
  const { patients, notes } = read(WARD[0], `${WARD[1]}. Plan: level for Tom Reed`);
  expect([patients[1].jobs, notes]).toEqual([[], ['level for Tom Reed']]);
});

test.each([
  'Consultant: Mr Hughes',
  'Consultant: Dr Reed',
  'Social: lives with son Tom',
  'Moved from bed 7',
  'Stepdown from ICU bed 1',
  'Head of bed 30 degrees',
  '',
])('after “%s”, a patient’s own allergy and plan are still theirs', (line) => {
  const { patients } = read(WARD[0], WARD[1], line, 'Allergy - latex', 'Plan: d/w Mr Hughes', WARD[2]);
  expect(patients).toMatchObject([{}, { values: { allergies: 'latex' }, jobs: ['d/w Mr Hughes'] }, {}]);
});

test('a heading is read with the words that qualify it', () => {
  const tiers = ['Bed,Patient,,Next of kin,,Dx', ',Name,Age,Name,Phone,', '1,Rosa Keane,78,Tom Keane,0770,CAP'];
  expect(read(...tiers).values).toEqual([{ name: 'Rosa Keane', bed: '1', ageYears: 78, diagnosis: 'CAP' }]);
  const { patients } = read('Name,Meds (stopped),Meds (current),Jobs (done)', 'Rosa Keane,Warfarin,Apixaban,ECG');
  expect(patients).toMatchObject([{ values: { medications: 'Apixaban' }, jobs: [] }]);
});

test('a bay ends with its ward', () => {
  const rows = ['Ward 7,A,1,Bob Adams', ',,2,Dan Cole', ',B,1,Fay Evans', 'Ward 9,,1,Hal Gray', ',,2,Jo Ives'];
  expect(read('Ward,Bay,Bed,Name', ...rows).values.map(({ bed }) => bed)).toEqual(['A-1', 'A-2', 'B-1', '1', '2']);
});

test('the team and those who have left aren’t added unasked', () => {
  const rows = ['1,Rosa Keane,871', 'FY1,Sam Cole,', 'Discharged - results to chase,,', '2,Idris Bello,872'];
  expect(read('Bed,Name,MRN', ...rows).doubts).toEqual([undefined, 'unclear', 'gone']);
});

test('two babies with the same details stay two', () => {
  const { values, remarks } = read('Room,Name,DOB', '4,BB Jones,2027-01-02', '4,BB Jones,2027-01-02');
  expect([values.length, remarks]).toEqual([2, ['name maybeTwin']]);
});

test.each(['mother', 'no longer', 'possibly', '?'])('“%s allergic to” is no allergy of the patient’s', (before) => {
  const { values, remarks } = read(`Bed 1 Tom Reed 70M asthma, ${before} allergic to penicillin`);
  expect(values[0].allergies).toBeUndefined();
  expect([values[0].diagnosis, remarks]).toEqual([
    `asthma, ${before} allergic to penicillin`,
    ['diagnosis mentionsAllergy'],
  ]);
});

test('a death or a move in place of a diagnosis leaves the row to be ticked', () => {
  const lines = [WARD[0], 'Bed 2 Ann Lowe 81F RIP 03:10', 'Bed 3 Joe Marsh 77M moved to bed 6'];
  expect(read(...lines).doubts).toEqual([undefined, 'gone', 'unclear']);
});

test('a cell that is merged down two patients is marked, unless it is their ward', () => {
  const { patients } = readTable(
    htmlTable(`<table><tr><th>Ward<th>Bed<th>Name<th>Allergies
      <tr><td rowspan=2>AMU<td>21<td>Kay Moss<td rowspan=2>NKDA<tr><td>22<td>Li Wei</table>`),
  );
  expect(patients.map(({ remarks }) => remarks)).toEqual([
    [],
    [{ role: 'allergies', written: 'NKDA', cause: 'fromAbove' }],
  ]);
});

test('a power of ten stays one', async () => {
  const raised =
    '<w:p><w:r><w:t>12 x10</w:t></w:r><w:r><w:rPr><w:vertAlign w:val="superscript"/></w:rPr><w:t>9</w:t></w:r></w:p>';
  const [word] = await pick(
    Buffer.from(
      wordFile(
        wordRows([
          ['Name', 'Dx'],
          ['Kay Moss', { xml: raised }],
        ]),
      ),
    ),
  );
  const page = htmlTable('<table><tr><th>Name<th>Dx<tr><td>Kay Moss<td>12 x10<sup>9</sup>, 2<sup>nd</sup></table>');
  expect([word, page].map((table) => readTable(table).values[0].diagnosis)).toEqual(['12 x10^9', '12 x10^9, 2nd']);
});

test.each(['Closed for cleaning', 'Reserved for ITU stepdown', 'Awaiting admission', 'محجوز للعمليات'])(
  '“%s” is an empty bed',
  (name) => expect(read('Bed,Name,Age', '01,Kay Moss,40', `02,${name},`).skips).toEqual(['3 emptyBed']),
);

test('a column is read by what stands in and beside it', () => {
  const { values } = read('Name,Age,BG,Gest,EDD', 'Kay Moss,سنتين,O+,34,20/02/2027');
  expect(values).toEqual([{ name: 'Kay Moss', ageYears: 2 }]);
});

const resultsOf = ({ patients }) =>
  patients.flatMap(({ results }) => results.map(({ text, takenAt }) => [text, takenAt?.slice(0, 10)]));

test('a word under a test’s name keeps that name, and each date on a line keeps its own results', () => {
  expect(resultsOf(read('Name,K,Bloods', 'Kay Moss,haemolysed,5 Jan Hb 120 6 Jan Hb 82', 'Li Wei,,awaited'))).toEqual([
    ['K haemolysed', undefined],
    ['Hb 120', '2027-01-05'],
    ['Hb 82', '2027-01-06'],
    ['awaited', undefined],
  ]);
});

test('results in an earlier day’s message are that day’s, and a patient who is listed again is marked', () => {
  const reading = read(
    ...['[06/01/2027, 07:02] Dr Amal: Bed 12 Hassan Ali 54M pancreatitis', 'Bloods: K 6.1'],
    ...['[07/01/2027, 07:05] Dr Amal: Bed 15 Hassan Ali 54M pancreatitis', 'Bloods: K 4.0'],
  );
  expect(resultsOf(reading)).toEqual([
    ['K 6.1', '2027-01-06'],
    ['K 4.0', undefined],
  ]);
  expect(reading.remarks).toEqual(['name maybeTwin']);
});

test.each(['CRP 200, Na 120, Mg 0.5', 'Mg 0.5; CRP 200, Na 120', 'CRP 200, Na 120 Mg 0.5'])(
  'a cell that has grown to “%s” adds only its new result',
  async (grown) => {
    const ward = await wardWith();
    const now = () => ({ takenAt: ward.ports.clock.now().toISOString() });
    for (const bloods of ['CRP 200, Na 120', grown])
      await ward.bring(['Name\tMRN\tBloods', `Ana Ruiz\t1\t${bloods}`], now);
    expect((await ward.rows(result)).map(({ label }) => label)).toEqual(['CRP', 'Na', 'Mg']);
  },
);

test('a patient can be split from the one above', () => {
  const hidden = 'mrs khan, c diff';
  const { values, doubts } = readTable(textTable([...WARD, hidden, 'Allergy: vancomycin'].join('\n'), [hidden]));
  expect(values.slice(2)).toEqual([
    { name: 'Joe Marsh', bed: '3', ageYears: 77, sex: 'M', diagnosis: 'CCF' },
    { name: 'mrs khan', diagnosis: 'c diff', allergies: 'vancomycin' },
  ]);
  expect(doubts[3]).toBe('unclear');
});

test('a correction follows its row while the rest of the text changes, and never passes to another row', () => {
  const edit = (line) => ({ edit: { written: { name: 'Ann Lowe', allergies: 'Latex' }, lines: [line] } });
  const kept = withCorrection(tableOf(...WARD), {}, 2, edit(2));
  expect(correctionsTo(tableOf('Bed 9 Li Wei 50F gout', ...WARD), kept)).toEqual({ 3: edit(3) });
  expect(correctionsTo(tableOf(WARD[0], WARD[2]), kept)).toEqual({});

  const joined = withCorrection(tableOf(...WARD), {}, 3, { as: 'joined' });
  expect(correctionsTo(tableOf(WARD[1], WARD[2]), joined)).toEqual({ 2: { as: 'joined' } });
  expect(correctionsTo(tableOf(WARD[0], WARD[2]), joined)).toEqual({ 2: {} });
});
