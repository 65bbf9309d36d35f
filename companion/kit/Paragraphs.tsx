import type { ReactNode } from 'react';
import { useWords } from '@/i18n/use-words';
import { directionRuns } from '@/text/direction';
import { classes } from '@/ui/classes';

/** Text that the user wrote. Each paragraph runs and aligns in its own direction. */
export function Paragraphs({ text, className }: { text: string; className?: string }): ReactNode {
  return directionRuns(text, useWords().direction).map((run, index) => (
    <p key={index} dir={run.direction} className={classes('whitespace-pre-wrap', className)}>
      {/* A blank last line takes no height without a break after it. */}
      {run.text}
      <br />
    </p>
  ));
}
