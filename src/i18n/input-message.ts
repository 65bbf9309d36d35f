import type { InputProblem } from '@/text/input-error';
import type { Words } from './words';

/** `limit` is the field's longest allowed text. */
export function inputMessage(problem: InputProblem | undefined, limit: number, words: Words): string | undefined {
  const { input } = words.common;
  return problem === 'tooLong' ? input.tooLong(limit) : problem && input[problem];
}
