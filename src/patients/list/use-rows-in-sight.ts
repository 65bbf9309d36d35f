import { useEffect, useEffectEvent, useMemo, useRef, type Ref } from 'react';
import type { FlatList, FlatListProps } from 'react-native';
import { afterPaint } from '@/ui/after-paint';
import { useIsConcealed } from '@/ui/Concealable';
import { useReadPagesAhead } from '../page/use-page-content';
import type { RosterEntry } from '../roster';

type Following = Partial<FlatListProps<RosterEntry>> & { ref: Ref<FlatList<RosterEntry>> };

/** List props that keep the selected row in sight, and read the pages of the rows in sight before they are tapped. */
export function useRowsInSight(rows: RosterEntry[], selectedId: string | null): Following {
  const list = useRef<FlatList<RosterEntry>>(null);
  const inSight = useRef<string[]>([]);
  const readPagesAhead = useReadPagesAhead();

  const reveal = useEffectEvent((id: string) => {
    const index = rows.findIndex((row) => row.id === id);
    if (index >= 0 && !inSight.current.includes(id))
      list.current?.scrollToIndex({ index, viewPosition: 0.5, animated: false });
  });
  useEffect(() => {
    if (selectedId) reveal(selectedId);
  }, [selectedId]);

  // Work on a page or in a sheet drops what was read ahead.
  const concealed = useIsConcealed();
  useEffect(() => {
    if (!concealed) return afterPaint(() => void readPagesAhead(inSight.current));
  }, [concealed, rows, readPagesAhead]);

  return useMemo(
    () => ({
      ref: list,
      viewabilityConfig: { itemVisiblePercentThreshold: 80, minimumViewTime: 100 },
      onViewableItemsChanged: ({ viewableItems }) => {
        inSight.current = viewableItems.map(({ key }) => key);
        void readPagesAhead(inSight.current);
      },
      onScrollToIndexFailed: ({ index, averageItemLength }) =>
        list.current?.scrollToOffset({ offset: (index - 2) * averageItemLength, animated: false }),
    }),
    [readPagesAhead],
  );
}
