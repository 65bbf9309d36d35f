import type { Notebook, Undo, Writer } from '@/db/notebook';
import type { Patient } from '@/db/schema';
import { isTooLong } from '@/db/text-size';
import { FLAG_REASONS, type Flag, type TextField } from '@/tables/patient-fields';
import { InputError } from '@/text/input-error';
import { accept, requiredText } from '@/text/input-rules';
import { LIMITS } from '@/text/limits';
import { isBlank } from '@/text/typed-text';
import { flaggedAt } from './describe';
import { changePatient, readPatient, revisePatient, type PatientChanges } from './patient-row';

function reviewed({ carriedOver }: Patient, field: TextField): PatientChanges {
  return carriedOver.includes(field) ? { carriedOver: carriedOver.filter((each) => each !== field) } : {};
}

export function saveField(notebook: Notebook, id: string, field: TextField, text: string): Promise<void> {
  return notebook.write(
    (writer) => revisePatient(writer, id, (before) => ({ [field]: text, ...reviewed(before, field) })),
    [`record:${id}`],
  );
}

/** Says that text from the last admission still holds. */
export function confirmField(notebook: Notebook, id: string, field: TextField): Promise<void> {
  return notebook.write((writer) => revisePatient(writer, id, (before) => reviewed(before, field)), [`record:${id}`]);
}

export async function raiseFlag(notebook: Notebook, id: string, flag: Flag, typedReason: string): Promise<void> {
  const reason = accept(requiredText(LIMITS.flagReason), typedReason);
  await notebook.write((writer) => revisePatient(writer, id, () => flagged(flag, reason)), ['roster', `record:${id}`]);
}

export function clearFlag(notebook: Notebook, id: string, flag: Flag): Promise<Undo> {
  const topics = ['roster', `record:${id}`] as const;
  return notebook.write(async (writer) => {
    const before = await readPatient(writer, id);
    await revisePatient(writer, id, () => flagged(flag, null));
    const reason = before?.[FLAG_REASONS[flag]] ?? null;
    // The flag comes back as old as it was.
    const at = (before && flaggedAt(before, flag)) ?? writer.at;
    const raiseAgain = (undoing: Writer): Promise<void> =>
      revisePatient({ ...undoing, at }, id, (since) => (since[flag] ? {} : flagged(flag, reason)));
    return () => notebook.write(raiseAgain, topics);
  }, topics);
}

/** A flag is set exactly while it has a reason. */
function flagged(flag: Flag, reason: string | null): PatientChanges {
  return { [flag]: reason !== null, [FLAG_REASONS[flag]]: reason };
}

/** The change that puts `lines` at the end of a section. Older text above them stays marked as from the last admission. */
export function withLinesAdded(before: Patient, field: TextField, lines: string): PatientChanges {
  const text = isBlank(before[field]) ? lines : `${before[field].trimEnd()}\n${lines}`;
  if (isTooLong(text)) throw new InputError({ text: 'tooLong' });
  return { [field]: text };
}

/** Returns the work that undoes it, which refuses once the section has changed again. */
export async function appendLines(
  writer: Writer,
  before: Patient,
  field: TextField,
  lines: string,
): Promise<(undoing: Writer) => Promise<void>> {
  const changes = withLinesAdded(before, field, lines);
  await changePatient(writer, before, changes);
  return (undoing) =>
    revisePatient(undoing, before.id, (since) => {
      if (since[field] !== changes[field]) throw new InputError({ text: 'changedSince' });
      return { [field]: before[field] };
    });
}

export function addLines(notebook: Notebook, id: string, field: TextField, lines: string): Promise<Undo> {
  const topics = [`record:${id}`] as const;
  return notebook.write(async (writer) => {
    const before = await readPatient(writer, id);
    if (!before) throw new Error('The patient has been deleted');
    const remove = await appendLines(writer, before, field, lines);
    return () => notebook.write(remove, topics);
  }, topics);
}
