import { readSentence } from '@/list-import/message/sentence';

test.each([
  ['Sam Cole | 33M | ICU-2 | DKA', { bed: 'ICU-2', diagnosis: 'DKA' }],
  ['Sam Cole, 33M, HDU 4, DKA', { bed: 'HDU 4', diagnosis: 'DKA' }],
  ['Sam Cole, 33M, CKD-3, gout', { diagnosis: 'CKD-3, gout' }],
  ['Sam Cole, 33M, ICU 2 days ago', { diagnosis: 'ICU 2 days ago' }],
])("a unit's bed after the name is told from a diagnosis: %s", (line, expected) => {
  expect(readSentence(line)).toEqual({ name: 'Sam Cole', ageYears: '33M', ...expected });
});
