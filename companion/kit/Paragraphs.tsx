import type { ReactNode } from 'react';
import { useWords } from '@/i18n/use-words';
import { directionRuns, hasArabic, type Direction, type DirectionRun } from '@/text/direction';
import { piecesOf } from '@/text/pieces';
import { classes } from '@/ui/classes';

/** Without spaces, or in a fallback font, the time to lay a block out grows with the square of its length. */
const LONGEST_BLOCK = 2000;

interface Props {
  text: string;
  continuing?: Direction;
  className?: string;
}

/** Blocks end between lines, unless one line is too long for a block. */
function blocksOf({ direction, text }: DirectionRun): DirectionRun[] {
  const blocks: DirectionRun[] = [];
  for (const line of text.split('\n')) {
    const last = blocks.at(-1);
    if (last && last.text.length + line.length < LONGEST_BLOCK) last.text += `\n${line}`;
    else blocks.push(...piecesOf(line, LONGEST_BLOCK).map((piece) => ({ direction, text: piece })));
  }
  return blocks;
}

/** Text that the user wrote. Each paragraph runs and aligns in its own direction, in the font that it has on a phone. */
export function Paragraphs({ text, continuing, className }: Props): ReactNode {
  const { direction } = useWords();
  return directionRuns(text, continuing ?? direction)
    .flatMap(blocksOf)
    .map((block, index) => (
      <p
        key={index}
        dir={block.direction}
        className={classes('whitespace-pre-wrap', hasArabic(block.text) && 'font-arabic-regular', className)}
      >
        {/* A blank last line takes no height without a break after it. */}
        {block.text}
        <br />
      </p>
    ));
}
