import fc from 'fast-check';
import { zipSync } from 'fflate';
import { writeXlsx } from 'hucre/xlsx';
import { MEGABYTE } from '@/list-import/refusal';
import { pickList } from '@/list-import/source/pick-list';
import { choosingRole, ROLES, withRoles } from '@/list-import/table';
import { htmlRows, wordFile, wordRows } from './documents';
import { pick, readTable, tableOf } from './support';

const LIST = 'Bed\tName\r\n1\tليلى Öz\r\n';
const utf16 = () => Buffer.from(`\ufeff${LIST}`, 'utf16le');
const listOf = (rows) => `Bed,Name\n${Array.from({ length: rows }, (_, bed) => `${bed},Ana Ruiz\n`).join('')}`;

test.each([
  ['UTF-8', Buffer.from(LIST)],
  ['UTF-8 with a mark', Buffer.from(`\ufeff${LIST}`)],
  ['UTF-16LE', utf16()],
  ['UTF-16BE', utf16().swap16()],
])('%s is read', async (_, bytes) => {
  const [table] = await pick(bytes);
  expect(readTable(table).values).toEqual([{ bed: '1', name: 'ليلى Öz' }]);
});

test.each([
  ['encoding', 0, () => Buffer.from('Bed,Name\n1,Inès', 'latin1')],
  ['encoding', 0, () => Buffer.from('Bed,Name', 'utf16le')],
  ['empty', 0, () => Buffer.from(',,\n')],
  ['notAList', 0, () => Buffer.from('<html><table>')],
  ['notAList', 0, () => Buffer.from('%PDF-1.7\xe2\xe3', 'latin1')],
  ['sideways', 0, () => Buffer.from('Name,Ana Ruiz\nBed,1\nMRN,7')],
  ['oldWorkbook', 0, () => Buffer.from('d0cf11e0a1b11ae1', 'hex')],
  ['damagedFile', 0, () => zipSync({ 'content.xml': Buffer.from('<a/>') })],
  ['empty', 0, () => wordFile()],
  ['rows', 2000, () => wordFile(wordRows([['Bed', 'Name'], ...Array(2001).fill(['1', 'Ana Ruiz'])]))],
  ['rows', 2000, () => Buffer.from(htmlRows([['Bed', 'Name'], ...Array(2001).fill(['1', 'Ana Ruiz'])]))],
  ['columns', 200, () => Buffer.from('<table><td colspan=999999999>Name')],
  ['notAList', 0, () => Buffer.from('<table><tr><td>'.repeat(1000))],
  ['unpackedMegabytes', 25, () => zipSync({ 'word/document.xml': Buffer.alloc(26 * MEGABYTE) }, { level: 1 })],
  ['rows', 2000, () => Buffer.from(listOf(2001))],
  ['columns', 200, () => Buffer.from(`Bed,Name${',x'.repeat(199)}`)],
  ['rows', 2000, () => Buffer.from(`Bed,Name${',\r'.repeat(100_000)}`)],
  ['columns', 200, () => Buffer.from(`Bed,Name\n${','.repeat(4 * MEGABYTE)}`)],
  ['megabytes', 5, () => Buffer.alloc(5 * MEGABYTE + 1, 'a')],
  ['unpackedMegabytes', 25, () => zipSync({ 'xl/workbook.xml': Buffer.alloc(26 * MEGABYTE) }, { level: 1 })],
])('a file is refused for its cause: %s', async (reason, figure, bytes) => {
  expect(await pick(bytes())).toMatchObject([{ refusal: { reason, figure } }]);
});

test('2,000 rows are within the limit', () => {
  expect(tableOf(listOf(2000)).rows).toHaveLength(2000);
});

test('empty cells as far as a sheet’s last column, and commas within quotes, aren’t columns', () => {
  const pmh = 'a,'.repeat(20_000);
  const table = tableOf('Name,PMH', `Ana Ruiz${','.repeat(16_383)}`, `Ben Osei,"${pmh}"`);
  expect(readTable(table).values).toEqual([{ name: 'Ana Ruiz' }, { name: 'Ben Osei', pmh }]);
});

test('the copy is deleted even if it can’t be read', async () => {
  const file = { size: 1, read: () => Promise.reject(new Error('I/O')), remove: jest.fn() };
  await expect(pickList({ pick: async () => file })).rejects.toThrow('I/O');
  expect(file.remove).toHaveBeenCalled();
});

const workbook = () =>
  writeXlsx({
    sheets: [
      { name: 'Old', hidden: true, rows: [['Name'], ['Gone Long']] },
      { name: 'Blank', rows: [] },
      { name: 'Spare', hidden: true, rows: [] },
      {
        name: 'Today',
        rows: [
          ['Ward', 'Name', 'MRN', 'DOB'],
          ['East', 'Ana Ruiz', 417, new Date('1961-04-05T00:00Z')],
          [null, 'Ben Osei', 120000004567],
          [null, 'Cy Dunn'],
          [null, 'Di Moss'],
        ],
        merges: [{ startRow: 1, endRow: 2, startCol: 0, endCol: 0 }],
        rowDefs: new Map([[3, { hidden: true }]]),
        cells: new Map([
          ['1,2', { value: 417, style: { numFmt: '00000' } }],
          ['4,1', { value: 'Di Moss', style: { font: { strikethrough: true } } }],
        ]),
      },
      { name: 'Rota', rows: [['Monday']] },
    ],
  });

