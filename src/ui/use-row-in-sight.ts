import { useEffect, useRef, type RefObject } from 'react';
import type { FlatList, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

/** A list can't scroll past the rows that it has measured, so a distant row takes several steps. */
const MOST_STEPS = 30;
const STEP_MS = 100;

interface Refs {
  /** The box in which the list scrolls. */
  frameRef: RefObject<View | null>;
  /** The first thing in the list. */
  topRef: RefObject<View | null>;
  rowRef: RefObject<View | null>;
}

const measure = (view: View): Promise<{ y: number; height: number }> =>
  new Promise((resolve) => view.measureInWindow((_x, y, _width, height) => resolve({ y, height })));

/** Scrolls the row of `id`, which takes `rowRef`, into sight. `data` is what the list mounts only when it is near. */
export function useRowInSight<Item extends { id: string }>(
  listRef: RefObject<FlatList<Item> | null>,
  id: string | null,
  data: Item[],
): Refs {
  const frameRef = useRef<View>(null);
  const topRef = useRef<View>(null);
  const rowRef = useRef<View>(null);

  /** Resolves with whether the row is in sight already. */
  const approach = useLatestCallback(async (): Promise<boolean> => {
    if (!rowRef.current) {
      const index = data.findIndex((item) => item.id === id);
      if (index >= 0) listRef.current?.scrollToIndex({ index, viewPosition: 0.5, animated: false });
      return false;
    }
    const [row, frame, top] = await Promise.all([
      measure(rowRef.current),
      measure(frameRef.current!),
      measure(topRef.current!),
    ]);
    // A hidden row has no place to scroll to.
    if (!row.height) return false;
    if (row.y >= frame.y && row.y + row.height <= frame.y + frame.height) return true;
    listRef.current?.scrollToOffset({ offset: row.y - top.y - (frame.height - row.height) / 2, animated: false });
    return false;
  });

  useEffect(() => {
    let stepsLeft = id ? MOST_STEPS : 0;
    async function step(): Promise<void> {
      if (stepsLeft-- > 0 && !(await approach())) setTimeout(step, STEP_MS);
    }
    void step();
    return () => void (stepsLeft = 0);
  }, [id, approach]);

  return { frameRef, topRef, rowRef };
}
