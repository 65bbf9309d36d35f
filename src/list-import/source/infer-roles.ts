import { westernDigits } from '@/text/fold';
import { LIMITS } from '@/text/limits';
import { readAgeAndSex } from '../read/age-and-sex';
import { countsFromOne } from '../read/cell-values';
import { spellingsOf } from '../read/date-spellings';
import { looksLikeName } from '../read/names';
import type { Role } from '../table';

const SAMPLE = 50;
const CLEAR_MAJORITY = 0.7;

const yearOf = (value: string): number | undefined => Object.values(spellingsOf(value))[0]?.year;

const SHAPES = {
  number: (value: string) => /^\d{1,3}$/.test(value),
  code: (value: string) => /^[a-z]{0,4}-?\d{4,}$/i.test(value),
  date: (value: string) => yearOf(value) !== undefined,
  sex: (value: string) => !/\d/.test(value) && !!readAgeAndSex(value)?.sex,
  age: (value: string) => !/^[a-z]\d|^\d+[dw]$/i.test(value) && readAgeAndSex(value)?.years !== undefined,
  bed: (value: string) => /^(?!ward)[a-z]{0,4}[ -]?\d{1,3}([ /-]?[a-z]|[/-]\d{1,2})?$/i.test(value),
  words: (value: string) => /\p{L}{2}/u.test(value) && !/^ward \d/i.test(value),
};

const mostly = (values: readonly string[], fits: (value: string) => boolean): boolean =>
  values.length > 0 && values.filter(fits).length >= values.length * CLEAR_MAJORITY;

/** Roles for columns with no headings. A column that could be two things gets none, and the user chooses. */
export function inferRoles(columns: readonly string[][]): (Role | null)[] {
  const samples = columns.map((values) =>
    values.slice(0, SAMPLE).map((value) => westernDigits(value.slice(0, LIMITS.patientName))),
  );
  const shapes = samples.map((values) => Object.entries(SHAPES).find(([, fits]) => mostly(values, fits))?.[0]);
  const shaped = (shape: keyof typeof SHAPES): number[] => shapes.flatMap((each, at) => (each === shape ? at : []));
  const roles: (Role | null)[] = columns.map(() => null);
  const give = (role: Role, candidates: number[]): void => {
    const free = candidates.filter((at) => !roles[at]);
    if (free.length === 1 && !roles.includes(role)) roles[free[0]!] = role;
  };

  const [name = -1, ...prose] = shaped('words');
  if (mostly(samples[name] ?? [], looksLikeName)) {
    give('name', [name]);
    give('diagnosis', prose);
  }
  const numbers = shaped('number').filter((at) => !countsFromOne(samples[at]!));
  const beforeName = numbers.filter((at) => at < name);
  const afterName = numbers.filter((at) => at > name);
  // Admissions fall within a year or two of each other, and in this century.
  const births = shaped('date').filter((at) => {
    const years = samples[at]!.flatMap((value) => yearOf(value) ?? []);
    return Math.max(...years) - Math.min(...years) > 2 || years.some((year) => year > 1900 && year < 2000);
  });
  give('mrn', shaped('code'));
  give('sex', shaped('sex'));
  give('dob', births);
  give('bed', shaped('bed'));
  give('bed', beforeName);
  give('ageYears', shaped('age'));
  give(
    'ageYears',
    afterName.filter((at) => roles[at + 1] === 'sex'),
  );
  if (roles.includes('bed')) give('ageYears', afterName);
  return roles;
}
