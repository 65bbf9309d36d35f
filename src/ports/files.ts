/** A file in the app's temporary folders. */
export interface TemporaryFile {
  readonly uri: string;
  readonly name: string;
  readonly size: number;
  /** Gives fewer bytes only at the end of the file. */
  read(offset: number, length: number): Promise<Uint8Array<ArrayBuffer>>;
  remove(): Promise<void>;
}

export interface WritableFile extends TemporaryFile {
  append(bytes: Uint8Array<ArrayBuffer>): Promise<void>;
}

export interface FilesPort {
  create(name: string): Promise<WritableFile>;
  /** A temporary copy of the file that the user picks, or null if they cancel. The caller removes it. */
  pick(): Promise<TemporaryFile | null>;
  /** Deletes leftovers, sparing files that are still in use or that a receiving app may still be reading. */
  sweep(): Promise<void>;
  /** Deletes every temporary file. */
  clear(): Promise<void>;
}
