import { createContext, useContext, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

const ConcealedContext = createContext(false);

/** A phone has no `inert`, so covered content must itself hold back from taking focus or the back button. */
export function useIsConcealed(): boolean {
  return useContext(ConcealedContext);
}

/** Content that stays mounted while something covers it, out of reach of touch, focus and screen readers. */
export function Concealable({ concealed, style, ...view }: ViewProps & { concealed: boolean }): ReactNode {
  const outOfReach = { 'aria-hidden': true, inert: true };
  return (
    <ConcealedContext value={useIsConcealed() || concealed}>
      <View
        collapsable={false}
        {...view}
        {...(concealed && outOfReach)}
        style={[style, concealed && { pointerEvents: 'none' }]}
      />
    </ConcealedContext>
  );
}
