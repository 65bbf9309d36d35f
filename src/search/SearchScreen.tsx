import { useFocusEffect } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useLiveQuery } from '@/db/use-notebook';
import { useWords } from '@/i18n/use-words';
import { SEARCHABLE_DAYS } from '@/patients/discharge';
import { FoundPatientRow } from '@/patients/FoundPatientRow';
import { isBlank } from '@/text/typed-text';
import { useToday } from '@/time/use-now';
import { EmptyState } from '@/ui/EmptyState';
import { SearchField } from '@/ui/forms/SearchField';
import { Header } from '@/ui/Header';
import type { InputHandle } from '@/ui/Input';
import { useIsWide } from '@/ui/layout';
import { List } from '@/ui/lists/List';
import { Loaded } from '@/ui/Loaded';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { MAX_HITS, searchPatients } from './search-patients';

export function SearchScreen(): ReactNode {
  const { search } = useWords();
  const today = useToday();
  const columns = useIsWide() ? 2 : 1;
  const field = useRef<InputHandle>(null);
  const [typed, setTyped] = useState('');
  const query = useLiveQuery({
    key: ['search', typed],
    read: async (reader) => ({ searched: !isBlank(typed), hits: await searchPatients(reader, typed) }),
    topics: ['roster'],
    keepPrevious: true,
  });

  const empty = typed === '';
  useFocusEffect(
    useCallback(() => {
      const frame = requestAnimationFrame(() => empty && field.current?.focus());
      return () => cancelAnimationFrame(frame);
    }, [empty]),
  );

  return (
    <Screen aboveKeyboard width="wide">
      <Header eyebrow={search.eyebrow} title={search.title} />
      <View className="px-gutter pb-2.5">
        <SearchField ref={field} testID="global-search" onSearch={setTyped} />
      </View>
      <Loaded query={query}>
        {({ searched, hits }) => (
          <List
            key={columns}
            underTabs
            numColumns={columns}
            data={hits}
            renderItem={({ item, index }) => (
              <View className={columns === 1 ? undefined : index % 2 ? 'w-1/2 ps-1' : 'w-1/2 pe-1'}>
                <FoundPatientRow testID="search-result" patient={item} today={today} />
              </View>
            )}
            ListEmptyComponent={
              searched ? (
                <EmptyState icon={SearchX} {...search.noMatch} />
              ) : (
                <EmptyState
                  icon={Search}
                  title={search.prompt.title}
                  message={search.prompt.message(SEARCHABLE_DAYS)}
                />
              )
            }
            ListFooterComponent={
              hits.length < MAX_HITS ? null : (
                <Text variant="caption" tone="soft" align="center">
                  {search.more(MAX_HITS)}
                </Text>
              )
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}
