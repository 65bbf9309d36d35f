import { set } from 'date-fns/set';
import { subDays } from 'date-fns/subDays';
import { insertArea } from '@/areas/area-queries';
import { insertRows } from '@/db/batches';
import type { Writer } from '@/db/notebook';
import { followUp, note, result, type Note } from '@/db/schema';
import { newPatientRow, storePatients } from '@/patients/patient-row';
import { calendarDate } from '@/time/calendar';
import { DEMO_WARDS, type DemoPatient } from './demo-wards';
import { DEMO_WORK, type Due } from './demo-work';
import { dailyResults, followUpRow, HOUR_MS, noteRow } from './rows';

function dueTime(due: Due, now: Date): Date | null {
  const onTheHour = (hours: number): number =>
    set(now, { minutes: 0, seconds: 0, milliseconds: 0 }).getTime() + hours * HOUR_MS;
  if (due === 'overdue') return new Date(onTheHour(-1));
  if (due === 'today') return new Date(Math.min(onTheHour(3), set(onTheHour(0), { hours: 23, minutes: 59 }).getTime()));
  return due === 'later' ? set(subDays(now, -1), { hours: 9, minutes: 0, seconds: 0, milliseconds: 0 }) : null;
}

/** One note a day, each copied from the last. Only a patient who has been seen has one from today. */
function dailyNotes(writer: Writer, patientId: string, { notes, seen }: DemoPatient, position: number): Note[] {
  const rows: Note[] = [];
  for (const [index, body] of notes.entries()) {
    const day = subDays(writer.now, notes.length - index - Number(seen ?? false));
    const written = Math.min(set(day, { hours: 8, minutes: 10 + position * 7 }).getTime(), writer.now.getTime());
    rows.push(noteRow(writer, new Date(written), { patientId, body, copiedFromId: rows.at(-1)?.id ?? null }));
  }
  return rows;
}

export async function fillDemo(writer: Writer): Promise<void> {
  let mrn = 482_113;
  for (const [ward, patients] of Object.entries(DEMO_WARDS)) {
    const areaId = await insertArea(writer, ward);
    for (const [roundPosition, sample] of patients.entries()) {
      const [bed, name, ageYears, sex, diagnosis] = sample.who;
      const { jobs = [], results = [], labels = [], leavingInDays } = DEMO_WORK[bed] ?? {};
      const yesterday = { ...writer, at: subDays(writer.now, 1).toISOString() };
      const row = newPatientRow(sample.record.unstableReason ? writer : yesterday, {
        labels: labels.join('\n'),
        expectedDischargeOn: leavingInDays === undefined ? null : calendarDate(subDays(writer.now, -leavingInDays)),
        areaId,
        roundPosition,
        bed,
        name,
        ageYears,
        sex,
        diagnosis,
        mrn: `00${(mrn += 1371)}`,
        admittedOn: calendarDate(subDays(writer.now, sample.notes.length)),
        seenOn: sample.seen ? calendarDate(writer.now) : null,
        allergies: 'None known',
        resusStatus: 'For resuscitation',
        unstable: Boolean(sample.record.unstableReason),
        followFlag: Boolean(sample.record.followReason),
        ...sample.record,
      });
      const followUps = jobs.map(([text, due, state]) => ({
        ...followUpRow(state ? yesterday : writer, row.id, text, dueTime(due, writer.now)),
        waiting: state === 'waiting',
        ...(state === 'done' && ({ status: 'done', doneAt: writer.at } as const)),
      }));
      await storePatients(writer, [row]);
      await insertRows(writer, note, dailyNotes(writer, row.id, sample, roundPosition));
      await insertRows(writer, followUp, followUps);
      await insertRows(writer, result, dailyResults(writer, row, results));
    }
  }
}
