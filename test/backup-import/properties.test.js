import fc from 'fast-check';
import { addArea } from '@/areas/area-queries';
import { area, followUp, note, patient, template } from '@/db/schema';
import { completeFollowUp, editFollowUp } from '@/follow-ups/follow-up-queries';
import { en } from '@/i18n/en';
import { groupOf } from '@/merge/rules/preview';
import { deleteNote } from '@/notes/note-queries';
import { deletePatient } from '@/patients/delete-patients';
import { editDetails } from '@/patients/details';
import { dischargePatient } from '@/patients/discharge';
import { readmitPatient } from '@/patients/readmit';
import { clearFlag, raiseFlag } from '@/patients/record';
import { setSeen } from '@/patients/seen';
import { FLAGS, TEXT_FIELDS } from '@/tables/patient-fields';
import { restoreDefaultTemplates, saveTemplate } from '@/templates/template-queries';
import { InputError } from '@/text/input-error';
import { addFollowUp } from '../support/follow-ups';
import { doctors } from './doctors';

// Each run lives two notebooks' histories on real databases, so there are fewer runs than for a pure rule.
const RUNS = { numRuns: Math.ceil(fc.readConfigureGlobal().numRuns / 20) };

const word = fc.constantFrom(
  'K',
  '5.9',
  '15',
  'mg',
  'أحمد',
  '٦٧',
  `O'Brien"`,
  '\\n',
  '{mrn}',
  '$&',
  '🩺',
  '\u2028x',
  'a\nb',
  '%_',
);
const text = fc.array(word, { minLength: 1, maxLength: 3 }).map((words) => words.join(' '));
const details = fc.record({
  name: fc.constantFrom('Amina Haddad', 'أحمد علي', 'احمد علي', 'Clara'),
  mrn: fc.constantFrom(null, null, '001', '002', '003'),
  bed: fc.constantFrom(null, '1', '12'),
  dob: fc.constantFrom(null, null, '1960-06-01'),
});
const answers = {
  allergies: fc.constantFrom('mine', 'theirs', 'both'),
  answer: fc.constantFrom('mine', 'theirs'),
};
const choice = fc.record({
  ...answers,
  way: fc.constantFrom('merge', 'merge', 'replace', 'keepBoth'),
  undelete: fc.boolean(),
  takeStatus: fc.boolean(),
  tick: fc.subarray(['delete', 'undelete', 'reopen']),
});

const pick = (items, { number }) => items[number % items.length];
const send = async (doctor, whole) =>
  whole || (await doctor.rows(patient)).length === 0 ? doctor.backUp() : doctor.share();

/** What a doctor can do, each with the table that it picks its subject from. */
const DEEDS = {
  addArea: [area, (doctor, _, step) => addArea(doctor.notebook, pick(['ICU', 'Outliers'], step))],
  admit: [area, (doctor, { id }, step) => doctor.add({ ...step.details, areaId: id })],
  edit: [
    patient,
    async (doctor, { id }, step) =>
      editDetails(doctor.notebook, id, { ...step.details, areaId: pick(await doctor.rows(area), step).id }),
  ],
  write: [
    patient,
    (doctor, { id }, step) => doctor.write(id, pick(['allergies', 'resusStatus', 'medications'], step), step.text),
  ],
  flag: [patient, (doctor, { id }, step) => raiseFlag(doctor.notebook, id, pick(FLAGS, step), step.text)],
  unflag: [patient, (doctor, { id }, step) => clearFlag(doctor.notebook, id, pick(FLAGS, step))],
  tick: [patient, (doctor, { id }) => setSeen(doctor.notebook, id, true)],
  note: [patient, (doctor, { id }, step) => doctor.note(id, step.text)],
  copyNote: [note, (doctor, { id, patientId }, step) => doctor.note(patientId, step.text, { copiedFromId: id })],
  editNote: [
    note,
    (doctor, row, step) => doctor.note(row.patientId, step.text, { ...row, title: step.details.bed, body: step.text }),
  ],
  deleteNote: [note, (doctor, row) => deleteNote(doctor.notebook, row)],
  job: [
    patient,
    (doctor, { id, status }, step) =>
      status === 'active' && addFollowUp(doctor.notebook, id, { text: step.text, dueAt: null }),
  ],
  editJob: [followUp, (doctor, row, step) => editFollowUp(doctor.notebook, row, { text: step.text, dueAt: null })],
  finishJob: [followUp, (doctor, row) => completeFollowUp(doctor.notebook, row)],
  handOver: [patient, (doctor, { id }, step) => doctor.handOver(id, pick(['summary', 'synthesis'], step), step.text)],
  leaveOrReturn: [
    patient,
    ({ notebook }, { id, status, areaId }) =>
      status === 'active' ? dischargePatient(notebook, id) : readmitPatient(notebook, id, { areaId }),
  ],
  delete: [patient, (doctor, { id }) => deletePatient(doctor.notebook, id)],
  template: [template, (doctor, { id }, step) => saveTemplate(doctor.notebook, id, { body: step.text }, en)],
  receive: [area, async (doctor, _, step, other) => doctor.receive(await send(other, step.number % 2), step.choice)],
};

