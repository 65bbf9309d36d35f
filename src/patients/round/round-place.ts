import type { Area } from '@/db/schema';
import { continueOrder } from '../order';

/** Where the doctor is in a round: the open patient, and the order that swiping follows. */
export interface RoundPlace {
  sort: Area['sort'];
  order: readonly string[];
  currentId: string;
}

/** The place after the list has changed. The same object if nothing moved, and null if nobody is left. */
export function followList(place: RoundPlace, sort: Area['sort'], listed: readonly string[]): RoundPlace | null {
  const order = sort === place.sort ? continueOrder(place.order, listed) : listed;
  if (order === place.order && sort === place.sort) return place;
  const staying = new Set(order);
  const index = place.order.indexOf(place.currentId);
  const nearestFirst = [...place.order.slice(index), ...place.order.slice(0, index).reverse()];
  const currentId = nearestFirst.find((id) => staying.has(id));
  return currentId === undefined ? null : { sort, order, currentId };
}

/** Who is likely to be opened after `lastId`: the next unseen patient, going round, or else simply the next. */
export function nextToSee(
  listed: readonly string[],
  seenIds: ReadonlySet<string>,
  lastId?: string,
): string | undefined {
  const after = listed.findIndex((id) => id === lastId) + 1;
  const onward = [...listed.slice(after), ...listed.slice(0, after)];
  return onward.find((id) => !seenIds.has(id)) ?? onward[0];
}
