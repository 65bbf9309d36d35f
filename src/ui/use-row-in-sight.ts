import { useEffect, useRef, type RefObject } from 'react';
import type { FlatList, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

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

  const reveal = useLatestCallback(() => {
    if (rowRef.current) {
      const views = [measure(rowRef.current), measure(frameRef.current!), measure(topRef.current!)] as const;
      void Promise.all(views).then(([row, frame, top]) => {
        if (row.y >= frame.y && row.y + row.height <= frame.y + frame.height) return;
        listRef.current?.scrollToOffset({ offset: row.y - top.y - (frame.height - row.height) / 2, animated: false });
      });
    } else {
      const index = data.findIndex((item) => item.id === id);
      if (index >= 0) listRef.current?.scrollToIndex({ index, viewPosition: 0.5, animated: false });
    }
  });
  useEffect(() => {
    if (id) reveal();
  }, [id, reveal]);

  return { frameRef, topRef, rowRef };
}
