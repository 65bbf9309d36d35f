import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useWords } from '@/i18n/use-words';
import { BedBadge } from '@/patients/BedBadge';
import { ageAndSex, mrnLabel } from '@/patients/describe';
import { Nameplate } from '@/patients/Nameplate';
import { matchesSearch, searchTerms } from '@/text/search-key';
import { describeDay } from '@/time/describe-time';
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
import { idsInAreas, SHAREABLE_DAYS, type ShareablePatient } from './shareable-patients';

interface Props {
  patients: ShareablePatient[];
  chosen: ReadonlySet<string>;
  onChange(chosen: ReadonlySet<string>): void;
}

export function PatientPicker({ patients, chosen, onChange }: Props): ReactNode {
  const words = useWords();
  const today = useToday();
  const [typed, setTyped] = useState('');
  const shown = useMemo(() => {
    const terms = searchTerms(typed);
    return patients.filter(({ searchKey }) => matchesSearch(searchKey, terms));
  }, [patients, typed]);
  const areas = new Map(patients.filter(({ withArea }) => withArea).map(({ areaId, areaName }) => [areaId, areaName]));

  /** Chooses all of them, or none if all were chosen. */
  function toggle(ids: readonly string[]): void {
    const after = new Set([...chosen, ...ids]);
    if (after.size === chosen.size) for (const id of ids) after.delete(id);
    onChange(after);
  }

  const wholeAreas = (
    <View className="gap-2 pb-2 pt-1">
      <SectionLabel>{words.backup.share.byArea}</SectionLabel>
      <View className="flex-row flex-wrap gap-1.5 pb-2">
        {[...areas].map(([id, name]) => (
          <Chip
            key={id}
            label={name}
            selected={idsInAreas(patients, [id]).every((each) => chosen.has(each))}
            onPress={() => toggle(idsInAreas(patients, [id]))}
          />
        ))}
      </View>
      <SectionLabel>{words.backup.share.singly}</SectionLabel>
    </View>
  );

  function row({ item, index }: { item: ShareablePatient; index: number }): ReactElement {
    const left = item.dischargedAt && words.patients.discharge.when(describeDay(item.dischargedAt, today, words));
    return (
      <>
        {!!left && !shown[index - 1]?.dischargedAt && (
          <View className="pb-2 pt-3">
            <SectionLabel>{words.backup.share.discharged(SHAREABLE_DAYS)}</SectionLabel>
            <Text variant="caption" tone="soft">
              {words.backup.share.wholeRecord}
            </Text>
          </View>
        )}
        <Touchable
          testID="share-patient"
          role="checkbox"
          aria-checked={chosen.has(item.id)}
          onPress={() => toggle([item.id])}
          className={`${CARD} mb-2 flex-row items-center gap-2.5 px-2.5 py-2`}
        >
          <BedBadge bed={item.bed} muted={!!left} />
          <Nameplate facts={[ageAndSex(item, today, words), mrnLabel(item.mrn, words), item.areaName, left]}>
            <Text variant="row">{item.name}</Text>
          </Nameplate>
          <Tick checked={chosen.has(item.id)} />
        </Touchable>
      </>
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
