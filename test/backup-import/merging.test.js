import { earlierVersion, followUp, handover } from '@/db/schema';
import { contains } from '@/earlier-versions/lost-text';
import { completeFollowUp, deleteFollowUp, editFollowUp } from '@/follow-ups/follow-up-queries';
import { fateOf, NO_CHOICES } from '@/merge/rules/choices';
import { groupOf } from '@/merge/rules/preview';
import { deleteNote, readNotes } from '@/notes/note-queries';
import { deletePatient } from '@/patients/delete-patients';
import { dischargePatient } from '@/patients/discharge';
import { readmitPatient } from '@/patients/readmit';
import { clearFlag, raiseFlag } from '@/patients/record';
import { addFollowUp } from '../support/follow-ups';
import { colleagues, doctors } from './doctors';

describe('Merge', () => {
  test('keeps both sides’ notes and follow-ups', async () => {
    const [ana, ben] = await doctors([{ name: 'Amina', mrn: '001' }], [{ name: 'Amina', mrn: '001' }]);
    for (const [doctor, text] of [
      [ana, 'From Ana'],
      [ben, 'From Ben'],
    ]) {
      await doctor.note(doctor.id, text);
      await addFollowUp(doctor.notebook, doctor.id, { text, dueAt: null });
    }
    expect(await ben.receive(await ana.share())).toEqual({ added: 0, updated: 1 });
    expect(await ben.column('note', 'body')).toEqual(['From Ana', 'From Ben']);
    expect(await ben.column('followUp', 'text')).toEqual(['From Ana', 'From Ben']);
    expect(await ben.column('patient', 'id')).toEqual([ben.id]);
  });

  test('each field is decided by itself, and the text that loses is kept', async () => {
    const [ana, ben, id] = await colleagues();
    await ana.write(id, 'medications', 'Aspirin');
    await ben.write(id, 'medications', 'Clopidogrel');
    await ana.write(id, 'problems', 'Chest pain');
    const [fromAna, fromBen] = [await ana.share(), await ben.share()];
    await ben.receive(fromAna, { medications: 'mine' });
    await ana.receive(fromBen, { medications: 'theirs' });
    for (const doctor of [ana, ben]) {
      expect(await doctor.record(id)).toMatchObject({ medications: 'Clopidogrel', problems: 'Chest pain' });
      expect(await doctor.rows(earlierVersion)).toMatchObject([{ ownerId: id, field: 'medications', text: 'Aspirin' }]);
    }
  });

  test('text of unknown ancestry fills a gap, and otherwise is a clash', async () => {
    const [ana, ben, id] = await colleagues();
    await ben.write(id, 'pmh', 'Asthma');
    await ana.write(id, 'pmh', 'Gout');
    await ana.write(id, 'psh', 'Hernia repair');
    await ana.notebook.write(({ execute }) => execute(`UPDATE patient SET editTimes = '{}', versions = '{}'`));
    await expect(ben.receive(await ana.share())).rejects.toThrow('not settled');
    await ben.receive(await ana.share(), { pmh: 'mine' });
    expect(await ben.record(id)).toMatchObject({ pmh: 'Asthma', psh: 'Hernia repair' });
    expect(await ben.rows(earlierVersion)).toMatchObject([{ text: 'Gout', editedAt: null }]);
  });

  test('a flag and its reason move together', async () => {
    const [ana, ben, id] = await colleagues();
    await raiseFlag(ana.notebook, id, 'unstable', 'Hypotension');
    await ben.receive(await ana.share());
    await clearFlag(ben.notebook, id, 'unstable');
    await raiseFlag(ana.notebook, id, 'unstable', 'Sepsis');
    await ben.receive(await ana.share(), { unstable: 'theirs' });
    expect(await ben.record(id)).toMatchObject({ unstable: true, unstableReason: 'Sepsis' });
  });

  test.each([
    ['allergies', 'mine', 'Latex', ['Penicillin']],
    ['allergies', 'both', 'Latex\nPenicillin', []],
    ['resusStatus', 'theirs', 'Penicillin', ['Latex']],
  ])('differing %s always ask (answer: %s)', async (field, answer, result, versions) => {
    const [ana, ben, id] = await colleagues();
    await ben.write(id, field, 'Latex');
    await ana.write(id, field, 'Penicillin');
    const sent = await ana.share();
    expect(fateOf((await ben.preview(sent)).patients[0], NO_CHOICES)).toBeUndefined();
    await expect(ben.receive(sent, { way: 'replace' })).rejects.toThrow('not settled');
    await ben.receive(sent, { [field]: answer });
    expect((await ben.record(id))[field]).toBe(result);
    expect(await ben.column('earlierVersion', 'text')).toEqual(versions);
  });

  test('an allergy is preselected over one never recorded, but not over one that was cleared', async () => {
    const [ana, ben, id] = await colleagues();
    await ana.write(id, 'allergies', 'Penicillin');
    const sent = await ana.share();
    await ben.receive(sent);
    expect((await ben.record(id)).allergies).toBe('Penicillin');
    await ben.write(id, 'allergies', '');
    expect((await ben.compare(sent)).clashes).toMatchObject([{ field: 'allergies', preselected: 'mine' }]);
    await expect(ana.receive(await ben.share())).rejects.toThrow('not settled');
  });

  test('each handover field is decided by itself', async () => {
    const [ana, ben, id] = await colleagues();
    await ben.handOver(id, 'summary', 'Settled');
    await ana.handOver(id, 'summary', 'Febrile');
    await ben.handOver(id, 'synthesis', 'Read back');
    await ben.receive(await ana.share(), { summary: 'theirs' });
    const [merged, ...others] = await ben.rows(handover);
    expect([merged, others]).toMatchObject([{ summary: 'Febrile', synthesis: 'Read back', areaId: ben.areaId }, []]);
    expect(Object.keys(merged.editedFrom).sort()).toEqual(['summary', 'synthesis']);
    expect(await ben.column('earlierVersion', 'text')).toEqual(['Settled']);
  });
});

