import { renameArea } from '@/areas/area-queries';
import { editFollowUp } from '@/follow-ups/follow-up-queries';
import { en } from '@/i18n/en';
import { dischargePatient } from '@/patients/discharge';
import { setSeen } from '@/patients/seen';
import { keepEntry } from '@/results/entry/entry';
import { addTemplate, saveTemplate } from '@/templates/template-queries';
import { fakeClock } from '../fakes/ports';
import { addFollowUp } from '../support/follow-ups';
import { doctors, doctorWith } from './doctors';

test('after the clock is wound back, an older backup undoes no edit', async () => {
  const [ana] = await doctors(['Amina']);
  const { notebook, id: patientId } = ana;
  const job = { id: await addFollowUp(notebook, patientId, { text: 'Job', dueAt: null }), patientId };
  const templateId = await addTemplate(notebook, 'Referral');
  async function writeEverywhere(text) {
    await renameArea(notebook, ana.areaId, text);
    await ana.write(patientId, 'medications', text);
    await ana.note(patientId, text, { id: 'note' });
    await ana.handOver(patientId, 'summary', text);
    await editFollowUp(notebook, job, { text, dueAt: null });
    await saveTemplate(notebook, templateId, { body: text }, en);
  }

  await writeEverywhere('Warfarin');
  const older = await ana.backUp();
  ana.ports.clock.set('2027-01-06T09:00');
  await writeEverywhere('Apixaban');
  await dischargePatient(notebook, patientId);
  await ana.receive(older);

  expect(await ana.everything()).toMatchObject({
    area: [{ name: 'Apixaban' }],
    patient: [{ medications: 'Apixaban' }],
    note: [{ body: 'Apixaban' }],
    handover: [{ summary: 'Apixaban' }],
    followUp: [{ text: 'Apixaban' }],
    template: expect.arrayContaining([expect.objectContaining({ id: templateId, body: 'Apixaban' })]),
  });
});

test('an older backup undoes no tick or typed result, even after the clock has been set back', async () => {
  const ana = await doctorWith(['Amina'], fakeClock());
  await setSeen(ana.notebook, ana.id, true);
  await keepEntry(ana.notebook, ana.id, 'Hb 8');
  const older = await ana.backUp();
  ana.ports.clock.advance(-3_600_000);
  await setSeen(ana.notebook, ana.id, false);
  await keepEntry(ana.notebook, ana.id, 'Hb 84');
  await ana.receive(older);
  expect(await ana.record(ana.id)).toMatchObject({ seenOn: null, resultsDraft: 'Hb 84' });
});
