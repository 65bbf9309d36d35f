import type { Notebook, Undo } from '@/db/notebook';
import type { Patient } from '@/db/schema';
import { accept, requiredText } from '@/text/input-rules';
import { LIMITS } from '@/text/limits';
import { FLAG_REASONS, type Flag, type TextField } from './fields';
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
  await writeFlag(notebook, id, flag, accept(requiredText(LIMITS.flagReason), typedReason));
}

export async function clearFlag(notebook: Notebook, id: string, flag: Flag): Promise<Undo> {
  const formerReason = await writeFlag(notebook, id, flag, null);
  return async () => void (await writeFlag(notebook, id, flag, formerReason));
}

async function writeFlag(notebook: Notebook, id: string, flag: Flag, reason: string | null): Promise<string | null> {
  let formerReason: string | null = null;
  await notebook.write(
    (writer) =>
      revisePatient(writer, id, (before) => {
        formerReason = before[FLAG_REASONS[flag]];
        return { [flag]: reason !== null, [FLAG_REASONS[flag]]: reason };
      }),
    ['roster', `record:${id}`],
  );
  return formerReason;
}
