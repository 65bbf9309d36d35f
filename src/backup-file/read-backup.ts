import { base64 } from '@scure/base';
import type { Subtle } from '@/ports/crypto';
import { canonicalRecoveryKey } from '@/secrets/recovery-key';
import { stretch } from '@/secrets/stretch';
import { BackupError } from './backup-error';
import { chunkCipher, LENGTH_BYTES, MAX_CHUNK_BYTES, unwrapKey, type ChunkCipher } from './cipher';
import { readBytes, readHeaderLine, type BackupHeader, type ReadableFile } from './header';
import { parseJsonLines } from './json';
import { plainPunctuation } from './plain-punctuation';
import { relationCheck } from './relations';
import { acceptLine, asShared, type BackupLine } from './rows';

const RECOVERY_KEY_SHAPE = /^[0-9A-Z]{24}$/;

export interface BackupChunk {
  lines: BackupLine[];
  /** How much of the file has been read, from 0 to 1. */
  fraction: number;
}

export interface OpenBackup<Header = Pick<BackupHeader, 'kind'>> {
  header: Header;
  /** Reads the file afresh on each call. Damage may lie in any chunk, so keep nothing until the last has come. */
  chunks(): AsyncIterable<BackupChunk>;
}

/** Tells what a file claims to be, without a secret. Only opening it proves that. */
export async function readHeader(file: ReadableFile): Promise<BackupHeader> {
  return (await readHeaderLine(file)).header;
}

/** `secret` is a passphrase, a recovery key or a share file's words, as typed. A wrong one is refused here. */
export async function openBackup(
  subtle: Subtle,
  file: ReadableFile,
  secret: string,
): Promise<OpenBackup<BackupHeader>> {
  const { header, bytes } = await readHeaderLine(file);
  const [start, size] = [bytes.length + 1, file.size];
  let relationsHold = false;

  async function openChunk(
    using: ChunkCipher,
    offset: number,
    index: number,
  ): Promise<{ plain: Uint8Array | null; end: number }> {
    const prefix = await readBytes(file, offset, LENGTH_BYTES);
    const length = new DataView(prefix.buffer, prefix.byteOffset).getUint32(0);
    if (length > MAX_CHUNK_BYTES) throw new BackupError('cannotOpen');
    const end = offset + LENGTH_BYTES + length;
    return { plain: await using.open({ index, last: end === size }, await readBytes(file, end - length, length)), end };
  }

  async function fittingCipher(): Promise<ChunkCipher> {
    for (const form of new Set([secret, plainPunctuation(secret)])) {
      const candidate = await chunkCipher(subtle, await fileKey(subtle, header, form), bytes);
      if ((await openChunk(candidate, start, 0)).plain) return candidate;
    }
    throw new BackupError('cannotOpen');
  }

  const cipher = await fittingCipher();

  async function* chunks(): AsyncIterable<BackupChunk> {
    // The check holds every id in memory, and authenticated chunks can't differ from one reading to the next.
    const check = relationsHold ? null : relationCheck(header.kind);
    const facts = { schema: header.schema, dischargedAt: new Map<string, string>() };
    for (let offset = start, index = 0; offset < size; index += 1) {
      const { plain, end } = await openChunk(cipher, offset, index);
      if (!plain) throw new BackupError('cannotOpen');
      const accepted = parseJsonLines(plain, 'invalidRows').map((parsed) => acceptLine(parsed, facts));
      // A share file of schema 1 still holds its sender's ticks.
      const lines = header.kind === 'share' ? accepted.map(asShared) : accepted;
      if (check) lines.forEach(check);
      offset = end;
      yield { lines, fraction: end / size };
    }
    relationsHold = true;
  }

  return { header, chunks };
}

async function fileKey(subtle: Subtle, header: BackupHeader, secret: string): Promise<Uint8Array<ArrayBuffer>> {
  const { kind, salt, recovery } = header;
  const recoveryKey = canonicalRecoveryKey(secret);
  if (recovery && RECOVERY_KEY_SHAPE.test(recoveryKey)) {
    const verifier = await stretch(subtle, recoveryKey, base64.decode(recovery.salt));
    const unwrapped = await unwrapKey(subtle, verifier, base64.decode(recovery.wrappedKey));
    // Otherwise it may be a passphrase that happens to have a recovery key's shape.
    if (unwrapped) return unwrapped;
  }
  return stretch(subtle, kind === 'share' ? canonicalWords(secret) : secret, base64.decode(salt));
}

function canonicalWords(typed: string): string {
  return (typed.toLowerCase().match(/\p{L}+/gu) ?? []).join(' ');
}
