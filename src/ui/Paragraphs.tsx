import type { ReactNode } from 'react';
import { useWords } from '@/i18n/use-words';
import { directionRuns, type Direction } from '@/text/direction';
import { Text, type TextProps } from './Text';

interface Props extends Omit<TextProps, 'children'> {
  children: string;
  /** For the later part of a text: the direction in which the part before it ended. */
  continuing?: Direction;
}

/** Text that the user wrote. Each paragraph runs in its own direction, and aligns by it unless `align` is given. */
export function Paragraphs({ children, continuing, ...text }: Props): ReactNode {
  const { direction } = useWords();
  return directionRuns(children, continuing ?? direction).map((run, index) => (
    <Text key={index} {...text} align={text.align ?? (run.direction === direction ? 'start' : 'end')}>
      {/* A blank last line takes no height without something on it. */}
      {/(^|\n)$/.test(run.text) ? `${run.text} ` : run.text}
    </Text>
  ));
}
