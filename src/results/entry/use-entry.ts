import { useEffect, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { useDrafts } from '@/autosave/use-drafts';
import { useNotebook } from '@/db/use-notebook';
import { useWords } from '@/i18n/use-words';
import { bedAndName } from '@/patients/describe';
import type { PatientRecord } from '@/patients/use-patient';
import { usePorts } from '@/ports/use-ports';
import { LIMITS } from '@/text/limits';
import { useMinute } from '@/time/use-now';
import { useSubmit } from '@/ui/forms/use-submit';
import { showToast } from '@/ui/overlays/toast';
import { latestSets, type ResultSet, type ShownResult } from '../latest';
import { chooseTakenAt } from '../result-actions';
import {
  changeEntry,
  entryPieces,
  isEmptyEntry,
  isTimeInDoubt,
  keepEntry,
  readEntry,
  saveEntry,
  storedEntry,
  type ResultsEntry,
  type SavedEntry,
} from './entry';

export interface Entering {
  patient: PatientRecord;
  latest: ResultSet[];
  entry: ResultsEntry;
  pieces: ReturnType<typeof entryPieces>;
  change(changes: Partial<ResultsEntry>): void;
  /** Files the entry, once, and then goes on. `saved` is absent if it was empty. */
  save(goOn: (saved?: SavedEntry) => void): Promise<void>;
  /** For a way out that files nothing. */
  remindIfUnsaved(): void;
}

/** One visit to a patient's entry. Whoever uses it is keyed by the patient and the visit. */
export function useEntry(patient: PatientRecord, results: readonly ShownResult[]): Entering {
  const words = useWords();
  const notebook = useNotebook();
  const drafts = useDrafts();
  const { clock } = usePorts();
  const key = `patient:${patient.id}:resultsDraft`;
  const [entry, setEntry] = useState(() => readEntry(drafts.unsaved(key) ?? patient.resultsDraft));
  useEffect(() => () => void drafts.release(key), [drafts, key]);
  const latest = latestSets(results, patient, useMinute());
  const labels = latest.flatMap((set) => set.results).map(({ label }) => label);

  const submitOnce = useSubmit(() => showToast(words.common.input.tooLong(LIMITS.resultsEntry), { failure: true }));

  return {
    ...{ patient, latest, entry },
    pieces: entryPieces(entry, labels),
    change: useLatestCallback((changes: Partial<ResultsEntry>) => {
      const changed = changeEntry(entry, changes, clock.now());
      setEntry(changed);
      drafts.edit({ key, save: (stored) => keepEntry(notebook, patient.id, stored) }, storedEntry(changed));
    }),
    async save(goOn) {
      if (isEmptyEntry(entry)) return goOn();
      const pickedAt = isTimeInDoubt(entry)
        ? await chooseTakenAt(patient, [entry.changedAt!, entry.startedAt!], clock.now())
        : entry.pickedAt;
      if (pickedAt === undefined) return;
      await submitOnce(async () => {
        // A write that was still waiting would bring the entry back after it had been filed.
        await drafts.flush(key);
        const saved = await saveEntry(notebook, patient.id, { ...entry, pickedAt }, labels, words);
        drafts.discard(key);
        goOn(saved);
      });
    },
    remindIfUnsaved() {
      if (!isEmptyEntry(entry)) showToast(words.documents.labelled(bedAndName(patient, words), words.results.unsaved));
    },
  };
}
