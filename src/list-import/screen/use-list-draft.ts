import type { UseQueryResult } from '@tanstack/react-query';
import { useDeferredValue, useId, useMemo, useState } from 'react';
import { useLiveQuery } from '@/db/use-notebook';
import { isBlank } from '@/text/typed-text';
import type { Decisions, Plan } from '../plan/plan';
import { planImport } from '../plan/plan-import';
import { readPreview, type Preview, type Readings } from '../plan/read-preview';
import type { Correction } from '../read/entries';
import { correctionsTo, withCorrection, type KeptCorrections } from '../read/kept-corrections';
import type { PickedList } from '../source/pick-list';
import { textTable } from '../source/text-table';
import { hasNames, tableOrRefusal, type Table } from '../table';

/** `starts` are lines of a message at which the user has said that a patient starts. */
export type ListSource = { text: string; starts?: string[] } | PickedList;

/** A list, and everything that the user has said about it. A change to the list keeps only the corrections to unchanged rows. */
export interface ListDraft {
  source: ListSource;
  tables: Table[];
  /** The chosen sheet, as it was found. */
  table?: Table;
  readings: Readings;
  /** Its data is null if the area is gone. */
  preview: UseQueryResult<Preview | null>;
  plan?: Plan;
  /** The plan is still that of the text or the choices before the latest change. */
  stale: boolean;
  setSource(source: ListSource, sheet?: number): void;
  /** Adds to what has been said about how the list reads. */
  reread(more: Pick<Readings, 'roles' | 'answers'>): void;
  correct(line: number, more: Correction): void;
  /** Adds to what has been decided. */
  decide(more: Partial<Decisions>): void;
}

const NO_DECISIONS: Decisions = { ticks: {}, wards: {} };
const NO_TABLE: Table = { columns: [], rows: [] };

function tablesIn(source: ListSource): Table[] {
  if ('tables' in source) return source.tables;
  return isBlank(source.text) ? [] : [tableOrRefusal(() => textTable(source.text, source.starts))];
}

/** While `frozen`, the preview doesn't follow the notebook, so it stays as it was confirmed. */
export function useListDraft(areaId: string, frozen: boolean): ListDraft {
  const draftId = useId();
  const [latest, setLatest] = useState({ source: { text: '' } as ListSource, sheet: -1, revision: 0 });
  const [said, setSaid] = useState<Pick<Readings, 'roles' | 'answers'>>({});
  const [kept, setKept] = useState<KeptCorrections>({});
  const [decisions, setDecisions] = useState(NO_DECISIONS);
  const { source, sheet, revision } = useDeferredValue(latest);

  const tables = useMemo(() => tablesIn(source), [source]);
  const table = tables[sheet] ?? tables.find((each) => !each.inferred && hasNames(each)) ?? tables[0];

  const readings = { ...said, corrections: correctionsTo(table ?? NO_TABLE, kept) };
  const preview = useLiveQuery({
    key: ['list-preview', draftId, revision, readings],
    async read(reader) {
      const found = await readPreview(reader, table ?? NO_TABLE, readings);
      return found.areas.some(({ id }) => id === areaId) ? found : null;
    },
    enabled: !frozen,
    keepPrevious: true,
  });
  const { data } = preview;

  return {
    source: latest.source,
    tables,
    table,
    readings,
    preview,
    plan: data ? planImport(data, areaId, decisions) : undefined,
    stale: preview.isPlaceholderData || revision !== latest.revision,
    setSource(next, nextSheet = -1) {
      setLatest((before) => ({ source: next, sheet: nextSheet, revision: before.revision + 1 }));
      setSaid({});
      if (!('text' in next) || isBlank(next.text)) setKept({});
      setDecisions(NO_DECISIONS);
    },
    reread: ({ roles, answers }) =>
      setSaid((before) => ({ roles: { ...before.roles, ...roles }, answers: { ...before.answers, ...answers } })),
    correct: (line, more) => setKept((before) => withCorrection(data?.table ?? NO_TABLE, before, line, more)),
    decide: (more) =>
      setDecisions((before) => ({
        ...before,
        ...more,
        ticks: { ...before.ticks, ...more.ticks },
        wards: { ...before.wards, ...more.wards },
        joined: { ...before.joined, ...more.joined },
        places: { ...before.places, ...more.places },
      })),
  };
}
