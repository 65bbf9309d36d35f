import type { Notebook } from '@/db/notebook';
import type { Patient } from '@/db/schema';
import { fingerprint } from '@/text/fingerprint';
import { fold } from '@/text/fold';
import { InputError } from '@/text/input-error';
import { accept, optionalDate, optionalText } from '@/text/input-rules';
import { LIMITS } from '@/text/limits';
import { isBlank } from '@/text/typed-text';
import { revisePatient } from './patient-row';

/** Two labels are the same if their keys are. A key holds none of the label's words, so it can go in a route. */
export const labelKey = (label: string): string => fingerprint(fold(label));

/** Each label once, in its first spelling. Commas and line breaks separate them. */
export function labelsIn(text: string): string[] {
  const typed = text
    .split(/[\n,،;]/)
    .map((label) => label.trim())
    .filter((label) => !isBlank(label));
  return typed.filter((label, index) => typed.findIndex((other) => fold(other) === fold(label)) === index);
}

/** The labels that any of these patients has, in alphabetical order. */
export function labelsInUse(patients: readonly Pick<Patient, 'labels'>[]): string[] {
  return labelsIn([...new Set(patients.flatMap(({ labels }) => labels.split('\n')))].join('\n')).sort((a, b) =>
    fold(a) < fold(b) ? -1 : 1,
  );
}

export async function setLabels(notebook: Notebook, id: string, labels: readonly string[]): Promise<void> {
  const text = accept(optionalText(LIMITS.labels), labelsIn(labels.join('\n')).join('\n')) ?? '';
  await notebook.write((writer) => revisePatient(writer, id, () => ({ labels: text })), ['roster', `record:${id}`]);
}

export function setExpectedDischarge(notebook: Notebook, id: string, date: string | null): Promise<void> {
  return notebook.write(
    (writer) =>
      revisePatient(writer, id, ({ admittedOn }) => {
        const expectedDischargeOn = accept(optionalDate(), date);
        // It is shown without its year, so a slip in that would look like a date to come.
        if (date && admittedOn && date < admittedOn) throw new InputError({ text: 'beforeAdmission' });
        return { expectedDischargeOn };
      }),
    ['roster', `record:${id}`],
  );
}
