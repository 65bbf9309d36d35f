import { read, readTable, tableOf } from './support';

const lines = (text) => read(...text.split(' / '));

describe('a message’s layout', () => {
  const ana = { name: 'Ana Ruiz', bed: '4', allergies: 'none' };
  const ben = { name: 'Ben Osei', bed: '9', allergies: 'latex' };

  test.each([
    'Name: Ana Ruiz / Bed 4 / Allergies: none / Name: Ben Osei / Bed 9 / Allergies: latex',
    'Bed 4 / Name: Ana Ruiz / Allergies: none / Bed 9 / Name: Ben Osei / Allergies: latex / Bed 10',
    'Name: Ana Ruiz / Allergies: none / Bed 4 / Name: Ben Osei / Allergies: latex / Bed 9',
    'Name: Ana Ruiz / Room: 4 / Allergies: none / Name: Ben Osei / Room: 9 / Allergies: latex',
    'Room 4 / Name: Ana Ruiz / Allergies: none / Room 9 / Name: Ben Osei / Allergies: latex',
    'Ana Ruiz / Bed 4 / Allergies - none / Ben Osei / Bed 9 / Allergic to latex',
    'Bed 3 / Bed 4 / Ana Ruiz / Allergies: / none / Bed 9 / Ben Osei / Allergies: / - latex',
  ])('%s', (text) => {
    const { values, doubts } = lines(text);
    expect([values, doubts]).toEqual([
      [ana, ben],
      [undefined, undefined],
    ]);
  });

  test('beds that could belong to either neighbour tick nobody', () => {
    expect(lines('Name: Ana Ruiz / Bed 4 / Name: Ben Osei').doubts).toEqual(['between', 'between']);
  });

  test('a ward below each name is that patient’s, and one above is a heading', () => {
    expect(lines('Ana Ruiz 45F / Ward 2 / Ben Osei 60M / Ward 3').wards).toEqual(['Ward 2', 'Ward 3']);
    expect(lines('Ward 2 / 1 Ana Ruiz 45F / Ward 3 / 2 Ben Osei').wards).toEqual(['Ward 2', 'Ward 3']);
    expect(lines('Ward 2 / Ana Ruiz 45F / Ward 3 / Ben Osei 60M').wards).toEqual(['Ward 2', 'Ward 3']);
  });

  test('shorthand beneath a patient is nobody, and stays with them whole', () => {
    const shorthand = ['D3 Tazocin', 'O2 2L', 'Plt 34000', '2 units given', 'Wife Jo Osei 07700900123'];
    const { patients, notes } = read(
      'C3 Ben Osei 60M',
      'Heart Failure',
      ...shorthand,
      '- echo',
      'C4 Ana Ruiz 45F',
      'DKA',
    );
    expect(patients).toMatchObject([
      { values: { diagnosis: 'Heart Failure' }, jobs: ['echo'] },
      { values: { diagnosis: 'DKA' } },
    ]);
    expect(notes).toEqual([shorthand.join('\n')]);
  });

  test.each(['Ben Osei', 'bed 9 ben osei gout', 'new one in bed 9, Ben Osei 60M', 'also seen a 60M with gout'])(
    'an allergy beneath “%s” never goes to the patient above',
    (line) => {
      const { values, doubts } = read('Bed 4 Ana Ruiz 45F DKA', line, 'Allergies: latex');
      expect(values[0].allergies).toBeUndefined();
      expect(doubts.slice(1)).not.toContain(undefined);
    },
  );

  test('a word that stands where another line has NKDA is marked', () => {
    expect(lines('C3 Ana Ruiz 45F - Gout - NKDA / C4 Ben Osei 60M - Fall - Codeine').remarks).toEqual([
      'diagnosis guessed',
    ]);
  });

  test('a name alone is ticked only under a Name label or heading', () => {
    expect(lines('Ana Ruiz / Ben Osei').doubts).toEqual(['nameOnly', 'nameOnly']);
    expect([...lines('Name / Ana Ruiz').doubts, ...lines('Name: Ana Ruiz').doubts]).toEqual([undefined, undefined]);
  });

  test('what follows an allergen isn’t guessed at, and a ticked job isn’t added', () => {
    const reading = lines('C3 Ana Ruiz 45F gout, allergic to latex, codeine / [x] CXR / [ ] Echo');
    expect(reading).toMatchObject({
      values: [{ diagnosis: 'gout', allergies: 'latex' }],
      notes: ['codeine'],
      remarks: ['jobs ticked'],
    });
    expect(reading.patients[0].jobs).toEqual(['Echo']);
  });
});

