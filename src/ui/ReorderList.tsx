import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { useWords } from '@/i18n/use-words';
import { attempt } from './attempt';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { useBottomClearance } from './layout';
import { SectionLabel } from './Rows';

const ROWS_ABOVE_START = 3;

interface Props<Item> {
  /** An item moves only within its group. */
  groups: { key: string; title?: string; items: Item[] }[];
  renderItem(item: Item): ReactNode;
  /** Gets one group's ids in their new order. */
  onReorder(ids: string[]): unknown;
  /** The item to have in view at first. */
  startId?: string;
  underTabs?: boolean;
}

/** Mounts every row, so show it only while the user is reordering. */
export function ReorderList<Item extends { id: string; name: string }>({
  groups,
  renderItem,
  onReorder,
  startId,
  underTabs,
}: Props<Item>): ReactNode {
  const { reorder } = useWords().common;
  const scrollable = useAnimatedRef<Animated.ScrollView>();
  const paddingBottom = useBottomClearance(underTabs);

  // The rows are measured in several passes, so this follows the list's height until the user takes over.
  const touched = useRef(false);
  function showStart(_width: number, height: number): void {
    const ids = groups.flatMap(({ items }) => items.map(({ id }) => id));
    const rowsAbove = ids.findIndex((id) => id === startId) - ROWS_ABOVE_START;
    if (rowsAbove > 0 && !touched.current)
      scrollable.current?.scrollTo({ y: ((height - paddingBottom) * rowsAbove) / ids.length, animated: false });
  }

  function noteTouch(): false {
    touched.current = true;
    return false;
  }

  function row(item: Item, items: Item[]): ReactNode {
    const index = items.findIndex(({ id }) => id === item.id);
    const moveTo = (place: number): unknown => {
      const others = items.map(({ id }) => id).filter((id) => id !== item.id);
      return onReorder([...others.slice(0, place), item.id, ...others.slice(place)]);
    };
    return (
      <View testID="reorder-row" className="flex-row items-center rounded-card border border-line bg-raised ps-2.5">
        <View className="flex-1 flex-row items-center gap-2.5 py-1.5">{renderItem(item)}</View>
        <IconButton
          repeatable
          look="quiet"
          icon={ChevronUp}
          label={reorder.moveUp(item.name)}
          disabled={index === 0}
          onPress={() => moveTo(index - 1)}
        />
        <IconButton
          repeatable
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

  return (
    <Animated.ScrollView ref={scrollable} onContentSizeChange={showStart}>
      <View className="gap-4 px-gutter pt-2" style={{ paddingBottom }} onStartShouldSetResponderCapture={noteTouch}>
        {groups.map(({ key, title, items }) => (
          <View key={key} className="gap-2">
            {!!title && <SectionLabel>{title}</SectionLabel>}
            <Sortable.Grid
              customHandle
              columns={1}
              rowGap={8}
              data={items}
              activeItemScale={1.02}
              dragActivationDelay={0}
              overDrag="vertical"
              scrollableRef={scrollable}
              renderItem={({ item }) => row(item, items)}
              onDragEnd={({ data }) => void attempt(() => onReorder(data.map(({ id }) => id)))}
            />
          </View>
        ))}
      </View>
    </Animated.ScrollView>
  );
}
