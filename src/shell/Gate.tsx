import { Redirect, Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import type { Opening } from '@/db/open-notebook';
import { usePalette } from '@/ui/theme';
import { useSession } from './session';

/** Shows a route group, and whatever runs beside it, only while the app is in the group's phase. */
export function Gate({ phase, children }: { phase: Opening['phase']; children?: ReactNode }): ReactNode {
  const { opening, home } = useSession();
  const { page } = usePalette();
  const animation = useReducedMotion() ? 'none' : 'default';
  if (opening.phase !== phase) return <Redirect href={home} />;
  return (
    <>
      {children}
      <Stack screenOptions={{ headerShown: false, animation, contentStyle: { backgroundColor: page } }} />
    </>
  );
}
