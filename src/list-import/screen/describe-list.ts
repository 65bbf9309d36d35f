import type { Patient } from '@/db/schema';
import type { Words } from '@/i18n/words';
import { isolate, joinFields } from '@/text/direction';
import { LIMITS } from '@/text/limits';
import { noonOn } from '@/time/calendar';
import type { ListedField, Remark } from '../read/listed-patient';
import type { ListRefusal } from '../refusal';
import type { Role } from '../table';

const EXCERPT_LENGTH = 160;

const ROLE_LIMITS: Partial<Record<Role, number>> = {
  mrn: LIMITS.mrn,
  bed: LIMITS.bed,
  diagnosis: LIMITS.diagnosis,
  ward: LIMITS.areaName,
  jobs: LIMITS.followUp,
};

/** Enough of a row or a cell to find it again in the list. For text that isn't being stored. */
export function excerpt(text: string, { direction }: Words): string {
  const start = text.length > EXCERPT_LENGTH ? `${text.slice(0, EXCERPT_LENGTH)}…` : text;
  return joinFields(start.split(/[\t\n]/), direction);
}

export function roleLabel(role: Role, { patients, listImport }: Words): string {
  return { ...patients.details, ...patients.fields, ...listImport.roles }[role];
}

export function valueText(field: ListedField, values: Partial<Patient>, words: Words): string {
  const value = values[field] ?? '';
  if (value === '') return words.patients.notRecorded;
  if (field === 'sex') return words.patients.sexes[values.sex!];
  return field === 'dob' || field === 'admittedOn' ? words.dates.date(noonOn(String(value))) : String(value);
}

export function remarkText({ role, written, cause }: Remark, words: Words): string {
  const { remark, remarks } = words.listImport;
  const sentence = cause === 'tooLong' ? remarks.tooLong(ROLE_LIMITS[role] ?? LIMITS.longText) : remarks[cause];
  return remark(roleLabel(role, words), isolate(excerpt(written, words), words.direction), sentence);
}

export function refusalText({ reason, figure }: ListRefusal, { listImport }: Words): string {
  return listImport.refusals[reason](figure);
}
