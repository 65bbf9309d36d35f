import type { TemporaryFile } from './files';

/** In points. */
export interface PageSetup {
  width: number;
  height: number;
  margin: number;
}

export interface PrintPort {
  /** Null where the platform shows its own print dialog, leaving no file to share. */
  toPdf(html: string, page: PageSetup, fileName: string): Promise<TemporaryFile | null>;
}
