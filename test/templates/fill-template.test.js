import fc from 'fast-check';
import { en } from '@/i18n/en';
import { TEXT_FIELDS } from '@/tables/patient-fields';
import { exportText, fillTemplate, templateValues, unknownPlaceholders } from '@/templates/fill-template';
import { NOW, patientWith, rightToLeft } from '../documents/plain-rows';

function fill(body, { note = null, followUps = [], latestResults = [], ...record } = {}, words = en) {
  const source = { patient: patientWith(record), areaName: 'Ward 5', followUps, latestResults, note };
  return fillTemplate(body, templateValues(source, NOW, words), words);
}

const noteOf = (body, noteDate = '2027-01-07') => ({ body, noteDate });

test('each placeholder takes its own part of the record', () => {
  const job = { status: 'open', dueAt: null, createdAt: NOW.toISOString() };
  const record = {
    ...Object.fromEntries(TEXT_FIELDS.map((field) => [field, `the ${field}`])),
    ...{ dob: '1960-01-08', sex: 'F', mrn: '00123', bed: 'B2', diagnosis: 'Pneumonia', note: noteOf('Slept well.') },
    followUps: [
      { ...job, text: 'Call the son', waiting: true },
      { ...job, text: 'Repeat K', dueAt: new Date('2027-01-07T14:00').toISOString() },
      { ...job, text: 'Already done', status: 'done' },
    ],
  };
  expect(fill('{name}|{age}|{sex}|{mrn}|{bed}|{area}|{date}|{diagnosis}|{note}', record)).toBe(
    'Amina Haddad|66|Female|00123|B2|Ward 5|7 Jan 2027|Pneumonia|Slept well.',
  );
  expect(fill('{followups}', record)).toBe('Repeat K · due 7 Jan 2027, 14:00\nCall the son · Waiting');
  for (const field of TEXT_FIELDS) {
    const placeholder = { hospitalCourse: 'course', resusStatus: 'resus' }[field] ?? field;
    expect(fill(`{${placeholder}}`, record)).toBe(`the ${field}`);
    expect(fill(`{${placeholder}}`, { ...record, carriedOver: [field] })).toContain('(From the last admission)');
  }
});

test('the dates of a stay and the latest results fill the discharge summary, once each', () => {
  const set = (takenAt, caveat, label, value) => ({ takenAt, caveat, results: [{ label, value }] });
  const record = {
    ...{
      dob: '1960-01-08',
      admittedOn: '2027-01-02',
      expectedDischargeOn: '2027-01-09',
      dischargedAt: NOW.toISOString(),
    },
    investigations: 'CXR clear',
    latestResults: [set('2027-01-07T06:00', null, 'Hb', '84'), set('2026-11-01T08:00', 'earlierStay', 'HbA1c', '58')],
  };
  const results = '7 Jan 2027, 06:00: Hb 84\n1 Nov 2026, 08:00 (Earlier stay): HbA1c 58';
  expect(fill('{dob}|{admitted}|{discharged}|{expected}', record)).toBe('8 Jan 1960|2 Jan 2027|7 Jan 2027|9 Jan 2027');
  expect(fill('{results}|{reports}', record)).toBe(`${results}|CXR clear`);
  expect(fill('{investigations}', record)).toBe(`${results}\nCXR clear`);
  const summary = fill(en.templates.defaults.discharge.body, record);
  for (const part of ['8 Jan 1960', '2 Jan 2027', 'Discharged: 7 Jan 2027', '9 Jan 2027', results, 'CXR clear'])
    expect(summary.split(part)).toHaveLength(2);
});

test('an empty value is a dash, but blank allergies and resuscitation status read "Not recorded"', () => {
  expect(fill('{mrn} {age} {sex} {pmh} {note} {followups}', { pmh: ' \n' })).toBe('— — — — — —');
  expect(fill('{allergies}, {resus}')).toBe('Not recorded, Not recorded');
});

