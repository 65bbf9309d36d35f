import CircleCheck from 'lucide-react-native/icons/circle-check';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactNode } from 'react';
import type { Area } from '@/db/schema';
import { useWords } from '@/i18n/use-words';
import { matchesSearch, searchTerms } from '@/search/search-key';
import { useToday } from '@/time/use-now';
import { EmptyState } from '@/ui/EmptyState';
import { List } from '@/ui/List';
import { SwipeArea } from '@/ui/SwipeRows';
import type { RosterEntry } from '../roster';
import { ListTools } from './ListTools';
import { PatientRow } from './PatientRow';
import { useSelectionInView } from './use-selection-in-view';

export interface RowsProps {
  area: Area;
  sorted: RosterEntry[];
  seenIds: ReadonlySet<string>;
  selectedId: string | null;
  onOpen(id: string): void;
  onReorder(): void;
}

export function FilteredRows({ area, sorted, seenIds, selectedId, onOpen, onReorder }: RowsProps): ReactNode {
  const words = useWords();
  const today = useToday();
  const [query, setQuery] = useState('');
  const [unseenOnly, setUnseenOnly] = useState(false);
  const shown = useMemo(() => {
    const terms = searchTerms(query);
    // A search looks past the filter: "no one matches" must never be said of a patient who is on the list.
    if (terms.length > 0) return sorted.filter(({ searchKey }) => matchesSearch(searchKey, terms));
    return unseenOnly ? sorted.filter(({ id }) => !seenIds.has(id)) : sorted;
  }, [sorted, query, unseenOnly, seenIds]);
  const following = useSelectionInView(shown, selectedId);

  return (
    <>
      <ListTools area={area} unseenOnly={unseenOnly} onUnseenOnly={setUnseenOnly} onSearch={setQuery} />
      <SwipeArea>
        <List
          {...following}
          data={shown}
          renderItem={({ item }) => (
            <PatientRow
              patient={item}
              today={today}
              seen={seenIds.has(item.id)}
              selected={item.id === selectedId}
              onOpen={onOpen}
              onReorder={onReorder}
            />
          )}
          ListEmptyComponent={
            query.trim() ? (
              <EmptyState icon={SearchX} {...words.search.noMatch} />
            ) : (
              <EmptyState icon={CircleCheck} {...words.patients.list.everyoneSeen} />
            )
          }
        />
      </SwipeArea>
    </>
  );
}
