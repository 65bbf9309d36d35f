import { count } from './count';

export const companion = {
  name: 'Roundbook Companion',
  edition: 'Companion',
  open: {
    title: 'Your round, on a bigger screen',
    lead: 'Open a Roundbook backup or share file to read it, copy notes into the hospital’s record, and print.',
    promises: {
      offline: 'It makes no network connection.',
      readOnly: 'It only reads, and saves nothing on this computer.',
      forgets: (minutes: number): string => `It forgets the file on Close, or after ${count(minutes, 'idle minute')}.`,
    },
    file: 'Backup or share file',
    drop: 'Drop a backup or share file here',
    choose: 'Or click to choose one',
    chooseAnother: 'Click to choose another',
    noFile: 'Choose a file first.',
    secrets: { full: 'Passphrase or recovery key', share: 'The six words' },
    action: 'Open',
    working: 'Opening',
  },
  idle: {
    soon: 'The file closes in under a minute. Move the mouse or press a key to keep it open.',
    closed: (minutes: number): string => `The file was closed after ${count(minutes, 'idle minute')}.`,
  },
  lists: 'Lists',
  readOnly: { full: 'Read-only backup', share: 'Read-only share file' },
  madeAt: (time: string): string => `Made ${time}`,
  emptyList: 'Choose another list, or search every area.',
  noneDischarged: 'No discharged patients',
  notesToday: { title: 'Today’s notes', none: 'This file has no notes from today' },
  copied: 'Copied',
  copiedOf: (copied: number, all: number): string => `${copied} of ${all} copied`,
  page: {
    show: 'Show',
    tabs: { record: 'Record', template: 'Fill a template' },
    noNotes: 'This file has no notes for this patient.',
    copyShortcut: 'Ctrl+Enter',
    notCopied: 'Not copied: the clipboard still holds what it held before. Select the text and copy it by hand.',
  },
  print: { handover: 'Print handover', list: 'Print list', patient: 'Print record', text: 'Print' },
};
