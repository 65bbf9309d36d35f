import { and, eq, lt, type SQL } from 'drizzle-orm/sql';
import type { Notebook } from '@/db/notebook';
import { patient } from '@/db/schema';
import { removePatients } from './patient-row';

function deleteWhere(notebook: Notebook, which: SQL): Promise<void> {
  return notebook.write((writer) => removePatients(writer, which));
}

export function deletePatient(notebook: Notebook, id: string): Promise<void> {
  return deleteWhere(notebook, eq(patient.id, id));
}

/** Takes the cut-off that the user was shown, so that no more go than they agreed to. */
export function deleteDischargedBefore(notebook: Notebook, cutOff: string): Promise<void> {
  return deleteWhere(notebook, and(eq(patient.status, 'discharged'), lt(patient.dischargedAt, cutOff))!);
}
