import { addArea, deleteArea, moveArea, renameArea, setAreaSort } from '@/areas/area-queries';
import { searchPatients } from '@/finding/search-notebook';
import { deleteDischargedBefore, deletePatient } from '@/patients/delete-patients';
import { addPatient, editDetails } from '@/patients/details';
import { dischargePatient } from '@/patients/discharge';
import { readmitPatient } from '@/patients/readmit';
import { clearFlag, raiseFlag } from '@/patients/record';
import { movePatient } from '@/patients/roster';
import { setSeen, setSeenResetTime, startNewRound } from '@/patients/seen';
import { BEDS, discharge, flagRank, HOUR, isActive, joinEnd, listOf, newPatient, readmit, remove } from './model';

const FLAGS = ['unstable', 'followFlag'];
const MONTH = 30 * 24 * HOUR;

/** Its toast takes the place of any that offered Undo. */
function deleteWhere(world, test) {
  world.model.patients = world.model.patients.filter((patient) => !test(patient));
  world.undo = null;
}

export const roundActions = {
  async addArea(world) {
    const name = `Ward ${world.newMark()}`;
    world.model.areas.push({ id: await addArea(world.notebook, name), name, sort: 'round' });
  },

  async renameArea(world) {
    const area = world.pick(world.model.areas);
    area.name = `Unit ${world.newMark()}`;
    await renameArea(world.notebook, area.id, area.name);
  },

  async sortArea(world) {
    const area = world.pick(world.model.areas);
    area.sort = area.sort === 'bed' ? 'round' : 'bed';
    await setAreaSort(world.notebook, [area.id], area.sort);
  },

  async moveArea(world) {
    const { areas } = world.model;
    const area = world.pick(areas);
    await moveArea(world.notebook, area.id, areas.at(-1).id);
    remove(areas, area);
    areas.push(area);
  },

  async deleteArea(world) {
    const { notebook, model } = world;
    const area = world.pick(model.areas.slice(1));
    remove(model.areas, area);
    const moveTo = world.pick([...model.areas, null])?.id ?? null;
    const isHere = ({ areaId }) => areaId === area.id;
    if (moveTo) for (const patient of model.patients.filter(isHere)) joinEnd(model, patient, moveTo);
    else deleteWhere(world, isHere);
    await deleteArea(notebook, area.id, moveTo);
  },

  async addPatient(world) {
    const patient = newPatient(world.newMark(), { areaId: world.pick(world.model.areas).id, bed: world.pick(BEDS) });
    world.model.patients.push({ ...patient, id: await addPatient(world.notebook, patient) });
  },

  async reuseMrn(world) {
    const { areaId, mrn } = world.patient();
    await expect(addPatient(world.notebook, { areaId, name: 'Sam', mrn: ` ${mrn} ` })).rejects.toThrow('mrnTaken');
  },

  async movePatient(world) {
    const [patient, area] = [world.patient(), world.pick(world.model.areas)];
    if (area.id !== patient.areaId) joinEnd(world.model, patient, area.id);
    patient.bed = world.pick(BEDS);
    patient.name = `${world.pick(['Amal', 'أمل'])} ${patient.mark}`;
    await editDetails(world.notebook, patient.id, patient);
  },

  async reorderPatients(world) {
    const [{ notebook, model }, dragged] = [world, world.patient()];
    const group = listOf(model, { id: dragged.areaId }).filter((each) => flagRank(each) === flagRank(dragged));
    await movePatient(notebook, dragged.id, group[0].id);
    const round = model.patients.filter((each) => isActive(each) && each.areaId === dragged.areaId);
    const order = round.flatMap((each) =>
      each === group[0] ? [...new Set([dragged, each])] : each === dragged ? [] : each,
    );
    model.patients = model.patients.map((each) => (round.includes(each) ? order.shift() : each));
    model.areas.find(({ id }) => id === dragged.areaId).sort = 'round';
  },

  async tick(world) {
    const patient = world.patient();
    patient.seenOn = patient.seenOn === world.day ? null : world.day;
    patient.tickUnknown = false;
    await setSeen(world.notebook, patient.id, patient.seenOn !== null);
  },

  async startNewRound(world) {
    const { areaId } = world.patient();
    const { day } = world;
    const seen = listOf(world.model, { id: areaId }).filter(({ seenOn }) => seenOn === day);
    for (const patient of seen) patient.seenOn = null;
    return [await startNewRound(world.notebook, areaId), () => seen.forEach((patient) => (patient.seenOn ??= day))];
  },

  async setResetTime(world) {
    const { notebook, model, day } = world;
    model.resetTime = world.pick(['08:00', '02:30', '18:00', '00:00']);
    for (const patient of model.patients) patient.seenOn = patient.seenOn === day ? world.day : null;
    world.lastDay = world.day;
    await setSeenResetTime(notebook, model.resetTime);
  },

  async raiseFlag(world) {
    const [patient, flag] = [world.patient(), world.pick(FLAGS)];
    patient.flags[flag] = world.newText(patient);
    await raiseFlag(world.notebook, patient.id, flag, patient.flags[flag]);
  },

  async clearFlag(world) {
    const patient = world.patient((each) => flagRank(each) < 2);
    const flag = FLAGS[flagRank(patient)];
    const reason = patient.flags[flag];
    patient.flags[flag] = null;
    return [await clearFlag(world.notebook, patient.id, flag), () => (patient.flags[flag] ??= reason)];
  },

  async discharge(world) {
    const patient = world.patient();
    const closed = discharge(patient, world.now);
    const undo = await dischargePatient(world.notebook, patient.id);
    const isRefused = () =>
      !isActive(patient) && world.model.patients.some((each) => isActive(each) && each.mrn === patient.mrn);
    function comeBack() {
      if (isActive(patient) || isRefused()) return;
      patient.dischargedAt = null;
      for (const followUp of closed) followUp.done = false;
    }
    return [() => (isRefused() ? expect(undo()).rejects.toThrow('mrnTaken') : undo()), comeBack];
  },

  async readmit(world) {
    const { notebook, model } = world;
    const patient = world.patient((each) => !isActive(each));
    const [areaId, bed] = [world.pick(model.areas).id, world.pick(BEDS)];
    const readmitting = readmitPatient(notebook, patient.id, { areaId, bed });
    const taken = model.patients.some((each) => isActive(each) && each.mrn === patient.mrn);
    await (taken ? expect(readmitting).rejects.toThrow('mrnTaken') : readmitting);
    if (!taken) readmit(model, patient, areaId, bed);
  },

  async deletePatient(world) {
    const patient = world.pick(world.model.patients);
    deleteWhere(world, (each) => each === patient);
    await deletePatient(world.notebook, patient.id);
  },

  async deleteLongDischarged(world) {
    const cutOff = world.now - MONTH;
    deleteWhere(world, (each) => !isActive(each) && each.dischargedAt < cutOff);
    await deleteDischargedBefore(world.notebook, new Date(cutOff).toISOString());
  },

  async search(world) {
    const { notebook, model, now } = world;
    const { mark } = world.pick(model.patients);
    const found = (await notebook.read((reader) => searchPatients(reader, mark))).map(({ id }) => id);
    for (const each of model.patients) {
      const away = isActive(each) ? 0 : now - each.dischargedAt;
      // Thirty days are an hour longer or shorter across a change of the clocks.
      if (Math.abs(away - MONTH) > HOUR) expect(found.includes(each.id)).toBe(each.mark === mark && away < MONTH);
    }
  },
};
