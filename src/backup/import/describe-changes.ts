import { fieldLabel } from '@/earlier-versions/field-label';
import type { Words } from '@/i18n/words';
import type { Clash } from '@/merge/rules/merge-fields';
import type { Comparison, RowCounts } from '@/merge/rules/preview';
import { ageAndSex } from '@/patients/describe';
import { PATIENT_TABLES, type PatientTable } from '@/tables';
import type { Side } from '@/tables/declaration';
import { isSafetyField } from '@/tables/patient-fields';
import { isolate, joinFields } from '@/text/direction';
import { noonOn } from '@/time/calendar';
import { describeTime } from '@/time/describe-time';

const countsIn = (counts: RowCounts, wording: Record<PatientTable, (amount: number) => string>): string[] =>
  PATIENT_TABLES.flatMap((table) => (counts[table] ? wording[table](counts[table]) : []));

/** "2 notes · Medications changed · 1 follow-up done". */
export function describeChanges(
  { changes: { fields, added, changed, done } }: Comparison,
  otherArea: string | undefined,
  words: Words,
): string {
  const { rows, changes, match } = words.fileImport;
  const field = (name: string): string | undefined =>
    name === 'areaId'
      ? otherArea && match.movesTo(isolate(otherArea, words.direction))
      : changes.changed(fieldLabel(name, words));
  return joinFields(
    [
      ...countsIn(added, rows),
      ...fields.map(field),
      ...countsIn(changed, rows).map(changes.changed),
      done > 0 && changes.done(done),
    ],
    words.direction,
  );
}

/** All that Replace takes from this device, or nothing if the file holds it all. */
export function describeLoss({ atStake: { fields, overwritten, onlyHere } }: Comparison, words: Words): string {
  const { rows, match } = words.fileImport;
  const deleted = joinFields(countsIn(onlyHere, rows), words.direction);
  const replaced = joinFields(
    [...fields.map((name) => fieldLabel(name, words)), ...countsIn(overwritten, rows)],
    words.direction,
  );
  return [deleted && match.deletes(deleted), replaced && match.overwrites(replaced)].filter(Boolean).join('\n');
}

/** What one side of a clash says, in the words of the screens. */
export function describeValue(
  { field, ...clash }: Clash,
  side: Side,
  areaNames: Record<Side, string>,
  today: string,
  words: Words,
): string {
  const { says } = clash[side];
  if (field === 'state') return says ? words.common.done : words.fileImport.clash.open;
  if (field === 'waiting') return says ? words.followUps.waiting : words.fileImport.clash.open;
  if (!says) return isSafetyField(field) ? words.patients.notRecorded : words.fileImport.clash.nothing;
  if (field === 'areaId') return areaNames[side];
  if (['dob', 'admittedOn', 'expectedDischargeOn'].includes(field)) return words.dates.date(noonOn(says));
  if (field === 'dueAt' || field === 'takenAt') return describeTime(says, today, words);
  if (field === 'ageYears') return ageAndSex({ dob: null, sex: 'unknown', ...JSON.parse(says) }, today, words);
  const names: Record<string, Record<string, string>> = {
    sex: words.patients.sexes,
    kind: words.notes.kinds,
    illnessSeverity: words.handover.severities,
  };
  return names[field]?.[says] ?? says.trim();
}
