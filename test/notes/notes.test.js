import { Drafts } from '@/autosave/drafts';
import { note } from '@/db/schema';
import { NoteDraft } from '@/notes/note-draft';
import { readNotes, saveNote } from '@/notes/note-queries';
import { passagesOf, recentNotes } from '@/notes/note-reading';
import { deletePatient } from '@/patients/delete-patients';
import { colleagues } from '../backup-import/doctors';
import { wardOf } from '../support/notebook';

const EARLIER = 'Plan: IV fluids';

/** The editor, open on note `id`, for a patient whose one note is "earlier" unless `alone`. */
async function editing(id, { alone } = {}) {
  const ward = await wardOf(['Amina']);
  const { notebook } = ward;
  const [patientId] = ward.ids;
  if (!alone)
    await saveNote(notebook, {
      id: 'earlier',
      patientId,
      kind: 'event',
      title: null,
      body: EARLIER,
      copiedFromId: null,
    });
  const drafts = new Drafts();
  const draft = new NoteDraft(
    notebook,
    drafts,
    { id, patientId },
    await notebook.read((reader) => readNotes(reader, patientId)),
  );
  function type(body) {
    drafts.edit(draft.target, body);
    draft.noteTyping(body);
  }
  return { ...ward, drafts, draft, type, bodies: async () => (await ward.rows(note)).map(({ body }) => body) };
}

test('a first note starts empty, and "K 5.9" is kept on leaving at once', async () => {
  const { draft, type, bodies } = await editing('new', { alone: true });
  expect(draft.opened.body).toBe('');
  type('K 5.9');
  await draft.leave();
  expect(await bodies()).toEqual(['K 5.9']);
});

test('a new note copies the newest of any type, and going back from the untouched copy files nothing', async () => {
  const { draft, bodies } = await editing('new');
  expect(draft.opened).toMatchObject({ body: EARLIER, kind: 'round', copiedFromId: 'earlier' });
  draft.setKind('followup');
  await draft.leave();
  expect(await bodies()).toEqual([EARLIER]);
});

test('a stray key that is taken back leaves the copy untouched', async () => {
  const { draft, drafts, type, bodies } = await editing('new');
  type(`${EARLIER}x`);
  await drafts.flush();
  type(EARLIER);
  expect(await draft.leave()).toBeNull();
  expect(await bodies()).toEqual([EARLIER]);
});

test('Done files an untouched copy, once however often it is tapped', async () => {
  const { draft, bodies } = await editing('new');
  await Promise.all([draft.confirm(), draft.confirm()]);
  await draft.leave();
  expect(await bodies()).toEqual([EARLIER, EARLIER]);
});

test('Start blank drops the copy, and a custom title is kept', async () => {
  const { draft, type, rows } = await editing('new');
  draft.startFrom();
  draft.setKind('custom');
  type('Son updated');
  draft.setTitle('Family meeting');
  await draft.leave();
  expect((await rows(note))[1]).toMatchObject({
    kind: 'custom',
    title: 'Family meeting',
    body: 'Son updated',
    copiedFromId: null,
    noteDate: '2027-01-07',
  });
});

test('an emptied note is discarded on leaving, and Undo brings back what it said', async () => {
  const { draft, type, bodies } = await editing('earlier');
  type(' \n');
  const undo = await draft.leave();
  expect(await bodies()).toEqual([]);
  await undo();
  expect(await bodies()).toEqual([EARLIER]);
});

test('Undo after Delete restores even the last unsaved words', async () => {
  const { draft, type, bodies } = await editing('earlier');
  type('Last words');
  const undo = await draft.delete();
  await draft.leave();
  expect(await bodies()).toEqual([]);
  await undo();
  expect(await bodies()).toEqual(['Last words']);
});

test('a save that outlives its patient ends quietly', async () => {
  const { notebook, ids, drafts, type, bodies } = await editing('new');
  await deletePatient(notebook, ids[0]);
  type('Late');
  expect([await drafts.flush(), await bodies()]).toEqual([true, []]);
});

test('a note stays in view for 12 hours, past midnight', () => {
  const written = { noteDate: '2027-01-07', createdAt: new Date('2027-01-07T22:00').toISOString() };
  expect(
    ['2027-01-08T00:30', '2027-01-08T10:00', '2027-01-08T10:01'].map(
      (time) => recentNotes([written], new Date(time)).length > 0,
    ),
  ).toEqual([true, true, false]);
});

