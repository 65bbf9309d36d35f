import { addArea } from '@/areas/area-queries';
import { en } from '@/i18n/en';
import { admissionDay, ageAndSex, safetyText } from '@/patients/describe';
import { acceptDetails, editDetails } from '@/patients/details';
import { dischargePatient } from '@/patients/discharge';
import { saveField } from '@/patients/record';
import { setSeen } from '@/patients/seen';
import { wardOf } from '../support/notebook';

const accepted = (typed) => acceptDetails({ areaId: 'a', name: 'Amina', ...typed }, new Date('2027-01-07T09:00'));

test.each([
  [{ name: '  ' }, { name: 'required' }],
  [
    { name: 'x'.repeat(121), ageYears: '6.5' },
    { name: 'tooLong', ageYears: 'notAnAge' },
  ],
  [{ ageYears: '131' }, { ageYears: 'notAnAge' }],
  [{ dob: '2027-01-08', admittedOn: '2027-01-07' }, { dob: 'inTheFuture' }],
  [{ dob: '1990-02-30' }, { dob: 'notADate' }],
  [{ dob: '0059-07-14' }, { dob: 'notADate' }],
  [{ dob: '2026-05-01', admittedOn: '2026-04-01' }, { admittedOn: 'beforeBirth' }],
])('details %# are refused, field by field', (typed, problems) => {
  expect(() => accepted(typed)).toThrow(expect.objectContaining({ problems }));
});

test('age ٦٧ is 67, and blank fields are absent', () => {
  expect(accepted({ ageYears: ' ٦٧', mrn: ' ', bed: '' })).toMatchObject({
    ageYears: 67,
    mrn: null,
    bed: null,
    sex: 'unknown',
  });
});

test('an age that disagrees with the date of birth is refused, not dropped', async () => {
  const { add } = await wardOf([]);
  await expect(add({ name: 'A', dob: '1950-01-01', ageYears: '5' })).rejects.toMatchObject({
    problems: { ageYears: 'ageDisagrees' },
  });
});

test('an MRN is text, and unique among active patients', async () => {
  const { notebook, ids, add, record } = await wardOf([
    { name: 'A', mrn: '00123' },
    { name: 'B', mrn: '123' },
  ]);
  await expect(add({ name: 'C', mrn: ' 00123 ' })).rejects.toMatchObject({ problems: { mrn: 'mrnTaken' } });
  await expect(editDetails(notebook, ids[1], { ...(await record(ids[1])), mrn: '٠٠١٢٣' })).rejects.toMatchObject({
    problems: { mrn: 'mrnTaken' },
  });
  await dischargePatient(notebook, ids[0]);
  expect((await record(await add({ name: 'C', mrn: ' 00123 ' }))).mrn).toBe('00123');
});

test.each([
  [{ dob: '1959-01-08', sex: 'M' }, '67M'],
  [{ dob: '1959-01-07', sex: 'F' }, '68F'],
  [{ dob: '2025-01-07', sex: 'F' }, '2F'],
  [{ dob: '2025-01-08', sex: 'M' }, '23 mo M'],
  [{ dob: '2026-12-26', sex: 'F' }, '12 d F'],
  [{ ageYears: 67, sex: 'unknown' }, '67 y'],
  [{ sex: 'unknown' }, ''],
])('%j reads as "%s"', (patient, expected) => {
  expect(ageAndSex({ dob: null, ageYears: null, ...patient }, '2027-01-07', en)).toBe(expected);
});

test('the day of admission is day 1, across daylight saving too', () => {
  expect(admissionDay({ admittedOn: '2027-01-07' }, '2027-01-07', en)).toBe('Day 1');
  expect(admissionDay({ admittedOn: '2027-03-12' }, '2027-03-15', en)).toBe('Day 4');
});

test('blank allergies read "Not recorded", and old ones say that they are old', () => {
  const patient = { allergies: ' ', resusStatus: 'DNACPR', carriedOver: ['resusStatus'] };
  expect(safetyText(patient, 'allergies', en)).toBe('Not recorded');
  expect(safetyText(patient, 'resusStatus', en)).toBe('DNACPR (From the last admission)');
});

test('the same name anywhere, or the same bed in one area, marks both patients', async () => {
  const { notebook, add, listed } = await wardOf([
    { name: 'أحمد', bed: 'A1' },
    { name: 'B', bed: 'B2' },
    { name: 'C', bed: 'b 2' },
    'D',
    'E',
  ]);
  const namesake = await add({ name: 'احمد', bed: 'A1', areaId: await addArea(notebook, 'ICU') });
  const marked = async (kind) =>
    (await listed()).filter((row) => row.lookalikes.includes(kind)).map(({ name }) => name);
  expect([await marked('sameName'), await marked('sameBed'), await marked('sameMrn')]).toEqual([
    ['أحمد'],
    ['B', 'C'],
    [],
  ]);
  await dischargePatient(notebook, namesake);
  expect(await marked('sameName')).toEqual([]);
});

test("a patient who moves joins the end of the other area's round", async () => {
  const { notebook, ids, add, names } = await wardOf(['A']);
  const areaId = await addArea(notebook, 'ICU');
  await add({ name: 'B', areaId });
  await editDetails(notebook, ids[0], { name: 'A', areaId });
  expect([await names(), await names(areaId)]).toEqual([[], ['B', 'A']]);
});

test("a tick at noon doesn't make the morning's medications newer", async () => {
  const { ports, notebook, ids, record } = await wardOf(['A']);
  const morning = ports.clock.now().toISOString();
  await saveField(notebook, ids[0], 'medications', 'Apixaban');
  ports.clock.set('2027-01-07T12:00');
  await setSeen(notebook, ids[0], true);
  await saveField(notebook, ids[0], 'medications', 'Apixaban');
  const { editTimes } = await record(ids[0]);
  expect([editTimes.medications, editTimes.problems]).toEqual([morning, undefined]);
});
