import type { Patient } from '@/db/schema';
import { isTooLong } from '@/db/text-size';
import { ageOf } from '@/patients/age';
import { nameKey, unpaddedMrn } from '@/patients/identity';
import { labelsIn } from '@/patients/labels';
import { isSafetyField } from '@/tables/patient-fields';
import { fold } from '@/text/fold';
import { isBlank } from '@/text/typed-text';
import { limitOf, type ListedField, type ListedValues } from '../read/listed-patient';
import { isProse } from '../table';
import { markOf, type CellMemory } from './list-memory';

const urgency = (field: ListedField): number => Number(isSafetyField(field)) + Number(field === 'allergies');

/** The fields that a list gives, bar the bed, with allergies and resuscitation first so that neither is overlooked. */
export function fieldsGiven({ bed, infantAge, ...values }: ListedValues): ListedField[] {
  return (Object.keys(values) as ListedField[]).sort((a, b) => urgency(b) - urgency(a));
}

/** Once such a cell has been taken, the user's later edits stand until the cell itself changes. */
export const isRemembered = (field: ListedField): boolean =>
  (isProse(field) && !isSafetyField(field)) || field === 'expectedDischargeOn';

function agree(field: ListedField, record: Patient, values: ListedValues, today: string): boolean {
  if (field === 'ageYears') {
    const [held, listed] = [record, { dob: null, ageYears: null, ...values }].map((each) => ageOf(each, today));
    return held?.unit === listed?.unit && held?.count === listed?.count;
  }
  const [held, listed] = [String(record[field]), String(values[field])];
  if (held === listed) return true;
  // An MRN stays as it was typed, whatever a spreadsheet has done to its zeros.
  const keyOf = field === 'name' ? nameKey : field === 'mrn' ? unpaddedMrn : fold;
  return field === 'labels' ? joinedText(field, held, listed) === held : keyOf(held) === keyOf(listed);
}

/** Sorts what a list gives into the fields that the record lacks and those that it has otherwise. */
export function compareRecord(
  record: Patient,
  values: ListedValues,
  taken: CellMemory,
  today: string,
): Record<'blank' | 'differing', ListedField[]> {
  const blank: ListedField[] = [];
  const differing: ListedField[] = [];
  // The date that a form filled in by itself gives way to one that the list states.
  const admittedOn = record.editTimes.admittedOn || !values.admittedOn ? record.admittedOn : null;
  // Dates that would put the admission before the birth can't both be right, so neither goes in unasked.
  const datesClash = (record.dob ?? values.dob ?? '') > (admittedOn ?? values.admittedOn ?? '9');
  for (const field of fieldsGiven(values)) {
    if ((field === 'ageYears' && record.dob) || agree(field, record, values, today)) continue;
    if (isRemembered(field) && taken[field]?.includes(markOf(String(values[field])))) continue;
    const held = field === 'admittedOn' ? admittedOn : field === 'sex' && record.sex === 'unknown' ? '' : record[field];
    const lacking = isBlank(String(held ?? '')) && !(datesClash && (field === 'dob' || field === 'admittedOn'));
    (lacking ? blank : differing).push(field);
  }
  return { blank, differing };
}

/** The record's text with the list's below it, unless one holds the other's lines already. Null if that is too long. */
export function joinedText(field: ListedField, held: string, listed: string): string | null {
  const holds = (whole: string, part: string): boolean => `\n${whole.trim()}\n`.includes(`\n${part.trim()}\n`);
  const both = holds(held, listed) ? held : holds(listed, held) ? listed : `${held.trimEnd()}\n${listed}`;
  const text = field === 'labels' ? labelsIn(`${held}\n${listed}`).join('\n') : both;
  return isTooLong(text, limitOf(field)) ? null : text;
}
