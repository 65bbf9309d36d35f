import type { BackupKind } from '@/backup-file/header';
import { isAmong } from '@/db/batches';
import { forgetDeleted } from '@/db/deletion';
import type { Reader, Writer } from '@/db/notebook';
import { patient, type Patient } from '@/db/schema';
import type { LostText } from '@/earlier-versions/lost-text';
import { keepLostTexts } from '@/earlier-versions/version-queries';
import { storePatients } from '@/patients/patient-row';
import { choiceFor, fateOf, type Choices } from '../rules/choices';
import { hasOtherId, type Landing } from '../rules/landing';
import { same } from '../rules/later-edit';
import { mergePatient, type PatientRow } from '../rules/merge-patient';
import { briefOf, type Arrival } from '../rules/preview';
import { rememberAliases } from './id-memory';
import { OutdatedPreview } from './outdated-preview';
import type { AreaPlan } from './place-areas';

/** By the patient's id in the file. */
export type Arrivals = ReadonlyMap<string, Arrival>;

/** The stored patients that these rows were matched with, by their ids here. */
export async function readMatched(
  { db }: Reader,
  rows: readonly PatientRow[],
  arrivals: Arrivals,
): Promise<Map<string, Patient>> {
  const ids = rows.flatMap(({ id }) => arrivals.get(id)?.match?.id ?? []);
  const found = ids.length > 0 ? await db.select().from(patient).where(isAmong(patient.id, ids)) : [];
  return new Map(found.map((mine) => [mine.id, mine]));
}

interface Decisions {
  kind: BackupKind;
  arrivals: Arrivals;
  choices: Choices;
  areas: AreaPlan;
}

export async function writePatients(
  writer: Writer,
  rows: readonly PatientRow[],
  { kind, arrivals, choices, areas }: Decisions,
): Promise<Landing[]> {
  const stored = await readMatched(writer, rows, arrivals);
  const [added, updated]: [PatientRow[], PatientRow[]] = [[], []];
  const lost: LostText[] = [];

  const landings = rows.flatMap((theirs): Landing[] => {
    const arrival = arrivals.get(theirs.id)!;
    const [fate, choice, place] = [fateOf(arrival, choices), choiceFor(arrival, choices), areas.placeOf(theirs)];
    if (!fate) throw new Error('A patient is not settled');
    if (fate === 'skip') return [];

    let row: PatientRow;
    if (fate === 'add' || fate === 'keepBoth') {
      row = { ...theirs, ...place, id: fate === 'add' ? theirs.id : writer.newId() };
      added.push(row);
    } else {
      const mine = stored.get(arrival.match!.id)!;
      if (!same(briefOf(mine), arrival.match!.mine)) throw new OutdatedPreview();
      const outcome = mergePatient(mine, theirs, { ...choice, replace: fate === 'replace' }, { kind, ...place });
      row = outcome.merged;
      lost.push(...outcome.lost);
      if (!same(row, mine)) updated.push(row);
    }
    const { id, areaId, status } = row;
    return [{ id, areaId, status, fate, theirs: arrival.theirs, match: arrival.match, undelete: choice.undelete }];
  });

  const aliases = landings.filter(hasOtherId).map(({ id, theirs }) => ({ foreignId: theirs.id, localId: id }));
  const undeleted = landings.flatMap(({ id, undelete }) => (undelete ? id : []));
  await areas.prepare(landings.map(({ areaId }) => areaId));
  await storePatients(writer, added);
  await storePatients(writer, updated, 'overwrite');
  await rememberAliases(writer, aliases);
  await keepLostTexts(writer, lost);
  if (undeleted.length > 0) await forgetDeleted(writer, undeleted);
  return landings;
}
