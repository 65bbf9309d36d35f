import type { ReactNode } from 'react';
import { useWords } from '@/i18n/use-words';
import { directionRuns, hasArabic, type Direction } from '@/text/direction';
import { classes } from '@/ui/classes';

interface Props {
  text: string;
  continuing?: Direction;
  className?: string;
}

/** Text that the user wrote. Each paragraph runs and aligns in its own direction. */
export function Paragraphs({ text, continuing, className }: Props): ReactNode {
  const { direction } = useWords();
  return directionRuns(text, continuing ?? direction).map((run, index) => (
    // The Arabic font has Latin letters too. Falling back to it word by word takes a minute for a very long paragraph.
    <p
      key={index}
      dir={run.direction}
      className={classes('whitespace-pre-wrap', hasArabic(run.text) && 'font-arabic-regular', className)}
    >
      {/* A blank last line takes no height without a break after it. */}
      {run.text}
      <br />
    </p>
  ));
}
