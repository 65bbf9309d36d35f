import { addArea, deleteArea, renameArea } from '@/areas/area-queries';
import { openBackup } from '@/backup-file/read-backup';
import { startBackup } from '@/backup-file/write-backup';
import { template } from '@/db/schema';
import { en } from '@/i18n/en';
import { movePatient } from '@/patients/roster';
import { setSeenResetTime } from '@/patients/seen';
import { changeSettings, readSettings } from '@/preferences/settings-queries';
import { DEFAULT_TEMPLATES } from '@/templates/default-templates';
import { addTemplate, deleteTemplate, restoreDefaultTemplates, saveTemplate } from '@/templates/template-queries';
import { MemoryFile } from '../fakes/files';
import { doctors } from './doctors';

test('a full backup keeps its areas, their names and their order of patients', async () => {
  const [phone, tablet] = await doctors([], []);
  const icu = await addArea(phone.notebook, 'ICU');
  await addArea(phone.notebook, 'Outliers');
  const ids = [await phone.add({ name: 'Amina', areaId: icu }), await phone.add({ name: 'Clara', areaId: icu })];
  expect((await tablet.preview(await phone.backUp())).areas.filter((each) => each.choosable)).toEqual([]);
  await tablet.receive(await phone.backUp());
  await renameArea(phone.notebook, icu, 'HDU');
  await movePatient(phone.notebook, ...ids);
  await tablet.receive(await phone.backUp());
  expect(await tablet.column('area', 'name')).toEqual(['HDU', 'Outliers', 'Ward 5']);
  expect(await tablet.names(icu)).toEqual(['Clara', 'Amina']);
});

test('importing one’s own backup keeps the area last chosen for a share file', async () => {
  const [ana] = await doctors(['Amina']);
  const [sent, icu] = [await ana.share(), await addArea(ana.notebook, 'ICU')];
  await ana.receive(sent, { area: icu });
  await ana.receive(await ana.backUp());
  expect((await ana.preview(sent)).areas).toMatchObject([{ suggested: icu }]);
});

test('a deleted area comes back only with a patient who is brought back', async () => {
  const [ana] = await doctors(['Amina']);
  const backup = await ana.backUp();
  await deleteArea(ana.notebook, ana.areaId, null);
  await ana.receive(backup);
  expect(await ana.column('area', 'name')).toEqual([]);
  await ana.receive(backup, { undelete: true });
  expect(await ana.names()).toEqual(['Amina']);
});

test('preferences come with a restore but not with a merge, and lock settings never do', async () => {
  const [ana, newPhone, ben] = await doctors(['Amina'], [], ['Clara']);
  await setSeenResetTime(ana.notebook, '08:00');
  await changeSettings(ana.notebook, { lockEnabled: true, pinHash: 'hash', pinSalt: 'salt', autoLockSeconds: 300 });
  const backup = await ana.backUp();
  for (const [doctor, seenResetTime] of [
    [newPhone, '08:00'],
    [ben, '00:00'],
  ]) {
    const before = await doctor.notebook.read(readSettings);
    await doctor.receive(backup);
    expect(await doctor.notebook.read(readSettings)).toEqual({ ...before, seenResetTime });
  }
});

describe('templates', () => {
  const [{ id }] = DEFAULT_TEMPLATES;
  const edited = async (doctor) => (await doctor.rows(template)).filter((row) => row.edited);

  test('the defaults aren’t doubled, and an unedited one loses to an edited one however new it is', async () => {
    const [ana, ben] = await doctors([], []);
    await restoreDefaultTemplates(ana.notebook);
    await saveTemplate(ana.notebook, id, { body: 'Mine: {note}' }, en);
    await restoreDefaultTemplates(ben.notebook);
    await ana.receive(await ben.backUp());
    await ben.receive(await ana.backUp());
    for (const doctor of [ana, ben]) {
      expect(await doctor.rows(template)).toHaveLength(3);
      expect(await edited(doctor)).toMatchObject([{ id, body: 'Mine: {note}' }]);
    }
  });

  test('of two edits the later wins, and the other is kept once as a template of its own', async () => {
    const [ana] = await doctors([]);
    const ownId = await addTemplate(ana.notebook, 'Referral', 'Dear team');
    const backup = await ana.backUp();
    await saveTemplate(ana.notebook, ownId, { body: 'Dear colleague' }, en);
    await ana.receive(backup);
    await ana.receive(backup);
    expect(await edited(ana)).toMatchObject([
      { id: ownId, body: 'Dear colleague' },
      { name: 'Referral (earlier)', body: 'Dear team' },
    ]);
  });

  test('a deleted one needs a tick', async () => {
    const [ana] = await doctors([]);
    const ownId = await addTemplate(ana.notebook, 'Referral', 'Dear team');
    const backup = await ana.backUp();
    await deleteTemplate(ana.notebook, ownId);
    await ana.receive(backup);
    expect([await edited(ana), (await ana.preview(backup)).deletedTemplates]).toEqual([[], 1]);
    await ana.receive(backup, { undeleteTemplates: true });
    expect(await edited(ana)).toMatchObject([{ id: ownId }]);
  });
});

test('damaged files and invalid rows are refused whole', async () => {
  const [ana, ben] = await doctors(['Amina'], ['Clara']);
  await ana.note(ana.id, 'K 5.9');
  const { file, passphrase } = await ana.share();
  const lines = [];
  for await (const chunk of (await openBackup(ana.ports.crypto.subtle, file, passphrase)).chunks())
    lines.push(...chunk.lines);
  async function withNote(changes) {
    const forged = new MemoryFile('forged.bin');
    const writer = await startBackup(ana.ports, forged, { kind: 'share', passphrase });
    await writer.add(
      lines.map((line) => (line.table === 'note' ? { ...line, row: { ...line.row, ...changes } } : line)),
    );
    await writer.finish();
    return forged;
  }

  const before = await ben.everything();
  for (const [bad, problem] of [
    [await withNote({ body: 59 }), 'invalidRows'],
    [await withNote({ patientId: ben.id }), 'invalidRows'],
    [new MemoryFile('cut.bin', file.bytes.subarray(0, -1)), 'cannotOpen'],
  ]) {
    await expect(ben.receive({ file: bad, passphrase })).rejects.toMatchObject({ problem });
  }
  expect(await ben.everything()).toEqual(before);
});
