import fc from 'fast-check';
import { splitRows } from '@/list-import/source/text-table';
import { withRoles } from '@/list-import/table';
import { read, readTable, tableOf } from './support';

describe('tables', () => {
  const nadia = { bed: 'C3', name: 'Nadia Rahman', mrn: '00417', dob: '1961-08-23', sex: 'F', diagnosis: 'Sepsis' };

  test.each([
    ['commas', 'Bed,Name,MRN,DOB,Sex,Dx', 'C3,Nadia Rahman,00417,1961-08-23,F,Sepsis'],
    ['spaces before quotes', 'Bed, Name, MRN, DOB, Sex, Dx', 'C3, "Nadia Rahman", 00417, "Aug 23, 1961", f, Sepsis'],
    ['a sep= line', 'sep=;\r\nBED;NAME;MRN;D.O.B.;GENDER;DX\r', 'C3;Nadia Rahman;="00417";23.08.61;FEMALE;Sepsis'],
    ['names in two', 'Rm\tSurname\tName\tHosp No\tBorn\tM/F\tDx', 'C3\tRahman\tNadia\t00417\t8/23/1961\tF\tSepsis'],
    ['Markdown', '|Bed|Name|MRN|DOB|Sex|Dx|\n|--|:-|--|--|--|--|', '|C3|**Nadia Rahman**|00417|23AUG1961|F|Sepsis|'],
    ['code names', 'bedNo,patient_name,mrn,birth_date,sex,primary_dx', 'C3,Nadia Rahman,00417,19610823,F,Sepsis'],
    ['a cell of details', 'Bed\tPatient details\tDx', 'C3\t"Nadia Rahman (F)\n00417\n23/08/1961"\tSepsis'],
    ['no headings', '', 'C3\tNadia Rahman\t00417\t23/08/1961\tF\tSepsis'],
    [
      'Arabic',
      'رقم السرير،\u200fالإسم،رقم الملف،تاريخ الميلاد،الجنس،التشخيص',
      'C3،Nadia Rahman،00417،٢٣ آب ١٩٦١،أنثى،Sepsis',
    ],
  ])('with %s', (_, ...lines) => {
    expect(read(...lines)).toMatchObject({ values: [nadia], skips: [], remarks: [], doubts: [undefined] });
  });

  test('columns lined up with spaces keep their places when a cell is empty', () => {
    const { values } = read('Bed  Name      MRN    Age', 'C3   Ana Ruiz          45', '     Ben Osei  00417  101');
    expect(values).toEqual([
      { bed: 'C3', name: 'Ana Ruiz', ageYears: 45 },
      { name: 'Ben Osei', mrn: '00417', ageYears: 101 },
    ]);
  });

  test('a hospital report accounts for every row and column', () => {
    const table = tableOf(
      'Inpatient census, by unit',
      'NHS No;MRN;Room;Bed;Patient Name;Attending;Code Status;To-do',
      'Ward 2',
      '9;71;12;A;RUIZ, Ana (45 y.o. F);Dr Lin;Full;1. CXR 2. If K > 6, call',
      ';;12;B;** Vacant **;;;',
      'Cardiology',
      'Patient Name;MRN;Allergies',
      'John Ward;72;None',
      ';73;Latex',
      'Total: 2',
    );
    const { patients, skips } = readTable(table);
    expect(patients).toMatchObject([
      {
        values: { name: 'RUIZ, Ana', mrn: '71', bed: '12-A', ageYears: 45, sex: 'F', resusStatus: 'Full' },
        jobs: ['CXR', 'If K > 6, call'],
        ward: 'Ward 2',
      },
      { values: { name: 'John Ward', mrn: '72', allergies: 'None' }, ward: 'Cardiology' },
    ]);
    expect(skips).toEqual(['1 title', '3 ward', '5 emptyBed', '6 ward', '7 headings', '9 noName', '10 footer']);
    expect(table.columns.filter(({ role, heading }) => heading && !role).map(({ heading }) => heading)).toEqual([
      'NHS No',
      'Attending',
    ]);
  });

  test('row numbers under "ID" are no MRNs, and a doctor’s name is no patient’s', () => {
    expect(read('ID,Doctor name,Name', '1,Dr Lin,Ana Ruiz').values).toEqual([{ name: 'Ana Ruiz' }]);
  });

  test('columns that could be two things wait for the user', () => {
    const table = tableOf('C3,Ruiz,Ana', 'C4,Osei,Ben');
    expect(readTable(table).values).toEqual([]);
    expect(readTable(withRoles(table, { 1: 'lastName', 2: 'firstName' })).values[0]).toEqual({
      bed: 'C3',
      name: 'Ana Ruiz',
    });
  });

  test('a patient listed twice is read once, and an MRN given to two people is doubted', () => {
    const reading = read('Name,MRN,Bed,Allergy', 'Ana Ruiz,7,1,Latex', 'Ana Ruiz,7,2,Nuts', 'Ben Osei,7,3,');
    expect(reading.values).toEqual([
      { name: 'Ana Ruiz', mrn: '7', bed: '1', allergies: 'Latex\nNuts' },
      { name: 'Ben Osei', bed: '3' },
    ]);
    expect(reading).toMatchObject({ remarks: ['bed repeated', 'mrn mrnTaken'], doubts: [undefined, 'sharedMrn'] });
    expect(read('Name,Bed', 'Ali Omar,1', 'Ali Omar,2').values).toHaveLength(2);
  });

  test('a stray separator or quote never moves text to the wrong place unseen', () => {
    expect(read('Name,Bed', 'Ruiz, Ana,C3').doubts).toEqual(['shifted']);
    expect(read('Name\tDx', 'Ana Ruiz\t"', 'Ben Osei\t"').values).toEqual([{ name: 'Ana Ruiz' }, { name: 'Ben Osei' }]);
    const { refusal } = tableOf('Name,Dx', 'Ana Ruiz,"Two\nlines"', 'Ben Osei,"Open', 'Cy Dunn,Gout');
    expect(refusal).toMatchObject({ reason: 'brokenQuote', figure: 4 });
  });

  test('two lists side by side are refused, and patients who have left wait for a tick', () => {
    expect(tableOf('Name,Dx,Name,Dx', 'Ana Ruiz,Gout,Ben Osei,Fall').refusal.reason).toBe('sideBySide');
    const { doubts } = read(
      'Bed,Name,Status',
      '1,Ana Ruiz,',
      '2,Ben Osei,Discharged',
      'Discharged today',
      '3,Cy Dunn,',
    );
    expect(doubts).toEqual([undefined, 'gone', 'gone']);
  });

  test.each(['Patient’s name,Provisional diagnosis', 'اسم المريض رباعي,التشخيص المبدئي'])('%s', (headings) => {
    expect(read(headings, 'Ana Ruiz,Gout').values).toEqual([{ name: 'Ana Ruiz', diagnosis: 'Gout' }]);
  });

  test('quoted cells come back as they were written', () => {
    const cell = fc.string({ unit: fc.constantFrom('a', ' ', ',', ';', '"', '\n', 'ع') }).map((text) => `${text}x`);
    fc.assert(
      fc.property(fc.array(fc.array(cell, { minLength: 1 })), (rows) => {
        const text = rows.map((cells) => cells.map((each) => `"${each.replaceAll('"', '""')}"`)).join('\n');
        expect(splitRows(text, ',').map(({ cells }) => cells)).toEqual(rows);
      }),
    );
  });

  test.each(['???? ???', 'In\ufffds Ruiz', 'InÃ¨s Ruiz'])('the garbled name %s is skipped', (name) => {
    expect(read('Bed,Name', `1,${name}`).skips).toEqual(['2 garbled']);
  });
});

