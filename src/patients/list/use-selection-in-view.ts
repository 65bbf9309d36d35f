import { useEffect, useEffectEvent, useMemo, useRef, type Ref } from 'react';
import type { FlatList, FlatListProps } from 'react-native';
import type { RosterEntry } from '../roster';

type Following = Partial<FlatListProps<RosterEntry>> & { ref: Ref<FlatList<RosterEntry>> };

/** Props that scroll the list along when the page beside it turns to a patient whose row is out of sight. */
export function useSelectionInView(rows: RosterEntry[], selectedId: string | null): Following {
  const list = useRef<FlatList<RosterEntry>>(null);
  const inSight = useRef<string[]>([]);

  const reveal = useEffectEvent((id: string) => {
    const index = rows.findIndex((row) => row.id === id);
    if (index >= 0 && !inSight.current.includes(id))
      list.current?.scrollToIndex({ index, viewPosition: 0.5, animated: false });
  });
  useEffect(() => {
    if (selectedId) reveal(selectedId);
  }, [selectedId]);

  return useMemo(
    () => ({
      ref: list,
      viewabilityConfig: { itemVisiblePercentThreshold: 80 },
      onViewableItemsChanged: ({ viewableItems }) => {
        inSight.current = viewableItems.map(({ key }) => key);
      },
      onScrollToIndexFailed: ({ index, averageItemLength }) =>
        list.current?.scrollToOffset({ offset: (index - 2) * averageItemLength, animated: false }),
    }),
    [],
  );
}
