import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { useWords } from '@/i18n/use-words';
import { attempt } from '../attempt';
import { Button, IconButton } from '../Button';
import { Icon } from '../Icon';
import { useBottomClearance } from '../layout';
import { SectionLabel } from './Rows';

const ROWS_ABOVE_START = 3;
/** Dragging needs every row mounted, so a list that is longer than a ward shows in stretches. */
const STRETCH = 40;

interface Props<Item> {
  /** An item moves only within its group. */
  groups: { key: string; title?: string; items: Item[] }[];
  renderItem(item: Item): ReactNode;
  /** One item has moved to the place that `passedId` had. */
  onMove(id: string, passedId: string): unknown;
  /** The item to have in view at first. */
  startId?: string;
  underTabs?: boolean;
}

export function ReorderList<Item extends { id: string; name: string }>({
  groups,
  renderItem,
  onMove,
  startId,
  underTabs,
}: Props<Item>): ReactNode {
  const { reorder } = useWords().common;
  const scrollable = useAnimatedRef<Animated.ScrollView>();
  const paddingBottom = useBottomClearance(underTabs);

  const ids = groups.flatMap(({ items }) => items.map(({ id }) => id));
  const [{ from, to }, setShown] = useState(() => {
    const centred = ids.findIndex((id) => id === startId) - STRETCH / 2;
    const first = Math.max(Math.min(centred, ids.length - STRETCH), 0);
    return { from: first, to: first + STRETCH };
  });
  const shownIds = ids.slice(from, to);

  // The rows are measured in several passes, so this follows the list's height until the user takes over.
  const touched = useRef(false);
  function showStart(_width: number, height: number): void {
    const rowsAbove = shownIds.findIndex((id) => id === startId) - ROWS_ABOVE_START;
    if (rowsAbove > 0 && !touched.current)
      scrollable.current?.scrollTo({ y: ((height - paddingBottom) * rowsAbove) / shownIds.length, animated: false });
  }

  function noteTouch(): false {
    touched.current = true;
    return false;
  }

  function widen(shown: { from: number; to: number }): void {
    noteTouch();
    setShown(shown);
  }

  function row(item: Item, items: Item[]): ReactNode {
    const index = items.findIndex(({ id }) => id === item.id);
    const moveTo = (place: number): unknown => onMove(item.id, items[place]!.id);
    return (
      <View testID="reorder-row" className="flex-row items-center rounded-card border border-line bg-raised ps-2.5">
        <View className="flex-1 flex-row items-center gap-2.5 py-1.5">{renderItem(item)}</View>
        <IconButton
          look="quiet"
          icon={ChevronUp}
          label={reorder.moveUp(item.name)}
          disabled={index === 0}
          onPress={() => moveTo(index - 1)}
        />
        <IconButton
          look="quiet"
          icon={ChevronDown}
          label={reorder.moveDown(item.name)}
          disabled={index === items.length - 1}
          onPress={() => moveTo(index + 1)}
        />
        <Sortable.Handle>
          <View testID="reorder-handle" className="h-14 w-12 items-center justify-center">
            <Icon glyph={GripVertical} tone="accent" />
          </View>
        </Sortable.Handle>
      </View>
    );
  }

  function group({ key, title, items }: Props<Item>['groups'][number]): ReactNode {
    const shown = items.filter(({ id }) => shownIds.includes(id));
    if (shown.length === 0) return null;

    return (
      <View key={key} className="gap-2">
        {!!title && <SectionLabel>{title}</SectionLabel>}
        <Sortable.Grid
          customHandle
          columns={1}
          rowGap={8}
          data={shown}
          activeItemScale={1.02}
          dragActivationDelay={0}
          overDrag="vertical"
          scrollableRef={scrollable}
          renderItem={({ item }) => row(item, shown)}
          onDragEnd={({ fromIndex, toIndex }) =>
            void attempt(() => fromIndex !== toIndex && onMove(shown[fromIndex]!.id, shown[toIndex]!.id))
          }
        />
      </View>
    );
  }

  return (
    <Animated.ScrollView ref={scrollable} onContentSizeChange={showStart}>
      <View className="gap-4 px-gutter pt-2" style={{ paddingBottom }} onStartShouldSetResponderCapture={noteTouch}>
        {from > 0 && (
          <Button
            small
            look="tinted"
            label={reorder.showEarlier}
            onPress={() => widen({ from: Math.max(from - STRETCH, 0), to })}
          />
        )}
        {groups.map(group)}
        {to < ids.length && (
          <Button small look="tinted" label={reorder.showLater} onPress={() => widen({ from, to: to + STRETCH })} />
        )}
      </View>
    </Animated.ScrollView>
  );
}
