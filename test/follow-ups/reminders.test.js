import { followUp } from '@/db/schema';
import { completeFollowUp, editFollowUp } from '@/follow-ups/follow-up-queries';
import { en } from '@/i18n/en';
import { saveNote } from '@/notes/note-queries';
import { editDetails } from '@/patients/details';
import { raiseFlag, saveField } from '@/patients/record';
import { setSeen } from '@/patients/seen';
import { quickPorts } from '../fakes/quick-ports';
import { addFollowUp } from '../support/follow-ups';
import { wardOf } from '../support/notebook';
import { inMinutes, launchReminders, MINUTE_MS, restoreItems, settled } from './scheduling';

async function remindedWard(permission = 'granted') {
  const ward = await wardOf([{ name: 'Amina Haddad', bed: 'A1' }], quickPorts());
  const { notebook, ports, areaId } = ward;
  const [patientId] = ward.ids;
  ports.reminders.state = permission;
  const thenSettle = (work) => work.then((result) => settled().then(() => result));
  return {
    ...ward,
    ...launchReminders(notebook, ports),
    patientId,
    reminders: ports.reminders,
    dueIn: (minutes) =>
      thenSettle(addFollowUp(notebook, patientId, { text: 'HIV result', dueAt: inMinutes(ports, minutes) })),
    finish: (id) => thenSettle(completeFollowUp(notebook, { id, patientId })),
    moveTo: (bed) => thenSettle(editDetails(notebook, patientId, { areaId, name: 'Amina Haddad', bed })),
    comeBack() {
      ports.appState.set('active');
      return settled();
    },
  };
}

test('a reminder says "Follow-up due" and the bed, follows a bed move, and is cancelled on done', async () => {
  const { reminders, ports, rows, dueIn, moveTo, finish } = await remindedWard();
  const id = await dueIn(2);
  const reminder = { id, dueAt: inMinutes(ports, 2), title: 'Follow-up due' };
  expect([...reminders.pending.values()]).toEqual([{ ...reminder, body: 'Bed A1' }]);
  expect(await rows(followUp)).toMatchObject([{ notificationId: id }]);
  await moveTo('B7');
  expect([...reminders.pending.values()]).toEqual([{ ...reminder, body: 'Bed B7' }]);
  await moveTo(null);
  expect([...reminders.pending.values()]).toEqual([{ ...reminder, body: '' }]);
  await finish(id);
  expect(reminders.pending.size).toBe(0);
  expect(await rows(followUp)).toMatchObject([{ notificationId: null }]);
});

test('a restore schedules each of the nearest 60 once, and the next takes a place that comes free', async () => {
  const { notebook, ports, patientId, reminders, comeBack } = await remindedWard();
  const dueTimes = Array.from({ length: 70 }, (_, index) => inMinutes(ports, index + 1));
  const others = [null, inMinutes(ports, 0), inMinutes(ports, -5)];
  await restoreItems(
    notebook,
    [...dueTimes, ...others].reverse().map((dueAt) => ({ patientId, dueAt })),
  );
  await settled();
  const pendingTimes = () => [...reminders.pending.values()].map(({ dueAt }) => dueAt).sort();
  expect(pendingTimes()).toEqual(dueTimes.slice(0, 60));
  expect(reminders.calls).toHaveLength(60);

  ports.clock.advance(2 * MINUTE_MS);
  reminders.deliverDue(ports.clock.now());
  await comeBack();
  expect(pendingTimes()).toEqual(dueTimes.slice(2, 62));
  expect(reminders.calls).toHaveLength(62);
});

test('typing and ticks start no pass, and a change that no reminder shows makes no call', async () => {
  const { notebook, patientId, reminders, seen, dueIn } = await remindedWard();
  await dueIn(5);
  const note = { id: 'n', patientId, kind: 'round', title: null, body: 'K', copiedFromId: null };
  await saveNote(notebook, note);
  await new Promise(setImmediate);
  [seen.statuses, reminders.calls] = [[], []];
  await saveField(notebook, patientId, 'problems', 'AKI');
  await saveNote(notebook, { ...note, body: 'K 5.9' });
  await setSeen(notebook, patientId, true);
  await settled();
  expect(seen.statuses).toEqual([]);
  await raiseFlag(notebook, patientId, 'unstable', 'Hypotension');
  await settled();
  expect([seen.statuses, reminders.calls]).toEqual([['on'], []]);
});

