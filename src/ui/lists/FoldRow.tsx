import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactNode } from 'react';
import { classes } from '../classes';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable, type TouchableProps } from '../Touchable';

interface Props extends TouchableProps {
  label: string;
  expanded: boolean;
  /** Something pressing is folded away. */
  urgent?: boolean;
}

/** A card's last row, which shows or hides the rest. */
export function FoldRow({ label, expanded, urgent, className, ...touchable }: Props): ReactNode {
  const tone = urgent ? 'danger' : 'accent-ink';
  return (
    <Touchable
      aria-expanded={expanded}
      {...touchable}
      className={classes('min-h-11 flex-row items-center justify-between gap-2 px-3.5', className)}
    >
      <Text variant="label" tone={tone} className="shrink">
        {label}
      </Text>
      <Icon glyph={expanded ? ChevronUp : ChevronDown} tone={tone} size={16} />
    </Touchable>
  );
}
