import { memo, useCallback, useState, type ReactNode } from 'react';
import { setAreaSort } from '@/areas/area-queries';
import { useNotebook } from '@/db/use-notebook';
import { ImportUndoBanner } from '@/list-import/ImportUndoBanner';
import { attempt } from '@/ui/attempt';
import type { Roster } from '../roster';
import { EmptyList } from './EmptyList';
import { FilteredRows, type RowsProps } from './FilteredRows';
import { ListHeader } from './ListHeader';
import { ReorderPatients } from './ReorderPatients';

export const PatientList = memo(function PatientList({
  roster,
  ...rows
}: { roster: Roster } & Omit<RowsProps, 'area' | 'onReorder'>): ReactNode {
  const { area, entries } = roster;
  const notebook = useNotebook();
  const [reordering, setReordering] = useState<{ startId?: string } | null>(null);

  const reorder = useCallback(
    (startId?: string) => {
      setReordering({ startId });
      // Dragging sets the round order, which a list sorted by bed wouldn't show.
      if (area.sort === 'bed') void attempt(() => setAreaSort(notebook, area.id, 'round'));
    },
    [notebook, area.id, area.sort],
  );

  if (reordering) return <ReorderPatients roster={roster} {...reordering} onDone={() => setReordering(null)} />;
  return (
    <>
      <ListHeader area={area} patients={entries.length} seen={rows.seenIds.size} onReorder={reorder} />
      <ImportUndoBanner areaId={area.id} />
      {entries.length === 0 ? (
        <EmptyList areaId={area.id} />
      ) : (
        <FilteredRows {...rows} area={area} onReorder={reorder} />
      )}
    </>
  );
});
