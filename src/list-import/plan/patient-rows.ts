import type { Patient } from '@/db/schema';
import { contains, lostText, type LostText } from '@/earlier-versions/lost-text';
import type { Words } from '@/i18n/words';
import { BLANK_PATIENT, type PatientChanges } from '@/patients/patient-row';
import { withLinesAdded } from '@/patients/record';
import { keptLine } from '@/results/add-results';
import { isProse } from '../table';
import { fieldsGiven, isRemembered } from './compare-record';
import { markOf, type CellMemory } from './list-memory';
import type { Difference, PlannedPatient } from './plan';
import { wayOf } from './ways';

// What one entry of a plan makes of its patient's row.

function outcome(difference: Difference, { listed }: PlannedPatient): string | number | undefined {
  return wayOf(difference) === 'below' ? difference.below!.text : listed.values[difference.field];
}

export function replacedTexts(entry: PlannedPatient): LostText[] {
  const { record, differences } = entry;
  if (!record) return [];
  return differences
    .filter(
      (each) => each.on && isProse(each.field) && !contains(String(outcome(each, entry)), String(record[each.field])),
    )
    .flatMap(({ field }) =>
      lostText(
        { patientId: record.id, ownerId: record.id },
        { field, text: String(record[field]), editedAt: record.editTimes[field] },
      ),
    );
}

/** What the list changes in a record, apart from its area. */
export function changesTo(before: Patient, entry: PlannedPatient): PatientChanges {
  const { listed, bed, moves, fills, differences } = entry;
  const changes: PatientChanges = Object.fromEntries([
    ...fills.map((field) => [field, listed.values[field]]),
    ...differences.filter(({ on }) => on).map((each) => [each.field, outcome(each, entry)]),
  ]);
  if (moves) changes.bed = bed;
  if (changes.dob) changes.ageYears = null;
  if ('ageYears' in changes) changes.infantAge = listed.values.infantAge ?? null;
  // Text from the last admission that stays above the list's stays marked.
  const joined = (field: string): boolean =>
    differences.some((each) => each.field === field && wayOf(each) === 'below');
  const stillOld = before.carriedOver.filter((field) => !(field in changes) || joined(field));
  if (stillOld.length < before.carriedOver.length) changes.carriedOver = stillOld;
  return changes;
}

/** Adds, as dated lines of Investigations, whatever in the results' cells is no result. */
export function withKeptLines<Changes extends PatientChanges>(
  changes: Changes,
  before: Patient | undefined,
  results: readonly Required<PlannedPatient['results'][number]>[],
  words: Words,
): Changes {
  const lines = results.map(({ pieces, takenAt }) => keptLine(pieces, takenAt, words)).filter(Boolean);
  if (lines.length === 0) return changes;
  const after = { ...BLANK_PATIENT, ...before, ...changes } as Patient;
  return { ...changes, ...withLinesAdded(after, 'investigations', lines.join('\n')) };
}

/** A text that was left on Keep isn't remembered, so that it is offered again. Null if there is nothing new. */
export function cellsTaken({ listed, match, record, differences }: PlannedPatient): CellMemory | null {
  const before = (record && match?.taken) ?? {};
  const cells = { ...before };
  const note = (role: string, texts: string[]): void => void (texts.length > 0 && (cells[role] = texts.map(markOf)));
  for (const field of fieldsGiven(listed.values).filter(isRemembered)) {
    if (!differences.some((each) => each.field === field && !each.on)) note(field, [String(listed.values[field])]);
  }
  note(
    'results',
    listed.results.map(({ written }) => written),
  );
  note(
    'note',
    listed.notes.flatMap(({ text, unplaced }) => (unplaced ? [] : text)),
  );
  note(
    'unplaced',
    listed.notes.flatMap(({ text, unplaced }) => (unplaced ? text : [])),
  );
  return JSON.stringify(cells) === JSON.stringify(before) ? null : cells;
}
