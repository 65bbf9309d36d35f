const SCREENFUL = 10;
/** Enough for a whole ward. */
const KEPT_ROWS = 40;

export interface Narrowing<Item> {
  items: Item[];
  /** The items that pass the filter, in the same order. */
  shown: Item[];
}

/** A row that goes is `hidden` at once, and `parked` when the list has caught up. */
export type RowState = 'shown' | 'hidden' | 'parked';

export interface MountedRows<Item> {
  /** The list's first rows, which stay mounted whether or not they show. */
  kept: Item[];
  /** The rows after those, to be mounted as they near the screen. */
  rest: Item[];
  /** How many of the rest it takes to fill the screen. */
  room: number;
}

const idSet = (items: { id: string }[]): Set<string> => new Set(items.map(({ id }) => id));

/** What one frame draws on the way from `drawn` to `wanted`: the top of the list, and no new row that can wait. */
export function planRows<Item extends { id: string }>(
  wanted: Narrowing<Item>,
  drawn: Narrowing<Item>,
): MountedRows<Item> & { stateOf(id: string): RowState } {
  const first = wanted.items.slice(0, KEPT_ROWS);
  const wantedIds = idSet(wanted.shown);
  const topIds = idSet(first.filter(({ id }) => wantedIds.has(id)).slice(0, SCREENFUL));
  // With no kept row to show in the meantime, nothing can wait.
  const drawnIds = topIds.size > 0 ? idSet(drawn.shown) : wantedIds;
  const mountedIds = idSet(drawn.items.slice(0, KEPT_ROWS));

  return {
    kept: first.filter(({ id }) => topIds.has(id) || mountedIds.has(id)),
    rest: wanted.items.slice(KEPT_ROWS).filter(({ id }) => drawnIds.has(id)),
    room: Math.max(SCREENFUL - first.filter(({ id }) => drawnIds.has(id)).length, 0),
    stateOf(id) {
      if (topIds.has(id)) return 'shown';
      if (!drawnIds.has(id)) return 'parked';
      return wantedIds.has(id) ? 'shown' : 'hidden';
    },
  };
}
