import { ageOf } from './age';
import { isPlaceholderName, nameKey, unpaddedMrn, untitledNameKey, type Identity } from './identity';
import { bedSortKeyOf } from './order';
import { mrnKeyOf } from './patient-row';

type Person = Identity & { id?: string; status?: string; chosenId?: string | null };

interface NameFacts {
  exact: string;
  untitled: string;
  placeholder: boolean;
  hasMrn: boolean;
  years: number | null;
}

/** A person, with what the rules by name need of them worked out once and only if it comes to that. */
export class Facts<Of extends Person = Person> {
  private known?: NameFacts;

  constructor(
    readonly person: Of,
    private readonly today: string,
  ) {}

  get named(): NameFacts {
    if (this.known) return this.known;
    const { name, mrn } = this.person;
    const age = ageOf(this.person, this.today);
    return (this.known = {
      exact: nameKey(name),
      untitled: untitledNameKey(name),
      placeholder: isPlaceholderName(name),
      hasMrn: !!mrnKeyOf(mrn),
      years: age && (age.unit === 'years' ? age.count : 0),
    });
  }
}

/** A known patient is a candidate if they are filed under a key that is sought. They share at most one. */
export interface MatchRule {
  by: 'choice' | 'id' | 'mrn' | 'name';
  near?: boolean;
  filedUnder(known: Facts): string[];
  seeks(incoming: Facts): string[];
}

const oneOrNone = (key: string | null | undefined): string[] => (key ? [key] : []);

export function inBed(keys: readonly string[], { person: { bed } }: Facts): string[] {
  const place = bed && keys.length > 0 && bedSortKeyOf(bed);
  return place ? keys.map((key) => `${key} in ${place}`) : [];
}

function byMrn(keyOf: (mrn: string | null) => string | null, near: boolean): MatchRule {
  const keys = ({ person }: Facts): string[] => oneOrNone(keyOf(person.mrn));
  return { by: 'mrn', near, filedUnder: keys, seeks: keys };
}

/**
 * Two dates of birth must agree. Otherwise the ages must, or be missing on both sides, since the same list must not add
 * its patients twice. They are near if one is missing or they are a year apart. Two MRNs rule a name out, because any
 * that agree have matched by now.
 */
function byName(near: boolean): MatchRule {
  function keys(facts: Facts, hasMrn: boolean[], hasDob: boolean[], ages: unknown[]): string[] {
    const { exact, untitled, placeholder } = facts.named;
    if (!untitled || (placeholder && !near)) return [];
    const aged = hasDob.flatMap((dated) => ages.map((age) => `${dated} ${age}`));
    const births = [...oneOrNone(facts.person.dob), ...(placeholder ? inBed(aged, facts) : aged)];
    return hasMrn.flatMap((numbered) => births.map((birth) => `${near ? untitled : exact} ${numbered} ${birth}`));
  }
  return {
    by: 'name',
    near,
    filedUnder(facts) {
      const { hasMrn, years, placeholder } = facts.named;
      if (placeholder && facts.person.status !== 'active') return [];
      return keys(facts, [hasMrn], [!!facts.person.dob], near ? [years, 'any'] : [years]);
    },
    seeks(facts) {
      const { hasMrn, years } = facts.named;
      const nearAges = years === null ? ['any'] : [years, years - 1, years + 1, null];
      const unlessBoth = (has: unknown): boolean[] => (has ? [false] : [false, true]);
      return keys(facts, unlessBoth(hasMrn), unlessBoth(facts.person.dob), near ? nearAges : [years]);
    },
  };
}

/** The surest first. */
export function matchRules(knownAs: (id: string) => string[]): MatchRule[] {
  const filedUnder = ({ person }: Facts): string[] => oneOrNone(person.id);
  const withName: MatchRule['seeks'] = ({ person: { mrn, name } }) =>
    oneOrNone(mrnKeyOf(mrn)).map((key) => `${key} ${nameKey(name)}`);
  return [
    { by: 'choice', filedUnder, seeks: ({ person }) => oneOrNone(person.chosenId) },
    { by: 'id', filedUnder, seeks: ({ person: { id } }) => (id ? knownAs(id) : []) },
    { by: 'mrn', filedUnder: (facts) => (facts.person.status === 'active' ? withName(facts) : []), seeks: withName },
    byMrn(mrnKeyOf, false),
    byMrn(unpaddedMrn, true),
    byName(false),
    byName(true),
  ];
}
