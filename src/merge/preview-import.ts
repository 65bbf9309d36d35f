import { readAreas } from '@/areas/area-queries';
import type { ReportProgress } from '@/backup-file/progress';
import type { OpenBackup } from '@/backup-file/read-backup';
import { isAmong } from '@/db/batches';
import { readDeleted } from '@/db/deletion';
import type { Notebook, Reader } from '@/db/notebook';
import { patient, type Area, type Template } from '@/db/schema';
import { readMatches, type Match } from '@/patients/matching';
import { BACKUP_TABLES } from '@/tables';
import { compareRecords, startComparisons } from './compare-records';
import {
  outlineOf,
  type ChosenRecords,
  type IncomingPatient,
  type PatientOutline,
  type Preview,
} from './rules/preview';
import { suggestAreas } from './rules/suggest-areas';
import { fileTables } from './store/file-tables';
import { recallIds } from './store/id-memory';

const idOf = ({ id }: { id: string }): string => id;

export function readFileMatches(
  reader: Reader,
  patients: readonly PatientOutline[],
  chosen: ChosenRecords,
): Promise<(Match | null)[]> {
  return readMatches(
    reader,
    patients.map((each) => ({ ...each, chosenId: chosen.get(each.id) })),
  );
}

async function readIncoming(
  reader: Reader,
  patients: readonly PatientOutline[],
  chosen: ChosenRecords,
): Promise<IncomingPatient[]> {
  const matches = await readFileMatches(reader, patients, chosen);
  const comparisons = await startComparisons(
    reader,
    matches.filter((match) => match !== null),
  );
  const { wasDeleted, aliases } = await recallIds(reader, patients.map(idOf));
  const taken = await reader.db
    .select({ id: patient.id })
    .from(patient)
    .where(isAmong(patient.id, [...chosen.keys()]));
  return patients.map((theirs, index) => {
    const match = comparisons.get(matches[index]?.id ?? '') ?? null;
    const deleted = match?.by !== 'id' && !chosen.has(theirs.id) && wasDeleted(theirs.id);
    const joined = deleted && !match && comparisons.has(aliases.get(theirs.id) ?? '');
    return { theirs, match, deleted, joined, idTaken: taken.some(({ id }) => id === theirs.id) };
  });
}

/** Reads the whole file, so that damage anywhere in it shows now, and writes nothing. `only` is an earlier preview's `later`. */
export async function previewImport(
  notebook: Notebook,
  backup: OpenBackup,
  report: ReportProgress,
  chosenRecords: ChosenRecords = new Map(),
  only?: readonly PatientOutline[],
): Promise<Preview> {
  // Matched patients take a second reading, and a notebook with no patients can't have any.
  const firstShare = (await notebook.read(({ db }) => db.$count(patient))) > 0 ? 0.3 : 1;
  const [areas, outlines, templates]: [Area[], PatientOutline[], Template[]] = [[], [], []];
  const counts: Preview['counts'] = {};
  for await (const tables of fileTables(backup, (fraction) => report(fraction * firstShare))) {
    areas.push(...tables.area);
    outlines.push(...tables.patient.map(outlineOf));
    templates.push(...tables.template);
    for (const table of BACKUP_TABLES) counts[table] = (counts[table] ?? 0) + tables[table].length;
  }

  return notebook.read(async (reader) => {
    const { kind } = backup.header;
    const everyone = await readIncoming(reader, only ?? outlines, chosenRecords);
    const isSkipped = ({ theirs, match }: IncomingPatient): boolean =>
      kind === 'share' && !match && theirs.status === 'discharged';
    const patients = everyone.filter((each) => !isSkipped(each) && !each.joined);
    const known = { stored: await readAreas(reader), ...(await recallIds(reader, areas.map(idOf))) };
    const preview = {
      ...{ kind, counts, patients, chosenRecords, templates },
      areas: suggestAreas(kind, areas, patients, known),
      skipped: everyone.filter(isSkipped).map(({ theirs }) => theirs),
      later: everyone.filter((each) => each.joined && !isSkipped(each)).map(({ theirs }) => theirs),
      deletedTemplates: (await readDeleted(reader, templates.map(idOf))).size,
    };
    if (patients.some(({ match }) => match)) {
      await compareRecords(reader, backup, preview, (fraction) => report(firstShare + fraction * (1 - firstShare)));
    }
    return preview;
  });
}
