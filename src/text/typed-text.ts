/** iOS leaves an object-replacement character where dictation was still running. */
export function withoutDictationMark(text: string): string {
  return text.replaceAll('\ufffc', '');
}

/** True also for text made only of invisible marks. */
export function isBlank(text: string): boolean {
  return !/[^\s\p{Cf}\ufffc]/u.test(text);
}
