import type { Reader } from '@/db/notebook';
import { idAlias, patient, type Patient } from '@/db/schema';
import { calendarDate } from '@/time/calendar';
import { birthsDiffer, nameKey, type Identity } from './identity';
import { Facts, inBed, matchRules, type MatchRule } from './match-rules';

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
  by: MatchRule['by'];
  /** Why the user must settle this match singly, with nothing chosen in advance. */
  doubt: 'differs' | 'near' | 'namesakes' | null;
}

interface Shelf {
  /** The preferred first. */
  members: Ranked[];
  /** Everyone before this place has been matched. */
  next: number;
}

type Ranked = Facts<KnownPatient> & { rank: number };

/** Known patients under each of their keys. Looking one up costs the same among 2,000 namesakes as among none. */
class Index {
  private readonly shelves = new Map<string, Shelf>();

  constructor(known: readonly Ranked[], keysOf: (each: Ranked) => string[]) {
    for (const each of known) {
      for (const key of keysOf(each)) {
        if (!this.shelves.get(key)?.members.push(each)) this.shelves.set(key, { members: [each], next: 0 });
      }
    }
  }

  count(keys: readonly string[]): number {
    return keys.reduce((total, key) => total + (this.shelves.get(key)?.members.length ?? 0), 0);
  }

  /** For each key, the first patient who isn't taken. */
  firsts(keys: readonly string[], taken: ReadonlySet<string>): Ranked[] {
    return keys.flatMap((key) => {
      const shelf = this.shelves.get(key);
      while (shelf && taken.has(shelf.members[shelf.next]?.person.id ?? '')) shelf.next += 1;
      return shelf?.members[shelf.next] ?? [];
    });
  }
}

function doubtOf({ by, near }: MatchRule, found: Facts, wanted: Facts, contested: boolean): Match['doubt'] {
  if (by === 'choice') return null;
  if (by === 'name' && contested) return 'namesakes';
  if (near) return 'near';
  const sameName =
    found.person.name === wanted.person.name || nameKey(found.person.name) === nameKey(wanted.person.name);
  return birthsDiffer(found.person, wanted.person) || !sameName ? 'differs' : null;
}

/** Active patients come before the last discharged. */
function ranked(known: readonly KnownPatient[], today: string): Ranked[] {
  const lastHere = ({ status, dischargedAt }: KnownPatient): number =>
    status === 'active' ? Number.MAX_SAFE_INTEGER : Date.parse(dischargedAt ?? '') || 0;
  return [...known]
    .sort((a, b) => lastHere(b) - lastHere(a))
    .map((each, rank) => Object.assign(new Facts(each, today), { rank }));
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
  const preferred = ranked(known, today);
  const matches: (Match | null)[] = incoming.map(() => null);
  const taken = new Set<string>();
  let open = [...incoming.entries()]
    .filter(([, { chosenId }]) => chosenId !== null)
    .sort(([, a], [, b]) => hasLeft(a) - hasLeft(b))
    .map(([index, person]) => ({ index, facts: new Facts(person, today) }));

  for (const rule of matchRules(knownAs)) {
    if (open.length === 0) break;
    const byId = rule.by === 'id' || rule.by === 'choice';
    // A patient whom the file holds under their own id isn't guessed to be someone else in it.
    const free = preferred.filter(({ person: { id } }) => !taken.has(id) && (byId || !incomingIds.has(id)));
    const anywhere = new Index(free, rule.filedUnder);
    const seekers = open
      .map((each) => ({ ...each, keys: rule.seeks(each.facts) }))
      .filter(({ keys }) => anywhere.count(keys) > 0);
    const claims = new Map<string, number>();
    for (const { keys } of seekers) for (const key of keys) claims.set(key, (claims.get(key) ?? 0) + 1);

    // The bed only decides which namesake is offered first.
    for (const byBed of rule.by === 'name' && seekers.length > 0 ? [true, false] : [false]) {
      const index = byBed ? new Index(free, (each) => inBed(rule.filedUnder(each), each)) : anywhere;
      for (const { index: at, facts, keys } of seekers) {
        const firsts = matches[at] ? [] : index.firsts(byBed ? inBed(keys, facts) : keys, taken);
        const [found] = byId ? firsts : firsts.sort((a, b) => a.rank - b.rank);
        if (!found) continue;
        taken.add(found.person.id);
        const claimants = rule.filedUnder(found).reduce((total, key) => total + (claims.get(key) ?? 0), 0);
        const contested = anywhere.count(keys) > 1 || claimants > 1;
        matches[at] = { id: found.person.id, by: rule.by, doubt: doubtOf(rule, found, facts, contested) };
      }
    }
    open = open.filter(({ index }) => !matches[index]);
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
