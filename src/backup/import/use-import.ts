import { useEffect, useRef, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { useDrafts } from '@/autosave/use-drafts';
import { BackupError, problemOf } from '@/backup-file/backup-error';
import type { BackupHeader } from '@/backup-file/header';
import { openBackup, readHeader, type OpenBackup } from '@/backup-file/read-backup';
import { useNotebook } from '@/db/use-notebook';
import { useWords } from '@/i18n/use-words';
import { applyImport, type ImportResult } from '@/merge/apply-import';
import { previewImport } from '@/merge/preview-import';
import { choicesStillValid, NO_CHOICES, type ImportChoices } from '@/merge/rules/choices';
import { groupOf, type ChosenRecords, type PatientOutline, type Preview } from '@/merge/rules/preview';
import { OutdatedPreview } from '@/merge/store/outdated-preview';
import { askWhichRecord } from '@/patients/PatientChooser';
import type { TemporaryFile } from '@/ports/files';
import { usePorts } from '@/ports/use-ports';
import { useLongWork, type LongWork } from '../use-long-work';

/** The part of a file that had to wait until the rest was in. */
interface LaterTurn {
  patients: PatientOutline[];
  soFar: ImportResult;
}

export type ImportStep =
  | { name: 'pick' }
  | { name: 'secret'; file: TemporaryFile; header: BackupHeader }
  | { name: 'preview'; backup: OpenBackup<BackupHeader>; header: BackupHeader; preview: Preview; turn?: LaterTurn }
  | { name: 'done'; result: ImportResult };

export interface ImportFlow {
  step: ImportStep;
  work: LongWork;
  /** Why the last action failed, in words for the user. */
  problem: string | undefined;
  choices: ImportChoices;
  setChoices(revise: (before: ImportChoices) => ImportChoices): void;
  /** Asks which record a patient of the file is, and previews the file again with that answer. */
  chooseRecord(theirs: PatientOutline): Promise<void>;
  pick(): Promise<void>;
  open(secret: string): Promise<void>;
  commit(): Promise<void>;
}

// A copy that can't be removed now is still encrypted, and a later sweep takes it.
const discard = (file: TemporaryFile | null): void => void file?.remove().catch(() => undefined);

/** Gives a function that holds one picked copy, and removes it when another takes its place or the screen closes. */
function usePickedCopy(): (file: TemporaryFile | null) => void {
  const slot = useRef<{ file: TemporaryFile | null }>(null);
  useEffect(() => {
    const held = (slot.current = { file: null });
    return () => {
      discard(held.file);
      slot.current = null;
    };
  }, []);
  return (file) => {
    if (!slot.current) return discard(file);
    discard(slot.current.file);
    slot.current.file = file;
  };
}

/** The steps of an import. They live with the screen, which stays mounted beneath the lock. */
export function useImport(): ImportFlow {
  const [words, notebook, drafts, { files, crypto }] = [useWords(), useNotebook(), useDrafts(), usePorts()];
  const work = useLongWork();
  const hold = usePickedCopy();
  const [step, setStep] = useState<ImportStep>({ name: 'pick' });
  const [problem, setProblem] = useState<string>();
  const [choices, setChoices] = useState(NO_CHOICES);
  const { problems } = words.backup;
  const explain = (error: unknown): void =>
    setProblem(error instanceof BackupError ? problems[error.problem] : words.fileImport.failed);

  async function pick(): Promise<void> {
    try {
      const file = await files.pick();
      if (!file) return;
      hold(file);
      setStep({ name: 'secret', file, header: await readHeader(file) });
      setProblem(undefined);
    } catch (error) {
      hold(null);
      setStep({ name: 'pick' });
      setProblem(problems[problemOf(error, 'unreadable')]);
    }
  }

  function finish(result: ImportResult): void {
    setStep({ name: 'done', result });
    hold(null);
  }

  async function showPreview(
    opened: () => Promise<OpenBackup<BackupHeader>>,
    chosenRecords?: ChosenRecords,
    turn?: LaterTurn,
  ): Promise<void> {
    await work.run(words.fileImport.reading, async (report) => {
      const backup = await opened();
      const preview = await previewImport(notebook, backup, report, chosenRecords, turn?.patients);
      if (turn && preview.later.length === 0 && preview.patients.every((each) => groupOf(each) === 'unchanged'))
        return finish(turn.soFar);
      setChoices((before) => (step.name === 'preview' ? choicesStillValid(before, step.preview, preview) : NO_CHOICES));
      setStep({ name: 'preview', backup, header: backup.header, preview, turn });
    });
  }

  const chooseRecord = useLatestCallback(async (theirs: PatientOutline) => {
    const chosenId = await askWhichRecord(theirs);
    if (step.name !== 'preview' || chosenId === undefined) return;
    const others = [...step.preview.chosenRecords].filter(([, id]) => id === null || id !== chosenId);
    await showPreview(async () => step.backup, new Map(others).set(theirs.id, chosenId), step.turn).catch(explain);
  });

  async function open(secret: string): Promise<void> {
    if (step.name !== 'secret') return;
    setProblem(undefined);
    await showPreview(() => openBackup(crypto.subtle, step.file, secret)).catch(explain);
  }

  async function commit(): Promise<void> {
    if (step.name !== 'preview') return;
    setProblem(undefined);
    // Text that is saved after the merge would overwrite what the file brought.
    if (!(await drafts.flush())) return setProblem(words.fileImport.unsavedText);
    try {
      const result = await work.run(words.fileImport.importing, (report) =>
        applyImport(notebook, { ...step, choices }, words, report),
      );
      if (!result) return;
      const { added = 0, updated = 0 } = step.turn?.soFar ?? {};
      const soFar = { added: added + result.added, updated: updated + result.updated };
      if (step.preview.later.length === 0) finish(soFar);
      else await showPreview(async () => step.backup, undefined, { patients: step.preview.later, soFar });
    } catch (error) {
      if (!(error instanceof OutdatedPreview)) return explain(error);
      setProblem(words.fileImport.outdated);
      await showPreview(async () => step.backup, step.preview.chosenRecords, step.turn).catch(explain);
    }
  }

  return { step, work, problem, choices, setChoices, chooseRecord, pick, open, commit };
}
