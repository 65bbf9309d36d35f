import fc from 'fast-check';
import { openNotebook } from '@/db/open-notebook';
import { followUp, patient } from '@/db/schema';
import { completeFollowUp, deleteFollowUp, editFollowUp } from '@/follow-ups/follow-up-queries';
import { deletePatient } from '@/patients/delete-patients';
import { editDetails } from '@/patients/details';
import { dischargePatient } from '@/patients/discharge';
import { quickPorts } from '../fakes/quick-ports';
import { addFollowUp } from '../support/follow-ups';
import { wardOf } from '../support/notebook';
import { inMinutes, launchReminders, MINUTE_MS, restoreItems, settled } from './scheduling';

const BEDS = ['A1', 'B2', null, '12', 'C3', 'C4'];

/** `someone` is an active patient and `item` an open follow-up. A step that lacks its subject does nothing. */
const STEPS = {
  add: ({ notebook, ports }, { someone, minutes }) =>
    someone && addFollowUp(notebook, someone.id, { text: 'Added', dueAt: inMinutes(ports, minutes) }),
  edit: ({ notebook, ports }, { item, minutes }) =>
    item && editFollowUp(notebook, item, { text: 'Edited', dueAt: inMinutes(ports, minutes) }),
  done: async ({ notebook, undos }, { item }) => item && undos.push(await completeFollowUp(notebook, item)),
  deleteItem: async ({ notebook, undos }, { item }) => item && undos.push(await deleteFollowUp(notebook, item)),
  undo: ({ undos }, { pick }) => undos.splice(pick % undos.length, 1)[0]?.(),
  moveBed: ({ notebook, areaId }, { someone, pick }) =>
    someone && editDetails(notebook, someone.id, { areaId, name: someone.name, bed: pick % 5 ? `M${pick}` : null }),
  discharge: async ({ notebook, undos }, { someone }) =>
    someone && undos.push(await dischargePatient(notebook, someone.id)),
  deletePatient: ({ notebook }, { someone }) => someone && deletePatient(notebook, someone.id),
  leaveAndReturn({ ports }, { minutes }) {
    ports.appState.set('background');
    passTime(ports, minutes ?? -30);
    ports.appState.set('active');
  },
  async restart(world, { item, minutes }) {
    // The app dies between a commit and the pass that would have followed it.
    world.scheduler.stop();
    if (item) await completeFollowUp(world.notebook, item);
    await world.notebook.close();
    passTime(world.ports, minutes ?? 0);
    const { notebook } = await openNotebook(world.ports);
    Object.assign(world, { notebook, undos: [] }, launchReminders(notebook, world.ports));
  },
};

function passTime({ clock, reminders }, minutes) {
  clock.advance((minutes * MINUTE_MS) / 4);
  reminders.deliverDue(clock.now());
}

const stored = ({ notebook }) =>
  notebook.read(async ({ db }) => ({
    patients: await db
      .select({ id: patient.id, name: patient.name, bed: patient.bed, status: patient.status })
      .from(patient),
    open: (await db.select().from(followUp)).filter(({ status }) => status === 'open'),
  }));

const nearestFirst = (reminders) => [...reminders].sort((a, b) => (a.dueAt + a.id < b.dueAt + b.id ? -1 : 1));

function remindersCalledFor({ patients, open }, now) {
  const ahead = open.filter(({ dueAt }) => dueAt && new Date(dueAt) > now);
  return nearestFirst(ahead).map(({ id, dueAt, patientId }) => {
    const { bed } = patients.find((each) => each.id === patientId && each.status === 'active');
    return { id, dueAt, title: 'Follow-up due', body: bed ? `Bed ${bed}` : '' };
  });
}

const step = fc.record({
  kind: fc.constantFrom(...Object.keys(STEPS)),
  pick: fc.nat(999),
  minutes: fc.option(fc.integer({ min: 1, max: 240 })),
});
const dueMinutes = fc.option(fc.integer({ min: -20, max: 240 }), { freq: 20 });
const restored = fc.oneof(
  fc.array(dueMinutes, { maxLength: 6 }),
  fc.array(dueMinutes, { minLength: 70, maxLength: 90 }),
);

test('after any mix of changes, the scheduled reminders are exactly the nearest 60 open future items', async () => {
  const sizesMet = new Set();
  await fc.assert(
    fc.asyncProperty(restored, fc.array(step, { minLength: 4, maxLength: 16 }), async (dueTimes, steps) => {
      const { notebook, ports, areaId, ids } = await wardOf(
        BEDS.map((bed, index) => ({ name: `P${index}`, bed })),
        quickPorts(),
      );
      ports.reminders.state = 'granted';
      const world = { notebook, ports, areaId, undos: [], ...launchReminders(notebook, ports) };

      async function check() {
        await settled();
        const state = await stored(world);
        const wanted = remindersCalledFor(state, ports.clock.now());
        expect(nearestFirst(ports.reminders.pending.values())).toEqual(wanted.slice(0, 60));
        sizesMet.add(Math.sign(wanted.length - 60));
        return state;
      }

      try {
        await restoreItems(
          notebook,
          dueTimes.map((minutes, index) => ({ patientId: ids[index % ids.length], dueAt: inMinutes(ports, minutes) })),
        );
        for (const { kind, pick, minutes } of steps) {
          const { patients, open } = await check();
          const active = patients.filter(({ status }) => status === 'active');
          await STEPS[kind](world, {
            someone: active[pick % active.length],
            item: open[pick % open.length],
            pick,
            minutes,
          });
        }
        await check();
      } finally {
        world.scheduler.stop();
        await world.notebook.close();
      }
    }),
    { numRuns: Math.ceil(fc.readConfigureGlobal().numRuns / 6) },
  );
  expect([...sizesMet]).toEqual(expect.arrayContaining([-1, 1]));
});
