import { orderDeletion } from '@/settings/delete-all';
import { startUp } from '@/shell/start-up';
import { receive } from '../backup-import/doctors';
import { afterKill } from '../fakes/database';
import { backUp } from './import-actions';
import { HOUR } from './model';
import { setUp, throwAway } from './world';

const ZONES = ['Africa/Cairo', 'Pacific/Kiritimati', 'Pacific/Pago_Pago', 'Asia/Kathmandu', 'America/New_York'];

async function comeBackAfter(world, hours) {
  await world.setClock(world.now + hours * HOUR);
  world.ports.appState.set('active');
}

export const deviceActions = {
  wait: (world) => comeBackAfter(world, world.pick([1, 5, 13, 24, 31 * 24])),
  windClockBack: (world) => comeBackAfter(world, world.pick([-1, -13, -24])),

  async travel(world) {
    world.travel(world.pick(ZONES));
    await comeBackAfter(world, 0);
  },

  async forceQuit(world) {
    const database = afterKill(world.ports.database);
    await throwAway(world);
    world.ports.database = database;
    world.open((await startUp(world.ports)).notebook);
  },

  async deleteAllAndRestore(world) {
    const { ports, notebook } = world;
    const file = await backUp(world);
    await orderDeletion(ports);
    await notebook.close();
    expect([await startUp(ports), ports.reminders.pending.size]).toEqual([{ phase: 'first-run' }, 0]);
    world.open(await setUp(ports));
    await receive(world, file);
  },
};
