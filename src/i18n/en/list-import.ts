import { count } from './count';

type Tally = Record<'added' | 'updated' | 'readmitted' | 'discharged', number>;

function sentenceOf(...parts: (string | 0)[]): string {
  const sentence = parts.filter(Boolean).join(', ');
  return sentence.charAt(0).toUpperCase() + sentence.slice(1);
}

const counted =
  (one: string, many = one) =>
  (amount: number): string =>
    count(amount, one, many);

export const listImport = {
  field: 'The list',
  placeholder: 'Paste a table, or lines like these:\n\nB2 Sam Cole 67M, pneumonia\nB3 Mona Adel 45F, DKA',
  paste: 'Paste',
  pick: 'Choose a file',
  hint: 'Copy rows from a spreadsheet, the hospital system or a message, or choose an xlsx, CSV, TSV or text file. You see every change before it is made, and nothing leaves this device.',
  emptyClipboard: 'The clipboard has no text. Copy the list first.',
  waiting: { title: 'The preview appears here', message: 'Paste a list or choose a file to see what would change.' },
  sheet: 'Sheet to import',
  hiddenSheets: {
    title: (names: string): string => `Hidden sheets aren’t read: ${names}`,
    message: 'To import one, unhide it, save the workbook and choose it again.',
  },

  refused: 'This list can’t be read',
  refusals: {
    rows: (limit: number): string => `It has more than ${count(limit, 'row')}. Import it in parts.`,
    columns: (limit: number): string => `It has more than ${count(limit, 'column')}. Copy only those that you need.`,
    megabytes: (limit: number): string => `The list is larger than ${limit} MB. Copy only the rows that you need.`,
    unpackedMegabytes: (limit: number): string =>
      `The workbook unpacks to more than ${limit} MB. Save the list’s sheet alone, or copy its rows.`,
    empty: (): string => 'There is nothing in it.',
    encoding: (): string =>
      'The file isn’t UTF-8 text, so names could be garbled. Save it as CSV UTF-8 or xlsx, or copy its rows and paste them.',
    notAList: (): string => 'It isn’t an xlsx, CSV, TSV or plain text list. Open it, copy the rows and paste them.',
    oldWorkbook: (): string =>
      'It is an older Office file, or has a password. Save it as xlsx with no password, or copy its rows and paste them.',
    damagedWorkbook: (): string => 'It is damaged, or isn’t an xlsx workbook. Save it again as xlsx or CSV UTF-8.',
    hiddenSheet: (): string =>
      'Every sheet that holds anything is hidden. Unhide the list’s sheet, save the workbook and choose it again.',
    brokenQuote: (line: number): string =>
      `A quotation mark on line ${line} isn’t closed properly, so rows could run together. Close or remove it.`,
    sideBySide: (): string => 'It has two lists side by side. Copy and paste one at a time.',
    sideways: (): string => 'Its headings run down the side. Give each patient one row, under a row of headings.',
  },
  noHeadings: { title: 'No headings were recognised', message: 'Check what each column holds. Tap one to change it.' },
  nobody: {
    title: 'No patients were found',
    message: 'Choose which column holds the names, or give each patient a line with their bed and name.',
  },

  questions: { order: 'Does the day or the month come first?', century: 'Which century were they born in?' },
  readsTwoWays: (date: string): string => `${date} can be read two ways. Your answer holds for the whole list.`,
  answers: {
    dayFirst: (date: string): string => `Day first: ${date}`,
    monthFirst: (date: string): string => `Month first: ${date}`,
    earlier: (date: string): string => `Last century: ${date}`,
    later: (date: string): string => `This century: ${date}`,
  },

  columns: {
    title: 'Columns',
    numbered: (position: number): string => `Column ${position}`,
    unused: 'Not used',
    allUsed: 'All are used',
    someUnused: (headings: string): string => `Not used, as no field is matched: ${headings}`,
  },
  roles: {
    firstName: 'First name',
    middleName: 'Middle name',
    lastName: 'Last name',
    room: 'Room or bay',
    ward: 'Ward',
    admittedOn: 'Admitted',
    diagnosis: 'Diagnosis',
    jobs: 'Jobs',
  },
  wards: {
    title: 'Where each ward goes',
    question: 'Which area do these patients go to?',
    newArea: 'New area',
    keepTogether: (area: string): string => `Put everyone in ${area}`,
  },

  sections: {
    unsure: 'To check · left out until you decide',
    back: 'Back after discharge · tick to readmit',
    changed: 'Changed',
    moved: 'Moved',
    new: 'New',
    same: 'Unchanged',
    unlisted: 'No longer listed · tick to discharge',
    skipped: 'Skipped',
  },
  counts: {
    unsure: counted('to check'),
    back: counted('back'),
    changed: counted('changed'),
    moved: counted('moved'),
    new: counted('new'),
    same: counted('unchanged'),
    unlisted: counted('no longer listed'),
    skipped: counted('line skipped', 'lines skipped'),
    remarks: counted('warning', 'warnings'),
  },
  include: (name: string): string => `Include ${name}`,
  readmit: (name: string): string => `Readmit ${name}`,
  discharge: (name: string): string => `Discharge ${name}`,
  looseEnds: (open: number, texts: string): string => `Discharge closes ${count(open, 'open follow-up')}: ${texts}`,
  move: 'Move',
  fromTo: (from: string, to: string): string => `From ${from} to ${to}`,
  repeatedJobs: counted('already there, so skipped'),
  difference: {
    held: (value: string): string => `You have: ${value}`,
    listed: (value: string): string => `Replace with: ${value}`,
  },
  match: {
    byName: (patient: string): string => `Matched by name alone with ${patient}`,
    byMrn: (patient: string): string => `The name or date of birth differs for this MRN. You have ${patient}`,
    question: (name: string): string => `Is ${name} the same patient?`,
    same: 'Same patient',
    other: 'Someone else',
  },
  namesake: (patient: string): string => `You already have this name, with another MRN or age: ${patient}`,
  line: (line: number): string => `Line ${line}`,
  doubts: {
    hidden: 'This row is hidden in the workbook.',
    struck: 'Some or all of this row is struck through.',
    gone: 'The list seems to say that this patient has left.',
    shifted: 'This row’s cells don’t line up with the columns, so some may be misplaced or unused.',
    unclear: 'This may not be a patient, or the name may hold other words.',
    sharedMrn: 'Another row gives this MRN to someone else.',
  },
  skipped: (line: number, reason: string): string => `Line ${line}: ${reason}`,
  skipReasons: {
    title: 'A title',
    headings: 'Column headings',
    ward: 'A ward heading',
    footer: 'A total or a footer',
    emptyBed: 'An empty bed',
    noName: 'No name',
    notAPatient: 'Doesn’t read as a patient',
    garbled: 'The name is garbled. Save the list as CSV UTF-8 or xlsx.',
    tooLong: 'The name is over 120 characters, or the line over 5,000',
    repeat: 'The same patient again, so shown once',
  },
  remark: (field: string, value: string, sentence: string): string => `${field} “${value}”: ${sentence}`,
  remarks: {
    unreadable: 'This can’t be read, so it isn’t stored.',
    tooLong: (limit: number): string => `This is over ${count(limit, 'character')}, so it isn’t stored.`,
    inTheFuture: 'This is in the future, so it isn’t stored.',
    beforeBirth: 'This is before the date of birth, so it isn’t stored.',
    hijri: 'Hijri dates aren’t converted, so this isn’t stored.',
    rounded: 'A spreadsheet has rounded this, so it isn’t stored. Format the column as text, or choose the xlsx file.',
    monthsOrMale: 'This may mean months or male, so it isn’t stored.',
    infant: 'An age is stored in whole years. Add a date of birth to see months or days.',
    ageDisagrees: 'This disagrees with the date of birth, which is what is stored.',
    maybeSwapped: 'A spreadsheet may have swapped the day and the month. Check this date.',
    maybeAdmission: 'Check that this isn’t the admission date.',
    mrnTaken: 'Another patient has this, so it isn’t stored.',
    repeated: 'Another row for this patient gives this, and it isn’t stored.',
  },

  allergiesUnticked: (patients: number): string => `Allergies differ for ${count(patients, 'patient')}.`,
  leftOut: (patients: number): string => `${count(patients, 'patient')} left out.`,
  answerFirst: 'Answer the question above',
  upToDate: 'Nothing to change',
  confirm: ({ added, updated, readmitted, discharged }: Tally): string =>
    sentenceOf(
      added && `add ${updated + readmitted + discharged > 0 ? added : count(added, 'patient')}`,
      updated && `update ${updated}`,
      readmitted && `readmit ${readmitted}`,
      discharged && `discharge ${discharged}`,
    ),
  done: ({ added, updated, readmitted, discharged }: Tally): string =>
    sentenceOf(
      added && `${added} added`,
      updated && `${updated} updated`,
      readmitted && `${readmitted} readmitted`,
      discharged && `${discharged} discharged`,
    ),
  keep: 'Keep the import',
  undone: 'Import undone',
};
