import { completeFollowUp, deleteFollowUp, editFollowUp, setWaiting } from '@/follow-ups/follow-up-queries';
import { regenerate, saveEdit } from '@/handover/edits';
import { settleHandover } from '@/handover/settle-handover';
import { en } from '@/i18n/en';
import { NoteDraft } from '@/notes/note-draft';
import { readNotes } from '@/notes/note-queries';
import { setExpectedDischarge, setLabels } from '@/patients/labels';
import { confirmField, saveField } from '@/patients/record';
import { DEFAULT_TEMPLATES } from '@/templates/default-templates';
import { addTemplate, deleteTemplate, restoreDefaultTemplates, saveTemplate } from '@/templates/template-queries';
import { fullDisk } from '../fakes/database';
import { addFollowUp } from '../support/follow-ups';
import { blockOf } from '../support/notebook';
import { FIELDS, flagRank, HANDOVER_FIELDS, HOUR, isActive, latestFirst, listOf, remove } from './model';

function typeField(world) {
  const [patient, field] = [world.pick(world.model.patients), world.pick(FIELDS)];
  const save = (text) => saveField(world.notebook, patient.id, field, text);
  patient.fields[field] = world.pick([world.newText(patient), `${world.newText(patient)}\n`.repeat(150), '']);
  world.drafts.edit({ key: `patient:${patient.id}:${field}`, save }, patient.fields[field]);
}

async function openNote({ notebook, drafts }, patientId, id) {
  const notes = await notebook.read((reader) => readNotes(reader, patientId));
  const draft = new NoteDraft(notebook, drafts, { id, patientId }, notes);
  /** Each text is still being saved when the next thing happens. */
  function type(body) {
    drafts.edit(draft.target, body);
    draft.noteTyping(body);
    void drafts.flush();
  }
  return { draft, type };
}

function pickNote(world) {
  const patient = world.patient(({ notes }) => notes.length > 0);
  return [patient, world.pick(patient.notes)];
}

function pickFollowUp(world) {
  const patient = world.patient(({ followUps }) => followUps.some(({ done }) => !done));
  const followUp = world.pick(patient.followUps.filter(({ done }) => !done));
  return [patient, followUp, { ...followUp, patientId: patient.id }];
}

function newFollowUp(world, patient) {
  const hours = world.pick([1, 30, 2000, null]);
  return { text: world.newText(patient), dueAt: hours && new Date(world.now + hours * HOUR).toISOString() };
}

const withoutAge = (reasons) => reasons.replace(/\p{Cf}| · since .*/gu, '');
const entriesOf = async ({ notebook }, { id }) => (await blockOf(notebook, id)).entries;

