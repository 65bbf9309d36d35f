import { isTooLong } from '@/db/text-size';
import { acceptDetails, ageDisagrees, type TypedDetails } from '@/patients/details';
import { TEXT_FIELDS } from '@/tables/patient-fields';
import { InputError } from '@/text/input-error';
import { LIMITS } from '@/text/limits';
import type { Role, Written } from '../table';
import { readAgeAndSex, type AgeAndSex } from './age-and-sex';
import { plainCode, splitJobs, wholeBed } from './cell-values';
import { DATE_ROLES, type DateColumns } from './date-columns';
import { isHijri } from './date-spellings';
import type { ListedPatient, ListedValues, Remark, RemarkCause } from './listed-patient';

/** A ditto mark, or what a spreadsheet shows in place of a value. */
const STAND_IN = /^(["〃]|#{3,}|#(N\/A|REF!|VALUE!|NAME\?|DIV\/0!|NUM!|NULL!))$/;
const SCIENTIFIC = /^\d([.,]\d+e\+?|e\+)\d+$/i;

type Report = (role: Role, cause: RemarkCause) => void;

function ageAndSexIn(written: Written, report: Report): AgeAndSex {
  let found: AgeAndSex = {};
  for (const role of ['sex', 'ageYears'] as const) {
    const text = written[role];
    if (!text) continue;
    const read = readAgeAndSex(text, found.sex);
    // Systems number the sexes in different ways, so a bare 1 or 2 says nothing.
    if (read?.ambiguous) report(role, 'monthsOrMale');
    else if (!read || (role === 'sex' && !read.sex)) report(role, 'unreadable');
    else found = { ...read, ...found };
  }
  return found;
}

/** Holds a row to the patient form's own rules. A value that breaks one is reported and left blank. */
function accepted(typed: TypedDetails, now: Date, report: Report): ListedValues {
  try {
    const given = Object.entries(acceptDetails(typed, now)).filter(
      ([field, value]) => field !== 'areaId' && value !== null && !(field === 'sex' && value === 'unknown'),
    );
    return Object.fromEntries(given) as ListedValues;
  } catch (error) {
    if (!(error instanceof InputError) || error.problems.name) throw error;
    const rest = { ...typed };
    for (const [field, problem] of Object.entries(error.problems)) {
      const named = problem === 'tooLong' || problem === 'inTheFuture' || problem === 'beforeBirth';
      report(field as Role, named ? problem : 'unreadable');
      Object.assign(rest, { [field]: null });
    }
    return accepted(rest, now, report);
  }
}

/** Turns what a row says into what would be stored, with a remark for every value that falls short. */
export function readValues(
  name: string,
  row: Written,
  dates: DateColumns,
  now: Date,
): Pick<ListedPatient, 'values' | 'ward' | 'jobs' | 'remarks'> {
  const remarks: Remark[] = [];
  const report: Report = (role, cause) =>
    void remarks.push({ role, cause, written: role === 'bed' ? wholeBed(row) : (row[role] ?? '') });

  const written: Written = {};
  for (const [role, text] of Object.entries(row) as [Role, string][]) {
    if (isTooLong(text, role === 'ward' ? LIMITS.areaName : LIMITS.longText)) report(role, 'tooLong');
    else if (STAND_IN.test(text) || text.includes('\ufffd')) report(role, 'unreadable');
    else if (role === 'mrn' && SCIENTIFIC.test(text)) report(role, 'rounded');
    // A spreadsheet turns bed 3-2 into a date.
    else if (role === 'bed' && /^\d{4}-\d\d-\d\d$/.test(text)) report(role, 'unreadable');
    else written[role] = text;
  }

  const { years, sex } = ageAndSexIn(written, report);
  const typed: TypedDetails = {
    // The area is chosen later, and the rules ask only that there is one.
    areaId: 'pending',
    name,
    sex,
    bed: wholeBed(written),
    mrn: plainCode(written.mrn ?? ''),
    ageYears: years === undefined ? null : String(Math.floor(years)),
    diagnosis: written.diagnosis ?? null,
  };
  for (const role of DATE_ROLES) {
    const text = written[role];
    if (!text) continue;
    typed[role] = isHijri(text) ? null : dates.read(role, text, years);
    if (typed[role] === null) report(role, isHijri(text) ? 'hijri' : 'unreadable');
    else if (dates.mayBeSwapped(role, text)) report(role, 'maybeSwapped');
  }

  const values = accepted(typed, now, report);
  for (const field of TEXT_FIELDS) if (written[field]) values[field] = written[field];

  if (years !== undefined && values.dob) {
    if (ageDisagrees(years, values.dob, now)) report('ageYears', 'ageDisagrees');
  } else if (years !== undefined && years < 2 && !Number.isInteger(years)) {
    report('ageYears', 'infant');
  }

  const jobs: string[] = [];
  for (const job of splitJobs(written.jobs ?? '')) {
    if (job.length > LIMITS.followUp) remarks.push({ role: 'jobs', written: job, cause: 'tooLong' });
    else jobs.push(job);
  }
  return { values, ward: written.ward ?? '', jobs, remarks };
}
