import { hex } from '@scure/base';
import type { StoragePorts } from '@/ports';
import { purgeLog } from './deletion';
import { migrate, MIGRATIONS, schemaVersion } from './migrations';
import type { Migration } from './migrations/migration';
import { notebookOver, type Notebook, type Writer } from './notebook';
import { databaseKeyItem, databaseName, lastSlot, slotItems, UNFINISHED_SLOT_ITEM } from './slots';

export type OpenProblem = 'missing-key' | 'unreadable' | 'unavailable' | 'newer-version' | 'half-deleted';

export type Opening =
  { phase: 'first-run' } | { phase: 'ready'; notebook: Notebook } | { phase: 'recovery'; problem: OpenProblem };

const PRAGMAS = [
  'journal_mode = WAL',
  'synchronous = FULL',
  // On iOS a plain fsync leaves the write in the drive's cache. Other systems ignore this.
  'fullfsync = ON',
  'secure_delete = ON',
  'temp_store = MEMORY',
  'foreign_keys = ON',
];
const SQLITE_CORRUPT = 11;
const SQLITE_NOTADB = 26;

const recovery = (problem: OpenProblem): Opening => ({ phase: 'recovery', problem });

/** Finds out what this device holds. It never creates a database or a key, and never removes stored data. */
export async function openNotebook(ports: StoragePorts, migrations: Migration[] = MIGRATIONS): Promise<Opening> {
  try {
    const slot = await lastSlot(ports.database);
    if (slot === 0) return { phase: 'first-run' };
    const keyHex = await ports.keyStore.get(databaseKeyItem(slot));
    if (!keyHex) return recovery('missing-key');

    const { notebook, version } = await connect(ports, slot, { keyHex, create: false });
    if (version > 0 && version <= migrations.length) {
      const upgrade = (writer: Writer): Promise<void> => migrate(writer, migrations);
      if (version < migrations.length) await orClose(notebook, notebook.write(upgrade));
      // The app may have been ended between a deletion and its erasure.
      await purgeLog(notebook);
      return { phase: 'ready', notebook };
    }
    await notebook.close();
    if (version > migrations.length) return recovery('newer-version');

    // A file with no schema accepts any key. Unless setup was cut short, it has lost its contents.
    if ((await ports.keyStore.get(UNFINISHED_SLOT_ITEM)) !== String(slot)) return recovery('unreadable');
    await abandonSetup(ports, slot);
    return await openNotebook(ports, migrations);
  } catch (error) {
    return recoveryFrom(error);
  }
}

/** Only SQLite's own verdict counts as damage. Any other failure may pass. */
export function recoveryFrom(error: unknown): Opening {
  const { code } = Object(error) as { code?: unknown };
  return recovery(code === SQLITE_NOTADB || code === SQLITE_CORRUPT ? 'unreadable' : 'unavailable');
}

/** Makes a notebook under a new key, in a new slot. Its schema and what `seed` writes are one transaction. */
export async function createNotebook(
  ports: StoragePorts,
  seed: (writer: Writer, slot: number) => Promise<void>,
): Promise<Notebook> {
  const slot = (await lastSlot(ports.database)) + 1;
  const keyHex = hex.encode(await ports.crypto.randomBytes(32));
  await ports.keyStore.set(UNFINISHED_SLOT_ITEM, String(slot));
  try {
    await ports.keyStore.set(databaseKeyItem(slot), keyHex);
    const { notebook } = await connect(ports, slot, { keyHex, create: true });
    const filled = notebook.write((writer) => migrate(writer, MIGRATIONS).then(() => seed(writer, slot)));
    await orClose(
      notebook,
      filled.then(() => ports.keyStore.remove(UNFINISHED_SLOT_ITEM)),
    );
    await purgeLog(notebook);
    return notebook;
  } catch (error) {
    await abandonSetup(ports, slot);
    throw error;
  }
}

/** The file goes first: without its key it would look like a notebook that needs recovery. */
async function abandonSetup({ database, keyStore }: StoragePorts, slot: number): Promise<void> {
  await database.remove(databaseName(slot));
  for (const item of [...slotItems(slot), UNFINISHED_SLOT_ITEM]) await keyStore.remove(item);
}

async function connect(
  ports: StoragePorts,
  slot: number,
  options: { keyHex: string; create: boolean },
): Promise<{ notebook: Notebook; version: number }> {
  const notebook = notebookOver(await ports.database.open(databaseName(slot), options), ports);
  const version = notebook.read(async (reader) => {
    // The first read is what tests the key, so it comes before anything that could write.
    await reader.execute('SELECT count(*) FROM sqlite_schema');
    for (const pragma of PRAGMAS) await reader.execute(`PRAGMA ${pragma}`);
    return schemaVersion(reader);
  });
  return { notebook, version: await orClose(notebook, version) };
}

async function orClose<Result>(notebook: Notebook, work: Promise<Result>): Promise<Result> {
  try {
    return await work;
  } catch (error) {
    await notebook.close();
    throw error;
  }
}
