import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Area, Patient } from '@/db/schema';
import { useWords } from '@/i18n/use-words';
import type { Words } from '@/i18n/words';
import { ageAndSex, mrnLabel } from '@/patients/describe';
import { BLANK_PATIENT } from '@/patients/patient-row';
import type { PatientSummary } from '@/patients/roster';
import { joinFields } from '@/text/direction';
import { CARD } from '@/ui/Card';
import { Choices } from '@/ui/forms/Choices';
import type { Plan, PlannedPatient } from '../plan/plan-import';
import type { ListedField } from '../read/listed-patient';
import { excerpt, remarkText, roleLabel, valueText } from './describe-list';
import { CardHead, Caution, Difference, Value, type OnTick } from './PreviewParts';

interface Shared {
  areas: readonly Area[];
  areaId: string;
  today: string;
  onTick: OnTick;
}

const PREVIEW_CARD = `${CARD} gap-1.5 p-2.5`;

/** A new patient's heading already shows these. */
const IN_THE_HEAD: readonly ListedField[] = ['name', 'mrn', 'ageYears', 'sex'];

const areaName = (areas: readonly Area[], id: string | null): string | undefined =>
  areas.find((area) => area.id === id)?.name;

function particulars(values: Partial<Patient>, today: string, words: Words): (string | null | undefined)[] {
  const mrn = mrnLabel(values.mrn, words);
  return [ageAndSex({ ...BLANK_PATIENT, ...values }, today, words), mrn];
}

function inFull(known: PatientSummary, { areas, today }: Shared, words: Words): string {
  const place = known.dischargedAt ? [words.patients.discharge.status] : [areaName(areas, known.areaId), known.bed];
  const born = known.dob && valueText('dob', known, words);
  return joinFields([known.name, ...particulars(known, today, words), born, ...place], words.direction);
}

/** One listed patient, as they would be stored. */
export function EntryCard({ entry, ...shared }: Shared & { entry: PlannedPatient }): ReactNode {
  const words = useWords();
  const { listImport, direction } = words;
  const { areas, areaId, today, onTick } = shared;
  const { kind, listed, destination, included, match, samePerson, record, namesake, bed, jobs } = entry;
  const { values } = listed;
  const goesTo = areaName(areas, destination.areaId) ?? destination.ward;
  const place = (area: string | undefined, at: string | null): string =>
    joinFields([record?.areaId !== destination.areaId && area, at ?? words.patients.noBed], direction);
  const label = record?.status === 'discharged' ? listImport.readmit(values.name) : listImport.include(values.name);
  const tickable = samePerson?.on !== null && !(record && kind === 'same');
  const repeatedJobs = listed.jobs.length - jobs.length;

  return (
    <View testID="list-import-patient" className={PREVIEW_CARD}>
      <CardHead
        bed={bed}
        name={values.name}
        details={[...particulars(values, today, words), destination.areaId !== areaId && goesTo]}
        muted={!included.on}
        tick={tickable ? { ...included, label } : undefined}
        onTick={onTick}
      />
      {listed.doubt && <Caution>{listImport.doubts[listed.doubt]}</Caution>}
      {listed.doubt && <Value label={listImport.line(listed.line)}>{excerpt(listed.text, words)}</Value>}
      {namesake && <Caution>{listImport.namesake(inFull(namesake, shared, words))}</Caution>}
      {match && samePerson && (
        <>
          <Caution>
            {listImport.match[match.by === 'name' ? 'byName' : 'byMrn'](inFull(match.record, shared, words))}
          </Caution>
          <Choices
            fill
            label={listImport.match.question(values.name)}
            options={(['same', 'other'] as const).map((value) => ({ value, label: listImport.match[value] }))}
            value={samePerson.on === null ? null : samePerson.on ? 'same' : 'other'}
            onChange={(answer) => onTick(samePerson.key, answer === 'same')}
          />
        </>
      )}
      {record && entry.moves && (
        <Value label={listImport.move}>
          {listImport.fromTo(place(areaName(areas, record.areaId), record.bed), place(goesTo, bed))}
        </Value>
      )}
      {entry.fills
        .filter((field) => record || !IN_THE_HEAD.includes(field))
        .map((field) => (
          <Value key={field} label={roleLabel(field, words)} tone={field === 'allergies' ? 'danger' : undefined}>
            {valueText(field, values, words)}
          </Value>
        ))}
      {jobs.length > 0 && <Value label={words.common.tabs.followUps}>{jobs.join('\n')}</Value>}
      {repeatedJobs > 0 && <Value label={listImport.roles.jobs}>{listImport.repeatedJobs(repeatedJobs)}</Value>}
      {record &&
        included.on &&
        entry.differences.map((difference) => (
          <Difference key={difference.key} difference={difference} record={record} values={values} onTick={onTick} />
        ))}
      {listed.remarks.length > 0 && (
        <Caution>{listed.remarks.map((remark) => remarkText(remark, words)).join('\n')}</Caution>
      )}
    </View>
  );
}

/** A patient whom the list no longer names. They stay unless ticked. */
export function UnlistedCard({ patient, discharge, ...shared }: Shared & Plan['unlisted'][number]): ReactNode {
  const words = useWords();
  const { areas, areaId, today, onTick } = shared;
  const { bed, name, openJobs } = patient;
  return (
    <View testID="list-import-unlisted" className={PREVIEW_CARD}>
      <CardHead
        bed={bed}
        name={name}
        details={[...particulars(patient, today, words), patient.areaId !== areaId && areaName(areas, patient.areaId)]}
        muted
        tick={{ ...discharge, label: words.listImport.discharge(name) }}
        onTick={onTick}
      />
      {openJobs.length > 0 && (
        <Caution>{words.listImport.looseEnds(openJobs.length, joinFields(openJobs, words.direction))}</Caution>
      )}
    </View>
  );
}
