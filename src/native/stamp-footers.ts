import { PDFDocument } from 'pdf-lib';

/**
 * Sets the top strip of each page that `printFooters` gives at the foot of the same page of `pdf`. The footers come
 * from the print engine because it can shape Arabic.
 */
export async function stampFooters(
  pdf: Uint8Array,
  strip: number,
  printFooters: (pages: number) => Promise<Uint8Array>,
): Promise<Uint8Array> {
  const stamped = await PDFDocument.load(pdf, { updateMetadata: false });
  const sources = (await PDFDocument.load(await printFooters(stamped.getPageCount()))).getPages();
  const strips = sources.map((source) => {
    const { width, height } = source.getSize();
    return { left: 0, right: width, top: height, bottom: height - strip };
  });
  const footers = await stamped.embedPages(sources, strips);
  stamped.getPages().forEach((page, index) => page.drawPage(footers[index]!));
  return stamped.save();
}
