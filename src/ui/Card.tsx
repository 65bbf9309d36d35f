import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { classes } from './classes';

/** A card's surface without its padding, for rows and cards that can be pressed. */
export const CARD = 'rounded-card border border-line bg-card';

export function Card({ className, ...view }: ViewProps): ReactNode {
  return <View {...view} className={classes(CARD, 'p-card', className)} />;
}
