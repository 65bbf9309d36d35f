import { Drafts } from '@/autosave/drafts';
import { note } from '@/db/schema';
import { en } from '@/i18n/en';
import { NoteDraft } from '@/notes/note-draft';
import { readNewestNotes, readNotesToEdit, saveNote } from '@/notes/note-queries';
import { dischargePatient } from '@/patients/discharge';
import { readmitPatient } from '@/patients/readmit';
import { addLines, saveField } from '@/patients/record';
import { readNoteStarts } from '@/round/note/note-starts';
import { recordParts } from '@/round/note/record-lines';
import { quickPorts } from '../fakes/quick-ports';
import { wardOf } from '../support/notebook';

async function stayOf(kinds) {
  const ward = await wardOf([{ name: 'Amina', allergies: 'Latex' }], quickPorts());
  const [patientId] = ward.ids;
  for (const [index, [day, kind]] of kinds.entries()) {
    ward.ports.clock.set(new Date(2027, 0, day, 9).getTime());
    await saveNote(ward.notebook, {
      id: `n${index}`,
      patientId,
      kind,
      title: null,
      body: `${kind} ${index}`,
      copiedFromId: `n${index - 1}`,
    });
  }
  return { ...ward, patientId };
}

test('a page reads every note of today, and of a long history only the last', async () => {
  const history = Array.from({ length: 30 }, (_, day) => [day + 1, 'round']);
  const read = async (kinds) => {
    const { notebook, patientId } = await stayOf(kinds);
    return notebook.read((reader) => readNewestNotes(reader, patientId));
  };
  expect(await read(history)).toMatchObject({
    total: 30,
    newest: [{ id: 'n29', source: { body: 'round 28' } }, { id: 'n28' }],
  });
  expect((await read(Array(9).fill([1, 'event']))).newest).toHaveLength(9);
});

test('a new note is prefilled from a phone call, with the last round note at hand', async () => {
  const { notebook, patientId, listed } = await stayOf([
    [6, 'round'],
    [7, 'round'],
    [7, 'custom'],
    [8, 'event'],
  ]);
  expect(await notebook.read((reader) => readNotesToEdit(reader, patientId, 'new'))).toMatchObject([
    { id: 'n3' },
    { id: 'n1' },
  ]);
  expect((await listed())[0].notedOn).toBe('2027-01-08');
});

test('a note that starts from a template is filed only by an edit or by Done', async () => {
  const { notebook, patientId, rows } = await stayOf([]);
  const [start] = await notebook.read((reader) => readNoteStarts(reader, patientId, en));
  const draft = new NoteDraft(notebook, new Drafts(), { id: 'new', patientId }, []);
  draft.startFrom(start);
  await draft.leave();
  expect(await rows(note)).toEqual([]);
  await draft.confirm();
  expect(await rows(note)).toMatchObject([{ body: expect.stringContaining('Amina'), copiedFromId: null }]);
});

test('lines join the end of the hospital course, and Undo leaves a later edit alone', async () => {
  const { notebook, patientId, record } = await stayOf([]);
  await saveField(notebook, patientId, 'hospitalCourse', 'Admitted.\n');
  const undo = await addLines(notebook, patientId, 'hospitalCourse', '7 Jan 2027: Stop: warfarin');
  expect((await record(patientId)).hospitalCourse).toBe('Admitted.\n7 Jan 2027: Stop: warfarin');
  await saveField(notebook, patientId, 'hospitalCourse', 'Rewritten');
  await expect(undo()).rejects.toThrow('changedSince');
});

test('a line of the record keeps its heading and its stay, and allergies given at readmission are the new stay’s', async () => {
  const { notebook, areaId, patientId, record } = await stayOf([]);
  await saveField(notebook, patientId, 'medications', 'Held:\n- ramipril');
  await dischargePatient(notebook, patientId);
  await readmitPatient(notebook, patientId, { areaId, allergies: 'Latex\nPenicillin' });
  const patient = await record(patientId);
  const [medications] = recordParts({ patient, followUps: { current: [] }, results: [] }, new Date(), en);
  expect(medications.lines).toEqual(['Held: ramipril (From the last admission)']);
  expect(patient).toMatchObject({ allergies: 'Latex\nPenicillin', carriedOver: ['medications'] });
});
