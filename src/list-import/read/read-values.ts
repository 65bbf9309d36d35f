import { isTooLong } from '@/db/text-size';
import { storedAge } from '@/patients/age';
import { acceptDetails, ageDisagrees, type TypedDetails } from '@/patients/details';
import { labelsIn } from '@/patients/labels';
import { TEXT_FIELDS } from '@/tables/patient-fields';
import { InputError } from '@/text/input-error';
import { LIMITS } from '@/text/limits';
import { isProse, type Role, type Written } from '../table';
import { readAgeAndSex, type AgeAndSex, type MeaningOfM } from './age-and-sex';
import { plainCode, splitJobs, wholeBed } from './cell-values';
import { DATE_ROLES, type DateColumns, type DateRole } from './date-columns';
import { isHijri } from './date-spellings';
import {
  limitOf,
  type ListedPatient,
  type ListedValues,
  type Remark,
  type RemarkCause,
  type Source,
} from './listed-patient';
import { listedResults } from './listed-results';
import { BETWEEN_CELLS } from './written-row';

/** A ditto mark, or what a spreadsheet shows in place of a value. */
const STAND_IN = /^(["〃]|#{3,}|#(N\/A|REF!|VALUE!|NAME\?|DIV\/0!|NUM!|NULL!))$/;
const SCIENTIFIC = /^\d([.,]\d+e\+?|e\+)\d+$/i;

/** A spreadsheet turns bed 1-3 into a date, or into that date's serial number. */
const DATE_LIKE =
  /^(4[5-9]\d{3}|\d{4}-\d\d-\d\d( .*)?|\d\d?[/.]\d\d?[/.]\d{4}|(\d\d?[- ])?(jan|feb|ma[ry]|apr|ju[nl]|aug|sep|oct|nov|dec)([- ]\d{1,4})?)$/i;
const TICKED = /^(\[x\]|[✓✔✅☑☒])/iu;
const MENTIONS = [
  ['allergies', 'mentionsAllergy', /allerg(y|ies|ic to)|anaphyla\w+ (to|with)|\bnkda\b|حساسي[ةه]( من| ضد|:)/i],
  ['resusStatus', 'mentionsResus', /\b(dna?cpr|dna?r|for (cpr|resus)|full code)\b|عدم الإنعاش/i],
] as const;
/** The patient form's rules measure these, and jobs are measured one by one. */
const MEASURED_LATER: readonly Role[] = ['mrn', 'bed', 'diagnosis', 'jobs'];

type Report = (role: Role, cause: RemarkCause) => void;

/** What the whole list says about how to read one row. */
interface Context {
  now: Date;
  dates: DateColumns;
  m: MeaningOfM;
  sentOn?: string;
}

function faultIn(role: Role, text: string): RemarkCause | undefined {
  if (isTooLong(text, MEASURED_LATER.includes(role) ? LIMITS.longText : limitOf(role))) return 'tooLong';
  if (STAND_IN.test(text) || text.includes('\ufffd')) return 'unreadable';
  if ((role === 'mrn' || role === 'bed') && SCIENTIFIC.test(text)) return 'rounded';
  return (role === 'bed' || role === 'room') && DATE_LIKE.test(text) ? 'becameDate' : undefined;
}

/** An allergy that is only within the diagnosis would show as "Not recorded". */
function reportMentions(written: Written, report: Report): void {
  for (const [field, cause, pattern] of MENTIONS) {
    const role = (Object.keys(written) as Role[]).find(
      (each) => each !== field && isProse(each) && pattern.test(written[each]!),
    );
    if (role) report(role, cause);
  }
}

function ageAndSexIn(written: Written, m: MeaningOfM, report: Report): AgeAndSex {
  let found: AgeAndSex = {};
  for (const role of ['sex', 'ageYears'] as const) {
    const text = written[role];
    if (!text) continue;
    const read = readAgeAndSex(text, found.sex, m);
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
  { now, dates, m, sentOn }: Context,
): Omit<ListedPatient, keyof Source> {
  const remarks: Remark[] = [];
  const report: Report = (role, cause) =>
    void remarks.push({ role, cause, written: role === 'bed' ? wholeBed(row) : (row[role] ?? '') });

  const written: Written = {};
  for (const [role, text] of Object.entries(row) as [Role, string][]) {
    const fault = faultIn(role, text);
    if (fault) report(role, fault);
    else written[role] = text;
  }

  const { years, infant, sex } = ageAndSexIn(written, m, report);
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
  const days: Partial<Record<DateRole, string | null>> = {};
  for (const role of DATE_ROLES) {
    const text = written[role];
    if (!text) continue;
    const hijri = isHijri(text);
    days[role] = hijri ? null : dates.read(role, text, years);
    if (days[role] === null) report(role, hijri ? 'hijri' : 'unreadable');
    else if (dates.mayBeSwapped(role, text)) report(role, 'maybeSwapped');
  }

  const { expectedDischargeOn, ...past } = days;
  const values = accepted({ ...typed, ...past }, now, report);
  for (const field of TEXT_FIELDS) if (written[field]) values[field] = written[field];
  if (expectedDischargeOn) values.expectedDischargeOn = expectedDischargeOn;
  const labels = written.labels && labelsIn(written.labels).join('\n');
  if (labels) values.labels = labels;
  if (infant && values.ageYears !== undefined) Object.assign(values, storedAge(infant, dates.today));
  if (years !== undefined && values.dob && ageDisagrees(years, values.dob, now)) report('ageYears', 'ageDisagrees');
  reportMentions(written, report);

  const jobs: string[] = [];
  for (const job of splitJobs(written.jobs ?? '')) {
    if (job.length > LIMITS.followUp) remarks.push({ role: 'jobs', written: job, cause: 'tooLong' });
    else if (TICKED.test(job)) remarks.push({ role: 'jobs', written: job, cause: 'ticked' });
    else jobs.push(job);
  }
  const notes = (written.note?.split(BETWEEN_CELLS) ?? []).map((text) => ({ text, unplaced: false }));
  if (written.unplaced) notes.push({ text: written.unplaced, unplaced: true });
  const results = written.results ? listedResults(written.results, dates, now, sentOn) : [];
  return { values, ward: written.ward ?? '', jobs, results, notes, remarks };
}
