import { useCallback, useDeferredValue, useId, useMemo, useState } from 'react';
import type { UseQueryResult } from '@tanstack/react-query';
import { useLiveQuery } from '@/db/use-notebook';
import { isBlank } from '@/text/typed-text';
import { planImport, type Decisions, type Plan } from '../plan/plan-import';
import { readPreview, type Preview } from '../plan/read-preview';
import type { DateAnswers } from '../read/date-columns';
import type { PickedList } from '../source/pick-list';
import { textTable } from '../source/text-table';
import { namesSomeone, tableOrRefusal, type Column, type Table } from '../table';

export type Source = { text: string } | PickedList;

/** Everything that the user has said about one list. None of it outlives a change to the list's rows. */
interface Choices extends Decisions {
  sheet?: number;
  columns?: Column[];
  answers: DateAnswers;
}

export interface ListDraft {
  source: Source;
  choices: Choices;
  tables: Table[];
  /** The chosen sheet, with the user's columns. */
  table?: Table;
  /** Its data is null if the area is gone. */
  preview: UseQueryResult<Preview | null>;
  plan?: Plan;
  /** The plan is still that of the text or the choices before the latest change. */
  stale: boolean;
  setSource(source: Source, sheet?: number): void;
  choose(change: Partial<Choices>): void;
  tick(key: string, on: boolean): void;
}

const NO_CHOICES: Choices = { answers: {}, ticks: {}, wards: {} };
const NO_TABLE: Table = { columns: [], rows: [] };

function tablesIn(source: Source): Table[] {
  if ('tables' in source) return source.tables;
  return isBlank(source.text) ? [] : [tableOrRefusal(() => textTable(source.text))];
}

const headsNames = ({ columns, inferred }: Table): boolean =>
  !inferred && columns.some(({ role }) => namesSomeone(role));

/** While `frozen`, the preview doesn't follow the notebook, so it stays as it was confirmed. */
export function useListDraft(areaId: string, frozen: boolean): ListDraft {
  const draftId = useId();
  const [latest, setLatest] = useState({ source: { text: '' } as Source, revision: 0 });
  const [choices, setChoices] = useState(NO_CHOICES);
  const { source, revision } = useDeferredValue(latest);
  const { sheet = -1, columns, answers } = choices;

  const tables = useMemo(() => tablesIn(source), [source]);
  const table = useMemo(() => {
    const chosen = tables[sheet] ?? tables.find(headsNames) ?? tables[0];
    return chosen && columns ? { ...chosen, columns } : chosen;
  }, [tables, sheet, columns]);

  const preview = useLiveQuery({
    key: ['list-preview', draftId, revision, sheet, columns?.map(({ role }) => role), answers],
    async read(reader) {
      const found = await readPreview(reader, table ?? NO_TABLE, answers);
      return found.areas.some(({ id }) => id === areaId) ? found : null;
    },
    enabled: !frozen,
    keepPrevious: true,
  });
  const { data } = preview;

  return {
    source: latest.source,
    choices,
    tables,
    table,
    preview,
    plan: useMemo(() => (data ? planImport(data, areaId, choices) : undefined), [data, areaId, choices]),
    stale: preview.isPlaceholderData || revision !== latest.revision,
    setSource(next, nextSheet) {
      setLatest((before) => ({ source: next, revision: before.revision + 1 }));
      setChoices({ ...NO_CHOICES, sheet: nextSheet });
    },
    choose: (change) => setChoices((before) => ({ ...before, ...change })),
    tick: useCallback((key, on) => setChoices((before) => ({ ...before, ticks: { ...before.ticks, [key]: on } })), []),
  };
}
