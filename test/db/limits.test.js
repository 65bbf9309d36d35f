import { addArea, renameArea } from '@/areas/area-queries';
import { Drafts } from '@/autosave/drafts';
import { WRITTEN_FIELDS } from '@/db/schema';
import { saveEdit } from '@/handover/edits';
import { raiseFlag } from '@/patients/record';
import { TEXT_FIELDS } from '@/tables/patient-fields';
import { addTemplate } from '@/templates/template-queries';
import { LIMITS } from '@/text/limits';
import { colleagues, doctors } from '../backup-import/doctors';
import { addFollowUp } from '../support/follow-ups';
import { blockOf } from '../support/notebook';

/** Each short text: its limit as the manual gives it, and how it is stored. */
const SHORT_TEXTS = [
  [60, ({ notebook }, text) => addArea(notebook, text)],
  [60, ({ notebook, areaId }, text) => renameArea(notebook, areaId, `W${text.slice(1)}`)],
  [120, ({ add }, name) => add({ name })],
  [60, ({ add }, mrn) => add({ name: 'Sam', mrn })],
  [30, ({ add }, bed) => add({ name: 'Sam', bed })],
  [1000, ({ add }, diagnosis) => add({ name: 'Sam', diagnosis })],
  [200, ({ notebook, id }, text) => raiseFlag(notebook, id, 'unstable', text)],
  [300, ({ notebook, id }, text) => addFollowUp(notebook, id, { text, dueAt: null })],
  [120, ({ notebook }, text) => addTemplate(notebook, text)],
];

async function autosaves(text, save) {
  const drafts = new Drafts();
  drafts.edit({ key: 'text', save }, text);
  return drafts.flush();
}

test.each([
  ['Arabic ligatures, which take three bytes', 'ﻻ', 200_000],
  ['control characters, which take six', '\x01', 100_000],
])(
  'every text at its limit in %s is stored, backed up and restored, and one more is refused',
  async (_, letter, most) => {
    const [ana, ben] = await doctors(['Amina'], []);
    const { notebook, id } = ana;
    for (const [limit, store] of SHORT_TEXTS) {
      await expect(store(ana, letter.repeat(limit + 1))).rejects.toThrow('tooLong');
      await store(ana, letter.repeat(limit));
    }

    const entry = async (field) => (await blockOf(notebook, id)).entries[field];
    const longTexts = [
      ...TEXT_FIELDS.map((field) => (text) => ana.write(id, field, text)),
      ...WRITTEN_FIELDS.map((field) => async (text) => saveEdit(notebook, await entry(field), text)),
      (text) => ana.note(id, text, { title: letter.repeat(LIMITS.noteTitle) }),
      (text) => addTemplate(notebook, 'Long', text),
    ];
    for (const save of longTexts) {
      expect([await autosaves(letter.repeat(most + 1), save), await autosaves(letter.repeat(most), save)]).toEqual([
        false,
        true,
      ]);
    }

    await ben.receive(await ana.backUp());
    const [stored, restored] = [await ana.everything(), await ben.everything()];
    expect((await ben.record(id)).hospitalCourse).toHaveLength(most);
    for (const table of ['patient', 'note', 'followUp', 'handover', 'template'])
      expect(restored[table]).toEqual(stored[table]);
  },
);

test('Both makes no text past the limit, and loses neither side', async () => {
  const [ana, ben, id] = await colleagues();
  const [mine, theirs] = ['a', 'b'].map((letter) => letter.repeat(LIMITS.longText));
  await ana.write(id, 'allergies', mine);
  await ben.write(id, 'allergies', theirs);
  await expect(ana.receive(await ben.share(), { allergies: 'both' })).rejects.toThrow('not settled');
  await ana.receive(await ben.share(), { allergies: 'mine' });
  expect(await ana.everything()).toMatchObject({ patient: [{ allergies: mine }], earlierVersion: [{ text: theirs }] });
});
