import { ageOf } from '@/patients/age';
import { isPlaceholderName, nameKey } from '@/patients/identity';
import { mrnKeyOf } from '@/patients/patient-row';
import { fold, foldCode } from '@/text/fold';
import { LIMITS } from '@/text/limits';
import { isProse } from '../table';
import type { Corrections } from './entries';
import type { ListedField, ListedPatient } from './listed-patient';
import { wardKey } from './other-rows';

/** Some systems give a patient one row for each job or allergy. */
function absorb(first: ListedPatient, repeat: ListedPatient): void {
  const { infantAge, ...values } = repeat.values;
  if (first.values.ageYears === undefined && infantAge) first.values.infantAge = infantAge;
  for (const [field, value] of Object.entries(values) as [ListedField, string | number][]) {
    const [held, written] = [String(first.values[field] ?? ''), String(value)];
    const joined = `${held}\n${written}`;
    if (field === 'name' || field === 'mrn' || `\n${held}\n`.includes(`\n${written}\n`)) continue;
    const fits = joined.length <= (field === 'labels' ? LIMITS.labels : LIMITS.diagnosis);
    if (!held) Object.assign(first.values, { [field]: value });
    else if (isProse(field) && fits) Object.assign(first.values, { [field]: joined });
    else first.remarks.push({ role: field, written, cause: 'repeated' });
  }
  if (repeat.ward && fold(repeat.ward) !== fold(first.ward)) {
    first.remarks.push({ role: 'ward', written: repeat.ward, cause: 'repeated' });
  }
  first.jobs.push(...repeat.jobs);
  first.notes.push(...repeat.notes);
  first.results.push(...repeat.results);
  first.remarks.push(...repeat.remarks);
}

function isInfant({ values }: ListedPatient, today: string): boolean {
  return (ageOf({ dob: null, ageYears: null, ...values }, today)?.unit ?? 'years') !== 'years';
}

/** Gathers each patient's rows into their first, and returns the others. */
export function gatherRepeats(
  patients: readonly ListedPatient[],
  corrections: Corrections,
  today: string,
): Set<ListedPatient> {
  const firsts = new Map<string, ListedPatient>();
  const repeats = new Set<ListedPatient>();
  const people = new Set<string>();
  // A row in doubt never takes the place of a sure one, or adds to it.
  for (const listed of [...patients.filter(({ doubt }) => !doubt), ...patients.filter(({ doubt }) => doubt)]) {
    const { name, mrn = null, dob, ageYears, sex, bed = '' } = listed.values;
    const person = [nameKey(name), dob ?? ageYears, sex].join(' ');
    const key = mrnKeyOf(mrn) ?? [person, foldCode(bed), wardKey(listed.ward)].join(' ');
    const first = firsts.get(key);
    const broughtBack = !!corrections[listed.line]?.edit;
    if (!first) {
      firsts.set(key, listed);
      // One patient may be listed before and after a move.
      if (!mrn && people.has(person) && !broughtBack)
        listed.remarks.push({ role: 'name', written: name, cause: 'maybeTwin' });
      people.add(person);
    } else if (!mrn && (broughtBack || isPlaceholderName(name) || isInfant(listed, today) || !(bed || dob))) {
      // Twins share a name, a birthday and a room.
      if (!broughtBack) listed.remarks.push({ role: 'name', written: name, cause: 'maybeTwin' });
    } else if (
      !broughtBack &&
      nameKey(first.values.name) === nameKey(name) &&
      (!dob || (first.values.dob ?? dob) === dob)
    ) {
      if (!listed.doubt) absorb(first, listed);
      repeats.add(listed);
    } else {
      delete listed.values.mrn;
      listed.doubt = 'sharedMrn';
      listed.remarks.push({ role: 'mrn', written: mrn ?? '', cause: 'mrnTaken' });
    }
  }
  return repeats;
}
