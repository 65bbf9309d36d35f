import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

/** Content that stays mounted while something covers it, out of reach of touch, focus and screen readers. */
export function Concealable({ concealed, style, ...view }: ViewProps & { concealed: boolean }): ReactNode {
  const outOfReach = { 'aria-hidden': true, inert: true };
  return (
    <View
      collapsable={false}
      {...view}
      {...(concealed && outOfReach)}
      style={[style, concealed && { pointerEvents: 'none' }]}
    />
  );
}
