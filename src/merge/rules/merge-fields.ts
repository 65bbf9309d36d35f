import type { Version } from '@/db/schema';
import { contains, type FieldText } from '@/earlier-versions/lost-text';
import type { PatientTable } from '@/tables';
import type { Side } from '@/tables/declaration';
import { isSafetyField } from '@/tables/patient-fields';
import {
  advance,
  hasSeen,
  joinVersions,
  lastEdited,
  timeKeys,
  versionOf,
  type Editor,
  type MergedField,
  type MergedFields,
  type Versioned,
} from '@/tables/versions';

/** A field that differs in a way that only the user can settle. */
export interface Clash extends Record<Side, { says: string | null; editedAt: string | undefined }> {
  key: string;
  table: PatientTable | 'patient';
  field: string;
  kind: MergedField<unknown>['kind'];
  /** Says which of the patient's rows it is in. */
  gist?: string;
  preselected?: Side;
}

export type Answer = Side | { both: string };

/** Whoever settles what ancestry can't. */
export interface Referee {
  editor: Editor;
  replace: boolean;
  answer(clash: Clash): Answer;
}

export interface MergeOutcome<Row> {
  merged: Row;
  /** What each field that has changed here now says. */
  changed: Record<string, string | null>;
  /** The fields whose value here Replace would drop. */
  atStake: string[];
  lost: FieldText[];
}

interface Subject extends Pick<Clash, 'table' | 'gist'> {
  /** The row's id in the file. */
  id: string;
  neverReplaced?: readonly string[];
}

/** The side that has seen all of the other's edits, and more. */
export function descendant({ mine, theirs }: Record<Side, Version>): Side | undefined {
  const [mineHasSeen, theirsHasSeen] = [hasSeen(mine, theirs), hasSeen(theirs, mine)];
  if (mineHasSeen === theirsHasSeen) return undefined;
  return mineHasSeen ? 'mine' : 'theirs';
}

export function versionsOf<Row extends Versioned>(
  { mine, theirs }: Record<Side, Row>,
  name: string,
  field: MergedField<Row>,
): Record<Side, Version> {
  return { mine: versionOf(mine, name, field), theirs: versionOf(theirs, name, field) };
}

/** `into`, with one field as `from` has it, at `version`. */
export function withField<Row extends Versioned>(
  into: Row,
  from: Row,
  name: string,
  field: MergedField<Row>,
  version: Version,
): Row {
  const times = Object.fromEntries(timeKeys(from, name, field).map((key) => [key, from.editTimes[key]]));
  return {
    ...into,
    ...field.take(from, into),
    editTimes: { ...into.editTimes, ...times },
    versions: { ...into.versions, [name]: version },
  };
}

/** A field's text as an earlier version would hold it. */
export function textOf<Row extends Versioned>(row: Row, name: string, field: MergedField<Row>): FieldText {
  const [column] = Object.keys(field.take(row, row));
  return {
    field: column!,
    text: field.kind === 'value' ? null : field.says(row),
    editedAt: lastEdited(row, name, field) ?? row.updatedAt,
  };
}

/** Decides each field by itself. A change on one side applies quietly, and a change on both goes to the referee. */
export function mergeFields<Row extends Versioned>(
  fields: MergedFields<Row>,
  sides: Record<Side, Row>,
  subject: Subject,
  referee: Referee,
): MergeOutcome<Row> {
  const outcome: MergeOutcome<Row> = { merged: sides.mine, changed: {}, atStake: [], lost: [] };
  const sameHistory = ['editTimes', 'versions', 'createdAt'].every((column) =>
    same(sides.mine[column as keyof Row], sides.theirs[column as keyof Row]),
  );

  for (const [name, field] of Object.entries(fields)) {
    const says = { mine: field.says(sides.mine), theirs: field.says(sides.theirs) };
    if (sameHistory && says.mine === says.theirs) continue;
    const versions = versionsOf(sides, name, field);
    const joined = joinVersions(versions.mine, versions.theirs);
    const newer = Object.keys(joined).length > 0 ? descendant(versions) : firstDefault(says);
    if (says.mine?.trim() === says.theirs?.trim()) {
      if (!hasSeen(versions.mine, joined))
        outcome.merged = withField(outcome.merged, sides[newer ?? 'mine'], name, field, joined);
      continue;
    }

    const alwaysAsks = subject.table === 'patient' && isSafetyField(name);
    const replaceable = !alwaysAsks && !subject.neverReplaced?.includes(name);
    const sideOf = (side: Side): Clash[Side] => ({
      says: says[side],
      editedAt: Object.keys(versions[side]).length > 0 ? textOf(sides[side], name, field).editedAt : undefined,
    });
    const ask = (): Answer =>
      referee.answer({
        ...{
          key: `${subject.table} ${subject.id} ${name}`,
          table: subject.table,
          gist: subject.gist,
          field: name,
          kind: field.kind,
        },
        ...{ mine: sideOf('mine'), theirs: sideOf('theirs') },
        preselected: newer === 'mine' || Object.keys(versions.mine).length === 0 ? newer : undefined,
      });
    const answer = replaceable && referee.replace ? 'theirs' : (!alwaysAsks && newer) || ask();

    // A decision that ancestry didn't make is itself an edit, which both sides' next files will give way to.
    const version = answer === newer ? joined : advance(joined, referee.editor);
    const winner =
      typeof answer === 'string'
        ? sides[answer]
        : { ...sides.mine, [name]: answer.both, editTimes: { [name]: referee.editor.at } };
    if (answer !== 'mine' || newer !== 'mine') outcome.merged = withField(outcome.merged, winner, name, field, version);
    if (answer !== 'mine') outcome.changed[name] = field.says(winner);
    if (replaceable && says.mine) outcome.atStake.push(name);
    // What an old file says has been seen here, and edited away on purpose.
    const candidates = [sides.mine, ...(newer === 'mine' ? [] : [sides.theirs])].map((row) => textOf(row, name, field));
    outcome.lost.push(...candidates.filter(({ text }) => text && !contains(field.says(winner) ?? '', text)));
  }
  return outcome;
}

/** Between two values that nobody chose, such as two forms' dates, the earlier stands. */
function firstDefault({ mine, theirs }: Record<Side, string | null>): Side {
  return theirs !== null && (mine === null || theirs < mine) ? 'theirs' : 'mine';
}

/** For values whose keys come in the same order. */
export function same(a: unknown, b: unknown): boolean {
  return a === b || JSON.stringify(a) === JSON.stringify(b);
}
