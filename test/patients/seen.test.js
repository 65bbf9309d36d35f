import { addArea, readAreaProgress } from '@/areas/area-queries';
import { clearOldTicks, readSeenIds, setSeen, setSeenResetTime, startNewRound } from '@/patients/seen';
import { wardOf } from '../support/notebook';

async function tickedAt(time, resetTime) {
  const ward = await wardOf(['Amina']);
  const { ports, notebook, areaId, ids } = ward;
  ports.clock.set(time);
  await setSeenResetTime(notebook, resetTime);
  await setSeen(notebook, ids[0], true);
  async function seenAt(later) {
    ports.clock.set(later);
    await clearOldTicks(notebook);
    return (await notebook.read((reader) => readSeenIds(reader, areaId))).length === 1;
  }
  return { ...ward, seenAt };
}

test.each([
  ['at midnight', '00:00', '2027-01-07T09:00', '2027-01-07T23:59', '2027-01-08T00:00'],
  ['at 08:00 after a night shift', '08:00', '2027-01-07T23:00', '2027-01-08T02:00', '2027-01-08T08:00'],
  ['after days unused, before the reset time', '08:00', '2027-01-07T09:00', '2027-01-08T07:59', '2027-01-12T03:00'],
  ['on the 23-hour day', '08:00', '2027-03-13T09:00', '2027-03-14T07:59', '2027-03-14T08:00'],
  ['on the 25-hour day', '08:00', '2027-11-06T08:00', '2027-11-07T07:59', '2027-11-07T08:00'],
  ['when daylight saving skips the reset time', '02:30', '2027-03-13T22:00', '2027-03-14T01:59', '2027-03-14T03:00'],
])('a tick clears %s', async (_, resetTime, ticked, standing, gone) => {
  const { seenAt, record, ids } = await tickedAt(ticked, resetTime);
  expect([await seenAt(standing), await seenAt(gone)]).toEqual([true, false]);
  expect((await record(ids[0])).seenOn).toBeNull();
});

test('changing the reset time in the middle of a round keeps its ticks', async () => {
  const { notebook, seenAt } = await tickedAt('2027-01-07T10:00', '00:00');
  await setSeenResetTime(notebook, '18:00');
  expect([await seenAt('2027-01-07T17:59'), await seenAt('2027-01-07T18:00')]).toEqual([true, false]);
});

test("a new round clears one area's ticks, with Undo", async () => {
  const { notebook, areaId, add } = await tickedAt('2027-01-07T10:00', '00:00');
  await setSeen(notebook, await add({ name: 'Ben', areaId: await addArea(notebook, 'ICU') }), true);
  const seen = async () => (await notebook.read(readAreaProgress)).map((area) => area.seen);
  const undo = await startNewRound(notebook, areaId);
  expect(await seen()).toEqual([0, 1]);
  await undo();
  expect(await seen()).toEqual([1, 1]);
});

test("a tick made while the clock was a day ahead doesn't come back on that day", async () => {
  const { seenAt } = await tickedAt('2027-01-08T10:00', '00:00');
  expect([await seenAt('2027-01-07T10:05'), await seenAt('2027-01-08T07:00')]).toEqual([false, false]);
});