test('an unknown placeholder stays literal, and the editor can name it', () => {
  const body = '{weight} {Name} {constructor} { name } {} {name';
  expect(fill(body)).toBe(body);
  expect(unknownPlaceholders(`${body} {weight} {mrn}`, en)).toEqual([
    '{weight}',
    '{Name}',
    '{constructor}',
    '{ name }',
  ]);
});

test('a note that holds {mrn}, $& or markup stays as typed', () => {
  const piece = fc.constantFrom('{mrn}', '{note}', '$&', '$1', '$$', '{', '}', '\nx', 'Call if SBP <90 & HR >120');
  fc.assert(
    fc.property(fc.array(piece, { minLength: 1 }), (pieces) => {
      const typed = pieces.join('');
      expect(fill('{note} / {mrn}', { mrn: '007', note: noteOf(typed) })).toBe(`${typed} / 007`);
    }),
  );
});

test('an earlier note keeps its own date, and an infant their age on that day', () => {
  const dob = '2027-01-01';
  expect(fill('{date}: {age}', { dob, note: noteOf('Feeding.', '2027-01-02') })).toBe('2 Jan 2027: 1 day');
  expect(fill('{date}: {age}', { dob })).toBe('7 Jan 2027: 6 days');
  expect(fill('{age}', { ageYears: 0 })).toBe('0');
});

test('values that share a line are isolated, and a value on its own line is left unmarked', () => {
  const record = { name: 'أحمد', bed: '12', ageYears: 67, note: noteOf('حرارة 38\nPlan: fluids') };
  expect(fill('{bed} {name} {age}', record)).toBe('\u200e12 \u2068أحمد\u2069 67');
  expect(fill('{note}', record)).toBe('حرارة 38\nPlan: fluids');
  expect(fill('{name} سرير {bed}', { bed: 'B2' }, rightToLeft)).toBe(
    '\u200f\u2068Amina Haddad\u2069 سرير \u2068B2\u2069',
  );
});

test.each(Object.values(en.templates.defaults))('$name claims nothing about an empty record', ({ body }) => {
  expect(unknownPlaceholders(body, en)).toEqual([]);
  const findings = [...fill(body).matchAll(/:\s(.*)/g)].map(([, value]) => value);
  expect(new Set(findings)).toEqual(new Set(['—', 'Not recorded']));
});

test('an older note says that the sections beside it are today’s', () => {
  const source = {
    patient: patientWith({ medications: 'Apixaban' }),
    areaName: 'Ward 5',
    followUps: [],
    latestResults: [],
    note: noteOf('Better'),
  };
  const on = (day, body) => exportText(body, source, new Date(`${day}T09:00`), en);
  expect(on('2027-01-10', '{date}: {note}\n\n{medications}')).toBe(
    '7 Jan 2027: Better\nThe note is from 7 Jan 2027. The record’s sections are as of 10 Jan 2027.\n\nApixaban',
  );
  expect(on('2027-01-07', '{date}: {note}\n{medications}')).toBe('7 Jan 2027: Better\nApixaban');
  expect(on('2027-01-10', '{date}: {note}')).toBe('7 Jan 2027: Better');
});

test('after a discharge, the follow-ups that only it closed are still outstanding', () => {
  const dischargedAt = NOW.toISOString();
  const closed = (text, closure) => ({ text, closure, status: 'done', dueAt: null, createdAt: dischargedAt });
  const followUps = [closed('Chase histology', 'seen'), closed('ECG', null), closed('INR', 'earlierStay')];
  expect(fill('{followups}', { status: 'discharged', dischargedAt, followUps })).toBe('Chase histology');
});

test('a placeholder with a hyphen or spaces is pointed out', () => {
  expect(unknownPlaceholders('{follow-ups} { bed } {bed} {الاسم}', en)).toEqual(['{follow-ups}', '{ bed }', '{الاسم}']);
});