test('writes never wait for a slow system, and an item finished meanwhile leaves no reminder', async () => {
  const { reminders, seen, dueIn, finish, moveTo } = await remindedWard();
  await settled();
  const { schedule } = reminders;
  let answer;
  reminders.schedule = (reminder) => new Promise((resolve) => (answer = resolve)).then(() => schedule(reminder));
  seen.statuses = [];
  const id = await dueIn(5);
  await moveTo('B7');
  await finish(id);
  answer();
  await settled();
  expect(reminders.calls).toEqual([
    ['schedule', id],
    ['cancel', id],
  ]);
  expect(seen.statuses).toEqual(['on', 'on']);
});

test('a late or shown reminder stays until its item is done', async () => {
  const { ports, reminders, dueIn, finish, comeBack } = await remindedWard();
  const id = await dueIn(1);
  ports.clock.advance(3 * MINUTE_MS);
  await comeBack();
  reminders.deliverDue(ports.clock.now());
  await comeBack();
  expect([...reminders.shown.keys()]).toEqual([id]);
  await finish(id);
  expect(reminders.shown.size).toBe(0);
});

test('a change of language rewords what is pending', async () => {
  const { reminders, scheduler, seen, dueIn } = await remindedWard();
  const id = await dueIn(5);
  seen.words = { ...en, followUps: { reminders: { title: 'حان موعد متابعة' } } };
  await scheduler.reconcile();
  expect(reminders.pending.get(id).title).toBe('حان موعد متابعة');
});

describe('permission', () => {
  test('is asked for only on request, and only once', async () => {
    const { reminders, scheduler, dueIn } = await remindedWard('unasked');
    await dueIn(5);
    expect([reminders.prompts, reminders.calls]).toEqual([0, []]);
    expect(await scheduler.requestPermission()).toBe('on');
    await scheduler.requestPermission();
    expect([reminders.prompts, reminders.pending.size]).toEqual([1, 1]);
  });

  test('that is given later in the system settings takes effect on return', async () => {
    const { reminders, seen, dueIn, comeBack } = await remindedWard('denied');
    await dueIn(5);
    expect(seen.statuses.at(-1)).toBe('denied');
    reminders.state = 'granted';
    await comeBack();
    expect([seen.statuses.at(-1), reminders.pending.size]).toEqual(['on', 1]);
  });

  test('that is taken away leaves no reminder with an old bed', async () => {
    const { reminders, dueIn, moveTo } = await remindedWard();
    await dueIn(5);
    reminders.state = 'denied';
    await moveTo('B7');
    expect(reminders.pending.size).toBe(0);
  });

  test('without exact alarms still schedules, and says so', async () => {
    const { reminders, seen, dueIn } = await remindedWard();
    reminders.exact = false;
    await dueIn(5);
    expect([seen.statuses.at(-1), reminders.pending.size]).toEqual(['inexact', 1]);
  });
});

test('a refusal by the system is reported, leaves no old bed, spares the rest and is tried again', async () => {
  const { reminders, seen, dueIn, moveTo, comeBack } = await remindedWard();
  const [first, second] = [await dueIn(5), await dueIn(10)];
  const beds = () => [first, second].map((id) => reminders.pending.get(id)?.body);
  reminders.refuses = (id) => id === first;
  await moveTo('B7');
  expect([seen.statuses.at(-1), ...beds()]).toEqual(['failed', undefined, 'Bed B7']);
  reminders.refuses = () => false;
  await comeBack();
  expect([seen.statuses.at(-1), ...beds()]).toEqual(['on', 'Bed B7', 'Bed B7']);
});

test('once stopped, it schedules nothing more', async () => {
  const { notebook, ports, patientId, reminders, scheduler } = await remindedWard();
  const { schedule } = reminders;
  reminders.schedule = (reminder) => schedule(reminder).then(scheduler.stop);
  await restoreItems(
    notebook,
    [1, 2, 3].map((minutes) => ({ patientId, dueAt: inMinutes(ports, minutes) })),
  );
  await settled();
  expect(reminders.calls).toHaveLength(1);
});

test('a reminder on show follows a bed move, and goes when its item is postponed', async () => {
  const { notebook, reminders, ports, patientId, dueIn, moveTo } = await remindedWard();
  const id = await dueIn(2);
  const item = { id, patientId, text: 'HIV result', dueAt: inMinutes(ports, 2) };
  ports.clock.advance(3 * MINUTE_MS);
  reminders.deliverDue(ports.clock.now());
  await moveTo('B7');
  expect([...reminders.shown.values()]).toMatchObject([{ id, body: 'Bed B7' }]);

  await editFollowUp(notebook, item, { ...item, dueAt: inMinutes(ports, 60) });
  await settled();
  expect([reminders.shown.size, reminders.pending.get(id).dueAt]).toEqual([0, inMinutes(ports, 60)]);
});
