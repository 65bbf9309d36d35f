import { router, useFocusEffect } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import { useCallback, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useLiveQuery } from '@/db/use-notebook';
import { FurtherMatches } from '@/finding/FurtherMatches';
import type { PagePlace } from '@/finding/record-parts';
import { MAX_HITS, searchPatients } from '@/finding/search-notebook';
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

const FILLS_SCREEN = { flexGrow: 1 };

function openAt(patientId: string, place: PagePlace): void {
  router.push({ pathname: '/patient/[patientId]', params: { patientId, ...place } });
}

/** A tab, or with `onBack` a screen above a patient's page. */
export function SearchScreen({ onBack }: { onBack?(): void }): ReactNode {
  const { search } = useWords();
  const today = useToday();
  const columns = useIsWide() ? 2 : 1;
  const field = useRef<InputHandle>(null);
  const [typed, setTyped] = useState('');
  const query = useLiveQuery({
    key: ['search', typed],
    read: async (reader) => ({ searched: typed, hits: await searchPatients(reader, typed) }),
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
      <Header eyebrow={search.eyebrow} title={search.title} onBack={onBack} />
      <View className="px-gutter pb-2.5">
        <SearchField ref={field} testID="global-search" onSearch={setTyped} />
      </View>
      <Loaded query={query}>
        {({ searched, hits }) => (
          <List
            key={columns}
            underTabs={!onBack}
            numColumns={columns}
            data={hits}
            renderItem={({ item, index }) => (
              <View className={columns === 1 ? undefined : index % 2 ? 'w-1/2 ps-1' : 'w-1/2 pe-1'}>
                <FoundPatientRow testID="search-result" patient={item} today={today} />
              </View>
            )}
            filterKey={searched}
            ListFooterComponentStyle={FILLS_SCREEN}
            ListFooterComponent={
              isBlank(searched) ? (
                <EmptyState
                  icon={Search}
                  title={search.prompt.title}
                  message={search.prompt.message(SEARCHABLE_DAYS)}
                />
              ) : (
                <>
                  {hits.length === MAX_HITS && (
                    <Text variant="caption" tone="soft" align="center">
                      {search.more(MAX_HITS)}
                    </Text>
                  )}
                  <FurtherMatches
                    query={searched}
                    shownIds={hits.map(({ id }) => id)}
                    columns={columns}
                    onOpen={openAt}
                  />
                </>
              )
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}
