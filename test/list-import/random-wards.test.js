import fc from 'fast-check';
import { writeXlsx } from 'hucre/xlsx';
import Papa from 'papaparse';
import { htmlRows, wordFile, wordRows } from './documents';
import { pick, readTable } from './support';

// No two patients share a value, so a value under the wrong name can't pass for right.
const POOLS = {
  name: [
    'Ana Ruiz',
    'OSEI, Ben',
    "Cy O'Dunn",
    'Inès Møller',
    'ليلى حسن',
    'عمر عبد الله',
    'Mei Ling Tan',
    'Al Fox, Jr.',
    'Jan de Wit',
    'Kavitha R',
    'Nil Aydin',
  ],
  bed: ['3', '7', '12', '14', '21', '4a', '9b', 'C3', 'SR2', '402'],
  mrn: ['004170', '8812345', 'K220411', '5550123', '731900', 'RX102938', '0099001', '6420011'],
  age: ['19F', '23M', '34F', '45M', '58F', '67M', '84F', '101M'],
  diagnosis: [
    'CAP',
    'NSTEMI',
    'Heart Failure',
    'Guillain Barre',
    '?PE',
    '#NOF',
    'T2DM',
    'التهاب رئوي',
    'ارتفاع السكر',
    '3 days of cough',
    'B12 deficiency',
    'fall, head injury',
  ],
  allergies: ['penicillin', 'none', 'NKDA', 'Latex', 'gentamicin', 'nuts, eggs', 'بنسلين', 'Codeine (rash)'],
  job: ['CXR', 'echo', 'Chase cultures', 'Repeat U&E', 'CT Head', 'أشعة صدر', 'Call family', 'Lumbar Puncture'],
};
const WARDS = ['Ward 7', 'ICU'];

const wards = fc.integer({ min: 2, max: 7 }).chain((size) => {
  const lengths = { minLength: size, maxLength: size };
  const pools = Object.entries(POOLS).map(([field, pool]) => [field, fc.shuffledSubarray(pool, lengths)]);
  const gaps = fc.array(fc.subarray(['bed', 'mrn', 'age', 'diagnosis', 'allergies', 'job'], { maxLength: 2 }), lengths);
  return fc.tuple(fc.record(Object.fromEntries(pools)), fc.option(gaps, { freq: 2 })).map(([values, missing]) =>
    values.name.map((_, at) => ({
      ...Object.fromEntries(
        Object.keys(POOLS).map((field) => [field, missing?.[at].includes(field) ? '' : values[field][at]]),
      ),
      ward: WARDS[Number(at * 2 >= size)],
    })),
  );
});

const given = (parts, separator) => parts.filter(Boolean).join(separator);
const labelled = (label, value) => value && `${label}${value}`;
const HEADINGS = ['Bed', 'Name', 'MRN', 'Age/Sex', 'Diagnosis', 'Allergies', 'Jobs'];
const cells = (p) => [p.bed, p.name, p.mrn, p.age, p.diagnosis, p.allergies, p.job];
const opensWard = (list, at) => list[at].ward !== list[at - 1]?.ward;

const flat = (list) => [['Ward', ...HEADINGS], ...list.map((p) => [p.ward, ...cells(p)])];
const wardOnce = (list) => [
  ['Ward', ...HEADINGS],
  ...list.map((p, at) => [opensWard(list, at) ? p.ward : '', ...cells(p)]),
];
const headed = (list, row, heading) =>
  list.flatMap((p, at) => [...(opensWard(list, at) ? [heading(p.ward)] : []), row(p)]);
const sheet = (list) => [
  ['Bed', 'Patient details', 'Diagnosis', 'Allergies', 'Jobs'],
  ...headed(
    list,
    (p) => [p.bed, given([p.name, p.age, p.mrn], '\n'), p.diagnosis, p.allergies, p.job],
    (ward) => [ward],
  ),
];
const message =
  (linesOf, gap = '\n') =>
  (list) =>
    headed(
      list,
      (p) => given(linesOf(p, list.indexOf(p)), '\n'),
      (ward) => `*${ward}*`,
    ).join(gap);