describe('grouped tables', () => {
  test.each([
    [
      'Bed,Name / Ward 2, / 1,Ana Ruiz / Maple Suite, / 1,Ben Osei / 2,Cy Dunn',
      ['Ward 2', 'Maple Suite', 'Maple Suite'],
    ],
    ['Ward: Elm (1 patient) / Bed,Name / 1,Ana Ruiz / Ward: 3 / Bed,Name / 1,Ben Osei', ['Elm', 'Ward 3']],
    ['Unit,Bed,Name / Elm,1,Ana Ruiz / ,2,Ben Osei / Oak,1, / ,2,Cy Dunn', ['Elm', 'Elm', 'Oak']],
    ['Ward,Bed,Name / ,1,Ana Ruiz / AMU,2,Ben Osei / ,3,Cy Dunn', ['', 'AMU', '']],
    ['Bed,Name,Site / Ward 2,,North / 1,Ana Ruiz,North / ICU,,North / 1,Ben Osei,North', ['Ward 2', 'ICU']],
    ['Ward 2 / C3 Ana Ruiz 45F /  / Thanks! /  / C4 Ben Osei 60M', ['', '']],
    ['Location,Bed,Name / Elm,1,Ana Ruiz', ['Elm']],
    ['Location,Name / AMU Bed 2,Ana Ruiz', ['AMU']],
    ['Bed,Name / Dr Lin, / 1,Ana Ruiz / Dr Roy, / 2,Ben Osei', ['', '']],
  ])('%s', (text, wards) => {
    expect(lines(text).wards).toEqual(wards);
  });

  test.each([
    'Bed,Name / Bay A, / 1,Ana Ruiz / Bay B, / 1,Ben Osei / SR2,Cy Dunn',
    'Bay,Bed,Name / A,1,Ana Ruiz / B,1,Ben Osei / ,SR2,Cy Dunn',
    'Bay A / 1 Ana Ruiz 45F / Bay B: / Bed 1 Ben Osei 60M / SR2 Cy Dunn 70M',
  ])('a bay is part of the bed: %s', (text) => {
    expect(lines(text).values.map(({ bed }) => bed)).toEqual(['A-1', 'B-1', 'SR2']);
  });

  test('patients under what may be another ward’s heading are marked', () => {
    expect(lines('Bed,Name / Ward 2, / 1,Ana Ruiz / 6B, / 1,Ben Osei').remarks).toEqual(['text maybeHeading']);
  });

  test('a row of text alone carries on the patient above, and says so', () => {
    const reading = lines('Bed,Name,Allergy / 1,Ana Ruiz,Latex / ,,Nuts / 2,,Codeine');
    expect(reading).toMatchObject({
      values: [{ allergies: 'Latex\nNuts' }],
      remarks: ['text carriedOn'],
      skips: ['3 joined', '4 noName'],
    });
  });

  test('a prefix that the headings share is ignored, unless it names someone else', () => {
    const { values } = lines('KIN_NAME,KIN_DOB,KIN_SEX,ADT_NAME,ADT_MRN,ADT_SEX / Al Ruiz,1950-01-02,M,Ana Ruiz,7,F');
    expect(values).toEqual([{ name: 'Ana Ruiz', mrn: '7', sex: 'F' }]);
    expect(lines('ResidentFirstName,ResidentLastName / Ana,Ruiz').values).toEqual([{ name: 'Ana Ruiz' }]);
  });

  test('further lines of a name’s cell are no part of the name', () => {
    const reading = lines('Bed,Patient / 1,"Ana Ruiz / DNACPR / Dr Lin" / 2,"OSEI, / Ben"');
    expect(reading).toMatchObject({
      values: [{ name: 'Ana Ruiz', resusStatus: 'DNACPR' }, { name: 'OSEI, Ben' }],
      notes: ['Dr Lin'],
    });
  });

  test('Nil is a patient if the row says more, and twins stay two', () => {
    expect(lines('Bed,Name,Age / 1,Nil,30 / 2,Nil,')).toMatchObject({
      values: [{ name: 'Nil' }],
      skips: ['3 emptyBed'],
    });
    const twins = lines('Room,Name,Dx / 3,Baby of Ana,Jaundice / 3,Baby of Ana,Well');
    expect(twins).toMatchObject({
      values: [{ diagnosis: 'Jaundice' }, { diagnosis: 'Well' }],
      remarks: ['name maybeTwin'],
    });
  });

  test('line breaks within pasted cells are mended, and rows that only lack their last tabs aren’t joined', () => {
    const { patients } = lines('Bed\tPatient\tJobs / 1\tAna Ruiz / 45 / K00417\tCXR / Echo / 2\tBen Osei / 60M\t');
    expect(patients).toMatchObject([
      { values: { name: 'Ana Ruiz', ageYears: 45, mrn: 'K00417' }, jobs: ['CXR', 'Echo'] },
      { values: { name: 'Ben Osei', ageYears: 60 }, jobs: [] },
    ]);
    expect(lines('Bed\tName\tDx / 1\tAna Ruiz / 2\tBen Osei').values).toEqual([
      { bed: '1', name: 'Ana Ruiz' },
      { bed: '2', name: 'Ben Osei' },
    ]);
  });
});

