import { readAreas } from '@/areas/area-queries';
import { insertRows } from '@/db/batches';
import { forgetDeleted } from '@/db/deletion';
import type { Writer } from '@/db/notebook';
import { area, type Area, type Patient } from '@/db/schema';
import { nextRoundPosition } from '@/patients/patient-row';
import { chosenArea, type ImportChoices } from '../rules/choices';
import type { Preview } from '../rules/preview';
import { recallIds, rememberAliases } from './id-memory';
import { OutdatedPreview } from './outdated-preview';

const MOST_PLACES = 1_000_000;

type Place = Pick<Patient, 'areaId' | 'roundPosition'>;

/**
 * Each row's place here, from `start` on. Into an empty list, sound positions come as they are. Otherwise only their
 * order counts, so that positions don't grow with each exchange.
 */
function placesFrom(start: number, rows: readonly [id: string, position: number][]): Map<string, number> {
  if (start === 0 && rows.every(([, position]) => Math.abs(position) < MOST_PLACES)) return new Map(rows);
  return new Map([...rows].sort(([, a], [, b]) => a - b).map(([id], index) => [id, start + index]));
}

export interface AreaPlan {
  /** Where a patient from the file goes: after those already in the area, in the file's order. */
  placeOf(theirs: Pick<Patient, 'id'>): Place;
  /** Makes whichever of these areas are new. One that nobody goes to is never made. */
  prepare(areaIds: readonly string[]): Promise<void>;
}

export async function placeAreas(
  writer: Writer,
  { areas, patients }: Preview,
  choices: ImportChoices,
): Promise<AreaPlan> {
  const stored = await readAreas(writer);
  const { aliases } = await recallIds(
    writer,
    areas.map(({ row }) => row.id),
  );
  const positions = placesFrom(
    (stored.at(-1)?.position ?? -1) + 1,
    areas.map(({ row }) => [row.id, row.position]),
  );
  const places = new Map<string, Place>();
  const roundEnds = new Map<string, number>();
  const unmade = new Map<string, Area>();

  async function remember(foreignId: string, localId: string): Promise<void> {
    if ((aliases.get(foreignId) ?? foreignId) !== localId) await rememberAliases(writer, [{ foreignId, localId }]);
  }

  async function prepare(areaIds: readonly string[]): Promise<void> {
    for (const id of areaIds) {
      const theirs = unmade.get(id);
      if (!theirs) continue;
      unmade.delete(id);
      await insertRows(writer, area, [{ ...theirs, id, position: positions.get(theirs.id)! }]);
      await forgetDeleted(writer, [id]);
      await remember(theirs.id, id);
    }
  }

  for (const incoming of areas) {
    const { row: theirs, choosable } = incoming;
    const chosen = chosenArea(incoming, choices);
    const mine = stored.find(({ id }) => id === chosen);
    if (chosen && !mine) throw new OutdatedPreview();
    const areaId = chosen ?? (stored.some(({ id }) => id === theirs.id) ? writer.newId() : theirs.id);
    // A backup that meets its own area leaves alone what was last chosen for a colleague's file.
    const itself = !choosable && mine?.id === theirs.id;

    if (!mine) unmade.set(areaId, theirs);
    else if (!itself) await remember(theirs.id, areaId);
    if (!choosable || choices.undeletedAreaIds.includes(theirs.id)) await prepare([areaId]);
    if (itself && theirs.updatedAt > mine.updatedAt) {
      await insertRows(writer, area, [{ ...mine, name: theirs.name, updatedAt: theirs.updatedAt }], 'overwrite');
    }

    const start = roundEnds.get(areaId) ?? (await nextRoundPosition(writer, areaId));
    const round = patients.map((each) => each.theirs).filter((each) => each.areaId === theirs.id);
    for (const [id, roundPosition] of placesFrom(
      start,
      round.map((each) => [each.id, each.roundPosition]),
    )) {
      places.set(id, { areaId, roundPosition });
      roundEnds.set(areaId, Math.max(roundEnds.get(areaId) ?? 0, roundPosition + 1));
    }
  }

  return { prepare, placeOf: ({ id }) => places.get(id)! };
}
