import Plus from 'lucide-react-native/icons/plus';
import { useContext, useMemo, useState, type ReactNode } from 'react';
import { useLiveQuery } from '@/db/use-notebook';
import { currentWords, useWords } from '@/i18n/use-words';
import { joinFields } from '@/text/direction';
import { matchesSearch, searchTerms } from '@/text/search-key';
import { useToday } from '@/time/use-now';
import { SearchField } from '@/ui/forms/SearchField';
import { Row, RowGroup } from '@/ui/lists/Rows';
import { openSheet, SheetTypingContext } from '@/ui/overlays/sheet';
import { Text } from '@/ui/Text';
import { ageAndSex, bedAndName, mrnLabel } from './describe';
import { unpaddedMrn, type Identity } from './identity';
import { readFoundPatients, type FoundPatient, type PatientSummary } from './roster';

const MOST_SHOWN = 8;

interface Props {
  /** Patients with this name or MRN are offered before anything is typed. */
  like: Pick<Identity, 'name' | 'mrn'>;
  exceptId?: string;
  onChoose(patient: PatientSummary): unknown;
}

/** Finds one record among the active and the discharged. */
export function PatientChooser({ like, exceptId, onChoose }: Props): ReactNode {
  const words = useWords();
  const today = useToday();
  const [typed, setTyped] = useState('');
  const { data } = useLiveQuery({ key: ['everyone'], read: (reader) => readFoundPatients(reader), topics: ['roster'] });
  const likeliestFirst = useMemo(() => {
    const [nameTerms, mrn] = [searchTerms(like.name), unpaddedMrn(like.mrn)];
    const likeness = (each: FoundPatient): number =>
      (mrn && unpaddedMrn(each.mrn) === mrn ? nameTerms.length + 1 : 0) +
      nameTerms.filter((term) => matchesSearch(each.searchKey, [term])).length;
    const scored = (data ?? []).filter(({ id }) => id !== exceptId).map((each) => ({ each, score: likeness(each) }));
    return scored.sort((a, b) => b.score - a.score).map(({ each }) => each);
  }, [data, like.name, like.mrn, exceptId]);
  const terms = searchTerms(typed);
  const shown = likeliestFirst.filter(({ searchKey }) => matchesSearch(searchKey, terms)).slice(0, MOST_SHOWN);

  return (
    // A search is nothing to ask about before closing.
    <SheetTypingContext value={useContext(SheetTypingContext) && (() => undefined)}>
      <SearchField testID="record-search" onSearch={setTyped} />
      {data && shown.length === 0 && <Text tone="soft">{words.search.noMatch.title}</Text>}
      {shown.length > 0 && (
        <RowGroup>
          {shown.map((patient) => (
            <Row
              key={patient.id}
              testID="record-option"
              label={bedAndName(patient, words)}
              detail={joinFields(
                [
                  ageAndSex(patient, today, words),
                  mrnLabel(patient.mrn, words),
                  patient.areaName,
                  patient.dischargedAt && words.patients.discharge.status,
                ],
                words.direction,
              )}
              trailing={null}
              onPress={() => onChoose(patient)}
            />
          ))}
        </RowGroup>
      )}
    </SheetTypingContext>
  );
}

/** Asks which record an imported row is. Null means nobody here, and undefined that there was no answer. */
export function askWhichRecord(like: Props['like']): Promise<string | null | undefined> {
  const { choosing } = currentWords().patients;
  return openSheet<string | null>({
    title: choosing.title,
    subtitle: like.name,
    render: (close) => (
      <>
        <RowGroup>
          <Row
            icon={Plus}
            label={choosing.nobody}
            detail={choosing.nobodyHint}
            trailing={null}
            onPress={() => close(null)}
          />
        </RowGroup>
        <PatientChooser like={like} onChoose={({ id }) => close(id)} />
      </>
    ),
  });
}
