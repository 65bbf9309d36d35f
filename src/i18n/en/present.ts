export const present = {
  latestNote: 'Latest note',
  unchanged: 'Unchanged from the note before',
  followUps: 'Pending follow-ups',
  noProblems: 'None recorded',
  noNote: 'No note yet',
  noFollowUps: 'None',
  empty: { title: 'No one to present', message: 'Add patients to this list first.' },
};
