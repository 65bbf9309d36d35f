import { router, useIsFocused, type Href } from 'expo-router';
import { useEffect, useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { useIsConcealed } from './Concealable';

/** A screen that a link or a reminder opened may have nothing beneath it. */
export function goBack(otherwise: Href = '/'): void {
  if (router.canGoBack()) router.back();
  else router.replace(otherwise);
}

/** While `active` and uncovered, Android's back button does this and nothing else. */
export function useHardwareBack(active: boolean, onBack: () => unknown): void {
  const handle = useLatestCallback(onBack);
  const concealed = useIsConcealed();
  useEffect(() => {
    if (!active || concealed || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handle();
      return true;
    });
    return () => subscription.remove();
  }, [active, concealed, handle]);
}

/**
 * Goes up each time that the screen is uncovered. As an editor's `key` it has the text read again, which another editor
 * may have changed meanwhile.
 */
export function useVisit(): number {
  const focused = useIsFocused();
  const [last, setLast] = useState({ focused, visit: 0 });
  if (last.focused !== focused) setLast({ focused, visit: last.visit + Number(focused) });
  return last.visit;
}

/** A route with those of the parameters that are set. None may hold a user's text. */
export function withParams(path: string, params: Record<string, string | undefined>): Href {
  const set = Object.entries(params).flatMap(([name, value]) => (value ? `${name}=${encodeURIComponent(value)}` : []));
  return (set.length > 0 ? `${path}?${set.join('&')}` : path) as Href;
}
