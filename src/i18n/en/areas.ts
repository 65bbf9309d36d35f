import { count } from './count';

export const areas = {
  title: 'Your areas',
  allPatients: 'All patients',
  add: 'Add area',
  name: 'Area name',
  nameHint: 'Ward 5, ICU, Outliers…',
  rename: 'Rename',
  reorder: 'Reorder areas',
  delete: 'Delete area',
  empty: {
    title: 'Add your first ward or unit',
    message: 'Each area holds one patient list, in the order that you round.',
  },
  patients: (patients: number): string => count(patients, 'patient'),
  unseen: (patients: number): string => `${patients} unseen`,
  flagged: (patients: number): string => `${patients} flagged`,
  allSeen: 'All seen',
  deleting: {
    title: (area: string): string => `Delete ${area}?`,
    empty: 'It has no patients.',
    holds: (all: number, discharged: number): string =>
      `It has ${count(all, 'patient')}${discharged > 0 ? `, counting ${discharged} discharged` : ''}.`,
    moveTo: (area: string): string => `Move them to ${area}`,
    deleteAll: (all: number): string => `Delete ${count(all, 'patient')} too`,
    warning: 'They will be deleted with all their notes and follow-ups. This can’t be undone.',
  },
};
