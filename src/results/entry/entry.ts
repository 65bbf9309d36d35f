import { millisecondsInHour } from 'date-fns/constants';
import * as z from 'zod/mini';
import type { Notebook, Undo, Writer } from '@/db/notebook';
import type { Words } from '@/i18n/words';
import { revisePatient } from '@/patients/patient-row';
import { InputError } from '@/text/input-error';
import { LIMITS } from '@/text/limits';
import { isBlank, withoutDictationMark } from '@/text/typed-text';
import { storeResults } from '../add-results';
import { parseResults, type ResultPiece } from '../parse-results';

const typedResult = { label: z.string(), value: z.string() };
const piece = z.union([
  z.object({ kind: z.literal('result'), ...typedResult }),
  z.object({ kind: z.enum(['range', 'text']), text: z.string() }),
]);

const ENTRY = z.object({
  text: z.string(),
  /** What has been filled in beside the patient's last labels. */
  filled: z.array(z.object(typedResult)),
  /** Each holds for as long as the text still gives the piece that it corrects. */
  corrections: z.array(z.object({ from: piece, to: piece })),
  startedAt: z.nullable(z.iso.datetime()),
  changedAt: z.nullable(z.iso.datetime()),
  pickedAt: z.nullable(z.iso.datetime()),
});

/** Results that are being typed. It is stored with its patient, as JSON, until it is saved. */
export type ResultsEntry = z.infer<typeof ENTRY>;

const BLANK_ENTRY: ResultsEntry = {
  text: '',
  filled: [],
  corrections: [],
  startedAt: null,
  changedAt: null,
  pickedAt: null,
};

export const isEmptyEntry = ({ text, filled }: ResultsEntry): boolean =>
  isBlank(text) && filled.every(({ value }) => isBlank(value));

export const storedEntry = (entry: ResultsEntry): string => (isEmptyEntry(entry) ? '' : JSON.stringify(entry));

/** A file may hold anything here, which then counts as typed text. */
export function readEntry(stored: string): ResultsEntry {
  try {
    return ENTRY.parse(JSON.parse(stored));
  } catch {
    return { ...BLANK_ENTRY, text: stored };
  }
}

/** An entry keeps the time at which it was begun, so that one saved the next morning doesn't pass as that day's. */
export function changeEntry(before: ResultsEntry, changes: Partial<ResultsEntry>, now: Date): ResultsEntry {
  const entry = { ...before, ...changes, changedAt: now.toISOString() };
  return { ...entry, startedAt: isEmptyEntry(entry) ? null : (entry.startedAt ?? now.toISOString()) };
}

/** An entry that was taken up again much later may hold that time's values or the first's, so the user is asked. */
export function isTimeInDoubt({ startedAt, changedAt, pickedAt }: ResultsEntry): boolean {
  return !pickedAt && Date.parse(changedAt ?? '') - Date.parse(startedAt ?? '') > millisecondsInHour;
}

/** Each piece as it was read, and as it will be saved. A text that is too long gives none. */
export function entryPieces(
  { text, filled, corrections }: ResultsEntry,
  knownLabels: readonly string[],
): { from: ResultPiece; to: ResultPiece }[] {
  const beside = filled
    .filter(({ value }) => !isBlank(value))
    .map(({ label, value }): ResultPiece =>
      value.length > LIMITS.resultValue
        ? { kind: 'text', text: `${label} ${value}` }
        : { kind: 'result', label, value: withoutDictationMark(value).trim() },
    );
  const corrected = new Map(corrections.map(({ from, to }) => [Object.values(from).join('\n'), to]));
  const typed = text.length > LIMITS.resultsEntry ? [] : parseResults(text, knownLabels);
  return [...beside, ...typed].map((from) => ({ from, to: corrected.get(Object.values(from).join('\n')) ?? from }));
}

export interface SavedEntry {
  added: number;
  undo: Undo;
}

/** Files the entry and empties it, in one transaction. Undo makes it an unsaved entry again. */
export async function saveEntry(
  notebook: Notebook,
  patientId: string,
  entry: ResultsEntry,
  knownLabels: readonly string[],
  words: Words,
): Promise<SavedEntry> {
  if (entry.text.length > LIMITS.resultsEntry) throw new InputError({ text: 'tooLong' });
  const pieces = entryPieces(entry, knownLabels).map(({ to }) => to);
  const remove = await notebook.write(
    async (writer) => {
      const begun = entry.startedAt && entry.startedAt < writer.at ? entry.startedAt : writer.at;
      await revisePatient(writer, patientId, () => ({ resultsDraft: '' }));
      return storeResults(writer, patientId, pieces, entry.pickedAt ?? begun, words);
    },
    [`record:${patientId}`],
  );
  async function reopen(undoing: Writer): Promise<void> {
    await remove(undoing);
    await revisePatient(undoing, patientId, ({ resultsDraft }) => {
      if (resultsDraft) throw new InputError({ text: 'changedSince' });
      return { resultsDraft: storedEntry(entry) };
    });
  }
  return { added: pieces.filter(({ kind }) => kind === 'result').length, undo: () => notebook.write(reopen) };
}

export function keepEntry(notebook: Notebook, patientId: string, resultsDraft: string): Promise<void> {
  return notebook.write(
    (writer) => revisePatient(writer, patientId, () => ({ resultsDraft })),
    [`record:${patientId}`],
  );
}