describe('losing text', () => {
  test.each([
    ['Aspirin\nStatin', 'Aspirin\n', true],
    ['15 mg, then 5 mg', '5 mg', true],
    ['25 mg', '5 mg', false],
    ['2.5 mg', '5 mg', false],
    ['K 5.9', 'K 5', false],
    ['K 5. Repeat', 'K 5', true],
    ['12', '1', false],
    ['مستقرة', 'مستقر', false],
  ])('%j contains %j: %s', (whole, part, expected) => expect(contains(whole, part)).toBe(expected));

  test('is kept once unless the winner contains it, and is not a note', async () => {
    const [ana, ben, id] = await colleagues();
    const noteId = await ana.note(id, 'K 5.9');
    const job = { patientId: id, text: 'Repeat K', dueAt: null };
    job.id = await addFollowUp(ana.notebook, id, job);
    await ben.receive(await ana.share());
    await ana.note(id, 'K 5.9, haemolysed', { id: noteId });
    const extended = await ana.share();
    await ben.receive(extended);
    expect(await ben.rows(earlierVersion)).toEqual([]);

    await ben.note(id, 'K 4.1', { id: noteId });
    await editFollowUp(ben.notebook, job, { text: 'ECG', dueAt: null });
    await ben.receive(extended);
    expect(await ben.rows(earlierVersion)).toEqual([]);
    await ana.receive(await ben.share());
    await ana.receive(await ben.share());
    expect(await ana.rows(earlierVersion)).toMatchObject([
      { ownerId: noteId, field: 'body', text: 'K 5.9, haemolysed' },
      { ownerId: job.id, field: 'text', text: 'Repeat K' },
    ]);
    expect(await ben.notebook.read((reader) => readNotes(reader, id))).toMatchObject([{ body: 'K 4.1' }]);
  });
});