describe('values', () => {
  const infant = (count, unit) => ({ ageYears: 0, infantAge: { count, unit, on: '2027-01-07' } });
  const readCells = (headings, cells) => read(`Name\t${headings}`, `Ana Ruiz\t${cells}`);

  test.each([
    ['1. Replace K if below 3. Then recheck 2. CXR', ['Replace K if below 3. Then recheck', 'CXR']],
    ['"1. Drain out on day 2. Tell family\n2. CXR"', ['Drain out on day 2. Tell family', 'CXR']],
    ['(١) أشعة (٢) تحليل', ['أشعة', 'تحليل']],
  ])('the jobs in %j lose their numbering and no other number', (cell, jobs) => {
    expect(readCells('Jobs', cell).patients[0].jobs).toEqual(jobs);
  });

  test.each([
    ['Age/Sex', 'F/٧٨', { ageYears: 78, sex: 'F' }],
    ['Age', '67yoM', { ageYears: 67, sex: 'M' }],
    ['Age', 'M/52', { ageYears: 52, sex: 'M' }],
    ['Age', '4y 3m', { ageYears: 4 }],
    ['Age (months)', '30', { ageYears: 2 }],
    ['Age', '3/12', infant(3, 'months')],
    ['Age', '3 days', infant(3, 'days')],
    ['Age', '200 days', infant(200, 'days')],
    ['Age', '2w 3d', infant(17, 'days')],
    ['Age', '1y 3m', { ...infant(15, 'months'), ageYears: 1 }],
    ['Age', '٦ أسابيع', infant(6, 'weeks')],
    ['Age\tSex', '6m\tF', { ...infant(6, 'months'), sex: 'F' }],
    ['Age', '9 m.o. / F', { ...infant(9, 'months'), sex: 'F' }],
    ['Age\tSex', '30m\tM', { ageYears: 2, sex: 'M' }],
    ['Age', '30m', {}, 'ageYears monthsOrMale'],
    ['Age/Gender', '62 Year(s)/Female', { ageYears: 62, sex: 'F' }],
    ['DNACPR', 'No', { resusStatus: 'DNACPR: No' }],
    ['Dx', 'CAP (allergic to latex)', { diagnosis: 'CAP (allergic to latex)' }, 'diagnosis mentionsAllergy'],
    [
      'Labels\tEDD',
      'Weekend, Dr Lin, weekend\t14 Jan',
      { labels: 'Weekend\nDr Lin', expectedDischargeOn: '2027-01-14' },
    ],
    ['Expected discharge', '30 Dec', { expectedDischargeOn: '2026-12-30' }],
    ['EDD', 'Friday', {}, 'expectedDischargeOn unreadable'],
    ['Bed', '04-Feb', {}, 'bed becameDate'],
    ['Age', '6m', {}, 'ageYears monthsOrMale'],
    ['Age', '167', {}, 'ageYears unreadable'],
    ['Sex', '2', {}, 'sex unreadable'],
    ['MRN', '4417.0', { mrn: '4417' }],
    ['MRN', 'N/A', {}],
    ['MRN', '1.2E+07', {}, 'mrn rounded'],
    ['Bed', '2027-03-02', {}, 'bed becameDate'],
    ['Bed\tSex', `${'9'.repeat(31)}\tF`, { sex: 'F' }, 'bed tooLong'],
    ['Jobs', 'x'.repeat(301), {}, 'jobs tooLong'],
    ['Allergies', '#REF!', {}, 'allergies unreadable'],
    ['DOB', '22516', { dob: '1961-08-23' }],
    ['DOB', '1961-08-23T23:30:00Z', { dob: '1961-08-23' }],
    ['DOB', 'Wednesday, 23rd August 1961', { dob: '1961-08-23' }],
    ['DOB (mm/dd/yyyy)', '04/05/1961', { dob: '1961-04-05' }],
    ['DOB\tAge', '23/08/25\t101', { dob: '1925-08-23' }],
    ['DOB\tAge', '23/08/1961\t40', { dob: '1961-08-23' }, 'ageYears ageDisagrees'],
    ['DOB', '31/02/1961', {}, 'dob unreadable'],
    ['DOB', '1961', {}, 'dob unreadable'],
    ['DOB', '23/08/2061', {}, 'dob inTheFuture'],
    ['DOB', '١٣٨١/٠٣/١٢', {}, 'dob hijri'],
    ['Admitted', '28 Dec', { admittedOn: '2026-12-28' }],
    ['Admitted', '12/28/26 2:30 PM', { admittedOn: '2026-12-28' }],
  ])('%s: %s', (headings, cells, expected, ...remarks) => {
    const reading = readCells(headings, cells);
    expect(reading.values).toEqual([{ name: 'Ana Ruiz', ...expected }]);
    expect([reading.remarks, reading.questions]).toEqual([remarks, {}]);
  });

  test('day or month first is settled by the whole column, or asked', () => {
    const births = (answers, ...dates) => {
      const table = tableOf('Name,DOB', ...dates.map((date, index) => `P${index},${date}`));
      const { values, questions } = readTable(table, answers);
      return [Object.keys(questions), values[0].dob];
    };
    expect(births({}, '04/05/1961', '23/08/1961')).toEqual([[], '1961-05-04']);
    expect(births({}, '04/05/1961', '08/23/1961')).toEqual([[], '1961-04-05']);
    expect(births({}, '05/05/1961')).toEqual([[], '1961-05-05']);
    expect(births({}, '04/05/1961', '23/08/1961', '08/23/1961')).toEqual([['order'], undefined]);
    expect(births({ order: 'monthFirst' }, '04/05/1961')).toEqual([['order'], '1961-04-05']);
    expect(births({}, '23/08/25')).toEqual([['century'], undefined]);
    expect(births({ century: 'earlier' }, '23/08/25')).toEqual([['century'], '1925-08-23']);
  });

  test('dates that a spreadsheet half converted are flagged', () => {
    expect(read('Name,DOB', 'Ana Ruiz,1961-04-05', 'Ben Osei,23/08/1961').remarks).toEqual(['dob maybeSwapped']);
  });
});

