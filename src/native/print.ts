import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';
import type { PageSetup, PrintPort } from '@/ports/print';
import { stampFooters } from './stamp-footers';
import { duringDelivery, temporaryFile } from './temporary-files';

/** The library never answers if its web view fails to load or to lay the document out. */
const TIME_LIMIT_MS = 60_000;

async function printed(html: string, { width, height, margin }: PageSetup): Promise<File> {
  // Only iOS reads these. Android takes its margins from the document's @page rule.
  const margins = { top: margin, right: margin, bottom: margin, left: margin };
  let timer: ReturnType<typeof setTimeout>;
  const { uri } = await Promise.race([
    // Without a zoom, Android prints at the system's text size.
    printToFileAsync({ html, width, height, margins, textZoom: 100 }),
    new Promise<never>(
      (_, reject) => (timer = setTimeout(() => reject(new Error('Printing took too long')), TIME_LIMIT_MS)),
    ),
  ]).finally(() => clearTimeout(timer));
  return new File(uri);
}

async function printedBytes(html: string, page: PageSetup): Promise<Uint8Array> {
  const file = await printed(html, page);
  return file.bytes().finally(() => file.delete());
}

export const print: PrintPort = {
  toPdf: (html, page, fileName, footers) =>
    duringDelivery(async () => {
      if (Platform.OS === 'android') {
        const pdf = await printed(html, page);
        return temporaryFile(fileName, (file) => pdf.moveSync(file));
      }
      // WebKit neither repeats a table's head nor prints in a page's margins.
      const pdf = await stampFooters(await printedBytes(html, page), page.margin, (pages) =>
        printedBytes(footers(pages), { ...page, margin: 0 }),
      );
      return temporaryFile(fileName, (file) => file.write(pdf));
    }),
};