test('a workbook is read as it looks', async () => {
  const tables = await pick(await workbook());
  expect(tables.map(({ sheet }) => sheet)).toEqual(['Today', 'Rota']);
  expect(tables.map(({ hiddenSheets }) => hiddenSheets)).toEqual([['Old'], ['Old']]);
  expect(readTable(tables[0]).patients).toMatchObject([
    { ward: 'East', values: { name: 'Ana Ruiz', mrn: '00417', dob: '1961-04-05' } },
    { ward: 'East', values: { mrn: '120000004567' } },
    { ward: '', doubt: 'hidden' },
    { doubt: 'struck' },
  ]);
});

test.each(['hidden', 'veryHidden'])('a workbook whose only list is %s is refused for that cause', async (state) => {
  const list = { name: 'Ward', [state]: true, rows: [['Name'], ['Ana Ruiz']] };
  const tables = await pick(await writeXlsx({ sheets: [{ name: 'Blank', rows: [] }, list] }));
  expect(tables).toMatchObject([{ refusal: { reason: 'hiddenSheet' } }]);
});

test('a column far past the limit refuses its sheet alone, and isn’t dropped', async () => {
  const wide = { name: 'Wide', rows: [['Name', ...Array(250).fill(null), 'Allergies'], ['Ana Ruiz']] };
  const tables = await pick(await writeXlsx({ sheets: [wide, { name: 'Ward', rows: [['Name'], ['Ben Osei']] }] }));
  expect(tables.map(({ refusal }) => refusal?.reason)).toEqual(['columns', undefined]);
});

test('the lines under one patient count towards the limit on rows', () => {
  expect(tableOf('1 - Ana Ruiz 65F - Sepsis', 'Plan: bloods\n'.repeat(2001)).refusal.reason).toBe('rows');
});

test.each([
  ['workbook', workbook],
  [
    'Word file',
    () =>
      wordFile(
        wordRows([
          ['Bed', 'Name'],
          ['1', 'Ana Ruiz'],
        ]),
      ),
  ],
])('no damage to a %s crashes the reader', async (_, make) => {
  const whole = await make();
  const damaged = fc.tuple(fc.nat(whole.length - 1), fc.nat(255)).map(([at, byte]) => whole.with(at, byte));
  const cut = fc.nat(whole.length).map((length) => whole.slice(0, length));
  await fc.assert(
    fc.asyncProperty(fc.oneof(fc.uint8Array(), damaged, cut), async (bytes) => {
      for (const table of await pick(bytes)) {
        const { patients, skipped } = readTable(table);
        expect(patients.length + skipped.length).toBe(table.rows.length);
      }
    }),
  );
});

test('no text crashes the reader or loses a row, whatever the columns are said to hold', () => {
  const pieces = [
    ...['Name', 'Bed', 'MRN', 'DOB', 'Age', 'Plan', 'Ward 5', 'Ana Ruiz', 'ليلى', '67M', '6m', '٣', 'B2', '04/05/25'],
    ...['\n', '\n', ',', ',', ';', '\t', '|', '"', ': ', ' - ', '  ', '(', ')', '1.', '\u200d', '__proto__', '99999'],
  ];
  const listLike = fc.string({ unit: fc.constantFrom(...pieces), size: 'medium' });
  const text = fc.oneof(listLike, listLike, fc.string({ unit: 'binary' }));
  const headings = fc.constantFrom('', 'Name,Bed,DOB,Age');
  fc.assert(
    fc.property(headings, text, fc.nat(3), fc.constantFrom(...ROLES), (top, body, column, role) => {
      const table = tableOf(top, body);
      for (const columns of [table.columns, withRoles(table, choosingRole(table.columns, column, role)).columns]) {
        const { patients, skipped } = readTable({ ...table, columns });
        const lines = [...patients, ...skipped].map(({ line }) => line).sort((a, b) => a - b);
        expect(lines).toEqual(table.rows.map(({ line }) => line));
      }
    }),
  );
});

test.each([' ', '"', ',', '1', 'a ', '(', '-', '~a', 'Plan: '])(
  'a long run of %j leaves the next row intact',
  (run) => {
    const flood = run.repeat(20_000);
    for (const top of [flood, `Bed\tName\tMRN\tDOB\tAge\tJobs\n${flood}\tBen Osei${`\t${flood}`.repeat(4)}`]) {
      expect(readTable(tableOf(top, 'C3\tAna Ruiz')).values.at(-1)).toEqual({ bed: 'C3', name: 'Ana Ruiz' });
    }
  },
);
