import { noteHtml } from '@/documents/note-html';
import { paperFor } from '@/documents/paper';
import { recordHtml } from '@/documents/record-html';
import { sharePdf } from '@/documents/share-pdf';
import { areaHandovers } from '@/handover/blocks';
import { handoverHtml } from '@/handover/handover-html';
import { handoverText } from '@/handover/handover-text';
import { listHtml } from '@/handover/list-html';
import { en } from '@/i18n/en';
import { TEXT_FIELDS } from '@/tables/patient-fields';
import { fakePorts } from '../fakes/ports';
import { NOW, patientWith, rightToLeft } from './plain-rows';

const CONTEXT = { words: en, now: NOW, paper: paperFor('GB') };
const TYPED_FIELDS = [...TEXT_FIELDS, 'name', 'mrn', 'bed', 'diagnosis', 'unstableReason', 'followReason'];

const recordOf = (values) => ({
  patient: patientWith(values),
  areaName: 'Ward 5',
  followUps: [],
  latestResults: [],
  notes: [],
});

/** A record with `text` in every place that a user can type. */
function recordFullOf(text) {
  const typed = Object.fromEntries(TYPED_FIELDS.map((field) => [field, text]));
  const patient = patientWith({ ...typed, unstable: true, followFlag: true });
  const createdAt = NOW.toISOString();
  return {
    patient,
    areaName: text,
    followUps: [{ patientId: patient.id, text, status: 'open', dueAt: createdAt, createdAt }],
    latestResults: [{ takenAt: createdAt, results: [{ label: text, value: text }] }],
    notes: [{ kind: 'custom', title: text, body: text, createdAt }],
  };
}

const areasOf = ({ patient, areaName, followUps, handovers = [] }, context) =>
  areaHandovers(
    [{ id: 'area', name: areaName, sort: 'round' }],
    { patients: [{ lookalikes: [], ...patient }], followUps, handovers },
    context,
  );

const DOCUMENTS = {
  handover: (record, context = CONTEXT) => handoverHtml(areasOf(record, context), context),
  list: (record, context = CONTEXT) => listHtml(areasOf(record, context), context),
  record: (record, context = CONTEXT) => recordHtml(record, context),
  note: (record, context = CONTEXT) =>
    noteHtml({ ...record, templateName: record.areaName, headed: true, text: record.areaName }, context),
};

describe.each(Object.entries(DOCUMENTS))('the %s document', (_, htmlOf) => {
  test('prints typed markup as text, and lets nothing load', () => {
    const tagsOf = (html) => html.replace(/width: [\d.]+pt/g, '').match(/<[^>]*>/g);
    const html = htmlOf(recordFullOf(`"'></td></style><img src="scan.png">&amp;`));
    expect(tagsOf(html)).toEqual(tagsOf(htmlOf(recordFullOf('plain'))));
    expect(html).toContain('&#60;img src=&#34;scan.png&#34;&#62;&#38;amp;');
    expect(html).toContain(`content="default-src 'none'; style-src 'unsafe-inline'"`);
  });

  test('carries the area, the time and the confidentiality line, and no name in its title', () => {
    const html = htmlOf(recordOf(), { ...CONTEXT, asOf: new Date('2027-01-01T08:00') });
    const expected = [
      'Ward 5',
      'Printed 7 Jan 2027, 09:00',
      'Records as of 1 Jan 2027, 08:00',
      en.documents.confidential,
    ];
    for (const text of expected) expect(html).toContain(text);
    expect(html.match(/<title>.*<\/title>/)[0]).not.toContain('Amina');
  });

  test('runs right to left with such a dictionary, and isolates the name', () => {
    const html = htmlOf(recordOf({ bed: '12' }), { ...CONTEXT, words: rightToLeft });
    expect(html).toContain('<html lang="ar" dir="rtl">');
    expect(html).toContain('<bdi>Amina Haddad</bdi>');
  });
});

test.each(['handover', 'list', 'record'])('the %s says what is unrecorded or from the last admission', (kind) => {
  const html = DOCUMENTS[kind](
    recordOf({ problems: 'AKI', resusStatus: 'DNACPR', carriedOver: ['problems', 'resusStatus'] }),
  );
  expect(html.match(/From the last admission/g)).toHaveLength(2);
  expect(html.match(/Not recorded/g)).toHaveLength(1);
});

test('hints never reach the output', () => {
  const output = DOCUMENTS.handover(recordOf()) + handoverText(areasOf(recordOf(), CONTEXT), CONTEXT);
  for (const hint of Object.values(en.handover.hints)) expect(output).not.toContain(hint);
});

test('shared text isolates an Arabic name from bed 12 and 67M', () => {
  const record = recordOf({ bed: '12', name: 'أحمد', ageYears: 67, sex: 'M' });
  expect(handoverText(areasOf(record, CONTEXT), CONTEXT)).toContain('\nBed 12 · \u2068أحمد\u2069 · 67M\n');
});

test.each([
  ['GB', 595, 842],
  [null, 595, 842],
  ['US', 612, 792],
  ['CA', 612, 792],
])(
  'a PDF for region %s is %d by %d points, and goes to the share sheet under a neutral name',
  async (region, width, height) => {
    const ports = fakePorts({ device: { region: () => region } });
    await sharePdf(ports, 'handover', en, (context) => DOCUMENTS.handover(recordOf(), context));
    expect(ports.print.jobs).toMatchObject([
      { page: { width, height }, html: expect.stringContaining(`size: ${width}pt ${height}pt`) },
    ]);
    expect(ports.share.sent).toMatchObject([{ name: 'handover-2027-01-07-0900.pdf', mimeType: 'application/pdf' }]);
  },
);

test('a note whose heading is turned off names nobody', () => {
  const html = noteHtml({ ...recordOf({ bed: 'A1', mrn: '00123' }), headed: false, text: 'Teaching case' }, CONTEXT);
  expect(html).toContain('Teaching case');
  expect(html).not.toMatch(/Amina|00123|A1|Ward 5/);
});

test('a line of numbers runs the way of the heading above it, as it does on screen', () => {
  const html = noteHtml({ ...recordOf(), text: 'الهيموغلوبين\n11.2  9.4  7.1\nHb\n112  94  71' }, CONTEXT);
  expect(html).toContain('<p dir="rtl">11.2  9.4  7.1</p>');
  expect(html).toContain('<p dir="ltr">112  94  71</p>');
});

test('the warning under an outdated action list is no task', () => {
  const record = recordOf();
  const edit = { patientId: record.patient.id, actionList: 'Second dose', editedFrom: { actionList: '' } };
  const handovers = [{ ...edit, stamps: {}, editTimes: {}, editedAt: NOW.toISOString() }];
  const html = DOCUMENTS.handover({ ...record, handovers });
  expect(html).toContain('<div class="caveat">Written 7 Jan 2027, 09:00, and may be out of date.');
  expect(html.match(/<p .*?<\/p>/g)).toEqual(['<p dir="ltr">Second dose</p>']);
});

test('the printed list widens its first column for a long bed name', () => {
  const widthFor = (bed) => Number(/<col style="width: ([\d.]+)pt/.exec(DOCUMENTS.list(recordOf({ bed })))[1]);
  expect([widthFor('A1'), widthFor('Side room 2'), widthFor('Corridor')]).toEqual([36, 36, 62]);
});
