import * as z from 'zod/mini';
import { OLDEST } from '@/db/edit-time';

const LAST_TIME = '2200-01-01T00:00:00.000Z';
const MOST_EDITS = 1e9;

// Times are compared as text, which works only if they all have one form. A wild one would leave no room for a later.
function tameTime(given: string): string {
  if (given.length === OLDEST.length && given >= OLDEST && given <= LAST_TIME) return given;
  return new Date(Math.min(Math.max(Date.parse(given), 0), Date.parse(LAST_TIME))).toISOString();
}

const text = z.string();
const time = z.pipe(z.iso.datetime({ offset: true }), z.transform(tameTime));
const upTo = (limit: number): z.ZodMiniString<string> => text.check(z.maxLength(limit));
const byField = <Value>(rule: z.ZodMiniType<Value>): z.ZodMiniType<Partial<Record<string, Value>>> =>
  z._default(z.record(text, rule), () => ({}));
const edits = z.pipe(
  z.int(),
  z.transform((given) => Math.min(Math.max(given, 1), MOST_EDITS)),
);

/** What a declaration builds its row from. It is handed in, so that saving a text never loads zod. */
export const ROW_RULES = {
  // Handing in the whole namespace would bundle all of zod into the companion.
  z: {
    _default: z._default,
    array: z.array,
    boolean: z.boolean,
    enum: z.enum,
    int: z.int,
    nonnegative: z.nonnegative,
    object: z.object,
    optional: z.optional,
    record: z.record,
  },
  timeOfDay: z.iso.time({ precision: -1 }),
  text,
  time,
  upTo,
  byField,
  // Ids appear in routes, so they hold nothing that has a meaning there.
  id: text.check(z.regex(/^\w[\w:.-]{0,199}$/)),
  date: z.iso.date(),
  timeOrOldest: z._default(time, OLDEST),
  filled: (limit: number): z.ZodMiniString<string> => upTo(limit).check(z.minLength(1)),
  orNull: <Value>(rule: z.ZodMiniType<Value>): z.ZodMiniType<Value | null> => z.prefault(z.nullable(rule), null),
  history: { editTimes: byField(time), versions: byField(z.record(text, edits)) },
};

export type RowRules = typeof ROW_RULES;
