export const search = {
  title: 'Find a patient',
  eyebrow: 'All areas',
  field: 'Name, MRN or bed',
  label: 'Search by name, MRN or bed',
  prompt: {
    title: 'Search every area',
    message: (days: number): string =>
      `Type a name as it sounds, a bed and its area, the end of an MRN, or words from the record. Patients discharged in the last ${days} days are found too.`,
  },
  similar: 'Similar names',
  inRecord: 'In the record',
  sectionEdited: (day: string): string => `Section last edited: ${day}`,
  noMatch: { title: 'No one matches', message: 'Check the spelling, or try the MRN or bed.' },
  shortWord: 'To look in the records for a word of two letters, add a space after it.',
  failed: { title: 'The records couldn’t be searched', message: 'There may be more matches than are shown.' },
  more: (shown: number): string => `Showing the first ${shown}. Type more to narrow them down.`,
};
