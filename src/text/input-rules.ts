import * as z from 'zod/mini';
import { InputError, type InputProblem } from './input-error';
import { isBlank, withoutDictationMark } from './typed-text';

const tidy = (text: string): string => (isBlank(text) ? '' : withoutDictationMark(text).trim());

export function requiredText(limit: number): z.ZodMiniType<string, string> {
  return z.string().check(z.overwrite(tidy), z.minLength(1, 'required'), z.maxLength(limit, 'tooLong'));
}

/** Blank becomes null. */
export function optionalText(limit: number): z.ZodMiniType<string | null, string | null | undefined> {
  return z.pipe(
    z.nullish(z.string().check(z.overwrite(tidy), z.maxLength(limit, 'tooLong'))),
    z.transform((text) => text || null),
  );
}

/** Checks input against rules whose messages are `InputProblem`s, and throws an `InputError` with all of them. */
export function accept<Output>(rules: z.ZodMiniType<Output>, input: unknown): Output {
  const result = rules.safeParse(input);
  if (result.success) return result.data;
  const problems: InputError['problems'] = {};
  for (const { path, message } of result.error.issues) problems[String(path[0] ?? 'text')] ??= message as InputProblem;
  throw new InputError(problems);
}

export function optionalDate(): z.ZodMiniType<string | null> {
  return z.nullable(z.iso.date('notADate'));
}
