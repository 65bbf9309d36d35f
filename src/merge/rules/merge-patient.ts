import type { BackupKind } from '@/backup-file/header';
import type { BackupRow } from '@/backup-file/rows';
import { isTooLong } from '@/db/text-size';
import { contains, lostTexts, type LostText } from '@/earlier-versions/lost-text';
import { FLAG_REASONS, SAFETY_FIELDS, TEXT_FIELDS, type TextField } from '@/tables/patient-fields';
import { isBlank } from '@/text/typed-text';
import { lastEditor, laterOf, type Side } from './later-edit';

export type PatientRow = BackupRow<'patient'>;
type Field = keyof PatientRow;

/** Fields that no edit time may settle. */
export type Vital = (typeof SAFETY_FIELDS)[number];

/** What the user decided about one matched patient. */
export interface Ruling extends Partial<Record<Vital, Side | 'both'>> {
  replace?: boolean;
  /** Readmits or discharges, as the file says. */
  takeStatus?: boolean;
}

// The fields in one group win or lose together.
const STAY: Field[][] = [
  ['areaId'],
  ['bed'],
  ['admittedOn'],
  ['seenOn'],
  ...(Object.entries(FLAG_REASONS) as Field[][]),
];
const RECORD = (['name', 'mrn', 'dob', 'ageYears', 'sex', 'diagnosis', ...TEXT_FIELDS] as const).map((field) => [
  field,
]);

const TEXTS = ['name', 'mrn', 'bed', 'dob', 'diagnosis', ...Object.values(FLAG_REASONS), ...TEXT_FIELDS] as const;

export function differingVitals(mine: Pick<PatientRow, Vital>, theirs: Pick<PatientRow, Vital>): Vital[] {
  return SAFETY_FIELDS.filter((vital) => mine[vital].trim() !== theirs[vital].trim());
}

/** `offer` is the kind of file, and the area and place in this notebook that the file would give the patient. */
export function mergePatient(
  mine: PatientRow,
  theirs: PatientRow,
  ruling: Ruling,
  offer: Pick<PatientRow, 'areaId' | 'roundPosition'> & { kind: BackupKind },
): { merged: PatientRow; lost: LostText[] } {
  const sides = { mine, theirs: { ...theirs, areaId: offer.areaId } };
  const merged = { ...mine, editTimes: { ...mine.editTimes }, updatedAt: laterOf(mine.updatedAt, theirs.updatedAt) };

  function take(side: Side, fields: readonly Field[]): void {
    const agreed = fields.every((field) => mine[field] === theirs[field]);
    const { editTimes } = sides[agreed ? lastEditor(sides, fields) : side];
    for (const field of fields) {
      Object.assign(merged, { [field]: sides[side][field] });
      merged.editTimes[field] = editTimes[field];
    }
  }

  if (ruling.takeStatus) take('theirs', ['status', 'dischargedAt']);
  // Where a stay that goes on meets one that has ended, the bed and flags are those of the one that goes on.
  const activeSide = mine.status === 'active' ? 'mine' : 'theirs';
  const currentStay = merged.status === 'active' && mine.status !== theirs.status ? activeSide : undefined;
  const imposed = ruling.replace ? 'theirs' : undefined;

  for (const fields of RECORD) take(imposed ?? lastEditor(sides, fields), fields);
  for (const fields of STAY) take(imposed ?? currentStay ?? lastEditor(sides, fields), fields);
  for (const vital of differingVitals(mine, theirs)) {
    const answer = ruling[vital] ?? 'mine';
    if (answer === 'both') merged[vital] = joined(mine[vital], theirs[vital]);
    else take(answer, [vital]);
  }

  // The order of a round is the user's own, so it comes from their backups and never from a colleague.
  const ownRound = offer.kind === 'full' && merged.areaId === theirs.areaId;
  if (ownRound) take(imposed ?? lastEditor(sides, ['roundPosition']), ['roundPosition']);
  if (merged.areaId !== mine.areaId || currentStay === 'theirs') merged.roundPosition = offer.roundPosition;

  function isCarried(field: TextField): boolean {
    if (isBlank(merged[field])) return false;
    if (currentStay && merged[field] !== sides[currentStay][field]) return true;
    const author = merged[field] === mine[field] ? 'mine' : 'theirs';
    const judge = currentStay ?? (mine[field] === theirs[field] ? lastEditor(sides, ['carriedOver']) : author);
    return sides[judge].carriedOver.includes(field);
  }
  merged.carriedOver = TEXT_FIELDS.filter(isCarried);
  merged.editTimes.carriedOver = laterOf(mine.editTimes.carriedOver, theirs.editTimes.carriedOver);

  const texts = [merged, mine, theirs].map((row) =>
    TEXTS.map((field) => ({ field, text: row[field], editedAt: row.editTimes[field] })),
  );
  return { merged, lost: lostTexts({ patientId: mine.id, ownerId: mine.id }, texts) };
}

/** Where the two together would pass the limit, theirs is left to become an earlier version. */
function joined(mine: string, theirs: string): string {
  if (contains(mine, theirs)) return mine;
  const both = contains(theirs, mine) ? theirs : `${mine.trim()}\n${theirs.trim()}`;
  return isTooLong(both) ? mine : both;
}
