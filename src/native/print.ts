import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import type { PrintPort } from '@/ports/print';
import { duringDelivery, temporaryFile } from './temporary-files';

export const print: PrintPort = {
  toPdf: (html, { width, height, margin }, fileName) =>
    duringDelivery(async () => {
      // Only iOS reads these. Android takes its margins from the document's @page rule.
      const margins = { top: margin, right: margin, bottom: margin, left: margin };
      const { uri } = await printToFileAsync({ html, width, height, margins });
      return temporaryFile(fileName, (file) => new File(uri).moveSync(file));
    }),
};
