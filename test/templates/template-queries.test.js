import { deletedId, template } from '@/db/schema';
import { en } from '@/i18n/en';
import { saveNote } from '@/notes/note-queries';
import { changeSettings } from '@/preferences/settings-queries';
import { DEFAULT_TEMPLATES } from '@/templates/default-templates';
import { filledNote, readExportChoices } from '@/templates/export/export-queries';
import { ALL_TODAY, choiceAmong, NO_NOTE, noteOptions } from '@/templates/note-choice';
import {
  addTemplate,
  deleteTemplate,
  duplicateTemplate,
  readTemplates,
  restoreDefaultTemplates,
  saveTemplate,
} from '@/templates/template-queries';
import { rightToLeft } from '../documents/plain-rows';
import { wardOf } from '../support/notebook';

const [DAILY, BRIEF, DISCHARGE] = DEFAULT_TEMPLATES.map(({ id }) => id);
const listed = (notebook, words = en) => notebook.read((reader) => readTemplates(reader, words));
const names = async (notebook, words) => (await listed(notebook, words)).map(({ name }) => name);

test('a default follows the language until it is edited', async () => {
  const { notebook } = await wardOf();
  expect(await listed(notebook)).toMatchObject([DAILY, BRIEF, DISCHARGE].map((id) => ({ id, edited: false })));
  expect((await listed(notebook, rightToLeft))[1]).toMatchObject({ name: 'موجز', body: 'المريض {name}' });

  await saveTemplate(notebook, BRIEF, { name: 'موجزي' }, rightToLeft);
  expect((await listed(notebook))[1]).toMatchObject({ name: 'موجزي', body: 'المريض {name}', edited: true });
});

test('a default from an earlier version takes the present text, unless it was edited', async () => {
  const { notebook } = await wardOf();
  await saveTemplate(notebook, DAILY, { name: 'Mine' }, en);
  await notebook.write(({ db }) => db.update(template).set({ body: 'As it was' }));
  const [daily, , discharge] = await listed(notebook);
  expect([daily.body, discharge.body]).toEqual(['As it was', en.templates.defaults.discharge.body]);
});

test("restoring brings back edited and deleted defaults, and leaves the user's own", async () => {
  const { notebook, rows } = await wardOf();
  const [daily] = await listed(notebook);
  await duplicateTemplate(notebook, daily, en);
  await saveTemplate(notebook, DAILY, { body: 'Changed' }, en);
  await deleteTemplate(notebook, BRIEF);
  expect(await rows(deletedId)).toMatchObject([{ id: BRIEF }]);

  await restoreDefaultTemplates(notebook);
  expect(await listed(notebook)).toMatchObject([
    { body: daily.body, edited: false },
    { id: BRIEF },
    { id: DISCHARGE },
    { name: 'Daily progress (copy)', body: daily.body, kind: 'custom' },
  ]);
  expect(await rows(deletedId)).toEqual([]);
});

test('a late save does not bring a deleted template back, and Undo does', async () => {
  const { notebook } = await wardOf();
  const id = await addTemplate(notebook, ' Referral ', 'Dear colleague');
  const undo = await deleteTemplate(notebook, id);
  await saveTemplate(notebook, id, { body: 'Late' }, en);
  expect(await names(notebook)).toHaveLength(3);
  await undo();
  expect((await listed(notebook))[3]).toMatchObject({ id, name: 'Referral', body: 'Dear colleague' });
});

test('a template always has a name that fits', async () => {
  const { notebook } = await wardOf();
  const longest = 'x'.repeat(120);
  await expect(addTemplate(notebook, ' ')).rejects.toMatchObject({ problems: { text: 'required' } });
  await expect(addTemplate(notebook, `${longest}x`)).rejects.toMatchObject({ problems: { text: 'tooLong' } });
  await saveTemplate(notebook, DAILY, { name: '' }, en);
  await duplicateTemplate(notebook, { name: longest, body: '' }, en);
  expect(await names(notebook)).toEqual(['Untitled template', 'Brief', 'Discharge summary', longest]);
});

test('an export starts from today’s notes, or else the newest, and the last template that still exists', async () => {
  const { notebook, ports, ids } = await wardOf(['Amina Haddad']);
  for (const id of ['older', 'newer']) {
    await saveNote(notebook, { id, patientId: ids[0], kind: 'round', body: `The ${id} note` });
    ports.clock.advance(1000);
  }
  const lastTemplateId = await addTemplate(notebook, 'Short', '{area}: {note}');
  await changeSettings(notebook, { lastTemplateId });
  async function exported(chosen, today = '2027-01-07') {
    const choices = await notebook.read((reader) => readExportChoices(reader, ids[0], en));
    return filledNote(choices, choiceAmong(noteOptions(choices.notes, today, en), chosen), today, en);
  }

  expect((await exported()).text).toBe(
    'Ward 5: Round note · 09:00\nThe older note\n\nRound note · 09:00\nThe newer note',
  );
  expect((await exported(ALL_TODAY, '2027-01-08')).text).toMatch(
    /^Ward 5: The newer note\nThe note is from 7 Jan 2027/,
  );
  expect((await exported('older')).text).toBe('Ward 5: The older note');
  expect((await exported(NO_NOTE)).text).toBe('Ward 5: —');
  await deleteTemplate(notebook, lastTemplateId);
  expect((await exported()).templateName).toBe('Daily progress');
});
