import { matchPatients } from '@/patients/matching';

const person = (details) => ({ name: 'Amina Haddad', mrn: null, dob: null, ageYears: null, ...details });
const known = (id, details) => person({ id, status: 'active', dischargedAt: null, ...details });
const left = (id, day, details) =>
  known(id, { status: 'discharged', dischargedAt: `${day}T10:00:00.000Z`, ...details });

const matchAll = (incoming, here, aliases = {}) =>
  matchPatients(incoming.map(person), here, new Map(Object.entries(aliases)), '2027-01-07');
const match = (incoming, ...rest) => matchAll([incoming], ...rest)[0];
const matchedIds = (...given) => matchAll(...given).map((found) => found?.id);

test('an id comes before an MRN, and an MRN before a name', () => {
  const here = [known('named'), known('numbered', { mrn: '1' }), known('same', { mrn: '2' })];
  expect(match({ id: 'same', mrn: '1' }, here)).toEqual({ id: 'same', by: 'id', doubt: null });
  expect(match({ id: 'other', mrn: '1' }, here)).toEqual({ id: 'numbered', by: 'mrn', doubt: null });
  expect(match({ id: 'other', mrn: '3' }, here)).toEqual({ id: 'named', by: 'name', doubt: null });
});

test('a remembered id leads to its patient, unless they are gone or are in the file themselves', () => {
  const [original, copy, aliases] = [known('original'), known('copy'), { original: 'copy' }];
  expect(matchedIds([original], [original, copy], aliases)).toEqual(['copy']);
  expect(matchedIds([original], [original], aliases)).toEqual(['original']);
  expect(matchedIds([original, copy], [original, copy], aliases)).toEqual(['original', 'copy']);
});

test('a patient whom the file holds under their own id is not matched to another of its patients', () => {
  const [original, copy, other] = ['original', 'copy', 'other'].map((id) => known(id, { mrn: '1' }));
  expect(matchedIds([original, other], [original, copy], { original: 'copy' })).toEqual(['copy', undefined]);
});

test('an MRN finds the active patient first, then the last discharged', () => {
  const discharged = [left('old', '2025-03-01', { mrn: '7' }), left('recent', '2026-12-01', { mrn: '7' })];
  expect(match({ mrn: '7' }, [...discharged, known('active', { mrn: '7', name: 'Ben' })]).id).toBe('active');
  expect(match({ mrn: '7' }, discharged).id).toBe('recent');
});

test('the current stay in a file takes the active patient before an old stay does', () => {
  const stays = [left('a', '2025-03-01', { mrn: '7' }), known('b', { mrn: '7' })];
  expect(matchedIds(stays, [known('here', { mrn: '7' })])).toEqual([undefined, 'here']);
});

test.each([
  ['spacing and digit script', { name: 'Ben', mrn: ' ٠٠١٢٣ ' }, { mrn: '00123' }, 'mrn'],
  ['hyphens', { name: 'Ben', mrn: '00-123' }, { mrn: '00123' }, 'mrn'],
  ['a placeholder name', { name: 'Unknown male' }, { name: 'Unknown male' }, undefined],
  ['blank MRNs', { name: 'Ben', mrn: ' ' }, { mrn: '' }, undefined],
  ['differing MRNs', { mrn: '1', ageYears: 60 }, { mrn: '2', ageYears: 60 }, undefined],
  ['Arabic spellings', { name: 'احمد عبدالله', ageYears: 60 }, { name: 'أحمد عبد الله', ageYears: 60 }, 'name'],
  ['the family name first', { name: 'HADDAD, Amina', ageYears: 60 }, { ageYears: 60 }, 'name'],
  ['an age against a date of birth', { ageYears: 66 }, { dob: '1960-06-01' }, 'name'],
  ['another age', { ageYears: 68 }, { dob: '1960-06-01' }, undefined],
  ['another date of birth', { dob: '1960-06-02' }, { dob: '1960-06-01' }, undefined],
])('%s', (_, incoming, here, by) => {
  expect(match(incoming, [known('here', here)])?.by).toBe(by);
});

test('a match says when the name or date of birth differs', () => {
  const here = [known('here', { mrn: '1', dob: '1960-06-01' })];
  expect(match({ mrn: '1', name: 'AMINA  HADDAD' }, here).doubt).toBeNull();
  expect(match({ mrn: '1', name: 'Ben Okafor' }, here).doubt).toBe('differs');
  expect(match({ mrn: '1', dob: '1961-06-01' }, here).doubt).toBe('differs');
});

test('nobody is matched twice, and the closest pairs are made first', () => {
  const sharingMrn = [known('amina', { mrn: '1' }), known('ben', { mrn: '1', name: 'Ben' })];
  expect(matchedIds([{ mrn: '1', name: 'Ben' }, { mrn: '1' }, { mrn: '1' }], sharingMrn)).toEqual([
    'ben',
    'amina',
    undefined,
  ]);
});

test.each([
  ['leading zeros', { mrn: '123' }, { mrn: '00123' }],
  ['a missing age', {}, { ageYears: 60 }],
  ['an age a year apart', { ageYears: 67 }, { dob: '1960-06-01' }],
  ['a title', { name: 'HADDAD, Mrs Amina', ageYears: 60 }, { ageYears: 60 }],
  ['a placeholder name in the same bed', { name: 'Baby of Sara', bed: '4' }, { name: 'Baby of Sara', bed: '4' }],
])('a near match is asked about: %s', (_, incoming, here) => {
  expect(match(incoming, [known('here', here)])).toMatchObject({ id: 'here', doubt: 'near' });
});

test('among namesakes the user decides, and the bed only orders the candidates', () => {
  const twins = [known('first', { bed: '1' }), known('second', { bed: '2' })];
  expect(matchAll([{ bed: '9' }, { bed: '1' }], twins)).toMatchObject([
    { id: 'second', doubt: 'namesakes' },
    { id: 'first', doubt: 'namesakes' },
  ]);
  expect(match({ bed: '2' }, twins)).toMatchObject({ id: 'second', doubt: 'namesakes' });
});
