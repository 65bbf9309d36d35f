import type { PrintContext } from '@/documents/document-frame';
import { paperFor } from '@/documents/paper';
import { useWords } from '@/i18n/use-words';
import { madeAt, type Contents } from './contents';

/** Gives a function that sends one of the app's documents to the browser's print dialog. */
export function usePrint(contents: Contents): (html: (context: PrintContext) => string) => void {
  const words = useWords();
  return (html) => {
    const paper = paperFor(new Intl.Locale(navigator.language).region);
    const context = { words, paper, now: new Date(), asOf: madeAt(contents) };
    const frame = document.createElement('iframe');
    frame.sandbox.add('allow-same-origin', 'allow-modals');
    frame.title = words.companion.print.text;
    frame.className = 'invisible fixed top-0 size-0';
    frame.srcdoc = html(context);
    frame.onload = () => frame.contentWindow?.print();
    // Some browsers return from print() before they have read the frame, so each one stays until the next.
    document.querySelector('iframe')?.remove();
    document.body.append(frame);
  };
}
