import { and, eq, gt } from 'drizzle-orm/sql';
import { insertRows } from '@/db/batches';
import { deleteOwnRows } from '@/db/deletion';
import type { Writer } from '@/db/notebook';
import { result, type Patient, type Result } from '@/db/schema';
import type { Words } from '@/i18n/words';
import { readPatient } from '@/patients/patient-row';
import { appendLines } from '@/patients/record';
import { isolate } from '@/text/direction';
import { lastCredibleTime } from './latest';
import type { ResultPiece, TypedResult } from './parse-results';

/** What is no result, as a dated line for the Investigations text. Empty if there is none. */
export function keptLine(pieces: readonly ResultPiece[], takenAt: string, words: Words): string {
  const textsOf = (kind: 'text' | 'range'): string[] =>
    pieces.flatMap((piece) => (piece.kind === kind ? piece.text : []));
  const ranges = textsOf('range').length > 0 ? [words.results.ranges(textsOf('range').join('; '))] : [];
  const kept = [...textsOf('text'), ...ranges].join('; ');
  return kept && words.documents.labelled(words.dates.date(new Date(takenAt)), isolate(kept, words.direction));
}

export function newResultRows(
  { at, newId }: Pick<Writer, 'at' | 'newId'>,
  owner: Pick<Patient, 'id' | 'stays'>,
  typed: readonly TypedResult[],
  takenAt: string,
): Result[] {
  const common = {
    patientId: owner.id,
    takenAt,
    dateInDoubt: false,
    stayId: owner.stays.current[0]!,
    createdAt: at,
    updatedAt: at,
    editTimes: {},
    versions: {},
  };
  return typed.map(({ label, value }, position) => ({ ...common, id: newId(), label, value, position }));
}

/** Stores the results, and adds the rest to the Investigations text. Returns the work that undoes this. */
export async function storeResults(
  writer: Writer,
  patientId: string,
  pieces: readonly ResultPiece[],
  takenAt: string,
  words: Words,
): Promise<(undoing: Writer) => Promise<void>> {
  const owner = await readPatient(writer, patientId);
  if (!owner) throw new Error('The patient has been deleted');
  const rows = newResultRows(
    writer,
    owner,
    pieces.filter((piece) => piece.kind === 'result'),
    takenAt,
  );
  // Unmarked, they would pass for the latest once their date came round.
  const ahead = and(eq(result.dateInDoubt, false), gt(result.takenAt, lastCredibleTime(writer.now)));
  await writer.db
    .update(result)
    .set({ dateInDoubt: true })
    .where(and(eq(result.patientId, patientId), ahead));
  await insertRows(writer, result, rows);
  const line = keptLine(pieces, takenAt, words);
  const removeLine = line ? await appendLines(writer, owner, 'investigations', line) : undefined;
  return async (undoing) => {
    await removeLine?.(undoing);
    await deleteOwnRows(
      undoing,
      result,
      patientId,
      rows.map(({ id }) => id),
    );
  };
}
