import type { ReactNode } from 'react';
import { classes } from '@/ui/classes';
import type { Chart } from '../contents';
import { TINTS } from '../kit/Tag';

interface Props {
  patient: Chart;
  filled?: boolean;
  testID?: string;
}

export function BedBadge({ patient: { bed, status }, filled, testID }: Props): ReactNode {
  return (
    <bdi
      data-testid={testID}
      className={classes(
        'grid min-h-11 min-w-11 max-w-24 shrink-0 place-items-center rounded-chip px-1.5 text-center font-heavy',
        filled ? 'bg-accent text-on-accent' : TINTS[bed && status === 'active' ? 'accent' : 'neutral'],
      )}
    >
      {bed ?? '–'}
    </bdi>
  );
}
