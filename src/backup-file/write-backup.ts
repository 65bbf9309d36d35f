import { base64 } from '@scure/base';
import type { Ports } from '@/ports';
import type { WritableFile } from '@/ports/files';
import type { RecoveryVerifier } from '@/secrets/recovery-key';
import { SALT_BYTES, stretch } from '@/secrets/stretch';
import { BackupError } from './backup-error';
import { chunkCipher, LENGTH_BYTES, wrapKey } from './cipher';
import { FORMAT, MAX_FILE_BYTES, type BackupHeader } from './header';
import { asShared, type BackupLine } from './rows';

/** In characters, which take at most three bytes each. */
const CHUNK_TARGET = 1024 * 1024;

export type Sealing = { passphrase: string } & ({ kind: 'share' } | { kind: 'full'; recovery: RecoveryVerifier });

export interface BackupWriter {
  /** Parents must come before their children. */
  add(lines: readonly BackupLine[]): Promise<void>;
  /** Seals the last chunk, without which the file won't open. */
  finish(): Promise<void>;
}

export async function startBackup(
  { crypto, clock, device }: Pick<Ports, 'crypto' | 'clock' | 'device'>,
  file: Pick<WritableFile, 'size' | 'append'>,
  sealing: Sealing,
): Promise<BackupWriter> {
  // Nonces are counted from zero, which is safe only because no two files share a salt, and so a key.
  const salt = await crypto.randomBytes(SALT_BYTES);
  const fileKey = await stretch(crypto.subtle, sealing.passphrase, salt);
  const header: BackupHeader = {
    ...FORMAT,
    kind: sealing.kind,
    salt: base64.encode(salt),
    createdAt: clock.now().toISOString(),
    appVersion: device.appVersion,
  };
  if (sealing.kind === 'full') {
    const wrapped = await wrapKey(crypto, base64.decode(sealing.recovery.verifier), fileKey);
    header.recovery = { salt: sealing.recovery.salt, wrappedKey: base64.encode(wrapped) };
  }

  const encoder = new TextEncoder();
  const headerLine = JSON.stringify(header);
  const cipher = await chunkCipher(crypto.subtle, fileKey, encoder.encode(headerLine));
  await file.append(encoder.encode(`${headerLine}\n`));
  let [pending, index] = ['', 0];

  async function sealPending(last: boolean): Promise<void> {
    const sealed = await cipher.seal({ index: index++, last }, encoder.encode(pending));
    pending = '';
    const prefix = new Uint8Array(LENGTH_BYTES);
    new DataView(prefix.buffer).setUint32(0, sealed.length);
    await file.append(prefix);
    await file.append(sealed);
    if (file.size > MAX_FILE_BYTES) throw new BackupError('tooLarge');
  }

  return {
    async add(lines) {
      for (const line of lines) {
        const text = `${JSON.stringify(sealing.kind === 'share' ? asShared(line) : line)}\n`;
        if (pending && pending.length + text.length > CHUNK_TARGET) await sealPending(false);
        pending += text;
      }
    },
    finish: () => sealPending(true),
  };
}
