import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { writeXlsx } from 'hucre/xlsx';
import { pastedTable } from '@/list-import/source/pick-list';
import { htmlRows, wordFile, wordParagraph, wordRows } from './documents';
import { pick, readTable } from './support';

const readFile = async (bytes) => readTable((await pick(Buffer.from(bytes)))[0]);
const HEADINGS = ['Bed', 'Patient', 'Jobs'];

test('a Word document gives its tables under their wards, without what is struck or deleted', async () => {
  const tracked =
    '<w:p><w:del><w:r><w:delText>Give K</w:delText></w:r></w:del><w:r><w:rPr><w:strike w:val="0"/></w:rPr><w:t>U&amp;E</w:t></w:r></w:p>';
  const reading = await readFile(
    wordFile(
      wordParagraph('Ward 2'),
      wordRows([HEADINGS, ['1', 'Ana Ruiz\n45F\n004170', { xml: tracked }], ['2', '~Cy Dunn~\n70M', 'Physio']]),
      wordParagraph('Maple Suite'),
      wordRows([
        HEADINGS,
        [{ xml: `<w:tcPr><w:gridSpan w:val="3"/></w:tcPr>${wordParagraph('Bay C')}` }],
        ['1', 'Ben Osei', '~CXR~\nEcho'],
      ]),
      wordRows([['Registrar', 'Jo Lin']]),
    ),
  );
  expect(reading.patients).toMatchObject([
    {
      ward: 'Ward 2',
      values: { name: 'Ana Ruiz', ageYears: 45, mrn: '004170' },
      jobs: ['U&E'],
      remarks: [{ written: 'Give K' }],
    },
    { values: { name: 'Cy Dunn' }, doubt: 'struck' },
    { ward: 'Maple Suite', values: { bed: 'C-1' }, jobs: ['Echo'], remarks: [{ written: 'CXR', cause: 'struck' }] },
    { values: { name: 'Jo Lin' }, doubt: 'shifted' },
  ]);
});

test('a cell that is merged downwards belongs to each row', async () => {
  const merged = (value, text) => ({ xml: `<w:tcPr><w:vMerge ${value}/></w:tcPr>${wordParagraph(text)}` });
  const word = wordFile(
    wordRows([
      ['Name', 'Room'],
      ['Ana Ruiz', merged('w:val="restart"', '7')],
      ['Ben Osei', merged('', '')],
    ]),
  );
  for (const file of [word, '<table><tr><th>Room<th>Name<tr><td rowspan=2>7<td>Ana Ruiz<tr><td>Ben\n   Osei</table>']) {
    expect((await readFile(file)).values).toEqual([
      { name: 'Ana Ruiz', bed: '7' },
      { name: 'Ben Osei', bed: '7' },
    ]);
  }
});

test('a Word document with no table is read as a message', async () => {
  const { patients } = await readFile(wordFile(...['C3 Ana Ruiz 45F', 'Plan: ~CXR~ Echo'].map(wordParagraph)));
  expect(patients).toMatchObject([{ values: { bed: 'C3' }, jobs: ['Echo'] }]);
});

test('a web page is read as it looks, also within a table that only lays it out', async () => {
  const [table] = await pick(
    Buffer.from(`<html><style>.x1 {text-decoration: line-through}</style><script>"<td>Al Fox"</script><table><tr><td><table>
      <tr><th>Name<th style="display:none">Old plan<th>Jobs<th>Bloods
      <tr><td>In&egrave;s&nbsp;Ruiz<td style="display:none">Heparin<td><p class=x1>CXR<p>K &lt;3<td><table><tr><td>Hb<td>84</table>
    </table></table>`),
  );
  expect(table.hiddenColumns).toEqual(['Old plan']);
  expect(readTable(table).patients).toMatchObject([
    { values: { name: 'Inès Ruiz' }, jobs: ['K <3'], results: [{ text: 'Hb 84' }] },
  ]);
});

test('the clipboard’s HTML is used only for a table of patients', async () => {
  const pasted = (html) => pastedTable({ readHtml: async () => html });
  expect((await pasted(htmlRows([HEADINGS, ['1', 'Ana Ruiz', 'CXR\nEcho']]))).tables[0].rows[0].cells[2]).toBe(
    'CXR\nEcho',
  );
  expect(await pasted(`C3 Ana Ruiz 45F${htmlRows([['Jo Lin', 'Registrar']])}`)).toBeNull();
});

test('a workbook’s formats, struck words, hidden columns and chart tab', async () => {
  const richText = [{ text: 'Warfarin', font: { strikethrough: true } }, { text: '\nApixaban' }];
  const sheet = {
    name: 'Ward',
    rows: [
      ['Name', 'MRN', 'Bed', 'Meds', 'Plan'],
      ['Ana Ruiz', 4170, 3.1, 'Warfarin\nApixaban', 'Heparin'],
    ],
    columns: [{}, {}, {}, {}, { hidden: true }],
    cells: new Map([
      ['1,1', { value: 4170, style: { numFmt: '00-00-00' } }],
      ['1,2', { value: 3.1, style: { numFmt: '0.00' } }],
      ['1,3', { richText }],
    ]),
  };
  const parts = unzipSync(await writeXlsx({ sheets: [{ name: 'Chart', rows: [] }, sheet] }));
  const links = 'xl/_rels/workbook.xml.rels';
  parts[links] = strToU8(strFromU8(parts[links]).replace('/worksheet"', '/chartsheet"'));
  const [table] = await pick(zipSync(parts));
  expect(table.hiddenColumns).toEqual(['Plan']);
  expect(readTable(table).patients).toMatchObject([
    { values: { mrn: '00-41-70', bed: '3.10', medications: 'Apixaban' }, jobs: [], remarks: [{ written: 'Warfarin' }] },
  ]);
});
