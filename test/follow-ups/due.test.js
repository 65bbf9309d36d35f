import fc from 'fast-check';
import { describeDue, groupByDue } from '@/follow-ups/due';
import { dueChoices } from '@/follow-ups/due-choices';
import { en } from '@/i18n/en';
import { fromPicked, toPicked } from '@/time/picked-time';

const iso = (local) => new Date(local).toISOString();
const choicesAt = (time) =>
  Object.fromEntries(dueChoices(new Date(time)).map(({ choice, due }) => [choice, toPicked(due && due.toISOString())]));

describe('groups', () => {
  const items = [
    { text: 'whenever', dueAt: null },
    { text: 'midnight', dueAt: iso('2027-01-08T00:00') },
    { text: 'tonight', dueAt: iso('2027-01-07T23:59') },
    { text: 'nine', dueAt: iso('2027-01-07T09:00') },
    { text: 'nine too', dueAt: iso('2027-01-07T09:00') },
    { text: 'yesterday', dueAt: iso('2027-01-06T18:00') },
  ];
  const groupsAt = (time) =>
    groupByDue(items, new Date(time)).map((each) => [each.group, ...each.items.map(({ text }) => text)]);

  test('run from overdue to undated, by the local day', () => {
    expect(groupsAt('2027-01-07T08:59')).toEqual([
      ['overdue', 'yesterday'],
      ['today', 'nine', 'nine too', 'tonight'],
      ['later', 'midnight'],
      ['undated', 'whenever'],
    ]);
  });

  test('change as time passes, and an empty one is left out', () => {
    expect(groupsAt('2027-01-07T23:59')).toEqual([
      ['overdue', 'yesterday', 'nine', 'nine too', 'tonight'],
      ['later', 'midnight'],
      ['undated', 'whenever'],
    ]);
  });
});

test.each([
  ['2027-01-06T18:00', 'Overdue · Yesterday, 18:00'],
  ['2027-01-07T14:00', 'Today, 14:00'],
  ['2027-01-11T08:00', 'Mon 11 Jan, 08:00'],
])('%s reads "%s"', (due, text) => {
  expect(describeDue(iso(due), new Date('2027-01-07T09:00'), en)).toBe(text);
});

describe('one-tap times', () => {
  test('by day', () => {
    expect(choicesAt('2027-01-07T09:20:45')).toEqual({
      inOneHour: '2027-01-07T10:20',
      inFourHours: '2027-01-07T13:20',
      thisEvening: '2027-01-07T18:00',
      tomorrowMorning: '2027-01-08T08:00',
      noTime: null,
    });
  });

  test('the evening moves on to 21:00, and then goes', () => {
    expect(choicesAt('2027-01-07T18:00').thisEvening).toBe('2027-01-07T21:00');
    expect(choicesAt('2027-01-07T21:00')).not.toHaveProperty('thisEvening');
  });

  test('a night shift is offered the coming morning', () => {
    expect(choicesAt('2027-01-08T02:00')).toMatchObject({
      thisMorning: '2027-01-08T08:00',
      tomorrowMorning: '2027-01-09T08:00',
    });
  });

  test('when the clocks change, an hour is still 60 minutes and the morning still 08:00', () => {
    expect(choicesAt('2027-03-13T22:00').tomorrowMorning).toBe('2027-03-14T08:00');
    const inTheRepeatedHour = new Date('2027-11-07T06:30:20Z');
    expect(dueChoices(inTheRepeatedHour)[0].due.toISOString()).toBe('2027-11-07T07:30:00.000Z');
  });

  test('are always ahead', () => {
    const moments = fc.date({ min: new Date('2026-01-01'), max: new Date('2029-01-01'), noInvalidDate: true });
    fc.assert(fc.property(moments, (now) => dueChoices(now).every(({ due }) => due === null || due > now)));
  });
});

test('the picker works in local time, and keeps the seconds of a time that was left alone', () => {
  const stored = '2027-01-07T19:00:30.000Z';
  expect(toPicked(stored)).toBe('2027-01-07T14:00');
  expect(fromPicked('2027-01-07T14:00', stored)).toBe(stored);
  expect(fromPicked('2027-01-07T15:00', stored)).toBe('2027-01-07T20:00:00.000Z');
  expect(fromPicked(null, stored)).toBeNull();
});