export const writingActions = {
  async typeAndSwipe(world) {
    for (let page = 0; page < 3; page += 1) {
      typeField(world);
      void world.drafts.flush();
    }
    expect(await world.drafts.flush()).toBe(true);
  },

  async typeOnFullDisk(world) {
    typeField(world);
    world.ports.database.fault = fullDisk;
    expect(await world.drafts.flush()).toBe(false);
    typeField(world);
    world.ports.database.fault = null;
    expect(await world.drafts.flush()).toBe(true);
  },

  confirmField: (world) => confirmField(world.notebook, world.patient().id, world.pick(FIELDS)),

  async newNote(world) {
    const [patient, id] = [world.patient(), world.ports.crypto.newId()];
    const { draft, type } = await openNote(world, patient.id, id);
    const [newest] = latestFirst(patient);
    const note = { id, title: null, body: newest?.body ?? '', createdAt: world.now, serial: ++world.serial };
    expect(draft.opened.body).toBe(note.body);

    const [start, done] = [world.pick(['type', 'title', 'untouched', 'blank']), world.maybe()];
    if (start === 'title') draft.setTitle((note.title = world.newText(patient)));
    if (start === 'blank') draft.startFrom();
    const typed = start === 'type' || start === 'title';
    if (typed) type((note.body = world.newText(patient)));
    if (done) await draft.confirm();
    await draft.leave();
    if (typed || (done && newest && start === 'untouched')) patient.notes.push(note);
  },

  async rewriteNote(world) {
    const [patient, note] = pickNote(world);
    const { draft, type } = await openNote(world, patient.id, note.id);
    type('');
    type((note.body = world.newText(patient)));
    await draft.leave();
  },

  async deleteNote(world) {
    const [patient, note] = pickNote(world);
    const { draft, type } = await openNote(world, patient.id, note.id);
    const emptied = world.maybe();
    type(emptied ? '' : (note.body = world.newText(patient)));
    remove(patient.notes, note);
    return [await (emptied ? draft.leave() : draft.delete()), () => patient.notes.push(note)];
  },

  async addFollowUp(world) {
    const patient = world.patient();
    const content = newFollowUp(world, patient);
    patient.followUps.push({ ...content, id: await addFollowUp(world.notebook, patient.id, content) });
  },

  async editFollowUp(world) {
    const [patient, followUp, shown] = pickFollowUp(world);
    await editFollowUp(world.notebook, shown, Object.assign(followUp, newFollowUp(world, patient)));
  },

  async markWaiting(world) {
    const [, followUp, shown] = pickFollowUp(world);
    await setWaiting(world.notebook, shown, (followUp.waiting = !followUp.waiting));
  },

  async label(world) {
    const patient = world.patient();
    patient.stay = {
      labels: world.pick([`Weekend\n${patient.mark}`, '']),
      expectedDischargeOn: world.pick(['2027-03-20', null]),
    };
    await setLabels(world.notebook, patient.id, [patient.stay.labels]);
    await setExpectedDischarge(world.notebook, patient.id, patient.stay.expectedDischargeOn);
  },

  async completeFollowUp(world) {
    const [patient, followUp, shown] = pickFollowUp(world);
    followUp.done = true;
    return [await completeFollowUp(world.notebook, shown), () => (followUp.done = !isActive(patient))];
  },

  async deleteFollowUp(world) {
    const [patient, followUp, shown] = pickFollowUp(world);
    remove(patient.followUps, followUp);
    return [await deleteFollowUp(world.notebook, shown), () => patient.followUps.push(followUp)];
  },

  async editHandover(world) {
    const [patient, field] = [world.patient(), world.pick(HANDOVER_FIELDS)];
    patient.handover[field] = world.newText(patient);
    await saveEdit(world.notebook, (await entriesOf(world, patient))[field], patient.handover[field]);
  },

  async regenerateHandover(world) {
    const patient = world.patient();
    patient.handover = {};
    await regenerate(world.notebook, Object.values(await entriesOf(world, patient)));
  },

  async shareHandover(world) {
    const area = world.pick(world.model.areas);
    const [{ blocks }] = await settleHandover(world.notebook, { areaIds: [area.id] }, en, { ask: async () => [] });
    const valuesOf = ({ entries }) =>
      Object.fromEntries(
        Object.values(entries).map((each) => [
          each.field,
          each.field === 'situationAwareness' ? withoutAge(each.value) : each.value,
        ]),
      );
    expect(blocks.map(valuesOf)).toMatchObject(
      listOf(world.model, area).map((patient) => ({
        illnessSeverity: ['unstable', 'watcher', 'stable'][flagRank(patient)],
        summary: patient.handover.summary ?? expect.stringContaining(patient.fields.problems.trim()),
        situationAwareness: Object.values(patient.flags).filter(Boolean).join('\n'),
        ...patient.handover,
        synthesis: expect.stringMatching(patient.handover.synthesis ? `^($|${patient.mark} )` : '^$'),
      })),
    );
  },

  async writeTemplate(world) {
    const { notebook, model } = world;
    const id = world.pick([null, ...Object.keys(model.templates)]) ?? (await addTemplate(notebook, 'Referral'));
    model.templates[id] = world.newText({ mark: 'Template' });
    await saveTemplate(notebook, id, { body: model.templates[id] }, en);
  },

  async deleteTemplate(world) {
    const { templates } = world.model;
    const [id, body] = world.pick(Object.entries(templates));
    delete templates[id];
    return [await deleteTemplate(world.notebook, id), () => (templates[id] = body)];
  },

  async restoreTemplates({ notebook, model }) {
    for (const { id } of DEFAULT_TEMPLATES) model.templates[id] = null;
    await restoreDefaultTemplates(notebook);
  },
};
