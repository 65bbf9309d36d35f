export const present = {
  openRecord: 'Open the record',
  latestNote: 'Latest note',
  newLines: 'Lines in bold are new since the note before.',
  followUps: 'Pending follow-ups',
  noProblems: 'None recorded',
  noNote: 'No note yet',
  noFollowUps: 'None',
  empty: { title: 'No one to present', message: 'Add patients to this list first.' },
};
