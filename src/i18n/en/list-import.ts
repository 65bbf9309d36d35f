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
  hint: 'Copy a table or a message, or choose an xlsx, docx, CSV or text file. You see every change before it is made, and nothing leaves this device.',
  emptyClipboard: 'The clipboard has no text. Copy the list first.',
  waiting: { title: 'The preview appears here', message: 'Paste a list or choose a file to see what would change.' },
  pastedTable: 'Pasted table',
  sheet: 'Sheet to import',
  hiddenColumns: (headings: string): string => `Hidden columns aren’t read: ${headings}`,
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
      `The file unpacks to more than ${limit} MB. Save the list alone, or copy its rows.`,
    empty: (): string => 'There is nothing in it.',
    encoding: (): string =>
      'The file isn’t UTF-8 text, so names could be garbled. Save it as CSV UTF-8 or xlsx, or copy its rows and paste them.',
    notAList: (): string => 'It isn’t an xlsx, docx, CSV or plain text list. Open it, copy the rows and paste them.',
    oldWorkbook: (): string =>
      'It is an older Office file, or has a password. Save it as xlsx with no password, or copy its rows and paste them.',
    damagedFile: (): string =>
      'It is damaged, or isn’t an xlsx or docx file. Save it again, or copy its rows and paste them.',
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

  taken: {
    title: 'When were the results taken?',
    hint: 'For those that the list gives no date.',
    other: 'Other time',
  },

  columns: {
    question: (heading: string): string => `What is the “${heading}” column?`,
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
    results: 'Results',
    note: 'Note',
    unplaced: 'Unplaced text',
  },
  wards: {
    title: 'Where each ward goes',
    question: 'Which area do these patients go to?',
    newArea: 'New area',
    keepTogether: (area: string): string => `Put everyone in ${area}`,
  },

  sections: {
    safety: 'Allergies and resuscitation',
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
    safety: counted('allergy or resuscitation change', 'allergy or resuscitation changes'),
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
  includeNames: 'Tick everyone who has only a name',
  jobs: {
    open: 'Open already',
    done: (job: string): string => `“${job}” is done. Tick to add it again.`,
    earlierStay: (job: string): string => `“${job}” was closed in an earlier stay. Tick to add it again.`,
  },
  unplaced: 'This fits no field, so it is kept as a note. Check that it is this patient’s.',
  noteTitle: 'From the list',
  difference: {
    held: (value: string): string => `You have: ${value}`,
    listed: (value: string): string => `The list has: ${value}`,
    joined: 'Check the joined text',
  },
  ways: { keep: 'Keep', replace: 'Replace', below: 'Add below' },
  wholeColumns: 'For a whole column',
  differsFor: (field: string, patients: number): string => `${field}: different for ${count(patients, 'patient')}`,
  match: {
    byName: (patient: string): string => `Matched by name alone with ${patient}`,
    differs: (patient: string): string => `The name or date of birth differs for this MRN. You have ${patient}`,
    near: (patient: string): string => `This nearly matches ${patient}`,
    namesakes: (patient: string): string => `More than one patient has this name. This may be ${patient}`,
    namesake: (patient: string): string => `You already have a patient of this name: ${patient}`,
    chosen: (patient: string): string => `You chose the record of ${patient}`,
    question: (name: string): string => `Is ${name} the same patient?`,
    same: 'Same patient',
    other: 'Someone else',
  },
  correct: {
    action: 'Edit',
    edit: 'Edit its fields',
    moreFields: 'More fields',
    bringBack: 'Make it a patient',
    join: (name: string): string => `Join it to ${name}, above`,
    split: 'Split it into two patients',
    splitAt: 'Which line starts the second?',
    record: 'Choose which record it is',
    ward: 'Change its ward',
    wardHeading: 'Make it a ward heading',
    bayHeading: 'Make it a bay heading',
    reset: 'Read it as it was written',
  },
  line: (line: number): string => `Line ${line}`,
  doubts: {
    hidden: 'This row is hidden in the workbook.',
    struck: 'This patient’s name is struck through.',
    gone: 'The list seems to say that this patient has left.',
    shifted: 'This row’s cells don’t line up with the columns, so some may be misplaced or unused.',
    unclear: 'This may not be a patient, or the name may hold other words.',
    between: 'A bed or number here could belong to the patient above or below.',
    nameOnly: 'With no bed, MRN, age or sex, this may not be a patient.',
    sharedMrn: 'Another row gives this MRN to someone else.',
  },
  skipped: (line: number, reason: string): string => `Line ${line}: ${reason}`,
  skipReasons: {
    title: 'A title',
    headings: 'Column headings',
    ward: 'A ward heading',
    bay: 'A bay heading',
    joined: 'Joined to the patient above',
    footer: 'A total or a footer',
    emptyBed: 'An empty bed',
    noName: 'No name',
    notAPatient: 'Doesn’t read as a patient',
    garbled: 'The name is garbled. Save the list as CSV UTF-8 or xlsx.',
    tooLong: 'The name is over 120 characters, or the line over 5,000',
    repeat: 'The same patient again, so shown once',
  },
  remark: (field: string, value: string, sentence: string): string => `${field} “${value}”: ${sentence}`,
  remarkedText: 'The text',
  remarks: {
    unreadable: 'This can’t be read, so it isn’t stored.',
    tooLong: (limit: number): string => `This is over ${count(limit, 'character')}, so it isn’t stored.`,
    inTheFuture: 'This is in the future, so it isn’t stored.',
    beforeBirth: 'This is before the date of birth, so it isn’t stored.',
    hijri: 'Hijri dates aren’t converted, so this isn’t stored.',
    rounded: 'A spreadsheet has rounded this, so it isn’t stored. Format the column as text, or choose the xlsx file.',
    monthsOrMale: 'This may mean months or male, so it isn’t stored.',
    becameDate:
      'A spreadsheet has turned this into a date, so it isn’t stored. Correct it, or format the column as text.',
    struck: 'This is struck through, so it isn’t stored.',
    ticked: 'The list has ticked this off, so it isn’t added.',
    guessed: 'The list doesn’t label this. Check that it is in the right field.',
    carriedOn: 'This row has no name. Check that it is this patient’s.',
    fromAbove: 'This is taken from a row above. Check that it is this patient’s too.',
    maybeHeading: 'If this line above names another ward, make it a ward heading.',
    maybeTwin: 'Another row has the same details. Both are added, so untick one if they are one patient.',
    mentionsAllergy: 'This mentions an allergy, and isn’t stored under Allergies.',
    mentionsResus: 'This mentions resuscitation, and isn’t stored as the status.',
    ageDisagrees: 'This disagrees with the date of birth, which is what is stored.',
    maybeSwapped: 'A spreadsheet may have swapped the day and the month. Check this date.',
    maybeAdmission: 'Check that this isn’t the admission date.',
    mrnTaken: 'Another patient has this, so it isn’t stored.',
    repeated: 'Another row for this patient gives this, and it isn’t stored.',
  },

  notTaken: {
    allergies: (patients: number): string => `Allergies differ for ${count(patients, 'patient')}.`,
    resusStatus: (patients: number): string => `Resuscitation status differs for ${count(patients, 'patient')}.`,
  },
  keepRecords: 'Keep my records as they are',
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
