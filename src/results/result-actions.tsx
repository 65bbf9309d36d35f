import type { Notebook, Undo } from '@/db/notebook';
import type { Patient } from '@/db/schema';
import { currentWords } from '@/i18n/use-words';
import { bedAndName } from '@/patients/describe';
import { LIMITS } from '@/text/limits';
import { calendarDate } from '@/time/calendar';
import { describeTime } from '@/time/describe-time';
import { Button } from '@/ui/Button';
import { TextPrompt } from '@/ui/forms/TextPrompt';
import { choose } from '@/ui/overlays/menu';
import { openSheet, type SheetRequest } from '@/ui/overlays/sheet';
import { showToast } from '@/ui/overlays/toast';
import { acceptResult, acceptTakenAt, deleteResult, editResult, renameRow } from './change-results';
import type { ShownResult } from './latest';
import type { ResultPiece } from './parse-results';
import { ResultForm } from './ResultForm';

type Owner = Pick<Patient, 'name' | 'bed'>;

function ask<Answer>(owner: Owner, title: string, render: SheetRequest<Answer>['render']): Promise<Answer | undefined> {
  return openSheet({ title, subtitle: bedAndName(owner, currentWords()), render });
}

export function askTakenAt(owner: Owner, takenAt: string | null): Promise<string | undefined> {
  return ask<string>(owner, currentWords().results.whenTaken, (close) => (
    <ResultForm initial={{ takenAt }} onSubmit={(typed, now) => close(acceptTakenAt(typed.takenAt, now))} />
  ));
}

export function chooseTakenAt(owner: Owner, times: string[], now: Date): Promise<string | undefined> {
  const words = currentWords();
  const options = times.map((value) => ({ value, label: describeTime(value, calendarDate(now), words) }));
  return choose({ title: words.results.whenTaken, subtitle: bedAndName(owner, words), options });
}

/** Lets a piece of an entry be made a result, another result, or text. */
export function askToCorrect(owner: Owner, piece: ResultPiece): Promise<ResultPiece | undefined> {
  const { results } = currentWords();
  const [label = '', ...rest] = piece.kind === 'result' ? [piece.label, piece.value] : piece.text.split(' ');
  return ask<ResultPiece>(owner, results.correct, (close) => (
    <ResultForm
      initial={{ label: label.replace(/:$/, ''), value: rest.join(' ') }}
      onSubmit={(typed) => close({ kind: 'result', ...acceptResult(typed) })}
    >
      <Button
        look="secondary"
        label={results.keepAsText}
        onPress={() => close({ kind: 'text', text: [label, ...rest].join(' ') })}
        className="grow"
      />
    </ResultForm>
  ));
}

export async function askToEditResult(notebook: Notebook, owner: Owner, shown: ShownResult): Promise<void> {
  const { results, common } = currentWords();
  const outcome = await ask<{ message: string; undo: Undo }>(owner, results.edit, (close) => (
    <ResultForm
      initial={shown}
      onSubmit={async (typed) => close({ message: results.changed, undo: await editResult(notebook, shown, typed) })}
    >
      <Button
        look="caution"
        label={common.delete}
        onPress={async () => close({ message: results.deleted, undo: await deleteResult(notebook, shown) })}
        className="grow"
      />
    </ResultForm>
  ));
  if (outcome) showToast(outcome.message, { undo: outcome.undo });
}

/** `onLabel` hears the row's new name, and its old one again after Undo. */
export function askToRenameRow(
  notebook: Notebook,
  label: string,
  row: readonly ShownResult[],
  onLabel: (label: string) => void,
): Promise<void> {
  const { results, common } = currentWords();
  async function rename(typed: string, close: () => void): Promise<void> {
    const undo = await renameRow(notebook, row, typed);
    close();
    onLabel(typed.trim());
    showToast(results.renamed, { undo: () => undo().then(() => onLabel(label)) });
  }
  return openSheet({
    title: results.rename,
    subtitle: results.renameHint,
    render: (close) => (
      <TextPrompt
        label={results.label}
        initial={label}
        limit={LIMITS.resultLabel}
        submitLabel={common.save}
        onSubmit={(typed) => rename(typed, close)}
      />
    ),
  });
}
