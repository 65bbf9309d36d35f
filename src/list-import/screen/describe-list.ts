import type { Area, Patient } from '@/db/schema';
import type { Words } from '@/i18n/words';
import { ageAndSex, bedText, mrnLabel } from '@/patients/describe';
import { BLANK_PATIENT } from '@/patients/patient-row';
import type { PatientSummary } from '@/patients/roster';
import { isolate, joinFields } from '@/text/direction';
import { noonOn } from '@/time/calendar';
import type { Preview } from '../plan/read-preview';
import { DATE_ROLES } from '../read/date-columns';
import { limitOf, type ListedField, type Remark } from '../read/listed-patient';
import type { ListRefusal } from '../refusal';
import type { Role } from '../table';

const EXCERPT_LENGTH = 160;

/** Enough of a row or a cell to find it again in the list. For text that isn't being stored. */
export function excerpt(text: string, { direction }: Words): string {
  const start = text.length > EXCERPT_LENGTH ? `${text.slice(0, EXCERPT_LENGTH)}…` : text;
  return joinFields(start.split(/[\t\n]/), direction);
}

export function roleLabel(role: Role, { patients, listImport }: Words): string {
  return { ...patients.details, ...patients.fields, ...listImport.roles }[role];
}

export function valueText(field: ListedField, values: Partial<Patient>, today: string, words: Words): string {
  const value = values[field] ?? '';
  if (value === '') return words.patients.notRecorded;
  if (field === 'sex') return words.patients.sexes[values.sex!];
  if (field === 'ageYears') return ageAndSex({ ...BLANK_PATIENT, ...values, sex: 'unknown' }, today, words);
  if (field === 'labels') return joinFields(String(value).split('\n'), words.direction);
  return DATE_ROLES.some((role) => role === field) ? words.dates.date(noonOn(String(value))) : String(value);
}

export const areaName = (areas: readonly Area[], id: string | null): string | undefined =>
  areas.find((area) => area.id === id)?.name;

export function particulars(values: Partial<Patient>, today: string, words: Words): (string | null)[] {
  return [ageAndSex({ ...BLANK_PATIENT, ...values }, today, words), mrnLabel(values.mrn, words)];
}

/** Enough of a record to tell it from a namesake's. */
export function knownInFull(known: PatientSummary, { areas, today }: Preview, words: Words): string {
  const place = known.dischargedAt
    ? [words.patients.discharge.status]
    : [areaName(areas, known.areaId), known.bed && bedText(known, words)];
  const born = known.dob && valueText('dob', known, today, words);
  return joinFields([known.name, ...particulars(known, today, words), born, ...place], words.direction);
}

export function remarkText({ role, written, cause }: Remark, words: Words): string {
  const { remark, remarks, remarkedText } = words.listImport;
  const sentence = cause === 'tooLong' ? remarks.tooLong(limitOf(role)) : remarks[cause];
  return remark(
    role ? roleLabel(role, words) : remarkedText,
    isolate(excerpt(written, words), words.direction),
    sentence,
  );
}

export function refusalText({ reason, figure }: ListRefusal, { listImport }: Words): string {
  return listImport.refusals[reason](figure);
}
