import type { Words } from '@/i18n/words';
import type { DirectionRun } from '@/text/direction';
import { partsOf } from '@/text/parts';
import { isBlank } from '@/text/typed-text';

/** HTML that is ready to be sent. Anything else that is put into a document is escaped. */
export class Markup {
  constructor(readonly html: string) {}
}

export type Content = Markup | string | number | null | undefined | false | readonly Content[];

function render(content: Content): string {
  if (content instanceof Markup) return content.html;
  if (Array.isArray(content)) return content.map(render).join('');
  if (!content && content !== 0) return '';
  return String(content).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

export function markup(parts: TemplateStringsArray, ...values: Content[]): Markup {
  return new Markup(parts.map((part, index) => part + render(values[index])).join(''));
}

/** A part is at most about a third of a page. A longer paragraph is cut, since its cost to lay out is quadratic. */
const PART = { lines: 20, lineLength: 100 };

function paragraph({ direction, text }: DirectionRun): Markup {
  return isBlank(text) ? markup`<br>` : markup`<p dir="${direction}">${text}</p>`;
}

/** Text that the user wrote. Each paragraph runs in the direction that it has on screen. */
export function paragraphs(text: string, words: Words): Markup[] {
  return partsOf(text, words.direction, PART).flat().map(paragraph);
}

/**
 * `paragraphs` for one patient among several. If their `texts` together could outgrow a page, each is set in named
 * parts that no page break divides, since WebKit doesn't repeat a table's head.
 */
export function paragraphsAbout(name: string, texts: readonly string[], words: Words): (text: string) => Markup[] {
  if (partsOf(texts.join('\n'), words.direction, PART).length <= 2) return (text) => paragraphs(text, words);
  const named = (part: DirectionRun[]): Markup =>
    markup`<div class="part"><div class="quiet"><bdi>${name}</bdi></div>${part.map(paragraph)}</div>`;
  return (text) => partsOf(text, words.direction, PART).map(named);
}

/** Fields that stay in the order given, whatever their scripts. Blank ones are left out. */
export function fields(values: readonly (string | null | false)[]): Markup[] {
  return values.filter(Boolean).map((value, index) => markup`${index > 0 && ' · '}<bdi>${value}</bdi>`);
}
