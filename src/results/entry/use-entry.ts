import { useEffect, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { useDrafts } from '@/autosave/use-drafts';
import { useNotebook } from '@/db/use-notebook';
import { useWords } from '@/i18n/use-words';
import type { PatientRecord } from '@/patients/use-patient';
import { usePorts } from '@/ports/use-ports';
import { latestSets, type ResultSet, type ShownResult } from '../latest';
import {
  changeEntry,
  entryPieces,
  isEmptyEntry,
  keepEntry,
  readEntry,
  saveEntry,
  storedEntry,
  type ResultsEntry,
} from './entry';

export interface Entering {
  patient: PatientRecord;
  latest: ResultSet[];
  entry: ResultsEntry;
  pieces: ReturnType<typeof entryPieces>;
  change(changes: Partial<ResultsEntry>): void;
  /** Resolves with how many results were added. */
  save(): Promise<number>;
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
  const latest = latestSets(results, patient, clock.now());
  const labels = latest.flatMap((set) => set.results).map(({ label }) => label);

  return {
    ...{ patient, latest, entry },
    pieces: entryPieces(entry, labels),
    change: useLatestCallback((changes: Partial<ResultsEntry>) => {
      const changed = changeEntry(entry, changes, clock.now());
      setEntry(changed);
      drafts.edit({ key, save: (stored) => keepEntry(notebook, patient.id, stored) }, storedEntry(changed));
    }),
    async save() {
      if (isEmptyEntry(entry)) return 0;
      // A write that was still waiting would bring the entry back after it had been filed.
      await drafts.flush(key);
      const added = await saveEntry(notebook, patient.id, entry, labels, words);
      drafts.discard(key);
      return added;
    },
  };
}
