import type { Notebook, Reader } from '@/db/notebook';
import { settings, type Settings, type Views } from '@/db/schema';

export async function readSettings({ db }: Reader): Promise<Settings> {
  const [row] = await db.select().from(settings);
  if (!row) throw new Error('The notebook has no settings');
  return row;
}

export async function changeSettings(notebook: Notebook, changes: Partial<Settings>): Promise<void> {
  await notebook.write(({ db }) => db.update(settings).set(changes), ['settings']);
}

export async function changeViews(notebook: Notebook, change: (before: Views) => Views): Promise<void> {
  await notebook.write(
    async (writer) => {
      const { views } = await readSettings(writer);
      await writer.db.update(settings).set({ views: { ...views, ...change(views) } });
    },
    ['settings'],
  );
}
