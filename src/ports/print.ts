import type { TemporaryFile } from './files';

/** In points. */
export interface PageSetup {
  width: number;
  height: number;
  margin: number;
}

export interface PrintPort {
  /**
   * Null where the platform shows its own print dialog, leaving no file to share. Where the engine neither repeats a
   * heading nor numbers pages, the top strip of each page of `footers` goes into the bottom margin of that page.
   */
  toPdf(
    html: string,
    page: PageSetup,
    fileName: string,
    footers: (pages: number) => string,
  ): Promise<TemporaryFile | null>;
}
