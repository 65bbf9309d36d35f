import { eq } from 'drizzle-orm/sql';
import { rememberDeleted } from '@/db/deletion';
import type { Notebook, Writer } from '@/db/notebook';
import { handover, type Patient } from '@/db/schema';
import { TEXT_FIELDS } from '@/tables/patient-fields';
import { isBlank } from '@/text/typed-text';
import { acceptDetails } from './details';
import { nextRoundPosition, readPatient, requireFreeMrn, revisePatient } from './patient-row';

export type Readmission = Pick<Patient, 'areaId'> & Partial<Pick<Patient, 'bed' | 'admittedOn' | 'mrn' | 'diagnosis'>>;

export async function markReadmitted(writer: Writer, id: string, typed: Readmission): Promise<void> {
  await revisePatient(writer, id, async (before) => {
    const stay = { ...before, ageYears: null, bed: null, admittedOn: null, ...typed };
    const { areaId, bed, admittedOn, mrn, diagnosis } = acceptDetails(stay, writer.now);
    await requireFreeMrn(writer, mrn, id);
    return {
      areaId,
      bed,
      admittedOn,
      mrn,
      diagnosis,
      status: 'active',
      dischargedAt: null,
      roundPosition: await nextRoundPosition(writer, areaId),
      seenOn: null,
      unstable: false,
      unstableReason: null,
      followFlag: false,
      followReason: null,
      carriedOver: TEXT_FIELDS.filter((field) => !isBlank(before[field])),
    };
  });
  const cleared = await writer.db.delete(handover).where(eq(handover.patientId, id)).returning({ id: handover.id });
  await rememberDeleted(
    writer,
    cleared.map((row) => row.id),
  );
}

/** Does nothing to a patient who is back already, whose flags and bed belong to the present stay. */
export function readmitPatient(notebook: Notebook, id: string, typed: Readmission): Promise<void> {
  return notebook.write(async (writer) => {
    if ((await readPatient(writer, id))?.status === 'discharged') await markReadmitted(writer, id, typed);
  });
}
