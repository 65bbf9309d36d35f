import { and, eq, inArray, sql, type SQL } from 'drizzle-orm/sql';
import { asOneValue, jsonBoolean } from '@/db/as-one-value';
import type { Notebook, Reader } from '@/db/notebook';
import { area, patient, type Area, type Patient } from '@/db/schema';
import { NO_BED } from './order';
import { changePatient } from './patient-row';

/** What a row in any list of patients shows. */
export const SUMMARY_COLUMNS = {
  id: patient.id,
  areaId: patient.areaId,
  name: patient.name,
  mrn: patient.mrn,
  bed: patient.bed,
  dob: patient.dob,
  ageYears: patient.ageYears,
  sex: patient.sex,
  diagnosis: patient.diagnosis,
  dischargedAt: patient.dischargedAt,
  unstable: patient.unstable,
  unstableReason: patient.unstableReason,
  followFlag: patient.followFlag,
  followReason: patient.followReason,
};

export type PatientSummary = Pick<Patient, keyof typeof SUMMARY_COLUMNS>;

/** Ways in which one active patient could be mistaken for another. */
export const LOOKALIKES = ['sameName', 'sameBed', 'sameMrn'] as const;

export type RosterEntry = PatientSummary &
  Pick<Patient, 'roundPosition' | 'bedSortKey' | 'searchKey'> &
  Record<(typeof LOOKALIKES)[number], boolean> & { openFollowUps: number };

export interface Roster {
  area: Area;
  /** In round order, flags aside. `sortPatients` gives the order shown. */
  entries: RosterEntry[];
}

const sharedWithAnother = (column: 'nameNormalized' | 'mrnKey', index: string): SQL =>
  jsonBoolean(
    sql.raw(
      `EXISTS (SELECT 1 FROM patient other INDEXED BY ${index}
        WHERE other.${column} = patient.${column} AND other.status = 'active' AND other.rowid <> patient.rowid)`,
    ),
  );

/** An area and its active patients, or null if the area is gone. */
export async function readRoster({ db }: Reader, areaId: string): Promise<Roster | null> {
  const [found] = await db.select().from(area).where(eq(area.id, areaId));
  if (!found) return null;
  const entry = asOneValue<Omit<RosterEntry, 'sameBed'>>({
    ...SUMMARY_COLUMNS,
    roundPosition: patient.roundPosition,
    bedSortKey: patient.bedSortKey,
    searchKey: patient.searchKey,
    sameName: sharedWithAnother('nameNormalized', 'patientByName'),
    sameMrn: sharedWithAnother('mrnKey', 'patientByMrn'),
    openFollowUps: sql<number>`(SELECT count(*) FROM followUp WHERE patientId = patient.id AND followUp.status = 'open')`,
  });
  const listed = await db
    .select({ entry })
    .from(patient)
    .where(and(eq(patient.areaId, areaId), eq(patient.status, 'active')))
    .orderBy(patient.roundPosition);
  const rows = listed.map((row) => row.entry);

  const occupants = new Map<string, number>();
  for (const { bedSortKey } of rows) occupants.set(bedSortKey, (occupants.get(bedSortKey) ?? 0) + 1);
  occupants.delete(NO_BED);
  return { area: found, entries: rows.map((row) => ({ ...row, sameBed: (occupants.get(row.bedSortKey) ?? 0) > 1 })) };
}

/** These patients trade places among themselves, so a flagged patient outside the group keeps theirs. */
export function reorderPatients(notebook: Notebook, orderedIds: string[]): Promise<void> {
  return notebook.write(
    async (writer) => {
      const rows = await writer.db
        .select()
        .from(patient)
        .where(inArray(patient.id, orderedIds))
        .orderBy(patient.roundPosition);
      const byId = new Map(rows.map((row) => [row.id, row]));
      const moving = orderedIds.flatMap((id) => byId.get(id) ?? []);
      let roundPosition = -Infinity;
      for (const [index, row] of moving.entries()) {
        // Imported patients may share a place, and equal places would undo the move.
        roundPosition = Math.max(rows[index]!.roundPosition, roundPosition + 1);
        await changePatient(writer, row, { roundPosition });
      }
    },
    ['roster'],
  );
}
