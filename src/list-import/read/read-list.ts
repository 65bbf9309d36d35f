import { nameKey } from '@/patients/identity';
import { mrnKeyOf } from '@/patients/patient-row';
import { fold, foldCode } from '@/text/fold';
import { LIMITS } from '@/text/limits';
import { isBlank } from '@/text/typed-text';
import { calendarDate } from '@/time/calendar';
import { readNameCell } from '../source/sentence';
import { isProse, namesSomeone, type Column, type SkipReason, type Table, type Written } from '../table';
import { isPlaceholder, looksLikeName, wholeName } from './cell-values';
import { DateColumns, type DateAnswers, type DateQuestions } from './date-columns';
import type { ListedField, ListedPatient } from './listed-patient';
import { reasonToSkip, saysGone, wardAnnounced, wardKey } from './other-rows';
import { readValues } from './read-values';

export interface SkippedRow {
  line: number;
  text: string;
  reason: SkipReason;
}

export interface Reading {
  patients: ListedPatient[];
  skipped: SkippedRow[];
  questions: DateQuestions;
}

interface Setting {
  now: Date;
  areaNames?: readonly string[];
  answers?: DateAnswers;
}

function writtenIn(cells: readonly string[], columns: readonly Column[]): Written {
  const written: Written = {};
  for (const [index, { role, heading }] of columns.entries()) {
    const text = cells[index]?.trim().replace(/^\*\*([^*]+)\*\*$/, '$1') ?? '';
    // "None" means something under Allergies, and "Unknown" is a name on any emergency list.
    const keepsWords = isProse(role) || namesSomeone(role);
    if (!role || isBlank(text) || (keepsWords ? /^([-–—]+|NULL)$/.test(text) : isPlaceholder(text))) continue;
    const unit = role === 'ageYears' && !/\p{L}/u.test(text) && /month|week|day|شهر/i.exec(heading)?.[0];
    written[role] = written[role] ? `${written[role]}\n${text}` : unit ? `${text} ${unit}` : text;
  }
  const { name = '' } = written;
  const details = name.length <= LIMITS.diagnosis && /\p{N}/u.test(name) ? readNameCell(name) : null;
  return details ? { ...details, ...written, name: details.name } : written;
}

/** Some systems give a patient one row for each job or allergy. */
function absorb(first: ListedPatient, repeat: ListedPatient): void {
  for (const [field, value] of Object.entries(repeat.values) as [ListedField, string | number][]) {
    const [held, written] = [String(first.values[field] ?? ''), String(value)];
    const joined = `${held}\n${written}`;
    if (field === 'name' || field === 'mrn' || `\n${held}\n`.includes(`\n${written}\n`)) continue;
    if (!held) Object.assign(first.values, { [field]: value });
    else if (isProse(field) && joined.length <= LIMITS.diagnosis) Object.assign(first.values, { [field]: joined });
    else first.remarks.push({ role: field, written, cause: 'repeated' });
  }
  if (repeat.ward && fold(repeat.ward) !== fold(first.ward)) {
    first.remarks.push({ role: 'ward', written: repeat.ward, cause: 'repeated' });
  }
  first.jobs = first.jobs.concat(repeat.jobs);
  first.remarks = first.remarks.concat(repeat.remarks);
}

function withoutRepeats(patients: readonly ListedPatient[], skipped: SkippedRow[]): ListedPatient[] {
  const firsts = new Map<string, ListedPatient>();
  const repeats = new Set<ListedPatient>();
  // A row in doubt never takes the place of a sure one, or adds to it.
  for (const listed of [...patients.filter(({ doubt }) => !doubt), ...patients.filter(({ doubt }) => doubt)]) {
    const { name, mrn = null, dob, ageYears, bed = '' } = listed.values;
    const key = mrnKeyOf(mrn) ?? [nameKey(name), dob ?? ageYears, foldCode(bed), wardKey(listed.ward)].join(' ');
    const first = firsts.get(key);
    if (!first) {
      firsts.set(key, listed);
    } else if (nameKey(first.values.name) === nameKey(name) && (!dob || (first.values.dob ?? dob) === dob)) {
      if (!listed.doubt) absorb(first, listed);
      repeats.add(listed);
      skipped.push({ line: listed.line, text: listed.text, reason: 'repeat' });
    } else {
      delete listed.values.mrn;
      listed.doubt = 'sharedMrn';
      listed.remarks.push({ role: 'mrn', written: mrn ?? '', cause: 'mrnTaken' });
    }
  }
  return patients.filter((listed) => !repeats.has(listed));
}

/** Accounts for every row of a table, as a patient or as skipped with a reason. */
export function readList(table: Table, { now, areaNames = [], answers = {} }: Setting): Reading {
  const { columns, rows } = table;
  const dates = new DateColumns(table, answers, calendarDate(now));
  const areaKeys = new Set(areaNames.map(wardKey));
  const mostRowsSayMore = rows.filter(({ cells }) => cells.filter(Boolean).length > 2).length > rows.length / 2;
  const patients: ListedPatient[] = [];
  const skipped: SkippedRow[] = [];
  const sections: string[] = [];
  let section = '';
  let amongLeavers = false;

  for (const { line, cells, text: message, skip, doubt } of rows) {
    const filled = cells.filter(Boolean);
    const text = message ?? filled.join('\t');
    const written = skip ? {} : writtenIn(cells, columns);
    const name = wholeName(written);
    const alone = filled.length === 1 || (!!message && !name);
    const ward = alone ? wardAnnounced(text, areaKeys, !!name) : null;
    const reason = ward ? 'ward' : (skip ?? reasonToSkip(name, message ?? filled[0] ?? '', written));
    section = ward ?? section;
    if (ward || saysGone(text)) amongLeavers = !ward;
    if (reason) {
      skipped.push({ line, text, reason });
      continue;
    }
    const mayBeHeading = !message && alone && mostRowsSayMore && (!!cells[0] || !looksLikeName(name));
    const gone = amongLeavers || cells.some((cell, index) => !columns[index]?.role && saysGone(cell));
    const read = readValues(name, written, dates, now);
    const unlabelled = !columns.some(({ role, heading }) => role === 'dob' && heading) && !/dob|born|birth/i.test(text);
    if (unlabelled && (read.values.dob ?? '') >= String(now.getFullYear() - 1)) {
      read.remarks.push({ role: 'dob', written: written.dob!, cause: 'maybeAdmission' });
    }
    patients.push({ ...read, line, text, doubt: doubt ?? (mayBeHeading ? 'unclear' : gone ? 'gone' : undefined) });
    sections.push(section.length > LIMITS.areaName ? '' : section);
  }

  // One heading above everybody is the list's title, and sends nobody elsewhere.
  if (new Set(sections).size > 1) patients.forEach((listed, index) => (listed.ward ||= sections[index]!));
  else for (const row of skipped) if (row.reason === 'ward') row.reason = 'title';

  const distinct = withoutRepeats(patients, skipped);
  return { patients: distinct, skipped: skipped.sort((a, b) => a.line - b.line), questions: dates.questions };
}
