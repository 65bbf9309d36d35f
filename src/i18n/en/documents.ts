import { count } from './count';

const AGE_UNITS = { months: 'month', weeks: 'week', days: 'day' };

export const documents = {
  confidential: 'Confidential patient information. Share only as your hospital permits, and dispose of securely.',
  printed: (time: string): string => `Printed ${time}`,
  asOf: (time: string): string => `Records as of ${time}`,
  labelled: (label: string, value: string): string => `${label}: ${value}`,
  due: (time: string): string => `due ${time}`,
  age: (age: { unit: 'years' | 'months' | 'weeks' | 'days'; count: number }): string =>
    age.unit === 'years' ? String(age.count) : count(age.count, AGE_UNITS[age.unit]),
  list: {
    title: 'Patient list',
    print: 'Print a compact list',
    printAnyway: 'Print without them',
    chooseColumns: 'Columns to print',
    columnsHint: 'Beside the patient, their problems and their follow-ups.',
    columns: { history: 'History', medications: 'Medications', results: 'Latest results' },
    patient: 'Patient',
    problems: 'Diagnosis and problems',
    jobs: 'Follow-ups and notes',
  },
  record: { title: 'Patient record', flags: 'Flags', followUps: 'Open follow-ups' },
  unsaved: 'Your latest text isn’t saved yet, so nothing was shared. Try again once it is.',
  failed: {
    copy: 'It couldn’t be copied. Try again.',
    text: 'The share sheet couldn’t be opened. Try again, or share a PDF.',
    pdf: 'The PDF couldn’t be made or shared. Check free storage and try again.',
  },
};
