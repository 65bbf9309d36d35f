import { ar } from '@/i18n/ar';
import { en } from '@/i18n/en';
import { bestLanguage, DICTIONARIES } from '@/i18n/languages';
import { directionOf } from '@/text/direction';
import { expo } from '../../app.json';
import { read } from '../list-import/support';

const MOMENT = new Date('2027-01-07T14:05');
const AGE = { unit: 'months', count: 14 };
const TALLY = { added: 14, updated: 25, readmitted: 36, discharged: 47 };
/** Every other function takes counts or text, and a number serves for both. */
const ARGUMENTS = [
  [/^dates\.(time|date|day|longDay|dayAndMonth|weekday)$/, [MOMENT]],
  [/^(documents\.age|patients\.ageAndSex)$/, [AGE, 'F']],
  [/^listImport\.(confirm|done)$/, [TALLY]],
  [/^templates\.editor\.unknown$/, [['14']]],
  [/./, [14, 25, 36]],
];
const NAMES = /\{\w+\}|I-PASS|PDF|CSV|TSV|xlsx|UTF-8|Office|SQLCipher|AES-256|Ctrl\+Enter/g;

const leaves = (node, path = []) =>
  typeof node === 'object'
    ? Object.entries(node).flatMap(([key, child]) => leaves(child, [...path, key]))
    : [[path.join('.'), node]];

/** Everything that a dictionary can say, by its path. */
function sayings({ language, direction, ...words }) {
  const say = (path, entry) => entry(...ARGUMENTS.find(([paths]) => paths.test(path))[1]);
  return leaves(words).map(([path, entry]) => [path, typeof entry === 'function' ? say(path, entry) : entry]);
}

const byPath = (entries, describe) => Object.fromEntries(entries.map(([path, entry]) => [path, describe(entry)]));

describe.each(Object.entries(DICTIONARIES))('%s', (code, words) => {
  test('the app is configured for it', () => {
    expect(words.language).toBe(code);
    expect(require(`../../${expo.locales[code]}`).ios.NSFaceIDUsageDescription).toContain(words.common.appName);
    expect(expo.plugins.find(([name]) => name === 'expo-localization')[1].supportedLocales).toContain(code);
  });

  test('the example lines of the list import can be imported', () => {
    const { values, doubts } = read(words.listImport.placeholder.split('\n\n')[1]);
    const whole = { bed: expect.stringMatching(/^B?\d$/), name: expect.stringMatching(/^\S+ \S+$/) };
    expect(values).toMatchObject([
      { ...whole, ageYears: 67, sex: 'M', diagnosis: expect.any(String) },
      { ...whole, ageYears: 45, sex: 'F', diagnosis: expect.any(String) },
    ]);
    expect(doubts.filter(Boolean)).toEqual([]);
  });
});

test('Arabic has every English entry, and drops no figure, argument or placeholder from any', () => {
  const kind = (entry) => (typeof entry === 'function' ? entry.length : 'text');
  expect(byPath(leaves(ar), kind)).toEqual(byPath(leaves(en), kind));

  // Arabic says "one" with the noun alone.
  const parts = (text) => (text.match(/\d+|\{\w+\}/g) ?? []).filter((part) => part !== '1').sort();
  expect(byPath(sayings(ar), parts)).toEqual(byPath(sayings(en), parts));
});

test('Arabic holds no English, no Eastern digit and no sentence that would run left to right', () => {
  const said = sayings(ar);
  const withEnglish = said.filter(([, text]) => /[A-Za-z]/.test(text.replace(NAMES, '')));
  expect(withEnglish.map(([path]) => path)).toEqual(['settings.about.credits.message']);
  expect(said.filter(([, text]) => /[٠-٩۰-۹?;]|,\s|^$/.test(text))).toEqual([]);
  expect(said.filter(([, text]) => directionOf(text) === 'ltr' && text.replace(NAMES, ''))).toEqual([]);
});

test.each([
  [0, '0 patients', 'لا مرضى', 'مشاركة 0 مريض', 'فورًا'],
  [1, '1 patient', 'مريض واحد', 'مشاركة مريض واحد', 'بعد دقيقة واحدة'],
  [2, '2 patients', 'مريضان', 'مشاركة مريضين', 'بعد دقيقتين'],
  [3, '3 patients', '3 مرضى', 'مشاركة 3 مرضى', 'بعد 3 دقائق'],
  [11, '11 patients', '11 مريضًا', 'مشاركة 11 مريضًا', 'بعد 11 دقيقة'],
  [100, '100 patients', '100 مريض', 'مشاركة 100 مريض', 'بعد 100 دقيقة'],
  [2003, '2,003 patients', '2,003 مرضى', 'مشاركة 2,003 مرضى', 'بعد 2,003 دقائق'],
])('a count of %i takes its plural form and its case', (amount, english, alone, afterNoun, afterPreposition) => {
  expect(en.areas.patients(amount)).toBe(english);
  expect(ar.areas.patients(amount)).toBe(alone);
  expect(ar.backup.share.make(amount)).toBe(afterNoun);
  expect(ar.settings.autoLock.delay(amount)).toBe(afterPreposition);
});

test('an adjective follows its noun into the dual, and a wait counts both its units', () => {
  expect(ar.patients.openFollowUps(2)).toBe('متابعتان مفتوحتان');
  expect(ar.patients.discharge.looseEnds(2)).toBe('سيتم إغلاق متابعتين مفتوحتين:');
  expect([60, 120, 125].map((seconds) => ar.lock.wait(seconds).split('بعد ')[1])).toEqual([
    '60 ثانية.',
    'دقيقتين.',
    'دقيقتين و5 ثوانٍ.',
  ]);
});

test.each([
  [{ unit: 'years', count: 67 }, 'M', 'ذكر، 67 سنة'],
  [{ unit: 'years', count: 2 }, 'F', 'أنثى، سنتان'],
  [{ unit: 'months', count: 7 }, 'unknown', '7 أشهر'],
  [{ unit: 'days', count: 0 }, 'F', 'أنثى، أقل من يوم'],
  [null, 'unknown', ''],
])('age %j and sex %s in Arabic', (age, sex, text) => {
  expect(ar.patients.ageAndSex(age, sex)).toBe(text);
});

test('Arabic dates are Gregorian, with the names that Unicode gives', () => {
  expect(ar.dates.dayAndTime(ar.dates.date(MOMENT), ar.dates.time(MOMENT))).toBe('7 يناير 2027، 14:05');
  const reference = new Intl.DateTimeFormat('ar-EG-u-nu-latn', { weekday: 'long', day: 'numeric', month: 'long' });
  const days = Array.from({ length: 12 }, (_, month) => new Date(2027, month, 13));
  expect(days.map(ar.dates.longDay)).toEqual(days.map((day) => reference.format(day).replace('،', '')));
});

test.each([
  [['ar-SA', 'en'], 'ar'],
  [['fr', 'ar', 'en'], 'ar'],
  [['en-GB', 'ar'], 'en'],
  [['ur', 'constructor'], 'en'],
  [[], 'en'],
])('a device that prefers %j gets %s', (preferred, language) => {
  expect(bestLanguage(preferred)).toBe(language);
});