describe('messages', () => {
  const ana = { bed: 'C3', name: 'Ana Ruiz', ageYears: 45, sex: 'F' };

  test.each([
    ['C3 Ana Ruiz 45F 3 days of cough, bloods, antibiotics', { diagnosis: '3 days of cough, bloods, antibiotics' }],
    ['2) Bed C3: Ana Ruiz (45 y/o female) – B12 deficiency', { diagnosis: 'B12 deficiency' }],
    ['[07/01/2027, 08:16] Dr Lin: *C3* - Ana Ruiz, F, 45 - CAP (left)', { diagnosis: 'CAP (left)' }],
    ['1/7/27, 8:16 AM - Lin: • Ana Ruiz 45/F, bed C3, MRN 0041, NKDA', { mrn: '0041', allergies: 'NKDA' }],
    ['C3 Ana Ruiz 45F chest pain MRN 0041', { mrn: '0041', diagnosis: 'chest pain' }],
    ['Side room 2 - Ana Ruiz ♀ 45', { bed: 'Side room 2' }],
    ['12/A Ana Ruiz 45F', { bed: '12/A' }],
    ['C3 RUIZ, Ana 45F', { name: 'RUIZ, Ana' }],
    ['C3 Ruiz Vega, Ana 45F, gout', { name: 'Ruiz Vega, Ana', diagnosis: 'gout' }],
    ['C3 Ana Ruiz, II 45F', { name: 'Ana Ruiz, II' }],
    ['C3 Ana M 45/F', { name: 'Ana M' }],
    ['C3 Ana Ruiz 4y 3m F croup', { ageYears: 4, diagnosis: 'croup' }],
    ['C3 Ana Ruiz 45F ?PE, allergic to latex. DNACPR', { diagnosis: '?PE', allergies: 'latex', resusStatus: 'DNACPR' }],
    ['[7/1, 08:16] Jo FY1: C3 Ana Ruiz 45F', {}],
    ['[7/1;  08:16] Jo: C3 Ana Ruiz 45F', {}],
    ['غرفة ٧ سرير أ ليلى حسن ٤٥ سنة أنثى', { bed: '٧-أ', name: 'ليلى حسن' }],
    ['4F Ana Ruiz 45F - fever 39F', { bed: '4F', diagnosis: 'fever 39F' }],
    ['Name: Ana Ruiz, Age: 45, Sex: F, Bed: C3', {}],
    ['١- سرير ٣، ليلى حسن، ٤٥ سنة، أنثى، سكري، ضغط', { bed: '٣', name: 'ليلى حسن', diagnosis: 'سكري، ضغط' }],
  ])('%s', (line, expected) => {
    const { values, doubts } = read(line);
    expect([values, doubts]).toEqual([[{ ...ana, ...expected }], [undefined]]);
  });

  test('greetings, titles and remarks are never imported unasked', () => {
    const lines = ['Good morning', 'Handover 07/01/2027', '7 Jan 2027', 'C3 Ana Ruiz 45F', '2 new admissions', 'Bed 7'];
    const { patients, skipped } = read(...lines);
    expect(patients.filter(({ doubt }) => !doubt)).toMatchObject([{ values: ana }]);
    expect([...patients, ...skipped].flatMap(({ text }) => text.split('\n')).sort()).toEqual(lines.sort());
  });

  test.each(['B9 70M Pneumonia', 'Isolation room 2 - Ben Osei 80M - Gout', '~B9 Ben Osei 70M~'])(
    '%s waits for a tick',
    (line) => {
      expect(read(line).doubts).toEqual([expect.any(String)]);
    },
  );

  test('labelled lines go to the patient directly above them, and to nobody else', () => {
    const { patients, notes } = read(
      ...[
        'Bed C3',
        'Name: Ana Ruiz',
        '45F',
        'Consultant: Dr Lin',
        'Allergies: latex, nuts',
        'Plan:',
        '- CXR',
        '- Echo',
      ],
      ...['the man who came in overnight', 'Allergies: penicillin'],
    );
    expect(patients).toMatchObject([{ values: { ...ana, allergies: 'latex, nuts' }, jobs: ['CXR', 'Echo'] }]);
    expect(notes).toEqual(['Consultant: Dr Lin\nthe man who came in overnight\nAllergies: penicillin']);
  });

  test('the other lines tell a bed from numbering or an age', () => {
    const beds = (...lines) => read(...lines).values.map(({ bed }) => bed);
    expect(beds('1. Ana Ruiz', '2. Ben Osei')).toEqual([undefined, undefined]);
    expect(beds('12. Ana Ruiz', '15. Ben Osei')).toEqual(['12', '15']);
    expect(beds('4E Ana Ruiz', '4F Ben Osei')).toEqual(['4E', '4F']);
  });
});
