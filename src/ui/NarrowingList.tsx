import {
  createContext,
  memo,
  startTransition,
  useContext,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { View } from 'react-native';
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

/** A list that a filter narrows at each key. Its first rows are hidden and shown again, not drawn anew. */
export function NarrowingList<Item extends Identified>({
  items,
  shown,
  empty,
  ...list
}: Props<Item> & Narrowing<Item>): ReactNode {
  const [drawn, setDrawn] = useState<Narrowing<Item>>({ items: [], shown: [] });
  useEffect(() => afterPaint(() => startTransition(() => setDrawn({ items, shown }))), [items, shown]);
  const { stateOf, ...rows } = useMemo(() => planRows({ items, shown }, drawn), [items, shown, drawn]);
  return (
    <StateContext value={stateOf}>
      <Rows {...list} {...rows} filled={drawn.items.length > 0} empty={shown.length === 0 ? empty : null} />
    </StateContext>
  );
}

type RowsProps = Props<Identified> & MountedRows<Identified> & { filled: boolean };

const Rows = memo(
  function Rows({ kept, rest, room, filled, selectedId, empty, ...look }: RowsProps): ReactNode {
    const { frameRef, listRef, topRef, rowRef } = useRowInSight(filled ? selectedId : null, rest);
    const row = (item: Identified): ReactElement => (
      <Row key={item.id} {...look} item={item} ref={item.id === selectedId ? rowRef : undefined} />
    );
    return (
      <View ref={frameRef} collapsable={false} className="flex-1">
        <List
          ref={listRef}
          ListHeaderComponent={
            <View ref={topRef} collapsable={false}>
              {kept.map(row)}
            </View>
          }
          data={rest}
          renderItem={({ item }) => row(item)}
          initialNumToRender={Math.max(room, 1)}
          onScrollToIndexFailed={() => listRef.current?.scrollToEnd({ animated: false })}
          ListEmptyComponent={empty}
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
