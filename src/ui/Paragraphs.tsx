import { useState, type ReactNode } from 'react';
import { useWords } from '@/i18n/use-words';
import type { Direction } from '@/text/direction';
import { firstParts } from '@/text/parts';
import { Text, type TextProps } from './Text';

/** A phone draws each `Text` into one bitmap, whether or not it is in view, and one that is too tall comes out blank. */
const PART = { lines: 50, lineLength: 40 };
const PARTS_AT_FIRST = 10;

interface Props extends Omit<TextProps, 'children'> {
  children: string;
  /** For the later part of a text: the direction in which the part before it ended. */
  continuing?: Direction;
}

/** Text that the user wrote. Each paragraph runs in its own direction, and aligns by it unless `align` is given. */
export function Paragraphs({ children, continuing, ...text }: Props): ReactNode {
  const { direction, common } = useWords();
  const [shown, setShown] = useState(PARTS_AT_FIRST);
  const { runs, more } = firstParts(children, continuing ?? direction, PART, shown);
  const paragraphs = runs.map((run, index) => (
    <Text key={index} {...text} align={text.align ?? (run.direction === direction ? 'start' : 'end')}>
      {/* A blank last line takes no height without something on it. */}
      {/(^|\n)$/.test(run.text) ? `${run.text} ` : run.text}
    </Text>
  ));
  if (!more) return paragraphs;
  // It is a link because it may lie inside a button.
  return [
    ...paragraphs,
    <Text key="more" role="link" weight="strong" tone="accent-ink" className="py-3" onPress={() => setShown(shown * 2)}>
      {common.textGoesOn}
    </Text>,
  ];
}
