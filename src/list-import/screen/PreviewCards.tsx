import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useWords } from '@/i18n/use-words';
import { isSafetyField } from '@/tables/patient-fields';
import { isolate, joinFields } from '@/text/direction';
import { describeTime } from '@/time/describe-time';
import { CARD } from '@/ui/Card';
import { Tick } from '@/ui/forms/Checkbox';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';
import type { Plan, PlannedPatient } from '../plan/plan';
import type { ListedField } from '../read/listed-patient';
import { areaName, particulars, remarkText, roleLabel, valueText } from './describe-list';
import { DifferenceView } from './DifferenceView';
import { MatchQuestion } from './MatchQuestion';
import { CardHead, Caution, SourceLine, Value, type CardContext } from './PreviewParts';
import { openRowMenu } from './row-actions';

type EntryProps = CardContext & { entry: PlannedPatient };

const PREVIEW_CARD = `${CARD} gap-1.5 p-2.5`;

/** A new patient's heading already shows these. */
const IN_THE_HEAD: readonly ListedField[] = ['name', 'mrn', 'ageYears', 'sex'];

/** The jobs, results and notes that a row adds. */
function Additions({ entry, draft, preview }: EntryProps): ReactNode {
  const words = useWords();
  const { listImport, direction } = words;
  const { jobs, openJobs, closedJobs, results, notes, kind } = entry;
  return (
    <>
      {jobs.length > 0 && <Value label={words.common.tabs.followUps}>{jobs.join('\n')}</Value>}
      {openJobs.length > 0 && kind !== 'same' && (
        <Value label={listImport.jobs.open} tone="soft">
          {joinFields(openJobs, direction)}
        </Value>
      )}
      {closedJobs.map(({ key, on, text, earlierStay }) => (
        <Touchable
          key={key}
          role="checkbox"
          aria-checked={on}
          onPress={() => draft.decide({ ticks: { [key]: !on } })}
          className="min-h-11 flex-row items-center gap-2 rounded-chip bg-well px-2.5 py-1.5"
        >
          <Text variant="caption" className="flex-1">
            {listImport.jobs[earlierStay ? 'earlierStay' : 'done'](isolate(text, direction))}
          </Text>
          <Tick checked={on} />
        </Touchable>
      ))}
      {results.map(({ pieces, takenAt = draft.plan?.takenAt }, index) => {
        const values = pieces.map((piece) => piece.kind === 'result' && `${piece.label} ${piece.value}`);
        const rest = pieces.map((piece) => piece.kind !== 'result' && piece.text);
        const labelled = (label: string): string =>
          joinFields([label, takenAt && describeTime(takenAt, preview.today, words)], direction);
        return (
          <View key={index} className="gap-1.5">
            {values.some(Boolean) && (
              <Value label={labelled(roleLabel('results', words))}>{joinFields(values, direction)}</Value>
            )}
            {rest.some(Boolean) && (
              <Value label={labelled(roleLabel('investigations', words))}>{joinFields(rest, direction)}</Value>
            )}
          </View>
        );
      })}
      {notes.map(({ text, unplaced }) =>
        unplaced ? (
          <Caution key={text}>{`${listImport.unplaced}\n${text}`}</Caution>
        ) : (
          <Value key={text} label={roleLabel('note', words)}>
            {text}
          </Value>
        ),
      )}
    </>
  );
}

/** One listed patient, as they would be stored. */
export function EntryCard(props: EntryProps): ReactNode {
  const words = useWords();
  const { listImport, direction } = words;
  const { entry, draft, areaId } = props;
  const { areas, today } = props.preview;
  const { kind, listed, destination, included, samePerson, record, bed } = entry;
  const { values } = listed;
  const goesTo = areaName(areas, destination.areaId) ?? destination.ward;
  const place = (area: string | undefined, at: string | null): string =>
    joinFields([record?.areaId !== destination.areaId && area, at ?? words.patients.noBed], direction);
  const label = record?.status === 'discharged' ? listImport.readmit(values.name) : listImport.include(values.name);
  const tickable = samePerson?.on !== null && !(record && kind === 'same');
  const differences = (grave: boolean): ReactNode =>
    entry.differences
      .filter(({ field }) => isSafetyField(field) === grave && (grave || included.on))
      .map((each) => (
        <DifferenceView key={each.key} difference={each} record={record!} values={values} today={today} draft={draft} />
      ));

  return (
    <View testID="list-import-patient" className={`${PREVIEW_CARD} pb-0`}>
      <CardHead
        bed={bed}
        name={values.name}
        details={[...particulars(values, today, words), destination.areaId !== areaId && goesTo]}
        muted={!included.on}
        tick={tickable ? { ...included, label } : undefined}
        draft={draft}
      />
      {listed.doubt && <Caution>{listImport.doubts[listed.doubt]}</Caution>}
      <MatchQuestion {...props} />
      {differences(true)}
      {record && entry.moves && (
        <Value label={listImport.move}>
          {listImport.fromTo(place(areaName(areas, record.areaId), record.bed), place(goesTo, bed))}
        </Value>
      )}
      {entry.fills
        .filter((field) => record || !IN_THE_HEAD.includes(field))
        .map((field) => (
          <Value key={field} label={roleLabel(field, words)} tone={isSafetyField(field) ? 'danger' : undefined}>
            {valueText(field, values, today, words)}
          </Value>
        ))}
      {differences(false)}
      <Additions {...props} />
      {listed.remarks.length > 0 && (
        <Caution>{listed.remarks.map((remark) => remarkText(remark, words)).join('\n')}</Caution>
      )}
      <SourceLine
        source={listed}
        onPress={() => openRowMenu(draft, listed, entry)}
        className="border-t border-line px-1"
      />
    </View>
  );
}

/** A patient whom the list no longer names. They stay unless ticked. */
export function UnlistedCard({
  patient,
  discharge,
  draft,
  preview,
  areaId,
}: CardContext & Plan['unlisted'][number]): ReactNode {
  const words = useWords();
  const { bed, name, openJobs } = patient;
  return (
    <View testID="list-import-unlisted" className={PREVIEW_CARD}>
      <CardHead
        bed={bed}
        name={name}
        details={[
          ...particulars(patient, preview.today, words),
          patient.areaId !== areaId && areaName(preview.areas, patient.areaId),
        ]}
        muted
        tick={{ ...discharge, label: words.listImport.discharge(name) }}
        draft={draft}
      />
      {openJobs.length > 0 && (
        <Caution>{words.listImport.looseEnds(openJobs.length, joinFields(openJobs, words.direction))}</Caution>
      )}
    </View>
  );
}
