import type { TemporaryFile } from './files';

/** The system share sheet. It doesn't report whether anything was sent. */
export interface SharePort {
  text(text: string): Promise<void>;
  /** Takes the file over, and deletes it once the receiver has had time to read it or the share has failed. */
  file(file: TemporaryFile, mimeType: string): Promise<void>;
}
