import { and, desc, eq, sql, type SQL } from 'drizzle-orm/sql';
import { asOneValue } from '@/db/as-one-value';
import type { Notebook, Reader } from '@/db/notebook';
import { area, patient, type Area, type Patient } from '@/db/schema';
import { calendarDate } from '@/time/calendar';
import { lookalikesAmong, type Lookalike } from './lookalikes';
import { changePatient, readPatient } from './patient-row';

/** What a row in any list of patients shows. */
export const SUMMARY_COLUMNS = {
  id: patient.id,
  areaId: patient.areaId,
  name: patient.name,
  mrn: patient.mrn,
  bed: patient.bed,
  dob: patient.dob,
  ageYears: patient.ageYears,
  infantAge: patient.infantAge,
  sex: patient.sex,
  diagnosis: patient.diagnosis,
  dischargedAt: patient.dischargedAt,
  unstable: patient.unstable,
  unstableReason: patient.unstableReason,
  followFlag: patient.followFlag,
  followReason: patient.followReason,
  // A row needs them only to date a flag.
  editTimes: sql`json(iif(patient.unstable OR patient.followFlag, patient.editTimes, '{}'))`.mapWith(patient.editTimes),
};

export type PatientSummary = Pick<Patient, keyof typeof SUMMARY_COLUMNS>;

export type RosterEntry = PatientSummary &
  Pick<
    Patient,
    'roundPosition' | 'nameNormalized' | 'mrnKey' | 'bedSortKey' | 'searchKey' | 'labels' | 'expectedDischargeOn'
  > & {
    lookalikes: Lookalike[];
    /** One for each open follow-up. */
    dueTimes: (string | null)[];
    /** The day of the read, if the patient has a note of that day. */
    notedOn: string | null;
  };

export interface Roster {
  area: Area;
  /** In round order, flags aside. `sortPatients` gives the order shown. */
  entries: RosterEntry[];
}

/** Every area in order, with its active patients. */
export async function readRosters({ db, now }: Reader): Promise<Roster[]> {
  const { roundPosition, nameNormalized, mrnKey, bedSortKey, searchKey, labels, expectedDischargeOn } = patient;
  const entry = asOneValue<Omit<RosterEntry, 'lookalikes'>>({
    ...SUMMARY_COLUMNS,
    ...{ roundPosition, nameNormalized, mrnKey, bedSortKey, searchKey, labels, expectedDischargeOn },
    dueTimes: sql`json((SELECT json_group_array(dueAt) FROM followUp WHERE patientId = patient.id AND followUp.status = 'open'))`,
    notedOn: sql`(SELECT noteDate FROM note WHERE noteDate = ${calendarDate(now)} AND patientId = patient.id)`,
  });
  const [areas, rows] = await Promise.all([
    db.select().from(area).orderBy(area.position, area.createdAt),
    db.select({ entry }).from(patient).where(eq(patient.status, 'active')).orderBy(roundPosition),
  ]);
  const active = rows.map((row) => row.entry);
  const lookalikesOf = lookalikesAmong(active);
  const rosters = new Map(areas.map((each): [string, Roster] => [each.id, { area: each, entries: [] }]));
  for (const each of active) rosters.get(each.areaId)!.entries.push({ ...each, lookalikes: lookalikesOf(each.id) });
  return [...rosters.values()];
}

/**
 * Moves one patient just past `passedId` in the round, and shows the list in that order. Everyone else stays between
 * the same neighbours, so a flagged patient keeps their place.
 */
export function movePatient(notebook: Notebook, id: string, passedId: string): Promise<void> {
  return notebook.write(
    async (writer) => {
      const moved = await readPatient(writer, id);
      if (!moved) return;
      const round = await writer.db
        .select()
        .from(patient)
        .where(and(eq(patient.areaId, moved.areaId), eq(patient.status, 'active')))
        .orderBy(patient.roundPosition);
      const order = round.filter((row) => row.id !== id);
      const place = round.findIndex((row) => row.id === passedId);
      if (place < 0 || moved.status !== 'active') return;
      order.splice(place, 0, moved);
      let roundPosition = -Infinity;
      for (const [index, row] of order.entries()) {
        // Imported patients may share a place, and equal places would undo the move.
        roundPosition = Math.max(round[index]!.roundPosition, roundPosition + 1);
        await changePatient(writer, row, { roundPosition });
      }
      await writer.db.update(area).set({ sort: 'round' }).where(eq(area.id, moved.areaId));
    },
    ['roster'],
  );
}

/** A patient outside their own list. */
export type FoundPatient = PatientSummary & Pick<Patient, 'searchKey' | 'exchanged'> & { areaName: string };

/** The active first, then the latest discharged. */
export function readFoundPatients({ db }: Reader, which?: SQL): Promise<FoundPatient[]> {
  return db
    .select({ ...SUMMARY_COLUMNS, searchKey: patient.searchKey, exchanged: patient.exchanged, areaName: area.name })
    .from(patient)
    .innerJoin(area, eq(area.id, patient.areaId))
    .where(which)
    .orderBy(patient.status, desc(patient.dischargedAt));
}
