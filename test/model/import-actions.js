import { addArea } from '@/areas/area-queries';
import { makeFullBackup, makeShareFile } from '@/backup/create/make-files';
import { lastImport } from '@/list-import/last-import';
import { importList } from '@/list-import/plan/import-list';
import { planImport } from '@/list-import/plan/plan-import';
import { readPreview } from '@/list-import/plan/read-preview';
import { textTable } from '@/list-import/source/text-table';
import { saveNote } from '@/notes/note-queries';
import { deletePatient } from '@/patients/delete-patients';
import { addPatient } from '@/patients/details';
import { saveField } from '@/patients/record';
import { everyRow, PASSPHRASE, receive } from '../backup-import/doctors';
import { addFollowUp } from '../support/follow-ups';
import { BEDS, discharge, FIELDS, isActive, joinEnd, listOf, newPatient, readmit, remove, replaceField } from './model';
import { newDevice, setUp, throwAway } from './world';

/** In any clash this doctor keeps their own. */
const ANSWERS = { way: 'merge', answer: 'mine', allergies: 'mine', resusStatus: 'mine' };
const SECTIONS = FIELDS.filter((field) => !(field in ANSWERS));

const copyOf = (data) => JSON.parse(JSON.stringify(data));
const sent = async (making) => ({ file: await making, passphrase: PASSPHRASE });
const share = ({ ports, notebook }, id) => sent(makeShareFile(ports, notebook, [id], PASSPHRASE));
export const backUp = ({ ports, notebook }) => sent(makeFullBackup(ports, notebook, PASSPHRASE));

/** Keep both leaves two patients with one MRN, and then a match by MRN could be either. */
const hasOwnMrn = ({ patients }, { mrn }) => patients.filter((each) => each.mrn === mrn).length === 1;

/** Two devices can say which note is the later only if their clocks are right, so this one's is put right first. */
async function meetColleague(world) {
  await world.setClock(world.latest + 1000);
  const ports = newDevice(world.ports.clock);
  return { ports, notebook: await setUp(ports) };
}

/** The colleague writes a section, a note and a follow-up, and sends the patient on. */
async function workOn(world, colleague, patientId, patient) {
  const { notebook, ports } = colleague;
  const [field, text] = [world.pick(SECTIONS), world.newText(patient)];
  const note = {
    id: ports.crypto.newId(),
    title: null,
    body: world.newText(patient),
    createdAt: world.now,
    serial: ++world.serial,
  };
  const followUp = { text: world.newText(patient), dueAt: new Date(world.now + 60_000).toISOString() };
  await saveField(notebook, patientId, field, text);
  await saveNote(notebook, { ...note, patientId, kind: 'event', copiedFromId: null });
  followUp.id = await addFollowUp(notebook, patientId, followUp);
  const file = await share(colleague, patientId);
  await throwAway(colleague);
  return { file, field, text, note, followUp };
}

/** An import makes some ids up, so the model learns each from the one row that has its text. */
async function learnIds({ notebook, model }) {
  const rows = await everyRow(notebook);
  const isNew = ({ id }) => !model.patients.some((each) => each.id === id);
  for (const patient of model.patients) {
    patient.id ??= rows.patient.find((row) => row.mrn === patient.mrn && isNew(row)).id;
    for (const note of patient.notes) note.id ??= rows.note.find(({ body }) => body === note.body).id;
    for (const job of patient.followUps) job.id ??= rows.followUp.find(({ text }) => text === job.text).id;
  }
}

