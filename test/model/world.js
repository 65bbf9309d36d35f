import fs from 'node:fs';
import vm from 'node:vm';
import { Drafts } from '@/autosave/drafts';
import { startReminders } from '@/follow-ups/reminder-scheduler';
import { en } from '@/i18n/en';
import { clearOldTicks } from '@/patients/seen';
import { setUpNotebook } from '@/setup/set-up-notebook';
import { DEFAULT_TEMPLATES } from '@/templates/default-templates';
import { subtle } from '../backup-import/doctors';
import { fakeClock, fakePorts } from '../fakes/ports';
import { RECOVERY_KEY } from '../support/notebook';
import { emptyModel, isActive, roundDay } from './model';

/** A test's `process.env` is a copy, and only the real one changes the time zone. */
const environment = vm.runInThisContext('process.env');

/** Thrown by an action that has nothing to act on, before it changes anything. */
export const NOTHING_TO_DO = Symbol('nothing to do');

export const setUp = (ports) => setUpNotebook(ports, { recoveryKey: RECOVERY_KEY });

export function newDevice(clock) {
  const ports = fakePorts({ clock });
  ports.crypto.subtle = subtle;
  ports.reminders.state = 'granted';
  return ports;
}

export async function throwAway({ notebook, ports }) {
  await notebook.close();
  fs.rmSync(ports.database.folder, { recursive: true });
}

/** The real app below its screens, beside the model of it. */
export class World {
  model = emptyModel();
  /** The day before New York's clocks go forward. */
  ports = newDevice(fakeClock('2027-03-13T14:00Z'));
  /** The latest time that the clock has shown. */
  latest = 0;
  /** Reverses the last action that offered it, in both the app and the model. */
  undo = null;
  /** The last full backup, and the model as it was then. */
  backup = null;
  serial = 0;
  /** The numbers that the current action's choices are drawn from. */
  dice = [];

  static async start() {
    const world = new World();
    world.travel(world.model.zone);
    world.open(await setUp(world.ports));
    for (const { id } of DEFAULT_TEMPLATES) world.model.templates[id] = null;
    return world;
  }

  open(notebook) {
    this.scheduler?.stop();
    this.scheduler = startReminders({ notebook, ports: this.ports, words: () => en, onStatus: () => {} });
    void this.scheduler.reconcile();
    Object.assign(this, { notebook, drafts: new Drafts(), undo: null });
  }

  async end() {
    this.scheduler.stop();
    this.drafts.discard();
    this.travel(process.env.TZ);
    await throwAway(this);
  }

  get now() {
    return this.ports.clock.now().getTime();
  }

  get day() {
    return roundDay(this.model, this.now);
  }

  travel(zone) {
    environment.TZ = this.model.zone = zone;
  }

  /** Moves the clock, and lets the system and the app do what they do as time passes. */
  async setClock(time) {
    this.ports.clock.set(time);
    this.latest = Math.max(this.latest, time);
    this.ports.reminders.deliverDue(new Date(time));
    await clearOldTicks(this.notebook);
    const { day } = this;
    if (day === this.lastDay) return;
    this.lastDay = day;
    for (const patient of this.model.patients.filter(isActive)) if (patient.seenOn !== day) patient.seenOn = null;
  }

  pick(choices) {
    if (choices.length === 0) throw NOTHING_TO_DO;
    this.dice.push(this.dice.shift());
    return choices[this.dice.at(-1) % choices.length];
  }

  maybe() {
    return this.pick([false, true]);
  }

  patient(test = isActive) {
    return this.pick(this.model.patients.filter(test));
  }

  /** Letters only, and never the start of another. */
  newMark() {
    return `Q${[...String(++this.serial)].map((digit) => 'abcdefghij'[digit]).join('')}z`;
  }

  newText({ mark }) {
    return `${mark} ${this.newMark()} مستقر <90 & {mrn}`;
  }
}
