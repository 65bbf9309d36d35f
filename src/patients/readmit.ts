import { isAmong } from '@/db/batches';
import type { Notebook, Writer } from '@/db/notebook';
import type { Patient } from '@/db/schema';
import { PATIENT_TABLES, patientTableOf } from '@/tables';
import { TEXT_FIELDS } from '@/tables/patient-fields';
import { accept, optionalText } from '@/text/input-rules';
import { LIMITS } from '@/text/limits';
import { isBlank } from '@/text/typed-text';
import { liftClosures } from './closures';
import { acceptDetails } from './details';
import { nextRoundPosition, readPatient, requireFreeMrn, revisePatient } from './patient-row';

/** Allergies that are given are the whole text, as it holds for the new stay. */
export type Readmission = Pick<Patient, 'areaId'> &
  Partial<Pick<Patient, 'bed' | 'admittedOn' | 'mrn' | 'diagnosis' | 'allergies' | 'dob' | 'sex'>>;

/** Deletes the rows that belong to a stay which has ended. */
export async function clearStayRows(writer: Writer, patientIds: readonly string[]): Promise<void> {
  for (const { stored, onReadmission } of PATIENT_TABLES.map(patientTableOf)) {
    if (onReadmission === 'keep') continue;
    const cleared = await writer.db
      .delete(stored)
      .where(isAmong(stored.patientId, patientIds))
      .returning({ id: stored.id });
    if (cleared.length > 0) await writer.eraseAfterwards();
  }
}

export async function markReadmitted(writer: Writer, id: string, typed: Readmission): Promise<void> {
  await revisePatient(writer, id, async (before) => {
    const stay = { ...before, ageYears: null, bed: null, admittedOn: null, ...typed };
    const { areaId, bed, admittedOn, mrn, diagnosis, dob, sex } = acceptDetails(stay, writer.now);
    await requireFreeMrn(writer, mrn, id);
    const allergies = accept(optionalText(LIMITS.longText), typed.allergies);
    const stated = allergies ? { allergies } : {};
    return {
      areaId,
      bed,
      admittedOn,
      mrn,
      diagnosis,
      sex,
      ...(dob && { dob, ageYears: null, infantAge: null }),
      status: 'active',
      dischargedAt: null,
      roundPosition: await nextRoundPosition(writer, areaId),
      stays: { current: [writer.newId()], past: [...before.stays.past, ...before.stays.current] },
      seenOn: null,
      labels: '',
      expectedDischargeOn: null,
      unstable: false,
      unstableReason: null,
      followFlag: false,
      followReason: null,
      ...stated,
      carriedOver: TEXT_FIELDS.filter((field) => !isBlank(before[field]) && !(field in stated)),
    };
  });
  await liftClosures(writer, [id], 'readmission');
  await clearStayRows(writer, [id]);
}

/** Does nothing to a patient who is back already, whose flags and bed belong to the present stay. */
export function readmitPatient(notebook: Notebook, id: string, typed: Readmission): Promise<void> {
  return notebook.write(async (writer) => {
    if ((await readPatient(writer, id))?.status === 'discharged') await markReadmitted(writer, id, typed);
  });
}
