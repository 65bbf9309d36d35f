import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore, type StoreApi } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { setAreaSort } from '@/areas/area-queries';
import { useNotebook } from '@/db/use-notebook';
import { useWords } from '@/i18n/use-words';
import { FilterChips } from '@/patients/FilterChips';
import type { Roster } from '@/patients/roster';
import { changeViews } from '@/preferences/settings-queries';
import { Chip, ChipStrip } from '@/ui/forms/Choices';
import { SearchField } from '@/ui/forms/SearchField';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';
import type { ListFilter } from './list-lines';

interface Props {
  rosters: Roster[];
  filter: StoreApi<ListFilter>;
  detailed: boolean;
}

export function ListTools({ rosters, filter, detailed }: Props): ReactNode {
  const { list } = useWords().patients;
  const notebook = useNotebook();
  const { unseen, ...patientFilter } = useStore(
    filter,
    useShallow(({ query: _query, ...others }) => others),
  );
  const patients = rosters.flatMap(({ entries }) => entries);
  const byBed = rosters.every(({ area }) => area.sort === 'bed');

  // A search or a filter that is left on would hide whoever has just been added.
  const [counted, setCounted] = useState({ listed: patients.length, arrivals: 0 });
  if (counted.listed !== patients.length)
    setCounted({ listed: patients.length, arrivals: counted.arrivals + Number(patients.length > counted.listed) });
  useEffect(() => {
    if (counted.arrivals > 0) filter.setState({ query: '', label: undefined, leavingBy: undefined });
  }, [filter, counted.arrivals]);

  return (
    <>
      <View className="flex-row flex-wrap items-center gap-1.5 px-gutter pb-1.5">
        <View className="min-w-48 flex-1">
          <SearchField key={counted.arrivals} testID="list-search" onSearch={(query) => filter.setState({ query })} />
        </View>
        <Chip
          testID="list-detail"
          role="switch"
          label={list.detail}
          selected={detailed}
          onPress={() => changeViews(notebook, () => ({ listDetail: !detailed }))}
        />
      </View>
      <ChipStrip>
        <Touchable
          testID="sort-bed"
          role="switch"
          aria-label={list.sortByBed}
          aria-checked={byBed}
          onPress={() =>
            setAreaSort(
              notebook,
              rosters.map(({ area }) => area.id),
              byBed ? 'round' : 'bed',
            )
          }
          className="min-h-11 min-w-11 flex-row items-center gap-1 pe-1.5"
        >
          <Icon glyph={ArrowUpDown} tone="soft" size={15} />
          <Text variant="label" tone="soft">
            {list.sorts[byBed ? 'bed' : 'round']}
          </Text>
        </Touchable>
        <Chip
          label={list.unseen}
          aria-label={list.unseenOnly}
          selected={!!unseen}
          onPress={() => filter.setState({ unseen: unseen ? undefined : '1' })}
        />
        <FilterChips patients={patients} filter={patientFilter} onChange={(chosen) => filter.setState(chosen)} />
      </ChipStrip>
    </>
  );
}
