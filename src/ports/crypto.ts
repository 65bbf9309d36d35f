export type Subtle = Pick<SubtleCrypto, 'importKey' | 'deriveBits' | 'encrypt' | 'decrypt'>;

export interface CryptoPort {
  randomBytes(count: number): Promise<Uint8Array<ArrayBuffer>>;
  newId(): string;
  subtle: Subtle;
}