describe('corrections', () => {
  const table = tableOf(
    'Bed 1 Ana Ruiz 45F DKA',
    'Insulin Sliding Scale',
    'Allergies: latex',
    '',
    'downstairs:',
    'Bed 2 Ben Osei 60M',
    'Bed 3',
  );
  const corrected = (corrections) => readTable(table, {}, corrections);

  test('a row that is joined gives its fields, and its first line whole, to the patient above', () => {
    expect(corrected({}).doubts).toEqual([undefined, 'nameOnly', undefined]);
    const reading = corrected({ 2: { as: 'joined' } });
    expect(reading).toMatchObject({
      values: [{ allergies: 'latex' }, { name: 'Ben Osei' }],
      notes: ['Insulin Sliding Scale'],
    });
  });

  test.each([
    [[1], 'nuts\nlatex'],
    [[1, 2], 'nuts'],
  ])('an edit of lines %j takes a joined row in once', (edited, allergies) => {
    const edit = { written: { name: 'Ana Ruiz', allergies: 'nuts' }, lines: edited };
    expect(corrected({ 1: { edit }, 2: { as: 'joined' } }).values[0]).toEqual({ name: 'Ana Ruiz', allergies });
  });

  test('a skipped line can be made a patient, a ward or a bay', () => {
    const edit = { written: { name: 'Cy Dunn', bed: '3', ageYears: '70M' }, lines: [7] };
    expect(corrected({ 7: { edit } }).values.at(-1)).toEqual({ name: 'Cy Dunn', bed: '3', ageYears: 70, sex: 'M' });
    expect(corrected({ 5: { as: 'ward' } }).wards).toEqual(['', '', 'downstairs']);
    expect(corrected({ 5: { as: 'bay' } }).values.at(-1).bed).toBe('downstairs-2');
  });
});
