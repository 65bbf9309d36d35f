import { useState, type ReactNode, type Ref } from 'react';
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
  // Until it is scrolled it holds one screenful, which keeps narrowing it by search cheap.
  const [scrolled, setScrolled] = useState(false);
  return (
    <FlatList
      keyExtractor={idOf}
      initialNumToRender={10}
      maxToRenderPerBatch={6}
      windowSize={scrolled ? 5 : 1}
      onScroll={({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y > 0)}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1, paddingHorizontal: GUTTER, paddingBottom }}
      {...list}
    />
  );
}
