import { count } from './count';

export const fileImport = {
  title: 'Import a file',
  kinds: { full: 'Full backup', share: 'Shared patients' },
  pick: {
    title: 'Restore a backup, or open a colleague’s file',
    message: 'You will see what it holds before anything changes.',
    action: 'Choose a file',
  },
  secret: {
    madeAt: (time: string): string => `Made: ${time}`,
    labels: { full: 'Passphrase or recovery key', share: 'One-time passphrase' },
    hints: {
      full: 'Use the backup’s passphrase, or the recovery key that you had when you made it.',
      share: 'Type the six words that your colleague gave you.',
    },
    changeFile: 'Change',
    open: 'Open file',
  },
  reading: 'Checking the file',
  importing: 'Importing',
  failed: 'The import failed, and nothing was changed. Check free storage and try again.',
  unsavedText: 'Some text isn’t saved yet. Import once it is saved.',
  outdated: 'The notebook changed meanwhile, so nothing was imported. Check the preview again.',
  preview: {
    holds: (patients: number, notes: number, followUps: number): string =>
      `This file holds ${count(patients, 'patient')}, ${count(notes, 'note')} and ${count(followUps, 'follow-up')}.`,
    amount: (amount: number): string => amount.toLocaleString('en'),
    groups: { new: 'New', matched: 'Matched', unchanged: 'Unchanged', deleted: 'Deleted here' },
    toCheck: 'Check these',
    nothingNew: { title: 'Nothing new', message: 'You already have what this file says about its patients.' },
    confirm: 'Import',
    unsettled: (patients: number): string => `${count(patients, 'patient needs', 'patients need')} your answer`,
    forAll: 'Choose for all',
    forAllHint: 'This leaves out any match that may be two different people.',
    undeleteTemplates: (templates: number): string => `Bring back ${count(templates, 'deleted template')}`,
  },
  areas: {
    title: 'Where patients go',
    from: (area: string, patients: number): string => `${count(patients, 'patient')} from ${area}`,
    create: (area: string): string => `New area: ${area}`,
  },
  match: {
    sides: { mine: 'On this device', theirs: 'In the file' },
    bothAllergies: 'Both are right',
    byNameOnly: 'Matched by name only',
    byNameQuestion: (patients: number): string => `Merge ${count(patients, 'patient')} matched by name only?`,
    differs: 'Name or date of birth differs',
    wayFor: (patient: string): string => `What to do with ${patient}`,
    ways: { merge: 'Merge', replace: 'Replace', keepBoth: 'Keep both' },
    meanings: {
      merge: 'Keeps the notes of both. The later edit of each field wins.',
      replace: 'Takes the file’s record. Notes that it lacks are deleted.',
      keepBoth: 'Adds the file’s patient as a separate record.',
    },
    samePerson: 'Check that this is the same person. If not, keep both.',
    replaceLoss: (notes: number, followUps: number): string =>
      `${count(notes, 'note')}${followUps > 0 ? ` and ${count(followUps, 'follow-up')}` : ''} on this device will be deleted.`,
    replaceQuestion: (patients: number): string => `Replace ${count(patients, 'patient')}?`,
    movesTo: (area: string): string => `Moves to ${area}`,
    vitals: { allergies: 'Allergies differ. Which is right?', resusStatus: 'Resuscitation differs. Which is right?' },
    statuses: {
      active: { label: 'Readmit', detail: 'Discharged here, but active in the file.' },
      discharged: { label: 'Discharge', detail: 'Discharged in the file. This closes open follow-ups.' },
    },
    undelete: { label: 'Bring back', detail: 'You deleted this patient.' },
    undeleteEntries: (entries: number): string =>
      `Bring back ${count(entries, 'deleted note or follow-up', 'deleted notes or follow-ups')}`,
  },
  done: {
    title: 'Import complete',
    message(added: number, updated: number): string {
      if (updated === 0) return added === 0 ? 'No patient was changed.' : `${count(added, 'patient')} added.`;
      return added === 0
        ? `${count(updated, 'patient')} updated.`
        : `${count(added, 'patient')} added and ${updated} updated.`;
    },
    action: 'Go to Areas',
  },
  earlier: {
    title: 'Earlier versions',
    open: (versions: number): string => count(versions, 'earlier version'),
    explanation: 'Text that gave way to another version in an import.',
    copy: 'Copy',
    copied: 'Copied',
    template: (name: string): string => `${name} (earlier)`,
    fields: {
      unstableReason: 'Unstable flag',
      followReason: 'Follow-up flag',
      title: 'Note title',
      body: 'Note',
      text: 'Follow-up',
      summary: 'Handover: summary',
      actionList: 'Handover: action list',
      situationAwareness: 'Handover: situation awareness',
      synthesis: 'Handover: synthesis',
    },
  },
};