const stepOf = (deed) => fc.record({ deed, who: fc.nat(1), number: fc.nat(11), text, details, choice });
const history = fc
  .tuple(
    fc.array(stepOf(fc.constant('admit')), { minLength: 2, maxLength: 4 }),
    fc.array(stepOf(fc.constantFrom(...Object.keys(DEEDS), 'receive', 'receive', 'note', 'write')), {
      minLength: 15,
      maxLength: 40,
    }),
  )
  .map((parts) => parts.flat());

let ana, ben;
beforeAll(async () => ([ana, ben] = await doctors([], [])));

async function wipe({ notebook }) {
  await notebook.write(async ({ execute }) => {
    for (const table of ['patient', 'area', 'template', 'deletedId', 'idAlias']) await execute(`DELETE FROM ${table}`);
  });
  await restoreDefaultTemplates(notebook);
}

async function live(steps) {
  for (const doctor of [ana, ben]) await wipe(doctor).then(() => addArea(doctor.notebook, 'Ward 5'));
  for (const step of steps) {
    const [doctor, other] = step.who === 0 ? [ana, ben] : [ben, ana];
    const [table, act] = DEEDS[step.deed];
    const subject = pick(await doctor.rows(table), step);
    try {
      if (subject) await act(doctor, subject, step, other);
    } catch (error) {
      // An MRN that is taken is refused, and the doctor moves on.
      if (!(error instanceof InputError)) throw error;
    }
  }
}

const forAnyHistory = (...given) => {
  const check = given.pop();
  return fc.assert(
    fc.asyncProperty(history, ...given, (steps, ...values) => live(steps).then(() => check(...values))),
    RUNS,
  );
};

test('any notebook survives the round trip', () =>
  forAnyHistory(async () => {
    const backup = await ana.backUp();
    await wipe(ben);
    const original = { ...(await ana.everything()), settings: expect.anything() };
    await ben.receive(backup);
    expect(await ben.everything()).toEqual(original);
    await ben.receive(backup);
    expect(await ben.everything()).toEqual(original);
  }));

test('a second import changes nothing, and its preview says so', () =>
  forAnyHistory(fc.boolean(), choice, async (whole, chosen) => {
    const sent = await send(ana, whole);
    await ben.receive(sent, chosen);
    const before = await ben.everything();
    // What was left unticked is offered again.
    const groups = (await ben.preview(sent)).patients.map((each) =>
      groupOf({ ...each, match: each.match && { ...each.match, status: null, offers: [] } }),
    );
    await ben.receive(sent);
    expect(await ben.everything()).toEqual(before);
    expect(groups.filter((group) => group === 'new' || group === 'matched')).toEqual([]);
  }));

const WRITTEN = {
  patient: ['name', 'mrn', 'bed', 'dob', 'diagnosis', 'unstableReason', 'followReason', ...TEXT_FIELDS],
  note: ['title', 'body'],
  followUp: ['text'],
  handover: ['summary', 'synthesis'],
  template: ['body'],
  earlierVersion: ['text'],
};
const textsIn = (tables) =>
  Object.entries(WRITTEN).flatMap(([table, fields]) =>
    tables[table]
      .filter((row) => row.edited !== false)
      .flatMap((row) =>
        fields.flatMap((field) => (row[field] ? { field: row.field ?? field, text: row[field].trim() } : [])),
      ),
  );

test('a merge loses no text that was here or in a clash, and keeps none twice', () =>
  forAnyHistory(fc.boolean(), fc.record(answers), async (whole, answered) => {
    const [mine, clashing] = [await ben.everything(), []];
    const decide = ({ clashes }) =>
      void clashing.push(
        ...clashes.flatMap(
          ({ kind, theirs, preselected }) => (kind !== 'value' && preselected !== 'mine' && theirs.says) || [],
        ),
      );

    await ben.receive(await send(ana, whole), { ...answered, way: 'merge', undelete: true, decide });
    const after = await ben.everything();
    const isKept = (wanted) =>
      textsIn(after).some((each) => each.field === wanted.field && each.text.includes(wanted.text));
    expect(textsIn(mine).filter((each) => !isKept(each))).toEqual([]);
    expect(clashing.filter((text) => !textsIn(after).some((each) => each.text.includes(text.trim())))).toEqual([]);
    const versions = after.earlierVersion.map((row) => `${row.ownerId} ${row.field} ${row.text}`);
    expect([...new Set(versions)]).toEqual(versions);
  }));

test('a failure at any statement, or a cancellation, leaves the notebook as it was', () =>
  forAnyHistory(choice, fc.nat(45), async (chosen, failAt) => {
    const [sent, before] = [await ana.backUp(), await ben.everything()];
    const { database } = ben.ports;
    let statements = 0;
    const SQLITE_FULL = 13;
    const fail = () =>
      (database.fault = (sql) => sql !== 'ROLLBACK' && (statements++ === failAt || sql === 'COMMIT') && SQLITE_FULL);
    await expect(ben.receive(sent, { ...chosen, meanwhile: fail })).rejects.toMatchObject({ code: SQLITE_FULL });
    database.fault = null;
    await expect(
      ben.receive(sent, { ...chosen, report: () => Promise.reject(new Error('Cancelled')) }),
    ).rejects.toThrow('Cancelled');
    expect(await ben.everything()).toEqual(before);
  }));
