import Archive from 'lucide-react-native/icons/archive';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import SearchX from 'lucide-react-native/icons/search-x';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useLiveQuery, useNotebook } from '@/db/use-notebook';
import { useWords } from '@/i18n/use-words';
import { deleteDischargedBefore } from '@/patients/delete-patients';
import { namedInFull } from '@/patients/describe';
import { readDischarged, SEARCHABLE_DAYS, searchableSince } from '@/patients/discharge';
import { FoundPatientRow } from '@/patients/FoundPatientRow';
import { leavingActions } from '@/patients/patient-actions';
import type { FoundPatient } from '@/patients/roster';
import { matchesSearch, searchTerms } from '@/text/search-key';
import { useMinute, useToday } from '@/time/use-now';
import { Button, IconButton } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { SearchField } from '@/ui/forms/SearchField';
import { Header } from '@/ui/Header';
import { List } from '@/ui/lists/List';
import { Loaded } from '@/ui/Loaded';
import { goBack } from '@/ui/navigation';
import { confirm } from '@/ui/overlays/confirm';
import { openMenu } from '@/ui/overlays/menu';
import { Screen } from '@/ui/Screen';

export function DischargedScreen(): ReactNode {
  const {
    areas,
    patients: { discharge },
  } = useWords();
  const query = useLiveQuery({ key: ['discharged'], read: readDischarged, topics: ['roster'] });
  return (
    <Screen aboveKeyboard>
      <Header title={discharge.status} eyebrow={query.data && areas.patients(query.data.length)} onBack={goBack} />
      <Loaded query={query}>
        {(patients) =>
          patients.length > 0 ? (
            <DischargedList patients={patients} />
          ) : (
            <EmptyState icon={Archive} {...discharge.empty} />
          )
        }
      </Loaded>
    </Screen>
  );
}

function DischargedList({ patients }: { patients: FoundPatient[] }): ReactNode {
  const words = useWords();
  const { common, search } = words;
  const { discharge, deleting } = words.patients;
  const notebook = useNotebook();
  const today = useToday();
  const [query, setQuery] = useState('');
  const terms = searchTerms(query);
  const cutOff = searchableSince(useMinute());
  const old = patients.filter(({ dischargedAt }) => dischargedAt && dischargedAt < cutOff);

  async function deleteOld(): Promise<void> {
    const question = {
      title: discharge.deleteOldQuestion(old.length),
      message: `${namedInFull(old, words)}\n\n${deleting.warning}`,
      confirm: common.delete,
      danger: true,
    };
    if (await confirm(question)) await deleteDischargedBefore(notebook, cutOff);
  }

  return (
    <>
      <View className="gap-2 px-gutter pb-2.5">
        <SearchField onSearch={setQuery} />
        {old.length > 0 && (
          <Button small look="caution" icon={Trash} label={discharge.deleteOld(SEARCHABLE_DAYS)} onPress={deleteOld} />
        )}
      </View>
      <List
        data={patients.filter(({ searchKey }) => matchesSearch(searchKey, terms))}
        ListEmptyComponent={<EmptyState icon={SearchX} {...search.noMatch} />}
        renderItem={({ item }) => (
          <FoundPatientRow testID="discharged-row" patient={item} today={today}>
            <IconButton
              look="quiet"
              icon={Ellipsis}
              label={common.optionsFor(item.name)}
              onPress={() => openMenu({ title: item.name, actions: leavingActions(notebook, item) })}
            />
          </FoundPatientRow>
        )}
      />
    </>
  );
}
