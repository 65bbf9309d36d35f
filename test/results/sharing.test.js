import { addFollowUps, setWaiting } from '@/follow-ups/follow-up-queries';
import { en } from '@/i18n/en';
import { setExpectedDischarge, setLabels } from '@/patients/labels';
import { keepEntry, readEntry, saveEntry } from '@/results/entry/entry';
import { colleagues } from '../backup-import/doctors';

test('results, labels and Waiting pass back and forth once each, and an unsaved entry stays at home', async () => {
  const [ana, ben, id] = await colleagues();
  await saveEntry(ana.notebook, id, readEntry('Hb 84 K 4.0'), [], en);
  await saveEntry(ben.notebook, id, readEntry('Na 128'), [], en);
  await keepEntry(ana.notebook, id, 'INR 1.');
  await setLabels(ana.notebook, id, ['Weekend']);
  await setExpectedDischarge(ben.notebook, id, '2027-01-11');
  const [job] = await addFollowUps(ana.notebook, id, [{ text: 'Echo', dueAt: null }]);
  await setWaiting(ana.notebook, { id: job, patientId: id }, true);
  for (let turn = 0; turn < 2; turn += 1) {
    await ben.receive(await ana.share());
    await ana.receive(await ben.share());
  }
  for (const doctor of [ana, ben]) {
    expect([await doctor.column('result', 'value'), await doctor.column('followUp', 'waiting')]).toEqual([
      ['128', '4.0', '84'],
      [true],
    ]);
    expect(await doctor.record(id)).toMatchObject({
      labels: 'Weekend',
      expectedDischargeOn: '2027-01-11',
      resultsDraft: doctor === ana ? 'INR 1.' : '',
    });
  }
});
