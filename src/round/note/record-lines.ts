import { filledLines, followUpsText, fullTime } from '@/documents/record-text';
import type { Words } from '@/i18n/words';
import { safetyText } from '@/patients/describe';
import { latestSets, setLine } from '@/results/latest';
import { isSafetyField, SAFETY_FIELDS, TEXT_FIELDS, type TextField } from '@/tables/patient-fields';
import { joinFields } from '@/text/direction';
import { liftLines, withHeadings } from '@/text/lifted-lines';
import { calendarDate } from '@/time/calendar';
import type { OpenRecord } from '../page/use-page-content';

export interface RecordPart {
  title: string;
  lines: string[];
}

const WRITTEN_FROM = ['medications', 'problems'] as const;
const FOR_REFERENCE = TEXT_FIELDS.filter(
  (field) => !isSafetyField(field) && !WRITTEN_FROM.some((each) => each === field),
);

/** A record as lines that can go in a note. Each carries what it needs to stay true there: its date or its heading. */
export function recordParts({ patient, followUps, results }: OpenRecord, now: Date, words: Words): RecordPart[] {
  const { fields, fromLastAdmission, details } = words.patients;
  const section = (field: TextField): RecordPart => ({
    title: fields[field],
    lines: liftLines(patient[field]).map(
      (line) => withHeadings(line) + (patient.carriedOver.includes(field) ? ` (${fromLastAdmission})` : ''),
    ),
  });
  const safety = SAFETY_FIELDS.map((field) =>
    words.documents.labelled(fields[field], safetyText(patient, field, words)),
  );
  return [
    {
      title: words.results.latest,
      lines: latestSets(results, patient, now).map((set) => setLine(set, (time) => fullTime(time, words), words)),
    },
    ...WRITTEN_FROM.map(section),
    { title: words.followUps.title, lines: filledLines(followUpsText(followUps.current, calendarDate(now), words)) },
    {
      title: joinFields(
        SAFETY_FIELDS.map((field) => fields[field]),
        words.direction,
      ),
      lines: safety,
    },
    { title: details.diagnosis, lines: filledLines(patient.diagnosis ?? '') },
    ...FOR_REFERENCE.map(section),
  ].filter(({ lines }) => lines.length > 0);
}
