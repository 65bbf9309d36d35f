import type { RecordHit } from '@/finding/further-matches';
import { sortByDue } from '@/follow-ups/due';
import { sortPatients } from '@/patients/order';
import type { BackupRow } from '@/tables';
import { todaysNotes } from '@/templates/note-choice';
import type { Chart, Contents } from '../contents';

export type View =
  { kind: 'area'; area: BackupRow<'area'> } | { kind: 'notesToday' } | { kind: 'followUps' } | { kind: 'discharged' };

/** A row of the list: a patient, or one of their follow-ups. */
export interface ListItem {
  id: string;
  patient: Chart;
  followUp?: BackupRow<'followUp'>;
  /** Anywhere else, the row names the patient's area. */
  inOwnList?: boolean;
  /** The group of a search's results that it is in, unless it matches exactly. */
  group?: 'similar' | 'inRecord';
  hit?: RecordHit<Chart>;
}

export const itemOf = (patient: Chart): ListItem => ({ id: patient.id, patient });

function listOf({ patients }: Contents, { id, sort }: BackupRow<'area'>): Chart[] {
  const here = patients.filter(({ areaId, status }) => areaId === id && status === 'active');
  return sortPatients(here, sort);
}

export function everyoneActive(contents: Contents): Chart[] {
  return contents.areas.flatMap((area) => listOf(contents, area));
}

export function latestDischargedFirst({ patients }: Contents): Chart[] {
  const discharged = patients.filter(({ dischargedAt }) => dischargedAt !== null);
  return discharged.sort((a, b) => (a.dischargedAt! < b.dischargedAt! ? 1 : -1));
}

/** `preferred` keeps the sort that the user chose, if it is the patient's own list. */
export function listHolding({ areas }: Contents, { areaId, status }: Chart, preferred: View): View {
  if (status === 'discharged') return { kind: 'discharged' };
  if (preferred.kind === 'area' && preferred.area.id === areaId) return preferred;
  return { kind: 'area', area: areas.find(({ id }) => id === areaId)! };
}

export function itemsIn(contents: Contents, view: View, today: string): ListItem[] {
  switch (view.kind) {
    case 'area':
      return listOf(contents, view.area).map((patient) => ({ ...itemOf(patient), inOwnList: true }));
    case 'notesToday':
      return [...everyoneActive(contents), ...latestDischargedFirst(contents)]
        .filter(({ notes }) => todaysNotes(notes, today).length > 0)
        .map(itemOf);
    case 'discharged':
      return latestDischargedFirst(contents).map(itemOf);
    case 'followUps': {
      const all = contents.patients.flatMap((patient) =>
        patient.followUps.map((followUp) => ({ id: followUp.id, dueAt: followUp.dueAt, patient, followUp })),
      );
      return sortByDue(all.filter(({ followUp }) => followUp.status === 'open'));
    }
  }
}
