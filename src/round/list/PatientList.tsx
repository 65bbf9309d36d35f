import { useCallback, useState, type ReactNode } from 'react';
import { ImportUndoBanner } from '@/list-import/ImportUndoBanner';
import { EmptyList } from './EmptyList';
import { FilteredRows, type RowsProps } from './FilteredRows';
import { ListHeader } from './ListHeader';
import { ReorderPatients } from './ReorderPatients';

interface Props extends Omit<RowsProps, 'onReorder'> {
  onBack(): void;
}

export function PatientList({ onBack, ...rows }: Props): ReactNode {
  const { roster, seenIds } = rows;
  const { area, entries } = roster;
  const [reordering, setReordering] = useState<{ startId?: string } | null>(null);
  const reorder = useCallback((startId?: string) => setReordering({ startId }), []);

  if (reordering) return <ReorderPatients roster={roster} {...reordering} onDone={() => setReordering(null)} />;
  const seen = entries.filter(({ id }) => seenIds.has(id)).length;
  return (
    <>
      <ListHeader area={area} patients={entries.length} seen={seen} onReorder={reorder} onBack={onBack} />
      <ImportUndoBanner areaId={area.id} />
      {entries.length === 0 ? <EmptyList areaId={area.id} /> : <FilteredRows {...rows} onReorder={reorder} />}
    </>
  );
}
