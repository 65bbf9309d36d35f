import { useEffect, useId } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { create } from 'zustand';

const useHeights = create<Record<string, number>>(() => ({}));

/** Returns a footer's `onLayout`. */
export function useFooterMeasure(): (event: LayoutChangeEvent) => void {
  const id = useId();
  useEffect(() => () => useHeights.setState(({ [id]: _gone, ...others }) => others, true), [id]);
  return ({ nativeEvent }) => useHeights.setState({ [id]: nativeEvent.layout.height });
}

/** A footer wraps under large text, and what floats above it must still clear its buttons. */
export function useTallestFooter(): number {
  return useHeights((heights) => Math.max(0, ...Object.values(heights)));
}
