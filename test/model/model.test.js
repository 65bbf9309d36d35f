import fc from 'fast-check';
import { expectAgreement } from './compare';
import { deviceActions } from './device-actions';
import { importActions } from './import-actions';
import { resultActions } from './result-actions';
import { roundActions } from './round-actions';
import { NOTHING_TO_DO, World } from './world';
import { writingActions } from './writing-actions';

/** Each does one thing to both the app and the model. One that offers Undo returns the app's and the model's. */
const ACTIONS = { ...roundActions, ...writingActions, ...resultActions, ...importActions, ...deviceActions, undo };
const EVERYDAY = ['addPatient', 'tick', 'raiseFlag', 'typeAndSwipe', 'newNote', 'addFollowUp', 'undo'];

const withFirstChoices = (name) => [name, [0]];
const FIRST_STEPS = ['addArea', 'addPatient', 'newNote', 'addFollowUp', 'backUp'].map(withFirstChoices);
/** Tries every action whatever the seed. The discharge stands, for the readmission that follows it. */
const TOUR = Object.keys(ACTIONS)
  .flatMap((name) => (name === 'discharge' ? name : [name, 'undo']))
  .map(withFirstChoices);

const step = fc.tuple(
  fc.constantFrom(...Object.keys(ACTIONS), ...EVERYDAY),
  fc.array(fc.nat(119), { minLength: 5, maxLength: 5 }),
);

async function undo(world) {
  const [inApp, inModel] = world.pick(world.undo ? [world.undo] : []);
  world.undo = null;
  await inApp();
  inModel();
}

async function act(world, name) {
  await world.setClock(world.now + 1001);
  try {
    const offer = await ACTIONS[name](world);
    // An import takes longer than a toast lasts.
    if (offer || name in importActions) world.undo = offer;
  } catch (error) {
    if (error === NOTHING_TO_DO) return false;
    throw error;
  }
  await expectAgreement(world);
  return true;
}

const { numRuns } = fc.readConfigureGlobal();

test(
  'whatever a doctor does, the notebook agrees with a simple model of it',
  async () => {
    const untried = new Set(Object.keys(ACTIONS));
    async function play(steps) {
      const world = await World.start();
      try {
        for (const [name, dice] of [...FIRST_STEPS, ...steps]) {
          world.dice = [...dice];
          if (await act(world, name)) untried.delete(name);
          if (name !== 'pasteList') continue;
          // A list's Undo ends with the next edit, so it is now or never.
          if (world.maybe()) await act(world, 'undo');
          world.undo = null;
        }
      } finally {
        await world.end();
      }
    }

    const sequence = fc.array(step, { maxLength: Math.min(120, Math.ceil(numRuns / 2)), size: 'max' });
    await fc.assert(fc.asyncProperty(sequence, play), {
      examples: [[TOUR]],
      numRuns: 1 + Math.ceil(numRuns / 20),
      unbiased: true,
    });
    expect([...untried]).toEqual([]);
  },
  numRuns * 1200,
);
