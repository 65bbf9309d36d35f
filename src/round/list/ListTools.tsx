import { router } from 'expo-router';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore, type StoreApi } from 'zustand';
import { setAreaSort } from '@/areas/area-queries';
import { AREA_SORTS, type Area } from '@/db/schema';
import { useNotebook } from '@/db/use-notebook';
import { useWords } from '@/i18n/use-words';
import { Button, IconButton } from '@/ui/Button';
import { Chip, Choices } from '@/ui/forms/Choices';
import { SearchField } from '@/ui/forms/SearchField';

export interface ListFilter {
  query: string;
  unseenOnly: boolean;
  /** Goes up when the search is dropped from outside its field. */
  searchesDropped: number;
}

export const ListTools = memo(function ListTools({
  area,
  filter,
}: {
  area: Area;
  filter: StoreApi<ListFilter>;
}): ReactNode {
  const unseenOnly = useStore(filter, (state) => state.unseenOnly);
  const searchesDropped = useStore(filter, (state) => state.searchesDropped);
  const { list } = useWords().patients;
  const notebook = useNotebook();
  return (
    <View className="gap-1.5 px-gutter pb-2">
      <View className="flex-row flex-wrap items-center gap-1.5">
        <View className="min-w-48 flex-1">
          <SearchField key={searchesDropped} testID="list-search" onSearch={(query) => filter.setState({ query })} />
        </View>
        <Button small look="tinted" label={list.handover} onPress={() => router.push(`/area/${area.id}/handover`)} />
      </View>
      <View className="flex-row flex-wrap items-center gap-1.5">
        <Choices
          label={list.sort}
          options={AREA_SORTS.map((value) => ({ value, label: list.sorts[value], testID: `sort-${value}` }))}
          value={area.sort}
          onChange={(sort) => setAreaSort(notebook, area.id, sort)}
        />
        <Chip
          label={list.unseen}
          aria-label={list.unseenOnly}
          selected={unseenOnly}
          onPress={() => filter.setState({ unseenOnly: !unseenOnly })}
          className="ms-auto"
        />
        <IconButton
          testID="list-import"
          icon={ClipboardPaste}
          label={list.import}
          onPress={() => router.push(`/area/${area.id}/import`)}
        />
      </View>
    </View>
  );
});
