import {
  createContext,
  memo,
  startTransition,
  useContext,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
  type RefObject,
} from 'react';
import { View, type FlatList } from 'react-native';
import { shallow } from 'zustand/shallow';
import { afterPaint } from './after-paint';
import { List } from './List';
import { ParkedContext } from './parked';
import { planRows, type MountedRows, type Narrowing, type RowState } from './row-plan';
import { useRowInSight } from './use-row-in-sight';

interface Identified {
  id: string;
}

interface RowLook<Item> {
  rowTestID: string;
  renderRow(item: Item): ReactNode;
}

interface Props<Item> extends RowLook<Item> {
  /** Is scrolled into sight. */
  selectedId: string | null;
  empty: ReactElement | null;
}

const StateContext = createContext<(id: string) => RowState>(() => 'shown');

/**
 * A list that a filter narrows at each key. Its first rows are hidden and shown again, not drawn anew.
 * It goes back to its top whenever `filterKey` changes.
 */
export function NarrowingList<Item extends Identified>({
  items,
  shown,
  filterKey,
  empty,
  ...list
}: Props<Item> & Narrowing<Item> & { filterKey: unknown }): ReactNode {
  const listRef = useRef<FlatList<Identified>>(null);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [filterKey]);

  const [drawn, setDrawn] = useState<Narrowing<Item>>({ items: [], shown: [] });
  useEffect(() => afterPaint(() => startTransition(() => setDrawn({ items, shown }))), [items, shown]);
  const { stateOf, ...rows } = useMemo(() => planRows({ items, shown }, drawn), [items, shown, drawn]);
  return (
    <StateContext value={stateOf}>
      <Rows
        {...list}
        {...rows}
        listRef={listRef}
        filled={drawn.items.length > 0}
        empty={shown.length === 0 ? empty : null}
      />
    </StateContext>
  );
}

/** The kept rows share one cell. Beneath a header that is taller than the screen, a FlatList mounts every row. */
const KEPT_CELL = { id: 'kept' };

type RowsProps = Props<Identified> &
  MountedRows<Identified> & { filled: boolean; listRef: RefObject<FlatList<Identified> | null> };

const Rows = memo(
  function Rows({ kept, rest, room, filled, listRef, selectedId, empty, ...look }: RowsProps): ReactNode {
    const cells = [KEPT_CELL, ...rest];
    const { frameRef, topRef, rowRef } = useRowInSight(listRef, filled ? selectedId : null, cells);
    const row = (item: Identified): ReactElement => (
      <Row key={item.id} {...look} item={item} ref={item.id === selectedId ? rowRef : undefined} />
    );
    return (
      <View ref={frameRef} collapsable={false} className="flex-1">
        <List
          ref={listRef}
          data={cells}
          renderItem={({ item }) =>
            item === KEPT_CELL ? (
              <View ref={topRef} collapsable={false}>
                {kept.map(row)}
              </View>
            ) : (
              row(item)
            )
          }
          initialNumToRender={1 + room}
          onScrollToIndexFailed={() => listRef.current?.scrollToEnd({ animated: false })}
          ListFooterComponent={empty}
          ListFooterComponentClassName="grow"
        />
      </View>
    );
  },
  // Each plan makes new arrays, mostly of the same rows.
  (before, after) => (Object.keys(after) as (keyof RowsProps)[]).every((key) => shallow(before[key], after[key])),
);

function Row({
  item,
  rowTestID,
  renderRow,
  ref,
}: RowLook<Identified> & { item: Identified; ref?: Ref<View> }): ReactNode {
  const state = useContext(StateContext)(item.id);
  const content = useMemo(() => renderRow(item), [renderRow, item]);
  const shows = state === 'shown';
  const view = useMemo(
    () => (
      <View ref={ref} testID={shows ? rowTestID : undefined} className={shows ? 'flex' : 'hidden'}>
        {content}
      </View>
    ),
    [ref, shows, rowTestID, content],
  );
  return <ParkedContext value={state === 'parked'}>{view}</ParkedContext>;
}
