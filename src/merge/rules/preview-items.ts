import { fateOf, needsChecking, NO_CHOICES } from './choices';
import { groupOf, type Arrival } from './preview';

const SECTIONS = ['check', 'deleted', 'matched', 'new', 'unchanged'] as const;

type Item = { id: string } & ({ section: (typeof SECTIONS)[number] } | { arrival: Arrival });

/** The preview's headings and patients. Those who need an answer come first, and nobody moves when they get it. */
export function previewItems(arrivals: readonly Arrival[]): Item[] {
  const rankOf = (arrival: Arrival): number =>
    fateOf(arrival, NO_CHOICES) ? 1 + Number(arrival.theirs.status === 'discharged') : 0;
  return SECTIONS.flatMap((section): Item[] => {
    const members = arrivals
      .filter((arrival) => section === (needsChecking(arrival) ? 'check' : groupOf(arrival)))
      .map((arrival) => ({ id: arrival.theirs.id, arrival, rank: rankOf(arrival) }))
      .sort((a, b) => a.rank - b.rank);
    return members.length > 0 ? [{ id: `/${section}`, section }, ...members] : [];
  });
}
