/** A pager is a ring of three slots: one for the current page, and one to each side of it. */
export const SLOTS = [0, 1, 2];

export interface Ring {
  currentId: string;
  /** How many slots the ring has turned by. */
  turns: number;
  /** The page that is sliding away. */
  leavingId?: string;
}

/** The ring turns to a neighbour. Any other page takes over the current slot, so that none shows on the way to it. */
export function moveRing(ring: Ring, ids: readonly string[], currentId: string, mayTurn: boolean): Ring {
  const index = ids.indexOf(currentId);
  const step = mayTurn && [-1, 1].find((side) => ids[index - side] === ring.currentId);
  return step ? { currentId, turns: ring.turns + step, leavingId: ring.currentId } : { currentId, turns: ring.turns };
}

/** Undefined beyond either end. */
export function idInSlot({ currentId, turns }: Ring, ids: readonly string[], slot: number): string | undefined {
  const side = [-1, 0, 1].find((each) => (turns + each - slot) % SLOTS.length === 0)!;
  return ids[ids.indexOf(currentId) + side];
}
