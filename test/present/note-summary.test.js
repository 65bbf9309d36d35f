import { summariseLatest } from '@/present/note-summary';

const yesterday = { id: 'y', copiedFromId: null, body: 'Comfortable.\nChest clear.\n\nPlan: IV fluids' };
const copy = (body) => ({ id: 't', copiedFromId: 'y', body });

test('new lines are drawn together ahead of those carried over', () => {
  const today = copy('Febrile overnight.\nChest clear.\n\nPlan: IV fluids\n\nتم إبلاغ العائلة');
  expect(summariseLatest([today, yesterday])).toEqual({
    note: today,
    fresh: 'Febrile overnight.\nتم إبلاغ العائلة',
    carried: 'Chest clear.\nPlan: IV fluids',
  });
});

test('an untouched copy has nothing new', () => {
  expect(summariseLatest([copy(yesterday.body), yesterday]).fresh).toBe('');
});

test('a note whose source is gone is all new', () => {
  expect(summariseLatest([copy('Chest clear.')])).toMatchObject({ fresh: 'Chest clear.', carried: '' });
});

test('there is no summary without a note', () => {
  expect(summariseLatest([])).toBeNull();
});
