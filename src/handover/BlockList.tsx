import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FlagIcon from 'lucide-react-native/icons/flag';
import { type ReactElement, type ReactNode } from 'react';
import { View, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import type { Area } from '@/db/schema';
import { useWords } from '@/i18n/use-words';
import type { Roster, RosterEntry } from '@/patients/roster';
import { EmptyState } from '@/ui/EmptyState';
import { CARET_CLEARANCE, useIsWide } from '@/ui/layout';
import { List } from '@/ui/lists/List';
import { SectionLabel } from '@/ui/lists/Rows';
import { BlockCard } from './BlockCard';

const scrollAboveKeyboard = (props: ScrollViewProps): ReactElement<ScrollViewProps> => (
  <KeyboardAwareScrollView {...props} bottomOffset={CARET_CLEARANCE} />
);

interface Props {
  rosters: readonly Roster[];
  filtered: boolean;
}

export function BlockList({ rosters, filtered }: Props): ReactNode {
  const { empty, nobodyPasses } = useWords().handover;
  const wide = useIsWide();
  const items = rosters.flatMap<Area | RosterEntry>(({ area, entries }) =>
    rosters.length > 1 && entries.length > 0 ? [area, ...entries] : entries,
  );
  return (
    <List
      data={items}
      initialNumToRender={3}
      maxToRenderPerBatch={3}
      // On Android a clipped input loses the keyboard.
      removeClippedSubviews={false}
      renderScrollComponent={scrollAboveKeyboard}
      renderItem={({ item }) =>
        'sort' in item ? (
          <View className="py-2">
            <SectionLabel>{item.name}</SectionLabel>
          </View>
        ) : (
          <BlockCard listed={item} wide={wide} />
        )
      }
      ListEmptyComponent={
        filtered ? <EmptyState icon={FlagIcon} {...nobodyPasses} /> : <EmptyState icon={ClipboardList} {...empty} />
      }
    />
  );
}
