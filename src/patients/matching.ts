import type { Reader } from '@/db/notebook';
import { idAlias, patient, type Patient } from '@/db/schema';
import { calendarDate } from '@/time/calendar';
import {
  birthsDiffer,
  compareAges,
  isPlaceholderName,
  mrnsDiffer,
  nameKey,
  unpaddedMrn,
  untitledNameKey,
  type Identity,
} from './identity';
import { bedSortKeyOf } from './order';
import { mrnKeyOf } from './patient-row';

export type KnownPatient = Identity & Pick<Patient, 'id' | 'status' | 'dischargedAt'>;

/** A row from a file has an id and a status. A line of a pasted list has neither. */
export type Incoming = Identity &
  Partial<Pick<Patient, 'id' | 'status'>> & {
    /** The record that the user says it is, or null for nobody here. */
    chosenId?: string | null;
  };

export interface Match {
  id: string;
  /** A match by name is shown for confirmation. */
  by: 'choice' | 'id' | 'mrn' | 'name';
  /** Why the user must settle this match singly, with nothing chosen in advance. */
  doubt: 'differs' | 'near' | 'namesakes' | null;
}

interface Rule {
  by: Match['by'];
  near?: boolean;
  candidates(person: Incoming): KnownPatient[];
}

function lookUpBy(
  known: readonly KnownPatient[],
  keyOf: (each: Incoming) => string | null | undefined,
): Rule['candidates'] {
  const index = new Map<string | null | undefined, KnownPatient[]>();
  for (const each of known) {
    const key = keyOf(each);
    if (key && !index.get(key)?.push(each)) index.set(key, [each]);
  }
  return (person) => index.get(keyOf(person)) ?? [];
}

/** The surest first. Within a rule, active patients come before the last discharged. */
function rulesOver(known: readonly KnownPatient[], knownAs: (id: string) => string[], today: string): Rule[] {
  const lastHere = ({ status, dischargedAt }: KnownPatient): number =>
    status === 'active' ? Number.MAX_SAFE_INTEGER : Date.parse(dischargedAt ?? '') || 0;
  const preferred = [...known].sort((a, b) => lastHere(b) - lastHere(a));
  const byId = new Map(known.map((each) => [each.id, each]));
  const withIds = (ids: string[]): KnownPatient[] => ids.flatMap((id) => byId.get(id) ?? []);
  const withMrn = lookUpBy(preferred, ({ mrn }) => mrnKeyOf(mrn));
  const withName = lookUpBy(preferred, ({ name }) => untitledNameKey(name));
  const mayBe = (person: Incoming): KnownPatient[] =>
    withName(person).filter((each) => !mrnsDiffer(each, person) && compareAges(each, person, today) !== 'other');

  return [
    { by: 'choice', candidates: ({ chosenId }) => withIds(chosenId ? [chosenId] : []) },
    { by: 'id', candidates: ({ id }) => withIds(id ? knownAs(id) : []) },
    {
      by: 'mrn',
      candidates: (person) => withMrn(person).filter((each) => each.status === 'active' && sameName(each, person)),
    },
    { by: 'mrn', candidates: withMrn },
    { by: 'mrn', near: true, candidates: lookUpBy(preferred, ({ mrn }) => unpaddedMrn(mrn)) },
    {
      by: 'name',
      candidates: (person) =>
        isPlaceholderName(person.name)
          ? []
          : mayBe(person).filter((each) => sameName(each, person) && compareAges(each, person, today) === 'same'),
    },
    {
      by: 'name',
      near: true,
      candidates: (person) =>
        mayBe(person).filter(
          (each) =>
            !isPlaceholderName(person.name) ||
            (each.status === 'active' && (sameBed(each, person) || (each.dob && person.dob))),
        ),
    },
  ];
}

const sameName = (a: Identity, b: Identity): boolean => nameKey(a.name) === nameKey(b.name);
const sameBed = (a: Identity, b: Identity): boolean =>
  !!a.bed && !!b.bed && bedSortKeyOf(a.bed) === bedSortKeyOf(b.bed);

function doubtOf({ by, near }: Rule, found: KnownPatient, person: Incoming, contested: boolean): Match['doubt'] {
  if (by === 'choice') return null;
  if (by === 'name' && contested) return 'namesakes';
  if (near) return 'near';
  return birthsDiffer(found, person) || !sameName(found, person) ? 'differs' : null;
}

/** The one rule for backups, share files and pasted lists. Nobody is matched twice. */
export function matchPatients(
  incoming: readonly Incoming[],
  known: readonly KnownPatient[],
  aliases: ReadonlyMap<string, string>,
  today: string,
): (Match | null)[] {
  const incomingIds = new Set(incoming.map(({ id }) => id));
  // A file may hold both a patient and the copy that Keep both made of them. Then each is itself.
  const knownAs = (id: string): string[] =>
    aliases.has(id) && !incomingIds.has(aliases.get(id)) ? [aliases.get(id)!, id] : [id];
  const hasLeft = ({ status }: Incoming): number => Number(status === 'discharged');
  const activeFirst = [...incoming.entries()].sort(([, a], [, b]) => hasLeft(a) - hasLeft(b));
  const matches: (Match | null)[] = incoming.map(() => null);
  const taken = new Set<string>();

  for (const rule of rulesOver(known, knownAs, today)) {
    // A patient whom the file holds under their own id isn't guessed to be someone else in it.
    const isFree = ({ id }: KnownPatient): boolean =>
      !taken.has(id) && (rule.by === 'id' || rule.by === 'choice' || !incomingIds.has(id));
    const open = activeFirst
      .filter(([index, { chosenId }]) => !matches[index] && chosenId !== null)
      .map(([index, person]) => ({ index, person, candidates: rule.candidates(person).filter(isFree) }));
    const claims = new Map<string, number>();
    for (const { candidates } of open) for (const { id } of candidates) claims.set(id, (claims.get(id) ?? 0) + 1);

    // The bed only decides which namesake is offered first.
    for (const byBed of rule.by === 'name' ? [true, false] : [false]) {
      for (const { index, person, candidates } of open) {
        const found = !matches[index] && candidates.find((each) => isFree(each) && (!byBed || sameBed(each, person)));
        if (!found) continue;
        taken.add(found.id);
        const contested = candidates.length > 1 || claims.get(found.id)! > 1;
        matches[index] = { id: found.id, by: rule.by, doubt: doubtOf(rule, found, person, contested) };
      }
    }
  }
  return matches;
}

export async function readMatches({ db, now }: Reader, incoming: readonly Incoming[]): Promise<(Match | null)[]> {
  const { id, name, mrn, bed, dob, ageYears, infantAge, status, dischargedAt } = patient;
  const known = await db.select({ id, name, mrn, bed, dob, ageYears, infantAge, status, dischargedAt }).from(patient);
  if (known.length === 0) return incoming.map(() => null);
  const aliases = await db.select().from(idAlias);
  return matchPatients(incoming, known, new Map(aliases.map((row) => [row.foreignId, row.localId])), calendarDate(now));
}
