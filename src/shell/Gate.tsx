import { Redirect, Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import type { Opening } from '@/db/open-notebook';
import { useSession } from '@/db/use-session';
import { usePalette } from '@/ui/theme';

interface Props {
  phase: Opening['phase'];
  /** Shows above the screens. */
  notice?: ReactNode;
  /** Draws nothing. It comes after the screens, so that its reads queue behind theirs. */
  children?: ReactNode;
}

/** Shows a route group, and whatever runs beside it, only while the app is in the group's phase. */
export function Gate({ phase, notice, children }: Props): ReactNode {
  const { opening, home } = useSession();
  const { page } = usePalette();
  const screenOptions = {
    headerShown: false,
    animation: useReducedMotion() ? 'none' : 'default',
    contentStyle: { backgroundColor: page },
    // From iOS 26 a swipe anywhere would go back, the swipe to the previous patient included.
    fullScreenGestureEnabled: false,
  } as const;
  if (opening.phase !== phase) return <Redirect href={home} />;
  return (
    <>
      {notice}
      <Stack screenOptions={screenOptions} />
      {children}
    </>
  );
}
