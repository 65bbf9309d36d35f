import type { Patient } from '@/db/schema';
import { nameKey } from '@/patients/identity';
import { fold, foldCode } from '@/text/fold';
import { isBlank } from '@/text/typed-text';
import type { ListedField, ListedValues } from '../read/listed-patient';

/** The fields that a list gives, bar the bed, with allergies first so that they are never overlooked. */
export function fieldsGiven(values: ListedValues): ListedField[] {
  return (Object.keys(values) as ListedField[])
    .filter((field) => field !== 'bed')
    .sort((a, b) => Number(b === 'allergies') - Number(a === 'allergies'));
}

/** Sorts what a list gives into the fields that the record lacks and those that it has otherwise. */
export function compareRecord(record: Patient, values: ListedValues): Record<'blank' | 'differing', ListedField[]> {
  const blank: ListedField[] = [];
  const differing: ListedField[] = [];
  // Dates that would put the admission before the birth can't both be right, so neither goes in unasked.
  const datesClash = (record.dob ?? values.dob ?? '') > (record.admittedOn ?? values.admittedOn ?? '9');
  for (const field of fieldsGiven(values)) {
    if (field === 'ageYears' && record.dob) continue;
    const held = field === 'sex' && record.sex === 'unknown' ? '' : String(record[field] ?? '');
    const keyOf = field === 'name' ? nameKey : field === 'mrn' ? foldCode : fold;
    if (isBlank(held) && !(datesClash && (field === 'dob' || field === 'admittedOn'))) blank.push(field);
    else if (keyOf(held) !== keyOf(String(values[field]))) differing.push(field);
  }
  return { blank, differing };
}

/** Each job once, unless the patient has it already. */
export function newJobs(listed: readonly string[], held: readonly string[]): string[] {
  const keyOf = (job: string): string => fold(job).replace(/\.$/, '');
  const seen = new Set(held.map(keyOf));
  return listed.filter((job) => !seen.has(keyOf(job)) && seen.add(keyOf(job)));
}
