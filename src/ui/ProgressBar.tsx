import type { ReactNode } from 'react';
import { View } from 'react-native';

/** Without a label it is decoration, for where the same figures stand in words beside it. */
export function ProgressBar({ fraction, label }: { fraction: number; label?: string }): ReactNode {
  const percent = Math.round(fraction * 100);
  const meaning = {
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': percent,
  } as const;
  return (
    <View {...(label ? meaning : { 'aria-hidden': true })} className="h-1.5 overflow-hidden rounded-full bg-well">
      <View className="h-full rounded-full bg-accent" style={{ width: `${percent}%` }} />
    </View>
  );
}
