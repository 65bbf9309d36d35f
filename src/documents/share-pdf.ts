import { lightFormat } from 'date-fns/lightFormat';
import type { Words } from '@/i18n/words';
import type { Ports } from '@/ports';
import type { PrintContext } from './document-frame';
import { footersHtml } from './footers-html';
import { paperFor } from './paper';

/** A file is named by its kind and time alone, since other apps show and keep file names. */
type DocumentKind = 'handover' | 'patient-list' | 'note';

export async function sharePdf(
  { clock, device, print, share }: Pick<Ports, 'clock' | 'device' | 'print' | 'share'>,
  kind: DocumentKind,
  words: Words,
  toHtml: (context: PrintContext) => string,
  landscape = false,
): Promise<void> {
  const [now, upright] = [clock.now(), paperFor(device.region())];
  const paper = landscape ? { ...upright, width: upright.height, height: upright.width } : upright;
  const fileName = `${kind}-${lightFormat(now, 'yyyy-MM-dd-HHmm')}.pdf`;
  const context = { words, now, paper };
  const html = toHtml(context);
  const file = await print.toPdf(html, paper, fileName, (pages) => footersHtml(html, pages, context));
  if (file) await share.file(file, 'application/pdf');
}
