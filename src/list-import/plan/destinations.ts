import type { Area } from '@/db/schema';
import { wardKey } from '../read/other-rows';

/** Where the patients of one of the list's wards go. */
export interface Destination {
  key: string;
  /** As the list writes it. Empty for patients with no ward. */
  ward: string;
  /** Null for a new area, named after the ward. */
  areaId: string | null;
}

export type WardChoices = Readonly<Record<string, Destination['areaId']>>;

/** Prefixed, because the rest is the list's own text and serves as a property name. */
export function destinationKey(ward: string): string {
  return `ward:${wardKey(ward)}`;
}

/** A ward goes to the area of its name. Failing that, a list of one ward is this area's, and others get a new one. */
export function destinationsOf(
  wards: readonly string[],
  areas: readonly Area[],
  thisAreaId: string,
  choices: WardChoices,
): Map<string, Destination> {
  const written = new Map([...new Set(wards)].map((ward) => [destinationKey(ward), ward]));
  const thisLast = [...areas].sort((a, b) => Number(a.id === thisAreaId) - Number(b.id === thisAreaId));
  const named = new Map(thisLast.map(({ id, name }) => [destinationKey(name), id]));
  return new Map(
    [...written].map(([key, ward]) => {
      const usual = named.get(key) ?? (!ward || written.size === 1 ? thisAreaId : null);
      const chosen = choices[key];
      return [key, { key, ward, areaId: chosen === undefined ? usual : chosen }];
    }),
  );
}
