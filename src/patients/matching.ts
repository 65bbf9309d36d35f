import type { Reader } from '@/db/notebook';
import { idAlias, patient, type Patient } from '@/db/schema';
import { fold } from '@/text/fold';
import { calendarDate } from '@/time/calendar';
import { ageOf } from './describe';
import { mrnKeyOf } from './patient-row';

export type Identity = Pick<Patient, 'name' | 'mrn' | 'dob' | 'ageYears'>;
export type KnownPatient = Identity & Pick<Patient, 'id' | 'status' | 'dischargedAt'>;

/** A row from a file has an id and a status. A line of a pasted list has neither. */
type Incoming = Identity & Partial<Pick<Patient, 'id' | 'status'>>;

export interface Match {
  id: string;
  /** A match by name is shown for confirmation. */
  by: 'id' | 'mrn' | 'name';
  /** The name or date of birth differs, so the user must settle this match singly. */
  differs: boolean;
}

/** Two names are the same if their keys are. Lists write "SMITH, John" for John Smith. */
export const nameKey = (name: string): string =>
  fold(name)
    .split(/[,،]/)
    .reverse()
    .join('')
    .replace(/[^\p{L}\p{N}]/gu, '');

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
  incoming: readonly Incoming[],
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
  const incomingIds = new Set(incoming.map(({ id }) => id));

  function withId({ id = '' }: Incoming): KnownPatient[] {
    const remembered = aliases.get(id);
    // A file may hold both a patient and the copy that Keep both made of them. Then each is itself.
    const ids = remembered && !incomingIds.has(remembered) ? [remembered, id] : [id];
    return ids.flatMap((each) => byId.get(each) ?? []);
  }
  const withMrn = ({ mrn }: Incoming): KnownPatient[] => byMrn.get(mrnKeyOf(mrn)) ?? [];
  const withName = (person: Incoming): KnownPatient[] =>
    (byName.get(nameKey(person.name)) ?? []).filter(
      (each) => sameAge(each, person, today) && !(mrnKeyOf(each.mrn) && mrnKeyOf(person.mrn)),
    );
  const sameName = (a: Identity, b: Identity): boolean => nameKey(a.name) === nameKey(b.name);

  // Where several share an MRN or a name, the closest pairs are made before the looser ones.
  const rules: [Match['by'], (person: Incoming) => KnownPatient[]][] = [
    ['id', withId],
    ['mrn', (person) => withMrn(person).filter((each) => each.status === 'active' && sameName(each, person))],
    ['mrn', withMrn],
    ['name', (person) => withName(person).filter((each) => each.status === 'active' && each.dob === person.dob)],
    ['name', withName],
  ];

  const hasLeft = ({ status }: Incoming): number => Number(status === 'discharged');
  const activeFirst = [...incoming.entries()].sort(([, a], [, b]) => hasLeft(a) - hasLeft(b));
  const matches: (Match | null)[] = incoming.map(() => null);
  const taken = new Set<string>();
  for (const [by, candidatesFor] of rules) {
    // A patient whom the file holds under their own id can't also be someone else in it.
    const isFree = ({ id }: KnownPatient): boolean => !taken.has(id) && (by === 'id' || !incomingIds.has(id));
    for (const [index, person] of activeFirst) {
      const found = matches[index] ? undefined : candidatesFor(person).find(isFree);
      if (!found) continue;
      taken.add(found.id);
      const otherBirth = Boolean(found.dob && person.dob && found.dob !== person.dob);
      matches[index] = { id: found.id, by, differs: otherBirth || !sameName(found, person) };
    }
  }
  return matches;
}

export async function readMatches({ db, now }: Reader, incoming: readonly Incoming[]): Promise<(Match | null)[]> {
  const { id, name, mrn, dob, ageYears, status, dischargedAt } = patient;
  const known = await db.select({ id, name, mrn, dob, ageYears, status, dischargedAt }).from(patient);
  if (known.length === 0) return incoming.map(() => null);
  const aliases = await db.select().from(idAlias);
  return matchPatients(incoming, known, new Map(aliases.map((row) => [row.foreignId, row.localId])), calendarDate(now));
}
