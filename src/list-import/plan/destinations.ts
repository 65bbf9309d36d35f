import { fold } from '@/text/fold';
import { wardKey } from '../read/other-rows';
import { markOf } from './list-memory';

/** Where the patients of one of the list's wards go. */
export interface Destination {
  key: string;
  /** As the list writes it. Empty for patients with no ward. */
  ward: string;
  /** Null for a new area, named after the ward. */
  areaId: string | null;
}

export type WardChoices = Readonly<Record<string, Destination['areaId']>>;

interface Setting {
  areas: readonly { id: string; name: string }[];
  thisAreaId: string;
  remembered: WardChoices;
  chosen: WardChoices;
}

/** A listed patient's ward, and the area that they are in now. */
interface Whereabouts {
  ward: string;
  areaId?: string;
}

export const destinationKey = (ward: string): string => `ward:${markOf(wardKey(ward))}`;

export const areaNamed = (areas: Setting['areas'], name: string): string | undefined =>
  areas.find((area) => fold(area.name) === fold(name))?.id;

/** The area in which most of each ward's known patients are. An area stands for one ward only. */
function homesOf(
  patients: readonly Whereabouts[],
  keys: ReadonlyMap<string, string>,
  claimed: Set<unknown>,
): Map<string, string> {
  const groups = new Map<string, { key: string; areaId: string; size: number }>();
  for (const { ward, areaId } of patients) {
    const key = keys.get(ward);
    if (key && areaId) groups.set(key + areaId, { key, areaId, size: (groups.get(key + areaId)?.size ?? 0) + 1 });
  }
  const homes = new Map<string, string>();
  for (const { key, areaId } of [...groups.values()].sort((a, b) => b.size - a.size)) {
    if (!homes.has(key) && claimed.size < claimed.add(areaId).size) homes.set(key, areaId);
  }
  return homes;
}

/**
 * By each ward's spelling. A ward goes where it went last time, else to the area of its name, else to where its patients
 * are. Failing that, a list of one ward is this area's, and others get a new one.
 */
export function destinationsOf(patients: readonly Whereabouts[], setting: Setting): Map<string, Destination> {
  const { areas, thisAreaId, remembered, chosen } = setting;
  const keys = new Map([...new Set(patients.map(({ ward }) => ward))].map((ward) => [ward, destinationKey(ward)]));
  const wards = new Map([...keys].map(([ward, key]) => [key, ward]));
  const thisLast = [...areas].sort((a, b) => Number(a.id === thisAreaId) - Number(b.id === thisAreaId));
  const named = new Map(thisLast.map(({ id, name }) => [destinationKey(name), id]));
  const settled = (key: string): string | undefined =>
    wards.get(key) ? (areas.find(({ id }) => id === remembered[key])?.id ?? named.get(key)) : thisAreaId;
  const homes = homesOf(
    patients,
    new Map([...keys].filter(([, key]) => !settled(key))),
    new Set([...wards.keys()].map(settled)),
  );

  const byKey = new Map<string, Destination>();
  for (const [key, ward] of wards) {
    const usual = settled(key) ?? homes.get(key) ?? (wards.size === 1 ? thisAreaId : null);
    // No two areas have one name.
    const areaId = chosen[key] === undefined ? usual : (chosen[key] ?? areaNamed(areas, ward) ?? null);
    byKey.set(key, { key, ward, areaId });
  }
  return new Map([...keys].map(([ward, key]) => [ward, byKey.get(key)!]));
}