export const importActions = {
  async backUp(world) {
    world.backup = { ...(await backUp(world)), model: copyOf(world.model) };
  },

  /** It undoes no edit and brings nothing back, but an edited template beats a default. */
  async importOlderBackup(world) {
    const { notebook, model } = world;
    // Into a notebook with no patients it would be a restore, which also takes the backup's preferences.
    const backup = world.pick(world.backup && model.patients.length > 0 ? [world.backup] : []);
    await receive(world, backup, ANSWERS);

    // A share file carries no tick, so a patient who came back by one takes the tick in the doctor's own backup.
    for (const patient of model.patients.filter(({ tickUnknown }) => tickUnknown))
      Object.assign(patient, {
        seenOn: backup.model.patients.find(({ id }) => id === patient.id)?.seenOn ?? null,
        tickUnknown: false,
      });
    for (const id in model.templates) model.templates[id] ??= backup.model.templates[id] ?? null;

    const once = await everyRow(notebook);
    const isSetAside = ({ id, body }) =>
      !(id in backup.model.templates) && Object.values(backup.model.templates).includes(body);
    for (const { id, body } of once.template.filter(isSetAside)) model.templates[id] ??= body;
    await receive(world, backup, ANSWERS);
    expect((await everyRow(notebook)).earlierVersion).toEqual(once.earlierVersion);
  },

  async lendPatient(world) {
    const patient = world.patient();
    const colleague = await meetColleague(world);
    await receive(colleague, await share(world, patient.id));
    const { file, field, text, note, followUp } = await workOn(world, colleague, patient.id, patient);
    if (world.maybe()) replaceField(patient, field, text);
    else {
      await world.setClock(world.now + 1000);
      patient.fields[field] = world.newText(patient);
      patient.replaced.push(text);
      await saveField(world.notebook, patient.id, field, patient.fields[field]);
    }
    patient.notes.push(note);
    patient.followUps.push(followUp);
    await receive(world, file, { ...ANSWERS, area: patient.areaId });
  },

  async receiveSameMrn(world) {
    const patient = world.patient((each) => isActive(each) && hasOwnMrn(world.model, each));
    const [{ mark, name, mrn, areaId, seenOn }, way] = [patient, world.pick(['merge', 'replace', 'keepBoth'])];
    const colleague = await meetColleague(world);
    const id = await addPatient(colleague.notebook, { name, mrn, areaId: await addArea(colleague.notebook, 'ICU') });
    const { file, field, text, note, followUp } = await workOn(world, colleague, id, patient);
    await receive(world, file, { ...ANSWERS, [field]: 'theirs', way, area: areaId });

    const theirs = newPatient(mark, { name, areaId });
    const receiver = way === 'keepBoth' ? theirs : patient;
    if (way === 'keepBoth') world.model.patients.push(theirs);
    if (way === 'replace') {
      for (const section of SECTIONS) replaceField(patient, section, '');
      Object.assign(patient, { ...theirs, fields: patient.fields, replaced: patient.replaced });
      patient.seenOn = seenOn;
    }
    replaceField(receiver, field, text);
    receiver.notes.push({ ...note, id: null });
    receiver.followUps.push({ ...followUp, id: null });
    await learnIds(world);
  },

  async receiveDeletedPatient(world) {
    const [patient, area, undelete] = [
      world.patient((each) => isActive(each) && hasOwnMrn(world.model, each)),
      world.pick(world.model.areas).id,
      !world.maybe(),
    ];
    const file = await share(world, patient.id);
    await deletePatient(world.notebook, patient.id);
    await receive(world, file, { area, undelete });
    if (undelete) joinEnd(world.model, Object.assign(patient, { replaced: [], seenOn: null, tickUnknown: true }), area);
    else remove(world.model.patients, patient);
  },

  /** The list has a newcomer and a known patient, with every change ticked. Someone who isn't on it may be discharged. */
  async pasteList(world) {
    const { notebook, model } = world;
    const [known, area] = [world.patient((each) => hasOwnMrn(model, each)), world.pick(model.areas)];
    const [before, newcomer] = [copyOf(model.patients), newPatient(world.newMark(), { areaId: area.id })];
    const leaver = world.pick([null, ...listOf(model, area).filter((each) => each !== known)]);
    model.patients.push(newcomer);
    if (!isActive(known)) readmit(model, known, area.id, null);
    else if (known.areaId !== area.id) joinEnd(model, known, area.id);
    if (leaver) discharge(leaver, world.now);

    const lines = [newcomer, known].map((patient) => {
      patient.bed = world.pick(BEDS.filter(Boolean));
      patient.followUps.push({ text: world.newText(patient), dueAt: null });
      replaceField(patient, 'medications', world.newText(patient));
      return [patient.bed, patient.name, patient.mrn, patient.fields.medications, patient.followUps.at(-1).text];
    });
    const table = textTable(['Bed,Name,MRN,Meds,Jobs', ...lines].join('\n'));
    const preview = await notebook.read((reader) => readPreview(reader, table, {}));
    const { entries, unlisted } = planImport(preview, area.id, { ticks: {}, wards: {} });
    const ticked = [
      ...entries.flatMap(({ included, differences }) => [included, ...differences]),
      ...unlisted.flatMap((each) => (each.patient.id === leaver?.id ? each.discharge : [])),
    ];
    const ticks = Object.fromEntries(ticked.map(({ key }) => [key, true]));
    await importList(notebook, area.id, planImport(preview, area.id, { ticks, wards: {} }));
    await learnIds(world);
    return [lastImport.getState().undo, () => (model.patients = before)];
  },
};
