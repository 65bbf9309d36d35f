import type { Template } from '@/db/schema';
import type { Words } from '@/i18n/words';

/** The ids are the same in every notebook, so that importing a backup never doubles the defaults. */
export const DEFAULT_TEMPLATES = [
  { id: '7e315ee0-5ab8-4e5c-bffa-d2834e1f58a6', kind: 'daily' },
  { id: '535e566e-96e6-45a3-94ab-b51514112d96', kind: 'brief' },
  { id: 'e1e9ec1c-3572-4513-85f8-778dd1f7b8ca', kind: 'discharge' },
] as const;

/** An unedited default follows the app's language. Anything that the user wrote stays as it is. */
export function inLanguage<Row extends Pick<Template, 'id' | 'edited'>>(row: Row, words: Words): Row {
  const kind = DEFAULT_TEMPLATES.find(({ id }) => id === row.id)?.kind;
  return kind && !row.edited ? { ...row, ...words.templates.defaults[kind] } : row;
}
