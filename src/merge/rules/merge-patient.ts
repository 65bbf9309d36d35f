import type { BackupKind } from '@/backup-file/header';
import type { Patient } from '@/db/schema';
import type { Side } from '@/tables/declaration';
import { TEXT_FIELDS, type TextField } from '@/tables/patient-fields';
import { PATIENT_FIELDS, PERSONAL_COLUMNS, STAY_FIELDS, type PlainPatient } from '@/tables/patient-table';
import { advance, hasSeen, joinVersions, versionOf, type Editor, type MergedFields } from '@/tables/versions';
import { isBlank } from '@/text/typed-text';
import {
  descendant,
  mergeFields,
  same,
  textOf,
  versionsOf,
  withField,
  type MergeOutcome,
  type Referee,
} from './merge-fields';
import { laterStay, mergeStays, statusOffer } from './stays';

const { status: STATUS, ...FIELDS } = PATIENT_FIELDS;
const fieldsWhere = (test: (name: string) => boolean): MergedFields<PlainPatient> =>
  Object.fromEntries(Object.entries(FIELDS).filter(([name]) => test(name)));

interface Terms {
  kind: BackupKind;
  /** Whether the user has ticked the change of status, if one is offered. */
  takeStatus: boolean;
  /** The area here that stands for the patient's area in the file. */
  suggestedAreaId: string;
  /** Where the patient goes if they move. */
  place: Pick<Patient, 'areaId' | 'roundPosition'>;
}

export function mergePatient(
  mine: PlainPatient,
  filed: PlainPatient,
  terms: Terms,
  referee: Referee,
): MergeOutcome<PlainPatient> & { stay: Side | 'same' } {
  const sides = { mine, theirs: { ...withAreaVersion(filed), areaId: terms.suggestedAreaId } };
  const { theirs } = sides;
  const offer = statusOffer(sides);
  const declined = !!offer && !terms.takeStatus;
  const later = laterStay(sides);
  const stay = later === 'theirs' && declined ? 'mine' : later;

  // Each notebook has its own areas, so a difference counts only where someone has moved the patient.
  const moves = versionsOf(sides, 'areaId', FIELDS.areaId);
  const unmoved = !referee.replace && hasSeen(moves.mine, moves.theirs);
  const fields = fieldsWhere((name) => (stay === 'same' ? !(name === 'areaId' && unmoved) : !(name in STAY_FIELDS)));
  const outcome = mergeFields(fields, sides, { table: 'patient', id: filed.id }, referee);
  let merged = { ...outcome.merged, exchanged: mine.exchanged || theirs.exchanged };

  if (stay === 'theirs') {
    for (const [name, field] of Object.entries({ ...STAY_FIELDS, status: STATUS })) {
      merged = withField(merged, theirs, name, field, versionOf(filed, name, field));
      if (name === 'status' || field.says(mine) === field.says(theirs)) continue;
      outcome.changed[name] = field.says(theirs);
      outcome.lost.push(textOf(mine, name, field));
    }
  } else if (stay === 'same' && !declined) {
    merged = withStatus(merged, sides, !!offer, referee.editor);
  }
  if (stay === later) merged.stays = mergeStays(sides, stay);

  const arrives = merged.areaId !== mine.areaId || stay === 'theirs';
  if (arrives) Object.assign(merged, terms.place);
  // A round's order and ticks are the user's own, so they come from their backups and never from a colleague.
  else if (terms.kind === 'full' && stay === 'same' && merged.areaId === filed.areaId)
    merged = withLaterOf(
      merged,
      theirs,
      PERSONAL_COLUMNS.filter((column) => column !== 'resultsDraft' || !mine.resultsDraft),
    );

  merged.carriedOver = TEXT_FIELDS.filter((field) => isCarried(field, merged[field], sides, stay));
  if (!same(merged, mine)) merged.updatedAt = referee.editor.at;
  return { ...outcome, merged, stay };
}

function withStatus(
  merged: PlainPatient,
  sides: Record<Side, PlainPatient>,
  ticked: boolean,
  editor: Editor,
): PlainPatient {
  const versions = versionsOf(sides, 'status', STATUS);
  const joined = joinVersions(versions.mine, versions.theirs);
  if (descendant(versions) === 'theirs') return withField(merged, sides.theirs, 'status', STATUS, joined);
  if (ticked) return withField(merged, sides.theirs, 'status', STATUS, advance(joined, editor));
  return hasSeen(versions.mine, joined) ? merged : withField(merged, sides.mine, 'status', STATUS, joined);
}

function withLaterOf(mine: PlainPatient, theirs: PlainPatient, columns: (keyof PlainPatient)[]): PlainPatient {
  const later = columns.filter((column) => (theirs.editTimes[column] ?? '') > (mine.editTimes[column] ?? ''));
  return later.reduce(
    (row, column) => ({
      ...row,
      [column]: theirs[column],
      editTimes: { ...row.editTimes, [column]: theirs.editTimes[column] },
    }),
    mine,
  );
}

/** Text is from the last admission until someone has edited or confirmed it in this one. */
function isCarried(field: TextField, text: string, sides: Record<Side, PlainPatient>, stay: Side | 'same'): boolean {
  if (isBlank(text)) return false;
  const holders = (stay === 'same' ? Object.values(sides) : [sides[stay]]).filter((row) => row[field] === text);
  return holders.length > 0 ? holders.every(({ carriedOver }) => carriedOver.includes(field)) : stay !== 'same';
}

/** A file's patient with their area's version written down, since its id is about to be replaced by one from here. */
export function withAreaVersion(row: PlainPatient): PlainPatient {
  return { ...row, versions: { ...row.versions, areaId: versionOf(row, 'areaId', FIELDS.areaId) } };
}
