import { documentHtml, runningHead, type PrintContext } from './document-frame';
import { markup } from './markup';

/** The footer for each page of `html`, each at the top of a page of its own and as high as the margin. */
export function footersHtml(html: string, pages: number, context: PrintContext): string {
  const { margin } = context.paper;
  // It is opaque, to cover any number that the engine has printed there itself.
  const style = `
footer { height: ${margin}pt; padding: 3pt ${margin}pt; overflow: hidden; background: var(--paper); font-size: 7.5pt }
footer + footer { break-before: page }`;
  const head = runningHead(html);
  const body = Array.from(
    { length: pages },
    (_, index) =>
      markup`<footer><div class="spread"><b>${head}</b><span dir="ltr">${index + 1} / ${pages}</span></div></footer>`,
  );
  return documentHtml({ title: '', style, body }, { ...context, paper: { ...context.paper, margin: 0 } });
}
