import type { PrintPort } from '@/ports/print';

/** Opens the document in a window of its own, with the browser's print dialog, which can save a PDF. */
export const print: PrintPort = {
  async toPdf(html) {
    const url = URL.createObjectURL(new Blob([html], { type: 'text/html;charset=utf-8' }));
    const preview = window.open(url);
    if (!preview) throw new Error('The browser blocked the print window');
    preview.addEventListener('load', () => {
      URL.revokeObjectURL(url);
      preview.print();
    });
    return null;
  },
};
