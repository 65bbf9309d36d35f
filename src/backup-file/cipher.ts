import type { CryptoPort, Subtle } from '@/ports/crypto';

type Bytes = Uint8Array<ArrayBuffer>;

const KEY_BYTES = 32;
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

export const WRAPPED_KEY_BYTES = NONCE_BYTES + KEY_BYTES + TAG_BYTES;
/** The size of the big-endian length that comes before each chunk. */
export const LENGTH_BYTES = 4;
export const MAX_CHUNK_BYTES = 8 * 1024 * 1024;

/** A chunk's place is its nonce, so a chunk that was moved, dropped or added fails to open. */
export interface ChunkPlace {
  index: number;
  last: boolean;
}

export interface ChunkCipher {
  seal(place: ChunkPlace, plain: Bytes): Promise<Bytes>;
  /** Null if the key, the place, the header or the chunk is not what was sealed. */
  open(place: ChunkPlace, sealed: Bytes): Promise<Bytes | null>;
}

const aesKey = (subtle: Subtle, key: Uint8Array): Promise<CryptoKey> =>
  subtle.importKey('raw', new Uint8Array(key), 'AES-GCM', false, ['encrypt', 'decrypt']);

const bytesOrNull = (opening: Promise<ArrayBuffer>): Promise<Bytes | null> =>
  opening.then(
    (plain) => new Uint8Array(plain),
    () => null,
  );

export async function chunkCipher(subtle: Subtle, fileKey: Bytes, header: Bytes): Promise<ChunkCipher> {
  const key = await aesKey(subtle, fileKey);

  function parameters({ index, last }: ChunkPlace): AesGcmParams {
    const iv = new Uint8Array(NONCE_BYTES);
    new DataView(iv.buffer).setUint32(7, index);
    iv[11] = Number(last);
    return { name: 'AES-GCM', iv, additionalData: header };
  }

  return {
    seal: async (place, plain) => new Uint8Array(await subtle.encrypt(parameters(place), key, plain)),
    open: (place, sealed) => bytesOrNull(subtle.decrypt(parameters(place), key, sealed)),
  };
}

export async function wrapKey(crypto: CryptoPort, verifier: Uint8Array, fileKey: Bytes): Promise<Bytes> {
  const iv = await crypto.randomBytes(NONCE_BYTES);
  const sealed = await crypto.subtle.encrypt({ name: 'AES-GCM', iv }, await aesKey(crypto.subtle, verifier), fileKey);
  return new Uint8Array([...iv, ...new Uint8Array(sealed)]);
}

export async function unwrapKey(subtle: Subtle, verifier: Bytes, wrapped: Uint8Array): Promise<Bytes | null> {
  const parameters = { name: 'AES-GCM', iv: wrapped.slice(0, NONCE_BYTES) };
  return bytesOrNull(subtle.decrypt(parameters, await aesKey(subtle, verifier), wrapped.slice(NONCE_BYTES)));
}
