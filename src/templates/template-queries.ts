import { eq, not, sql } from 'drizzle-orm/sql';
import { forgetDeleted, rememberDeleted } from '@/db/deletion';
import { editTime } from '@/db/edit-time';
import type { Notebook, Reader, Undo, Writer } from '@/db/notebook';
import { template, TEMPLATE_KINDS, type Template } from '@/db/schema';
import { templates as english } from '@/i18n/en/templates';
import type { Words } from '@/i18n/words';
import { accept, requiredText } from '@/text/input-rules';
import { LIMITS } from '@/text/limits';
import { isBlank } from '@/text/typed-text';
import { DEFAULT_TEMPLATES, inLanguage } from './default-templates';

export const TEMPLATE_NAME_LIMIT: number = LIMITS.noteTitle;

/** Writes the three defaults as new, over any edits to them. */
export async function seedDefaultTemplates(writer: Writer): Promise<void> {
  for (const { id, kind } of DEFAULT_TEMPLATES) {
    const content = { ...english.defaults[kind], kind, edited: false, headed: true, updatedAt: writer.at };
    await writer.db
      .insert(template)
      .values({ ...content, id, createdAt: writer.at })
      .onConflictDoUpdate({ target: template.id, set: content });
    await forgetDeleted(writer, [id]);
  }
}

export function restoreDefaultTemplates(notebook: Notebook): Promise<void> {
  return notebook.write(seedDefaultTemplates, ['templates']);
}

/** The defaults first, then the user's own from oldest to newest. */
export async function readTemplates({ db }: Reader, words: Words): Promise<Template[]> {
  const rows = await db
    .select()
    .from(template)
    .orderBy(template.createdAt, sql`rowid`);
  return TEMPLATE_KINDS.flatMap((kind) => rows.filter((row) => row.kind === kind)).map((row) => inLanguage(row, words));
}

export async function addTemplate(notebook: Notebook, typedName: string, body = '', headed = true): Promise<string> {
  const name = accept(requiredText(TEMPLATE_NAME_LIMIT), typedName);
  return notebook.write(
    async ({ db, at, newId }) => {
      const id = newId();
      await db
        .insert(template)
        .values({ id, name, body, kind: 'custom', edited: true, headed, createdAt: at, updatedAt: at });
      return id;
    },
    ['templates'],
  );
}

export function duplicateTemplate(notebook: Notebook, { name, body, headed }: Template, words: Words): Promise<string> {
  const copyName = words.templates.copyName(name);
  return addTemplate(notebook, copyName.length > TEMPLATE_NAME_LIMIT ? name : copyName, body, headed);
}

/** The first edit to a default fixes both its name and its text in the language that they were shown in. */
export function saveTemplate(
  notebook: Notebook,
  id: string,
  changes: Partial<Pick<Template, 'name' | 'body'>>,
  words: Words,
): Promise<void> {
  return notebook.write(
    async ({ db, at }) => {
      const [before] = await db.select().from(template).where(eq(template.id, id));
      if (!before) return;
      const { name, body } = { ...inLanguage(before, words), ...changes };
      const updatedAt = editTime(at, before.updatedAt);
      await db
        .update(template)
        .set({ name: isBlank(name) ? words.templates.untitled : name.trim(), body, edited: true, updatedAt })
        .where(eq(template.id, id));
    },
    ['templates'],
  );
}

export async function setTemplateHeading(notebook: Notebook, id: string, headed: boolean): Promise<void> {
  await notebook.write(({ db }) => db.update(template).set({ headed }).where(eq(template.id, id)), ['templates']);
}

export async function deleteTemplate(notebook: Notebook, id: string): Promise<Undo> {
  const [deleted] = await notebook.write(
    async (writer) => {
      await rememberDeleted(writer, [id]);
      return writer.db.delete(template).where(eq(template.id, id)).returning();
    },
    ['templates'],
  );
  return () =>
    notebook.write(
      async (writer) => {
        if (!deleted) return;
        await writer.db
          .insert(template)
          .values(deleted)
          .onConflictDoUpdate({ target: template.id, set: deleted, setWhere: not(template.edited) });
        await forgetDeleted(writer, [id]);
      },
      ['templates'],
    );
}
