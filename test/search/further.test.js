import fc from 'fast-check';
import { MOST_IN_GROUP, reachesFurther } from '@/finding/further-matches';
import { lineFinder } from '@/finding/line-finder';
import { describeSource } from '@/finding/record-parts';
import { searchFurther } from '@/finding/search-notebook';
import { en } from '@/i18n/en';
import { saveNote } from '@/notes/note-queries';
import { deletePatient } from '@/patients/delete-patients';
import { dischargePatient } from '@/patients/discharge';
import { setLabels } from '@/patients/labels';
import { raiseFlag, saveField } from '@/patients/record';
import { fold } from '@/text/fold';
import { matchesSearch, searchKeyOf, searchTerms, similarTerms } from '@/text/search-key';
import { quickPorts } from '../fakes/quick-ports';
import { addFollowUp } from '../support/follow-ups';
import { wardOf } from '../support/notebook';

const write = (notebook, id, patientId, body) =>
  saveNote(notebook, { id, patientId, body, kind: 'round', title: null, copiedFromId: null });
const quoted = (line) => line?.map(({ text, matched }) => (matched ? `[${text}]` : text)).join('');

async function further({ notebook }, query, patientIds) {
  let last;
  await searchFurther(notebook, query, patientIds, {
    signal: new AbortController().signal,
    report: (found) => (last = found),
  });
  return last;
}

async function namesFor(...search) {
  const { similar, inRecord } = await further(...search);
  return { similar: similar.map(({ name }) => name), inRecord: inRecord.map(({ patient }) => patient.name) };
}

describe('similar names', () => {
  const finds = (query, name, terms = similarTerms) =>
    matchesSearch(searchKeyOf({ name, mrn: null, bed: null }), terms(query));

  test.each([
    ['Khaled', 'Khalid', 'خالد'],
    ['Mohammed', 'Mohamed', 'Muhammad', 'محمد'],
    ['Sara', 'Sarah', 'سارة'],
    ['يوسف', 'Yousef', 'Yusuf', 'Youssef'],
    ['نورالدين', 'نور الدين', 'Noureddine', 'Nour El Din', 'Nur al-Deen'],
    ['عبد الرحمن', 'Abdulrahman', 'Abdurrahman', 'Abdel Rahman', 'Abd al Rahman'],
    ['عبدالله', 'Abdullah', 'Abdalla'],
    ['Othman', 'Usman', 'عثمان'],
    ['Gamal', 'Jamal', 'جمال'],
    ['El Sayed', 'Alsayyid', 'السيد'],
    ['Mustafa', 'Moustapha', 'مصطفى'],
    ['Fathi', 'Fathy', 'فتحي'],
    ['Catherine', 'Kathryn'],
  ])('%s and its other spellings find each other', (...spellings) => {
    for (const query of spellings)
      for (const name of spellings)
        expect([query, name, finds(query, `Lina ${name} Ito`)]).toEqual([query, name, true]);
  });

  test.each([
    ['Samira', 'Samir'],
    ['Ahmed', 'Hamid'],
    ['Jamal', 'Kamal'],
    ['Sara', 'Zara'],
    ['Omar', 'Maria'],
    ['Li', 'Lee'],
    ['pain', 'خالد بن سعيد'],
    ['Mohamed Khan', 'Muhammad Ali'],
  ])('%s is not %s', (query, name) => expect(finds(query, name)).toBe(false));

  test('a sound is never an exact match', () => {
    for (const query of ['Khaled', 'kld', 'Skld']) expect(finds(query, 'Khalid', searchTerms)).toBe(false);
  });

  test('each patient is in one group, and a place or the start of another name narrows it', async () => {
    const ward = await wardOf(
      ['Mohamed Ali', { name: 'محمد حسن', bed: '3' }, 'Muhammad Khan', 'Ann Lee'],
      quickPorts(),
    );
    for (const id of ward.ids) await saveField(ward.notebook, id, 'consultations', 'Seen by Dr Mohamed');
    expect(await namesFor(ward, 'Mohamed')).toEqual({ similar: ['محمد حسن', 'Muhammad Khan'], inRecord: ['Ann Lee'] });
    expect(await namesFor(ward, 'mohamed in bed 3 on ward 5')).toEqual({ similar: ['محمد حسن'], inRecord: [] });
    expect((await namesFor(ward, 'mohamed kh')).similar).toEqual(['Muhammad Khan']);
    expect(await namesFor(ward, 'Mohamed', [ward.ids[2]])).toEqual({ similar: ['Muhammad Khan'], inRecord: [] });
  });
});

