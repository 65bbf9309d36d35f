import type { Notebook, Undo } from '@/db/notebook';
import type { Patient } from '@/db/schema';
import { isTooLong } from '@/db/text-size';
import { FLAG_REASONS, type Flag, type TextField } from '@/tables/patient-fields';
import { InputError } from '@/text/input-error';
import { accept, requiredText } from '@/text/input-rules';
import { LIMITS } from '@/text/limits';
import { isBlank } from '@/text/typed-text';
import { revisePatient, type PatientChanges } from './patient-row';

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
  await reviseFlag(notebook, id, flag, () => reason);
}

export async function clearFlag(notebook: Notebook, id: string, flag: Flag): Promise<Undo> {
  let cleared: string | null = null;
  await reviseFlag(notebook, id, flag, (reason) => {
    cleared = reason;
    return null;
  });
  return () => reviseFlag(notebook, id, flag, (raisedSince) => raisedSince ?? cleared);
}

/** A flag is set exactly while it has a reason. */
function reviseFlag(
  notebook: Notebook,
  id: string,
  flag: Flag,
  revise: (reason: string | null) => string | null,
): Promise<void> {
  return notebook.write(
    (writer) =>
      revisePatient(writer, id, (before) => {
        const reason = revise(before[FLAG_REASONS[flag]]);
        return { [flag]: reason !== null, [FLAG_REASONS[flag]]: reason };
      }),
    ['roster', `record:${id}`],
  );
}

/** The change that puts `lines` at the end of a section. Older text above them stays marked as from the last admission. */
export function withLinesAdded(before: Patient, field: TextField, lines: string): PatientChanges {
  const text = isBlank(before[field]) ? lines : `${before[field].trimEnd()}\n${lines}`;
  if (isTooLong(text)) throw new InputError({ text: 'tooLong' });
  return { [field]: text };
}
