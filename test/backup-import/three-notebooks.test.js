import fc from 'fast-check';
import { completeFollowUp, deleteFollowUp, editFollowUp, reopenFollowUp } from '@/follow-ups/follow-up-queries';
import { deleteNote } from '@/notes/note-queries';
import { editDetails } from '@/patients/details';
import { dischargePatient, undoDischarge } from '@/patients/discharge';
import { readmitPatient } from '@/patients/readmit';
import { clearFlag, raiseFlag } from '@/patients/record';
import { isTicked } from '@/tables/follow-up-table';
import { fakeClock } from '../fakes/ports';
import { addFollowUp } from '../support/follow-ups';
import { doctorWith } from './doctors';

const CLOCKS = ['2027-01-07T09:00', '2031-05-01T09:00', '2024-02-01T09:00'];
const SECTIONS = ['medications', 'problems', 'allergies'];

const linesOf = (text) => (text ?? '').split('\n').filter(Boolean);

/** Every line that shows as current, with the row that holds it. */
const currentLines = ({ patient, note, followUp, handover }) =>
  [
    ...patient.flatMap((row) => [...SECTIONS, 'unstableReason'].map((field) => [row, row[field]])),
    ...note.map((row) => [row, row.body]),
    ...followUp.map((row) => [row, row.text]),
    ...handover.map((row) => [row, row.summary]),
  ].flatMap(([row, text]) => linesOf(text).map((line) => ({ line, row })));

/** What must be the same on every phone. */
const contents = (tables) => ({
  lines: currentLines(tables)
    .map(({ line, row }) => `${row.patientId ?? row.id} ${line}`)
    .sort(),
  patients: tables.patient.map(({ status, bed, unstable }) => [status, bed, unstable]),
  followUps: tables.followUp.map((row) => [row.status, isTicked(row)]),
});

/** Three doctors, and what each has done on purpose. Every typed line is unique. */
class Team {
  doctors = [];
  files = [];
  typed = 0;
  givenUp = new Set();
  ticked = new Set();

  static async start() {
    const team = new Team();
    for (const [index, time] of CLOCKS.entries())
      team.doctors.push(await doctorWith(index ? [] : ['Amina', 'Bob'], fakeClock(time)));
    for (const doctor of team.doctors.slice(1)) await doctor.receive(await team.doctors[0].share());
    return team;
  }

  /** `text` with a new line, and perhaps without its first. */
  retype(text, drop) {
    return [...linesOf(text).slice(drop ? 1 : 0), `line${++this.typed}`].join('\n');
  }

  /** Resolves with the lines that `act` took from this doctor's screens. */
  async linesLostBy(doctor, act) {
    const before = currentLines(await doctor.everything());
    await act();
    const tables = await doctor.everything();
    expect(tables.followUp.filter((row) => isTicked(row) && !this.ticked.has(row.id))).toEqual([]);
    const after = new Set(currentLines(tables).map(({ line }) => line));
    return before.filter(({ line }) => !after.has(line));
  }

  async edit(doctor, deed, number) {
    const tables = await doctor.everything();
    const [table, act] = DEEDS[deed];
    const row = tables[table][number % tables[table].length];
    if (row)
      for (const { line } of await this.linesLostBy(doctor, () => act(this, doctor, row, number)))
        this.givenUp.add(line);
  }

  async receive(doctor, file, decide) {
    const asked = [];
    const lost = await this.linesLostBy(doctor, () =>
      doctor.receive(file, { decide: (match) => (asked.push(match), decide(match)) }),
    );
    const wasAsked = ({ line, row }) =>
      asked.some(
        ({ id, clashes, offers, status, mine }) =>
          clashes.some((clash) => linesOf(clash.mine.says).includes(line)) ||
          offers.some((offer) => offer.id === row.id) ||
          // A flag or a handover ends with its stay.
          ((status || mine.dischargedAt) &&
            id === (row.patientId ?? row.id) &&
            linesOf(row.summary ?? row.unstableReason).includes(line)),
      );
    expect(lost.filter((each) => !this.givenUp.has(each.line) && !wasAsked(each))).toEqual([]);
    const weighed = asked.flatMap(({ clashes }) => clashes.flatMap(({ theirs }) => linesOf(theirs.says)));
    const present = currentLines(await doctor.everything()).map(({ line }) => line);
    for (const line of [...lost.map((each) => each.line), ...weighed])
      if (!present.includes(line)) this.givenUp.add(line);
  }
}