const header = (p) => given([labelled('Bed ', p.bed), p.name, p.age, labelled('MRN ', p.mrn)], ' ');
const details = (p) => [labelled('MRN: ', p.mrn), labelled('Age: ', p.age)];
const body = (p) => [labelled('Dx: ', p.diagnosis), labelled('Allergies: ', p.allergies), labelled('Plan: ', p.job)];
const sentence = (p) => given([given([header(p), p.diagnosis], ' - '), ...body(p).slice(1)], '; ');

const LAYOUTS = {
  CSV: (list) => Papa.unparse(flat(list)),
  'tabs, with each ward given once': (list) => Papa.unparse(wardOnce(list), { delimiter: '\t' }),
  'semicolons, under ward headings': (list) =>
    Papa.unparse([HEADINGS, ...headed(list, cells, (ward) => [ward])], { delimiter: ';' }),
  'columns lined up with spaces': (list) =>
    flat(list)
      .map((row) => row.map((cell) => cell.padEnd(20)).join(''))
      .join('\n'),
  xlsx: (list) => writeXlsx({ sheets: [{ name: 'Ward', rows: flat(list) }] }),
  Word: (list) => wordFile(wordRows(sheet(list))),
  HTML: (list) => htmlRows(sheet(list)),
  'a Word table pasted as text': (list) =>
    sheet(list)
      .map((row) => row.join('\t'))
      .join('\n'),
  'a line each': message((p) => [sentence(p)]),
  'numbered lines': message((p, at) => [`${at + 1}. ${sentence(p)}`]),
  'chat messages': message((p) => [`[07/01/2027, 08:16] Dr Lin: ${header(p)}`, ...body(p)]),
  'bare beds': message((p) => [given([p.bed, p.name, p.age, p.mrn], ' '), ...body(p)]),
  'the diagnosis and jobs beneath': message((p) => [header(p), p.diagnosis, body(p)[1], labelled('- ', p.job)]),
  'blocks with the name first': message((p) => [`Name: ${p.name}`, labelled('Bed ', p.bed), ...details(p), ...body(p)]),
  'blocks with the bed first': message((p) => [labelled('Bed ', p.bed), `Name: ${p.name}`, ...details(p), ...body(p)]),
  'blocks with the bed last': message((p) => [`Name: ${p.name}`, ...details(p), ...body(p), labelled('Bed: ', p.bed)]),
  'paragraphs under a bare name': message((p) => [p.name, labelled('Bed ', p.bed), p.age, p.mrn, ...body(p)], '\n\n'),
  'paragraphs under a bed': message((p) => [labelled('Bed ', p.bed), p.name, p.age, p.mrn, ...body(p)], '\n\n'),
};

function asWritten({ values, ward, jobs }) {
  const { name, bed = '', mrn = '', ageYears = '', sex = '', diagnosis = '', allergies = '' } = values;
  return { name, bed, mrn, age: `${ageYears}${sex}`, diagnosis, allergies, job: jobs.join('\n'), ward };
}

const isMarked = ({ doubt, remarks, notes }) => !!doubt || remarks.length + notes.length > 0;

test.each(Object.entries(LAYOUTS))('random wards written as %s come back right or marked', async (_, write) => {
  await fc.assert(
    fc.asyncProperty(wards, fc.context(), async (list, context) => {
      const written = await write(list);
      if (typeof written === 'string') context.log(written);
      const { patients, skipped } = readTable((await pick(Buffer.from(written)))[0]);
      if (list.every((p) => Object.values(p).every(Boolean))) {
        expect(patients.filter(({ doubt }) => !doubt).map(asWritten)).toEqual(list);
      }

      for (const listed of patients.filter(({ doubt }) => !doubt)) {
        const { ward, ...read } = asWritten(listed);
        const own = list.find(({ name }) => name === read.name);
        // Lines that may be someone else's wait in a doubted row of their own, just below.
        const splitOff = patients[patients.indexOf(listed) + 1]?.doubt;
        if (!isMarked(listed) && !splitOff) expect({ ward, ...read }).toEqual(own);
        const othersValues = list.flatMap((other) => (other === own ? [] : Object.values(other))).filter(Boolean);
        expect(
          Object.values(read)
            .flatMap((value) => value.split('\n'))
            .filter((value) => othersValues.includes(value)),
        ).toEqual([]);
      }
      for (const { name } of list) {
        const shown = [...patients.filter((listed) => listed.values.name === name || isMarked(listed)), ...skipped];
        expect(shown.map(({ text }) => text).join('\n')).toContain(name);
      }
    }),
  );
});
