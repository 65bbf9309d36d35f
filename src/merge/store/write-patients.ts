import { isAmong } from '@/db/batches';
import { forgetDeleted } from '@/db/deletion';
import type { Reader, Writer } from '@/db/notebook';
import { patient, type Patient } from '@/db/schema';
import { lostText, type LostText } from '@/earlier-versions/lost-text';
import { keepLostTexts } from '@/earlier-versions/version-queries';
import { storePatients } from '@/patients/patient-row';
import { clearStayRows } from '@/patients/readmit';
import { PATIENT_TABLES, TABLES } from '@/tables';
import type { PlainPatient } from '@/tables/patient-table';
import { editorOf, type Editor } from '@/tables/versions';
import { answerTo, choiceFor, fateOf, type ImportChoices, type PatientChoice } from '../rules/choices';
import { same, type Referee } from '../rules/merge-fields';
import { mergePatient, withAreaVersion } from '../rules/merge-patient';
import { hasOtherId, type Placement } from '../rules/placement';
import { outlineOf, type IncomingPatient, type Preview } from '../rules/preview';
import { statusOffer } from '../rules/stays';
import { forgetAliases, rememberAliases } from './id-memory';
import { OutdatedPreview } from './outdated-preview';
import type { AreaPlan } from './place-areas';
import { keepStayTexts } from './write-rows';

/** By the patient's id in the file. */
export type IncomingById = ReadonlyMap<string, IncomingPatient>;

/** The stored patients that these rows were matched with, by their ids here. */
export async function readMatched(
  { db }: Reader,
  rows: readonly PlainPatient[],
  everyone: IncomingById,
): Promise<Map<string, Patient>> {
  const ids = rows.flatMap(({ id }) => everyone.get(id)?.match?.id ?? []);
  const found = ids.length > 0 ? await db.select().from(patient).where(isAmong(patient.id, ids)) : [];
  return new Map(found.map((mine) => [mine.id, mine]));
}

export function suggestedAreaId({ areas }: Pick<Preview, 'areas'>, { areaId }: PlainPatient): string {
  return areas.find(({ row }) => row.id === areaId)?.suggested ?? areaId;
}

/** Gives the user's answers, and stops the import at any clash that isn't as they were shown it. */
function refereeFor({ match }: IncomingPatient, choice: PatientChoice, editor: Editor): Referee {
  return {
    editor,
    replace: choice.way === 'replace',
    answer(clash) {
      const shown = match?.clashes.find(({ key }) => key === clash.key);
      if (shown?.mine.says !== clash.mine.says) throw new OutdatedPreview();
      return answerTo(shown, choice)!;
    },
  };
}

interface Decisions {
  preview: Preview;
  everyone: IncomingById;
  choices: ImportChoices;
  areas: AreaPlan;
}

export async function writePatients(
  writer: Writer,
  rows: readonly PlainPatient[],
  { preview, everyone, choices, areas }: Decisions,
): Promise<Placement[]> {
  if (rows.length === 0) return [];
  const [stored, editor] = [await readMatched(writer, rows, everyone), await editorOf(writer)];
  const [added, updated]: [PlainPatient[], PlainPatient[]] = [[], []];
  const lost: LostText[] = [];

  const placements = rows.flatMap((theirs): Placement[] => {
    const incoming = everyone.get(theirs.id);
    if (!incoming) return [];
    const [fate, choice, place] = [fateOf(incoming, choices), choiceFor(incoming, choices), areas.placeOf(theirs)];
    if (!fate) throw new Error('A patient is not settled');
    if (fate === 'skip') return [];
    const decided = { incoming, fate, choice, referee: refereeFor(incoming, choice, editor) };
    if (fate === 'add' || fate === 'keepBoth') {
      const id = fate === 'add' && !incoming.idTaken ? theirs.id : writer.newId();
      added.push({ ...(place.areaId === theirs.areaId ? theirs : withAreaVersion(theirs)), ...place, id });
      return [{ ...decided, id, areaId: place.areaId, status: theirs.status, stay: 'same' }];
    }

    const { match } = incoming;
    const mine = stored.get(match!.id)!;
    if (!same([outlineOf(mine), statusOffer({ mine, theirs })], [match!.mine, match!.status]))
      throw new OutdatedPreview();
    const terms = {
      kind: preview.kind,
      takeStatus: !!choice.takeStatus && !match!.mrnTaken,
      suggestedAreaId: suggestedAreaId(preview, theirs),
      place,
    };
    const { merged, stay, ...outcome } = mergePatient(mine, theirs, terms, decided.referee);
    lost.push(...outcome.lost.flatMap((text) => lostText({ patientId: mine.id, ownerId: mine.id }, text)));
    if (!same(merged, mine)) updated.push(merged);
    return [{ ...decided, id: mine.id, areaId: merged.areaId, status: merged.status, stay }];
  });

  await areas.prepare(placements.map(({ areaId }) => areaId));
  await storePatients(writer, added);
  await storePatients(writer, updated, 'overwrite');
  await rememberAliases(
    writer,
    placements.filter(hasOtherId).map(({ id, incoming }) => ({ foreignId: incoming.theirs.id, localId: id })),
  );
  await forgetAliases(
    writer,
    placements.flatMap((each) => (preview.chosenRecords.has(each.id) && !hasOtherId(each) ? each.id : [])),
  );
  await keepLostTexts(writer, lost);
  await forgetDeleted(
    writer,
    added.map(({ id }) => id),
  );

  const inNewStay = placements.flatMap(({ id, stay }) => (stay === 'theirs' ? id : []));
  for (const table of PATIENT_TABLES)
    await keepStayTexts(writer, table, isAmong(TABLES[table].stored.patientId, inNewStay));
  await clearStayRows(writer, inNewStay);
  return placements;
}
