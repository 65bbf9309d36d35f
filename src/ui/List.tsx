import type { ReactNode, Ref } from 'react';
import { FlatList, type FlatListProps } from 'react-native';
import { useBottomClearance } from './layout';

const GUTTER = 22;
const idOf = ({ id }: { id: string }): string => id;

interface Props<Item> extends FlatListProps<Item> {
  underTabs?: boolean;
  ref?: Ref<FlatList<Item>>;
}

/** A screen's scrolling list. It mounts only the rows near the screen, and never reuses one for another item. */
export function List<Item extends { id: string }>({ underTabs, ...list }: Props<Item>): ReactNode {
  const paddingBottom = useBottomClearance(underTabs);
  return (
    <FlatList
      keyExtractor={idOf}
      initialNumToRender={10}
      maxToRenderPerBatch={6}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1, paddingHorizontal: GUTTER, paddingBottom }}
      {...list}
    />
  );
}
