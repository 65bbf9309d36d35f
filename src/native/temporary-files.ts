import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode, Paths, type FileHandle } from 'expo-file-system';
import type { WritableFile } from '@/ports/files';
import { RoundbookDevice } from '../../modules/roundbook-device';

// All in the cache, since Android can't share from its no-backup folder.
const OWN_FOLDER = 'Temporary';
const LIBRARY_FOLDERS = ['Print', 'DocumentPicker'];

/** Each file has a folder to itself, so that it can keep its name. These are the folders still in use. */
const inUse = new Set<string>();
let deliveries = 0;

function erase(entry: Directory | File): void {
  if (entry.exists) entry.delete();
}

function withHandle<Result>(file: File, mode: FileMode, work: (handle: FileHandle) => Result): Result {
  const handle = file.open(mode);
  try {
    return work(handle);
  } finally {
    handle.close();
  }
}

/** `fill` puts the file in place. It is spared by sweeps until it is removed. */
export function temporaryFile(name: string, fill: (file: File) => void): WritableFile {
  const id = randomUUID();
  const folder = new Directory(Paths.cache, OWN_FOLDER, id);
  folder.create({ intermediates: true });
  RoundbookDevice.excludeFromBackup?.(folder.uri);
  const file = new File(folder, name);
  fill(file);
  inUse.add(id);
  return {
    uri: file.uri,
    name,
    get size() {
      return file.size;
    },
    read: async (offset, length) =>
      withHandle(file, FileMode.ReadOnly, (handle) => {
        handle.offset = offset;
        return handle.readBytes(length);
      }),
    // Unlike `File.write`, a handle finishes a partial write and reports a full disk as an ordinary error.
    append: async (bytes) => withHandle(file, FileMode.Append, (handle) => handle.writeBytes(bytes)),
    async remove() {
      inUse.delete(id);
      erase(folder);
    },
  };
}

/** Spares the libraries' folders while one is writing there: closing the picker is itself a return to the app. */
export async function duringDelivery<Result>(work: () => Promise<Result>): Promise<Result> {
  deliveries += 1;
  try {
    return await work();
  } finally {
    deliveries -= 1;
  }
}

/** One entry that can't be deleted doesn't save the others. */
async function empty(folderNames: string[]): Promise<void> {
  const entries = folderNames
    .map((name) => new Directory(Paths.cache, name))
    .flatMap((folder) => (folder.exists ? folder.list() : []));
  await Promise.all(entries.filter(({ name }) => !inUse.has(name)).map(async (entry) => erase(entry)));
}

export function sweep(): Promise<void> {
  return empty(deliveries > 0 ? [OWN_FOLDER] : [OWN_FOLDER, ...LIBRARY_FOLDERS]);
}

export function clear(): Promise<void> {
  inUse.clear();
  return empty([OWN_FOLDER, ...LIBRARY_FOLDERS]);
}
