import type { PrintPort } from '@/ports/print';

const BUTTON_STYLE = `
button { position: fixed; inset: auto 16px 16px auto; padding: 12px 20px; font: bold 15px sans-serif }
@media print { button { display: none } }`;

/** Opens the document in a window of its own. The print dialog waits for a click, since it freezes the app's tab too. */
export const print: PrintPort = {
  async toPdf(html) {
    const url = URL.createObjectURL(new Blob([html], { type: 'text/html;charset=utf-8' }));
    const preview = window.open(url);
    if (!preview) throw new Error('The browser blocked the print window');
    preview.addEventListener('load', () => {
      URL.revokeObjectURL(url);
      const { document } = preview;
      document.head.append(Object.assign(document.createElement('style'), { textContent: BUTTON_STYLE }));
      document.body.append(
        Object.assign(document.createElement('button'), {
          textContent: 'Print or save as PDF',
          onclick: () => preview.print(),
        }),
      );
    });
    return null;
  },
};