describe('nothing comes back or leaves unasked', () => {
  test('done stays done, whichever side is later', async () => {
    const [ana, ben, patientId] = await colleagues();
    const job = { patientId, text: 'Chase CT', dueAt: null };
    job.id = await addFollowUp(ana.notebook, patientId, job);
    await ben.receive(await ana.share());
    await completeFollowUp(ben.notebook, job);
    await editFollowUp(ana.notebook, job, { text: 'Chase CT report', dueAt: null });
    const [fromAna, fromBen] = [await ana.share(), await ben.share()];
    await ben.receive(fromAna, { way: 'replace' });
    await ana.receive(fromBen);
    for (const doctor of [ana, ben]) {
      expect(await doctor.rows(followUp)).toMatchObject([{ text: 'Chase CT report', status: 'done' }]);
    }
  });

  test('a deleted patient needs a tick, under either side’s id, and leaves no text behind', async () => {
    const [ana, ben] = await doctors([{ name: 'Amina', mrn: '001' }], [{ name: 'Amina', mrn: '001' }]);
    await ana.note(ana.id, 'K 5.9');
    const sent = await ana.share();
    await ben.receive(sent);
    const own = await ben.backUp();
    await deletePatient(ben.notebook, ben.id);
    for (const file of [sent, own]) {
      expect((await ben.preview(file)).patients.map(groupOf)).toEqual(['deleted']);
      await ben.receive(file);
    }
    expect(JSON.stringify(await ben.everything())).not.toMatch(/Amina|K 5\.9/);
    await ben.receive(own, { undelete: true });
    expect([await ben.names(), await ben.column('note', 'body')]).toEqual([['Amina'], ['K 5.9']]);
    expect(await ben.column('deletedId', 'id')).toEqual([]);
  });

  test('deleted notes and follow-ups need a tick', async () => {
    const [ana] = await doctors(['Amina']);
    const [patientId, noteId] = [ana.id, await ana.note(ana.id, 'K 5.9')];
    const jobId = await addFollowUp(ana.notebook, patientId, { text: 'ECG', dueAt: null });
    const backup = await ana.backUp();
    await deleteNote(ana.notebook, { id: noteId, patientId });
    await deleteFollowUp(ana.notebook, { id: jobId, patientId });
    expect((await ana.compare(backup)).offers).toMatchObject([{ gist: 'K 5.9' }, { gist: 'ECG' }]);
    const ids = async () => [...(await ana.column('note', 'id')), ...(await ana.column('followUp', 'id'))];
    await ana.receive(backup);
    expect(await ids()).toEqual([]);
    await ana.receive(backup, { tick: ['undelete'] });
    expect(await ids()).toEqual([noteId, jobId]);
  });

  test('a discharge needs a tick, and closes no follow-up without one', async () => {
    const [ana, ben, id] = await colleagues();
    await addFollowUp(ana.notebook, id, { text: 'Shared job', dueAt: null });
    await ben.receive(await ana.share());
    await addFollowUp(ben.notebook, id, { text: 'Own job', dueAt: null });
    await dischargePatient(ana.notebook, id);
    const sent = await ana.backUp();
    await ben.receive(sent, { way: 'merge' });
    expect([(await ben.record(id)).status, await ben.column('followUp', 'status')]).toEqual([
      'active',
      ['open', 'open'],
    ]);
    await ben.receive(sent, { takeStatus: true });
    expect([(await ben.record(id)).status, await ben.column('followUp', 'status')]).toEqual([
      'discharged',
      ['done', 'done'],
    ]);
  });

  test('a readmission needs a tick, and leaves the last stay behind', async () => {
    const [ana, ben] = await doctors([{ name: 'Amina', mrn: '001', bed: 'A1' }], []);
    await ana.write(ana.id, 'medications', 'Warfarin');
    await raiseFlag(ana.notebook, ana.id, 'unstable', 'Bleeding');
    await ana.handOver(ana.id, 'summary', 'Home tomorrow');
    await dischargePatient(ana.notebook, ana.id);
    await ben.write(await ben.add({ name: 'Amina', mrn: '001', bed: 'B2' }), 'problems', 'Fall');
    const sent = await ben.share();
    await ana.receive(sent, { way: 'merge' });
    expect(await ana.names()).toEqual([]);
    await ana.receive(sent, { takeStatus: true });
    expect(await ana.record(ana.id)).toMatchObject({
      status: 'active',
      dischargedAt: null,
      bed: 'B2',
      unstable: false,
      problems: 'Fall',
      medications: 'Warfarin',
      carriedOver: ['medications'],
    });
    expect(await ana.rows(handover)).toEqual([]);
  });

  test('a readmission is ruled out while another active patient has the MRN', async () => {
    const [ana, ben, id] = await colleagues();
    await dischargePatient(ben.notebook, id);
    await ben.add({ name: 'Amina Haddad', mrn: '001' });
    expect((await ben.preview(await ana.share())).patients[0].match).toMatchObject({ id, mrnTaken: true });
  });

  test('an old file doesn’t bring the last stay’s flags or handover back to a readmitted patient', async () => {
    const [ana] = await doctors(['Amina']);
    await raiseFlag(ana.notebook, ana.id, 'unstable', 'Bleeding');
    await ana.write(ana.id, 'medications', 'Warfarin');
    await ana.handOver(ana.id, 'summary', 'Home tomorrow');
    const old = await ana.backUp();
    await dischargePatient(ana.notebook, ana.id);
    await readmitPatient(ana.notebook, ana.id, { areaId: ana.areaId });
    await ana.receive(old, { undelete: true });
    expect(await ana.record(ana.id)).toMatchObject({ unstable: false, carriedOver: ['medications'] });
    expect(await ana.rows(handover)).toEqual([]);
  });
});

test('two doctors who pass a list back and forth have every note once, no patient twice and no pile of versions', async () => {
  const both = [
    { name: 'Amina Haddad', mrn: '001' },
    { name: 'أحمد علي', ageYears: '67' },
  ];
  const [ana, ben] = await doctors([...both, 'Unknown male', 'Unknown male'], both);
  const written = [];
  for (let shift = 0; shift < 10; shift += 1) {
    const [onDuty, next] = shift % 2 === 0 ? [ana, ben] : [ben, ana];
    await onDuty.add(`Admitted on shift ${shift}`);
    for (const { id } of await onDuty.listed()) {
      written.push(`Note ${written.length}`);
      await onDuty.note(id, written.at(-1));
      await onDuty.write(id, 'hospitalCourse', `${(await onDuty.record(id)).hospitalCourse}Shift ${shift}.\n`);
    }
    await next.receive(await onDuty.share());
  }
  for (const [doctor, other] of [
    [ana, ben],
    [ben, ana],
  ]) {
    expect(await doctor.column('patient', 'name')).toHaveLength(14);
    expect(await doctor.column('note', 'body')).toEqual(written.sort());
    expect(await doctor.column('area', 'name')).toEqual(['Ward 5']);
    expect(await doctor.rows(earlierVersion)).toEqual([]);
    expect((await doctor.preview(await other.share())).patients.map(groupOf)).toEqual(Array(14).fill('unchanged'));
  }
});
