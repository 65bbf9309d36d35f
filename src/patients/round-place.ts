import { passesFilter, rostersOf, type PatientFilter } from './list-scope';
import { sortPatients } from './order';
import type { Roster, RosterEntry } from './roster';

/** What a round has to know of its list. */
export interface Listing {
  /** Each of its areas' sorts. */
  sorts: string;
  /** Its patients as the list shows them. */
  listed: readonly string[];
  /** The same patients in round order, flags aside. */
  roundOrder: readonly string[];
  /** The active patients of every area. */
  active: ReadonlyMap<string, RosterEntry>;
}

/** Where the doctor is in a round. */
export interface RoundPlace {
  listing: Listing;
  /** The order of swiping. Those who have left stay in it, so that Undo returns them to their place. */
  held: readonly string[];
  currentId: string | undefined;
  /** The patient whose discharge turned the page. */
  displacedId?: string;
}

export function listingOf(rosters: readonly Roster[], areaId: string): Listing {
  const own = rostersOf(rosters, areaId);
  return {
    sorts: own.map(({ area }) => area.sort).join(),
    listed: own.flatMap(({ area, entries }) => sortPatients(entries, area.sort)).map(({ id }) => id),
    roundOrder: own.flatMap(({ entries }) => entries).map(({ id }) => id),
    active: new Map(rosters.flatMap((roster) => roster.entries).map((entry) => [entry.id, entry])),
  };
}

/** A round of those who pass the list's filter, starting at `currentId`. */
export function placeAt(
  listing: Listing,
  currentId: string | undefined,
  passes: (patient: RosterEntry) => boolean = () => true,
): RoundPlace {
  const held = listing.listed.filter((id) => id === currentId || passes(listing.active.get(id)!));
  return { listing, held, currentId: held.find((id) => id === currentId) };
}

/** The same, starting at the top if `firstId` isn't on the list. */
export function placeFrom(listing: Listing, filter: PatientFilter, firstId?: string): RoundPlace {
  const place = placeAt(listing, firstId, (patient) => passesFilter(patient, filter));
  return { ...place, currentId: place.currentId ?? place.held[0] };
}

/** A patient who has been moved to another area drops out once the page has turned. */
export function swipeOrder({ listing, held, currentId }: RoundPlace): string[] {
  const present = new Set(listing.listed);
  return held.filter((id) => present.has(id) || id === currentId);
}

function isRearranged(before: Listing, after: Listing): boolean {
  const stayingIn = (one: Listing, other: Listing): string => {
    const present = new Set(other.roundOrder);
    return one.roundOrder.filter((id) => present.has(id)).join();
  };
  return before.sorts !== after.sorts || stayingIn(before, after) !== stayingIn(after, before);
}

/** The place after the list has changed. Only sorting or reordering moves anyone, and newcomers join the end. */
export function followList(place: RoundPlace, listing: Listing): RoundPlace {
  const known = new Set(place.listing.listed);
  const members = new Set([...place.held, ...listing.listed.filter((id) => !known.has(id))]);
  const resorted = isRearranged(place.listing, listing) ? listing.listed.filter((id) => members.has(id)) : [];
  const held = [...new Set([...resorted, ...members])];

  const { currentId, displacedId } = place;
  if (displacedId && listing.listed.includes(displacedId)) return { listing, held, currentId: displacedId };
  if (!currentId || listing.active.has(currentId)) return { ...place, listing, held };
  const index = held.indexOf(currentId);
  const nearestFirst = [...held.slice(index), ...held.slice(0, index).reverse()];
  return { listing, held, currentId: nearestFirst.find((id) => listing.listed.includes(id)), displacedId: currentId };
}