describe('in the record', () => {
  let ward, followUpId;
  beforeAll(async () => {
    ward = await wardOf([{ name: 'Tom Reed', diagnosis: 'Upper GI bleed' }, 'Gina Park'], quickPorts());
    const { notebook, ports } = ward;
    const [tom, gina] = ward.ids;
    await saveField(notebook, tom, 'medications', 'Omeprazole\n\nStop\n- aspirin\n- warfarin');
    await saveField(notebook, tom, 'pmh', 'Ménière’s disease\nAF');
    await saveField(notebook, tom, 'allergies', 'Latex\nCodeine');
    await write(notebook, 'old', tom, 'Melaena twice. Chest X-ray clear.');
    await write(notebook, 'other', gina, 'Afebrile. Given fluids.\nNo bleeding.');
    ports.clock.set('2027-01-08T09:00');
    await write(notebook, 'new', tom, 'No more melaena.\nيشكو من الصُّداع وبالإسهال');
    await raiseFlag(notebook, tom, 'unstable', 'Hypotension');
    await setLabels(notebook, tom, ['Weekend', 'Dr Haddad']);
    followUpId = await addFollowUp(notebook, tom, { text: 'Chase endoscopy', dueAt: null });
  });

  test.each([
    ['the man with the GI bleed', 'Upper [GI] [bleed]', 'Admitting diagnosis · Yesterday', {}],
    ['gi bl', 'Upper [GI] [bleed]', 'Admitting diagnosis · Yesterday', {}],
    ['Tom bleed on ward 5', 'Upper GI [bleed]', 'Admitting diagnosis · Yesterday', {}],
    ['hypot', '[Hypotension]', 'Unstable flag · Today', {}],
    ['unstable', 'Hypotension', 'Unstable flag · Today', {}],
    ['allergic to codeine', '[Codeine]', 'Allergies · Section last edited: Yesterday', { section: 'allergies' }],
    ['haddad', 'Dr [Haddad]', 'Labels · Today', {}],
    ['WARFARIN', 'Stop: [warfarin]', 'Medications · Section last edited: Yesterday', { section: 'medications' }],
    ['menieres', '[Ménière’s] disease', 'Past medical history · Section last edited: Yesterday', { section: 'pmh' }],
    ['af ', '[AF]', 'Past medical history · Section last edited: Yesterday', { section: 'pmh' }],
    ['melaena', 'No more [melaena.]', 'Round note · Today', { section: 'notes', itemId: 'new' }],
    ['xray', 'Melaena twice. Chest [X-ray] clear.', 'Round note · Yesterday', { section: 'notes', itemId: 'old' }],
    ['صداع الاسهال', 'يشكو من [الصُّداع] [وبالإسهال]', 'Round note · Today', { section: 'notes', itemId: 'new' }],
  ])('"%s" shows its line, source and date, once', async (query, line, source, place) => {
    const { inRecord } = await further(ward, query);
    const shown = inRecord.map((hit) => [quoted(hit.line), describeSource(hit, '2027-01-08', en), hit.place]);
    expect(shown).toEqual([[line, source, place]]);
  });

  test('a follow-up opens at itself', async () => {
    expect((await further(ward, 'endosc')).inRecord).toMatchObject([
      { place: { section: 'followUps', itemId: followUpId } },
    ]);
  });

  test.each(['farin', 'aspirin melaena', 'bleed in bed 9', '.*.', '[a-z]+', '%%%', '\\u{', "a'-'", '---'])(
    '"%s" finds nothing',
    async (query) => expect(await further(ward, query)).toEqual({ similar: [], inRecord: [], done: true }),
  );

  test('one or two letters look no further', () => {
    expect(['z', 'za', ' za', 'af ', 'zar'].map(reachesFurther)).toEqual([false, false, false, true, true]);
  });

  test('a long paragraph is quoted around the match', () => {
    const line = quoted(lineFinder([{ word: 'rash' }])(`${'well '.repeat(900)}no rash seen ${'well '.repeat(900)}`));
    expect(line).toMatch(/^… (well ){5,15}no \[rash\] seen( well){5,25} …$/);
  });

  test('skipping plain lines never loses a word that folding would find', () => {
    const word = fc.string({ unit: fc.constantFrom(..."aEÉßﬁµأاآةهىيئَـ١2’'\u200f\u0301"), minLength: 1, maxLength: 6 });
    fc.assert(
      fc.property(word, (typed) => {
        fc.pre(/^[\p{L}\d]+('\p{L}+)?$/u.test(fold(typed)));
        expect(lineFinder([{ word: fold(typed), whole: true }])(`first\nthen ${typed} too`)).not.toBeNull();
      }),
      { numRuns: 500 },
    );
  });
});

test('the discharged leave every group after 30 days, and the deleted at once', async () => {
  const ward = await wardOf(['Khalid', { name: 'Ann', diagnosis: 'Bitten by Khaled' }, 'Kalid'], quickPorts());
  for (const id of ward.ids) await dischargePatient(ward.notebook, id);
  await deletePatient(ward.notebook, ward.ids[2]);
  ward.ports.clock.set('2027-02-06T08:59');
  expect(await namesFor(ward, 'khaled')).toEqual({ similar: ['Khalid'], inRecord: ['Ann'] });
  ward.ports.clock.set('2027-02-06T09:01');
  expect(await namesFor(ward, 'khaled')).toEqual({ similar: [], inRecord: [] });
});

test('a long search puts diagnoses first, lets saves through, and stops when it is told to', async () => {
  const ward = await wardOf(
    [...Array(MOST_IN_GROUP + 5).fill('Ann'), { name: 'Zoe', diagnosis: 'Sepsis' }],
    quickPorts(),
  );
  const { notebook, ids } = ward;
  for (const id of ids) await write(notebook, `note-${id}`, id, 'No sign of sepsis');
  expect((await namesFor(ward, 'sepsis')).inRecord).toEqual(['Zoe', ...Array(MOST_IN_GROUP - 1).fill('Ann')]);

  const events = [];
  function report({ done }) {
    if (events.length === 0) void saveField(notebook, ids[0], 'pmh', 'Gout').then(() => events.push('saved'));
    events.push(done ? 'done' : 'more');
  }
  await searchFurther(notebook, 'sepsis', undefined, { signal: new AbortController().signal, report });
  expect(events.filter((event) => event !== 'more')).toEqual(['saved', 'done']);

  const stopper = new AbortController();
  const statements = [];
  function stop() {
    stopper.abort();
    ward.ports.database.fault = (sql) => void statements.push(sql);
  }
  await searchFurther(notebook, 'sepsis', undefined, { signal: stopper.signal, report: stop });
  expect([stopper.signal.aborted, statements]).toEqual([true, []]);
});
