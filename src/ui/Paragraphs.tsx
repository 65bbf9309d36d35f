import type { ReactNode } from 'react';
import { useWords } from '@/i18n/use-words';
import { directionRuns } from '@/text/direction';
import { Text, type TextProps } from './Text';

/** Text that the user wrote. Each paragraph runs in its own direction, and aligns by it unless `align` is given. */
export function Paragraphs({ children, ...text }: Omit<TextProps, 'children'> & { children: string }): ReactNode {
  const { direction } = useWords();
  return directionRuns(children, direction).map((run, index) => (
    <Text key={index} {...text} align={text.align ?? (run.direction === direction ? 'start' : 'end')}>
      {/* A blank last line takes no height without something on it. */}
      {/(^|\n)$/.test(run.text) ? `${run.text} ` : run.text}
    </Text>
  ));
}
