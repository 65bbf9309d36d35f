import { readAreas } from '@/areas/area-queries';
import { insertRows } from '@/db/batches';
import { forgetDeleted } from '@/db/deletion';
import type { Writer } from '@/db/notebook';
import { area, type Area } from '@/db/schema';
import { nextRoundPosition } from '@/patients/patient-row';
import { chosenArea, type Choices } from '../rules/choices';
import type { Brief, Preview } from '../rules/preview';
import { recallIds, rememberAliases } from './id-memory';
import { OutdatedPreview } from './outdated-preview';

type Place = Pick<Brief, 'areaId' | 'roundPosition'>;

export interface AreaPlan {
  /** Where a patient from the file goes: after those already in the area, in the file's order. */
  placeOf(theirs: Place): Place;
  /** Makes whichever of these areas are new. One that nobody goes to is never made. */
  prepare(areaIds: readonly string[]): Promise<void>;
}

export async function placeAreas(writer: Writer, { areas, arrivals }: Preview, choices: Choices): Promise<AreaPlan> {
  const stored = await readAreas(writer);
  const { aliases } = await recallIds(
    writer,
    areas.map(({ row }) => row.id),
  );
  const firstPosition = (stored.at(-1)?.position ?? -1) + 1;
  const starts = new Map<string, Place>();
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
      await insertRows(writer, area, [{ ...theirs, id, position: firstPosition + theirs.position }]);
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
    if (!choosable) await prepare([areaId]);
    if (itself && theirs.updatedAt > mine.updatedAt) {
      await insertRows(writer, area, [{ ...mine, name: theirs.name, updatedAt: theirs.updatedAt }], 'overwrite');
    }

    const start = roundEnds.get(areaId) ?? (await nextRoundPosition(writer, areaId));
    const places = arrivals.flatMap((each) => (each.theirs.areaId === theirs.id ? each.theirs.roundPosition : []));
    starts.set(theirs.id, { areaId, roundPosition: start });
    roundEnds.set(areaId, start + places.reduce((a, b) => Math.max(a, b), -1) + 1);
  }

  return {
    prepare,
    placeOf({ areaId, roundPosition }) {
      const start = starts.get(areaId)!;
      return { areaId: start.areaId, roundPosition: start.roundPosition + roundPosition };
    },
  };
}