test('lines that were copied and left unchanged are told from new ones', () => {
  const source = { id: 'a', body: 'Febrile\nChest clear\nPlan: fluids' };
  expect(
    passagesOf({ body: 'Afebrile\nChest clear\nPlan: fluids\nHome', copiedFromId: 'a' }, [source], 'ltr'),
  ).toMatchObject([
    { text: 'Afebrile', carried: false },
    { text: 'Chest clear\nPlan: fluids', carried: true },
    { text: 'Home', carried: false },
  ]);
  expect(passagesOf({ body: 'Chest clear', copiedFromId: null }, [source], 'ltr')).toMatchObject([
    { text: 'Chest clear', carried: false },
  ]);
});

test('a title past its limit holds up Done, so that it is never cut', async () => {
  const { draft } = await editing('earlier');
  expect([draft.setTitle('t'.repeat(121)), await draft.confirm()]).toEqual([false, false]);
  expect([draft.setTitle('t'.repeat(120)), await draft.confirm()]).toEqual([true, true]);
});

test('Undo after Delete stores no text past the limit', async () => {
  const { draft, rows } = await editing('earlier');
  draft.noteTyping('x'.repeat(200_001));
  await (
    await draft.delete()
  )();
  expect(await rows(note)).toMatchObject([{ body: EARLIER }]);
});

describe('what a force-quit would leave', () => {
  test.each([
    ['a letter typed and deleted', ({ type }) => [() => type(`${EARLIER}x`), () => type(EARLIER)]],
    ['a stray Return', ({ type }) => [() => type(`${EARLIER}\n`)]],
    [
      'a letter of title',
      ({ draft }) => [() => draft.setKind('custom'), () => draft.setTitle('F'), () => draft.setKind('round')],
    ],
    ['a copy that is rubbed out', ({ type }) => [() => type('Plan: IV'), () => type('')]],
  ])('%s files no copy', async (_, stepsFor) => {
    const editor = await editing('new');
    for (const step of stepsFor(editor)) {
      step();
      await editor.drafts.flush();
    }
    expect(await editor.bodies()).toEqual([EARLIER]);
  });

  test('a filed note that is cleared is still there, whole', async () => {
    const { drafts, type, bodies } = await editing('earlier');
    for (const body of ['Plan: IV', '']) {
      type(body);
      await drafts.flush();
    }
    expect(await bodies()).toEqual([EARLIER]);
  });
});

test('a title with no text is not called filed, and leaving it is asked about', async () => {
  const { draft } = await editing('new', { alone: true });
  draft.setKind('custom');
  draft.setTitle('Family meeting');
  expect([draft.unfiled(), draft.hasTitleAlone()]).toEqual(['blank', true]);
});

test.each(['2028-01-07T09:00', '2026-01-07T09:00'])(
  'a note written with the clock at %s keeps its place',
  async (wrong) => {
    const [ana, ben, id] = await colleagues();
    const bodies = async ({ notebook }) =>
      (await notebook.read((reader) => readNotes(reader, id))).map(({ body }) => body);
    const first = await ana.note(id, 'start warfarin');
    ana.ports.clock.set(wrong);
    await ana.note(id, 'continue warfarin');
    ana.ports.clock.set('2027-01-07T10:00');
    await ana.note(id, 'warfarin stopped');
    await ana.note(id, 'start warfarin 5 mg', { id: first });
    await ben.receive(await ana.share());
    await ben.note(id, 'start apixaban');
    await ana.receive(await ben.share());
    const expected = ['start apixaban', 'warfarin stopped', 'continue warfarin', 'start warfarin 5 mg'];
    expect([await bodies(ana), await bodies(ben)]).toEqual([expected, expected]);
  },
);

test('a note dated next year is not one of today’s, now or then', () => {
  const on = (noteDate) => ({ noteDate, createdAt: new Date(`${noteDate}T09:00`).toISOString() });
  const notes = [on('2027-01-07'), on('2028-01-07')];
  expect(['2027-01-07T10:00', '2028-01-07T10:00'].map((time) => recentNotes(notes, new Date(time)))).toEqual([
    [notes[0]],
    [],
  ]);
});

test('a new line of numbers goes on in the direction of its carried heading', () => {
  const source = { id: 'a', body: 'الهيموغلوبين' };
  expect(passagesOf({ body: 'الهيموغلوبين\n11.2  9.4', copiedFromId: 'a' }, [source], 'ltr')[1].continuing).toBe('rtl');
});
