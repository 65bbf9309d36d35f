import type { ReactNode } from 'react';
import { useWords } from '@/i18n/use-words';
import { ownDirection } from '@/text/direction';
import { classes } from '@/ui/classes';
import { Text } from '@/ui/Text';

export function BedBadge({ bed, muted, testID }: { bed: string | null; muted?: boolean; testID?: string }): ReactNode {
  const words = useWords().patients;
  const quiet = muted || !bed;
  const long = !!bed && bed.length > 4;
  return (
    <Text
      testID={testID}
      aria-label={bed ? words.bed(bed) : words.noBed}
      style={ownDirection(bed ?? '')}
      variant={long ? 'caption' : 'row'}
      weight="heavy"
      tone={quiet ? 'soft' : 'accent-ink'}
      align="center"
      className={classes(
        'min-w-11 max-w-24 rounded-chip px-1.5',
        long ? 'py-3' : 'py-[11px]',
        quiet ? 'bg-well' : 'bg-accent-tint',
      )}
    >
      {bed ?? '–'}
    </Text>
  );
}
