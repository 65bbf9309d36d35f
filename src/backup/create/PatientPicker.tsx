import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type Dispatch, type ReactElement, type ReactNode, type SetStateAction } from 'react';
import { View } from 'react-native';
import { useWords } from '@/i18n/use-words';
import { BedBadge } from '@/patients/BedBadge';
import { ageAndSex, mrnLabel } from '@/patients/describe';
import { Nameplate } from '@/patients/Nameplate';
import type { Roster, RosterEntry } from '@/patients/roster';
import { matchesSearch, searchTerms } from '@/text/search-key';
import { useToday } from '@/time/use-now';
import { CARD } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { Tick } from '@/ui/forms/Checkbox';
import { Chip } from '@/ui/forms/Choices';
import { SearchField } from '@/ui/forms/SearchField';
import { List } from '@/ui/lists/List';
import { SectionLabel } from '@/ui/lists/Rows';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';

interface Props {
  rosters: Roster[];
  chosen: ReadonlySet<string>;
  onChange: Dispatch<SetStateAction<ReadonlySet<string>>>;
}

export function PatientPicker({ rosters, chosen, onChange }: Props): ReactNode {
  const words = useWords();
  const today = useToday();
  const [typed, setTyped] = useState('');
  const shown = useMemo(() => {
    const terms = searchTerms(typed);
    return rosters.flatMap(({ area, entries }) =>
      entries.filter(({ searchKey }) => matchesSearch(searchKey, terms)).map((entry) => ({ ...entry, area })),
    );
  }, [rosters, typed]);

  /** Chooses all of them, or none if all were chosen. */
  const toggle = (entries: readonly RosterEntry[]): void =>
    onChange((before) => {
      const after = new Set([...before, ...entries.map(({ id }) => id)]);
      if (after.size === before.size) for (const { id } of entries) after.delete(id);
      return after;
    });

  const wholeAreas = (
    <View className="gap-2 pb-2 pt-1">
      <SectionLabel>{words.backup.share.byArea}</SectionLabel>
      <View className="flex-row flex-wrap gap-1.5 pb-2">
        {rosters.map(({ area, entries }) => (
          <Chip
            key={area.id}
            label={area.name}
            selected={entries.every(({ id }) => chosen.has(id))}
            onPress={() => toggle(entries)}
          />
        ))}
      </View>
      <SectionLabel>{words.backup.share.singly}</SectionLabel>
    </View>
  );

  function row({ item }: { item: (typeof shown)[number] }): ReactElement {
    return (
      <Touchable
        testID="share-patient"
        role="checkbox"
        aria-checked={chosen.has(item.id)}
        onPress={() => toggle([item])}
        className={`${CARD} mb-2 flex-row items-center gap-2.5 px-2.5 py-2`}
      >
        <BedBadge bed={item.bed} />
        <Nameplate facts={[ageAndSex(item, today, words), mrnLabel(item.mrn, words), item.area.name]}>
          <Text variant="row">{item.name}</Text>
        </Nameplate>
        <Tick checked={chosen.has(item.id)} />
      </Touchable>
    );
  }

  return (
    <>
      <View className="px-gutter py-2">
        <SearchField onSearch={setTyped} />
      </View>
      <List
        data={shown}
        renderItem={row}
        ListHeaderComponent={typed === '' ? wholeAreas : null}
        ListEmptyComponent={<EmptyState icon={SearchX} {...words.search.noMatch} />}
      />
    </>
  );
}
