export const search = {
  title: 'Find a patient',
  eyebrow: 'All areas',
  field: 'Name, MRN or bed',
  label: 'Search by name, MRN or bed',
  prompt: {
    title: 'Search every area',
    message: (days: number): string =>
      `Type the start of any name, an MRN or a bed. Patients discharged in the last ${days} days are found too.`,
  },
  noMatch: { title: 'No one matches', message: 'Check the spelling, or try the MRN or bed.' },
  more: (shown: number): string => `Showing the first ${shown}. Type more to narrow them down.`,
};
