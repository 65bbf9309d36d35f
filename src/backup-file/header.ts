import { base64 } from '@scure/base';
import * as z from 'zod/mini';
import { MIGRATIONS } from '@/db/migrations';
import type { TemporaryFile } from '@/ports/files';
import { PBKDF2_ITERATIONS, SALT_BYTES } from '@/secrets/stretch';
import { BackupError } from './backup-error';
import { WRAPPED_KEY_BYTES } from './cipher';
import { parseJsonLines } from './json';

export type ReadableFile = Pick<TemporaryFile, 'size' | 'read'>;

export const MAX_FILE_BYTES = 1_000_000_000;
const MAX_HEADER_BYTES = 4096;
const NEWLINE = 0x0a;

export const FORMAT = {
  format: 'wardnote-backup',
  version: 1,
  kdf: 'PBKDF2-SHA256',
  iterations: PBKDF2_ITERATIONS,
  schema: MIGRATIONS.length,
} as const;

function decodedLength(encoded: string): number | null {
  try {
    return base64.decode(encoded).length;
  } catch {
    return null;
  }
}

const encodedBytes = (length: number) => z.string().check(z.refine((encoded) => decodedLength(encoded) === length));

const newerIn = (field: 'version' | 'schema') =>
  z.object({ format: z.literal(FORMAT.format), [field]: z.number().check(z.gt(FORMAT[field])) });
const NEWER = z.union([newerIn('version'), newerIn('schema')]);

const HEADER = z.object({
  format: z.literal(FORMAT.format),
  version: z.literal(FORMAT.version),
  kind: z.enum(['full', 'share']),
  kdf: z.literal(FORMAT.kdf),
  iterations: z.literal(FORMAT.iterations),
  salt: encodedBytes(SALT_BYTES),
  createdAt: z.iso.datetime({ offset: true }),
  appVersion: z.optional(z.string()),
  schema: z._default(z.int().check(z.gte(1), z.lte(FORMAT.schema)), 1),
  recovery: z.nullish(z.object({ salt: encodedBytes(SALT_BYTES), wrappedKey: encodedBytes(WRAPPED_KEY_BYTES) })),
});

export type BackupHeader = z.output<typeof HEADER>;
export type BackupKind = BackupHeader['kind'];

/** The header, and its exact bytes, which every chunk authenticates. */
export async function readHeaderLine(
  file: ReadableFile,
): Promise<{ header: BackupHeader; bytes: Uint8Array<ArrayBuffer> }> {
  if (file.size > MAX_FILE_BYTES) throw new BackupError('tooLarge');
  const start = await readBytes(file, 0, Math.min(file.size, MAX_HEADER_BYTES + 1));
  const bytes = start.slice(0, Math.max(start.indexOf(NEWLINE), 0));
  const [parsed] = parseJsonLines(bytes, 'cannotOpen');
  const result = HEADER.safeParse(parsed);
  if (!result.success) throw new BackupError(NEWER.safeParse(parsed).success ? 'newerVersion' : 'cannotOpen');
  return { header: result.data, bytes };
}

/** Refuses a file that ends too soon. */
export async function readBytes(file: ReadableFile, offset: number, length: number): Promise<Uint8Array<ArrayBuffer>> {
  if (length === 0 || offset + length > file.size) throw new BackupError('cannotOpen');
  const bytes = await file.read(offset, length).catch(() => null);
  if (bytes?.length !== length) throw new BackupError('unreadable');
  return bytes;
}
