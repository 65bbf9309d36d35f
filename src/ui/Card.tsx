import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { classes } from './classes';

/** A card's surface without its padding, for rows and cards that can be pressed. */
export const CARD = 'rounded-card border border-line bg-card';

export function Card({ className, ...view }: ViewProps): ReactNode {
  return <View {...view} className={classes(CARD, 'p-card', className)} />;
}

/** Whether a row of a virtual list is the first or the last in its card. */
export interface CardPlace {
  first: boolean;
  last: boolean;
}

/** One row's share of a card that is divided by hairlines. */
export function cardRow({ first, last }: CardPlace): string {
  return classes('border-x border-t border-line', first && 'rounded-t-card', last && 'rounded-b-card border-b');
}

export function inCard<Item>(items: readonly Item[]): (CardPlace & { item: Item })[] {
  return items.map((item, index) => ({ item, first: index === 0, last: index === items.length - 1 }));
}