const DEEDS = {
  write: [
    'patient',
    (team, doctor, row, number) =>
      doctor.write(row.id, SECTIONS[number % 3], team.retype(row[SECTIONS[number % 3]], number % 5 === 0)),
  ],
  flag: [
    'patient',
    (team, { notebook }, { id }, number) =>
      number % 3 ? raiseFlag(notebook, id, 'unstable', team.retype('')) : clearFlag(notebook, id, 'unstable'),
  ],
  move: ['patient', (_, { notebook }, { id }, number) => editDetails(notebook, id, { bed: String(number) })],
  handOver: ['patient', (team, doctor, { id }) => doctor.handOver(id, 'summary', team.retype(''))],
  note: ['patient', (team, doctor, { id }) => doctor.note(id, team.retype(''))],
  editNote: [
    'note',
    (team, doctor, row, number) => doctor.note(row.patientId, team.retype(row.body, number % 2), { id: row.id }),
  ],
  deleteNote: ['note', (_, { notebook }, row) => deleteNote(notebook, row)],
  job: [
    'patient',
    (team, { notebook }, { id, status }) =>
      status === 'active' && addFollowUp(notebook, id, { text: team.retype(''), dueAt: null }),
  ],
  reword: [
    'followUp',
    (team, { notebook }, row) => editFollowUp(notebook, row, { text: team.retype(''), dueAt: null }),
  ],
  complete: [
    'followUp',
    (team, { notebook }, row) => row.status === 'open' && team.ticked.add(row.id) && completeFollowUp(notebook, row),
  ],
  reopen: ['followUp', (_, { notebook }, row) => isTicked(row) && reopenFollowUp(notebook, row)],
  deleteJob: ['followUp', (_, { notebook }, row) => deleteFollowUp(notebook, row)],
  leaveOrReturn: [
    'patient',
    (_, { notebook }, { id, status, areaId }, number) =>
      status === 'active'
        ? dischargePatient(notebook, id)
        : number % 3
          ? readmitPatient(notebook, id, { areaId })
          : undoDischarge(notebook, id),
  ],
};

const answering = (answerTo, kinds, takesStatus) => (match) => ({
  answers: Object.fromEntries(match.clashes.map((clash) => [clash.key, clash.preselected ?? answerTo(clash)])),
  ticks: Object.fromEntries(match.offers.map(({ key, kind }) => [key, kinds.includes(kind)])),
  takeStatus: !!match.status && takesStatus(match.status),
});

const anyAnswers = (number) =>
  answering(
    ({ kind, mine, theirs }) =>
      number % 3 === 0 && kind === 'prose' && mine.says && theirs.says
        ? { both: `${mine.says}\n${theirs.says}` }
        : number % 2
          ? 'mine'
          : 'theirs',
    ['delete', 'undelete', 'reopen'].filter((_, bit) => (number >> bit) % 2),
    () => number % 5 < 3,
  );
const SAME_ANSWERS = answering(
  () => 'theirs',
  ['delete', 'reopen'],
  ({ madeThere }) => madeThere,
);

const step = fc.tuple(
  fc.constantFrom(...Object.keys(DEEDS), 'write', 'job', 'leaveOrReturn', ...Array(5).fill('exchange'), 'oldFile'),
  fc.nat(2),
  fc.nat(119),
);
const { numRuns } = fc.readConfigureGlobal();

test(
  'three notebooks with clocks that disagree lose no line unasked, do no job, and converge',
  () =>
    fc.assert(
      fc.asyncProperty(fc.array(step, { minLength: 40, maxLength: 70 }), async (steps) => {
        const team = await Team.start();
        const { doctors: all, files } = team;
        for (const [deed, who, number] of steps) {
          if (deed === 'exchange') files.push(await all[(who + 1 + (number % 2)) % 3].share());
          const file = deed === 'exchange' ? files.at(-1) : deed === 'oldFile' && files[number % files.length];
          if (file) await team.receive(all[who], file, anyAnswers(number >> 1));
          else if (deed in DEEDS) await team.edit(all[who], deed, number);
        }

        for (let turn = 0; turn < 9; turn += 1)
          await team.receive(all[(turn + 1) % 3], await all[turn % 3].share(), SAME_ANSWERS);
        const [first, ...others] = await Promise.all(all.map(async (doctor) => contents(await doctor.everything())));
        expect(others).toEqual([first, first]);
        for (const { notebook } of all) await notebook.close();
      }),
      { numRuns: Math.ceil(numRuns / 12), unbiased: true, endOnFailure: true },
    ),
  numRuns * 3000,
);
