import { useCallback, useEffect, useRef, useState, type ReactNode } from 'react';
import { FlatList, type FlatListProps, type ViewToken } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { useBottomClearance } from '../layout';

const GUTTER = 22;
const STEP_MS = 100;
const WHOLLY_IN_SIGHT = { itemVisiblePercentThreshold: 99 };
const idOf = ({ id }: { id: string }): string => id;

interface Props<Item> extends FlatListProps<Item> {
  underTabs?: boolean;
  /** Is scrolled into sight. */
  selectedId?: string;
  /** The list goes back to its top whenever this changes. */
  filterKey?: unknown;
}

/** A screen's scrolling list. It mounts only the rows near the screen, and never reuses one for another item. */
export function List<Item extends { id: string }>({
  underTabs,
  selectedId,
  filterKey,
  initialNumToRender = 10,
  ...list
}: Props<Item>): ReactNode {
  const paddingBottom = useBottomClearance(underTabs);
  const control = useRef<FlatList<Item>>(null);
  const scrolled = useRef(false);
  useEffect(() => {
    if (scrolled.current) control.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filterKey]);

  // A long list would fill its whole window with another filter's rows at once. Started afresh, it draws a screenful first.
  const long = (list.data?.length ?? 0) > initialNumToRender;
  const [drawn, setDrawn] = useState({ filterKey, long, starts: 0 });
  if (drawn.filterKey !== filterKey) setDrawn({ filterKey, long, starts: drawn.starts + Number(long && drawn.long) });

  const inSight = useRef<string[]>([]);
  const noteInSight = useCallback(({ viewableItems }: { viewableItems: ViewToken[] }) => {
    inSight.current = viewableItems.map(({ key }) => key);
  }, []);
  const showSelected = useLatestCallback(() => {
    const index = selectedId ? Array.from(list.data ?? []).findIndex(({ id }) => id === selectedId) : -1;
    if (index >= 0 && !inSight.current.includes(selectedId!))
      control.current?.scrollToIndex({ index, viewPosition: 0.5, animated: false });
  });
  useEffect(() => showSelected(), [selectedId, showSelected]);

  /** A list can't scroll past the rows that it has measured, so a distant row takes several steps. */
  function approach({ index, averageItemLength }: { index: number; averageItemLength: number }): void {
    control.current?.scrollToOffset({ offset: index * averageItemLength, animated: false });
    setTimeout(showSelected, STEP_MS);
  }
  return (
    <FlatList
      key={drawn.starts}
      keyExtractor={idOf}
      initialNumToRender={initialNumToRender}
      maxToRenderPerBatch={6}
      windowSize={5}
      ref={control}
      viewabilityConfig={WHOLLY_IN_SIGHT}
      onViewableItemsChanged={noteInSight}
      onScroll={({ nativeEvent }) => void (scrolled.current = nativeEvent.contentOffset.y > 0)}
      onScrollToIndexFailed={approach}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1, paddingHorizontal: GUTTER, paddingBottom }}
      {...list}
    />
  );
}
