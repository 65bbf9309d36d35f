import type { Reader } from '@/db/notebook';
import { idAlias, patient, type Patient } from '@/db/schema';
import { fold } from '@/text/fold';
import { calendarDate } from '@/time/calendar';
import { ageOf } from './describe';
import { mrnKeyOf } from './patient-row';

export type Identity = Pick<Patient, 'name' | 'mrn' | 'dob' | 'ageYears'>;
export type KnownPatient = Identity & Pick<Patient, 'id' | 'status' | 'dischargedAt'>;

export interface Match {
  id: string;
  /** A match by name is shown for confirmation. */
  by: 'id' | 'mrn' | 'name';
  /** The name or date of birth differs, so the user must settle this match singly. */
  differs: boolean;
}

const nameKey = (name: string): string => fold(name).replace(/[^\p{L}\p{N}]/gu, '');

function indexBy(
  known: readonly KnownPatient[],
  keyOf: (each: KnownPatient) => string | null,
): Map<string | null, KnownPatient[]> {
  const index = new Map<string | null, KnownPatient[]>();
  for (const each of known) {
    const key = keyOf(each);
    if (key && !index.get(key)?.push(each)) index.set(key, [each]);
  }
  return index;
}

function sameAge(a: Identity, b: Identity, today: string): boolean {
  if (a.dob && b.dob) return a.dob === b.dob;
  const years = (each: Identity): number | null => {
    const age = ageOf(each, today);
    return age && (age.unit === 'years' ? age.count : 0);
  };
  // With no age on either side the name is all there is, and the same list must not add its patients twice.
  return years(a) === years(b);
}

/**
 * The one rule for backups, share files and pasted lists: by id or remembered id, then by MRN, then by name with date
 * of birth or age. Active patients come before discharged ones, and nobody is matched twice.
 */
export function matchPatients(
  incoming: readonly (Identity & { id?: string })[],
  known: readonly KnownPatient[],
  aliases: ReadonlyMap<string, string>,
  today: string,
): (Match | null)[] {
  const lastHere = ({ status, dischargedAt }: KnownPatient): number =>
    status === 'active' ? Number.MAX_SAFE_INTEGER : Date.parse(dischargedAt ?? '') || 0;
  const preferred = [...known].sort((a, b) => lastHere(b) - lastHere(a));
  const byId = indexBy(preferred, ({ id }) => id);
  const byMrn = indexBy(preferred, ({ mrn }) => mrnKeyOf(mrn));
  const byName = indexBy(preferred, ({ name }) => nameKey(name));

  const rules: [Match['by'], (person: (typeof incoming)[number]) => KnownPatient[] | undefined][] = [
    ['id', ({ id = '' }) => byId.get(aliases.get(id) ?? id) ?? byId.get(id)],
    [
      'mrn',
      ({ mrn, name }) =>
        byMrn.get(mrnKeyOf(mrn))?.filter((each) => each.status === 'active' && nameKey(each.name) === nameKey(name)),
    ],
    ['mrn', ({ mrn }) => byMrn.get(mrnKeyOf(mrn))],
    [
      'name',
      (person) =>
        byName
          .get(nameKey(person.name))
          ?.filter((each) => !(mrnKeyOf(each.mrn) && mrnKeyOf(person.mrn)) && sameAge(each, person, today)),
    ],
  ];

  const matches: (Match | null)[] = incoming.map(() => null);
  const taken = new Set<string>();
  for (const [by, candidatesFor] of rules) {
    for (const [index, person] of incoming.entries()) {
      const found = matches[index] ? undefined : candidatesFor(person)?.find(({ id }) => !taken.has(id));
      if (!found) continue;
      taken.add(found.id);
      const otherBirth = Boolean(found.dob && person.dob && found.dob !== person.dob);
      matches[index] = { id: found.id, by, differs: otherBirth || nameKey(found.name) !== nameKey(person.name) };
    }
  }
  return matches;
}

export async function readMatches(
  { db, now }: Reader,
  incoming: readonly (Identity & { id?: string })[],
): Promise<(Match | null)[]> {
  const { id, name, mrn, dob, ageYears, status, dischargedAt } = patient;
  const known = await db.select({ id, name, mrn, dob, ageYears, status, dischargedAt }).from(patient);
  const aliases = await db.select().from(idAlias);
  return matchPatients(incoming, known, new Map(aliases.map((row) => [row.foreignId, row.localId])), calendarDate(now));
}
