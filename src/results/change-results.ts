import { eq } from 'drizzle-orm/sql';
import * as z from 'zod/mini';
import { isAmong } from '@/db/batches';
import { deleteOwnRows } from '@/db/deletion';
import type { Notebook, Undo, Writer } from '@/db/notebook';
import { result, type Result } from '@/db/schema';
import { differences } from '@/patients/patient-row';
import { resultTable } from '@/tables/result-table';
import { editorOf, historyAfter } from '@/tables/versions';
import { InputError } from '@/text/input-error';
import { accept, requiredText } from '@/text/input-rules';
import { LIMITS } from '@/text/limits';
import type { ShownResult } from './latest';
import type { TypedResult } from './parse-results';

export type ResultContent = Pick<Result, 'label' | 'value' | 'takenAt'>;

export function acceptResult(typed: TypedResult): TypedResult {
  return accept(z.object({ label: requiredText(LIMITS.resultLabel), value: requiredText(LIMITS.resultValue) }), typed);
}

export function acceptTakenAt(takenAt: string | null, now: Date): string {
  const past = z.iso.datetime('notADate').check(z.refine((time) => time <= now.toISOString(), 'inTheFuture'));
  return accept(z.object({ takenAt: past }), { takenAt }).takenAt;
}

async function changeResult(writer: Writer, before: Result, changes: Partial<ResultContent>): Promise<void> {
  const history = historyAfter<Result>(resultTable.fields, before, changes, await editorOf(writer));
  await writer.db
    .update(result)
    .set({ ...changes, ...history, ...(changes.takenAt && { dateInDoubt: false }), updatedAt: writer.at })
    .where(eq(result.id, before.id));
}

function changeResults(
  notebook: Notebook,
  shown: readonly ShownResult[],
  changesAt: (now: Date) => Partial<ResultContent>,
): Promise<Undo> {
  const topics = shown.slice(0, 1).map(({ patientId }) => `record:${patientId}` as const);
  const read = ({ db }: Writer): Promise<Result[]> =>
    db
      .select()
      .from(result)
      .where(
        isAmong(
          result.id,
          shown.map(({ id }) => id),
        ),
      );
  return notebook.write(async (writer) => {
    const changes = changesAt(writer.now);
    const fields = Object.keys(changes) as (keyof ResultContent)[];
    const former = new Map((await read(writer)).map((row) => [row.id, row]));
    for (const row of former.values()) await changeResult(writer, row, changes);
    return () =>
      notebook.write(async (undoing) => {
        for (const row of await read(undoing)) {
          if (fields.some((field) => row[field] !== changes[field])) throw new InputError({ text: 'changedSince' });
          await changeResult(
            undoing,
            row,
            Object.fromEntries(fields.map((field) => [field, former.get(row.id)![field]])),
          );
        }
      }, topics);
  }, topics);
}

/** Saves only what differs from the result as it was `shown`. */
export function editResult(
  notebook: Notebook,
  shown: ShownResult,
  typed: TypedResult & { takenAt: string | null },
): Promise<Undo> {
  return changeResults(notebook, [shown], (now) => {
    const takenAt = typed.takenAt === shown.takenAt ? shown.takenAt : acceptTakenAt(typed.takenAt, now);
    return differences(shown, { ...acceptResult(typed), takenAt });
  });
}

/** Another row's name joins the two. */
export function renameRow(notebook: Notebook, row: readonly ShownResult[], label: string): Promise<Undo> {
  return changeResults(notebook, row, () => ({ label: accept(requiredText(LIMITS.resultLabel), label) }));
}

export function deleteResult(notebook: Notebook, { id, patientId }: Pick<Result, 'id' | 'patientId'>): Promise<Undo> {
  return notebook.write(async (writer) => {
    const reinstate = await deleteOwnRows(writer, result, patientId, [id]);
    return () => notebook.write(reinstate);
  });
}
