import { useEffect, useState } from 'react';

/** Runs `work` once the next frame is on screen. Returns a function that calls it off. */
export function afterPaint(work: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const frame = requestAnimationFrame(() => (timer = setTimeout(work)));
  return () => {
    cancelAnimationFrame(frame);
    clearTimeout(timer);
  };
}

/** Turns true a frame after `wanted` does, for work that the first frame doesn't need. It turns false at once. */
export function useAfterPaint(wanted = true): boolean {
  const [painted, setPainted] = useState(false);
  if (painted && !wanted) setPainted(false);
  useEffect(() => (wanted ? afterPaint(() => setPainted(true)) : undefined), [wanted]);
  return wanted && painted;
}
