import CircleAlert from 'lucide-react-native/icons/circle-alert';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo, useDeferredValue, type ReactNode } from 'react';
import { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { useNotebook } from '@/db/use-notebook';
import { useWords } from '@/i18n/use-words';
import { FoundPatientRow } from '@/patients/FoundPatientRow';
import { isBlank } from '@/text/typed-text';
import { useToday } from '@/time/use-now';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { SectionLabel } from '@/ui/lists/Rows';
import { Loading } from '@/ui/Loaded';
import { Text } from '@/ui/Text';
import { MOST_IN_GROUP, reachesFurther, type RecordHit } from './further-matches';
import type { PagePlace } from './record-parts';
import { RecordHitRow } from './RecordHitRow';
import { searchFurther, type SearchHit } from './search-notebook';
import { useFurther } from './use-further';
import { useRevision } from './use-revision';

interface Props {
  query: string;
  /** The patients of the list that is searched. Without it, everyone is. */
  patientIds?: readonly string[];
  /** The exact matches above. */
  shownIds: readonly string[];
  columns?: 1 | 2;
  onOpen(patientId: string, place: PagePlace): void;
}

/** What follows a search's exact matches: similar names, matches in the record, or word that there is nobody. */
export function FurtherMatches(props: Props): ReactNode {
  const { search } = useWords();
  const { query, shownIds } = props;
  if (reachesFurther(query)) return <Groups {...props} />;
  if (isBlank(query) || shownIds.length > 0) return null;
  const message = /^\p{L}{2}$/u.test(query) ? search.shortWord : search.noMatch.message;
  return <EmptyState icon={SearchX} title={search.noMatch.title} message={message} />;
}

function Groups({ query, patientIds, shownIds, columns = 1, onOpen }: Props): ReactNode {
  const { search, common } = useWords();
  const notebook = useNotebook();
  const open = useLatestCallback(onOpen);
  const [revision, retry] = useRevision();
  const found = useFurther<SearchHit>(
    query,
    (progress) => searchFurther(notebook, query, patientIds, progress),
    revision,
  );
  // Drawing the rows gives way to the next key.
  const { similar, inRecord, done, failed } = useDeferredValue(found);

  function group(testID: string, title: string, all: { patient: SearchHit; hit?: RecordHit<SearchHit> }[]): ReactNode {
    const rows = all.filter(({ patient: { id } }) => !shownIds.includes(id) && (patientIds?.includes(id) ?? true));
    if (rows.length === 0) return null;
    return (
      <View key={testID} testID={testID} className="gap-2 pt-2.5">
        <SectionLabel>{title}</SectionLabel>
        <View className="-mx-1 flex-row flex-wrap">
          {rows.map((row) => (
            <Match key={row.patient.id} {...row} columns={columns} onOpen={open} />
          ))}
        </View>
        {all.length === MOST_IN_GROUP && (
          <Text variant="caption" tone="soft" align="center">
            {search.more(MOST_IN_GROUP)}
          </Text>
        )}
      </View>
    );
  }

  if (failed) {
    return (
      <EmptyState icon={CircleAlert} {...search.failed}>
        <Button label={common.retry} onPress={retry} />
      </EmptyState>
    );
  }
  const groups = [
    group(
      'similar-names',
      search.similar,
      similar.map((patient) => ({ patient })),
    ),
    group(
      'in-record',
      search.inRecord,
      inRecord.map((hit) => ({ patient: hit.patient, hit })),
    ),
  ];
  if (done && shownIds.length === 0 && !groups.some(Boolean)) return <EmptyState icon={SearchX} {...search.noMatch} />;
  return (
    <>
      {groups}
      {!done && <Loading />}
    </>
  );
}

interface MatchProps extends Pick<Props, 'columns' | 'onOpen'> {
  patient: SearchHit;
  hit?: RecordHit<SearchHit>;
}

const Match = memo(function Match({ patient, hit, columns, onOpen }: MatchProps): ReactNode {
  const row = { today: useToday(), onPress: () => onOpen(patient.id, hit?.place ?? {}) };
  return (
    <View className={columns === 1 ? 'w-full px-1' : 'w-1/2 px-1'}>
      {hit ? (
        <RecordHitRow hit={hit} {...row} />
      ) : (
        <FoundPatientRow testID="search-result" patient={patient} {...row} />
      )}
    </View>
  );
});
