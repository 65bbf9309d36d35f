import type { Words } from '@/i18n/words';
import { directionRuns } from '@/text/direction';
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

/** Text that the user wrote. Each paragraph runs in the direction that it has on screen. */
export function paragraphs(text: string, words: Words): Markup[] {
  return directionRuns(text, words.direction).flatMap((run) =>
    run.text.split('\n').map((line) => (isBlank(line) ? markup`<br>` : markup`<p dir="${run.direction}">${line}</p>`)),
  );
}

/** Fields that stay in the order given, whatever their scripts. Blank ones are left out. */
export function fields(values: readonly (string | null | false)[]): Markup[] {
  return values.filter(Boolean).map((value, index) => markup`${index > 0 && ' · '}<bdi>${value}</bdi>`);
}
